"""Expires the listings that their platforms no longer publish."""

import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, Engine, update
from sqlalchemy.orm import Session

from rendita.ingestion.properties import rebuild_properties
from rendita.ingestion.storage import open_catalogue_transaction
from rendita.models.catalogue import Listing

# Applies after a complete run only, so that an outage of a source expires nothing.
ABSENCE_LIMIT = timedelta(days=7)
STALENESS_LIMIT = timedelta(days=30)


def expire_stale_listings(engine: Engine) -> int:
    """Expire the listings of platforms that have stopped running, and return their number."""
    with open_catalogue_transaction(engine) as session:
        now = datetime.now(UTC)
        property_ids = expire_listings(session, Listing.last_seen_at <= now - STALENESS_LIMIT, now)
        rebuild_properties(session, set(property_ids), now)
    return len(property_ids)


def expire_listings(
    session: Session, condition: ColumnElement[bool], expired_at: datetime
) -> Sequence[uuid.UUID]:
    """Return the property id of each live listing that meets `condition` and is now expired."""
    return session.scalars(
        update(Listing)
        .where(Listing.expired_at.is_(None), condition)
        .values(expired_at=expired_at)
        .returning(Listing.property_id)
    ).all()
