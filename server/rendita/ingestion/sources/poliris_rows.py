"""Mapping of one line of a Poliris feed (versions 4.09 to 4.12) to a raw listing."""

from rendita.enums import PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.municipalities import resolve_city
from rendita.ingestion.sources.categories import (
    PropertyTypeTable,
    get_floor_area,
    resolve_property_type,
)
from rendita.ingestion.tables.rows import Header, Row, normalize_keyword, require_value

# One-based, as in the specification. Contact details and private comments are never read.
COLUMN_NUMBERS = {
    "agency": 1,
    "reference": 2,
    "transaction": 3,
    "type": 4,
    "postcode": 5,
    "city": 6,
    "price": 11,
    "surface": 16,
    "rooms": 18,
    "bedrooms": 19,
    "title": 20,
    "description": 21,
    "furnished": 26,
    "construction_year": 27,
    "actual_postcode": 108,
    "actual_city": 109,
    "custom_field": 136,
    "needs_work": 163,
    "technical_id": 175,
    "energy_class": 177,
    "ghg_class": 179,
    "subtype": 181,
    "initial_payment": 185,
    "monthly_annuity": 186,
    "hidden_price": 201,
    "annual_charges": 260,
    "lat": 298,
    "lon": 299,
}
_PHOTO_COLUMN_NUMBERS = (*range(85, 94), *range(164, 175), *range(264, 274))
_SPECIFIED_FIELD_COUNTS = (333, 334)
# Each version of the format only appends columns.
_FIELD_COUNTS = range(328, 400)
_HEADER = Header({name: number - 1 for name, number in COLUMN_NUMBERS.items()}, _FIELD_COUNTS)

_SALE_TRANSACTIONS = ("vente", "ventedeprestige", "produitdinvestissement", "viager")
_SKIPPED_TRANSACTIONS = {
    "location": SkipReason.RENTAL,
    "locationvacances": SkipReason.RENTAL,
    "ventefondsdecommerce": SkipReason.BUSINESS_TRANSFER,
    "cessiondebail": SkipReason.BUSINESS_TRANSFER,
}
_BUSINESS_SUBTYPES = ("fondsdecommerce", "droitaubail", "cessiondedroitaubail")
_PROPERTY_TYPES: PropertyTypeTable = {
    **dict.fromkeys(("appartement", "loftateliersurface"), PropertyType.APARTMENT),
    **dict.fromkeys(
        ("maisonvilla", "maison", "villa", "chateau", "hotelparticulier"), PropertyType.HOUSE
    ),
    **dict.fromkeys(("immeuble", "batiment"), PropertyType.BUILDING),
    **dict.fromkeys(("boutique", "bureaux", "local"), PropertyType.COMMERCIAL),
    "maisonavecterrain": PropertyType.LAND_WITH_BUILDING,
    "terrain": SkipReason.BARE_LAND,
    "parkingbox": SkipReason.PARKING,
    "entreprises": SkipReason.BUSINESS_TRANSFER,
}
_BOOLEANS = {"oui": True, "non": False}
_RENTAL_MODES = {"oui": RentalMode.FURNISHED, "non": RentalMode.UNFURNISHED}
# The format has no status column; La Boîte Immo writes one in the first custom field.
_UNDER_OFFER_STATUSES = ("souscompromis", "sousoffre", "souspromesse")
_SOLD_STATUS = "vendu"
_TYPICAL_PRICES = (1_000, 1e9)


