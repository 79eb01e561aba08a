"""Finds the user that a password or a provider's identity stands for."""

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session

from rendita.accounts.errors import EmailTakenError, InvalidCredentialsError
from rendita.accounts.identity import ProviderIdentity
from rendita.accounts.schemas import PasswordSignIn
from rendita.accounts.sessions import revoke_all_sessions
from rendita.accounts.users import create_user
from rendita.models.accounts import User


def authenticate_password(
    session: Session, password_hasher: CryptContext, credentials: PasswordSignIn
) -> User:
    # The lock keeps a concurrent reset from missing the session that the old password opens.
    user = session.scalar(select(User).filter_by(email=credentials.email).with_for_update())
    # Without a hash, passlib verifies a dummy one, so an unknown address takes as long.
    is_correct = password_hasher.verify(credentials.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise InvalidCredentialsError("The email address or the password is wrong.")
    return user


def authenticate_provider_identity(
    session: Session, identity: ProviderIdentity, *, is_disclaimer_accepted: bool
) -> User:
    """Return the identity's account, after linking or creating one at its first sign-in."""
    users = select(User).with_for_update()
    user = session.scalar(users.filter_by(provider_subject=identity.subject))
    if user is not None:
        return user
    user = session.scalar(users.filter_by(email=identity.email))
    if user is None:
        user = create_user(session, identity.email, is_disclaimer_accepted=is_disclaimer_accepted)
    elif not identity.is_email_vouched or user.is_provider_vouching:
        raise EmailTakenError("An account with this email address signs in another way.")
    elif not user.is_email_verified:
        # Anyone may have registered this address before its owner came.
        user.password_hash = None
        revoke_all_sessions(session, user.id)
    user.provider_subject = identity.subject
    user.is_provider_vouching = user.is_email_verified = identity.is_email_vouched
    return user
