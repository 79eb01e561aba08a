"""Translation of a source's own property and transaction codes."""

from collections.abc import Mapping

from rendita.enums import PropertyType
from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.text.extraction import describes_building_on_land

PropertyTypeTable = Mapping[str, PropertyType | SkipReason]


def resolve_property_type(table: PropertyTypeTable, code: str, text: str) -> PropertyType:
    """Return the type for `code`, or raise SkippedRowError for a kind that we do not list.

    Land is kept when its `text` mentions a ruin or an outbuilding.
    """
    category = table.get(code, SkipReason.UNSUPPORTED_TYPE)
    if category is SkipReason.BARE_LAND and describes_building_on_land(text):
        return PropertyType.LAND_WITH_BUILDING
    if isinstance(category, SkipReason):
        raise SkippedRowError(category, f"property type {code!r}")
    return category


def get_floor_area(table: PropertyTypeTable, code: str, surface_m2: float | None) -> float | None:
    """Return None for land, whose surface is the plot's and would give a false price per m²."""
    return None if table.get(code) is SkipReason.BARE_LAND else surface_m2
