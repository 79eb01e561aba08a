import typer

from rendita.cli.support import open_engine
from rendita.migrations import upgrade_schema

app = typer.Typer()


@app.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    with open_engine() as engine:
        upgrade_schema(engine)
    typer.echo("The database schema is up to date.")
