"""Records each import, whether it succeeds or fails."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime

from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from rendita.enums import RunStatus
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.reports import ImportReport
from rendita.models.jobs import IngestionRun

MAX_ERROR_LENGTH = 1000


@contextmanager
def record_run(engine: Engine, source: str) -> Iterator[ImportReport]:
    """Yield the report to fill in, and store it in a transaction that outlives a rollback."""
    report = ImportReport(source)
    run = IngestionRun(source=source, started_at=datetime.now(UTC))
    try:
        yield report
    except Exception as error:
        message = str(error) if isinstance(error, SourceError) else repr(error)
        run.status = RunStatus.FAILED
        run.error = message.replace("\0", "")[:MAX_ERROR_LENGTH]
        _save_run(engine, run, report)
        raise
    run.status = RunStatus.SUCCEEDED if report.is_complete else RunStatus.PARTIAL
    run.created_count = report.created_count
    run.updated_count = report.updated_count
    run.merged_count = report.merged_count
    run.expired_count = report.expired_count
    _save_run(engine, run, report)


def _save_run(engine: Engine, run: IngestionRun, report: ImportReport) -> None:
    run.read_count = report.read_count
    run.skipped_counts = dict(report.skipped_counts)
    run.finished_at = datetime.now(UTC)
    with Session(engine) as session, session.begin():
        session.add(run)


def list_last_runs(session: Session) -> Sequence[IngestionRun]:
    last_ids = select(func.max(IngestionRun.id)).group_by(IngestionRun.source)
    return session.scalars(
        select(IngestionRun).where(IngestionRun.id.in_(last_ids)).order_by(IngestionRun.source)
    ).all()
