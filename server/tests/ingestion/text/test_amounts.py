import pytest

from rendita.ingestion.text.extraction import extract_facts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Taxe foncière : 1\u00a0250\u00a0€", 1250),
        ("Taxe foncière : 1\u202f250,50 €", 1250.5),
        ("TAXE FONCIERE 1.250,00 EUROS", 1250),
        ("Taxe foncière : 845.60€", 845.6),
        ("Taxe foncière : 730", 730),
        ("Taxe foncière de 2020 €", 2020),
        ("Taxe foncière 2024 850 €", 850),
        ("Taxe foncière (2025) : 1 020 €", 1020),
        ("Taxe foncière pour l'année 2025 : 990 €", 990),
        ("La taxe foncière s'élève à seulement 412 €.", 412),
        ("Taxe foncière (ordures ménagères incluses) env. 980 €", 980),
        ("Taxe foncière : 70 €/mois", 840),
        ("Taxe foncière : 900 € dont 150 € d'ordures ménagères", 900),
        ("Taxe foncière : 900 € / Charges : 80 € par mois", 900),
        ("Charges 80 €/mois, taxe foncière 640 €", 640),
        ("Impôts fonciers : 615 €", 615),
        ("Foncier : 560 €", 560),
        ("Taxe foncière (TEOM de 120 € incluse) : 900 €", 900),
        ("Taxe foncière de l'appartement et du garage : 900 €", 900),
        ("TF 2024 : 310 €", 310),
        ("T.F. : 310 €", 310),
        ("Taxe fonc. 475 €", 475),
        ("Comptez 780 € de taxe foncière.", 780),
        ("Seulement 780 €/an de taxe foncière", 780),
        ("<b>Taxe fonci&egrave;re</b> :<br>1 100 &euro;", 1100),
    ],
)
def test_property_tax_is_read_in_euros_a_year(text, expected):
    assert extract_facts(text).property_tax == expected


@pytest.mark.parametrize(
    "text",
    [
        "Taxe foncière 2025",
        "Taxe foncière non communiquée, prix 185 000 €",
        "Faible taxe foncière. 12 000 € de revenus",
        "Faible taxe foncière et loyer de 650 €",
        "Exonération de taxe foncière pendant 2 ans",
        "Taxe foncière en baisse de 15 %",
        "Taxe d'habitation : 700 €",
        "Déficit foncier de 10 700 €",
        "Faible taxe foncière pour ce T3 de 65 m²",
        "Taxe foncière : 1 250 000 €",
    ],
)
def test_other_numbers_are_not_a_property_tax(text):
    assert extract_facts(text).property_tax is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Charges : 85 €/mois", 1020),
        ("Charges de copro. 85€ / mois", 1020),
        ("Charges : 62,50 € environ par mois", 750),
        ("Faibles charges (40 € mensuels)", 480),
        ("Charges de copropriété : 310 € par trimestre", 1240),
        ("Charges 310€/trim.", 1240),
        ("Charges : 310 € tous les 3 mois", 1240),
        ("Charges semestrielles de 500 €", 1000),
        ("Charges : 1 450 € l'an", 1450),
        ("Charges annuelles de copropriété 2024 : 1.450 €", 1450),
        ("Charges de copropriété (24 lots) : 960 €/an", 960),
        ("Charges (eau comprise) : 75 € par mois", 900),
        ("Charges : 75 € (eau comprise) par mois", 900),
        ("Les charges s'élèvent à 1 200 € par an, soit 100 € par mois.", 1200),
        ("Quote-part moyenne du budget prévisionnel : 1 320 €/an", 1320),
        ("Montant annuel des charges courantes : 890 €", 890),
        ("Frais de copropriété : 50 € par mois", 600),
        ("Seulement 45 € de charges mensuelles", 540),
        ("45 €/mois de charges", 540),
        ("900 € de charges de copropriété par an", 900),
        ("Loué 600 € par mois, charges de copropriété 70 € par mois", 840),
        ("Taxe foncière 700 € par an, charges 70 € par mois", 840),
        ("Pas de charges de copropriété", 0),
        ("Aucune charge.", 0),
        ("Quote-part annuelle de charges 720 €", 720),
        ("Charges de copropriété : aucune", 0),
        ("Appel de fonds trimestriel : 300 €", 1200),
        ("Charges annuelles déclarées par le vendeur de 1200 €", 1200),
    ],
)
def test_charges_are_read_in_euros_a_year(text, expected):
    assert extract_facts(text).annual_charges == expected


@pytest.mark.parametrize(
    "text",
    [
        "Charges : 120 €",
        "Taxe foncière 700 € par an, charges 70 €",
        "Loyer de 650 € par mois charges comprises",
        "Loué 600 € + 50 € de charges par mois",
        "Loyer annuel hors charges : 7 200 €",
        "Charges locatives : 30 € par mois",
        "Provision sur charges : 30 € par mois",
        "Honoraires à la charge de l'acquéreur : 9 000 €",
        "Faibles charges, loyer possible de 700 € par mois",
        "Faibles charges, dépenses d'énergie de 600 € par an",
        "Pas de charges excessives",
        "Faibles charges, ravalement voté de 3000 € par an",
        "Charges " + "()" * 60,
        "Honoraires sans charge pour l'acquéreur",
    ],
)
def test_tenant_charges_and_amounts_without_a_period_are_ignored(text):
    assert extract_facts(text).annual_charges is None
