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
    """Yield the report to fill in, and store it when the block ends."""
    report = ImportReport(source)
    with record_failure(engine, report):
        yield report
    _save_run(
        engine,
        report,
        status=RunStatus.SUCCEEDED if report.is_complete else RunStatus.PARTIAL,
        created_count=report.created_count,
        updated_count=report.updated_count,
        merged_count=report.merged_count,
        expired_count=report.expired_count,
    )


@contextmanager
def record_failure(engine: Engine, report: ImportReport) -> Iterator[None]:
    """Store a failed run if the block raises. Its writes are rolled back, so none is counted."""
    try:
        yield
    except Exception as error:
        message = str(error) if isinstance(error, SourceError) else repr(error)
        stored_message = message.replace("\0", "")[:MAX_ERROR_LENGTH]
        _save_run(engine, report, status=RunStatus.FAILED, error=stored_message)
        raise


def _save_run(engine: Engine, report: ImportReport, **outcome: object) -> None:
    run = IngestionRun(
        source=report.source,
        started_at=report.started_at,
        finished_at=datetime.now(UTC),
        read_count=report.read_count,
        skipped_counts=dict(report.skipped_counts),
        **outcome,
    )
    with Session(engine) as session, session.begin():
        session.add(run)


def list_last_runs(session: Session) -> Sequence[IngestionRun]:
    last_ids = select(func.max(IngestionRun.id)).group_by(IngestionRun.source)
    return session.scalars(
        select(IngestionRun).where(IngestionRun.id.in_(last_ids)).order_by(IngestionRun.source)
    ).all()
