"""The interface between listing sources and the pipeline that stores their records."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

from rendita.ingestion.listing_records import ListingRecord


class SkipReason(StrEnum):
    """Why a row is not imported. The values are shown to the operator."""

    MALFORMED_ROW = "malformed row"
    MISSING_VALUE = "missing value"
    INVALID_VALUE = "invalid value"
    REPEATED_ID = "repeated identifier"
    OUTSIDE_CORSICA = "outside Corsica"
    UNKNOWN_MUNICIPALITY = "unknown municipality"
    RENTAL = "rental"
    BUSINESS_TRANSFER = "business transfer"
    BARE_LAND = "bare land"
    PARKING = "parking"
    UNSUPPORTED_TYPE = "unsupported type"
    PRICE_RANGE = "price range"
    HIDDEN_PRICE = "hidden price"
    DETAIL_UNAVAILABLE = "detail unavailable"


class SkippedRowError(Exception):
    """One row cannot be imported; the run continues."""

    def __init__(self, reason: SkipReason, detail: str) -> None:
        super().__init__(f"{reason}: {detail}")
        self.reason = reason
        self.detail = detail


class SourceError(Exception):
    """The source cannot be read; the run fails and changes nothing."""


@dataclass(frozen=True, slots=True)
class SkippedRow:
    line_number: int | None
    """One-based line of the file; None for a network source."""
    reason: SkipReason
    detail: str


@dataclass(slots=True)
class Inventory:
    """What one run of a source saw."""

    records: list[ListingRecord] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    unchanged_ids: list[str] = field(default_factory=list)
    """External ids that are still listed with their stored version, and were not read again."""
    is_complete: bool = True
    """False when listings may be missing, in which case absence must expire nothing."""


class ListingSource(Protocol):
    @property
    def platform(self) -> str:
        """Name under which the listings are stored."""

    def read_inventory(self, stored_versions: Mapping[str, str]) -> Inventory:
        """Read every listing of the platform, or raise SourceError.

        `stored_versions` maps the external id of each live listing to its `source_version`.
        """
