"""Reads a geo-dvf file by Etalab's method, so that our medians equal the official ones."""

import re
from collections import Counter
from dataclasses import dataclass
from datetime import UTC, date, datetime
from pathlib import Path
from typing import NamedTuple

from rendita.enums import PropertyType
from rendita.ingestion.inventory import SkippedRow, SkippedRowError, SourceError
from rendita.ingestion.market_data.national_files import parse_corsican_rows
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.tables.reader import read_table
from rendita.ingestion.tables.rows import Row, normalize_keyword, require_value

# Rows that are equal in these columns describe the same premises.
IDENTITY_COLUMNS = (
    "id_mutation",
    "date_mutation",
    "code_commune",
    "id_parcelle",
    "nature_mutation",
    "code_type_local",
    "valeur_fonciere",
    "surface_reelle_bati",
)
OPTIONAL_COLUMNS = ("nombre_pieces_principales", "latitude", "longitude")
SALE_NATURES = {"vente", "venteenletatfuturdachevement", "adjudication"}
PROPERTY_TYPES = {1: PropertyType.HOUSE, 2: PropertyType.APARTMENT, 4: PropertyType.COMMERCIAL}
PRICE_M2_LIMIT = 100_000
MAX_ROOM_COUNT = 1000
FIRST_SALE_YEAR = 2010
ISO_DATE_PATTERN = re.compile(r"(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[ T].*)?")
DAY_FIRST_DATE_PATTERN = re.compile(r"(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?: .*)?")


class SaleRecord(NamedTuple):
    city_code: str
    type: PropertyType
    sold_on: date
    price: float
    surface_m2: float
    rooms: int | None
    lat: float | None
    lon: float | None


@dataclass(frozen=True, slots=True)
class SalesFile:
    """The usable sales, and the municipalities and period that the file's rows cover."""

    sales: list[SaleRecord]
    city_codes: list[str]
    first_date: date
    last_date: date


class Premises(NamedTuple):
    """A row that names a house, an apartment or commercial premises sold on the market."""

    mutation_id: str
    # A bad value is kept as such: its row still shows that the sale has several premises.
    sale: SaleRecord | SkippedRow | None


def read_sales_file(path: Path, report: ImportReport) -> SalesFile:
    rows = read_table(path, IDENTITY_COLUMNS, OPTIONAL_COLUMNS)
    city_codes, dates = set(), set()
    premises_by_identity: dict[tuple[str | None, ...], Premises] = {}

    def collect_row(row: Row, city_code: str) -> tuple[str, date]:
        sold_on = _parse_date(row)
        premises = _parse_premises(row, city_code, sold_on)
        identity = tuple(map(row.get_text, IDENTITY_COLUMNS))
        if premises is None:
            report.skipped_counts["not a sale of a dwelling or commercial premises"] += 1
        elif premises_by_identity.setdefault(identity, premises) is not premises:
            report.skipped_counts["repeated row"] += 1
        return city_code, sold_on

    for city_code, sold_on in parse_corsican_rows(rows, "code_commune", collect_row, report):
        city_codes.add(city_code)
        dates.add(sold_on)
    sales = _select_single_sales(list(premises_by_identity.values()), report)
    if not sales:
        raise report.build_empty_source_error(f"{path.name} has no valid Corsican sale")
    return SalesFile(sales, sorted(city_codes), min(dates), max(dates))


def _select_single_sales(all_premises: list[Premises], report: ImportReport) -> list[SaleRecord]:
    """Each row repeats the price of the whole sale, which cannot be split between premises."""
    premises_counts = Counter(premises.mutation_id for premises in all_premises)
    sales = []
    for mutation_id, sale in all_premises:
        if premises_counts[mutation_id] > 1:
            report.skipped_counts["sale of several premises"] += 1
        elif sale is None:
            report.skipped_counts["no usable price per m²"] += 1
        elif isinstance(sale, SkippedRow):
            report.add_skipped_row(sale)
        else:
            sales.append(sale)
    return sales


def _parse_premises(row: Row, city_code: str, sold_on: date) -> Premises | None:
    nature = normalize_keyword(row.get_text("nature_mutation") or "")
    property_type = PROPERTY_TYPES.get(row.parse_integer("code_type_local", (1, 4)) or 0)
    if nature not in SALE_NATURES or property_type is None:
        return None
    mutation_id = require_value("id_mutation", row.get_text("id_mutation"))
    try:
        return Premises(mutation_id, _parse_sale(row, city_code, property_type, sold_on))
    except SkippedRowError as error:
        return Premises(mutation_id, SkippedRow(row.line_number, error.reason, error.detail))


def _parse_sale(
    row: Row, city_code: str, property_type: PropertyType, sold_on: date
) -> SaleRecord | None:
    price = row.parse_number("valeur_fonciere", (1000, 1e9))
    surface_m2 = row.parse_number("surface_reelle_bati", (10, 10_000))
    if price is None or surface_m2 is None or not 0 < price < surface_m2 * PRICE_M2_LIMIT:
        return None
    rooms = row.parse_integer("nombre_pieces_principales", (1, MAX_ROOM_COUNT)) or 0
    lat = row.parse_number("latitude", (-90, 90))
    lon = row.parse_number("longitude", (-180, 180))
    if lat is None or lon is None or abs(lat) > 90 or abs(lon) > 180:
        lat = lon = None
    known_rooms = rooms if 0 < rooms <= MAX_ROOM_COUNT else None
    return SaleRecord(city_code, property_type, sold_on, price, surface_m2, known_rooms, lat, lon)


def _parse_date(row: Row) -> date:
    """Accept ISO dates, and the day-first dates that a French spreadsheet turns them into."""
    text = require_value("date_mutation", row.get_text("date_mutation"))
    year = month = day = 0
    if match := ISO_DATE_PATTERN.fullmatch(text):
        year, month, day = map(int, match.groups())
    elif match := DAY_FIRST_DATE_PATTERN.fullmatch(text):
        day, month, year = map(int, match.groups())
        if day <= 12 < month:
            # Skipping this row would leave the file's other dates with day and month swapped.
            raise SourceError(
                f"line {row.line_number}: date_mutation {text!r} puts the month first; "
                "save dates as YYYY-MM-DD"
            )
    try:
        sold_on = date(year, month, day)
    except ValueError as error:
        raise row.build_error("date_mutation", "is not a date such as 2025-01-31") from error
    # A mistyped year would move the period of every statistic, or of the sales to replace.
    if year < FIRST_SALE_YEAR or sold_on > datetime.now(UTC).date():
        raise row.build_error("date_mutation", f"is not between {FIRST_SALE_YEAR} and today")
    return sold_on
