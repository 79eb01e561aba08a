"""Random, single-use, expiring codes for mailed links. Only their hashes are stored."""

import hashlib
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from rendita.models.accounts import CodePurpose, MailedCode, User

CODE_LIFETIME_HOURS = {
    CodePurpose.VERIFY_EMAIL: 48,
    CodePurpose.RESET_PASSWORD: 1,
    CodePurpose.DELETE_ACCOUNT: 1,
}


def issue_code(session: Session, user_id: UUID, purpose: CodePurpose) -> str:
    code = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + timedelta(hours=CODE_LIFETIME_HOURS[purpose])
    session.add(
        MailedCode(
            code_hash=_hash_code(code), user_id=user_id, purpose=purpose, expires_at=expires_at
        )
    )
    return code


def find_code_owner(session: Session, code: str, purpose: CodePurpose) -> User | None:
    return session.scalar(
        select(User)
        .join(MailedCode)
        .where(
            MailedCode.code_hash == _hash_code(code),
            MailedCode.purpose == purpose,
            MailedCode.expires_at > datetime.now(UTC),
            User.deleted_at.is_(None),
        )
    )


def consume_code(session: Session, code: str, purpose: CodePurpose) -> User | None:
    """Return the locked owner of a valid code, and void all of their codes for `purpose`."""
    user = find_code_owner(session, code, purpose)
    if user is None:
        return None
    session.refresh(user, with_for_update=True)
    deleted_hashes = session.scalars(
        delete(MailedCode)
        .filter_by(user_id=user.id, purpose=purpose)
        .returning(MailedCode.code_hash)
    ).all()
    # A concurrent request may have consumed the code while this one waited for the lock.
    return user if _hash_code(code) in deleted_hashes else None


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode(errors="replace")).hexdigest()
