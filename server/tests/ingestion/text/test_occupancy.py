import pytest

from rendita.enums import RentalMode
from rendita.ingestion.text.extraction import extract_facts


@pytest.mark.parametrize(
    "text",
    [
        "Maison vendue louée",
        "IDEAL INVESTISSEUR VENDU LOUE",
        "Vendu occupé",
        "Vendu avec son locataire",
        "Studio loué 480 € par mois",
        "Le T3 est loué à l'année.",
        "Déjà loué, rentabilité immédiate",
        "Loué depuis 2019 au même couple",
        "Locataire sérieux actuellement en place",
        "Occupé par une locataire depuis six ans",
        "Bail d'habitation en cours",
        "Bail jusqu'au 30 juin 2028",
        "Loyer actuel : 710 €",
        "Il génère déjà un loyer de 700 €",
        "Le locataire paie 550 € par mois",
        "Le bien fait l'objet d'un bail d'habitation",
        "Fin du bail en juin 2027",
        "Le logement est actuellement occupé, loyer 600 €",
        "Actuellement en location à l'année",
        "T2 avec parking loué 690 €",
        "Sans vis-à-vis, vendu loué",
        "Immeuble vendu loué, sauf un lot libre de toute occupation",
    ],
)
def test_current_lease_sets_is_tenanted(text):
    assert extract_facts(text).is_tenanted


@pytest.mark.parametrize(
    "text",
    [
        "Vendu libre de tout locataire",
        "Le bien n'est pas loué.",
        "Il n'est plus loué depuis mai.",
        "Non loué actuellement",
        "Jamais loué",
        "Le bien peut être habité ou loué",
        "Loué jusqu'en 2023, aujourd'hui libre",
        "Était jusqu'à présent loué 500 €",
        "Pas de locataire en place",
        "Aucun bail en cours",
        "Peut être loué 800 € par mois",
        "Pourrait facilement être loué à un étudiant",
        "Ce type de bien se loue très bien.",
        "Possibilité de le louer 650 €",
        "Il était loué 600 €.",
        "Il a toujours été loué.",
        "Précédemment loué 550 €",
        "Loué auparavant 550 €",
        "Actuellement loué, il sera vendu libre.",
        "Locataire en place jusqu'en mars, libre à la signature",
        "Vendu loué ou libre",
        "Loué en saisonnier 900 € la semaine",
        "Actuellement en location saisonnière",
        "Un garage loué 80 € par mois",
        "Actuellement occupé par les propriétaires",
        "Idéal pour un investissement locatif",
        "Rentabilité de 6 % si loué 700 €",
    ],
)
def test_past_possible_or_ending_lease_is_no_tenancy(text):
    assert not extract_facts(text).is_tenanted


@pytest.mark.parametrize(
    "text",
    [
        "Villa vendue meublée",
        "VENDU ENTIEREMENT MEUBLE ET EQUIPE",
        "Vendu équipé et meublé",
        "Joli F2 meublé vue mer",
        "Deux pièces de 40 m² meublé avec goût",
        "Meublé et équipé, il est prêt à louer.",
        "Cuisine équipée, le tout vendu meublé",
        "Vendu avec son mobilier",
        "Meubles inclus dans le prix",
        "Loué 600 € en meublé",
        "Idéal investisseur studio meublé",
        "Appartements vendus meublés",
    ],
)
def test_furniture_sold_with_the_dwelling_is_furnished(text):
    assert extract_facts(text).rental_mode is RentalMode.FURNISHED


@pytest.mark.parametrize(
    "text",
    [
        "Vendu non meublé",
        "Logement non-meublé",
        "Le bien n'est pas vendu meublé.",
        "Vendu vide",
        "Loué nu 540 €",
        "Trois lots loués en vide",
        "Vendue sans les meubles",
        "Mobilier non inclus",
    ],
)
def test_denied_furniture_is_unfurnished(text):
    assert extract_facts(text).rental_mode is RentalMode.UNFURNISHED


@pytest.mark.parametrize(
    "text",
    [
        "Cuisine meublée et équipée",
        "Une cuisine américaine entièrement meublée",
        "Studio avec kitchenette meublée",
        "Une cuisine bien meublée",
        "Cuisine non meublée",
        "Cuisine avec meubles inclus",
        "Appartement meublé virtuellement",
        "Salle d'eau avec meuble vasque",
        "Un grand meuble de rangement",
        "Immeuble de standing",
        "Idéal location meublée",
        "Parfait pour de la location meublée ou nue",
        "Idéal pour un meublé de tourisme",
        "Éligible au statut de loueur en meublé",
        "Peut être vendu meublé",
        "Possibilité de l'acheter meublé",
        "Vente meublée possible",
        "Vendu meublé ou non",
        "Meublé en option",
        "Pourrait être loué 700 € en meublé",
        "Loyer estimé à 750 € en meublé",
        "Il était loué meublé.",
        "Vendu en nue-propriété",
    ],
)
def test_fittings_and_letting_strategies_leave_the_rental_mode_unknown(text):
    assert extract_facts(text).rental_mode is RentalMode.UNKNOWN
