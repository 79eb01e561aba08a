from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from passlib.context import CryptContext

from rendita.accounts.identity import IdTokenVerifier
from rendita.accounts.mail import LinkMailer, MailSender
from rendita.accounts.rate_limits import Action, RateLimit, RateLimiter
from rendita.accounts.sessions import Principal, check_session, decode_session_token
from rendita.errors import UnauthenticatedError
from rendita.settings import ApiSettings
from rendita.web.dependencies import DatabaseSession

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


@dataclass(frozen=True)
class AccountServices:
    """What `create_app` was given for accounts."""

    settings: ApiSettings
    mail_sender: MailSender
    id_token_verifier: IdTokenVerifier
    password_hasher: CryptContext
    rate_limits: dict[Action, RateLimit]


# Dependencies that do no I/O are coroutines, which FastAPI runs without a worker thread.
async def get_account_services(connection: HTTPConnection) -> AccountServices:
    services: AccountServices = connection.app.state.account_services
    return services


Services = Annotated[AccountServices, Depends(get_account_services)]


def authenticate_request(
    session: DatabaseSession,
    services: Services,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header must hold a bearer token.")
    principal = decode_session_token(services.settings.session_secret, credentials.credentials)
    check_session(session, principal)
    return principal


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]


async def create_rate_limiter(
    request: Request, session: DatabaseSession, services: Services
) -> RateLimiter:
    client_host = request.client.host if request.client else ""
    return RateLimiter(session, services.settings.session_secret, services.rate_limits, client_host)


Limiter = Annotated[RateLimiter, Depends(create_rate_limiter)]


async def create_link_mailer(
    session: DatabaseSession, services: Services, limiter: Limiter, tasks: BackgroundTasks
) -> LinkMailer:
    return LinkMailer(session, services.settings, services.mail_sender, limiter, tasks)


Mailer = Annotated[LinkMailer, Depends(create_link_mailer)]
