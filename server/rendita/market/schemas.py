from datetime import date

from pydantic import Field

from rendita.cities.schemas import CityCode
from rendita.enums import PropertyType
from rendita.schemas import Page, Schema


class MarketQuery(Schema):
    city_code: CityCode
    type: PropertyType


class MarketStat(Schema):
    """The median and the period are null when `sampleCount` is 0."""

    city_code: str
    type: PropertyType
    median_price_m2: float | None
    sample_count: int
    period_from: date | None
    period_to: date | None


class ComparableSale(Schema):
    """A notarised sale without its day or position, which its licence forbids identifying."""

    month: str = Field(examples=["2025-03"])
    surface_m2: float
    rooms: int | None
    price: float
    price_m2: float
    distance_km: float | None
    """To the nearest 100 m; null when either position is unknown."""


class ComparableSalePage(Page[ComparableSale]):
    median_price_m2: float | None
    """The median of `items`; null with fewer than five."""
