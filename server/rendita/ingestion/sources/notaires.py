"""immobilier.notaires.fr: the JSON search, then the detail of each new or edited listing."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from rendita.ingestion.http_client import NotFoundStatusError, SourceClient, TemporarySourceError
from rendita.ingestion.inventory import Inventory, SkippedRowError, SkipReason, SourceError
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.municipalities import resolve_city
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.sources.notaires_ads import merge_detail, parse_summary
from rendita.ingestion.sources.payloads import Payload, validate_page

SEARCH_URL = "https://www.immobilier.notaires.fr/pub-services/inotr-www-annonces/v1/annonces"
PAGE_SIZE = 100
MAXIMUM_DETAIL_FAILURES = 3

# More results than this mean that the department filter was ignored.
_MAXIMUM_PAGE_COUNT = 50


class _SearchPage(Payload):
    nb_pages: int
    nb_total_annonces: int
    annonce_resume_dto: list[dict[str, Any]]


@dataclass(frozen=True)
class NotairesSource:
    client: SourceClient
    platform = "notaires"

    def read_inventory(self, stored_versions: Mapping[str, str]) -> Inventory:
        summaries, total = self._fetch_summaries()
        unchanged_ids = [
            external_id
            for external_id, summary in summaries.items()
            if _is_unchanged(summary, stored_versions.get(external_id))
        ]
        # The pages can shift during a run, which repeats one listing and omits another.
        has_all_summaries = len(summaries) >= total
        for external_id in unchanged_ids:
            del summaries[external_id]
        detail_reader = _DetailReader(self.client)
        rows = ((None, summary) for summary in summaries.values())
        inventory = build_inventory(rows, detail_reader.read_listing)
        inventory.unchanged_ids = unchanged_ids
        inventory.is_complete = has_all_summaries and detail_reader.failure_count == 0
        return inventory

    def _fetch_summaries(self) -> tuple[dict[str, dict[str, Any]], int]:
        """Return the distinct summaries by id, and the total that the last page announces."""
        summaries: dict[str, dict[str, Any]] = {}
        page_number = 0
        while True:
            page_number += 1
            params: dict[str, str | int] = {
                "departements": "2A,2B",
                "typeTransactions": "VENTE",
                "typeBiens": "MAI,APP,IMM,TER,LAC",
                "parPage": PAGE_SIZE,
                "page": page_number,
            }
            page = validate_page(_SearchPage, self.client.fetch_json(SEARCH_URL, params))
            if page.nb_pages > _MAXIMUM_PAGE_COUNT:
                raise SourceError(f"the search ignores its filters: {page.nb_pages} pages")
            summaries |= {str(row.get("annonceId")): row for row in page.annonce_resume_dto}
            if page_number >= page.nb_pages:
                return summaries, page.nb_total_annonces


@dataclass
class _DetailReader:
    """Each detail costs a crawl delay, so an outage keeps those already read as a partial run."""

    client: SourceClient
    failure_count: int = 0

    def read_listing(self, summary: dict[str, Any]) -> RawListing:
        listing = parse_summary(summary)
        # Skips a listing outside Corsica before its detail is requested.
        resolve_city(listing.city_code, listing.postcode, listing.city_name)
        if listing.is_gone:
            return listing
        url = f"{SEARCH_URL}/{listing.external_id}"
        if self.failure_count >= MAXIMUM_DETAIL_FAILURES:
            raise SkippedRowError(SkipReason.DETAIL_UNAVAILABLE, f"{url} was not requested")
        try:
            return merge_detail(listing, self.client.fetch_json(url))
        except NotFoundStatusError as error:
            raise SkippedRowError(SkipReason.DETAIL_UNAVAILABLE, str(error)) from error
        except TemporarySourceError as error:
            self.failure_count += 1
            raise SkippedRowError(SkipReason.DETAIL_UNAVAILABLE, str(error)) from error


def _is_unchanged(summary: dict[str, Any], stored_version: str | None) -> bool:
    if stored_version is None:
        return False
    try:
        listing = parse_summary(summary)
    except SkippedRowError:
        return False
    return listing.source_version == stored_version and not listing.is_gone
