from typing import Annotated

from pydantic import AfterValidator, Field

from rendita.cities.directory import load_cities
from rendita.schemas import Page, Schema


def _check_city_code(code: str) -> str:
    if code not in load_cities():
        raise ValueError("must be the INSEE code of a Corsican municipality")
    return code


CityCode = Annotated[str, Field(max_length=5, examples=["2A004"]), AfterValidator(_check_city_code)]


class City(Schema):
    code: str
    name: str
    postcodes: list[str]
    department_name: str
    population: int
    lat: float
    lon: float


class CityPage(Page[City]):
    pass
