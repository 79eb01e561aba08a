"""The one reader of delimited files, shared by every importer."""

import csv
import logging
from collections.abc import Iterator, Sequence
from itertools import chain, islice
from pathlib import Path

from rendita.ingestion.inventory import SourceError
from rendita.ingestion.tables.decoding import BLOCK_SIZE_BYTES, stream_lines
from rendita.ingestion.tables.rows import Header, Row, normalize_keyword

logger = logging.getLogger(__name__)

HEADER_SEARCH_LINE_COUNT = 30
DIALECT_SAMPLE_LENGTH = 4096
PROGRESS_INTERVAL_ROWS = 100_000

# At the default of 128 KB, one long description would make a whole file unusable.
csv.field_size_limit(BLOCK_SIZE_BYTES)


def read_table(
    path: Path, required_columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> Iterator[Row]:
    """Stream the non-blank rows below the header, or raise SourceError for an unusable file.

    Column names match whatever their order, case, accents, spaces and punctuation.
    """
    logger.info("Reading %s", path.name)
    lines = stream_lines(path)
    first_lines = list(islice(lines, HEADER_SEARCH_LINE_COUNT))
    if not any(line.strip() for line in first_lines):
        raise SourceError(f"{path.name} is empty")
    header_index = _find_header_index(first_lines, required_columns)
    try:
        header_sample = first_lines[header_index][:DIALECT_SAMPLE_LENGTH]
        # Strict mode reports an unclosed quote, which would otherwise absorb the following rows.
        reader = csv.reader(
            chain(first_lines[header_index:], lines),
            delimiter=csv.Sniffer().sniff(header_sample, delimiters=",;\t|").delimiter,
            skipinitialspace=True,
            strict=True,
        )
        header = _parse_header(path, next(reader), required_columns, optional_columns)
    except csv.Error as error:
        raise SourceError(
            f"{path.name} is not a CSV file with the columns {', '.join(required_columns)}"
        ) from error
    line_number = header_index + reader.line_num + 1
    try:
        for row_count, fields in enumerate(reader, start=1):
            if any(map(str.strip, fields)):
                yield Row(line_number, header, fields)
            line_number = header_index + reader.line_num + 1
            if row_count % PROGRESS_INTERVAL_ROWS == 0:
                logger.info("Read %d rows", row_count)
    except csv.Error as error:
        raise SourceError(
            f"{path.name}, line {line_number}: a field is wrongly quoted or too long ({error})"
        ) from error


def _find_header_index(lines: Sequence[str], required_columns: Sequence[str]) -> int:
    """Titles may precede the header, which is the first line with the most column names."""
    keywords = [normalize_keyword(column) for column in required_columns]
    match_counts = [
        sum(keyword in line for keyword in keywords) for line in map(normalize_keyword, lines)
    ]
    return match_counts.index(max(match_counts))


def _parse_header(
    path: Path, names: list[str], required_columns: Sequence[str], optional_columns: Sequence[str]
) -> Header:
    keywords = [normalize_keyword(name) for name in names]
    column_indexes = {}
    for column in (*required_columns, *optional_columns):
        keyword = normalize_keyword(column)
        if keywords.count(keyword) > 1:
            raise SourceError(f"{path.name} has more than one {column} column")
        if keyword in keywords:
            column_indexes[column] = keywords.index(keyword)
    if missing_columns := [name for name in required_columns if name not in column_indexes]:
        raise SourceError(f"{path.name} lacks required columns: {', '.join(missing_columns)}")
    named_indexes = [index for index, name in enumerate(names) if name.strip()]
    # A misspelt optional column shows up here.
    if unused_indexes := sorted(set(named_indexes) - set(column_indexes.values())):
        logger.info("Ignoring columns %s", [names[index] for index in unused_indexes])
    return Header(column_indexes, range(named_indexes[-1] + 1, len(names) + 1))
