import pytest

from dev.sample_data.market_files import write_csv
from rendita.ingestion.inventory import SourceError
from tests.catalogue.support import build_listing, build_sale_rows, run_command
from tests.ingestion.sources.poliris_fixtures import build_line

LISTING_HEADER = "externalId,type,price,cityCode\n"


def test_import_prints_its_skipped_rows_and_counts(catalogue):
    path = catalogue.write_file(f"{LISTING_HEADER}a,house,250000,2A004\nb,house,free,2A004\n")

    result = run_command("import-listings", path, "--platform", "portal")

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "Skipped line 3: invalid value: price 'free' is not a number",
        "portal: read 2, created 1, updated 0, merged 0, expired 0, skipped 1 (invalid value: 1)",
    ]


def test_market_commands_import_their_files(catalogue, tmp_path):
    sales_path = write_csv(tmp_path / "sales.csv", build_sale_rows(1))
    rents_path = write_csv(tmp_path / "rents.csv", [{"INSEE_C": "2A004", "loypredm2": 20}])
    tax_row = {"exercice": 2025, "insee_com": "2A004", "taux_global_tfb": 50}
    catalogue.ingest("portal", build_listing(surface_m2=37))

    run_command("import-sales", sales_path)
    run_command("import-rents", rents_path, "--segment", "small_apartment")
    run_command("import-tax-rates", write_csv(tmp_path / "tax.csv", [tax_row]))

    valued = catalogue.get_property()
    assert (valued.market_sample_count, valued.est_rent_monthly) == (1, 740)
    assert valued.property_tax == 666


def test_poliris_feed_is_imported(catalogue):
    path = catalogue.write_file(build_line())

    result = run_command("import-listings", path, "--platform", "agency", "--format", "poliris")

    assert result.stdout.startswith("agency: read 1, created 1,")


def test_missing_file_fails_with_the_cause(catalogue, tmp_path):
    result = run_command("import-sales", tmp_path / "absent.csv")

    assert result.exit_code == 1
    assert "absent.csv cannot be read" in result.stderr


def test_blank_platform_is_refused(catalogue):
    result = run_command("import-listings", catalogue.write_file(""), "--platform", " ")

    assert result.exit_code == 1
    assert "--platform must be" in result.stderr


@pytest.mark.parametrize(
    ("sources", "expected_cause"), [("", "no source is enabled"), ("other", "unknown source")]
)
def test_pull_needs_an_enabled_source(catalogue, monkeypatch, sources, expected_cause):
    monkeypatch.setenv("LISTING_SOURCES", sources)

    result = run_command("ingest-listings")

    assert result.exit_code == 1
    assert expected_cause in result.stderr


def test_last_run_of_each_source_is_listed(catalogue):
    catalogue.ingest("agency", build_listing(), is_complete=False)
    catalogue.ingest("portal", build_listing())
    with pytest.raises(SourceError):
        catalogue.ingest("portal", error=SourceError("HTTP 403"))

    agency_line, portal_line = run_command("list-ingestion-runs").stdout.splitlines()

    assert agency_line.startswith("agency: partial at ")
    assert agency_line.endswith("read 1, created 1, updated 0, merged 0, expired 0, skipped 0")
    assert portal_line.startswith("portal: failed at ")
    assert portal_line.endswith("HTTP 403")
