"""The imports that fetch their own input, by source name. One's failure affects no other."""

import logging
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from sqlalchemy import Engine

from rendita.cities.directory import DEPARTMENT_NAMES
from rendita.enums import RentSegment
from rendita.ingestion.http_client import NotFoundStatusError, SourceClient
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.rates import (
    RENT_SOURCES,
    TAX_RATES_SOURCE,
    import_rents,
    import_tax_rates,
)
from rendita.ingestion.market_data.sales import SALES_SOURCE, import_sales
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.runs import record_failure
from rendita.ingestion.settings import IngestionSettings
from rendita.ingestion.sources.registry import NETWORK_SOURCES

logger = logging.getLogger(__name__)

Imports = Mapping[str, Callable[[], ImportReport]]

# Etalab publishes five rolling years, which may or may not include the current one.
SALES_YEAR_COUNT = 7
MAX_DOWNLOAD_BYTES = 1_000_000_000


def build_listing_imports(engine: Engine, settings: IngestionSettings) -> Imports:
    return {name: partial(_pull_listings, engine, name) for name in settings.listing_sources}


def build_market_imports(engine: Engine, settings: IngestionSettings) -> Imports:
    return {
        SALES_SOURCE: partial(_refresh_sales, engine, settings.sales_url),
        **{
            source: partial(_refresh_rents, engine, settings.get_rents_url(segment), segment)
            for segment, source in RENT_SOURCES.items()
        },
        TAX_RATES_SOURCE: partial(_refresh_tax_rates, engine, settings.tax_rates_url),
    }


def _pull_listings(engine: Engine, name: str) -> ImportReport:
    logger.info("Pulling %s", name)
    with httpx.Client() as http:
        return ingest_source(engine, NETWORK_SOURCES[name](SourceClient(http)))


def _refresh_sales(engine: Engine, url_template: str) -> ImportReport:
    current_year = datetime.now(UTC).year
    # A template without {department} names national files, which are downloaded once.
    urls = dict.fromkeys(
        url_template.replace("{year}", str(current_year - age)).replace("{department}", department)
        for age in range(SALES_YEAR_COUNT)
        for department in DEPARTMENT_NAMES
    )
    with _download_files(engine, SALES_SOURCE, list(urls)) as paths:
        return import_sales(engine, paths)


def _refresh_rents(engine: Engine, url: str, segment: RentSegment) -> ImportReport:
    with _download_files(engine, RENT_SOURCES[segment], [url]) as [path]:
        return import_rents(engine, path, segment)


def _refresh_tax_rates(engine: Engine, url: str) -> ImportReport:
    with _download_files(engine, TAX_RATES_SOURCE, [url]) as [path]:
        return import_tax_rates(engine, path)


@contextmanager
def _download_files(engine: Engine, source: str, urls: Sequence[str]) -> Iterator[list[Path]]:
    """Yield temporary copies of the `urls` that exist, or record a failed run of `source`."""
    with TemporaryDirectory() as directory:
        with record_failure(engine, ImportReport(source)):
            paths = list(_download_existing_files(urls, Path(directory)))
            if not paths:
                raise SourceError(f"no file was found at {urls[0]}")
        yield paths


def _download_existing_files(urls: Sequence[str], directory: Path) -> Iterator[Path]:
    with httpx.Client() as http:
        client = SourceClient(http)
        for index, url in enumerate(urls):
            logger.info("Downloading %s", url)
            # The name keeps the extension, which tells the reader to decompress the file.
            path = directory / f"{index}-{Path(httpx.URL(url).path).name}"
            with suppress(NotFoundStatusError):
                client.download(url, path, MAX_DOWNLOAD_BYTES)
                yield path
