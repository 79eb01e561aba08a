import gzip
from datetime import UTC, datetime

import pytest
import respx

from dev.sample_data.market_files import write_csv
from rendita.enums import RunStatus
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.sources.registry import NETWORK_SOURCES
from rendita.models.jobs import IngestionRun
from rendita.models.market import RentIndicator, Sale, TaxRate
from tests.catalogue.support import StubSource, build_listing, build_sale_rows, run_command

BASE_URL = "https://open-data.test"
LAST_YEAR = datetime.now(UTC).year - 1


@pytest.fixture
def publisher(catalogue, monkeypatch, tmp_path):
    """Publishes one year of one department's sales, behind a redirect; other years are 404."""
    monkeypatch.setenv("SALES_URL", f"{BASE_URL}/{{year}}/{{department}}.csv.gz")
    monkeypatch.setenv("TAX_RATES_URL", f"{BASE_URL}/tax")
    for segment in ("SMALL_APARTMENT", "LARGE_APARTMENT", "HOUSE"):
        monkeypatch.setenv(f"{segment}_RENTS_URL", f"{BASE_URL}/rents.csv")
    sales = gzip.compress(write_csv(tmp_path / "sales.csv", build_sale_rows(3)).read_bytes())
    with respx.mock(base_url=BASE_URL, assert_all_called=False) as router:
        router.get(f"/{LAST_YEAR}/2A.csv.gz").respond(302, headers={"Location": "/storage"})
        router.get("/storage", name="sales").respond(content=sales)
        router.get("/rents.csv", name="rents").respond(text="INSEE_C;loypredm2\n2A004;15,2\n")
        router.get("/tax").respond(text="exercice;insee_com;taux_global_tfb\n2025;2A004;36.65\n")
        router.get(path__regex=r"\.csv\.gz$").respond(404)
        yield router


def count_market_rows(catalogue):
    return [len(catalogue.list_rows(model)) for model in (Sale, RentIndicator, TaxRate)]


def test_refresh_imports_every_data_set(catalogue, publisher):
    result = run_command("refresh-market")

    assert (result.exit_code, count_market_rows(catalogue)) == (0, [3, 3, 1])


@pytest.mark.parametrize(
    "response",
    [{"status_code": 403}, {"status_code": 404}, {"text": "<html>Maintenance</html>"}],
    ids=["refused", "not found", "not a data file"],
)
def test_failed_download_keeps_the_old_data_and_is_recorded(catalogue, publisher, response):
    run_command("refresh-market")
    publisher["sales"].respond(**response)

    result = run_command("refresh-market")

    failed_runs = catalogue.list_rows(IngestionRun, IngestionRun.status == RunStatus.FAILED)
    assert (result.exit_code, count_market_rows(catalogue)) == (1, [3, 3, 1])
    assert [run.source for run in failed_runs] == ["market/sales"]


def test_failed_download_does_not_stop_the_others(catalogue, publisher):
    publisher["rents"].respond(403)

    run_command("refresh-market")

    assert count_market_rows(catalogue) == [3, 0, 1]


def test_failed_platform_does_not_stop_the_next(catalogue, monkeypatch):
    blocked_source = StubSource("blocked", error=SourceError("HTTP 403"))
    monkeypatch.setitem(NETWORK_SOURCES, "blocked", lambda client: blocked_source)
    monkeypatch.setitem(
        NETWORK_SOURCES, "open", lambda client: StubSource("open", [build_listing()])
    )
    monkeypatch.setenv("LISTING_SOURCES", "blocked,open")

    result = run_command("ingest-listings")

    assert (result.exit_code, catalogue.list_groups()) == (1, [["a"]])
    assert "blocked failed and changed nothing: HTTP 403" in result.stderr
