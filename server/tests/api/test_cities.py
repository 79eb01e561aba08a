import pytest


def search_names(client, query):
    return [city["name"] for city in client.get("/cities", params={"q": query}).json()["items"]]


def test_all_municipalities_are_listed_without_a_query(client):
    cities = client.get("/cities").json()["items"]

    assert len(cities) == 360
    assert (cities[0]["name"], cities[0]["departmentName"]) == ("Ajaccio", "Corse-du-Sud")


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("ile rousse", "L'Île-Rousse"),
        ("L’ÎLE-ROUSSE", "L'Île-Rousse"),
        ("porto vecchio", "Porto-Vecchio"),
        ("portovecchio", "Porto-Vecchio"),
        ("st florent", "Saint-Florent"),
        ("20137", "Porto-Vecchio"),
        ("Bastia 20200", "Bastia"),
        ("2a004", "Ajaccio"),
        ("Porticcio", "Grosseto-Prugna"),
        (" aja", "Ajaccio"),
        ("bastelica", "Bastelica"),
    ],
)
def test_best_match_is_first(client, query, expected_name):
    assert search_names(client, query)[0] == expected_name


@pytest.mark.parametrize("query", ["marseille", "%", "\0"])
def test_unknown_name_matches_nothing(client, query):
    assert search_names(client, query) == []
