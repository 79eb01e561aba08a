"""The development server: `python -m dev --port 8000`."""

import os
from typing import Annotated

import typer
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from dev.app import BCRYPT_ROUNDS, PHOTOS_PATH, create_development_app, create_development_settings
from dev.databases import drop_database, get_database_url, prepare_database
from dev.sample_data import load_sample_data
from rendita.accounts.passwords import create_password_hasher
from rendita.accounts.users import create_user, find_user_by_email
from rendita.cli.support import report_database_errors
from rendita.web.serving import run_server

TEST_EMAIL = "investor@example.com"
TEST_PASSWORD = "rendita-sample"


def create_test_login(engine: Engine) -> None:
    with Session(engine) as session, session.begin():
        user = find_user_by_email(session, TEST_EMAIL) or create_user(
            session, TEST_EMAIL, is_disclaimer_accepted=True
        )
        user.password_hash = create_password_hasher(BCRYPT_ROUNDS).hash(TEST_PASSWORD)
        user.is_email_verified = True


def serve_development_api(
    port: int = 8000,
    host: str = "127.0.0.1",
    sample_data: Annotated[bool, typer.Option(help="Load the sample listings.")] = True,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Serve the API with stand-ins, on the database of DATABASE_URL.

    Mailed links and sample photos use PUBLIC_URL, which defaults to the bound address.
    """
    public_url = os.environ.get("PUBLIC_URL") or f"http://{host}:{port}"
    settings = create_development_settings(get_database_url(), public_url)
    app = create_development_app(settings)
    with report_database_errors():
        if reset:
            drop_database(settings.database_url)
        prepare_database(settings.database_url)
        if sample_data:
            load_sample_data(app.state.engine, settings.build_public_url(PHOTOS_PATH))
        create_test_login(app.state.engine)
    typer.echo(f"Test login: {TEST_EMAIL} / {TEST_PASSWORD}")
    run_server(app, host=host, port=port)


if __name__ == "__main__":
    typer.run(serve_development_api)
