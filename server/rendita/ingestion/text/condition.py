"""Rules for the physical condition of a property."""

from rendita.ingestion.text.phrases import ADVERB, Phrase

_OUTBUILDING = (
    r"\b(?:dependances?|annexes?|attenante?s?|(?:studio|t1|t2) independant"
    r"|(?:avec|et|plus|ainsi qu'une?) (?:une? |sa |son )?(?:petite? |ancien(?:ne)? )?"
    r"(?:grange|cabanon|remise|bergerie|caseddu|ruine|four))"
    r"\b(?:(?!maison|villa|appartement|ensemble|le tout)[^,:]){0,30}(?:(?<=attenant), )?$"
)
_COMMON_PARTS = r"(?:copro|parties communes|ravalement|cage d'escalier|ascenseur)"
_REQUIRED = (
    r"(?:a (?:prevoir|realiser|faire|effectuer|envisager|entreprendre|programmer|terminer|finir)"
    r"|necessaires?|indispensables?|requise?s?|s'impose(?:nt)?)"
)
_REQUIRING = (
    r"(?:prevoir|prevoyez|envisager|compter|comptez|necessit[a-z]{1,5}|demand(?:e|ant|era)"
    r"|requier[a-z]{1,3}|besoin|merite(?:ra|rait)?|moyennant)"
)
_QUANTIFIER = (
    rf"(?:(?:{ADVERB}|de|des|une?|quelques|gros(?:se)?|petits?|importante?s?|nombreux|lourde?s?"
    r"|certains|divers|legers|bonne|serieuse|toutefois|cependant|neanmoins|donc|budget"
    r"|enveloppe|environ|[\d .]{1,8}k? ?(?:eur|euros)) |d')"
)
_WORKS = r"(?:travaux|renovations?|rehabilitation|restauration|remise (?:en etat|aux normes))"

# Cosmetic work ("a rafraichir", "peintures a refaire") is not a renovation.
_RENOVATION_PHRASES = (
    Phrase(
        ("renover", "restaurer", "rehabiliter", "refaire", "retaper", "remettre"),
        rf"(?:a|(?:besoin|necessite) de) (?:{ADVERB} |finir de )?"
        r"(?:renover|restaurer|rehabiliter|refaire|retaper|remettre (?:en etat|aux normes|a neuf))",
        not_after=rf"{_OUTBUILDING}|\b(?:peintures?|deco|decoration) (?:est |sont )?$",
    ),
    Phrase(
        ("travaux", "renovation", "rehabilitation", "restauration", "remise "),
        rf"{_WORKS}(?: (?!{_COMMON_PARTS}|aucun|sans|rien|ne |n'|pas |plus |realise|effectue|fait)"
        rf"[a-z']{{1,20}}){{0,6}} {_REQUIRED}"
        rf"|{_REQUIRING} {_QUANTIFIER}{{0,4}}{_WORKS}"
        rf"|besoin d'etre {ADVERB}? ?renovee?|projet de (?:renovation|rehabilitation)"
        rf"|avec {_QUANTIFIER}{{0,2}}travaux|potentiel apres (?:travaux|renovation)",
        not_after=_OUTBUILDING,
        not_before=(
            rf" (?:(?:de|dans|sur|pour|en|la|les) |[dl]'){{1,3}}{_COMMON_PARTS}"
            r"|(?: [a-z']{1,15}){0,3} (?:realise|effectue|fait|vote|paye|recent|termine)e?s?\b"
        ),
    ),
    Phrase(
        ("etre",),
        rf"(?:doit|devra|doivent|(?:besoin|merite|necessite) d'|demande a) ?etre (?:{ADVERB} )?"
        r"(?:renove|restaure|rehabilite|refait)e?s?",
        not_after=_OUTBUILDING,
    ),
    Phrase(
        ("mauvais", "ruine", "habitable en", "plateau"),
        r"mauvais etat|en ruines?|(?:inhabitable|non habitable) en l'etat"
        r"|plateaux? (?:bruts?|a amenager)",
        not_after=_OUTBUILDING,
    ),
)

_BUILDING_ON_LAND = Phrase(
    ("ruine", "bergerie", "cabanon", "casedd", "pagliagh", "grange", "batisse", "maisonnette"),
    r"ruines?|bergeries?|cabanons?|casedd[ui]|pagliaghj?[ui]|granges?|batisses?|maisonnettes?",
    not_after=r"\b(?:construire|construction|edifier|projet|style|type|lieu dit|(?:route|chemin) d)"
    r"[^,]{0,25}$",
)


def needs_renovation(text: str) -> bool:
    return any(phrase.is_asserted(text) for phrase in _RENOVATION_PHRASES)


def has_building_on_land(text: str) -> bool:
    return any(
        not mention.is_nearby_landmark for mention in _BUILDING_ON_LAND.find_assertions(text)
    )
