"""Completes a property's stated values with estimates and market figures."""

import logging
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from rendita.cities.directory import load_cities
from rendita.enums import EstimatedField, PropertyType, RentSegment
from rendita.ingestion.estimates import (
    LocalRates,
    compute_market_gap_pct,
    estimate_monthly_charges,
    estimate_monthly_rent,
    estimate_property_tax,
)
from rendita.ingestion.storage import BATCH_SIZE, update_rows
from rendita.models.catalogue import Property
from rendita.models.market import MarketStat, RentIndicator, TaxRate

logger = logging.getLogger(__name__)

# The columns that `compute_valuation` reads, then those that it returns.
REVALUATION_COLUMNS = (
    *("id", "city_code", "type", "price", "surface_m2", "rooms", "sale_restriction"),
    *("est_rent_monthly", "monthly_charges", "property_tax", "estimated_fields", "market_gap_pct"),
    *("market_median_price_m2", "market_sample_count", "market_period_from", "market_period_to"),
)


@dataclass(frozen=True, slots=True)
class MarketSnapshot:
    rates_by_city: Mapping[str, LocalRates]
    stats: Mapping[tuple[str, PropertyType], MarketStat]


def load_market_snapshot(session: Session) -> MarketSnapshot:
    # Bulk writes bypass the session, so the objects that it holds may be outdated.
    session.expire_all()
    rents_by_city: defaultdict[str, dict[RentSegment, float]] = defaultdict(dict)
    for rent in session.scalars(select(RentIndicator)):
        rents_by_city[rent.city_code][rent.segment] = rent.rent_per_m2
    tax_rates = {rate.city_code: rate.rate_pct for rate in session.scalars(select(TaxRate))}
    return MarketSnapshot(
        rates_by_city={
            code: LocalRates(rents_by_city[code], tax_rates.get(code)) for code in load_cities()
        },
        stats={(stat.city_code, stat.type): stat for stat in session.scalars(select(MarketStat))},
    )


def revalue_properties(session: Session) -> None:
    """Bring every property's estimates and market figures in line with new market data."""
    market = load_market_snapshot(session)
    query = select(*(Property.__table__.c[column] for column in REVALUATION_COLUMNS))
    changed_rows = []
    for row in session.execute(query, execution_options={"yield_per": BATCH_SIZE}):
        stored = dict(zip(REVALUATION_COLUMNS, row, strict=True))
        valuation = compute_valuation(_recover_stated_values(stored), market)
        if any(value != stored[column] for column, value in valuation.items()):
            changed_rows.append({"id": stored["id"], **valuation})
    logger.info("Updating %d properties", len(changed_rows))
    update_rows(session, Property, changed_rows)


def _recover_stated_values(stored: Mapping[str, Any]) -> dict[str, Any]:
    def get_stated_amount(field: EstimatedField, column: str) -> float | None:
        return None if field in stored["estimated_fields"] else stored[column]

    return {
        **stored,
        "monthly_rent": get_stated_amount(EstimatedField.RENT, "est_rent_monthly"),
        "monthly_charges": get_stated_amount(EstimatedField.MONTHLY_CHARGES, "monthly_charges"),
        "property_tax": get_stated_amount(EstimatedField.PROPERTY_TAX, "property_tax"),
    }


def compute_valuation(stated: Mapping[str, Any], market: MarketSnapshot) -> dict[str, Any]:
    """Return the property columns that depend on market data, given its merged listings."""
    rates = market.rates_by_city[stated["city_code"]]
    stat = market.stats.get((stated["city_code"], stated["type"]))
    return _complete_amounts(stated, rates) | _build_market_columns(stated, stat)


def _complete_amounts(stated: Mapping[str, Any], rates: LocalRates) -> dict[str, Any]:
    property_type, surface_m2 = stated["type"], stated["surface_m2"]
    estimated_fields = []

    def choose_amount(
        field: EstimatedField, stated_amount: float | None, estimate: float | None
    ) -> float | None:
        if stated_amount is not None or estimate is None:
            return stated_amount
        estimated_fields.append(field)
        return estimate

    # The buyer of a restricted sale cannot let it freely, so even a stated rent is dropped.
    rent = None
    if stated["sale_restriction"] is None:
        rent_estimate = estimate_monthly_rent(property_type, surface_m2, stated["rooms"], rates)
        rent = choose_amount(EstimatedField.RENT, stated["monthly_rent"], rent_estimate)
    charges_estimate = estimate_monthly_charges(property_type, surface_m2)
    tax_estimate = estimate_property_tax(surface_m2, rates)
    return {
        "est_rent_monthly": rent,
        "monthly_charges": choose_amount(
            EstimatedField.MONTHLY_CHARGES, stated["monthly_charges"], charges_estimate
        ),
        "property_tax": choose_amount(
            EstimatedField.PROPERTY_TAX, stated["property_tax"], tax_estimate
        ),
        "estimated_fields": estimated_fields,
    }


def _build_market_columns(stated: Mapping[str, Any], stat: MarketStat | None) -> dict[str, Any]:
    gap_pct = None
    if stat is not None and stated["sale_restriction"] is None:
        gap_pct = compute_market_gap_pct(
            stated["price"], stated["surface_m2"], stat.median_price_m2, stat.sample_count
        )
    return {
        "market_gap_pct": gap_pct,
        "market_median_price_m2": stat and stat.median_price_m2,
        "market_sample_count": stat and stat.sample_count,
        "market_period_from": stat and stat.period_from,
        "market_period_to": stat and stat.period_to,
    }
