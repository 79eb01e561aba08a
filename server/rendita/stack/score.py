"""The score as one SQL expression. `test-vectors/scores.json` keeps it equal to the app's."""

import math

from sqlalchemy import (
    ColumnElement,
    Double,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    type_coerce,
)

from rendita.enums import EnergyClass
from rendita.models.catalogue import Property
from rendita.models.user_data import TaxRegime
from rendita.profiles.schemas import FinancingTerms

YIELD_POINTS = 40.0
FULL_YIELD_PCT = 12.0
CASH_FLOW_POINTS = 30.0
FULL_CASH_FLOW = 500.0
MARKET_GAP_POINTS = 20.0
FULL_MARKET_GAP_PCT = 20.0
ENERGY_POINTS = 10.0
ENERGY_CLASSES_BEST_FIRST = [EnergyClass(letter) for letter in "ABCDEF"]
FURNISHED_TAXABLE_SHARE = 0.5

ZERO = literal_column("0.0", Double)
RENT = type_coerce(Property.est_rent_monthly, Double)

UNSCORED_RANK = -1.0
"""Sorts a property without a score after all others."""


def build_score_parameters(profile: FinancingTerms) -> dict[str, float]:
    """Reduce the profile to factors, so that the database only adds and multiplies per row."""
    monthly_rate = profile.loan_rate_pct / 1200
    month_count = profile.term_years * 12
    if monthly_rate == 0:
        instalment_per_euro, interest_per_euro = 1 / month_count, 0.0
    else:
        instalment_per_euro = monthly_rate / (1 - (1 + monthly_rate) ** -month_count)
        year_growth = (1 + monthly_rate) ** 12 - 1
        first_year_principal = (instalment_per_euro - monthly_rate) * year_growth / monthly_rate
        interest_per_euro = instalment_per_euro - first_year_principal / 12
    return {
        "cost_per_euro": 1 + profile.notary_fees_pct / 100,
        "down_payment": profile.down_payment,
        "payment_per_euro": instalment_per_euro + profile.insurance_rate_pct / 1200,
        "interest_per_euro": interest_per_euro,
        "occupancy": (12 - profile.vacancy_months) / 12,
        "tax_rate": profile.marginal_tax_rate_pct / 100,
    }


def round_score(rank: float) -> int | None:
    """Round half up, after removing the floating-point error that could move an exact half."""
    return None if rank == UNSCORED_RANK else math.floor(round(rank, 9) + 0.5)


def build_rank(regime: TaxRegime) -> ColumnElement[float]:
    """Return the unrounded score or UNSCORED_RANK, given `build_score_parameters`."""
    cost = _bind_factor("cost_per_euro") * Property.price
    gross_yield_pct = RENT * 1200.0 / cost
    market_gap_pct = func.coalesce(Property.market_gap_pct, ZERO)
    score = (
        _build_points(gross_yield_pct, 0.0, FULL_YIELD_PCT, YIELD_POINTS)
        + _build_points(
            _build_cash_flow(cost, regime), -FULL_CASH_FLOW, FULL_CASH_FLOW, CASH_FLOW_POINTS
        )
        + _build_points(
            market_gap_pct, FULL_MARKET_GAP_PCT, -FULL_MARKET_GAP_PCT, MARKET_GAP_POINTS
        )
        + _build_energy_points()
    )
    # GREATEST and LEAST skip nulls, so an unknown input has to be tested for.
    has_score = and_(
        Property.est_rent_monthly.is_not(None),
        Property.monthly_charges.is_not(None),
        Property.property_tax.is_not(None),
    )
    return case((has_score, score), else_=UNSCORED_RANK)


def _bind_factor(name: str) -> ColumnElement[float]:
    return bindparam(name, type_=Double)


def _build_cash_flow(cost: ColumnElement[float], regime: TaxRegime) -> ColumnElement[float]:
    loan = func.greatest(cost - _bind_factor("down_payment"), ZERO, type_=Double)
    if regime is TaxRegime.FURNISHED:
        taxable_income = RENT * FURNISHED_TAXABLE_SHARE
    else:
        interest = loan * _bind_factor("interest_per_euro")
        taxable_income = func.greatest(RENT - Property.monthly_charges - interest, ZERO)
    return (
        RENT * _bind_factor("occupancy")
        - loan * _bind_factor("payment_per_euro")
        - Property.monthly_charges
        - Property.property_tax / 12.0
        - taxable_income * _bind_factor("tax_rate")
    )


def _build_points(
    value: ColumnElement[float], zero_at: float, full_at: float, full_points: float
) -> ColumnElement[float]:
    points = (value - zero_at) * (full_points / (full_at - zero_at))
    return func.least(func.greatest(points, ZERO), full_points, type_=Double)


def _build_energy_points() -> ColumnElement[float]:
    """Return the points of classes A to F, in equal steps down to the 0 of G and unknown."""
    step = ENERGY_POINTS / len(ENERGY_CLASSES_BEST_FIRST)
    return case(
        *[
            (Property.energy_class == energy_class, ENERGY_POINTS - index * step)
            for index, energy_class in enumerate(ENERGY_CLASSES_BEST_FIRST)
        ],
        else_=ZERO,
    )
