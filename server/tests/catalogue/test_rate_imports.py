import pytest

from rendita.enums import RentSegment
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.market_data.rates import import_rents, import_tax_rates
from rendita.models.market import RentIndicator, TaxRate

TAX_HEADER = "exercice;insee_com;taux_global_tfb\n"


def import_tax_text(catalogue, text):
    import_tax_rates(catalogue.engine, catalogue.write_file(text))
    return [(rate.year, rate.rate_pct) for rate in catalogue.list_rows(TaxRate)]


def test_rents_keep_the_corsican_rows_of_the_published_format(catalogue, tmp_path):
    path = tmp_path / "rents.csv"
    text = '"INSEE_C";"LIBGEO";"loypredm2"\r\n"2A272";"Sartène";12,345\r\n"83137";"Toulon";15,5\r\n'
    path.write_bytes(text.encode("windows-1252"))

    report = import_rents(catalogue.engine, path, RentSegment.HOUSE)

    [rent] = catalogue.list_rows(RentIndicator)
    assert (rent.city_code, rent.segment, rent.rent_per_m2) == ("2A272", "house", 12.345)
    assert report.skipped_counts == {"outside Corsica": 1}


def test_each_segment_has_its_own_rent(catalogue):
    catalogue.import_rent(20, RentSegment.SMALL_APARTMENT)
    catalogue.import_rent(15, RentSegment.HOUSE)

    assert sorted(rent.rent_per_m2 for rent in catalogue.list_rows(RentIndicator)) == [15, 20]


@pytest.mark.parametrize(("second_rent", "expected_count"), [(20, 0), (21, 1)])
def test_only_a_changed_rent_counts_as_updated(catalogue, second_rent, expected_count):
    catalogue.import_rent(20)

    report = catalogue.import_rent(second_rent)

    assert (report.created_count, report.updated_count) == (0, expected_count)


def test_implausible_rent_keeps_the_stored_one(catalogue):
    catalogue.import_rent(20)

    with pytest.raises(SourceError, match="line 2: invalid value: loypredm2 '850' is not between"):
        catalogue.import_rent(850)

    assert [rent.rent_per_m2 for rent in catalogue.list_rows(RentIndicator)] == [20]


def test_latest_year_of_a_tax_file_wins(catalogue):
    text = f"{TAX_HEADER}2024;2A004;35\n2025;2A004;36.65\n2023;2A004;38\n"

    assert import_tax_text(catalogue, text) == [(2025, 36.65)]


def test_older_tax_file_does_not_replace_a_later_year(catalogue):
    import_tax_text(catalogue, f"{TAX_HEADER}2025;2A004;36.65\n")

    assert import_tax_text(catalogue, f"{TAX_HEADER}2024;2A004;35\n") == [(2025, 36.65)]


def test_labelled_tax_export_is_read(catalogue):
    text = "\ufeffEXERCICE;INSEE COM;Taux_Global_TFB\n2025;2A004;36.65\n"

    assert import_tax_text(catalogue, text) == [(2025, 36.65)]
