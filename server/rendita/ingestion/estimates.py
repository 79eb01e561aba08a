"""Estimates the figures that a listing does not state, and its gap to the market."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple

from rendita.enums import PropertyType, RentSegment

MIN_SAMPLE_COUNT = 5
MIN_LETTABLE_SURFACE_M2 = 9
SMALL_APARTMENT_MAX_ROOMS = 2
SMALL_APARTMENT_SURFACE_LIMIT_M2 = 52
APARTMENT_YEARLY_CHARGES_PER_M2 = 15
TAX_BASE_PER_M2 = 36
MEDIAN_TAX_RATE_PCT = 26.5


class RentCurve(NamedTuple):
    """Rent grows more slowly than surface, from the property that the indicator describes."""

    reference_surface_m2: float
    exponent: float


RENT_CURVES = {
    RentSegment.SMALL_APARTMENT: RentCurve(37, 0.5),
    RentSegment.LARGE_APARTMENT: RentCurve(72, 0.5),
    RentSegment.HOUSE: RentCurve(92, 0.7),
}


@dataclass(frozen=True, slots=True)
class LocalRates:
    """What is known of one municipality."""

    rents_per_m2: Mapping[RentSegment, float]
    tax_rate_pct: float | None


def estimate_monthly_rent(
    property_type: PropertyType, surface_m2: float | None, rooms: int | None, rates: LocalRates
) -> float | None:
    """Return the rent with charges, in whole euros."""
    if surface_m2 is None or surface_m2 < MIN_LETTABLE_SURFACE_M2:
        return None
    segment = _select_rent_segment(property_type, surface_m2, rooms)
    if segment is None or segment not in rates.rents_per_m2:
        return None
    reference_surface_m2, exponent = RENT_CURVES[segment]
    reference_rent = rates.rents_per_m2[segment] * reference_surface_m2
    return round(reference_rent * math.pow(surface_m2 / reference_surface_m2, exponent))


def _select_rent_segment(
    property_type: PropertyType, surface_m2: float, rooms: int | None
) -> RentSegment | None:
    if property_type is PropertyType.HOUSE:
        return RentSegment.HOUSE
    if property_type is not PropertyType.APARTMENT:
        return None
    if rooms is None:
        is_small = surface_m2 < SMALL_APARTMENT_SURFACE_LIMIT_M2
    else:
        is_small = rooms <= SMALL_APARTMENT_MAX_ROOMS
    return RentSegment.SMALL_APARTMENT if is_small else RentSegment.LARGE_APARTMENT


def estimate_monthly_charges(property_type: PropertyType, surface_m2: float | None) -> float | None:
    if property_type is not PropertyType.APARTMENT:
        return 0
    if surface_m2 is None:
        return None
    return round(surface_m2 * APARTMENT_YEARLY_CHARGES_PER_M2 / 12, 2)


def estimate_property_tax(surface_m2: float | None, rates: LocalRates) -> float | None:
    if surface_m2 is None:
        return None
    rate_pct = MEDIAN_TAX_RATE_PCT if rates.tax_rate_pct is None else rates.tax_rate_pct
    return round(surface_m2 * TAX_BASE_PER_M2 * rate_pct / 100, 2)


def compute_market_gap_pct(
    price: int, surface_m2: float | None, median_price_m2: float, sample_count: int
) -> float | None:
    if surface_m2 is None or sample_count < MIN_SAMPLE_COUNT:
        return None
    return (price / surface_m2 - median_price_m2) / median_price_m2 * 100
