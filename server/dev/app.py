from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from dev.stand_ins import MailOutbox, StandInIdTokenVerifier
from rendita.accounts.rate_limits import DEFAULT_RATE_LIMITS
from rendita.app import create_app
from rendita.settings import ApiSettings

PHOTOS_DIRECTORY = Path(__file__).parent / "photos"
PHOTOS_PATH = "/dev/photos"
# Fixed, so that sessions survive a restart. It protects nothing but sample accounts.
SESSION_SECRET = "development-only-session-secret-0123456789"
# Browser tests register hundreds of users from one address.
RATE_LIMITS = {
    action: replace(limit, attempts_per_ip_address=1_000_000)
    for action, limit in DEFAULT_RATE_LIMITS.items()
}
BCRYPT_ROUNDS = 4


def create_development_settings(database_url: str, public_url: str) -> ApiSettings:
    return ApiSettings(
        database_url=database_url,
        public_url=public_url,
        session_secret=SESSION_SECRET,
        cors_origins=["*"],
    )


def create_development_app(settings: ApiSettings) -> FastAPI:
    outbox = MailOutbox()
    app = create_app(
        settings,
        outbox,
        StandInIdTokenVerifier(),
        rate_limits=RATE_LIMITS,
        bcrypt_rounds=BCRYPT_ROUNDS,
    )
    app.add_api_route("/dev/mail", outbox.list_mails, include_in_schema=False)
    app.mount(PHOTOS_PATH, StaticFiles(directory=PHOTOS_DIRECTORY))
    return app
