"""Mapping of one Bien'ici advertisement to a raw listing."""

from typing import Any
from urllib.parse import quote

from pydantic import AliasPath, Field

from rendita.enums import PropertyType, RentalMode, SaleRestriction
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.listing_records import RawListing
from rendita.ingestion.sources.categories import (
    PropertyTypeTable,
    get_floor_area,
    resolve_property_type,
)
from rendita.ingestion.sources.payloads import Payload, validate_row

_PROPERTY_TYPES: PropertyTypeTable = {
    "flat": PropertyType.APARTMENT,
    "loft": PropertyType.APARTMENT,
    "house": PropertyType.HOUSE,
    "townhouse": PropertyType.HOUSE,
    "castle": PropertyType.HOUSE,
    "building": PropertyType.BUILDING,
    "shop": PropertyType.COMMERCIAL,
    "premises": PropertyType.COMMERCIAL,
    "office": PropertyType.COMMERCIAL,
    "terrain": SkipReason.BARE_LAND,
    "land": SkipReason.BARE_LAND,
    "parking": SkipReason.PARKING,
}
# Sales have several values of adType ("buy", "prestige", "investment"), so only others are listed.
_SKIPPED_AD_TYPES = {"rent": SkipReason.RENTAL, "businessTakeOver": SkipReason.BUSINESS_TRANSFER}
_CENTROID_RADIUS_METERS = 1000

_Range = list[float | None]


class _Photo(Payload):
    url: str | None = None


class _Advertisement(Payload):
    id: str
    ad_type: str = "buy"
    transaction_type: str = "buy"
    property_type: str
    price: float | _Range | None = None
    surface_area: float | _Range | None = None
    rooms_quantity: int | _Range | None = None
    bedrooms_quantity: int | _Range | None = None
    city: str | None = None
    postal_code: str | None = None
    insee_code: str | None = Field(None, validation_alias=AliasPath("district", "insee_code"))
    lat: float | None = Field(None, validation_alias=AliasPath("blurInfo", "position", "lat"))
    lon: float | None = Field(None, validation_alias=AliasPath("blurInfo", "position", "lon"))
    blur_type: str | None = Field(None, validation_alias=AliasPath("blurInfo", "type"))
    blur_radius: float | None = Field(None, validation_alias=AliasPath("blurInfo", "radius"))
    address_known: bool | None = None
    year_of_construction: int | None = None
    energy_classification: str | None = None
    greenhouse_gaz_classification: str | None = None
    annual_condominium_fees: float | None = None
    property_tax: float | None = None
    is_furnished: bool | None = None
    is_under_compromise: bool | None = None
    is_in_tourism_residence: bool | None = None
    life_annuity_monthly_allowance: float | None = None
    work_to_do: bool | None = None
    on_the_market: bool = Field(True, validation_alias=AliasPath("status", "onTheMarket"))
    photos: list[_Photo] | None = None
    title: str | None = None
    description: str | None = None


def parse_advertisement(document: Any) -> RawListing:
    """Map one element of `realEstateAds`, or raise SkippedRowError."""
    ad = validate_row(_Advertisement, document)
    for kind in (ad.ad_type, ad.transaction_type):
        if kind in _SKIPPED_AD_TYPES:
            raise SkippedRowError(_SKIPPED_AD_TYPES[kind], f"advertisement {ad.id!r}")
    if isinstance(ad.price, list) or isinstance(ad.surface_area, list):
        raise SkippedRowError(SkipReason.PRICE_RANGE, f"advertisement {ad.id!r}")
    if not ad.price:
        raise SkippedRowError(SkipReason.HIDDEN_PRICE, f"advertisement {ad.id!r}")
    title, description = ad.title or "", ad.description or ""
    return RawListing(
        external_id=ad.id,
        url=f"https://www.bienici.com/annonce/{quote(ad.id, safe='')}",
        type=resolve_property_type(_PROPERTY_TYPES, ad.property_type, f"{title}\n{description}"),
        price=ad.price,
        surface_m2=get_floor_area(_PROPERTY_TYPES, ad.property_type, ad.surface_area),
        rooms=None if isinstance(ad.rooms_quantity, list) else ad.rooms_quantity,
        bedrooms=None if isinstance(ad.bedrooms_quantity, list) else ad.bedrooms_quantity,
        city_code=ad.insee_code,
        postcode=ad.postal_code,
        city_name=ad.city,
        lat=ad.lat,
        lon=ad.lon,
        is_position_approximate=_is_at_centroid(ad),
        construction_year=ad.year_of_construction,
        energy_class=ad.energy_classification,
        ghg_class=ad.greenhouse_gaz_classification,
        # Agency software sends 0 and false for a field left blank, so the text still decides.
        monthly_charges=ad.annual_condominium_fees / 12 if ad.annual_condominium_fees else None,
        property_tax=ad.property_tax or None,
        under_offer=ad.is_under_compromise or None,
        needs_renovation=ad.work_to_do or None,
        rental_mode=RentalMode.FURNISHED if ad.is_furnished else None,
        sale_restriction=_get_restriction(ad),
        photos=[photo.url for photo in ad.photos or [] if photo.url],
        title=title,
        description=description,
        is_gone=not ad.on_the_market,
    )


def _is_at_centroid(ad: _Advertisement) -> bool:
    return (
        ad.blur_type == "cityOrArrondissement"
        or ad.address_known is False
        or (ad.blur_radius or 0) >= _CENTROID_RADIUS_METERS
    )


def _get_restriction(ad: _Advertisement) -> SaleRestriction | None:
    if ad.ad_type == "lifeAnnuitySale" or ad.life_annuity_monthly_allowance:
        return SaleRestriction.LIFE_ANNUITY
    return SaleRestriction.MANAGED_RESIDENCE if ad.is_in_tourism_residence else None
