import pytest

from rendita.ingestion.inventory import SkippedRowError, SkipReason
from rendita.ingestion.municipalities import resolve_city


def test_code_wins_over_postcode_and_name():
    assert resolve_city(" 2a004", "20200", "Bastia").name == "Ajaccio"


@pytest.mark.parametrize("name", ["Afa", "Alata", "Appietto", "Sarrola-Carcopino"])
def test_villages_that_share_a_postcode_stay_distinct(name):
    assert resolve_city(None, "20167", name).name == name


@pytest.mark.parametrize(
    ("postcode", "name", "expected"),
    [
        ("20217", "ST FLORENT", "Saint-Florent"),
        ("20 100", "sartene", "Sartène"),
        ("20220", "Ile Rousse", "L'Île-Rousse"),
        ("20220", "L’Île-Rousse", "L'Île-Rousse"),
        ("20137", "Porto Vecchio centre", "Porto-Vecchio"),
        ("20166", "Porticcio", "Grosseto-Prugna"),
        ("20144", "Ste Lucie de Porto-Vecchio", "Zonza"),
        ("20184", "Ajaccio Cedex 1", "Ajaccio"),
        ("20090", "Aspretto", "Ajaccio"),
    ],
)
def test_free_text_name_is_resolved_with_its_postcode(postcode, name, expected):
    assert resolve_city(None, postcode, name).name == expected


@pytest.mark.parametrize(
    ("code", "postcode", "name", "expected"),
    [
        ("06088", "20000", "Ajaccio", SkipReason.OUTSIDE_CORSICA),
        (None, "18400", "Saint-Florent", SkipReason.OUTSIDE_CORSICA),
        ("2A999", None, None, SkipReason.UNKNOWN_MUNICIPALITY),
        ("20000", None, None, SkipReason.UNKNOWN_MUNICIPALITY),
        (None, "20167", "Le village", SkipReason.UNKNOWN_MUNICIPALITY),
        (None, "20090", "Bastia", SkipReason.UNKNOWN_MUNICIPALITY),
        (None, None, "Ajaccio", SkipReason.UNKNOWN_MUNICIPALITY),
    ],
)
def test_foreign_or_ambiguous_location_is_skipped(code, postcode, name, expected):
    with pytest.raises(SkippedRowError) as error:
        resolve_city(code, postcode, name)

    assert error.value.reason is expected
