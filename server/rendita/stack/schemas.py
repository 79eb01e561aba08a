from uuid import UUID

from pydantic import Field

from rendita.areas.schemas import PropertyTypes, SearchCriteria
from rendita.enums import PropertyType
from rendita.properties.schemas import Property
from rendita.schemas import Page, Schema


class StackFilters(SearchCriteria):
    types: PropertyTypes = Field(default_factory=lambda: list(PropertyType))


class StackQuery(StackFilters):
    cursor: str | None = Field(default=None, max_length=100)


class StackProperty(Property):
    score: int | None
    """From 0 to 100 for the user's profile; null when an input is unknown."""


class StackPage(Page[StackProperty]):
    total_count: int
    """Undecided properties that match the filters, whatever the cursor."""
    is_catalogue_empty: bool
    """The server has no active property in any area."""


class StackCount(Schema):
    total_count: int


class Pin(Schema):
    id: UUID
    lat: float
    lon: float
    price: int
    market_gap_pct: float | None


class PinPage(Page[Pin]):
    pass
