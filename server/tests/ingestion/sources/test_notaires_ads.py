import pytest

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyType,
    RentalMode,
    SaleRestriction,
)
from rendita.ingestion.listing_records import ListingRecord
from rendita.ingestion.normalization import normalize_listing
from rendita.ingestion.sources.notaires_ads import merge_detail, parse_summary
from tests.ingestion.sources.notaires_fixtures import build_detail, build_summary


def parse_record(sale=None, apartment=None, **summary_overrides):
    listing = parse_summary(build_summary(**summary_overrides))
    return normalize_listing(merge_detail(listing, build_detail(sale, apartment)))


def test_summary_and_detail_map_to_a_record():
    assert parse_record() == ListingRecord(
        external_id="1",
        type=PropertyType.APARTMENT,
        price=147_000,
        url="https://notaires.test/annonce/1",
        city_code="2B033",
        lat=42.7,
        lon=9.45,
        is_position_approximate=False,
        surface_m2=61.2,
        rooms=3,
        bedrooms=2,
        construction_period=ConstructionPeriod.PRE_1949,
        energy_class=EnergyClass.E,
        ghg_class=EnergyClass.UNKNOWN,
        monthly_charges=45,
        property_tax=760,
        monthly_rent=None,
        under_offer=True,
        needs_renovation=True,
        is_tenanted=True,
        rental_mode=RentalMode.UNKNOWN,
        sale_restriction=None,
        photos=("https://photos.test/large.jpg",),
        is_gone=False,
        source_version="2026-11-02T08:00:00Z 147000.0",
    )


@pytest.mark.parametrize(
    ("overrides", "field", "expected"),
    [
        ({"typeTransaction": "VAE"}, "sale_restriction", SaleRestriction.AUCTION),
        ({"viager": "OUI"}, "sale_restriction", SaleRestriction.LIFE_ANNUITY),
        ({"sale": {"viager": {"viager": "OUI"}}}, "sale_restriction", SaleRestriction.LIFE_ANNUITY),
        ({"sale": {"bienRetire": "OUI"}}, "is_gone", True),
        ({"sale": {"multimedias": []}}, "photos", ("https://photos.test/small.jpg",)),
        ({"apartment": {"coordonneesExactesW84": None}}, "is_position_approximate", True),
        ({"apartment": {"affichagePublic": "NON"}}, "is_position_approximate", True),
        ({"apartment": {"meuble": "OUI"}}, "rental_mode", RentalMode.FURNISHED),
    ],
)
def test_variant_sets_its_field(overrides, field, expected):
    assert getattr(parse_record(**overrides), field) == expected
