import struct
import zipfile
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rendita.ingestion.inventory import SkipReason, SourceError
from rendita.ingestion.sources import poliris
from rendita.ingestion.sources.poliris import FeedTooLargeError, PolirisSource
from tests.ingestion.sources.poliris_fixtures import build_archive, build_line

FEED_TEXT = f"{build_line({4: 'château'})}\n{build_line({175: '502', 20: 'Vue mer…'})}\n"
FEED_ARCHIVE = build_archive({"Annonces.csv": FEED_TEXT})
CENTRAL_DIRECTORY_SIZE_OFFSET = 24


@pytest.fixture
def read_feed(tmp_path):
    def read(content):
        path = tmp_path / "feed"
        path.write_bytes(content)
        return PolirisSource("agency", path).read_inventory({})

    return read


def declare_size(archive, size_bytes):
    patched = bytearray(archive)
    offset = archive.rindex(b"PK\x01\x02") + CENTRAL_DIRECTORY_SIZE_OFFSET
    struct.pack_into("<I", patched, offset, size_bytes)
    return bytes(patched)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(FEED_TEXT.encode("windows-1252"), id="windows-1252"),
        pytest.param(FEED_TEXT.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(FEED_TEXT.encode("utf-16"), id="utf-16"),
        pytest.param(FEED_TEXT.replace("\n", "\r\n\r\n").encode(), id="CRLF and blank lines"),
        pytest.param(FEED_TEXT.replace("\n", "\r").encode(), id="CR"),
        pytest.param(FEED_ARCHIVE, id="archive"),
        pytest.param(
            build_archive({"export/ANNONCES.CSV": FEED_TEXT, "__MACOSX/._Annonces.csv": "x"}),
            id="archived directory",
        ),
    ],
)
def test_saved_variant_gives_the_same_inventory(read_feed, content):
    expected = read_feed(FEED_TEXT.encode())

    assert len(expected.records) == 2
    assert read_feed(content) == expected


def test_bad_row_is_reported_with_its_line_number(read_feed):
    (row,) = read_feed(f"{FEED_TEXT}\nprix;ville\n".encode()).skipped_rows

    assert (row.line_number, row.reason) == (4, SkipReason.MALFORMED_ROW)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_archive({"Config.txt": "Version=4.12"}), "one Annonces.csv; it has 0"),
        (build_archive({"a/Annonces.csv": "", "b/Annonces.csv": ""}), "it has 2"),
        (build_archive({"Annonces.csv": FEED_TEXT}, zipfile.ZIP_BZIP2), "stored or deflated"),
        (FEED_ARCHIVE[:-30], "damaged"),
        (declare_size(FEED_ARCHIVE, 100), "damaged"),
        (b"x\n" * 200_001, "more than 200,000 lines"),
    ],
    ids=["no listings", "two listings", "bzip2", "truncated", "false size", "too many lines"],
)
def test_unusable_file_fails_with_its_cause(read_feed, content, expected_message):
    with pytest.raises(SourceError, match=expected_message):
        read_feed(content)


def test_missing_file_fails_with_its_cause(tmp_path):
    with pytest.raises(SourceError, match=r"absent\.zip cannot be read: No such file"):
        PolirisSource("agency", tmp_path / "absent.zip").read_inventory({})


def test_archive_that_expands_past_the_limit_is_refused_before_extraction(read_feed):
    with pytest.raises(FeedTooLargeError, match="200,000,001 bytes"):
        read_feed(declare_size(FEED_ARCHIVE, 200_000_001))


def test_plain_file_over_the_limit_is_refused(read_feed, monkeypatch):
    monkeypatch.setattr(poliris, "MAXIMUM_EXPANDED_BYTES", 100)

    with pytest.raises(FeedTooLargeError):
        read_feed(FEED_TEXT.encode())


@given(st.binary())
def test_arbitrary_bytes_give_no_record(read_feed, content):
    with suppress(SourceError):
        assert read_feed(content).records == []


@given(st.integers(2, len(FEED_ARCHIVE) - 1), st.integers(0, 255))
def test_corrupted_archive_is_refused_or_read_intact(read_feed, index, byte):
    expected = read_feed(FEED_ARCHIVE)

    with suppress(SourceError):
        assert (
            read_feed(FEED_ARCHIVE[:index] + bytes([byte]) + FEED_ARCHIVE[index + 1 :]) == expected
        )
