"""Writes sample sales, rents and tax rates in their publishers' formats."""

import csv
from collections.abc import Iterable, Iterator, Mapping
from datetime import date, timedelta
from pathlib import Path
from random import Random
from statistics import median

from dev.sample_data.dimensions import draw_dimensions
from dev.sample_data.towns import TOWNS, Town
from rendita.enums import PropertyType, RentSegment

DVF_TYPE_CODES = {PropertyType.HOUSE: 1, PropertyType.APARTMENT: 2, PropertyType.COMMERCIAL: 4}
SALES_PERIOD_DAYS = 720
APARTMENT_RENT_RATIOS = {RentSegment.SMALL_APARTMENT: 1.17, RentSegment.LARGE_APARTMENT: 0.84}

CsvRow = Mapping[str, object]


def write_csv(
    path: Path, rows: Iterable[CsvRow], delimiter: str = ",", encoding: str = "utf-8"
) -> Path:
    remaining_rows = iter(rows)
    first_row = next(remaining_rows)
    with path.open("w", encoding=encoding, newline="") as file:
        writer = csv.DictWriter(file, list(first_row), delimiter=delimiter)
        writer.writeheader()
        writer.writerow(first_row)
        writer.writerows(remaining_rows)
    return path


def generate_sales(random: Random, last_date: date) -> Iterator[CsvRow]:
    """Yield geo-dvf rows whose medians equal each town's published ones."""
    for town in TOWNS:
        for property_type in DVF_TYPE_CODES:
            yield from _generate_town_sales(random, town, property_type, last_date)


def _generate_town_sales(
    random: Random, town: Town, property_type: PropertyType, last_date: date
) -> Iterator[CsvRow]:
    market = town.get_market(property_type)
    drawn_sales = [draw_dimensions(random, property_type) for _ in range(market.sale_count)]
    median_ratio = median([sale.price_ratio for sale in drawn_sales] or [1])
    for sale in drawn_sales:
        lat, lon = town.draw_position(random)
        price_m2 = market.price_m2 * sale.price_ratio / median_ratio
        yield {
            "id_mutation": f"sample-{random.getrandbits(64):x}",
            "date_mutation": last_date - timedelta(days=random.randrange(SALES_PERIOD_DAYS)),
            "nature_mutation": "Vente",
            "valeur_fonciere": int(round(price_m2 * sale.surface_m2, -2)),
            "code_commune": town.code,
            "id_parcelle": "",
            "code_type_local": DVF_TYPE_CODES[property_type],
            "surface_reelle_bati": sale.surface_m2,
            "nombre_pieces_principales": sale.rooms,
            "longitude": lon,
            "latitude": lat,
        }


def write_rents_file(path: Path, segment: RentSegment) -> Path:
    rows = [
        {"INSEE_C": town.code, "loypredm2": f"{_get_rent_m2(town, segment):.2f}".replace(".", ",")}
        for town in TOWNS
    ]
    return write_csv(path, rows, delimiter=";", encoding="windows-1252")


def _get_rent_m2(town: Town, segment: RentSegment) -> float:
    if segment is RentSegment.HOUSE:
        return town.houses.rent_m2
    return town.apartments.rent_m2 * APARTMENT_RENT_RATIOS[segment]


def write_tax_rates_file(path: Path) -> Path:
    rows = [
        {"exercice": 2025, "insee_com": town.code, "taux_global_tfb": town.tax_rate_pct}
        for town in TOWNS
    ]
    return write_csv(path, rows, delimiter=";", encoding="utf-8-sig")
