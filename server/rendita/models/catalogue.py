"""Listings as their platforms publish them, and the deduplicated properties built from them."""

import uuid
from datetime import date, datetime
from typing import TypedDict

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyStatus,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.models.base import Base


class StoredSourceRef(TypedDict):
    """An element of `Property.source_refs`, with the API's key names and an ISO 8601 time."""

    platform: str
    externalId: str
    url: str | None
    lastSeenAt: str


class StoredPricePoint(TypedDict):
    """An element of `Property.price_history`, with the API's key names and an ISO 8601 time."""

    price: int
    observedAt: str


class PropertyAttributes:
    """The columns that a listing states and that a property merges from its listings."""

    lat: Mapped[float]
    lon: Mapped[float]
    price: Mapped[int]
    rooms: Mapped[int | None]
    bedrooms: Mapped[int | None]
    surface_m2: Mapped[float | None]
    monthly_charges: Mapped[float | None]
    property_tax: Mapped[float | None]
    under_offer: Mapped[bool]
    needs_renovation: Mapped[bool]
    is_tenanted: Mapped[bool]
    is_position_approximate: Mapped[bool]
    type: Mapped[PropertyType]
    city_code: Mapped[str]
    energy_class: Mapped[EnergyClass]
    ghg_class: Mapped[EnergyClass]
    construction_period: Mapped[ConstructionPeriod]
    rental_mode: Mapped[RentalMode]
    sale_restriction: Mapped[SaleRestriction | None]
    photos: Mapped[list[str]] = mapped_column(ARRAY(Text))
    first_seen_at: Mapped[datetime]
    last_seen_at: Mapped[datetime]


class Property(PropertyAttributes, Base):
    """One property for sale, denormalised so that ranking and responses need no join.

    Only the ingestion pipeline writes this table, and it never deletes a row.
    """

    __tablename__ = "properties"
    __table_args__ = (
        # Covers the ranking query, which then reads a band of latitude from the index alone.
        Index(
            "ix_properties_stack",
            "lat",
            postgresql_where=text("status = 'active'"),
            postgresql_include=[
                "lon",
                "price",
                "est_rent_monthly",
                "monthly_charges",
                "property_tax",
                "market_gap_pct",
                "id",
                "type",
                "energy_class",
                "under_offer",
                "needs_renovation",
            ],
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    status: Mapped[PropertyStatus]
    # Null for a restricted sale, so a null rent alone decides that there is no score.
    est_rent_monthly: Mapped[float | None]
    # Values of EstimatedField.
    estimated_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A copy of the municipality's MarketStat; all four are null when there is none.
    market_median_price_m2: Mapped[float | None]
    market_sample_count: Mapped[int | None]
    market_period_from: Mapped[date | None]
    market_period_to: Mapped[date | None]
    # In percent. Null without a surface, with too few sales, or for a restricted sale.
    market_gap_pct: Mapped[float | None]
    previous_price: Mapped[int | None]
    # Oldest first; the last element holds the current price.
    price_history: Mapped[list[StoredPricePoint]] = mapped_column(JSONB)
    # Cheapest first: the live listings, or those that expired last if none is live.
    source_refs: Mapped[list[StoredSourceRef]] = mapped_column(JSONB)


class Listing(PropertyAttributes, Base):
    """One platform's advertisement of a property. It holds stated values, never estimates."""

    __tablename__ = "listings"

    platform: Mapped[str] = mapped_column(primary_key=True)
    external_id: Mapped[str] = mapped_column(primary_key=True)
    # Deferred, because a new property is built from its listings after they are written.
    property_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("properties.id", deferrable=True, initially="DEFERRED"), index=True
    )
    # The order in which listings joined the property; 0 is its first listing.
    join_index: Mapped[int]
    url: Mapped[str | None]
    monthly_rent: Mapped[float | None]
    # The source's own revision marker, which lets it skip downloading an unchanged listing.
    source_version: Mapped[str | None]
    # Null while the listing is live.
    expired_at: Mapped[datetime | None]
