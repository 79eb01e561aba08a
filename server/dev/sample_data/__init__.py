"""Generated sample data, which enters the database as files through the real importers."""

from datetime import UTC, datetime, timedelta
from functools import partial
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory
from typing import Any

from sqlalchemy import Engine, Select, select

from dev.sample_data.market_files import (
    generate_sales,
    write_csv,
    write_rents_file,
    write_tax_rates_file,
)
from dev.sample_data.timeline import PLATFORMS, RUN_AGES_DAYS, generate_publications
from rendita.enums import RentSegment
from rendita.ingestion.market_data.rates import import_rents, import_tax_rates
from rendita.ingestion.market_data.sales import import_sales
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.sources.listing_csv import ListingCsvSource
from rendita.models.catalogue import Listing
from rendita.models.market import RentIndicator, Sale, TaxRate

SEED = 20
SALES_PUBLICATION_DELAY = timedelta(days=120)


def load_sample_data(engine: Engine, photo_base_url: str) -> None:
    """Load the same samples on every call. `photo_base_url` is where dev/photos is served."""
    with TemporaryDirectory() as directory:
        load_sample_market(engine, Path(directory))
        _load_sample_listings(engine, Path(directory), photo_base_url)


def load_sample_market(engine: Engine, directory: Path) -> None:
    """Fill only the empty tables, so that samples never replace real market data."""
    if not _has_rows(engine, select(Sale)):
        last_date = datetime.now(UTC).date() - SALES_PUBLICATION_DELAY
        sales = generate_sales(Random(SEED), last_date)
        import_sales(engine, [write_csv(directory / "sales.csv", sales)])
    if not _has_rows(engine, select(RentIndicator)):
        for segment in RentSegment:
            import_rents(engine, write_rents_file(directory / "rents.csv", segment), segment)
    if not _has_rows(engine, select(TaxRate)):
        import_tax_rates(engine, write_tax_rates_file(directory / "tax-rates.csv"))


def _load_sample_listings(engine: Engine, directory: Path, photo_base_url: str) -> None:
    """Replay the past runs on the first call. Later calls repeat only today's."""
    publications = list(generate_publications(Random(SEED), photo_base_url))
    runs = list(enumerate(RUN_AGES_DAYS))
    has_history = _has_rows(engine, select(Listing).where(Listing.platform.in_(PLATFORMS)))
    for run_index, age_days in runs[-1:] if has_history else runs:
        for platform in PLATFORMS:
            rows = [
                publication.build_row(run_index)
                for publication in publications
                if publication.platform == platform and run_index in publication.run_indexes
            ]
            source = ListingCsvSource(platform, write_csv(directory / "listings.csv", rows))
            ingest_source(engine, source, clock=partial(_get_past_time, age_days))


def _get_past_time(age_days: int) -> datetime:
    return datetime.now(UTC) - timedelta(days=age_days)


def _has_rows(engine: Engine, query: Select[Any]) -> bool:
    with engine.connect() as connection:
        return connection.execute(select(query.exists())).scalar_one()
