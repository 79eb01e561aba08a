import pytest

from rendita.enums import PropertyType, RentSegment
from rendita.ingestion.estimates import (
    LocalRates,
    estimate_monthly_charges,
    estimate_monthly_rent,
    estimate_property_tax,
)

APARTMENT, HOUSE = PropertyType.APARTMENT, PropertyType.HOUSE
RATES = LocalRates(
    {RentSegment.SMALL_APARTMENT: 20, RentSegment.LARGE_APARTMENT: 12, RentSegment.HOUSE: 15}, 40
)
NO_RATES = LocalRates({}, None)


@pytest.mark.parametrize(
    ("property_type", "surface_m2", "rooms", "expected_rent"),
    [
        (APARTMENT, 37, 2, 740),
        (APARTMENT, 148, 2, 1480),
        (APARTMENT, 72, 3, 864),
        (APARTMENT, 18, 3, 432),
        (APARTMENT, 51, None, 869),
        (APARTMENT, 52, None, 734),
        (HOUSE, 92, 2, 1380),
        (HOUSE, 184, 6, 2242),
    ],
)
def test_rent_follows_the_curve_of_its_segment(property_type, surface_m2, rooms, expected_rent):
    assert estimate_monthly_rent(property_type, surface_m2, rooms, RATES) == expected_rent


@pytest.mark.parametrize(
    ("property_type", "surface_m2", "rates"),
    [
        (PropertyType.COMMERCIAL, 50, RATES),
        (APARTMENT, None, RATES),
        (APARTMENT, 8.9, RATES),
        (APARTMENT, 50, NO_RATES),
    ],
)
def test_rent_is_unknown_outside_the_model(property_type, surface_m2, rates):
    assert estimate_monthly_rent(property_type, surface_m2, 2, rates) is None


@pytest.mark.parametrize(
    ("property_type", "surface_m2", "expected_charges"),
    [(APARTMENT, 48, 60), (APARTMENT, None, None), (HOUSE, 100, 0)],
)
def test_only_apartments_have_charges(property_type, surface_m2, expected_charges):
    assert estimate_monthly_charges(property_type, surface_m2) == expected_charges


@pytest.mark.parametrize(
    ("surface_m2", "rates", "expected_tax"),
    [(50, RATES, 720), (50, NO_RATES, 477), (None, RATES, None)],
)
def test_property_tax_uses_the_local_or_the_median_rate(surface_m2, rates, expected_tax):
    assert estimate_property_tax(surface_m2, rates) == expected_tax
