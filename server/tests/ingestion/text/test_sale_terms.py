import pytest

from rendita.enums import SaleRestriction
from rendita.ingestion.text.extraction import extract_facts


@pytest.mark.parametrize(
    "text",
    [
        "*** SOUS OFFRE *** Villa à Lumio",
        "Bien actuellement sous-compromis",
        "Déjà sous promesse de vente",
        "Compromis signé",
        "Une offre d'achat a été acceptée.",
        "Offre en cours",
        "Compromis de vente en cours de signature",
        "Sans ascenseur - sous offre",
    ],
)
def test_accepted_offer_sets_under_offer(text):
    assert extract_facts(text).under_offer


@pytest.mark.parametrize(
    "text",
    [
        "Le compromis idéal entre mer et montagne",
        "Le séjour offre une vue dégagée.",
        "Le dessous offre un grand garage.",
        "Ce bien n'est plus sous compromis.",
        "Pas encore sous offre",
        "Aucune offre en cours",
        "Toute offre acceptée sera transmise",
        "Remis en vente suite à un compromis signé puis annulé",
        "Il était sous offre, le revoici.",
        "Sous compromis annulé, de nouveau disponible",
        "Visitez-le avant qu'il ne soit sous offre !",
        "Une fois l'offre acceptée, nous vous accompagnons.",
        "Offre en cours : frais de notaire offerts",
        "Sous offre : non",
    ],
)
def test_other_uses_of_offer_words_do_not_set_under_offer(text):
    assert not extract_facts(text).under_offer


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Viager libre sur une tête", SaleRestriction.LIFE_ANNUITY),
        ("Bouquet : 45 000 € et rente de 600 € par mois", SaleRestriction.LIFE_ANNUITY),
        ("Rente viagère indexée", SaleRestriction.LIFE_ANNUITY),
        ("Le vendeur garde un droit d'usage et d'habitation.", SaleRestriction.LIFE_ANNUITY),
        ("Spécialiste du viager, nous vous proposons ce viager.", SaleRestriction.LIFE_ANNUITY),
        ("Cession de la nue propriété", SaleRestriction.BARE_OWNERSHIP),
        ("La venderesse conserve l'usufruit.", SaleRestriction.BARE_OWNERSHIP),
        ("Achat en démembrement sur 15 ans", SaleRestriction.BARE_OWNERSHIP),
        ("Nue-propriété, une alternative au viager", SaleRestriction.BARE_OWNERSHIP),
        ("VENTE A TERME LIBRE sur 10 ans", SaleRestriction.DEFERRED_SALE),
        ("Maison vendue à terme", SaleRestriction.DEFERRED_SALE),
        ("Vente aux enchères publiques", SaleRestriction.AUCTION),
        ("Mise à prix : 60 000 €", SaleRestriction.AUCTION),
        ("Adjudication au tribunal de Bastia", SaleRestriction.AUCTION),
        ("Vente notariale interactive", SaleRestriction.AUCTION),
        ("T2 en résidence de tourisme 4 étoiles", SaleRestriction.MANAGED_RESIDENCE),
        ("Proche plage dans une résidence services seniors", SaleRestriction.MANAGED_RESIDENCE),
        ("Chambre en EHPAD", SaleRestriction.MANAGED_RESIDENCE),
        ("Loyer garanti par le gestionnaire", SaleRestriction.MANAGED_RESIDENCE),
        ("Usufruit viager conservé par le vendeur", SaleRestriction.BARE_OWNERSHIP),
        ("Loyers garantis par bail commercial de 9 ans", SaleRestriction.MANAGED_RESIDENCE),
        ("Bail commercial en résidence", SaleRestriction.MANAGED_RESIDENCE),
    ],
)
def test_restricted_sale_is_recognized(text, expected):
    assert extract_facts(text).sale_restriction is expected


@pytest.mark.parametrize(
    "text",
    [
        "Il ne s'agit pas d'un viager.",
        "Vente classique, pas de viager",
        "Possibilité de vente en viager",
        "Viager possible",
        "Notre agence, spécialiste du viager et de la nue-propriété",
        "Achat, vente, location, viager : contactez-nous",
        "Un bouquet de 3 oliviers",
        "Vendu en pleine propriété",
        "À terme, le grenier pourra être aménagé.",
        "Bien acquis aux enchères en 2010",
        "Idéal résidence secondaire",
        "Résidence gérée par un syndic bénévole",
        "À deux pas d'une résidence étudiante",
        "En résidence de tourisme, libre de tout bail commercial",
        "Ancienne résidence de tourisme",
        "Le bail commercial a été résilié.",
        "Local loué avec un bail commercial 3/6/9",
    ],
)
def test_ordinary_sale_has_no_restriction(text):
    assert extract_facts(text).sale_restriction is None
