import pytest

from rendita.ingestion.text.extraction import describes_building_on_land, extract_facts


@pytest.mark.parametrize(
    "text",
    [
        "Maison de village à rénover entièrement",
        "BATISSE EN PIERRE A RESTAURER",
        "T2 à entièrement réhabiliter",
        "Toiture à refaire.",
        "Électricité à remettre aux normes",
        "De gros travaux sont à prévoir.",
        "Des travaux d'électricité et de plomberie seront nécessaires.",
        "Prévoir environ 30 000 € de travaux",
        "Comptez un budget travaux de 40 k€",
        "Ce logement nécessite d'importants travaux.",
        "Une rénovation complète s'impose.",
        "Le bien a besoin d'être rénové.",
        "L'ensemble doit être entièrement refait.",
        "Vendu avec travaux",
        "Fort potentiel après travaux",
        "Joli projet de rénovation au cœur du village",
        "Maison en très mauvais état",
        "Plateau brut de 60 m²",
        "Grange à restaurer sur 800 m²",
        "Appartement avec cave, à rénover",
        "Au 3e sans ascenseur à rénover",
        "Sans vis-à-vis, travaux à prévoir",
        "Pas de procédure en cours et travaux à prévoir",
        "Façade rénovée, intérieur à rénover.",
        "Aucun travaux de copropriété votés, mais le logement est à rénover.",
        "Travaux à prévoir : oui",
        "Prévoir un budget pour les travaux",
        "Bergerie avec vue sur mer à rénover",
        "Maison de village, importants travaux",
        "Des travaux permettront de révéler tout son potentiel",
        "Prévoir rafraîchissement et travaux",
        "Il faudra rénover la cuisine",
        "Maison et dépendances à rénover",
        "Travaux estimés à 40 000 €",
        "Des travaux de rénovation, notamment électriques, sont à prévoir",
        "Maison à rénovée entièrement",
    ],
)
def test_required_work_sets_needs_renovation(text):
    assert extract_facts(text).needs_renovation


@pytest.mark.parametrize(
    "text",
    [
        "Appartement entièrement rénové en 2022",
        "Le propriétaire a rénové la cuisine.",
        "Pas de travaux à prévoir",
        "Pas de gros travaux à envisager",
        "Il n'y a aucuns travaux à faire.",
        "Il n'y a plus de travaux à réaliser.",
        "Zéro travaux à prévoir !",
        "Sans le moindre travaux à prévoir",
        "Ni travaux ni rafraîchissement à prévoir",
        "Aucun frais ni travaux à prévoir",
        "Pas besoin de prévoir de travaux",
        "Aucune rénovation n'est nécessaire.",
        "Rien à refaire",
        "Aucun travail de rénovation à prévoir",
        "Inutile de prévoir des travaux",
        "Pas de procédure ou de travaux à prévoir",
        "Fruit d'un projet de rénovation ambitieux",
        "De gros travaux ont été réalisés en 2021",
        "Vue sur la tour génoise en ruine",
        "Possibilité d'agrandir moyennant travaux",
        "Ce bien n'est pas à rénover.",
        "Ne demande pas de travaux",
        "Travaux à prévoir : aucun",
        "Travaux à prévoir : Non",
        "Vous n'aurez pas de travaux à faire.",
        "Peintures à refaire",
        "Séjour à rafraîchir",
        "Villa récente avec une dépendance à restaurer",
        "Belle maison et sa grange à rénover",
        "Travaux de ravalement à prévoir",
        "Travaux à prévoir dans la copropriété",
        "Vendu avec travaux réalisés en 2023",
        "Tous les travaux nécessaires ont été réalisés.",
        "Local idéal pour restauration rapide",
        "Possibilité de restauration, extraction à prévoir",
    ],
)
def test_negated_finished_or_minor_work_is_no_renovation(text):
    assert not extract_facts(text).needs_renovation


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Terrain de 2 ha avec une bergerie en pierre", True),
        ("Ruine cadastrée sur parcelle arborée", True),
        ("Terrain agricole, cabanon de 18 m²", True),
        ("Terrain plat viabilisé", False),
        ("Terrain nu, sans ruine ni cabanon", False),
        ("Possibilité de construire une bergerie", False),
        ("Terrain proche des ruines du château", False),
    ],
)
def test_land_has_a_building_only_when_one_stands_on_it(text, expected):
    assert describes_building_on_land(text) is expected
