from enum import StrEnum
from typing import Literal
from uuid import UUID

from rendita.schemas import Schema


class EventResource(StrEnum):
    DECISIONS = "decisions"
    PROFILE = "profile"
    AREA = "area"
    ACCOUNT = "account"
    SCENARIOS = "scenarios"
    NOTES = "notes"
    CATALOGUE = "catalogue"


class EventSubscription(Schema):
    """The first message of a client on `/events`."""

    token: str


class ReadyEvent(Schema):
    """The socket is authenticated, and reports every change from now on."""

    type: Literal["ready"]


class ChangedEvent(Schema):
    type: Literal["changed"]
    resource: EventResource


class ResyncEvent(Schema):
    """Events may have been lost: the client must fetch every resource again."""

    type: Literal["resync"]


class Notification(Schema):
    """The NOTIFY payload between server processes."""

    resource: EventResource
    user_id: UUID | None
    origin_session_id: UUID | None
