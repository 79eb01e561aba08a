import math

import pytest

from rendita.cities.directory import load_cities
from rendita.enums import ConstructionPeriod, PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.normalization import build_inventory, normalize_listing

DESCRIPTION = "Sous offre. À rénover. Vendu loué meublé. Taxe foncière 900 €. Charges 50 €/mois."


def build_raw_listing(**overrides):
    defaults = {
        "external_id": "1",
        "type": PropertyType.APARTMENT,
        "price": 150_000,
        "surface_m2": 50,
        "city_code": "2A004",
    }
    return RawListing(**defaults | overrides)


def build_record(**overrides):
    return normalize_listing(build_raw_listing(**overrides))


@pytest.mark.parametrize(
    ("field", "extracted", "stated"),
    [
        ("under_offer", True, False),
        ("needs_renovation", True, False),
        ("is_tenanted", True, False),
        ("rental_mode", RentalMode.FURNISHED, RentalMode.UNFURNISHED),
        ("property_tax", 900, 700),
        ("monthly_charges", 50, 0),
    ],
)
def test_text_fills_a_field_only_when_the_source_states_nothing(field, extracted, stated):
    assert getattr(build_record(description=DESCRIPTION), field) == extracted
    assert getattr(build_record(description=DESCRIPTION, **{field: stated}), field) == stated


def test_zero_surface_rooms_and_rent_are_unknown():
    record = build_record(surface_m2=0, rooms=0, monthly_rent=0)

    assert (record.surface_m2, record.rooms, record.monthly_rent) == (None, None, None)


def test_amounts_are_rounded_to_cents():
    record = build_record(monthly_charges=1_000 / 12, property_tax=5e-324, monthly_rent=700.004)

    assert (record.monthly_charges, record.property_tax, record.monthly_rent) == (83.33, 0, 700)


def test_record_keeps_no_free_text():
    assert build_record(title="Appelez l'agent", description="01 99 00 12 34") == build_record()


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"price": 24_999}, SaleRestriction.IMPLAUSIBLE_PRICE),
        ({"price": 25_000}, None),
        ({"price": 24_999, "surface_m2": None}, None),
        ({"price": 24_999, "title": "Viager occupé"}, SaleRestriction.LIFE_ANNUITY),
        ({"sale_restriction": SaleRestriction.AUCTION, "title": "Viager"}, SaleRestriction.AUCTION),
        ({"title": "Bail commercial en cours"}, SaleRestriction.MANAGED_RESIDENCE),
        ({"title": "Bail commercial en cours", "type": PropertyType.COMMERCIAL}, None),
    ],
)
def test_restriction_comes_from_the_field_then_the_text_then_the_price(overrides, expected):
    assert build_record(**overrides).sale_restriction is expected


@pytest.mark.parametrize(
    ("lat", "lon"), [(None, None), (0, 0), (41.9, None), (8.7, 41.9), (43.7, 7.2), (math.nan, 8.7)]
)
def test_unusable_position_becomes_the_center_of_the_municipality(lat, lon):
    ajaccio = load_cities()["2A004"]

    record = build_record(lat=lat, lon=lon)

    assert (record.lat, record.lon) == (ajaccio.lat, ajaccio.lon)
    assert record.is_position_approximate


@pytest.mark.parametrize(
    ("year", "expected"),
    [
        (0, ConstructionPeriod.UNKNOWN),
        (1948, ConstructionPeriod.PRE_1949),
        (1949, ConstructionPeriod.FROM_1949_TO_1974),
        (1974, ConstructionPeriod.FROM_1949_TO_1974),
        (1975, ConstructionPeriod.FROM_1975_TO_2000),
        (2000, ConstructionPeriod.FROM_1975_TO_2000),
        (2001, ConstructionPeriod.POST_2000),
        (9999, ConstructionPeriod.UNKNOWN),
    ],
)
def test_year_gives_the_construction_period(year, expected):
    assert build_record(construction_year=year).construction_period is expected


@pytest.mark.parametrize(
    "url",
    [
        "javascript:alert(1)",
        "ftp://agency.test/1",
        "//agency.test/1",
        "https://",
        "https://agency.test@other.test/",
        "https://agency.test/\0",
        "https://agency.test/" + "a" * 3_000,
    ],
)
def test_url_that_is_not_a_plain_web_address_is_dropped(url):
    record = build_record(url=url, photos=[url])

    assert (record.url, record.photos) == (None, ())


def test_photos_keep_their_order_without_repeats():
    photos = [
        "http://photos.test/b 1.jpg",
        "https://photos.test/a.jpg",
        "http://photos.test/b 1.jpg",
    ]

    expected = ("http://photos.test/b%201.jpg", "https://photos.test/a.jpg")
    assert build_record(photos=photos).photos == expected


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({"price": 0}, "price"),
        ({"price": math.inf}, "price"),
        ({"surface_m2": math.nan}, "surfaceM2"),
        ({"surface_m2": 1e-320}, "surfaceM2"),
        ({"rooms": 10**12}, "rooms"),
        ({"monthly_charges": -5}, "monthlyCharges"),
        ({"external_id": " "}, "externalId"),
        ({"external_id": "a\0b"}, "externalId"),
    ],
)
def test_invalid_value_skips_the_row_and_is_named(overrides, expected_name):
    with pytest.raises(SkippedRowError, match=expected_name):
        build_record(**overrides)


def test_first_row_wins_when_an_identifier_is_repeated():
    rows = [(2, 150_000), (3, 90_000)]

    inventory = build_inventory(rows, lambda price: build_raw_listing(price=price))

    assert [record.price for record in inventory.records] == [150_000]
    (skipped_row,) = inventory.skipped_rows
    assert (skipped_row.line_number, skipped_row.reason) == (3, SkipReason.REPEATED_ID)
