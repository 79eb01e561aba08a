"""Assembles the API. Each entry point passes in its own mail sender and ID token verifier."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy.orm import sessionmaker

from rendita.accounts import account_router, auth_router, pages_router
from rendita.accounts.dependencies import AccountServices
from rendita.accounts.google import GoogleIdTokenVerifier
from rendita.accounts.identity import IdTokenVerifier
from rendita.accounts.mail import MailSender
from rendita.accounts.passwords import create_password_hasher
from rendita.accounts.rate_limits import DEFAULT_RATE_LIMITS, Action, RateLimit
from rendita.accounts.smtp import SmtpMailSender
from rendita.areas import router as areas
from rendita.cities import router as cities
from rendita.database import create_database_engine
from rendita.decisions import router as decisions
from rendita.errors import ErrorResponse
from rendita.events import router as events
from rendita.events.hub import EventHub
from rendita.feeds import router as feeds
from rendita.market import router as market
from rendita.notes import router as notes
from rendita.profiles import router as profiles
from rendita.properties import router as properties
from rendita.scenarios import router as scenarios
from rendita.settings import ApiSettings, ProductionSettings
from rendita.stack import router as stack
from rendita.web import health
from rendita.web.body_limit import BodyLimitMiddleware
from rendita.web.dependencies import Transactions
from rendita.web.error_handlers import add_error_handlers
from rendita.web.openapi import RenditaApi

BCRYPT_ROUNDS = 12
GZIP_LEVEL = 4
ROUTERS = (
    health.router,
    auth_router.router,
    account_router.router,
    pages_router.router,
    profiles.router,
    areas.router,
    cities.router,
    stack.router,
    properties.router,
    market.router,
    decisions.router,
    scenarios.router,
    notes.router,
    events.router,
    feeds.router,
)


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(
        settings,
        SmtpMailSender(settings.smtp_url, settings.mail_from),
        GoogleIdTokenVerifier(settings.google_client_ids),
    )


def create_app(
    settings: ApiSettings,
    mail_sender: MailSender,
    id_token_verifier: IdTokenVerifier,
    *,
    rate_limits: dict[Action, RateLimit] = DEFAULT_RATE_LIMITS,
    bcrypt_rounds: int = BCRYPT_ROUNDS,
) -> FastAPI:
    app = RenditaApi(
        title="Rendita",
        version="1.0.0",
        lifespan=_run_background_work,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The interactive pages would load their scripts from a third party.
        docs=None,
    )
    app.state.engine = create_database_engine(settings.database_url)
    app.state.transactions = Transactions(sessionmaker(app.state.engine, expire_on_commit=False))
    app.state.feed_tokens = settings.feed_tokens
    app.state.event_hub = EventHub(settings.database_url)
    app.state.account_services = AccountServices(
        settings, mail_sender, id_token_verifier, create_password_hasher(bcrypt_rounds), rate_limits
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    return app


@asynccontextmanager
async def _run_background_work(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full collection scans the imported libraries, and stalls every request.
    gc.freeze()
    listener = asyncio.create_task(app.state.event_hub.listen_forever())
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    app.state.engine.dispose()
