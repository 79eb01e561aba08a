from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rendita.cities.directory import load_cities
from rendita.database import read_dictionaries
from rendita.errors import NotFoundError
from rendita.models import catalogue
from rendita.properties.schemas import Property, PropertyMarket


def get_property(session: Session, property_id: UUID) -> Property:
    properties = list_properties(session, [property_id])
    if not properties:
        raise NotFoundError(f"No property has the id {property_id}.")
    return properties[0]


def list_properties(session: Session, property_ids: Sequence[UUID]) -> list[Property]:
    query = select(catalogue.Property.__table__).where(catalogue.Property.id.in_(property_ids))
    rows = read_dictionaries(session.execute(query))
    return [Property.model_validate(build_property_fields(row)) for row in rows]


def build_property_fields(row: dict[str, Any]) -> dict[str, Any]:
    """Return the fields of the `Property` schema for a row of the properties table."""
    market = None
    if row["market_median_price_m2"] is not None:
        market = {name: row[f"market_{name}"] for name in PropertyMarket.model_fields}
    return {**row, "city_name": load_cities()[row["city_code"]].name, "market": market}
