"""The `python -m rendita` command line."""

import typer

from rendita.cli import ingestion, server, worker

# Tracebacks stay plain: the rich ones can print local variables, which include secrets.
app = typer.Typer(
    help="Run the Rendita server and load its data.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(server.app)
app.add_typer(ingestion.app)
app.add_typer(worker.app)
