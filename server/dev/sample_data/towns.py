"""The municipalities of the sample data, with their 2025 open-data figures."""

import math
from random import Random
from typing import NamedTuple

from rendita.enums import PropertyType

KM_PER_DEGREE = 111.2
COMMERCIAL_PRICE_RATIO = 0.85
APARTMENT_SALES_PER_COMMERCIAL_SALE = 15


class District(NamedTuple):
    """A disk that lies wholly on land."""

    lat: float
    lon: float
    radius_km: float


class Market(NamedTuple):
    price_m2: float
    sale_count: int
    rent_m2: float


class Town(NamedTuple):
    code: str
    listing_weight: int
    apartments: Market
    houses: Market
    tax_rate_pct: float

    def get_market(self, property_type: PropertyType) -> Market:
        if property_type is PropertyType.HOUSE:
            return self.houses
        if property_type is PropertyType.COMMERCIAL:
            return self.apartments._replace(
                price_m2=self.apartments.price_m2 * COMMERCIAL_PRICE_RATIO,
                sale_count=self.apartments.sale_count // APARTMENT_SALES_PER_COMMERCIAL_SALE,
            )
        return self.apartments

    def draw_position(self, random: Random) -> tuple[float, float]:
        district = random.choice(DISTRICTS[self.code])
        distance_degrees = district.radius_km * math.sqrt(random.random()) / KM_PER_DEGREE
        bearing = random.uniform(0, math.tau)
        lon_offset = distance_degrees * math.sin(bearing) / math.cos(math.radians(district.lat))
        lat_offset = distance_degrees * math.cos(bearing)
        return round(district.lat + lat_offset, 5), round(district.lon + lon_offset, 5)


AJACCIO = Town("2A004", 150, Market(3763, 722, 15.2), Market(4195, 45, 16.0), 36.65)
TOWNS = (
    AJACCIO,
    Town("2A130", 30, Market(5423, 53, 18.2), Market(5953, 50, 14.6), 36.34),  # Grosseto-Prugna
    Town("2A032", 20, Market(4274, 7, 16.6), Market(4811, 21, 15.7), 26.46),  # Bastelicaccia
    Town("2A006", 15, Market(3900, 2, 14.4), Market(4256, 10, 14.6), 32.04),  # Alata
    Town("2A271", 20, Market(3800, 27, 18.0), Market(3805, 6, 14.6), 36.24),  # Sarrola-Carcopino
    Town("2A247", 30, Market(5290, 102, 16.3), Market(6316, 73, 13.9), 28.81),  # Porto-Vecchio
    Town("2A249", 15, Market(4667, 75, 17.4), Market(3829, 14, 10.6), 28.85),  # Propriano
    Town("2A041", 10, Market(4430, 33, 15.6), Market(6203, 14, 10.6), 23.25),  # Bonifacio
    Town("2B033", 50, Market(2836, 408, 13.7), Market(2722, 16, 12.5), 38.23),  # Bastia
    Town("2B096", 15, Market(2796, 60, 14.1), Market(2500, 3, 9.7), 38.79),  # Corte
    Town("2B050", 20, Market(4894, 126, 15.6), Market(4815, 13, 12.4), 28.70),  # Calvi
    Town("2B042", 15, Market(3446, 84, 13.7), Market(3500, 33, 12.2), 35.02),  # Borgo
    Town("2B123", 10, Market(2246, 13, 13.1), Market(3143, 18, 13.4), 18.39),  # Ghisonaccia
)
DISTRICTS = {
    "2A004": (
        District(41.922, 8.728, 0.7),
        District(41.937, 8.733, 1.0),
        District(41.943, 8.757, 1.1),
        District(41.957, 8.782, 1.2),
        District(41.918, 8.712, 1.0),
        District(41.917, 8.680, 1.0),
    ),
    "2A130": (District(41.884, 8.812, 0.95),),
    "2A032": (District(41.945, 8.827, 2.0),),
    "2A006": (District(41.976, 8.742, 2.2),),
    "2A271": (District(41.985, 8.830, 2.0),),
    "2A247": (District(41.592, 9.268, 1.3),),
    "2A249": (District(41.669, 8.912, 1.1),),
    "2A041": (District(41.398, 9.168, 1.4),),
    "2B033": (District(42.700, 9.437, 1.3), District(42.680, 9.432, 1.1)),
    "2B096": (District(42.306, 9.150, 1.2),),
    "2B050": (District(42.556, 8.748, 0.95),),
    "2B042": (District(42.560, 9.450, 2.0),),
    "2B123": (District(42.016, 9.405, 1.8),),
}
