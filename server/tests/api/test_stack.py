import math

import pytest

from tests.api.support import (
    AJACCIO_AREA,
    AJACCIO_LAT,
    AJACCIO_LON,
    KM_PER_LAT_DEGREE,
    build_decision,
    post_decisions,
)


def fetch_stack(client, path="/stack", **parameters):
    return client.get(path, params=AJACCIO_AREA | parameters).json()


def list_ids(page):
    return [item["id"] for item in page["items"]]


def build_position(north_km=0, east_km=0):
    km_per_lon_degree = KM_PER_LAT_DEGREE * math.cos(math.radians(AJACCIO_LAT))
    return {
        "lat": AJACCIO_LAT + north_km / KM_PER_LAT_DEGREE,
        "lon": AJACCIO_LON + east_km / km_per_lon_degree,
    }


def test_card_is_the_property_with_its_score(client, add_property):
    detail = client.get(f"/properties/{add_property()}").json()

    assert fetch_stack(client)["items"] == [detail | {"score": 50}]


@pytest.mark.parametrize("path", ["/stack", "/stack/pins"])
def test_best_score_is_first_and_no_score_is_last(client, add_property, path):
    unscored_id = add_property(est_rent_monthly=None)
    worst_id = add_property(est_rent_monthly=1, energy_class="G", market_gap_pct=90)
    best_id = add_property(est_rent_monthly=1200)

    assert list_ids(fetch_stack(client, path)) == [best_id, worst_id, unscored_id]


@pytest.mark.parametrize(
    ("filters", "kept", "excluded"),
    [
        ({}, {}, {"status": "gone"}),
        ({"radiusKm": 5}, build_position(north_km=4.99), build_position(north_km=5.01)),
        ({"radiusKm": 5}, build_position(east_km=-4.99), build_position(east_km=-5.01)),
        ({"radiusKm": 1}, build_position(0.7, 0.7), build_position(0.72, 0.72)),
        ({"types": ["apartment", "building"]}, {"type": "building"}, {"type": "house"}),
        ({"hideUnderOffer": True}, {"needs_renovation": True}, {"under_offer": True}),
        ({"hideRenovation": True}, {"under_offer": True}, {"needs_renovation": True}),
        ({"maxPrice": 200_000}, {"price": 200_000}, {"price": 200_001}),
    ],
)
def test_filter_applies_to_cards_pins_and_count(client, add_property, filters, kept, excluded):
    kept_id = add_property(**kept)
    add_property(**excluded)

    assert list_ids(fetch_stack(client, **filters)) == [kept_id]
    assert list_ids(fetch_stack(client, "/stack/pins", **filters)) == [kept_id]
    assert fetch_stack(client, "/stack/count", **filters) == {"totalCount": 1}


@pytest.mark.parametrize(("value", "card_count"), [("like", 0), ("pass", 0), ("none", 1)])
def test_decided_property_leaves_the_stack(client, add_property, value, card_count):
    post_decisions(client, build_decision(add_property(), value))

    assert len(fetch_stack(client)["items"]) == card_count


def test_another_users_decision_hides_nothing(client, other_client, add_property):
    post_decisions(other_client, build_decision(add_property()))

    assert fetch_stack(client)["totalCount"] == 1


def test_pages_cover_tied_and_unscored_properties_once(client, add_property):
    property_ids = [add_property(est_rent_monthly=rent) for rent in [850] * 45 + [None] * 45]

    pages = [fetch_stack(client)]
    while pages[-1]["nextCursor"]:
        pages.append(fetch_stack(client, cursor=pages[-1]["nextCursor"]))

    assert [list_ids(page) for page in pages] == [
        (sorted(property_ids[:45]) + sorted(property_ids[45:]))[start : start + 30]
        for start in (0, 30, 60)
    ]
    assert [page["totalCount"] for page in pages] == [90, 90, 90]


def test_decisions_between_pages_skip_no_card(client, add_property):
    property_ids = [add_property(est_rent_monthly=900 - index) for index in range(35)]
    first_page = fetch_stack(client)

    post_decisions(client, *map(build_decision, list_ids(first_page)))

    assert list_ids(fetch_stack(client, cursor=first_page["nextCursor"])) == property_ids[30:]


def test_empty_catalogue_is_reported(client):
    assert fetch_stack(client) == {
        "items": [],
        "nextCursor": None,
        "totalCount": 0,
        "isCatalogueEmpty": True,
    }


def test_empty_area_is_not_an_empty_catalogue(client, add_property):
    add_property(**build_position(north_km=50))

    assert fetch_stack(client)["isCatalogueEmpty"] is False
    assert fetch_stack(client, "/stack/pins") == {"items": [], "nextCursor": None}


def test_pin_holds_what_the_map_draws(client, add_property):
    property_id = add_property(market_gap_pct=-12.5)

    assert fetch_stack(client, "/stack/pins")["items"] == [
        {"id": property_id, **build_position(), "price": 150_000, "marketGapPct": -12.5}
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("radiusKm", 101),
        ("cityCode", "13055"),
        ("types", "castle"),
        ("maxPrice", 0),
        ("cursor", "not a cursor"),
        ("cursor", "AAAA"),
        pytest.param("cursor", "_" * 32, id="cursor with a NaN score"),
    ],
)
def test_invalid_parameter_is_refused_by_name(client, name, value):
    error = fetch_stack(client, **{name: value})

    assert error["code"] == "invalid_request"
    assert error["message"].startswith(f"query.{name}")
