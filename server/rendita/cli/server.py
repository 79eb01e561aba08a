from contextlib import suppress
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from rendita.cli.support import OUTDATED_SCHEMA_MESSAGE, exit_with_error, load_settings, open_engine
from rendita.migrations import has_pending_migrations, upgrade_schema
from rendita.settings import ProductionSettings
from rendita.web.serving import run_server

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    with open_engine() as engine:
        upgrade_schema(engine)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    host: Annotated[str, typer.Option(help="The address to bind to.")] = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API."""
    settings = load_settings(ProductionSettings)
    # An unreachable database does not stop the start: the API answers 503 until it is back.
    with open_engine() as engine, suppress(OperationalError), engine.connect() as connection:
        if has_pending_migrations(connection):
            exit_with_error(OUTDATED_SCHEMA_MESSAGE)
    run_server(
        "rendita.app:create_production_app",
        host=host,
        port=port,
        worker_count=workers,
        trusted_proxies=settings.trusted_proxies,
    )
