from datetime import date

import pytest

from dev.sample_data.market_files import write_csv
from rendita.enums import PropertyType
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.sales_file import SaleRecord, read_sales_file
from rendita.ingestion.reports import ImportReport
from tests.catalogue.support import AJACCIO, build_sale_row

VALID_ROW = build_sale_row("valid")


@pytest.fixture
def report():
    return ImportReport("sales")


@pytest.fixture
def read_sales(tmp_path, report):
    return lambda *rows: read_sales_file(write_csv(tmp_path / "sales.csv", rows), report).sales


def test_row_becomes_a_sale_without_its_parcel(read_sales):
    assert read_sales(VALID_ROW) == [
        SaleRecord(AJACCIO, PropertyType.APARTMENT, date(2025, 6, 30), 175_000, 50, 2, 41.92, 8.73)
    ]


def test_repeated_row_counts_once(read_sales):
    assert len(read_sales(VALID_ROW, VALID_ROW | {"longitude": 8.74})) == 1


def test_outbuilding_does_not_disqualify_its_sale(read_sales):
    outbuilding = VALID_ROW | {"code_type_local": 3, "surface_reelle_bati": ""}

    assert len(read_sales(VALID_ROW, outbuilding)) == 1


@pytest.mark.parametrize("second_surface", [30, "", "unreadable"])
def test_sale_of_several_premises_is_dropped(read_sales, second_surface):
    premises = build_sale_row("block")

    sales = read_sales(VALID_ROW, premises, premises | {"surface_reelle_bati": second_surface})

    assert len(sales) == 1


@pytest.mark.parametrize(
    "nature",
    ["Adjudication", "Vente en l'état futur d'achèvement", "VENTE EN L’ÉTAT FUTUR D’ACHÈVEMENT"],
)
def test_auctions_and_off_plan_sales_are_kept(read_sales, nature):
    assert len(read_sales(build_sale_row("sale", nature_mutation=nature))) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"nature_mutation": "Echange"},
        {"nature_mutation": "Vente terrain à bâtir"},
        {"code_type_local": ""},
        {"valeur_fonciere": ""},
        {"surface_reelle_bati": 0},
        {"valeur_fonciere": 5_000_000},
        {"code_commune": "83137"},
        {"date_mutation": "2025-02-30"},
        {"date_mutation": "2205-06-30"},
    ],
)
def test_unusable_row_is_skipped_and_counted(read_sales, report, overrides):
    sales = read_sales(VALID_ROW, build_sale_row("unusable", **overrides))

    assert (len(sales), report.read_count, report.skipped_counts.total()) == (1, 2, 1)


def test_bad_value_is_reported_with_its_line(read_sales, report):
    read_sales(VALID_ROW, build_sale_row("bad", valeur_fonciere="#REF!"))

    [skipped] = report.skipped_examples
    assert (skipped.line_number, skipped.detail) == (3, "valeur_fonciere '#REF!' is not a number")


@pytest.mark.parametrize("text", ["2025-02-01", "2025/02/01", "01/02/2025", "01.02.2025"])
def test_iso_and_day_first_dates_are_read(read_sales, text):
    [sale] = read_sales(build_sale_row("sale", date_mutation=text))

    assert sale.sold_on == date(2025, 2, 1)


def test_month_first_date_fails_the_file(read_sales):
    with pytest.raises(SourceError, match="line 3: date_mutation '1/31/2025' puts the month first"):
        read_sales(VALID_ROW, build_sale_row("sale", date_mutation="1/31/2025"))


def test_file_without_a_corsican_sale_is_unusable(read_sales):
    with pytest.raises(SourceError, match="outside Corsica: 1"):
        read_sales(build_sale_row("sale", code_commune="83137"))
