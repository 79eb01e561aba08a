from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from unittest.mock import Mock

import pytest
import time_machine

from rendita.enums import PropertyStatus
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.settings import IngestionSettings
from rendita.worker.jobs import DAILY, build_jobs
from rendita.worker.scheduling import RETRY_DELAY, Job, create_scheduler, run_job_if_due
from tests.catalogue.support import START_TIME, TIMEOUT_SECONDS, build_listing


def poll_after(catalogue, job, elapsed):
    with time_machine.travel(START_TIME + elapsed, tick=False):
        run_job_if_due(catalogue.engine, job)
    return job.run.call_count


def test_job_runs_once_an_interval(catalogue):
    job = Job("job", DAILY, Mock())

    run_counts = [poll_after(catalogue, job, timedelta(hours=hours)) for hours in (0, 23, 24, 25)]

    assert run_counts == [1, 1, 2, 2]


@pytest.mark.parametrize("error", [SourceError("HTTP 403"), KeyError("price")])
def test_failed_job_is_retried_after_a_delay(catalogue, error):
    job = Job("job", DAILY, Mock(side_effect=error))

    run_counts = [poll_after(catalogue, job, RETRY_DELAY * share) for share in (0, 0.9, 1)]

    assert run_counts == [1, 1, 2]


def test_interrupted_job_is_still_due(catalogue):
    job = Job("job", DAILY, Mock(side_effect=[KeyboardInterrupt, "done"]))
    with pytest.raises(KeyboardInterrupt):
        poll_after(catalogue, job, timedelta())

    assert poll_after(catalogue, job, timedelta(minutes=1)) == 2


def test_second_worker_skips_a_running_job(catalogue):
    second_worker_job = Job("job", DAILY, Mock())
    poll_second_worker = Mock(
        side_effect=lambda: run_job_if_due(catalogue.engine, second_worker_job)
    )

    run_job_if_due(catalogue.engine, Job("job", DAILY, poll_second_worker))

    assert (poll_second_worker.call_count, second_worker_job.run.call_count) == (1, 0)


def test_scheduler_runs_a_due_job_as_soon_as_it_starts(catalogue):
    has_run = Event()
    scheduler = create_scheduler(catalogue.engine, [Job("job", DAILY, has_run.set)])

    with ThreadPoolExecutor() as executor:
        executor.submit(scheduler.start)
        has_run.wait(TIMEOUT_SECONDS)
        scheduler.shutdown()

    assert has_run.is_set()


def test_only_enabled_platforms_are_scheduled(catalogue):
    jobs = build_jobs(catalogue.engine, IngestionSettings(listing_sources=["notaires"]))

    assert [job.name for job in jobs if not job.name.startswith("market/")] == [
        "account-sweep",
        "listing-expiry",
        "notaires",
    ]


def test_maintenance_jobs_do_their_work(catalogue):
    catalogue.ingest("portal", build_listing())
    jobs = {job.name: job for job in build_jobs(catalogue.engine, IngestionSettings())}

    with time_machine.travel(START_TIME + timedelta(days=31)):
        summaries = [jobs[name].run() for name in ("account-sweep", "listing-expiry")]

    assert summaries == ["removed 0", "expired 1"]
    assert catalogue.get_property().status == PropertyStatus.GONE
