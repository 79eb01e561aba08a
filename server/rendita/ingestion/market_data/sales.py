"""Stores notarised sales."""

from collections import Counter
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import Engine, delete
from sqlalchemy.orm import Session

from rendita.ingestion.market_data.sales_file import SaleRecord, SalesFile, read_sales_file
from rendita.ingestion.market_data.statistics import recompute_market_stats
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.runs import record_run
from rendita.ingestion.storage import open_catalogue_transaction, upsert_rows
from rendita.ingestion.valuation import revalue_properties
from rendita.models.market import Sale

SALES_SOURCE = "market/sales"


def import_sales(engine: Engine, paths: Sequence[Path]) -> ImportReport:
    """Import all of `paths` or none of them."""
    with record_run(engine, SALES_SOURCE) as report:
        files = [read_sales_file(path, report) for path in paths]
        with open_catalogue_transaction(engine) as session:
            for file in files:
                _replace_sales(session, file, report)
            if report.created_count or report.expired_count:
                recompute_market_stats(session)
                revalue_properties(session)
    return report


def _replace_sales(session: Session, file: SalesFile, report: ImportReport) -> None:
    """Sale ids change between releases, so a file replaces its municipalities over its period."""
    deleted_rows = session.execute(
        delete(Sale)
        .where(
            Sale.city_code.in_(file.city_codes),
            Sale.sold_on.between(file.first_date, file.last_date),
        )
        .returning(*(Sale.__table__.c[column] for column in SaleRecord._fields))
    )
    old_sales = Counter(SaleRecord(*row) for row in deleted_rows)
    new_sales = Counter(file.sales)
    report.created_count += (new_sales - old_sales).total()
    report.expired_count += (old_sales - new_sales).total()
    upsert_rows(session, Sale, [sale._asdict() for sale in file.sales])
