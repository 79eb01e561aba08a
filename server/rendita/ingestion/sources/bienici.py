"""Bien'ici: the JSON search, partitioned by department and price to stay under its result cap."""

import json
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from typing import Any

from pydantic import Field

from rendita.ingestion.http_client import SourceClient
from rendita.ingestion.inventory import Inventory, SourceError
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.sources.bienici_ads import parse_advertisement
from rendita.ingestion.sources.payloads import Payload, validate_page

SEARCH_URL = "https://www.bienici.com/realEstateAds.json"
DEPARTMENT_ZONE_IDS = {"2A": "-76932", "2B": "-76931"}
PAGE_SIZE = 100
RESULT_CAP = 2_500

_FIRST_SPLIT_PRICE = 400_000
# An unknown filter is ignored rather than refused; these limits then stop a national crawl.
_MAXIMUM_DEPARTMENT_TOTAL = 30_000
_MAXIMUM_SPLIT_COUNT = 50
_SEARCHED_PROPERTY_TYPES = (
    *("flat", "loft", "house", "townhouse", "castle"),
    *("building", "shop", "premises", "office", "terrain"),
)


class _SearchPage(Payload):
    total: int
    offset: int = Field(alias="from")
    real_estate_ads: list[dict[str, Any]]


@dataclass(frozen=True)
class _Partition:
    zone_id: str
    min_price: int = 0
    max_price: int | None = None

    @property
    def is_divisible(self) -> bool:
        return self.max_price is None or self.max_price - self.min_price > 1

    def split(self) -> tuple["_Partition", "_Partition"]:
        """Both halves include the middle price, so that no fractional price falls between them."""
        if self.max_price is None:
            middle = max(2 * self.min_price, _FIRST_SPLIT_PRICE)
        else:
            middle = (self.min_price + self.max_price) // 2
        return replace(self, max_price=middle), replace(self, min_price=middle)


@dataclass(frozen=True)
class BieniciSource:
    client: SourceClient
    platform = "bienici"

    def read_inventory(self, stored_versions: Mapping[str, str]) -> Inventory:
        ads_by_id: dict[str, dict[str, Any]] = {}
        is_complete = True
        for zone_id in DEPARTMENT_ZONE_IDS.values():
            for partition, first_page in self._find_partitions(zone_id):
                ads = {str(ad.get("id")): ad for ad in self._fetch_ads(partition, first_page)}
                ads_by_id |= ads
                # A department is never empty: its zone identifier has probably changed.
                is_empty_department = partition == _Partition(zone_id) and not ads
                is_complete &= len(ads) >= first_page.total and not is_empty_department
        inventory = build_inventory(((None, ad) for ad in ads_by_id.values()), parse_advertisement)
        inventory.is_complete = is_complete
        return inventory

    def _find_partitions(self, zone_id: str) -> Iterator[tuple[_Partition, _SearchPage]]:
        """Yield price ranges that each fit under the cap, with the first page of each."""
        pending = [_Partition(zone_id)]
        split_count = 0
        while pending:
            partition = pending.pop()
            page = self._fetch_page(partition, offset=0)
            if page.total > _MAXIMUM_DEPARTMENT_TOTAL or split_count > _MAXIMUM_SPLIT_COUNT:
                raise SourceError(f"the search ignores its filters: {page.total} results")
            if page.total > RESULT_CAP and partition.is_divisible:
                pending.extend(partition.split())
                split_count += 1
            else:
                yield partition, page

    def _fetch_ads(
        self, partition: _Partition, first_page: _SearchPage
    ) -> Iterator[dict[str, Any]]:
        yield from first_page.real_estate_ads
        for offset in range(PAGE_SIZE, min(first_page.total, RESULT_CAP), PAGE_SIZE):
            page = self._fetch_page(partition, offset)
            # Past the end, the platform repeats its last page with a smaller offset.
            if page.offset != offset:
                return
            yield from page.real_estate_ads

    def _fetch_page(self, partition: _Partition, offset: int) -> _SearchPage:
        filters: dict[str, object] = {
            "filterType": "buy",
            "propertyType": _SEARCHED_PROPERTY_TYPES,
            "zoneIdsByTypes": {"zoneIds": [partition.zone_id]},
            "onTheMarket": [True],
            "sortBy": "publicationDate",
            "sortOrder": "desc",
            "size": PAGE_SIZE,
            "from": offset,
            "page": offset // PAGE_SIZE + 1,
        }
        if partition.min_price:
            filters["minPrice"] = partition.min_price
        if partition.max_price is not None:
            filters["maxPrice"] = partition.max_price
        params = {"filters": json.dumps(filters, separators=(",", ":"))}
        return validate_page(_SearchPage, self.client.fetch_json(SEARCH_URL, params))
