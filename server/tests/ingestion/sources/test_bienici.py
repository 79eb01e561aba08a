import httpx
import pytest

from rendita.ingestion.inventory import SkipReason, SourceError
from rendita.ingestion.sources.bienici import BieniciSource
from tests.ingestion.sources.bienici_fixtures import build_ad, build_page, create_search_server
from tests.ingestion.sources.mock_server import MockServer

NORTH_ADS = [build_ad(id="north", district={"insee_code": "2B033"})]


def read_inventory(server):
    return BieniciSource(server.client).read_inventory({})


def build_ads(prices):
    return [
        build_ad(id=f"south-{index}", price=price, description="")
        for index, price in enumerate(prices)
    ]


def test_both_departments_are_read_page_by_page():
    inventory = read_inventory(create_search_server(build_ads([150_000] * 250), NORTH_ADS))

    assert len(inventory.records) == 251
    assert inventory.is_complete


def test_department_over_the_result_cap_is_partitioned_by_price():
    south_ads = build_ads(range(50_000, 650_000, 100))

    inventory = read_inventory(create_search_server(south_ads, NORTH_ADS))

    assert (len(inventory.records), inventory.skipped_rows) == (6_001, [])
    assert inventory.is_complete


def test_more_equal_prices_than_the_cap_make_a_partial_run():
    inventory = read_inventory(create_search_server(build_ads([150_000] * 2_600), NORTH_ADS))

    assert len(inventory.records) == 2_501
    assert not inventory.is_complete


def test_repeated_last_page_ends_the_paging_as_a_partial_run():
    server = MockServer(lambda request: build_page(build_ads([150_000] * 100), total=900))

    inventory = read_inventory(server)

    assert server.paths.count("/realEstateAds.json") == 4
    assert not inventory.is_complete


def test_empty_department_makes_a_partial_run():
    assert not read_inventory(create_search_server([], NORTH_ADS)).is_complete


def test_malformed_advertisement_is_skipped_alone():
    south_ads = [build_ad(id="bad", roomsQuantity="trois")]

    inventory = read_inventory(create_search_server(south_ads, NORTH_ADS))

    assert [record.external_id for record in inventory.records] == ["north"]
    assert inventory.skipped_rows[0].reason is SkipReason.MALFORMED_ROW
    assert "roomsQuantity" in inventory.skipped_rows[0].detail


@pytest.mark.parametrize("total", [900_000, 3_000])
def test_ignored_zone_or_price_filter_fails_the_run(total):
    server = MockServer(lambda request: build_page([build_ad()], total=total))

    with pytest.raises(SourceError, match="ignores its filters"):
        read_inventory(server)


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(200, json={"success": False, "errors": ["invalid filter"]}),
        httpx.Response(200, json={"url": "https://captcha.test/challenge"}),
        httpx.Response(200, html="<p>Vérification de votre navigateur</p>"),
        httpx.Response(403),
    ],
)
def test_refusal_or_challenge_is_a_failure_and_not_an_empty_inventory(response):
    with pytest.raises(SourceError):
        read_inventory(MockServer(lambda request: response))
