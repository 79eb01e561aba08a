"""Reads the Corsican rows of a file that may cover all of France."""

from collections.abc import Callable, Iterable, Iterator
from typing import TypeVar

from rendita.cities.directory import DEPARTMENT_NAMES, load_cities
from rendita.ingestion.inventory import SkippedRow, SkippedRowError, SkipReason
from rendita.ingestion.reports import ImportReport
from rendita.ingestion.tables.rows import Row, require_value

T = TypeVar("T")


def parse_corsican_rows(
    rows: Iterable[Row], city_column: str, parse_row: Callable[[Row, str], T], report: ImportReport
) -> Iterator[T]:
    """Yield `parse_row(row, city_code)` for each usable row, and count the others in `report`."""
    cities = load_cities()
    for row in rows:
        report.read_count += 1
        try:
            city_code = require_value(city_column, row.get_text(city_column)).upper()
            if city_code in cities:
                yield parse_row(row, city_code)
            elif city_code[:2] in DEPARTMENT_NAMES or not city_code.isdigit():
                detail = f"{city_column} {city_code[:20]!r}"
                raise SkippedRowError(SkipReason.UNKNOWN_MUNICIPALITY, detail)
            else:
                report.skipped_counts[SkipReason.OUTSIDE_CORSICA] += 1
        except SkippedRowError as error:
            report.add_skipped_row(SkippedRow(row.line_number, error.reason, error.detail))
