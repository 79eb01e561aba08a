"""Stores the listings of one run, and tracks the properties that they affect."""

import dataclasses
import logging
import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Row, select, update
from sqlalchemy.orm import Session

from rendita.ingestion.deduplication import Fingerprint, PropertyMatcher
from rendita.ingestion.expiry import ABSENCE_LIMIT, expire_listings
from rendita.ingestion.listing_records import ListingRecord
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.storage import BATCH_SIZE, match_any, split_into_batches, upsert_rows
from rendita.models.catalogue import Listing

logger = logging.getLogger(__name__)

RECORD_COLUMNS = [
    field.name for field in dataclasses.fields(ListingRecord) if field.name != "is_gone"
]
# A property's id derives from its first listing, so reloading the same files gives the same ids.
PROPERTY_ID_NAMESPACE = uuid.UUID("5d0c1f0e-7b0a-4c55-9d55-0c6a3f1e8b27")


@dataclasses.dataclass
class ListingWriter:
    session: Session
    platform: str
    observed_at: datetime
    report: ImportReport
    affected_property_ids: set[uuid.UUID] = dataclasses.field(default_factory=set)

    def update_known_listings(self, records: Sequence[ListingRecord]) -> list[ListingRecord]:
        """Update the listings that are already stored, and return the other records."""
        new_records = []
        for batch in split_into_batches(records):
            stored_listings = self._load_listings([record.external_id for record in batch])
            rows = []
            for record in batch:
                if stored := stored_listings.get(record.external_id):
                    rows.append(self._build_updated_row(record, stored))
                else:
                    new_records.append(record)
            upsert_rows(self.session, Listing, rows)
        return new_records

    def mark_listings_seen(self, external_ids: Sequence[str]) -> None:
        statement = (
            update(Listing)
            .where(Listing.platform == self.platform, match_any(Listing.external_id, external_ids))
            .values(last_seen_at=self.observed_at, expired_at=None)
            .returning(Listing.property_id)
        )
        self.affected_property_ids.update(self.session.scalars(statement))

    def expire_sold_listings(self, external_ids: Sequence[str]) -> None:
        """A sold listing keeps its stored values, since a source may no longer state them."""
        expired_count = self._expire_listings(match_any(Listing.external_id, external_ids))
        if expired_count < len(external_ids):
            self.report.skipped_counts["already sold"] = len(external_ids) - expired_count

    def expire_absent_listings(self) -> None:
        self._expire_listings(Listing.last_seen_at <= self.observed_at - ABSENCE_LIMIT)

    def add_new_listings(self, records: Sequence[ListingRecord]) -> None:
        if not records:
            return
        logger.info("Matching %d new listings", len(records))
        matcher = self._load_matcher()
        # Exact repeats go first, or a merely similar listing could take their property.
        ordered_records = sorted(
            records, key=lambda record: not matcher.has_exact_match(_build_fingerprint(record))
        )
        for batch in split_into_batches(ordered_records):
            rows = [self._build_new_row(record, matcher) for record in batch]
            upsert_rows(self.session, Listing, rows)

    def _expire_listings(self, condition: ColumnElement[bool]) -> int:
        is_on_platform = Listing.platform == self.platform
        property_ids = expire_listings(self.session, is_on_platform & condition, self.observed_at)
        self.affected_property_ids.update(property_ids)
        self.report.expired_count += len(property_ids)
        return len(property_ids)

    def _build_updated_row(self, record: ListingRecord, stored: Row[Any]) -> dict[str, Any]:
        row = self._build_row(record, stored.property_id, stored.join_index, stored.first_seen_at)
        stored_values = stored._mapping
        if any(row[column] != stored_values[column] for column in (*RECORD_COLUMNS, "expired_at")):
            self.report.updated_count += 1
        return row

    def _build_new_row(self, record: ListingRecord, matcher: PropertyMatcher) -> dict[str, Any]:
        fingerprint = _build_fingerprint(record)
        property_id = matcher.find_property_id(fingerprint)
        if property_id is None:
            identity = f"{self.platform}\n{record.external_id}"
            property_id = uuid.uuid5(PROPERTY_ID_NAMESPACE, identity)
            self.report.created_count += 1
        else:
            self.report.merged_count += 1
        join_index = matcher.add_listing(property_id, fingerprint, is_live_on_platform=True)
        return self._build_row(record, property_id, join_index, self.observed_at)

    def _build_row(
        self,
        record: ListingRecord,
        property_id: uuid.UUID,
        join_index: int,
        first_seen_at: datetime,
    ) -> dict[str, Any]:
        self.affected_property_ids.add(property_id)
        return {column: getattr(record, column) for column in RECORD_COLUMNS} | {
            "photos": list(record.photos),
            "platform": self.platform,
            "property_id": property_id,
            "join_index": join_index,
            "first_seen_at": first_seen_at,
            "last_seen_at": self.observed_at,
            "expired_at": None,
        }

    def _load_listings(self, external_ids: Sequence[str]) -> dict[str, Row[Any]]:
        query = select(Listing.__table__).where(
            Listing.platform == self.platform, match_any(Listing.external_id, external_ids)
        )
        return {row.external_id: row for row in self.session.execute(query).all()}

    def _load_matcher(self) -> PropertyMatcher:
        is_live_on_platform = (Listing.platform == self.platform) & Listing.expired_at.is_(None)
        query = select(
            Listing.property_id,
            is_live_on_platform.label("is_live_on_platform"),
            *(Listing.__table__.c[column] for column in Fingerprint._fields),
        ).order_by(Listing.join_index, Listing.first_seen_at, Listing.property_id)
        matcher = PropertyMatcher()
        for row in self.session.execute(query, execution_options={"yield_per": BATCH_SIZE}):
            matcher.add_listing(
                row.property_id,
                _build_fingerprint(row),
                is_live_on_platform=row.is_live_on_platform,
            )
        return matcher


def _build_fingerprint(listing: ListingRecord | Row[Any]) -> Fingerprint | None:
    if listing.surface_m2 is None or listing.rooms is None:
        return None
    return Fingerprint(
        listing.city_code,
        listing.type,
        listing.rooms,
        listing.surface_m2,
        listing.price,
        listing.energy_class,
    )
