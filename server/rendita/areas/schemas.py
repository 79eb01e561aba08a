from typing import Annotated
from uuid import UUID

from pydantic import Field

from rendita.cities.schemas import CityCode
from rendita.edits import TimedEdit
from rendita.enums import PropertyType
from rendita.schemas import MAX_PRICE, Schema, UtcDatetime

RadiusKm = Annotated[int, Field(ge=1, le=100)]
MaxPrice = Annotated[int, Field(ge=1, le=MAX_PRICE)]
PropertyTypes = Annotated[list[PropertyType], Field(min_length=1, max_length=len(PropertyType))]


class SearchCriteria(Schema):
    """What the stored area and a stack query have in common."""

    city_code: CityCode
    radius_km: RadiusKm
    hide_under_offer: bool = False
    hide_renovation: bool = False
    max_price: MaxPrice | None = None


class SearchAreaUpdate(TimedEdit, SearchCriteria):
    property_types: PropertyTypes = Field(default_factory=lambda: list(PropertyType))


class SearchArea(Schema):
    user_id: UUID
    city_code: str
    city_name: str
    lat: float
    lon: float
    radius_km: RadiusKm
    property_types: list[PropertyType]
    hide_under_offer: bool
    hide_renovation: bool
    max_price: MaxPrice | None
    updated_at: UtcDatetime
