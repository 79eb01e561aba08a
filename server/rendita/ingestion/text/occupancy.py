"""Rules for tenants and furniture."""

from rendita.enums import RentalMode
from rendita.ingestion.text.phrases import ADVERB, Phrase

_SOLD = r"(?:vendu|cede|livre|propose)e?s?"
_LET = r"louee?s?"
_SEASONAL = (
    r"(?:(?!annee|\bbail\b)[^,]){0,30}"
    r"\b(?:saisonn|(?:en|a la) saison|airbnb|semaine|nuitee|courte duree|(?:l'|en )ete|estival"
    r"|vacanc|touris)"
)

_SOLD_TENANTED = Phrase(
    ("loue", "occupe", "locataire"),
    rf"(?:{_SOLD}|vente) (?:{ADVERB} |meublee?s? (?:et )?)?"
    rf"(?:{_LET}|occupee?s?|avec (?:(?:un|une|son|sa|ses|le|des) )?locataires?)",
    not_before=r" par (?:le|la|les|son|ses) (?:proprietaire|vendeu)",
)
_SOLD_VACANT = Phrase(
    ("libre", "libere"),
    rf"{_SOLD} (?:{ADVERB} |vide et )?libres?|sera (?:libre|libere)e?s?"
    r"|lib(?:re|ere)e?s? (?:a la (?:vente|signature)|a l'acte|le jour de|de toute? (?:occup|loca)"
    r"[a-z]{2,6})|(?:aujourd'hui|desormais|maintenant) libre",
)
_TENANCY_PHRASES = (
    Phrase(
        ("loue",),
        _LET,
        not_after=r"\b(?:se|je|on|qui|ou|que|sera|seront|etre|ete|facilement|rapidement|vite)"
        rf" (?:{ADVERB} )?$"
        r"|(?<!avec )(?<!et )(?<!\+ )(?<!avec un )\b(?:garage|parking|box|cave|emplacement)s?"
        rf" (?:(?:est|sont|{ADVERB}) ){{0,2}}$",
        not_before=rf"{_SEASONAL}| (?:auparavant|precedemment|par le passe|facilement|pour s)",
    ),
    Phrase(
        ("locataire", "bail", "baux", "loyer", "location", "occupe"),
        r"locataires? (?:(?:[a-z]{2,14},? ){0,3}(?:en place|dans les lieux)|actuel(?:le)?s?)"
        r"|locataires? (?:paie|paye|verse|regle|occupe|s'acquitte)(?:nt)?|avec locataires?"
        r"|(?:genere|rapporte|percoit) (?:deja|actuellement) (?:un|des) loyers?"
        r"|occupee?s? (?:actuellement )?par (?:un|une|des|le|la|son) (?:meme )?"
        r"(?:locataire|etudiante?)s?|occupee?(?=.{0,20}\bloyer)"
        r"|(?:bail|baux) (?:(?!fin|pas|non )[a-z\d'/]{1,14} ){0,4}"
        r"(?:en cours|en place|jusqu'(?:au|en|a)|signe|date du)|objet d'un bail"
        r"|(?:fin|echeance) d[eu] bail(?= ?(?::|en|le|au) )"
        r"|sous (?:contrat de )?bail|loyers? (?:mensuel |annuel )?(?:actuels?|en cours)"
        r"|actuellement en location|location (?:meublee |nue |vide )?en cours",
        not_after=r"\b(?:ancien(?:ne)?|futur)s? $",
        not_before=rf"{_SEASONAL}|(?: [a-z']{{1,10}}){{0,2}} (?:parti|quitte|libere)",
    ),
)

_FURNISHED = r"meublee?s?"
_FURNITURE = r"(?:meubles|mobilier)"
_DWELLING = r"(?:studios?|studette|appartements?|appart|[tf]\d|maison|villa|logements?|duplex)"
_EXPLICITLY_FURNISHED = Phrase(
    ("meuble", "mobilier"),
    rf"(?:{_SOLD}|{_LET}|occupee?s?|bail|{_DWELLING}|(?:le|ce) bien|actuellement en location)"
    rf" (?:(?:{ADVERB}|est|en|vendue?|libre|equipee?|renovee?|et),? ){{0,3}}{_FURNISHED}"
    rf"|{_SOLD} avec (?:tout |tous |l'ensemble d[ue] )?(?:le |les |son |ses )?{_FURNITURE}"
    rf"|{_FURNITURE} (?:est |sont )?(?:inclus|compris)"
    rf"|{_LET} (?:[a-z\d/]{{1,10}} ){{0,6}}en (?:location |lmnp )?meublee?"
    r"|location meublee en cours",
    not_after=r"\b(?:ideale?|parfaite?|transformer|projet|creer|faire) [^,:-]{0,25}$"
    r"|\b(?:cuisine|salle (?:de bains?|d'eau)) (?:avec|et) $",
)
# Without a subject the word describes the dwelling, unless the context is a room, a piece of
# furniture or a letting strategy.
_IMPLICITLY_FURNISHED = Phrase(
    ("meuble",),
    r"meublee?",
    not_after=r"\b(?:cuisine|kitchenette|salle|sdb|sde|terrasse|veranda|cellier|buanderie|wc"
    r"|douche|baignoire|dressing|entree|chambre|sejour|salon|location|louer|loueur|locati[a-z]{1,2}"
    rf"|loyer|lmnp|ideale?)s?\b(?:(?!\b{_DWELLING}\b).){{0,90}}$"
    r"|\b(?:un|le|du|de|en|au|ce|son|avec|grand|petit|beau|semi|partiellement|ou) $"
    r"|\b(?:possibilite|peut|pourr[a-z]{1,5})\b[^,]{0,50}$",
    not_before=r" (?:de|d'|sous|vasque|double|tv|haut|bas|sur mesure|lavabo|evier|a chauss)",
)
_UNFURNISHED = Phrase(
    ("vide", "nu", "meuble", "mobilier"),
    rf"(?:{_SOLD}|{_LET}|bail|actuellement en location)"
    r" (?:en |(?:de|en) location |d'habitation )?"
    rf"(?:vides?|nue?s?(?! pro)|sans (?:les |le )?{_FURNITURE})"
    rf"|(?:non|pas) {_FURNISHED}|{_FURNITURE} (?:non|n'est pas|ne sont pas) (?:inclus|compris)",
    not_after=r"\b(?:cuisine|kitchenette|ideale?|ou)\b[^,]{0,25}$",
)


def is_tenanted(text: str) -> bool:
    """Return whether the buyer takes over a tenant; a holiday let has none."""
    if _SOLD_TENANTED.is_asserted(text):
        return True
    has_tenant = any(phrase.is_asserted(text) for phrase in _TENANCY_PHRASES)
    return has_tenant and not _SOLD_VACANT.is_asserted(text)


def extract_rental_mode(text: str) -> RentalMode:
    if _EXPLICITLY_FURNISHED.is_asserted(text) or _IMPLICITLY_FURNISHED.is_asserted(text):
        return RentalMode.FURNISHED
    if _UNFURNISHED.is_asserted(text) or _EXPLICITLY_FURNISHED.is_denied(text):
        return RentalMode.UNFURNISHED
    return RentalMode.UNKNOWN
