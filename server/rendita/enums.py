"""Enumerations shared by the database models, the API schemas and the ingestion pipeline."""

from enum import StrEnum


class PropertyType(StrEnum):
    APARTMENT = "apartment"
    HOUSE = "house"
    LAND_WITH_BUILDING = "land_with_building"
    COMMERCIAL = "commercial"
    BUILDING = "building"


class ConstructionPeriod(StrEnum):
    PRE_1949 = "pre1949"
    FROM_1949_TO_1974 = "1949_1974"
    FROM_1975_TO_2000 = "1975_2000"
    POST_2000 = "post2000"
    UNKNOWN = "unknown"


class EnergyClass(StrEnum):
    """A class of the French energy certificate, for energy use or greenhouse gas emissions."""

    A = "A"
    B = "B"
    C = "C"
    D = "D"
    E = "E"
    F = "F"
    G = "G"
    UNKNOWN = "unknown"


class RentalMode(StrEnum):
    UNFURNISHED = "unfurnished"
    FURNISHED = "furnished"
    UNKNOWN = "unknown"


class SaleRestriction(StrEnum):
    """Why the asking price is not the price of a property that the buyer can let freely."""

    LIFE_ANNUITY = "life_annuity"
    BARE_OWNERSHIP = "bare_ownership"
    DEFERRED_SALE = "deferred_sale"
    MANAGED_RESIDENCE = "managed_residence"
    AUCTION = "auction"
    IMPLAUSIBLE_PRICE = "implausible_price"


class PropertyStatus(StrEnum):
    ACTIVE = "active"
    GONE = "gone"


class EstimatedField(StrEnum):
    """A property field that holds an estimate because no listing states it."""

    RENT = "estRentMonthly"
    MONTHLY_CHARGES = "monthlyCharges"
    PROPERTY_TAX = "propertyTax"


class RentSegment(StrEnum):
    SMALL_APARTMENT = "small_apartment"
    LARGE_APARTMENT = "large_apartment"
    HOUSE = "house"


class RunStatus(StrEnum):
    SUCCEEDED = "succeeded"
    PARTIAL = "partial"
    FAILED = "failed"
