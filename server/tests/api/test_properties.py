from uuid import uuid4

import pytest

from tests.api.support import get_error


def test_property_holds_all_that_detail_needs_offline(client, add_property):
    detail = client.get(f"/properties/{add_property()}").json()

    assert detail["cityName"] == "Ajaccio"
    assert detail["priceHistory"] == [{"price": 150_000, "observedAt": "2026-03-01T00:00:00Z"}]
    assert detail["sourceRefs"][0]["platform"] == "agency"
    assert detail["market"] == {
        "medianPriceM2": 3500,
        "sampleCount": 20,
        "periodFrom": "2024-01-01",
        "periodTo": "2025-12-31",
    }


def test_market_is_null_without_a_statistic(client, add_property):
    property_id = add_property(market_median_price_m2=None, market_sample_count=None)

    assert client.get(f"/properties/{property_id}").json()["market"] is None


@pytest.mark.parametrize("suffix", ["", "/comparable-sales"])
def test_unknown_property_is_not_found(client, suffix):
    assert get_error(client.get(f"/properties/{uuid4()}{suffix}")) == (404, "not_found")


def test_batch_includes_gone_properties_and_omits_unknown_ids(client, add_property):
    gone_id = add_property(status="gone")
    add_property()

    items = client.get("/properties", params={"ids": [gone_id, str(uuid4())]}).json()["items"]

    assert [(item["id"], item["status"]) for item in items] == [(gone_id, "gone")]
