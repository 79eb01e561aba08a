"""Rules for the physical condition of a property."""

from rendita.ingestion.text.phrases import ADVERB, Phrase

# Work on an outbuilding, or to gain space, is the buyer's choice.
_OPTIONAL_WORK = (
    r"\b(?<!maison et )(?:dependances?|annexes?|attenante?s?|(?:studio|t1|t2) independant"
    r"|(?:avec|et|plus|ainsi qu'une?) (?:une? |sa |son )?(?:petite? |ancien(?:ne)? )?"
    r"(?:grange|cabanon|remise|bergerie|caseddu|ruine|four)"
    r"|amenageables?|agrandir|agrandissement|extension|creer|vue sur(?! (?:la )?mer))"
    r"\b(?:(?!maison|villa|appartement|ensemble|le tout)[^,:]){0,30}(?:(?<=attenant), )?$"
)
_COMMON_PARTS = r"(?:copro|parties communes|ravalement|cage d'escalier|ascenseur)"
_ON_COMMON_PARTS = rf" (?:(?:de|dans|sur|pour|en|la|les) |[dl]'){{1,3}}{_COMMON_PARTS}"
_FINISHED = r"(?:(?:realise|effectue|fait|vote|paye|recent|termine|acheve)e?s?|ete|entrepris)\b"
_REQUIRED = (
    r"(?:a (?:prevoir|realiser|faire|effectuer|envisager|entreprendre|programmer|terminer|finir)"
    r"|necessaires?|indispensables?|requise?s?|s'impose(?:nt)?|permettr(?:a|ont|aient)"
    r"|(?:estime|chiffre)e?s? a)"
)
_REQUIRING = (
    r"(?:prevoir|prevoyez|envisager|compter|comptez|necessit[a-z]{1,5}|demand(?:e|ant|era)"
    r"|requier[a-z]{1,3}|besoin|merite(?:ra|rait)?|moyennant|amateurs?"
    r"|(?:faut|faudra|convient|conviendra) (?:de |d')?(?:faire|realiser|effectuer))"
)
_QUANTIFIER = (
    rf"(?:(?:{ADVERB}|de|des|une?|quelques|gros(?:se)?|petits?|importante?s?|nombreux|lourde?s?"
    r"|certains|divers|legers|bonne|serieuse|toutefois|cependant|neanmoins|donc|enveloppe"
    r"|budget(?: pour les?)?|environ|(?<=ment )(?:et|ou)|[\d .]{1,8}k? ?(?:eur|euros)) |d')"
)
_WORKS = (
    r"(?:travaux|renovations?|rehabilitation|restauration|remise (?:en etat|aux normes|a neuf))"
)

# Cosmetic work ("a rafraichir", "peintures a refaire") is not a renovation.
_RENOVATION_PHRASES = (
    Phrase(
        ("renove", "restaure", "rehabilite", "refai", "retaper", "remettre", "revoir"),
        rf"(?:a|faut|faudra|(?:besoin|necessite|prevoir) de) (?:{ADVERB} |finir de )?(?:renover"
        r"|restaurer|rehabiliter|refaire|retaper|revoir|remettre (?:en etat|aux normes|a neuf))"
        rf"|(?:doit|devra|doivent|(?:besoin|merite|necessite) d'|demande a) ?etre (?:{ADVERB} )?"
        r"(?:renove|restaure|rehabilite|refait)e?s?"
        # A common misspelling, which only the subject tells apart from "a renove".
        r"|(?:maison|appartement|villa|studio|[tf]\d|est) a renovee?",
        not_after=rf"{_OPTIONAL_WORK}|\b(?:peintures?|deco|decoration) (?:est |sont )?$",
    ),
    Phrase(
        ("travaux", "renovation", "rehabilitation", "restauration", "remise "),
        rf"(?:travaux,|{_WORKS})(?:(?:, notamment [a-z ]{{1,30}},)? (?!{_COMMON_PARTS}|{_FINISHED}"
        rf"|aucun|sans|rien|ne |n'|pas |plus |evit)[a-z']{{1,20}}){{0,6}} {_REQUIRED}"
        rf"|{_REQUIRING} {_QUANTIFIER}{{0,4}}{_WORKS}"
        r"|avec (?:des )?travaux|potentiel apres (?:travaux|renovation)|apres quelques travaux",
        not_after=_OPTIONAL_WORK,
        not_before=rf"{_ON_COMMON_PARTS}|(?: [a-z']{{1,15}}){{0,3}} {_FINISHED}",
    ),
    # Without a verb, work is still to be done unless the sentence speaks of the past.
    Phrase(
        ("travaux", "projet de"),
        r"(?:quelques|gros|importants|lourds) travaux|projet de (?:renovation|rehabilitation)",
        not_after=rf"{_OPTIONAL_WORK}|\b(?:{_FINISHED}|benefici|objet|subi|suite|fruit|issu|grace)",
        not_before=rf"{_ON_COMMON_PARTS}|.{{0,80}}\b(?:{_FINISHED}|20[012]\d\b)",
    ),
    Phrase(
        ("mauvais", "ruine", "inhabitable", "non habitable", "plateau"),
        r"mauvais etat|en ruines?|(?:inhabitable|non habitable) en l'etat"
        r"|plateaux? (?:bruts?|a amenager)",
        not_after=_OPTIONAL_WORK,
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
