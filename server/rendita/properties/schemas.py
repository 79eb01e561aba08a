from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Path

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    EstimatedField,
    PropertyStatus,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.schemas import Page, Schema, UtcDatetime

PropertyId = Annotated[UUID, Path(alias="propertyId")]


class SourceRef(Schema):
    platform: str
    external_id: str
    url: str | None
    last_seen_at: UtcDatetime


class PricePoint(Schema):
    price: int
    observed_at: UtcDatetime


class PropertyMarket(Schema):
    """Notarised sales of the property's type in its municipality."""

    median_price_m2: float
    sample_count: int
    period_from: date
    period_to: date


class Property(Schema):
    """Holds all that the app needs to show a property and compute its figures offline."""

    id: UUID
    status: PropertyStatus
    type: PropertyType
    price: int
    previous_price: int | None
    price_history: list[PricePoint]
    """Oldest first; the last element holds the current price."""
    surface_m2: float | None
    rooms: int | None
    bedrooms: int | None
    lat: float
    lon: float
    is_position_approximate: bool
    city_code: str
    city_name: str
    construction_period: ConstructionPeriod
    energy_class: EnergyClass
    ghg_class: EnergyClass
    under_offer: bool
    rental_mode: RentalMode
    needs_renovation: bool
    is_tenanted: bool
    sale_restriction: SaleRestriction | None
    photos: list[str]
    monthly_charges: float | None
    property_tax: float | None
    """Per year."""
    est_rent_monthly: float | None
    estimated_fields: list[EstimatedField]
    market: PropertyMarket | None
    source_refs: list[SourceRef]
    first_seen_at: UtcDatetime
    last_seen_at: UtcDatetime


class PropertyPage(Page[Property]):
    pass
