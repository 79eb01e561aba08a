"""Search for phrases in simplified text, and decide whether the text asserts them.

Every repetition in a pattern is bounded, and so is the context read around a match. The time
is therefore linear in the length of the text.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from rendita.ingestion.text.sentences import find_sentence_spans

_PRECEDING_LENGTH = 100
_FOLLOWING_LENGTH = 160

ADVERB = r"(?:[a-z]{3,12}ment|deja|tout|toute|tous|encore|aussi|bien|toujours|tres)"

# A qualifier reaches a phrase only across these words: "sans gros travaux" is negated, whereas
# "sans ascenseur a renover" is not.
_LINKING_WORDS = (
    rf"(?:(?:{ADVERB}|de|du|des|une?|le|la|les|en|a|au|se|y|sous|pour|est|sont|soit|etre|ete"
    r"|avoir|faire|eu|besoin|gros|grands?|lourds?|petits?|moindres?|autres?|importants?"
    r"|necessaire|prevoir|mettre|vendue?s?|vendre|vente|proposee?|achat|acheter|acquerir"
    r"|acquisition|contrat|obligation|soumise?|liee?|type|frais|travail|\([a-z]{3,12}\)"
    r"|[a-z]{3,20} ou) |[dl]')"
)
_NEGATION = re.compile(
    r"\b(?:aucune?s?|sans|pas|ni|non|nul|zero|0|jamais|rien|absence|hors|libre de|peu"
    r"|inutile|fini|evit[a-z]{1,3}|^ ?plus"
    rf"|n(?:e |')(?:y )?[a-z]{{1,12}} plus) {_LINKING_WORDS}{{0,5}}$"
)
_HYPOTHESIS = (
    r"possibilites?|(?<!visite )possible|peut|peuvent|pourr[a-z]{1,5}|pouvant|pouvez|susceptibles?"
    r"|eventuel[a-z]{0,6}|potentiellement|bientot|serai(?:en)?t|si|une fois|en cas|apres|avant"
    r"|ne soit"
)
_PAST = (
    r"anciennement|precedemment|auparavant|autrefois"
    r"|etai(?:en)?t(?: jusqu'(?:a present|ici|alors))?"
    r"|(?:a|ont) (?:[a-z]{3,9} )?ete(?= loue| occupe)"
)
# The terms of a letting share its status: "etait loue 600 eur en meuble" is not furnished.
_HYPOTHESIS_OR_PAST = re.compile(
    rf"\b(?:{_HYPOTHESIS}|{_PAST}) (?:: )?{_LINKING_WORDS}{{0,5}}(?:lou(?:er|ee?s?) [^,]{{0,60}})?$"
)
# Words after a phrase that withdraw it: "vendu meuble ou non", "sous offre : non".
_RETRACTION = re.compile(
    r" ?[(,:]? ?(?:(?:est|sont|egalement|aussi|de vente|a ete|puis|mais) ){0,2}"
    r"(?:possibles? ?(?:$|[,)]|sur|en|si|avec|selon|pour|moyennant)|envisageable|en option"
    r"|sur demande|si (?:besoin|souhait|vous)|ou (?:non|pas|vide|libre|nu|meuble|loue)"
    r"|annule|caduc|caduque|resilie|expire|tombe|virtuel)"
    r"| ?[:=] ?(?:non|aucun|neant)e?s? ?(?:$|[,/-])"
)
# "proche d'une residence etudiante" describes the neighborhood.
_PROXIMITY = re.compile(
    r"\b(?:proches?|proximite|pres|a cote|face|deux pas|non loin|voisine?|vue sur|minutes?|metres)"
    r"\b(?:(?!\bdans\b|\bau sein\b|\ben\b|\bavec\b)[^,:]){0,40}$"
)


@dataclass(frozen=True, slots=True)
class Mention:
    """One occurrence of a phrase, with the adjacent part of its sentence."""

    index: int
    before: str
    text: str
    after: str

    @property
    def is_negated(self) -> bool:
        return _NEGATION.search(self.before) is not None

    @property
    def is_actual(self) -> bool:
        """False for a possibility, an option or a past state."""
        return not (_HYPOTHESIS_OR_PAST.search(self.before) or _RETRACTION.match(self.after))

    @property
    def is_nearby_landmark(self) -> bool:
        return _PROXIMITY.search(self.before) is not None


class Phrase:
    """A pattern of whole words, with the contexts in which it means something else.

    A word of each match must start with one of `keywords`: only their sentences are searched,
    which is far faster than running the pattern over the whole text. `not_after` is searched in
    the preceding context, and `not_before` is matched at the start of the following context.
    """

    def __init__(
        self,
        keywords: tuple[str, ...],
        pattern: str,
        *,
        not_after: str | None = None,
        not_before: str | None = None,
    ) -> None:
        self._keywords = keywords
        self._pattern = re.compile(rf"\b(?:{pattern})\b")
        self._not_after = re.compile(not_after) if not_after else None
        self._not_before = re.compile(not_before) if not_before else None

    def find_mentions(self, text: str) -> Iterator[Mention]:
        spans: set[tuple[int, int]] = set()
        for keyword in self._keywords:
            if keyword in text:
                spans.update(find_sentence_spans(text, keyword))
        for start, end in sorted(spans):
            for match in self._pattern.finditer(text, start, end):
                before = text[max(start, match.start() - _PRECEDING_LENGTH) : match.start()]
                after = text[match.end() : min(end, match.end() + _FOLLOWING_LENGTH)]
                if self._not_after and self._not_after.search(before):
                    continue
                if self._not_before and self._not_before.match(after):
                    continue
                yield Mention(match.start(), before, match.group(), after)

    def find_assertions(self, text: str) -> Iterator[Mention]:
        """Yield the mentions that state a present fact."""
        for mention in self.find_mentions(text):
            if not mention.is_negated and mention.is_actual:
                yield mention

    def is_asserted(self, text: str) -> bool:
        return any(self.find_assertions(text))

    def is_denied(self, text: str) -> bool:
        return any(mention.is_negated and mention.is_actual for mention in self.find_mentions(text))
