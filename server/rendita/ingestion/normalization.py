"""The checks and defaults that turn any source's raw listing into a storable record."""

import re
from collections.abc import Callable, Iterable
from typing import TypeVar

from pydantic.alias_generators import to_camel

from rendita.enums import ConstructionPeriod, EnergyClass, PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import Inventory, SkippedRow, SkippedRowError, SkipReason
from rendita.ingestion.listing_records import ListingRecord, RawListing
from rendita.ingestion.municipalities import resolve_city
from rendita.ingestion.text.extraction import TextFacts, extract_facts

Row = TypeVar("Row")
Value = TypeVar("Value")

MINIMUM_PLAUSIBLE_PRICE_PER_M2 = 500
MAXIMUM_EXTERNAL_ID_LENGTH = 200
MAXIMUM_PHOTO_COUNT = 30

_BOUNDS = {
    "price": (1, 1_000_000_000),
    "surface_m2": (1, 1_000_000),
    "rooms": (0, 1_000),
    "bedrooms": (0, 1_000),
    "monthly_charges": (0, 100_000),
    "property_tax": (0, 1_000_000),
    "monthly_rent": (0, 1_000_000),
}
_CORSICA_LATITUDES = (41.3, 43.1)
_CORSICA_LONGITUDES = (8.5, 9.6)
_ENERGY_CLASSES = {energy_class.value: energy_class for energy_class in EnergyClass}
_PERIOD_BY_LAST_YEAR = {
    999: ConstructionPeriod.UNKNOWN,
    1948: ConstructionPeriod.PRE_1949,
    1974: ConstructionPeriod.FROM_1949_TO_1974,
    2000: ConstructionPeriod.FROM_1975_TO_2000,
    2100: ConstructionPeriod.POST_2000,
}
# The host part excludes "@", which would disguise the real host behind a user name.
_WEB_URL = re.compile(r"https?://[\w.:\[\]-]{1,260}(?:[/?#].{0,2000})?", re.IGNORECASE)


def build_inventory(
    numbered_rows: Iterable[tuple[int | None, Row]], parse_row: Callable[[Row], RawListing]
) -> Inventory:
    """Parse and normalize each row. A row that raises SkippedRowError is counted, not fatal."""
    inventory = Inventory()
    seen_ids: set[str] = set()
    for line_number, row in numbered_rows:
        try:
            record = normalize_listing(parse_row(row))
            if record.external_id in seen_ids:
                detail = f"externalId {record.external_id!r} is also on an earlier row"
                raise SkippedRowError(SkipReason.REPEATED_ID, detail)
        except SkippedRowError as error:
            inventory.skipped_rows.append(SkippedRow(line_number, error.reason, error.detail))
        else:
            seen_ids.add(record.external_id)
            inventory.records.append(record)
    return inventory


def normalize_listing(raw: RawListing) -> ListingRecord:
    """Check `raw` and fill what it leaves unstated from its text, or raise SkippedRowError."""
    external_id = _check_external_id(raw.external_id)
    city = resolve_city(raw.city_code, raw.postcode, raw.city_name)
    _check_bounds(raw)
    position = _get_usable_position(raw)
    lat, lon = position or (city.lat, city.lon)
    facts = extract_facts(f"{raw.title}\n{raw.description}")
    text_charges = None if facts.annual_charges is None else facts.annual_charges / 12
    return ListingRecord(
        external_id=external_id,
        type=raw.type,
        price=round(raw.price),
        url=_clean_url(raw.url) if raw.url else None,
        city_code=city.code,
        lat=lat,
        lon=lon,
        is_position_approximate=position is None or raw.is_position_approximate,
        # Exporters write 0 for an unknown surface, room count or rent.
        surface_m2=raw.surface_m2 or None,
        rooms=raw.rooms or None,
        monthly_rent=_round_to_cents(raw.monthly_rent) or None,
        bedrooms=raw.bedrooms,
        construction_period=raw.construction_period or _classify_year(raw.construction_year),
        energy_class=_parse_energy_class(raw.energy_class),
        ghg_class=_parse_energy_class(raw.ghg_class),
        monthly_charges=_round_to_cents(_prefer_stated(raw.monthly_charges, text_charges)),
        property_tax=_round_to_cents(_prefer_stated(raw.property_tax, facts.property_tax)),
        under_offer=_prefer_stated(raw.under_offer, facts.under_offer),
        needs_renovation=_prefer_stated(raw.needs_renovation, facts.needs_renovation),
        is_tenanted=_prefer_stated(raw.is_tenanted, facts.is_tenanted),
        rental_mode=(
            facts.rental_mode if raw.rental_mode in (None, RentalMode.UNKNOWN) else raw.rental_mode
        ),
        sale_restriction=raw.sale_restriction or _infer_restriction(raw, facts),
        photos=_clean_photos(raw.photos),
        is_gone=raw.is_gone,
        source_version=raw.source_version,
    )


