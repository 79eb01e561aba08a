from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy.orm import Session

from rendita.accounts.dependencies import (
    AccountServices,
    CurrentPrincipal,
    Limiter,
    Mailer,
    Services,
)
from rendita.accounts.errors import EmailNotVerifiedError
from rendita.accounts.identity import ProviderIdentity
from rendita.accounts.rate_limits import Action
from rendita.accounts.schemas import (
    AuthSession,
    MailRequest,
    PasswordSignIn,
    ProviderSignIn,
    Registration,
)
from rendita.accounts.sessions import create_session_token, revoke_session
from rendita.accounts.sign_in import authenticate_password, authenticate_provider_identity
from rendita.accounts.users import create_user
from rendita.models.accounts import CodePurpose, User
from rendita.web.dependencies import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=HTTPStatus.CREATED)
def register_user(
    session: DatabaseSession,
    services: Services,
    limiter: Limiter,
    mailer: Mailer,
    registration: Registration,
) -> AuthSession:
    """Create an account, open its first session and mail a verification link."""
    limiter.count_attempt(Action.REGISTER, registration.email)
    user = create_user(
        session, registration.email, is_disclaimer_accepted=registration.disclaimer_accepted
    )
    user.password_hash = services.password_hasher.hash(registration.password)
    mailer.send_link(user, CodePurpose.VERIFY_EMAIL)
    return _open_session(session, services, user)


@router.post("/login")
def sign_in_with_password(
    session: DatabaseSession, services: Services, limiter: Limiter, credentials: PasswordSignIn
) -> AuthSession:
    """Answer 401 to wrong credentials, and 403 until the email address is verified."""
    limiter.count_attempt(Action.SIGN_IN, credentials.email)
    user = authenticate_password(session, services.password_hasher, credentials)
    if not user.is_email_verified:
        raise EmailNotVerifiedError("The email address has not been verified.")
    limiter.reset_attempts(Action.SIGN_IN, credentials.email)
    return _open_session(session, services, user)


def verify_id_token(services: Services, credentials: ProviderSignIn) -> ProviderIdentity:
    """Runs before the transaction opens, so a slow provider holds no database connection."""
    return services.id_token_verifier.verify_token(credentials.id_token)


@router.post("/third-party")
def sign_in_with_provider(
    identity: Annotated[ProviderIdentity, Depends(verify_id_token)],
    session: DatabaseSession,
    services: Services,
    limiter: Limiter,
    credentials: ProviderSignIn,
) -> AuthSession:
    """Exchange the provider's ID token for a session, creating the account if it is new."""
    limiter.count_attempt(Action.SIGN_IN)
    user = authenticate_provider_identity(
        session, identity, is_disclaimer_accepted=bool(credentials.disclaimer_accepted)
    )
    return _open_session(session, services, user)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(session: DatabaseSession, principal: CurrentPrincipal) -> None:
    revoke_session(session, principal)


@router.post("/verification-emails", status_code=HTTPStatus.ACCEPTED)
def request_verification_email(mailer: Mailer, request: MailRequest) -> None:
    """Answer 202 whether or not the address has an account."""
    mailer.request_link(request.email, CodePurpose.VERIFY_EMAIL)


@router.post("/password-reset-emails", status_code=HTTPStatus.ACCEPTED)
def request_password_reset_email(mailer: Mailer, request: MailRequest) -> None:
    """Answer 202 whether or not the address has an account."""
    mailer.request_link(request.email, CodePurpose.RESET_PASSWORD)


def _open_session(session: Session, services: AccountServices, user: User) -> AuthSession:
    token = create_session_token(session, services.settings.session_secret, user.id)
    return AuthSession(token=token, user=user)
