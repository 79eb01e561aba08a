"""Rules for the state and the legal form of a sale."""

from rendita.enums import SaleRestriction
from rendita.ingestion.text.phrases import Phrase

_UNDER_OFFER = Phrase(
    ("sous o", "compromis", "promesse", "accepte", "signe", "en cours", "offre d'achat"),
    r"sous (?:offres?|compromis|promesse|option)|fait l'objet d'une offre d'achat"
    r"|(?:offre|compromis|promesse)(?: d'achat| de vente)?(?: (?:a ete|est|deja|vient d'etre)){0,2}"
    r" (?:acceptee?|signee?|en cours)",
    not_after=r"\b(?:des|lorsque|quand|sous reserve|jusqu'a|apres|une fois)\b[^,:]{0,20}$"
    r"|\b(?:toute|chaque) $",
    not_before=r" de pret|.{0,25}\b(?:frais de notaire|remise|offerts?)\b",
)

# Agencies list these kinds of sale among their services in the footer of ordinary listings.
_AGENCY_SERVICES = (
    r"\b(?:specialis[a-z]{1,4}|experte?s?|expertise|leader|conseill[a-z]{1,4}|nos (?:autres )?"
    r"(?:biens|annonces|offres|services))\b(?:(?!propos|present)[^:]){0,50}$"
    r"|\b(?:location|gestion|syndic|transaction|estimation)s? ?(?:[,/-]|et) ?$"
)
_RESTRICTION_PHRASES = {
    SaleRestriction.LIFE_ANNUITY: Phrase(
        ("viager", "bouquet", "rente mens", "droit d'usage"),
        r"viagere?s?|bouquet(?= ?(?:fai|hai|de|:)? ?:? ?\d[\d .]{3})|droit d'usage et d'habitation"
        r"|bouquet (?:et|\+|sans) rente|rente mensuelle(?= ?(?:de|:)? ?\d)",
        not_after=rf"{_AGENCY_SERVICES}|\busufruit $",
    ),
    SaleRestriction.BARE_OWNERSHIP: Phrase(
        ("nue pro", "nu pro", "usufruit", "demembre"),
        r"nue? propriete|nue pro"
        r"|(?:reserve|conserve|conservant|garde)(?:nt|ra)? (?:d'|l'|son )usufruit"
        r"|usufruit (?:viager|temporaire|reserve|conserve|locatif)|demembrement",
        not_after=_AGENCY_SERVICES,
    ),
    SaleRestriction.DEFERRED_SALE: Phrase(
        ("a terme",),
        r"(?:vente|vendue?|achat|paiement) (?:occupee? |libre )?a terme",
        not_after=_AGENCY_SERVICES,
    ),
    SaleRestriction.AUCTION: Phrase(
        ("enchere", "a prix", "adjudication", "interacti", "offre possible", "36h", "judiciaire"),
        r"encheres?|mise a prix|adjudication|(?:immo|vente(?: notariale)?) interacti(?:f|ve)"
        r"|(?:1ere|premiere) offre possible|36h immo|vente judiciaire",
        not_after=rf"{_AGENCY_SERVICES}|\b(?:acquise?|achetee?s?) (?:aux|par) $",
    ),
}

_MANAGED_RESIDENCE = Phrase(
    ("residence", "ehpad", "bouvard", "lmnp", "hotel", "apparthotel", "garanti", "exploit"),
    r"residences? (?:(?:de|pour|avec) )?(?:services?(?! de)|tourisme|etudiante?s?|seniors?"
    r"|hoteliere|d'affaires|medicalisee"
    r"|geree(?! (?:par|en) (?:un |le )?(?:syndic|copro|benevol)))"
    r"|ehpad|censi bouvard|lmnp gere|appart'? ?hotel"
    r"|loyers? (?:[a-z]{2,10} ){0,2}garantis? par (?:le |l'|un )(?:gestionnaire|exploitant)"
    r"|exploitee? par (?:[a-z&]{1,15} ){1,4}sous bail",
    not_after=r"\b(?:ideale?|parfaite?)(?: pour| en)? (?:une? )?$|\b(?:ancien(?:ne)?|ex) $",
)
_COMMERCIAL_LEASE = Phrase(
    ("commercia",),
    r"bail commercial|baux commerciaux",
    not_after=r"\b(?:local|locaux|murs|boutique|commerce|bureaux|restaurant)\b"
    r"|\b(?:sortie? d[ue]|fin du|ancien) $",
)


def is_under_offer(text: str) -> bool:
    return _UNDER_OFFER.is_asserted(text)


def extract_sale_restriction(text: str) -> SaleRestriction | None:
    """Return the restriction that is mentioned first, since specialists also cite the others."""
    mentions = [
        (mention.index, restriction)
        for restriction, phrase in _RESTRICTION_PHRASES.items()
        for mention in phrase.find_assertions(text)
    ]
    if mentions:
        return min(mentions)[1]
    return SaleRestriction.MANAGED_RESIDENCE if _is_managed_residence(text) else None


def _is_managed_residence(text: str) -> bool:
    if _COMMERCIAL_LEASE.is_denied(text):
        return False
    return _COMMERCIAL_LEASE.is_asserted(text) or any(
        not mention.is_nearby_landmark for mention in _MANAGED_RESIDENCE.find_assertions(text)
    )
