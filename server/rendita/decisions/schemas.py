from datetime import datetime
from uuid import UUID

from pydantic import Field

from rendita.edits import EditTime
from rendita.models.user_data import DecisionValue
from rendita.schemas import MAX_PRICE, Schema, UtcDatetime


class DecisionUpdate(Schema):
    property_id: UUID
    value: DecisionValue
    decided_at: EditTime
    price_at_decision: int | None = Field(default=None, ge=1, le=MAX_PRICE)
    """The price that the user saw."""


class DecisionBatch(Schema):
    decisions: list[DecisionUpdate] = Field(max_length=500)


class DecisionBatchResult(Schema):
    unknown_property_ids: list[UUID]
    server_time: datetime


class Decision(Schema):
    property_id: UUID
    value: DecisionValue
    decided_at: UtcDatetime
    price_at_decision: int | None


class DecisionPage(Schema):
    items: list[Decision]
    next_cursor: str
    """Always set: keep it to fetch later changes."""
    has_more: bool
    server_time: datetime