def _prefer_stated(stated: Value | None, extracted: Value) -> Value:
    return extracted if stated is None else stated


def _round_to_cents(euros: float | None) -> float | None:
    return None if euros is None else round(euros, 2)


def _check_external_id(external_id: str) -> str:
    external_id = external_id.strip()
    if not external_id:
        raise SkippedRowError(SkipReason.MISSING_VALUE, "externalId is empty")
    if len(external_id) > MAXIMUM_EXTERNAL_ID_LENGTH or not external_id.isprintable():
        detail = f"externalId must be at most {MAXIMUM_EXTERNAL_ID_LENGTH} printable characters"
        raise SkippedRowError(SkipReason.INVALID_VALUE, detail)
    return external_id


def _check_bounds(raw: RawListing) -> None:
    for field_name, (minimum, maximum) in _BOUNDS.items():
        value = getattr(raw, field_name)
        is_unknown = value is None or (value == 0 and field_name == "surface_m2")
        if not is_unknown and not minimum <= value <= maximum:
            detail = f"{to_camel(field_name)} {value} is not between {minimum} and {maximum}"
            raise SkippedRowError(SkipReason.INVALID_VALUE, detail)


def _get_usable_position(raw: RawListing) -> tuple[float, float] | None:
    if raw.lat is None or raw.lon is None:
        return None
    south, north = _CORSICA_LATITUDES
    west, east = _CORSICA_LONGITUDES
    return (raw.lat, raw.lon) if south <= raw.lat <= north and west <= raw.lon <= east else None


def _classify_year(year: int | None) -> ConstructionPeriod:
    for last_year, period in _PERIOD_BY_LAST_YEAR.items():
        if year is not None and year <= last_year:
            return period
    return ConstructionPeriod.UNKNOWN


def _parse_energy_class(text: str | None) -> EnergyClass:
    return _ENERGY_CLASSES.get((text or "").strip().upper(), EnergyClass.UNKNOWN)


def _infer_restriction(raw: RawListing, facts: TextFacts) -> SaleRestriction | None:
    # A commercial lease is the ordinary tenancy of a shop, or of a building that has one.
    is_ordinary_lease = facts.sale_restriction is SaleRestriction.MANAGED_RESIDENCE and (
        raw.type in (PropertyType.COMMERCIAL, PropertyType.BUILDING)
    )
    if facts.sale_restriction and not is_ordinary_lease:
        return facts.sale_restriction
    if raw.surface_m2 and raw.price / raw.surface_m2 < MINIMUM_PLAUSIBLE_PRICE_PER_M2:
        return SaleRestriction.IMPLAUSIBLE_PRICE
    return None


def _clean_url(url: str) -> str | None:
    url = url.strip().replace(" ", "%20")
    return url if url.isprintable() and _WEB_URL.fullmatch(url) else None


def _clean_photos(urls: Iterable[str]) -> tuple[str, ...]:
    distinct_urls = dict.fromkeys(filter(None, map(_clean_url, urls)))
    return tuple(distinct_urls)[:MAXIMUM_PHOTO_COUNT]
