"""Signed tokens that name a session row, so that deleting the row revokes them at once."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import SecretStr
from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from rendita.accounts.errors import AccountDeletedError
from rendita.errors import UnauthenticatedError
from rendita.events.publisher import publish_event
from rendita.events.schemas import EventResource
from rendita.models.accounts import User, UserSession

ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Recording each use would turn every read into a write.
LAST_USE_RESOLUTION = timedelta(hours=1)

LAST_USE_QUERY = (
    select(UserSession.last_used_at)
    .select_from(User)
    .outerjoin(
        UserSession,
        and_(UserSession.user_id == User.id, UserSession.id == bindparam("session_id")),
    )
    .where(User.id == bindparam("user_id"), User.deleted_at.is_(None))
)


@dataclass(frozen=True)
class Principal:
    """The user and the device that a token names."""

    user_id: UUID
    session_id: UUID


def create_session_token(session: Session, secret: SecretStr, user_id: UUID) -> str:
    now = datetime.now(UTC)
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    session.add(user_session)
    session.flush()
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_session_token(secret: SecretStr, token: str) -> Principal:
    """Check the signature only; `check_session` tells whether the session is still open."""
    try:
        claims = jwt.decode(token, secret.get_secret_value(), algorithms=[ALGORITHM])
    except (JOSEError, ValueError, RecursionError):
        raise UnauthenticatedError("The session token is invalid.") from None
    return Principal(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))


def check_session(session: Session, principal: Principal) -> None:
    row = session.connection().execute(LAST_USE_QUERY, vars(principal)).first()
    if row is None:
        raise AccountDeletedError("The account has been deleted.")
    now = datetime.now(UTC)
    if row.last_used_at is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError("The session has ended.")
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        session.execute(
            update(UserSession).filter_by(id=principal.session_id).values(last_used_at=now)
        )
        # Releases the row at once: a revocation locks the user first and the sessions second.
        session.commit()


def revoke_session(session: Session, principal: Principal) -> None:
    session.execute(delete(UserSession).filter_by(id=principal.session_id))
    announce_account_change(session, principal.user_id)


def revoke_all_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(UserSession).filter_by(user_id=user_id))
    announce_account_change(session, user_id)


def announce_account_change(session: Session, user_id: UUID) -> None:
    """Make each of the user's sockets check its session again, and close if it is revoked."""
    publish_event(session, EventResource.ACCOUNT, user_id=user_id)
