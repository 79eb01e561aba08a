"""Seeded property tests of the text rules."""

from hypothesis import given
from hypothesis import strategies as st

from rendita.ingestion.text.extraction import TextFacts, extract_facts
from rendita.ingestion.text.sentences import convert_to_ascii

FACT_SENTENCES = [
    "Bien sous compromis",
    "Maison à rénover",
    "Aucun travaux à prévoir",
    "Vendu loué meublé",
    "Vente en nue-propriété",
    "Taxe foncière : 1 250 €",
    "Charges de copropriété : 80 € par mois",
]
NEUTRAL_SENTENCES = [
    "Pas de procédure en cours",
    "Vue mer sans vis-à-vis",
    "Possibilité de stationner",
    "Prix : 250 000 €",
    "3 chambres de 12 m²",
    "Anciennement une école",
]
TOKENS = [*" ".join(FACT_SENTENCES).split(), "<", ">", "&#", "(", ")", "/", ",", ".", "9" * 400]

fact_sentences = st.lists(st.sampled_from(FACT_SENTENCES), unique=True)
thousands_separators = st.sampled_from(["", " ", ".", "\u00a0", "\u202f", "&nbsp;"])
currencies = st.sampled_from(["€", " €", " EUR", " euros", "e"])


def format_amount(amount, separator):
    return f"{amount:,}".replace(",", separator)


@given(st.text() | st.lists(st.sampled_from(TOKENS)).map(" ".join))
def test_any_text_gives_plausible_amounts_or_none(text):
    facts = extract_facts(text)

    for amount in (facts.property_tax, facts.annual_charges):
        assert amount is None or 0 <= amount <= 50_000


@given(
    fact_sentences, st.sampled_from([str.upper, str.title, lambda text: text.replace(" ", "  ")])
)
def test_case_and_spacing_do_not_change_the_facts(sentences, transform):
    text = ". ".join(sentences)

    assert extract_facts(transform(text)) == extract_facts(text)


@given(fact_sentences)
def test_missing_accents_do_not_change_the_facts(sentences):
    text = ". ".join(sentences)

    assert extract_facts(convert_to_ascii(text.replace("€", "EUR"))) == extract_facts(text)


@given(fact_sentences, st.sampled_from([". ", "\n", "<br>", "</p><p>", " ! ", " • "]), st.data())
def test_order_and_neutral_sentences_do_not_change_the_facts(sentences, separator, data):
    shuffled = data.draw(st.permutations(sentences + NEUTRAL_SENTENCES))

    assert extract_facts(separator.join(shuffled)) == extract_facts(". ".join(sentences))


@given(st.integers(10, 50_000), thousands_separators, currencies)
def test_property_tax_round_trips(amount, separator, currency):
    text = f"Taxe foncière : {format_amount(amount, separator)}{currency}."

    assert extract_facts(text).property_tax == amount


@given(
    st.integers(10, 4_000),
    thousands_separators,
    currencies,
    st.sampled_from([("par mois", 12), ("/ trimestre", 4), ("annuels", 1)]),
)
def test_charges_round_trip(amount, separator, currency, period):
    period_text, payments_per_year = period
    text = f"Charges de {format_amount(amount, separator)}{currency} {period_text}"

    assert extract_facts(text).annual_charges == amount * payments_per_year


def test_fact_at_the_end_of_a_very_long_text_is_found():
    text = "Belle vue sur le golfe, " * 50_000 + "sous compromis"

    assert extract_facts(text) == TextFacts(under_offer=True)


def test_oversized_character_reference_is_not_an_error():
    assert extract_facts(f"&#{'9' * 5_000}; Sous offre") == TextFacts(under_offer=True)
