"""Turns a file's bytes into lines of text."""

import gzip
import io
import zlib
from collections.abc import Iterator
from pathlib import Path

from bs4 import UnicodeDammit

from rendita.ingestion.inventory import SourceError

BLOCK_SIZE_BYTES = 8 * 1024 * 1024


def decode_text(data: bytes) -> str:
    """Decode UTF-8, Windows-1252, or any Unicode encoding that starts with a byte order mark."""
    return UnicodeDammit(data, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""


def stream_lines(path: Path) -> Iterator[str]:
    """Yield the lines of a plain or `.gz` file, holding one block in memory at a time."""
    try:
        with gzip.open(path) if path.suffix.lower() == ".gz" else path.open("rb") as stream:
            while block := stream.read(BLOCK_SIZE_BYTES):
                # A block ends at a line end, so that no multibyte character is split.
                text = decode_text(block + stream.readline(BLOCK_SIZE_BYTES))
                yield from io.StringIO(text, newline="")
    except (OSError, EOFError, zlib.error) as error:
        raise SourceError(f"{path.name} cannot be read: {error}") from error
