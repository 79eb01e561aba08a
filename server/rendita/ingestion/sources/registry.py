"""The network sources that the operator can name in LISTING_SOURCES."""

from collections.abc import Callable

from rendita.ingestion.http_client import SourceClient
from rendita.ingestion.inventory import ListingSource
from rendita.ingestion.sources.bienici import BieniciSource
from rendita.ingestion.sources.notaires import NotairesSource

NETWORK_SOURCES: dict[str, Callable[[SourceClient], ListingSource]] = {
    BieniciSource.platform: BieniciSource,
    NotairesSource.platform: NotairesSource,
}
