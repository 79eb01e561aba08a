"""The counts of an import, and their wording for the operator."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime

from rendita.ingestion.inventory import SkippedRow, SourceError
from rendita.models.jobs import IngestionRun

MAX_EXAMPLES_PER_REASON = 20


@dataclass(slots=True)
class ImportReport:
    source: str
    started_at: datetime = field(default_factory=lambda: datetime.now(UTC))
    is_complete: bool = True
    read_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    merged_count: int = 0
    expired_count: int = 0
    skipped_counts: Counter[str] = field(default_factory=Counter)
    # The first rows skipped for each reason.
    skipped_examples: list[SkippedRow] = field(default_factory=list)

    def add_skipped_row(self, row: SkippedRow) -> None:
        self.skipped_counts[row.reason] += 1
        if self.skipped_counts[row.reason] <= MAX_EXAMPLES_PER_REASON:
            self.skipped_examples.append(row)

    def build_empty_source_error(self, problem: str) -> SourceError:
        """Explain `problem` with the reasons for which the rows were skipped."""
        message = f"{problem}; {format_skipped_counts(self.skipped_counts)}"
        if self.skipped_examples:
            message += f". First: {format_skipped_row(self.skipped_examples[0])}"
        return SourceError(message)


def format_counts(run: ImportReport | IngestionRun) -> str:
    return (
        f"read {run.read_count}, created {run.created_count}, updated {run.updated_count}, "
        f"merged {run.merged_count}, expired {run.expired_count}, "
        f"{format_skipped_counts(run.skipped_counts)}"
    )


def format_skipped_counts(counts: Mapping[str, int]) -> str:
    reasons = ", ".join(f"{reason}: {count}" for reason, count in sorted(counts.items()))
    return f"skipped {sum(counts.values())} ({reasons})" if counts else "skipped 0"


def format_skipped_row(row: SkippedRow) -> str:
    location = "" if row.line_number is None else f"line {row.line_number}: "
    return f"{location}{row.reason}: {row.detail}"
