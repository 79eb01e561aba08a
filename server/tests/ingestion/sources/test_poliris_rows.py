import pytest
from hypothesis import given
from hypothesis import strategies as st

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.ingestion.inventory import SkipReason
from rendita.ingestion.listing_records import ListingRecord
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.sources.poliris_rows import COLUMN_NUMBERS, parse_line
from tests.ingestion.sources.poliris_fixtures import build_line

field_values = st.text(st.characters(exclude_characters='"\n'))


def parse_inventory(line):
    return build_inventory([(1, line)], parse_line)


def parse_record(overrides=None):
    return parse_inventory(build_line(overrides)).records[0]


def test_row_maps_to_a_record():
    assert parse_record() == ListingRecord(
        external_id="agence:501",
        type=PropertyType.APARTMENT,
        price=189_000,
        url=None,
        city_code="2B050",
        lat=42.566,
        lon=8.757,
        is_position_approximate=False,
        surface_m2=42.5,
        rooms=2,
        bedrooms=1,
        construction_period=ConstructionPeriod.FROM_1975_TO_2000,
        energy_class=EnergyClass.C,
        ghg_class=EnergyClass.UNKNOWN,
        monthly_charges=60,
        property_tax=640,
        monthly_rent=None,
        under_offer=False,
        needs_renovation=False,
        is_tenanted=False,
        rental_mode=RentalMode.UNKNOWN,
        sale_restriction=None,
        photos=tuple(f"https://photos.test/{number}.jpg" for number in (1, 10, 30)),
        is_gone=False,
        source_version=None,
    )


@pytest.mark.parametrize(
    ("overrides", "field", "expected"),
    [
        ({175: ""}, "external_id", "agence:REF-1"),
        ({3: "Produit d'investissement", 4: "château"}, "type", PropertyType.HOUSE),
        ({4: "maison avec terrain"}, "type", PropertyType.LAND_WITH_BUILDING),
        ({4: "terrain", 20: "Parcelle avec bergerie"}, "type", PropertyType.LAND_WITH_BUILDING),
        ({3: "viager"}, "sale_restriction", SaleRestriction.LIFE_ANNUITY),
        ({186: "450"}, "sale_restriction", SaleRestriction.LIFE_ANNUITY),
        ({3: "viager", 11: "0", 185: "40000"}, "price", 40_000),
        ({11: "189 000,00"}, "price", 189_000),
        ({108: "20260", 109: "lumio"}, "city_code", "2B150"),
        ({108: "20260", 109: "marine"}, "city_code", "2B050"),
        ({299: "0.000000000"}, "is_position_approximate", True),
        ({27: "0"}, "construction_period", ConstructionPeriod.UNKNOWN),
        ({27: "ancien"}, "construction_period", ConstructionPeriod.UNKNOWN),
        ({18: "5", 19: "0"}, "bedrooms", None),
        ({18: "1", 19: "0"}, "bedrooms", 0),
        ({260: "0", 21: "Charges annuelles : 600 €"}, "monthly_charges", 50),
        ({26: "OUI"}, "rental_mode", RentalMode.FURNISHED),
        ({163: "OUI"}, "needs_renovation", True),
        ({136: "Sous compromis"}, "under_offer", True),
        ({136: "Actif", 20: "Sous promesse"}, "under_offer", True),
        ({136: "Vendu"}, "is_gone", True),
        ({136: "https://agency.test/501"}, "url", "https://agency.test/501"),
    ],
)
def test_variant_sets_its_field(overrides, field, expected):
    assert getattr(parse_record(overrides), field) == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({3: "Location", 11: "700"}, SkipReason.RENTAL),
        ({3: "vente-fonds-de-commerce"}, SkipReason.BUSINESS_TRANSFER),
        ({4: "local", 181: "Fonds de commerce"}, SkipReason.BUSINESS_TRANSFER),
        ({3: "produit catalogue"}, SkipReason.UNSUPPORTED_TYPE),
        ({4: "terrain"}, SkipReason.BARE_LAND),
        ({4: "parking/box"}, SkipReason.PARKING),
        ({201: "OUI"}, SkipReason.HIDDEN_PRICE),
        ({11: ""}, SkipReason.MISSING_VALUE),
        ({11: "nous consulter"}, SkipReason.INVALID_VALUE),
        ({5: "06000", 6: "Nice"}, SkipReason.OUTSIDE_CORSICA),
    ],
)
def test_row_is_skipped_with_its_reason(overrides, expected):
    assert [row.reason for row in parse_inventory(build_line(overrides)).skipped_rows] == [expected]


@pytest.mark.parametrize(
    "line",
    [
        build_line() + "!#",
        build_line(column_count=333),
        build_line().replace('""', ""),
        build_line().replace('"42.5"', "42.5"),
        build_line().replace('"', ""),
        build_line({20: "Rare!#1 du quartier"}),
    ],
    ids=["trailing separator", "4.09", "bare blanks", "bare number", "no quotes", "!# in a value"],
)
def test_syntax_variant_gives_the_same_record(line):
    assert parse_inventory(line).records == [parse_record()]


@given(st.dictionaries(st.sampled_from(list(COLUMN_NUMBERS.values())), field_values, max_size=4))
def test_any_field_values_give_one_record_or_one_skipped_row(overrides):
    inventory = parse_inventory(build_line(overrides))

    assert len(inventory.records) + len(inventory.skipped_rows) == 1


@given(st.dictionaries(st.sampled_from([7, 23, 105, 106, 107, 114, 122, 334]), field_values))
def test_contact_and_other_unread_columns_never_reach_the_record(overrides):
    assert parse_record(overrides) == parse_record()


@given(st.integers(1_000, 20_000_000), st.integers(900, 100_000))
def test_price_and_surface_round_trip(price, surface_hundredths):
    record = parse_record({11: f"{price}.00", 16: f"{surface_hundredths / 100:.2f}"})

    assert (record.price, record.surface_m2) == (price, surface_hundredths / 100)


@given(st.integers(0, build_line().index('"4.12"')))
def test_truncated_row_is_malformed(length):
    (row,) = parse_inventory(build_line()[:length]).skipped_rows

    assert row.reason is SkipReason.MALFORMED_ROW
