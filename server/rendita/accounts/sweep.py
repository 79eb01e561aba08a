from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from rendita.accounts.sessions import SESSION_IDLE_TIMEOUT
from rendita.models.accounts import MailedCode, RateLimitCounter, User, UserSession


def sweep_accounts(session: Session) -> int:
    """Remove deleted users with all their rows, and whatever has expired. Return the user count."""
    now = datetime.now(UTC)
    deleted_user_ids = session.scalars(
        delete(User).where(User.deleted_at.is_not(None)).returning(User.id)
    ).all()
    session.execute(
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
    )
    session.execute(delete(MailedCode).where(MailedCode.expires_at <= now))
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
    return len(deleted_user_ids)
