from typing import Annotated

from fastapi import APIRouter, Query

from rendita.accounts.dependencies import CurrentPrincipal
from rendita.cities.schemas import City, CityPage
from rendita.cities.search import search_cities

router = APIRouter(tags=["cities"])


@router.get("/cities")
def list_cities(
    _principal: CurrentPrincipal, q: Annotated[str, Query(max_length=100)] = ""
) -> CityPage:
    """Search by name or postcode, ignoring accents, case and hyphens. Without `q`, list all."""
    cities = [City.model_validate(city) for city in search_cities(q)]
    return CityPage(items=cities, next_cursor=None)
