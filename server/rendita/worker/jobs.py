"""What the worker runs, and how often."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from rendita.accounts.sweep import sweep_accounts
from rendita.ingestion.expiry import expire_stale_listings
from rendita.ingestion.network_imports import Imports, build_listing_imports, build_market_imports
from rendita.ingestion.reports import ImportReport, format_counts
from rendita.ingestion.settings import IngestionSettings
from rendita.worker.scheduling import Job

DAILY = timedelta(days=1)
WEEKLY = timedelta(days=7)


def build_jobs(engine: Engine, settings: IngestionSettings) -> list[Job]:
    return [
        Job("account-sweep", DAILY, partial(_run_account_sweep, engine)),
        Job("listing-expiry", DAILY, partial(_run_listing_expiry, engine)),
        *_build_import_jobs(build_market_imports(engine, settings), WEEKLY),
        *_build_import_jobs(build_listing_imports(engine, settings), DAILY),
    ]


def _build_import_jobs(imports: Imports, interval: timedelta) -> list[Job]:
    return [Job(source, interval, partial(_run_import, run)) for source, run in imports.items()]


def _run_import(run_import: Callable[[], ImportReport]) -> str:
    return format_counts(run_import())


def _run_listing_expiry(engine: Engine) -> str:
    return f"expired {expire_stale_listings(engine)}"


def _run_account_sweep(engine: Engine) -> str:
    with Session(engine) as session, session.begin():
        return f"removed {sweep_accounts(session)}"
