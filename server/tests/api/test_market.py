from datetime import date

import pytest
from sqlalchemy import insert

from rendita.models.market import MarketStat, Sale
from tests.api.support import AJACCIO_LAT, AJACCIO_LON, KM_PER_LAT_DEGREE

APARTMENTS_IN_AJACCIO = {"cityCode": "2A004", "type": "apartment"}


@pytest.fixture
def add_sale(connection):
    def add_sale(north_km=0, **overrides):
        values = {
            "city_code": "2A004",
            "type": "apartment",
            "sold_on": date(2025, 6, 17),
            "price": 200_000,
            "surface_m2": 50,
            "rooms": 2,
            "lat": AJACCIO_LAT + north_km / KM_PER_LAT_DEGREE,
            "lon": AJACCIO_LON,
        }
        connection.execute(insert(Sale), values | overrides)

    return add_sale


@pytest.fixture
def fetch_comparables(client, add_property):
    def fetch_comparables(**overrides):
        return client.get(f"/properties/{add_property(**overrides)}/comparable-sales").json()

    return fetch_comparables


def list_field(page, name):
    return [item[name] for item in page["items"]]


def test_statistic_is_served(client, connection):
    period = {"period_from": date(2024, 1, 1), "period_to": date(2025, 12, 31)}
    values = {"city_code": "2A004", "type": "apartment", "median_price_m2": 3500, "sample_count": 3}
    connection.execute(insert(MarketStat), values | period)

    statistic = client.get("/market", params=APARTMENTS_IN_AJACCIO).json()

    assert (statistic["medianPriceM2"], statistic["sampleCount"]) == (3500, 3)


def test_statistic_without_sales_has_no_median(client):
    statistic = client.get("/market", params=APARTMENTS_IN_AJACCIO).json()

    assert (statistic["medianPriceM2"], statistic["sampleCount"]) == (None, 0)


def test_comparable_sale_shows_neither_its_day_nor_its_position(add_sale, fetch_comparables):
    add_sale(north_km=0.42)

    assert fetch_comparables()["items"] == [
        {
            "month": "2025-06",
            "surfaceM2": 50,
            "rooms": 2,
            "price": 200_000,
            "priceM2": 4000,
            "distanceKm": 0.4,
        }
    ]


def test_ten_nearest_sales_are_listed_across_municipalities(add_sale, fetch_comparables):
    for north_km in reversed(range(12)):
        add_sale(north_km, city_code="2A006" if north_km > 5 else "2A004")

    assert list_field(fetch_comparables(), "distanceKm") == list(range(10))


def test_sales_share_the_type_and_the_surface_within_a_quarter(add_sale, fetch_comparables):
    add_sale(type="house")
    for surface_m2 in (37, 37.5, 62.5, 63):
        add_sale(surface_m2=surface_m2)

    assert list_field(fetch_comparables(), "surfaceM2") == [37.5, 62.5]


def test_period_is_the_last_36_months_of_data(add_sale, fetch_comparables):
    add_sale(type="house", sold_on=date(2020, 6, 30))
    add_sale(sold_on=date(2017, 7, 1))
    add_sale(sold_on=date(2017, 6, 30))

    assert list_field(fetch_comparables(), "month") == ["2017-07"]


def test_sale_without_a_position_counts_last_and_only_locally(add_sale, fetch_comparables):
    add_sale(lat=None, lon=None)
    add_sale(lat=None, lon=None, city_code="2B033")
    add_sale(north_km=3)

    assert list_field(fetch_comparables(), "distanceKm") == [3, None]


def test_approximate_position_uses_the_municipality(add_sale, fetch_comparables):
    add_sale(north_km=4, rooms=3)
    add_sale(city_code="2A006")

    page = fetch_comparables(is_position_approximate=True)

    assert (list_field(page, "rooms"), list_field(page, "distanceKm")) == ([3], [None])


@pytest.mark.parametrize(("sale_count", "expected_median"), [(4, None), (5, 4000)])
def test_median_needs_five_sales(add_sale, fetch_comparables, sale_count, expected_median):
    for price in [100_000, 150_000, 200_000, 210_000, 900_000][:sale_count]:
        add_sale(price=price)

    assert fetch_comparables()["medianPriceM2"] == expected_median


def test_property_without_a_surface_has_no_comparable_sale(add_sale, fetch_comparables):
    add_sale()

    assert fetch_comparables(surface_m2=None)["items"] == []