def parse_line(line: str) -> RawListing:
    """Map one line of `Annonces.csv`, or raise SkippedRowError."""
    row = Row(0, _HEADER, _split_fields(line))
    _check_is_public_sale(row)
    type_code = _get_keyword(row, "type")
    title, description = row.get_text("title") or "", row.get_text("description") or ""
    property_type = resolve_property_type(_PROPERTY_TYPES, type_code, f"{title}\n{description}")
    initial_payment = row.parse_number("initial_payment", _TYPICAL_PRICES)
    is_life_annuity = (
        _get_keyword(row, "transaction") == "viager"
        or initial_payment
        or row.parse_number("monthly_annuity", (50, 50_000))
    )
    price = row.parse_number("price", _TYPICAL_PRICES) or initial_payment or None
    rooms = row.parse_integer("rooms", (0, 100))
    bedrooms = row.parse_integer("bedrooms", (0, 100))
    annual_charges = row.parse_number("annual_charges", (50, 50_000))
    status = _get_keyword(row, "custom_field")
    return RawListing(
        external_id=_build_external_id(row),
        url=row.get_text("custom_field"),
        type=property_type,
        price=require_value("price", price),
        surface_m2=get_floor_area(
            _PROPERTY_TYPES, type_code, row.parse_number("surface", (9, 9_000))
        ),
        rooms=rooms,
        # Exporters write 0 for a blank; no bedroom is credible for a studio only.
        bedrooms=bedrooms if bedrooms or rooms == 1 else None,
        monthly_charges=annual_charges / 12 if annual_charges else None,
        city_code=_find_actual_city_code(row),
        postcode=row.get_text("postcode"),
        city_name=row.get_text("city"),
        lat=row.parse_number("lat", (-90, 90)),
        lon=row.parse_number("lon", (-180, 180)),
        construction_year=_parse_year(row),
        energy_class=row.get_text("energy_class"),
        ghg_class=row.get_text("ghg_class"),
        under_offer=status in _UNDER_OFFER_STATUSES or None,
        needs_renovation=_BOOLEANS.get(_get_keyword(row, "needs_work")),
        rental_mode=_RENTAL_MODES.get(_get_keyword(row, "furnished")),
        sale_restriction=SaleRestriction.LIFE_ANNUITY if is_life_annuity else None,
        photos=[url for number in _PHOTO_COLUMN_NUMBERS if (url := row.fields[number - 1])],
        title=title,
        description=description,
        is_gone=status == _SOLD_STATUS,
    )


def _split_fields(line: str) -> list[str]:
    # Values cannot contain a double quote, so a quoted separator is never part of a value.
    content = line.removesuffix("!#").removeprefix('"').removesuffix('"')
    fields = content.split('"!#"', _FIELD_COUNTS.stop)
    if len(fields) not in _SPECIFIED_FIELD_COUNTS:
        # Some values may lack their quotes.
        fields = [field.strip('"') for field in line.split("!#", _FIELD_COUNTS.stop)]
    if len(fields) not in _FIELD_COUNTS:
        detail = f"{len(fields)} fields separated by '!#', where Poliris 4.12 has 334"
        raise SkippedRowError(SkipReason.MALFORMED_ROW, detail)
    return fields


def _get_keyword(row: Row, column: str) -> str:
    return normalize_keyword((row.get_text(column) or "")[:100])


def _check_is_public_sale(row: Row) -> None:
    transaction = _get_keyword(row, "transaction")
    if transaction not in _SALE_TRANSACTIONS:
        reason = _SKIPPED_TRANSACTIONS.get(transaction, SkipReason.UNSUPPORTED_TYPE)
        raise SkippedRowError(reason, f"transaction {transaction!r}")
    if (subtype := _get_keyword(row, "subtype")) in _BUSINESS_SUBTYPES:
        raise SkippedRowError(SkipReason.BUSINESS_TRANSFER, f"subtype {subtype!r}")
    if _get_keyword(row, "hidden_price") == "oui":
        raise SkippedRowError(SkipReason.HIDDEN_PRICE, "the agency asks not to show the price")


def _build_external_id(row: Row) -> str:
    """Identifiers are unique within an agency only, and one feed can hold several agencies."""
    listing_id = row.get_text("technical_id") or row.get_text("reference")
    return f"{row.get_text('agency') or ''}:{require_value('technical_id', listing_id)}"


def _find_actual_city_code(row: Row) -> str | None:
    """An agency may advertise a property under a larger town nearby."""
    try:
        return resolve_city(None, row.get_text("actual_postcode"), row.get_text("actual_city")).code
    except SkippedRowError:
        return None


def _parse_year(row: Row) -> int | None:
    """Agents type free text such as "ancien" here, which must not cost the listing."""
    year = row.get_text("construction_year") or ""
    return int(year) if len(year) == 4 and year.isdecimal() else None
