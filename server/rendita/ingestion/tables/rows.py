"""Typed access to one row of a table."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import TypeVar

from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.tables.numbers import Bounds, parse_number

T = TypeVar("T")

EMPTY_MARKERS = frozenset({"", "-", "n/a", "N/A", "NA", "NC", "nc", "null", "NULL"})
MAX_QUOTED_LENGTH = 40


@lru_cache(maxsize=1024)
def normalize_keyword(text: str) -> str:
    """Keep lower-case ASCII letters and digits: "Surface (m²)" and "surfaceM2" become equal."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


@dataclass(frozen=True, slots=True)
class Header:
    # The position of each requested column that the file has.
    column_indexes: Mapping[str, int]
    # Unnamed columns at the end of the header are optional in a row.
    field_counts: range


@dataclass(slots=True)
class Row:
    """Every method raises SkippedRowError for a value that cannot be used."""

    line_number: int
    header: Header
    fields: list[str]

    def get_text(self, column: str) -> str | None:
        """Return None for an empty field or an absent optional column."""
        if len(self.fields) not in self.header.field_counts:
            detail = f"{len(self.fields)} fields, but the header has {self.header.field_counts[0]}"
            raise SkippedRowError(SkipReason.MALFORMED_ROW, detail)
        index = self.header.column_indexes.get(column)
        if index is None:
            return None
        text = unicodedata.normalize("NFC", self.fields[index].strip())
        return None if text in EMPTY_MARKERS else text

    def parse_number(self, column: str, typical_bounds: Bounds) -> float | None:
        text = self.get_text(column)
        try:
            return None if text is None else parse_number(text, typical_bounds)
        except ValueError as error:
            raise self.build_error(column, str(error)) from error

    def parse_integer(self, column: str, typical_bounds: Bounds) -> int | None:
        number = self.parse_number(column, typical_bounds)
        if number is None:
            return None
        if not number.is_integer():
            raise self.build_error(column, "is not a whole number")
        return int(number)

    def parse_bounded_number(self, column: str, bounds: Bounds) -> float:
        """Parse a required number, which must lie within `bounds`."""
        number = require_value(column, self.parse_number(column, bounds))
        if not bounds[0] <= number <= bounds[1]:
            raise self.build_error(column, f"is not between {bounds[0]:g} and {bounds[1]:g}")
        return number

    def parse_keyword(self, column: str, choices: Mapping[str, T]) -> T | None:
        """Look the field up in `choices`, whatever its case, spaces and punctuation."""
        text = self.get_text(column)
        if text is None:
            return None
        keyword = normalize_keyword(text)
        for name, value in choices.items():
            if normalize_keyword(name) == keyword:
                return value
        raise self.build_error(column, f"is not one of: {', '.join(choices)}")

    def build_error(self, column: str, problem: str) -> SkippedRowError:
        text = (self.get_text(column) or "")[:MAX_QUOTED_LENGTH]
        return SkippedRowError(SkipReason.INVALID_VALUE, f"{column} {text!r} {problem}")


def require_value(column: str, value: T | None) -> T:
    if value is None:
        raise SkippedRowError(SkipReason.MISSING_VALUE, f"{column} is empty")
    return value
