"""An agency's complete inventory in the Poliris format: `Annonces.csv`, alone or in a ZIP file."""

import zipfile
import zlib
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath

from rendita.ingestion.inventory import Inventory, SourceError
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.sources.poliris_rows import parse_line
from rendita.ingestion.tables.decoding import decode_text

MAXIMUM_EXPANDED_BYTES = 200_000_000
MAXIMUM_ROW_COUNT = 200_000
LISTINGS_FILE_NAME = "Annonces.csv"

_ZIP_SIGNATURE = b"PK"
# zipfile bounds the output of these methods only.
_SUPPORTED_COMPRESSION = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)
_ENCRYPTED_FLAG = 0x1


class FeedTooLargeError(SourceError):
    def __init__(self, size_bytes: int) -> None:
        super().__init__(
            f"the feed expands to {size_bytes:,} bytes; the limit is {MAXIMUM_EXPANDED_BYTES:,}"
        )


@dataclass(frozen=True)
class PolirisSource:
    platform: str
    path: Path

    def read_inventory(self, stored_versions: Mapping[str, str]) -> Inventory:
        return build_inventory(
            _split_lines(decode_text(_read_listings_file(self.path))), parse_line
        )


def _read_listings_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            is_archive = file.read(len(_ZIP_SIGNATURE)) == _ZIP_SIGNATURE
        if is_archive:
            return _extract_listings_file(path)
        _check_size(path.stat().st_size)
        return path.read_bytes()
    except OSError as error:
        raise SourceError(f"{path.name} cannot be read: {error.strerror}") from error


def _extract_listings_file(path: Path) -> bytes:
    try:
        with zipfile.ZipFile(path) as archive:
            _check_size(sum(member.file_size for member in archive.infolist()))
            member = _find_listings_member(archive)
            with archive.open(member) as file:
                # The declared size can be false, so it also bounds the decompression.
                return file.read(member.file_size)
    except (zipfile.BadZipFile, zlib.error, EOFError, NotImplementedError, ValueError) as error:
        raise SourceError(f"the ZIP archive is damaged: {error}") from error


def _find_listings_member(archive: zipfile.ZipFile) -> zipfile.ZipInfo:
    members = [
        member
        for member in archive.infolist()
        if PureWindowsPath(member.filename).name.lower() == LISTINGS_FILE_NAME.lower()
    ]
    if len(members) != 1:
        raise SourceError(f"the archive must hold one {LISTINGS_FILE_NAME}; it has {len(members)}")
    member = members[0]
    if member.flag_bits & _ENCRYPTED_FLAG or member.compress_type not in _SUPPORTED_COMPRESSION:
        raise SourceError(f"{LISTINGS_FILE_NAME} must be unencrypted, and stored or deflated")
    return member


def _check_size(size_bytes: int) -> None:
    if size_bytes > MAXIMUM_EXPANDED_BYTES:
        raise FeedTooLargeError(size_bytes)


def _split_lines(text: str) -> Iterator[tuple[int, str]]:
    """Yield the non-blank lines. `str.splitlines` would also split at characters in values."""
    line_end = "\n" if "\n" in text else "\r"
    if text.count(line_end) > MAXIMUM_ROW_COUNT:
        raise SourceError(f"the feed has more than {MAXIMUM_ROW_COUNT:,} lines")
    for line_number, line in enumerate(text.split(line_end), start=1):
        if stripped_line := line.strip():
            yield line_number, stripped_line
