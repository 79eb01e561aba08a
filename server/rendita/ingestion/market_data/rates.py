"""Imports the two per-municipality rates: ANIL's rent indicators and DGFiP's tax rates."""

from collections.abc import Container, Mapping, Sequence
from pathlib import Path
from typing import Any, NamedTuple

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from rendita.enums import RentSegment
from rendita.ingestion.market_data.national_files import parse_corsican_rows
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.runs import record_run
from rendita.ingestion.storage import open_catalogue_transaction, upsert_rows
from rendita.ingestion.tables.reader import read_table
from rendita.ingestion.tables.rows import Row
from rendita.ingestion.valuation import revalue_properties
from rendita.models.market import RentIndicator, TaxRate

RENT_SOURCES = {segment: f"market/rents/{segment}" for segment in RentSegment}
TAX_RATES_SOURCE = "market/tax-rates"

RENT_PER_M2_BOUNDS = (1, 100)
TAX_RATE_PCT_BOUNDS = (0, 200)
YEAR_BOUNDS = (2000, 2100)


class YearlyRate(NamedTuple):
    year: int
    rate_pct: float


def import_rents(engine: Engine, path: Path, segment: RentSegment) -> ImportReport:
    """Replace the indicator of `segment` for each municipality in the file."""
    with record_run(engine, RENT_SOURCES[segment]) as report:
        rows = read_table(path, ("INSEE_C", "loypredm2"))
        rents = dict(parse_corsican_rows(rows, "INSEE_C", _parse_rent, report))
        if not rents:
            raise report.build_empty_source_error(f"{path.name} has no valid Corsican rent")
        with open_catalogue_transaction(engine) as session:
            _store_rents(session, segment, rents, report)
    return report


def import_tax_rates(engine: Engine, path: Path) -> ImportReport:
    """Keep each municipality's latest year, whether it is in the file or already stored."""
    with record_run(engine, TAX_RATES_SOURCE) as report:
        rows = read_table(path, ("exercice", "insee_com", "taux_global_tfb"))
        rates = dict(sorted(parse_corsican_rows(rows, "insee_com", _parse_tax_rate, report)))
        if not rates:
            raise report.build_empty_source_error(f"{path.name} has no valid Corsican tax rate")
        with open_catalogue_transaction(engine) as session:
            _store_tax_rates(session, rates, report)
    return report


def _parse_rent(row: Row, city_code: str) -> tuple[str, float]:
    return city_code, row.parse_bounded_number("loypredm2", RENT_PER_M2_BOUNDS)


def _parse_tax_rate(row: Row, city_code: str) -> tuple[str, YearlyRate]:
    year = int(row.parse_bounded_number("exercice", YEAR_BOUNDS))
    rate_pct = row.parse_bounded_number("taux_global_tfb", TAX_RATE_PCT_BOUNDS)
    return city_code, YearlyRate(year, rate_pct)


def _store_rents(
    session: Session, segment: RentSegment, rents: Mapping[str, float], report: ImportReport
) -> None:
    query = select(RentIndicator).where(RentIndicator.segment == segment)
    stored_rents = {rent.city_code: rent.rent_per_m2 for rent in session.scalars(query)}
    changed_rows = [
        {"city_code": code, "segment": segment, "rent_per_m2": rent}
        for code, rent in rents.items()
        if rent != stored_rents.get(code)
    ]
    _store_changed_rows(session, RentIndicator, changed_rows, stored_rents, report)


def _store_tax_rates(
    session: Session, rates: Mapping[str, YearlyRate], report: ImportReport
) -> None:
    stored_rates = {
        rate.city_code: YearlyRate(rate.year, rate.rate_pct)
        for rate in session.scalars(select(TaxRate))
    }
    changed_rows = [
        {"city_code": code, **rate._asdict()}
        for code, rate in rates.items()
        if (stored := stored_rates.get(code)) is None
        or (rate != stored and rate.year >= stored.year)
    ]
    _store_changed_rows(session, TaxRate, changed_rows, stored_rates, report)


def _store_changed_rows(
    session: Session,
    model: type[RentIndicator | TaxRate],
    rows: Sequence[Mapping[str, Any]],
    stored_city_codes: Container[str],
    report: ImportReport,
) -> None:
    report.updated_count = sum(row["city_code"] in stored_city_codes for row in rows)
    report.created_count = len(rows) - report.updated_count
    if rows:
        upsert_rows(session, model, rows)
        revalue_properties(session)
