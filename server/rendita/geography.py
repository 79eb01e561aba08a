"""Great-circle distances as SQL expressions."""

import math

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0
RADIANS_PER_DEGREE = math.pi / 180

Coordinate = SQLColumnExpression[float] | SQLColumnExpression[float | None]


def build_distance_km(
    lat: Coordinate, lon: Coordinate, origin_lat: Coordinate, origin_lon: Coordinate
) -> ColumnElement[float]:
    """Return the haversine distance between two positions given in degrees."""
    lat_sine = func.sin((lat - origin_lat) * (RADIANS_PER_DEGREE / 2))
    lon_sine = func.sin((lon - origin_lon) * (RADIANS_PER_DEGREE / 2))
    cosines = func.cos(func.radians(origin_lat)) * func.cos(func.radians(lat))
    haversine = func.power(lat_sine, 2) + cosines * func.power(lon_sine, 2)
    return func.asin(func.sqrt(haversine), type_=Double) * (2 * EARTH_RADIUS_KM)
