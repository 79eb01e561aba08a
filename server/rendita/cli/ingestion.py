import logging
from collections.abc import Callable, Iterable
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from rendita.cli.support import exit_with_error, open_engine
from rendita.enums import RentSegment
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.rates import import_rents, import_tax_rates
from rendita.ingestion.market_data.sales import import_sales
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.reports import ImportReport, format_counts, format_skipped_row
from rendita.ingestion.runs import list_last_runs
from rendita.ingestion.sources.listing_csv import ListingCsvSource

app = typer.Typer()


@app.command("import-sales")
def import_sales_files(files: list[Path]) -> None:
    """Import notarised sales from geo-dvf CSV files, plain or gzip."""
    with open_engine() as engine:
        _run_imports([partial(import_sales, engine, files)])


@app.command("import-rents")
def import_rents_file(file: Path, segment: Annotated[RentSegment, typer.Option()]) -> None:
    """Import one segment's rent indicators from a "Carte des loyers" CSV file."""
    with open_engine() as engine:
        _run_imports([partial(import_rents, engine, file, segment)])


@app.command("import-tax-rates")
def import_tax_rates_file(file: Path) -> None:
    """Import property-tax rates from the DGFiP CSV file."""
    with open_engine() as engine:
        _run_imports([partial(import_tax_rates, engine, file)])


@app.command("import-listings")
def import_listings_file(file: Path, platform: Annotated[str, typer.Option()]) -> None:
    """Import one complete inventory of a platform."""
    with open_engine() as engine:
        _run_imports([partial(ingest_source, engine, ListingCsvSource(platform, file))])


@app.command("list-ingestion-runs")
def list_ingestion_runs() -> None:
    """Print each source's last run, with its counts or its error."""
    with open_engine() as engine, Session(engine) as session:
        runs = list_last_runs(session)
    for run in runs:
        outcome = run.error or format_counts(run)
        typer.echo(f"{run.source}: {run.status} at {run.finished_at:%Y-%m-%d %H:%M %Z}: {outcome}")
    if not runs:
        typer.echo("No import has run yet.")


def _run_imports(imports: Iterable[Callable[[], ImportReport]]) -> None:
    """Run every import even if one fails. Progress goes to stderr and results to stdout."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("rendita").setLevel(logging.INFO)
    errors = []
    for run_import in imports:
        try:
            report = run_import()
        except SourceError as error:
            errors.append(str(error))
            continue
        for row in report.skipped_examples:
            typer.echo(f"Skipped {format_skipped_row(row)}")
        typer.echo(f"{report.source}: {format_counts(report)}")
    if errors:
        exit_with_error("\n".join(errors))
