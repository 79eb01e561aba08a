from typing import Annotated
from uuid import UUID

from pydantic import Field

from rendita.edits import TimedEdit
from rendita.schemas import Page, Schema, UtcDatetime


class ScenarioUpdate(TimedEdit):
    """Replaces the whole scenario. A null or absent figure keeps the property's own value."""

    price_offered: Annotated[float, Field(ge=1_000, le=100_000_000)] | None = None
    monthly_rent: Annotated[float, Field(ge=0, le=100_000)] | None = None
    renovation_cost: Annotated[float, Field(ge=0, le=10_000_000)] | None = None
    monthly_charges: Annotated[float, Field(ge=0, le=50_000)] | None = None
    property_tax: Annotated[float, Field(ge=0, le=500_000)] | None = None


class Scenario(Schema):
    property_id: UUID
    price_offered: float | None
    monthly_rent: float | None
    renovation_cost: float | None
    monthly_charges: float | None
    property_tax: float | None
    updated_at: UtcDatetime


class ScenarioPage(Page[Scenario]):
    pass
