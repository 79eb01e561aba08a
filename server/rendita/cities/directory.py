import csv
import re
import unicodedata
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

DEPARTMENT_NAMES = {"2A": "Corse-du-Sud", "2B": "Haute-Corse"}
ABBREVIATIONS = {"st": "saint", "ste": "sainte"}
# Localities that are better known than the municipality that holds their centre.
CITY_NAME_BY_LOCALITY = {
    "erbalunga": "Brando",
    "folelli": "Penta-di-Casinca",
    "ile rousse": "L'Île-Rousse",
    "macinaggio": "Rogliano",
    "mezzavia": "Ajaccio",
    "miomo": "Santa-Maria-di-Lota",
    "moriani plage": "San-Nicolao",
    "pietranera": "San-Martino-di-Lota",
    "ponte leccia": "Morosaglia",
    "porticcio": "Grosseto-Prugna",
    "sagone": "Vico",
    "sainte lucie de porto vecchio": "Zonza",
    "solenzara": "Sari-Solenzara",
    "tiuccia": "Casaglione",
}


@dataclass(frozen=True)
class City:
    code: str
    name: str
    postcodes: tuple[str, ...]
    department_name: str
    population: int
    lat: float
    lon: float


@cache
def load_cities() -> dict[str, City]:
    """Return the municipalities by INSEE code, most populous first."""
    text = files(__package__).joinpath("municipalities.csv").read_text(encoding="utf-8")
    cities = [
        City(
            code=row["city_code"],
            name=row["name"],
            postcodes=tuple(row["postcodes"].split()),
            department_name=DEPARTMENT_NAMES[row["city_code"][:2]],
            population=int(row["population"]),
            lat=float(row["lat"]),
            lon=float(row["lon"]),
        )
        for row in csv.DictReader(text.splitlines())
    ]
    return {city.code: city for city in sorted(cities, key=lambda city: -city.population)}


def normalize_name(name: str) -> str:
    """Reduce a place name to unaccented lower-case words: "St-Florent" is "saint florent"."""
    decomposed = unicodedata.normalize("NFKD", name.casefold())
    unaccented = "".join(letter for letter in decomposed if not unicodedata.combining(letter))
    return " ".join(ABBREVIATIONS.get(word, word) for word in re.findall(r"[^\W_]+", unaccented))
