"""Derives property rows from listings and market data."""

import logging
import uuid
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from rendita.ingestion.merging import ListingRow, format_timestamp, merge_listings
from rendita.ingestion.storage import match_any, split_into_batches, upsert_rows
from rendita.ingestion.valuation import MarketSnapshot, compute_valuation, load_market_snapshot
from rendita.models.catalogue import Listing, Property, StoredPricePoint

logger = logging.getLogger(__name__)


def rebuild_properties(
    session: Session, property_ids: Collection[uuid.UUID], observed_at: datetime
) -> None:
    """Create or update the properties; a changed price enters the history at `observed_at`."""
    if not property_ids:
        return
    logger.info("Updating %d properties", len(property_ids))
    # After a large import, stale planner statistics would make each batch scan the whole table.
    session.execute(text("ANALYZE listings (property_id)"))
    market = load_market_snapshot(session)
    for batch in split_into_batches(sorted(property_ids)):
        histories = _load_price_histories(session, batch)
        rows = [
            {"id": property_id}
            | _build_property(listings, histories.get(property_id, []), market, observed_at)
            for property_id, listings in _load_listings(session, batch).items()
        ]
        upsert_rows(session, Property, rows)


def _build_property(
    listings: Sequence[ListingRow],
    history: list[StoredPricePoint],
    market: MarketSnapshot,
    observed_at: datetime,
) -> dict[str, Any]:
    values = merge_listings(listings)
    values |= compute_valuation(values, market)
    del values["monthly_rent"]
    if not history or history[-1]["price"] != values["price"]:
        history = [
            *history,
            {"price": values["price"], "observedAt": format_timestamp(observed_at)},
        ]
    values["price_history"] = history
    values["previous_price"] = history[-2]["price"] if len(history) > 1 else None
    return values


def _load_listings(
    session: Session, property_ids: Sequence[uuid.UUID]
) -> dict[uuid.UUID, list[ListingRow]]:
    result = session.execute(
        select(Listing.__table__)
        .where(match_any(Listing.property_id, property_ids))
        .order_by(Listing.property_id, Listing.join_index)
    )
    columns = list(result.keys())
    listings: defaultdict[uuid.UUID, list[ListingRow]] = defaultdict(list)
    for row in result.all():
        listings[row.property_id].append(dict(zip(columns, row, strict=True)))
    return listings


def _load_price_histories(
    session: Session, property_ids: Sequence[uuid.UUID]
) -> dict[uuid.UUID, list[StoredPricePoint]]:
    query = select(Property.id, Property.price_history).where(match_any(Property.id, property_ids))
    return {row.id: row.price_history for row in session.execute(query)}
