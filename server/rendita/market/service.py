from statistics import median
from typing import Any

from sqlalchemy import Label, func, literal, null, or_, select
from sqlalchemy.orm import Session

from rendita.geography import build_angle_cosine, convert_cosine_to_km
from rendita.ingestion.estimates import MIN_SAMPLE_COUNT
from rendita.market.schemas import ComparableSale, ComparableSalePage, MarketQuery, MarketStat
from rendita.models import market
from rendita.models.market import Sale
from rendita.properties.schemas import Property

MAX_COMPARABLE_SALES = 10
COMPARABLE_SURFACE_TOLERANCE = 0.25
COMPARABLE_PERIOD_MONTHS = 36


def get_market_stat(session: Session, query: MarketQuery) -> MarketStat:
    record = session.get(market.MarketStat, {"city_code": query.city_code, "type": query.type})
    if record is not None:
        return MarketStat.model_validate(record)
    return MarketStat(
        city_code=query.city_code,
        type=query.type,
        median_price_m2=None,
        sample_count=0,
        period_from=None,
        period_to=None,
    )


def list_comparable_sales(session: Session, subject: Property) -> ComparableSalePage:
    sales = _find_comparable_sales(session, subject)
    has_median = len(sales) >= MIN_SAMPLE_COUNT
    return ComparableSalePage(
        items=sales,
        next_cursor=None,
        median_price_m2=median(sale.price_m2 for sale in sales) if has_median else None,
    )


def _find_comparable_sales(session: Session, subject: Property) -> list[ComparableSale]:
    surface_m2 = subject.surface_m2
    if surface_m2 is None:
        return []
    is_locatable = Sale.city_code == subject.city_code
    angle_cosine: Label[Any] = null().label("angle_cosine")
    if not subject.is_position_approximate:
        angle_cosine = build_angle_cosine(
            Sale.lat, Sale.lon, literal(subject.lat), literal(subject.lon)
        ).label("angle_cosine")
        is_locatable = or_(is_locatable, Sale.lat.is_not(None))
    latest_sale_date = select(func.max(Sale.sold_on)).correlate(None).scalar_subquery()
    tolerance_m2 = surface_m2 * COMPARABLE_SURFACE_TOLERANCE
    query = (
        select(Sale, angle_cosine)
        .where(
            Sale.type == subject.type,
            Sale.surface_m2.between(surface_m2 - tolerance_m2, surface_m2 + tolerance_m2),
            Sale.sold_on > latest_sale_date - func.make_interval(0, COMPARABLE_PERIOD_MONTHS),
            is_locatable,
        )
        .order_by(angle_cosine.desc().nulls_last(), Sale.sold_on.desc(), Sale.id)
        .limit(MAX_COMPARABLE_SALES)
    )
    return [
        ComparableSale(
            month=f"{sale.sold_on:%Y-%m}",
            surface_m2=sale.surface_m2,
            rooms=sale.rooms,
            price=sale.price,
            price_m2=sale.price / sale.surface_m2,
            distance_km=None if cosine is None else round(convert_cosine_to_km(cosine), 1),
        )
        for sale, cosine in session.execute(query)
    ]
