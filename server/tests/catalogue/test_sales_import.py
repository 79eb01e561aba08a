from datetime import date

import pytest

from dev.sample_data.market_files import write_csv
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.sales import import_sales
from rendita.models.market import MarketStat, Sale
from tests.catalogue.support import AJACCIO, BASTIA, build_sale_row, build_sale_rows


def test_statistic_is_the_median_price_per_square_metre(catalogue):
    prices = (100_000, 150_000, 200_000, 900_000)

    catalogue.import_sales([build_sale_row(price, valeur_fonciere=price) for price in prices])

    [stat] = catalogue.list_rows(MarketStat)
    assert (stat.median_price_m2, stat.sample_count) == (3500, 4)


@pytest.mark.parametrize(
    ("recent_count", "expected_start"),
    [(19, date(2023, 7, 1)), (18, date(2022, 7, 1)), (17, date(2020, 7, 1))],
)
def test_period_widens_until_it_holds_twenty_sales(catalogue, recent_count, expected_start):
    older_dates = ("2023-07-01", "2023-06-30", "2020-07-01", "2020-06-30")
    older_rows = [build_sale_row(day, date_mutation=day) for day in older_dates]

    catalogue.import_sales(build_sale_rows(recent_count) + older_rows)

    [stat] = catalogue.list_rows(MarketStat)
    assert stat.sample_count == 20
    assert (stat.period_from, stat.period_to) == (expected_start, date(2025, 6, 30))


def test_period_ends_at_the_latest_sale_of_any_municipality(catalogue):
    later_sale = build_sale_row("later", code_commune=BASTIA, date_mutation="2025-12-31")

    catalogue.import_sales([build_sale_row("sale"), later_sale])

    [stat] = catalogue.list_rows(MarketStat, MarketStat.city_code == AJACCIO)
    assert stat.period_to == date(2025, 12, 31)


def test_new_release_with_other_ids_changes_nothing(catalogue):
    catalogue.import_sales([build_sale_row("old-id")])

    report = catalogue.import_sales([build_sale_row("new-id")])

    assert (len(catalogue.list_rows(Sale)), report.created_count, report.expired_count) == (1, 0, 0)


def test_file_replaces_only_its_municipalities_and_period(catalogue):
    catalogue.import_sales(
        [
            build_sale_row("revised", valeur_fonciere=100_000),
            build_sale_row("earlier", valeur_fonciere=110_000, date_mutation="2024-06-30"),
            build_sale_row("elsewhere", valeur_fonciere=120_000, code_commune=BASTIA),
        ]
    )

    catalogue.import_sales([build_sale_row("revision", valeur_fonciere=130_000)])

    assert sorted(sale.price for sale in catalogue.list_rows(Sale)) == [110_000, 120_000, 130_000]


def test_one_unusable_file_prevents_the_import_of_the_others(catalogue, tmp_path):
    valid_path = write_csv(tmp_path / "valid.csv", build_sale_rows(1))

    with pytest.raises(SourceError, match="is empty"):
        import_sales(catalogue.engine, [valid_path, catalogue.write_file("")])

    assert catalogue.list_rows(Sale) == []
