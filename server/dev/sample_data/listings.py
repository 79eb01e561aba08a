"""Generates believable rows of the listing CSV."""

from collections.abc import Iterator
from random import Random
from typing import Any

from dev.sample_data.dimensions import draw_dimensions
from dev.sample_data.towns import TOWNS, Town
from rendita.enums import PropertyType

ListingRow = dict[str, Any]

TYPE_WEIGHTS = {
    PropertyType.APARTMENT: 68,
    PropertyType.HOUSE: 22,
    PropertyType.COMMERCIAL: 5,
    PropertyType.BUILDING: 2,
    PropertyType.LAND_WITH_BUILDING: 3,
}
EXTERIOR_PHOTOS = {
    PropertyType.APARTMENT: [f"apartment-0{number}" for number in range(1, 8)],
    PropertyType.HOUSE: [f"house-0{number}" for number in range(1, 6)],
    PropertyType.COMMERCIAL: ["commercial-01", "commercial-02"],
    PropertyType.BUILDING: ["building-01"],
    PropertyType.LAND_WITH_BUILDING: ["land-01"],
}
INTERIOR_PHOTOS = [f"interior-0{number}" for number in (1, 2, 3, 4, 6, 7, 8)]
RENOVATION_PHOTO = "interior-05"
DWELLING_TYPES = (PropertyType.APARTMENT, PropertyType.HOUSE)
ASKING_PRICE_RATIOS = {PropertyType.BUILDING: 0.65, PropertyType.LAND_WITH_BUILDING: 0.6}
RENOVATION_PRICE_RATIO = 0.75
DESCRIPTION_SENTENCES = (
    "Situé à quelques minutes des commerces, des écoles et des transports.",
    "Belle luminosité tout au long de la journée grâce à son exposition sud-ouest.",
    "Environnement calme, avec une vue dégagée sur les montagnes.",
    "La plage et le port se rejoignent facilement à pied.",
    "Stationnement aisé dans la rue, cave en sous-sol.",
    "Double vitrage, climatisation réversible et volets en bois.",
    "Les informations sur les risques sont disponibles sur le site Géorisques.",
    "Honoraires à la charge du vendeur, visite sur rendez-vous.",
)


def generate_listings(random: Random, count: int, photo_base_url: str) -> Iterator[ListingRow]:
    town_weights = [town.listing_weight for town in TOWNS]
    for index in range(count):
        [town] = random.choices(TOWNS, town_weights)
        [property_type] = random.choices(list(TYPE_WEIGHTS), list(TYPE_WEIGHTS.values()))
        yield draw_listing(random, f"listing-{index + 1}", town, property_type, photo_base_url)


def draw_listing(
    random: Random, external_id: str, town: Town, property_type: PropertyType, photo_base_url: str
) -> ListingRow:
    is_dwelling = property_type in DWELLING_TYPES
    needs_renovation = property_type is PropertyType.LAND_WITH_BUILDING or random.random() < 0.12
    surface_m2, rooms, price_ratio = draw_dimensions(random, property_type)
    price_ratio *= ASKING_PRICE_RATIOS.get(property_type, 1.04)
    price_ratio *= RENOVATION_PRICE_RATIO if needs_renovation else 1
    market = town.get_market(property_type)
    is_tenanted = not needs_renovation and random.random() < (0.12 if is_dwelling else 0.6)
    rent = market.rent_m2 * surface_m2 * price_ratio * random.uniform(0.95, 1.3)
    lat, lon = town.draw_position(random)
    photos = _draw_photos(random, property_type, needs_renovation)
    return {
        "externalId": external_id,
        "url": f"https://example.com/listings/{external_id}",
        "type": property_type,
        "price": round_price(market.price_m2 * price_ratio * surface_m2),
        "cityCode": town.code,
        "surfaceM2": surface_m2,
        "rooms": rooms,
        "bedrooms": max(rooms - 1 - rooms // 5, 0) if is_dwelling else None,
        "lat": lat,
        "lon": lon,
        **_draw_construction(random, needs_renovation),
        **_draw_costs(random, property_type, surface_m2),
        "monthlyRent": int(round(rent, -1)) if is_tenanted else None,
        "underOffer": random.random() < 0.08,
        "needsRenovation": needs_renovation,
        "isTenanted": is_tenanted,
        "rentalMode": _draw_rental_mode(random, is_tenanted) if is_dwelling else None,
        "saleRestriction": None,
        "status": "active",
        "photos": " ".join(f"{photo_base_url.rstrip('/')}/{name}.webp" for name in photos),
        "description": " ".join(random.sample(DESCRIPTION_SENTENCES, 6)),
    }


def round_price(price: float) -> int:
    return int(round(price, -3))


def _draw_construction(random: Random, needs_renovation: bool) -> ListingRow:
    """Older buildings, and those to renovate, have worse certificates."""
    year = (
        random.randint(1880, 1975)
        if needs_renovation
        else round(random.triangular(1900, 2025, 2005))
    )
    energy_index = (2030 - year) / 32 + needs_renovation + random.gauss(0.7, 0.8)
    energy_index = min(max(round(energy_index), 0), 6)
    has_certificate = random.random() < 0.92
    return {
        "constructionYear": year if random.random() < 0.85 else None,
        "energyClass": "ABCDEFG"[energy_index] if has_certificate else None,
        "ghgClass": "ABCDEFG"[max(energy_index - random.randint(0, 2), 0)]
        if has_certificate
        else None,
    }


def _draw_costs(random: Random, property_type: PropertyType, surface_m2: int) -> ListingRow:
    states_charges = property_type is PropertyType.APARTMENT and random.random() < 0.55
    states_tax = random.random() < 0.35
    return {
        "monthlyCharges": round(surface_m2 * random.uniform(0.7, 1.8)) if states_charges else None,
        "propertyTax": round(surface_m2 * random.uniform(9, 16)) if states_tax else None,
    }


def _draw_rental_mode(random: Random, is_tenanted: bool) -> str | None:
    if is_tenanted or random.random() < 0.3:
        return random.choice(("furnished", "unfurnished"))
    return None


def _draw_photos(random: Random, property_type: PropertyType, needs_renovation: bool) -> list[str]:
    exterior = random.choice(EXTERIOR_PHOTOS[property_type])
    renovation_photos = [RENOVATION_PHOTO] if needs_renovation else []
    if property_type in (PropertyType.COMMERCIAL, PropertyType.LAND_WITH_BUILDING):
        return [exterior, *renovation_photos]
    return [exterior, *renovation_photos, *random.sample(INTERIOR_PHOTOS, random.randint(2, 5))]
