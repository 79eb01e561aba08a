from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from rendita.events.schemas import EventResource, Notification

CHANNEL = "rendita_events"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


def publish_event(
    session: Session,
    resource: EventResource,
    *,
    user_id: UUID | None = None,
    origin_session_id: UUID | None = None,
) -> None:
    """Announce a change when `session` commits, to the sockets of `user_id` or else to all.

    The sockets of `origin_session_id` are skipped, since that device made the change.
    """
    notification = Notification(
        resource=resource, user_id=user_id, origin_session_id=origin_session_id
    )
    session.connection().execute(NOTIFY, {"payload": notification.model_dump_json()})
