"""The stack's statements. Building one costs more than running it, so each is built once."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    or_,
    select,
    true,
)

from rendita.cities.directory import load_cities
from rendita.enums import PropertyStatus
from rendita.geography import build_angle_cosine, convert_km_to_cosine, convert_km_to_lat_degrees
from rendita.models.catalogue import Property
from rendita.models.user_data import Decision, DecisionValue, TaxRegime
from rendita.schemas import MAX_PRICE
from rendita.stack.schemas import Pin, StackFilters
from rendita.stack.score import build_rank

PAGE_SIZE = 30

IS_ACTIVE = Property.status == PropertyStatus.ACTIVE


def build_filter_parameters(user_id: UUID, filters: StackFilters) -> dict[str, Any]:
    city = load_cities()[filters.city_code]
    radius_degrees = convert_km_to_lat_degrees(filters.radius_km)
    return {
        "user_id": user_id,
        "center_lat": city.lat,
        "center_lon": city.lon,
        "min_lat": city.lat - radius_degrees,
        "max_lat": city.lat + radius_degrees,
        "min_angle_cosine": convert_km_to_cosine(filters.radius_km),
        "types": filters.types,
        "shows_under_offer": not filters.hide_under_offer,
        "shows_renovation": not filters.hide_renovation,
        "max_price": filters.max_price or MAX_PRICE,
    }


def _build_stack_condition() -> ColumnElement[bool]:
    angle_cosine = build_angle_cosine(
        Property.lat,
        Property.lon,
        bindparam("center_lat", type_=Double),
        bindparam("center_lon", type_=Double),
    )
    decided_ids = select(Decision.property_id).where(
        Decision.user_id == bindparam("user_id"), Decision.value != DecisionValue.NONE
    )
    return and_(
        IS_ACTIVE,
        Property.type == any_(bindparam("types", type_=ARRAY(Property.type.type))),
        or_(bindparam("shows_under_offer"), ~Property.under_offer),
        or_(bindparam("shows_renovation"), ~Property.needs_renovation),
        Property.price <= bindparam("max_price"),
        # The band of latitudes rejects most rows before any trigonometry.
        Property.lat.between(bindparam("min_lat"), bindparam("max_lat")),
        angle_cosine >= bindparam("min_angle_cosine"),
        # NOT IN is always a hash lookup. NOT EXISTS becomes a nested loop that takes seconds
        # when the planner expects few decisions and the user has thousands.
        Property.id.not_in(decided_ids),
    )


IS_IN_STACK = _build_stack_condition()
COUNT_QUERY = select(func.count()).select_from(Property).where(IS_IN_STACK)
HAS_ACTIVE_PROPERTY_QUERY = select(exists().where(IS_ACTIVE))


@cache
def build_page_query(regime: TaxRegime) -> Select[*tuple[Any, ...]]:
    """Rank and count in one scan of narrow rows, then read the whole rows of one page only.

    The result has one row more than a page if another page follows. An empty page is a single
    row that holds only `total_count`.
    """
    candidates = (
        select(Property.id, build_rank(regime).label("rank")).where(IS_IN_STACK).cte("candidates")
    )
    is_after_cursor = or_(
        candidates.c.rank < bindparam("cursor_rank"),
        and_(
            candidates.c.rank == bindparam("cursor_rank"),
            candidates.c.id > bindparam("cursor_id"),
        ),
    )
    page = (
        select(candidates)
        .where(is_after_cursor)
        .order_by(candidates.c.rank.desc(), candidates.c.id)
        .limit(PAGE_SIZE + 1)
        .subquery("page")
    )
    total = select(func.count().label("total_count")).select_from(candidates).subquery("total")
    return (
        select(total.c.total_count, page.c.rank, Property.__table__)
        .select_from(total.outerjoin(page.join(Property, Property.id == page.c.id), true()))
        .order_by(page.c.rank.desc(), page.c.id)
    )


@cache
def build_pins_query(regime: TaxRegime) -> Select[str]:
    """Select the stack as one JSON array of pins, or null if it is empty."""
    pins = (
        select(*[getattr(Property, name).label(to_camel(name)) for name in Pin.model_fields])
        .where(IS_IN_STACK)
        .order_by(build_rank(regime).desc(), Property.id)
        .subquery("pins")
    )
    return select(cast(func.json_agg(pins.table_valued()), Text))
