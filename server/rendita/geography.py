"""Great-circle distances as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0

Degrees = SQLColumnExpression[float] | SQLColumnExpression[float | None]


def build_angle_cosine(
    lat: Degrees, lon: Degrees, origin_lat: Degrees, origin_lon: Degrees
) -> ColumnElement[float]:
    """Return the cosine of the angle between two positions: 1 at the origin, less farther away.

    This is the haversine formula with hav(x) = (1 - cos(x)) / 2. Filtering and sorting on it
    spares each row the powers, the root and the arcsine of the distance itself.
    """
    lat_cosines = _build_cosine(origin_lat) * _build_cosine(lat)
    return _build_cosine(lat - origin_lat) - lat_cosines * (1.0 - _build_cosine(lon - origin_lon))


def convert_km_to_cosine(distance_km: float) -> float:
    return math.cos(distance_km / EARTH_RADIUS_KM)


def convert_cosine_to_km(cosine: float) -> float:
    return math.acos(cosine) * EARTH_RADIUS_KM


def convert_km_to_lat_degrees(distance_km: float) -> float:
    return math.degrees(distance_km / EARTH_RADIUS_KM)


def _build_cosine(angle: Degrees) -> ColumnElement[float]:
    return func.cos(func.radians(angle), type_=Double)
