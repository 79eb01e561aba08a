"""Conflict resolution for edits made on several devices: the newest time wins."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rendita.accounts.sessions import Principal
from rendita.database import read_dictionaries
from rendita.errors import ApiError, ErrorCode, ErrorResponse
from rendita.events.publisher import publish_event
from rendita.events.schemas import EventResource
from rendita.models.user_data import EditableRecord, UserRecord
from rendita.schemas import Schema

MAX_CLOCK_SKEW = timedelta(minutes=5)
NEVER_EDITED_AT = datetime(1970, 1, 1, tzinfo=UTC)
"""The time of a new account's defaults, which any edit therefore replaces."""

RecordT = TypeVar("RecordT", bound=EditableRecord)


class ClockSkewError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CLOCK_SKEW

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), server_time=datetime.now(UTC))


def _check_edit_time(time: datetime) -> datetime:
    # A time from the future would win over every later edit. It is refused and not rewritten,
    # so that a repeated request still changes nothing.
    if time > datetime.now(UTC) + MAX_CLOCK_SKEW:
        raise ClockSkewError(f"{time.isoformat()} is ahead of the server's clock.")
    if time <= NEVER_EDITED_AT:
        raise ValueError(f"must be after {NEVER_EDITED_AT.isoformat()}")
    return time.astimezone(UTC)


EditTime = Annotated[AwareDatetime, AfterValidator(_check_edit_time)]


class TimedEdit(Schema):
    updated_at: EditTime = Field(default_factory=lambda: datetime.now(UTC))


def announce_edit(session: Session, principal: Principal, resource: EventResource) -> None:
    """Tell the user's other devices that `resource` changed."""
    publish_event(
        session, resource, user_id=principal.user_id, origin_session_id=principal.session_id
    )


def save_newest_edit(
    session: Session,
    principal: Principal,
    model: type[RecordT],
    resource: EventResource,
    edit: TimedEdit,
    **other_key_values: Any,
) -> RecordT:
    """Store `edit` unless the stored record is at least as new, and return the winner."""
    key = {"user_id": principal.user_id, **other_key_values}
    values = edit.model_dump(by_alias=False)
    saved_record = session.scalar(
        insert(model)
        .values(key | values)
        .on_conflict_do_update(
            index_elements=list(key), set_=values, where=model.updated_at < edit.updated_at
        )
        .returning(model)
    )
    if saved_record is None:
        return session.get_one(model, key)
    announce_edit(session, principal, resource)
    return saved_record


def list_user_records(
    session: Session, model: type[UserRecord], user_id: UUID
) -> list[dict[str, Any]]:
    query = select(model.__table__).where(model.user_id == user_id)
    return read_dictionaries(session.execute(query))
