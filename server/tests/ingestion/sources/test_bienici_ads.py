import pytest

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.listing_records import ListingRecord
from rendita.ingestion.normalization import normalize_listing
from rendita.ingestion.sources.bienici_ads import parse_advertisement
from tests.ingestion.sources.bienici_fixtures import build_ad


def parse_record(**overrides):
    return normalize_listing(parse_advertisement(build_ad(**overrides)))


def test_advertisement_maps_to_a_record():
    assert parse_record() == ListingRecord(
        external_id="agence-1",
        type=PropertyType.APARTMENT,
        price=210_000,
        url="https://www.bienici.com/annonce/agence-1",
        city_code="2A004",
        lat=41.93,
        lon=8.74,
        is_position_approximate=False,
        surface_m2=54.5,
        rooms=3,
        bedrooms=2,
        construction_period=ConstructionPeriod.FROM_1949_TO_1974,
        energy_class=EnergyClass.D,
        ghg_class=EnergyClass.B,
        monthly_charges=90,
        property_tax=870,
        monthly_rent=None,
        under_offer=False,
        needs_renovation=False,
        is_tenanted=False,
        rental_mode=RentalMode.UNKNOWN,
        sale_restriction=None,
        photos=("https://photos.test/1.jpg",),
        is_gone=False,
        source_version=None,
    )


@pytest.mark.parametrize(
    ("overrides", "field", "expected"),
    [
        ({"adType": "prestige", "propertyType": "castle"}, "type", PropertyType.HOUSE),
        ({"adType": "lifeAnnuitySale"}, "sale_restriction", SaleRestriction.LIFE_ANNUITY),
        ({"isInTourismResidence": True}, "sale_restriction", SaleRestriction.MANAGED_RESIDENCE),
        ({"title": "T3 à rénover", "workToDo": False}, "needs_renovation", True),
        ({"isFurnished": True}, "rental_mode", RentalMode.FURNISHED),
        ({"annualCondominiumFees": 0}, "monthly_charges", None),
        ({"roomsQuantity": [2, 4]}, "rooms", None),
        ({"district": None, "postalCode": "20167", "city": "Alata"}, "city_code", "2A006"),
        ({"addressKnown": False}, "is_position_approximate", True),
        ({"blurInfo": None}, "is_position_approximate", True),
        ({"status": {"onTheMarket": False}}, "is_gone", True),
        ({"id": "a/../b?c"}, "url", "https://www.bienici.com/annonce/a%2F..%2Fb%3Fc"),
    ],
)
def test_variant_sets_its_field(overrides, field, expected):
    assert getattr(parse_record(**overrides), field) == expected


def test_land_with_a_ruin_is_kept_without_the_surface_of_its_plot():
    record = parse_record(propertyType="terrain", surfaceArea=4_000, title="Terrain avec ruine")

    assert (record.type, record.surface_m2) == (PropertyType.LAND_WITH_BUILDING, None)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"adType": "rent", "transactionType": "rent"}, SkipReason.RENTAL),
        ({"adType": "businessTakeOver", "propertyType": "shop"}, SkipReason.BUSINESS_TRANSFER),
        ({"propertyType": "house", "price": [310_000, None]}, SkipReason.PRICE_RANGE),
        ({"propertyType": "programme", "price": [150_000, 420_000]}, SkipReason.PRICE_RANGE),
        ({"propertyType": "programme"}, SkipReason.UNSUPPORTED_TYPE),
        ({"propertyType": "terrain"}, SkipReason.BARE_LAND),
        ({"propertyType": "parking"}, SkipReason.PARKING),
        ({"price": None}, SkipReason.HIDDEN_PRICE),
        ({"district": {"insee_code": "06088"}}, SkipReason.OUTSIDE_CORSICA),
    ],
)
def test_advertisement_is_skipped_with_its_reason(overrides, expected):
    with pytest.raises(SkippedRowError) as error:
        parse_record(**overrides)

    assert error.value.reason is expected
