import gzip
import logging
import unicodedata

import pytest

from rendita.ingestion.inventory import SkippedRowError, SourceError
from rendita.ingestion.tables import decoding
from rendita.ingestion.tables.reader import read_table

CLEAN_TEXT = "cityName,price\nSartène,1500\nCorte,900\n"
EXPECTED_VALUES = [("Sartène", "1500"), ("Corte", "900")]


@pytest.fixture
def read_rows(tmp_path):
    def write_and_read(content, name="table.csv"):
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return list(read_table(path, ["cityName", "price"], ["rooms"]))

    return write_and_read


def get_values(rows):
    return [(row.get_text("cityName"), row.get_text("price")) for row in rows]


SAVED_FORMS = {
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "spaces around values": CLEAN_TEXT.replace(",", " , "),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "Windows-1252": CLEAN_TEXT.encode("windows-1252"),
    "UTF-8 with a BOM": CLEAN_TEXT.encode("utf-8-sig"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_TEXT),
    "very long field": f"cityName,price,note\nSartène,1500,{'a' * 200_000}\nCorte,900,",
    "UTF-16": CLEAN_TEXT.encode("utf-16"),
    "header in words": CLEAN_TEXT.replace("cityName,price", "CITY NAME,Price (€)"),
    "blank rows": CLEAN_TEXT.replace("\n", "\n\n,\n  \n"),
    "title above the header": f"Price list; March\n\n{CLEAN_TEXT}",
    "separator declaration": f"sep=,\n{CLEAN_TEXT}",
    "trailing separator": CLEAN_TEXT.replace("\n", ",\n"),
    "other column order": 'price,note,cityName\n1500,"a,\nb",Sartène\n900,,Corte',
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(read_rows, form):
    assert get_values(read_rows(SAVED_FORMS[form])) == EXPECTED_VALUES


def test_gzip_file_is_decompressed(read_rows):
    rows = read_rows(gzip.compress(CLEAN_TEXT.encode()), name="table.csv.gz")

    assert get_values(rows) == EXPECTED_VALUES


@pytest.mark.parametrize("encoding", ["utf-8", "windows-1252"])
def test_block_boundary_splits_no_character(read_rows, monkeypatch, encoding):
    monkeypatch.setattr(decoding, "BLOCK_SIZE_BYTES", len("cityName,price\nSart") + 1)

    assert get_values(read_rows(CLEAN_TEXT.encode(encoding))) == EXPECTED_VALUES


def test_line_numbers_count_titles_blank_lines_and_line_breaks(read_rows):
    rows = read_rows('Title\ncityName,price\n\n"Sartène\nSud",1500\nCorte,900\n')

    assert [row.line_number for row in rows] == [4, 6]


def test_unknown_column_is_reported(read_rows, caplog):
    with caplog.at_level(logging.INFO, logger="rendita"):
        read_rows("cityName,price,roms\nCorte,900,2\n")

    assert "Ignoring columns ['roms']" in caplog.messages


def test_absent_optional_column_reads_as_empty(read_rows):
    assert read_rows(CLEAN_TEXT)[0].get_text("rooms") is None


@pytest.mark.parametrize("line", ["Corte,900,50", "Corte"])
def test_row_with_another_field_count_is_malformed(read_rows, line):
    [row] = read_rows(f"cityName,price\n{line}\n")

    with pytest.raises(SkippedRowError, match="fields, but the header has 2"):
        row.get_text("cityName")


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("\n", "is empty"),
        ("cityName,cost\nCorte,900\n", "lacks required columns: price"),
        ("cityName,price,Price\nCorte,1,2\n", "more than one price column"),
        ('cityName,price\n"Corte,900\nCalvi,800\n', "line 2: a field is wrongly quoted"),
        ('"agency"!#"1"!#"Sunny, quiet"\n', "is not a CSV file"),
        (b"PK\x03\x04\x14\x00\x08\x08", "is not a CSV file"),
    ],
)
def test_unusable_file_names_the_cause(read_rows, content, expected_cause):
    with pytest.raises(SourceError, match=expected_cause):
        read_rows(content)


def test_truncated_gzip_file_is_unusable(read_rows):
    with pytest.raises(SourceError, match="cannot be read"):
        read_rows(gzip.compress(CLEAN_TEXT.encode())[:-9], name="table.csv.gz")
