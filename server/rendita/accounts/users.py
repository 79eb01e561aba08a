"""An account's life, from creation to deletion."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rendita.accounts.errors import AccountDeletedError, DisclaimerRequiredError, EmailTakenError
from rendita.accounts.schemas import AccountUpdate
from rendita.accounts.sessions import Principal, announce_account_change, revoke_all_sessions
from rendita.edits import NEVER_EDITED_AT, announce_edit
from rendita.events.schemas import EventResource
from rendita.models.accounts import MailedCode, User
from rendita.models.user_data import FinancingProfile, SearchArea


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).filter_by(email=email))


def get_user(session: Session, user_id: UUID, *, lock: bool = False) -> User:
    user = session.get(User, user_id, with_for_update=lock or None)
    if user is None or user.deleted_at is not None:
        raise AccountDeletedError("The account has been deleted.")
    return user


def create_user(session: Session, email: str, *, is_disclaimer_accepted: bool) -> User:
    """Create an account with the default profile and area, and without credentials."""
    if not is_disclaimer_accepted:
        raise DisclaimerRequiredError("disclaimerAccepted must be true to create an account.")
    now = datetime.now(UTC)
    user = session.scalar(
        insert(User)
        .values(email=email, created_at=now, disclaimer_accepted_at=now, updated_at=NEVER_EDITED_AT)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("An account with this email address already exists.")
    session.add(FinancingProfile(user_id=user.id, updated_at=NEVER_EDITED_AT))
    session.add(SearchArea(user_id=user.id, updated_at=NEVER_EDITED_AT))
    return user


def update_user(session: Session, principal: Principal, edit: AccountUpdate) -> User:
    user = get_user(session, principal.user_id, lock=True)
    if edit.is_onboarded is not None:
        user.is_onboarded = edit.is_onboarded
    if edit.theme is not None and edit.updated_at > user.updated_at:
        user.theme = edit.theme
        user.updated_at = edit.updated_at
    if session.is_modified(user):
        announce_edit(session, principal, EventResource.ACCOUNT)
    return user


def verify_email(session: Session, user: User) -> None:
    user.is_email_verified = True
    announce_account_change(session, user.id)


def reset_password(session: Session, user: User, password_hash: str) -> None:
    """Hand the account to the reader of its mailbox, and shut out whoever else had access."""
    user.password_hash = password_hash
    user.is_email_verified = True
    if not user.is_provider_vouching:
        user.provider_subject = None
    _revoke_access(session, user)


def delete_user(session: Session, user: User) -> None:
    """Erase the address and credentials now; `sweep_accounts` removes the remaining rows."""
    user.email = user.password_hash = user.provider_subject = None
    user.deleted_at = datetime.now(UTC)
    _revoke_access(session, user)


def _revoke_access(session: Session, user: User) -> None:
    session.execute(delete(MailedCode).filter_by(user_id=user.id))
    revoke_all_sessions(session, user.id)
