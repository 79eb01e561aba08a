"""A platform's complete inventory as a CSV file with the API's field names."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from rendita.enums import PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import Inventory, SkipReason
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.normalization import build_inventory
from rendita.ingestion.sources.categories import (
    PropertyTypeTable,
    get_floor_area,
    resolve_property_type,
)
from rendita.ingestion.tables.reader import read_table
from rendita.ingestion.tables.rows import Row, normalize_keyword, require_value

REQUIRED_COLUMNS = ("externalId", "type", "price", "cityCode")
OPTIONAL_COLUMNS = (
    "url",
    "surfaceM2",
    "rooms",
    "bedrooms",
    "lat",
    "lon",
    "constructionYear",
    "energyClass",
    "ghgClass",
    "monthlyCharges",
    "propertyTax",
    "monthlyRent",
    "underOffer",
    "needsRenovation",
    "isTenanted",
    "rentalMode",
    "saleRestriction",
    "status",
    "photos",
    "title",
    "description",
)

PHOTO_SEPARATOR_PATTERN = re.compile(r"\s+|[,;|](?=\s*https?://)")
PROPERTY_TYPES: PropertyTypeTable = {
    **{normalize_keyword(member): member for member in PropertyType},
    "appartement": PropertyType.APARTMENT,
    "maison": PropertyType.HOUSE,
    "immeuble": PropertyType.BUILDING,
    "land": SkipReason.BARE_LAND,
    "terrain": SkipReason.BARE_LAND,
    "parking": SkipReason.PARKING,
}
SALE_RESTRICTIONS = {member.value: member for member in SaleRestriction}
RENTAL_MODES = {
    "unfurnished": RentalMode.UNFURNISHED,
    "furnished": RentalMode.FURNISHED,
    "unknown": None,
}
IS_GONE_BY_STATUS = {"active": False, "gone": True, "sold": True, "withdrawn": True}
# A French spreadsheet saves true and false as VRAI and FAUX.
BOOLEANS = {
    "true": True,
    "false": False,
    "yes": True,
    "no": False,
    "1": True,
    "0": False,
    "vrai": True,
    "faux": False,
    "oui": True,
    "non": False,
}


@dataclass(frozen=True)
class ListingCsvSource:
    platform: str
    path: Path

    def read_inventory(self, stored_versions: Mapping[str, str]) -> Inventory:
        rows = read_table(self.path, REQUIRED_COLUMNS, OPTIONAL_COLUMNS)
        return build_inventory(((row.line_number, row) for row in rows), _parse_listing)


def _parse_listing(row: Row) -> RawListing:
    type_code = normalize_keyword(require_value("type", row.get_text("type")))
    title, description = row.get_text("title") or "", row.get_text("description") or ""
    surface_m2 = row.parse_number("surfaceM2", (9, 9000))
    return RawListing(
        external_id=require_value("externalId", row.get_text("externalId")),
        type=resolve_property_type(PROPERTY_TYPES, type_code, f"{title}\n{description}"),
        price=require_value("price", row.parse_number("price", (1000, 1e9))),
        city_code=require_value("cityCode", row.get_text("cityCode")),
        url=row.get_text("url"),
        surface_m2=get_floor_area(PROPERTY_TYPES, type_code, surface_m2),
        rooms=row.parse_integer("rooms", (0, 100)),
        bedrooms=row.parse_integer("bedrooms", (0, 100)),
        lat=row.parse_number("lat", (-90, 90)),
        lon=row.parse_number("lon", (-180, 180)),
        construction_year=row.parse_integer("constructionYear", (1000, 2100)),
        energy_class=row.get_text("energyClass"),
        ghg_class=row.get_text("ghgClass"),
        monthly_charges=row.parse_number("monthlyCharges", (5, 5000)),
        property_tax=row.parse_number("propertyTax", (50, 50_000)),
        monthly_rent=row.parse_number("monthlyRent", (50, 50_000)),
        under_offer=row.parse_keyword("underOffer", BOOLEANS),
        needs_renovation=row.parse_keyword("needsRenovation", BOOLEANS),
        is_tenanted=row.parse_keyword("isTenanted", BOOLEANS),
        rental_mode=row.parse_keyword("rentalMode", RENTAL_MODES),
        sale_restriction=row.parse_keyword("saleRestriction", SALE_RESTRICTIONS),
        is_gone=bool(row.parse_keyword("status", IS_GONE_BY_STATUS)),
        photos=PHOTO_SEPARATOR_PATTERN.split(row.get_text("photos") or ""),
        title=title,
        description=description,
    )
