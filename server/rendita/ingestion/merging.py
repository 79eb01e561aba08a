"""Merges the listings of one property into one set of stated values."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from operator import itemgetter
from typing import Any

from rendita.enums import ConstructionPeriod, EnergyClass, PropertyStatus, RentalMode
from rendita.models.catalogue import StoredSourceRef

# A row of the listings table, by column name.
ListingRow = Mapping[str, Any]

FLAG_COLUMNS = ("under_offer", "needs_renovation", "is_tenanted")
POSITION_COLUMNS = ("lat", "lon", "is_position_approximate")
UNKNOWN_VALUES: dict[str, Any] = {
    "surface_m2": None,
    "rooms": None,
    "bedrooms": None,
    "monthly_rent": None,
    "monthly_charges": None,
    "property_tax": None,
    "sale_restriction": None,
    "energy_class": EnergyClass.UNKNOWN,
    "ghg_class": EnergyClass.UNKNOWN,
    "construction_period": ConstructionPeriod.UNKNOWN,
    "rental_mode": RentalMode.UNKNOWN,
    "photos": [],
}


def merge_listings(listings: Sequence[ListingRow]) -> dict[str, Any]:
    """Merge `listings`, given in join order.

    A flag holds if any listing has it. Any other value comes from the cheapest listing, or else
    from the first that knows it.
    """
    current_listings = _select_current_listings(listings)
    cheapest = min(current_listings, key=itemgetter("price"))
    others = [listing for listing in current_listings if listing is not cheapest]
    values = {
        column: cheapest[column]
        for column in ("type", "price", "city_code", *FLAG_COLUMNS, *POSITION_COLUMNS)
    }
    values |= {column: cheapest[column] for column in UNKNOWN_VALUES}
    for listing in others:
        _fill_missing_values(values, listing)
    is_active = cheapest["expired_at"] is None
    return values | {
        "status": PropertyStatus.ACTIVE if is_active else PropertyStatus.GONE,
        "source_refs": [_build_source_ref(listing) for listing in (cheapest, *others)],
        "first_seen_at": min(listing["first_seen_at"] for listing in listings),
        "last_seen_at": max(listing["last_seen_at"] for listing in current_listings),
    }


def _select_current_listings(listings: Sequence[ListingRow]) -> list[ListingRow]:
    """Return the live listings. A gone property keeps the values of those that expired last."""
    if live_listings := [listing for listing in listings if listing["expired_at"] is None]:
        return live_listings
    last_expiry = max(listing["expired_at"] for listing in listings)
    return [listing for listing in listings if listing["expired_at"] == last_expiry]


def _fill_missing_values(values: dict[str, Any], listing: ListingRow) -> None:
    for column in FLAG_COLUMNS:
        values[column] = values[column] or listing[column]
    for column, unknown_value in UNKNOWN_VALUES.items():
        if values[column] == unknown_value:
            values[column] = listing[column]
    if values["is_position_approximate"] and not listing["is_position_approximate"]:
        values |= {column: listing[column] for column in POSITION_COLUMNS}


def _build_source_ref(listing: ListingRow) -> StoredSourceRef:
    return {
        "platform": listing["platform"],
        "externalId": listing["external_id"],
        "url": listing["url"],
        "lastSeenAt": format_timestamp(listing["last_seen_at"]),
    }


def format_timestamp(moment: datetime) -> str:
    """Use UTC, so that stored JSON does not depend on the connection's time zone."""
    return moment.astimezone(UTC).isoformat(timespec="seconds").replace("+00:00", "Z")
