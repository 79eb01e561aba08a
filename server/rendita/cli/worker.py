import logging
import signal

import typer
from sqlalchemy import select

from rendita.cli.support import load_settings, open_engine
from rendita.ingestion.settings import IngestionSettings
from rendita.models.jobs import JobSchedule
from rendita.worker.jobs import build_jobs
from rendita.worker.scheduling import create_scheduler

app = typer.Typer()


@app.command("run-worker")
def run_worker() -> None:
    """Run ingestion, market refresh, listing expiry and the account sweep on their schedules."""
    settings = load_settings(IngestionSettings)
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("rendita").setLevel(logging.INFO)
    # The scheduler would warn on every poll that finds a long job still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # Jobs are atomic, so Ctrl-C can end the process without waiting for them.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    with open_engine() as engine:
        # An unreachable or unmigrated database stops the command here, with its cause.
        with engine.connect() as connection:
            connection.execute(select(JobSchedule))
        create_scheduler(engine, build_jobs(engine, settings)).start()
