from functools import cache

from rendita.cities.directory import CITY_NAME_BY_LOCALITY, City, load_cities, normalize_name


def search_cities(query: str) -> list[City]:
    """Return the municipalities that match a name, locality, postcode or code, best first."""
    if not query.strip():
        return list(load_cities().values())
    words = normalize_name(query).split()
    if not words:
        return []
    ranked_cities = [
        (rank, city)
        for city in load_cities().values()
        if (rank := _rank_match(city, words)) is not None
    ]
    # The sort is stable, so equal matches stay in order of population.
    return [city for _, city in sorted(ranked_cities, key=lambda match: match[0])]


@cache
def _split_name(name: str) -> list[str]:
    return normalize_name(name).split()


def _rank_match(city: City, query_words: list[str]) -> int | None:
    name_words = _split_name(city.name)
    name, query = "".join(name_words), "".join(query_words)
    terms = [*name_words, *city.postcodes, city.code.lower()]
    matches_best_first = (
        name == query,
        name.startswith(query),
        all(any(term.startswith(word) for term in terms) for word in query_words),
        query in name,
        any(
            city_name == city.name and locality.replace(" ", "").startswith(query)
            for locality, city_name in CITY_NAME_BY_LOCALITY.items()
        ),
    )
    return matches_best_first.index(True) if any(matches_best_first) else None
