from typing import Annotated

import typer

from rendita.cli.support import load_settings, open_engine
from rendita.migrations import upgrade_schema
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
    run_server(
        "rendita.app:create_production_app",
        host=host,
        port=port,
        worker_count=workers,
        trusted_proxies=settings.trusted_proxies,
    )
