import logging
from enum import StrEnum
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from rendita.cli.support import exit_with_error, load_settings, open_engine
from rendita.enums import RentSegment
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.rates import (
    RENT_SOURCES,
    TAX_RATES_SOURCE,
    import_rents,
    import_tax_rates,
)
from rendita.ingestion.market_data.sales import SALES_SOURCE, import_sales
from rendita.ingestion.network_imports import Imports, build_listing_imports, build_market_imports
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.reports import format_counts, format_skipped_row
from rendita.ingestion.runs import list_last_runs
from rendita.ingestion.settings import IngestionSettings
from rendita.ingestion.sources.listing_csv import ListingCsvSource
from rendita.ingestion.sources.poliris import PolirisSource

MAX_PLATFORM_LENGTH = 60

app = typer.Typer()


class ListingFormat(StrEnum):
    CSV = "csv"
    POLIRIS = "poliris"


@app.command("import-sales")
def import_sales_files(files: list[Path]) -> None:
    """Import notarised sales from geo-dvf CSV files, plain or gzip."""
    with open_engine() as engine:
        _run_imports({SALES_SOURCE: partial(import_sales, engine, files)})


@app.command("import-rents")
def import_rents_file(file: Path, segment: Annotated[RentSegment, typer.Option()]) -> None:
    """Import one segment's rent indicators from a "Carte des loyers" CSV file."""
    with open_engine() as engine:
        _run_imports({RENT_SOURCES[segment]: partial(import_rents, engine, file, segment)})


@app.command("import-tax-rates")
def import_tax_rates_file(file: Path) -> None:
    """Import property-tax rates from the DGFiP CSV file."""
    with open_engine() as engine:
        _run_imports({TAX_RATES_SOURCE: partial(import_tax_rates, engine, file)})


@app.command("import-listings")
def import_listings_file(
    file: Path,
    platform: Annotated[str, typer.Option(help="The source's name, which the app shows.")],
    file_format: Annotated[ListingFormat, typer.Option("--format")] = ListingFormat.CSV,
) -> None:
    """Import one complete inventory of a platform."""
    platform = platform.strip()
    if not (0 < len(platform) <= MAX_PLATFORM_LENGTH and platform.isprintable()):
        exit_with_error(f"--platform must be 1 to {MAX_PLATFORM_LENGTH} printable characters")
    source_class = PolirisSource if file_format is ListingFormat.POLIRIS else ListingCsvSource
    with open_engine() as engine:
        _run_imports({platform: partial(ingest_source, engine, source_class(platform, file))})


@app.command("refresh-market")
def refresh_market() -> None:
    """Download and import the sales, rents and tax rates. A failed download keeps the old data."""
    with open_engine() as engine:
        _run_imports(build_market_imports(engine, load_settings(IngestionSettings)))


@app.command("ingest-listings")
def ingest_listings() -> None:
    """Pull the platforms named in LISTING_SOURCES."""
    settings = load_settings(IngestionSettings)
    if not settings.listing_sources:
        exit_with_error("no source is enabled. Name one in LISTING_SOURCES.")
    with open_engine() as engine:
        _run_imports(build_listing_imports(engine, settings))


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


def _run_imports(imports: Imports) -> None:
    """Run every import even if one fails. Progress goes to stderr and results to stdout."""
    logging.basicConfig(format="%(message)s")
    logging.getLogger("rendita").setLevel(logging.INFO)
    errors = []
    for source, run_import in imports.items():
        try:
            report = run_import()
        except SourceError as error:
            errors.append(f"{source} failed and changed nothing: {error}")
            continue
        for row in report.skipped_examples:
            typer.echo(f"Skipped {format_skipped_row(row)}")
        typer.echo(f"{source}: {format_counts(report)}")
        if not report.is_complete:
            typer.echo(f"{source}: the inventory was partial, so no absent listing was expired")
    if errors:
        exit_with_error("\n".join(errors))
