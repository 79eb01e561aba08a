"""Resolution of a listing's municipality from the location that its source states."""

import re
from functools import lru_cache

from rendita.cities.directory import CITY_NAME_BY_LOCALITY, City, load_cities, normalize_name
from rendita.ingestion.inventory import SkippedRowError, SkipReason

_MAINLAND_CITY_CODE = re.compile(r"(?!20)\d{4,5}")
_CORSICAN_POSTCODE_PREFIX = "20"


def resolve_city(code: str | None, postcode: str | None, name: str | None) -> City:
    """Return the municipality with this INSEE code, else with this postcode and name.

    Raises SkippedRowError rather than guess, since most postcodes cover several municipalities.
    """
    if code:
        if city := load_cities().get(code.strip().upper()):
            return city
        if _MAINLAND_CITY_CODE.fullmatch(code):
            raise SkippedRowError(SkipReason.OUTSIDE_CORSICA, f"city code {code}")
    postcode = "".join((postcode or "").split())
    if not postcode:
        detail = f"city code {code!r} is not the INSEE code of a Corsican municipality"
        raise SkippedRowError(SkipReason.UNKNOWN_MUNICIPALITY, detail if code else "no location")
    if not postcode.startswith(_CORSICAN_POSTCODE_PREFIX) or len(postcode) != 5:
        raise SkippedRowError(SkipReason.OUTSIDE_CORSICA, f"postcode {postcode!r}")
    if city := _find_city(postcode, name or ""):
        return city
    detail = f"postcode {postcode!r} and name {name!r} identify no single municipality"
    raise SkippedRowError(SkipReason.UNKNOWN_MUNICIPALITY, detail)


@lru_cache(maxsize=4096)
def _find_city(postcode: str, name: str) -> City | None:
    cities = load_cities().values()
    postcode_cities = [city for city in cities if postcode in city.postcodes]
    # A business (CEDEX) postcode belongs to no municipality, so the name decides alone.
    candidates = {normalize_name(city.name): city for city in postcode_cities or cities}
    candidates |= {
        locality: city
        for locality, city_name in CITY_NAME_BY_LOCALITY.items()
        for city in cities
        if city.name == city_name
    }
    # The longest leading name tolerates a suffix such as a district or "CEDEX".
    words = normalize_name(name).split()
    for word_count in range(len(words), 0, -1):
        if city := candidates.get(" ".join(words[:word_count])):
            return city
    names_other_city = any(normalize_name(city.name).split() == words for city in cities)
    return postcode_cities[0] if len(postcode_cities) == 1 and not names_other_city else None
