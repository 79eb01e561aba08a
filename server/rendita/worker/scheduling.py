"""Runs jobs when they are due, once across all workers."""

import logging
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.blocking import BlockingScheduler
from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from rendita.ingestion.inventory import SourceError
from rendita.models.jobs import JobSchedule

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 60
RETRY_DELAY = timedelta(hours=4)
# A running job uses two pooled connections: one holds its lock and one does its work.
THREAD_COUNT = 4


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    # Does the work and returns a summary for the log.
    run: Callable[[], str]


def create_scheduler(engine: Engine, jobs: Iterable[Job]) -> BlockingScheduler:
    """Poll each job from the start. Due times are rows, so restarts never postpone a job."""
    scheduler = BlockingScheduler(
        timezone=UTC, executors={"default": ThreadPoolExecutor(THREAD_COUNT)}
    )
    for job in jobs:
        scheduler.add_job(
            run_job_if_due,
            "interval",
            args=(engine, job),
            name=job.name,
            seconds=POLL_INTERVAL_SECONDS,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler


def run_job_if_due(engine: Engine, job: Job) -> None:
    """The lock prevents an overlap; reading the due time under it prevents a repeat.

    If the worker dies, its transaction releases the lock and the job is still due.
    """
    with Session(engine) as session, session.begin():
        lock_key = func.hashtext(f"rendita.job.{job.name}")
        if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return
        started_at = datetime.now(UTC)
        schedule = session.get(JobSchedule, job.name)
        if schedule is not None and schedule.due_at > started_at:
            return
        has_succeeded = _run_job(job)
        due_at = started_at + job.interval if has_succeeded else datetime.now(UTC) + RETRY_DELAY
        session.merge(JobSchedule(name=job.name, due_at=due_at))


def _run_job(job: Job) -> bool:
    try:
        logger.info("%s: %s", job.name, job.run())
    except SourceError as error:
        logger.error("%s failed: %s", job.name, error)
    except Exception:
        logger.exception("%s failed", job.name)
    else:
        return True
    return False
