"""A listing before and after normalization."""

from collections.abc import Sequence
from dataclasses import dataclass

from rendita.enums import (
    ConstructionPeriod,
    EnergyClass,
    PropertyType,
    RentalMode,
    SaleRestriction,
)


@dataclass(slots=True, kw_only=True)
class RawListing:
    """The unchecked values that a source states. None means that it states nothing."""

    external_id: str
    type: PropertyType
    price: float
    url: str | None = None
    city_code: str | None = None
    postcode: str | None = None
    city_name: str | None = None
    lat: float | None = None
    lon: float | None = None
    is_position_approximate: bool = False
    surface_m2: float | None = None
    rooms: int | None = None
    bedrooms: int | None = None
    construction_year: int | None = None
    construction_period: ConstructionPeriod | None = None
    energy_class: str | None = None
    ghg_class: str | None = None
    monthly_charges: float | None = None
    property_tax: float | None = None
    monthly_rent: float | None = None
    under_offer: bool | None = None
    needs_renovation: bool | None = None
    is_tenanted: bool | None = None
    rental_mode: RentalMode | None = None
    sale_restriction: SaleRestriction | None = None
    photos: Sequence[str] = ()
    title: str = ""
    description: str = ""
    is_gone: bool = False
    source_version: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class ListingRecord:
    """A checked Corsican sale listing, ready to be stored.

    It holds no free text, because descriptions contain agents' names and contact details.
    """

    external_id: str
    type: PropertyType
    price: int
    url: str | None
    city_code: str
    lat: float
    lon: float
    is_position_approximate: bool
    surface_m2: float | None
    rooms: int | None
    bedrooms: int | None
    construction_period: ConstructionPeriod
    energy_class: EnergyClass
    ghg_class: EnergyClass
    monthly_charges: float | None
    property_tax: float | None
    monthly_rent: float | None
    under_offer: bool
    needs_renovation: bool
    is_tenanted: bool
    rental_mode: RentalMode
    sale_restriction: SaleRestriction | None
    photos: tuple[str, ...]
    is_gone: bool
    """The source marks the listing as sold or withdrawn."""
    source_version: str | None
    """Opaque value that changes when the source edits the listing, if the source has one."""
