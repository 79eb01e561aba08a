"""Draws the sizes and prices that sample sales and sample listings share."""

import math
from random import Random
from typing import NamedTuple

from rendita.enums import PropertyType

# Small properties sell for more per square metre.
SIZE_ELASTICITY = -0.25
PRICE_SPREAD = 0.16


class SizeModel(NamedTuple):
    median_surface_m2: float
    spread: float
    surface_per_room_m2: float


SIZE_MODELS = {
    PropertyType.APARTMENT: SizeModel(54, 0.42, 22),
    PropertyType.HOUSE: SizeModel(112, 0.3, 26),
    PropertyType.LAND_WITH_BUILDING: SizeModel(48, 0.3, 30),
    PropertyType.COMMERCIAL: SizeModel(65, 0.4, 40),
    PropertyType.BUILDING: SizeModel(260, 0.25, 25),
}


class Dimensions(NamedTuple):
    surface_m2: int
    rooms: int
    # The price per square metre, relative to the municipality's median.
    price_ratio: float


def draw_dimensions(random: Random, property_type: PropertyType) -> Dimensions:
    model = SIZE_MODELS[property_type]
    size_ratio = math.exp(model.spread * _draw_bounded_normal(random))
    surface_m2 = round(model.median_surface_m2 * size_ratio)
    return Dimensions(
        surface_m2=surface_m2,
        rooms=max(1, round(surface_m2 / model.surface_per_room_m2 + random.uniform(-0.3, 0.3))),
        price_ratio=size_ratio**SIZE_ELASTICITY
        * math.exp(PRICE_SPREAD * _draw_bounded_normal(random)),
    )


def _draw_bounded_normal(random: Random) -> float:
    while abs(value := random.gauss()) > 2.4:
        pass
    return value
