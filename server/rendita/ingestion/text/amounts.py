"""Rules for the owner's property tax and co-ownership charges."""

import re
from dataclasses import dataclass

from rendita.ingestion.text.phrases import Mention, Phrase

_MINIMUM_ANNUAL_AMOUNT = 10
_MAXIMUM_ANNUAL_AMOUNT = 50_000

_PAYMENTS_PER_YEAR = {"monthly": 12, "quarterly": 4, "half_yearly": 2, "yearly": 1}
_PERIOD = re.compile(
    r"\b(?:(?P<quarterly>trim(?:estr[a-z]{1,10})?|(?<=/)t|(?:3|trois) mois)"
    r"|(?P<half_yearly>semestr[a-z]{1,10}|(?:6|six) mois)"
    r"|(?P<monthly>mois|mens(?:uel[a-z]{0,6})?|(?<=/)m)"
    r"|(?P<yearly>an|(?<=/)ans|annees?|annuel[a-z]{0,6}))\b"
)
# What can stand between an amount and its period: "75 eur (eau comprise) environ par mois".
_PERIOD_PREFIX = re.compile(
    r"(?: ?(?:\((?![^()]{0,5}(?:an|mois|mens|trim))[^()\d]{1,40}\)|[/(,]|l'|(?:par|p|environ|env"
    r"|ttc|cc|en moyenne|seulement|a|le|au|sur|pour|tous les|chaque)\b)){0,4} ?"
)

_NUMBER = (
    r"(?<![\d/])(?<!\d[.,])(?P<integer>\d{1,3}[ .,']\d{3}|\d{1,6})"
    r"(?:[.,](?P<fraction>\d{1,2}))?(?!\d|[ .,]\d{3}\b)"
)
_CURRENCY = r"(?P<currency> ?(?:euros?|eur|e)\b)"
_YEAR = r"20[12]\d(?:[/-]20[12]\d)?\b(?![.,]\d| ?(?:euros?|eur|e)\b| ?(?:/|par) ?an)"
# An amount that follows one of these words no longer belongs to the label.
_OTHER_SUBJECT = (
    r"\b(?:taxe(?! d'ordures| d'enlevement)|tf|foncier|charges|loyer|loue|prix|honoraire|acquereur"
    r"|habitation|energ|depense|(?<!fonds )travaux|ravalement|revenu|rapport|exoner|vendu\b"
    r"|(?<!du )(?:garage|parking))"
)
# A parenthesis is passed over whole, unless it holds the amount: "faibles charges (40 eur/mois)".
_ASIDE = r"\([^()\d]{0,80}\)|\([^()]{0,80}\)(?= ?(?:[:=\d]|de |est |sont ))"
# The group is atomic, since both its alternatives can consume a parenthesis.
_GAP = rf"(?P<gap>(?>{_ASIDE}|{_YEAR}|(?!{_OTHER_SUBJECT})\D){{0,110}}?)"
_AMOUNT_AFTER_LABEL = re.compile(
    rf"{_GAP}(?!{_YEAR}){_NUMBER}{_CURRENCY}?+"
    r"(?! ?(?:%|m2|ans\b|lots|de (?:charges|taxe|loyer|foncier)))"
)
_AMOUNT_BEFORE_LABEL = re.compile(
    rf"{_NUMBER}{_CURRENCY}?(?P<gap>(?: ?/ ?| par | )(?:[a-z]{{2,13}} ){{0,2}}?)(?:de |d')$"
)
_INTRODUCTION = re.compile(r"\b(?:montant|budget|cout|total|estimation|quote part)[a-z' ]{1,45}$")
# A number without a currency must follow its label closely.
_SHORT_GAP = re.compile(r"(?:[a-z' ]|20\d\d){0,35}[ :=]{1,3}(?:eur )?")

_PROPERTY_TAX = Phrase(
    ("fonc", "tf"),
    r"(?:taxes?|impots?) fonc(?:iere?s?)?|tf|(?<=eur de )foncier"
    r"|foncier(?= ?(?:annuel |20\d\d )?(?:[:=]|de \d|\d))",
    not_after=r"\b(?:deficit|revenus?|hors|charges et(?: de| la)?) $",
)
_CHARGES = Phrase(
    ("charge", "quote part", "frais de copro", "budget prev", "appel"),
    r"charges|charge(?= (?:de copro|annuel|mensuel|trimestr))|quote part|frais de copro[a-z]{0,6}"
    r"|budget previsionnel|appels? de fonds",
    not_after=r"\b(?:hors|honoraires?|a la|aux) $",
    not_before=r" (?:(?:comprises|incluses)(?! (?:l')?eau| chauffage)|vendeur|locati|recuperables"
    r"|locataire|en sus|deductibles|d'electricite|d'eau|de chauffage|et (?:la |de )?taxe)",
)
_NO_CHARGES = Phrase(
    ("charge",),
    r"(?:sans|pas de|aucunes?|zero|ni|absence de) (?:aucune )?charges?"
    r"|charges(?: de copro[a-z]{0,6}| annuelles| mensuelles){0,2} ?: ?(?:aucune|neant|0 ?eur)",
    not_after=r"\b(?:loyer|loue|presque|quasi)",
    not_before=r" (?!de copro|ni |et |a prevoir|a payer|car |mensuelle|annuelle)[a-z]",
)
_TENANCY = re.compile(r"\b(?:loyers?|louee?s?|bail|locataires?|hors charges|hc|provisions?)\b")
_OWNERSHIP = re.compile(r"[^\d]{0,25}(?:copro|annuel|trimestr)")


@dataclass(frozen=True, slots=True)
class _Amount:
    euros: float
    payments_per_year: int | None


def extract_property_tax(text: str) -> float | None:
    """Return the tax in euros a year, which is the period when the text names none."""
    for mention in _PROPERTY_TAX.find_mentions(text):
        amount = _read_amount(mention)
        if amount and _is_plausible(annual_tax := amount.euros * (amount.payments_per_year or 1)):
            return annual_tax
    return None


def extract_annual_charges(text: str) -> float | None:
    """Return the charges in euros a year. An amount without a period is ambiguous and ignored."""
    for mention in _CHARGES.find_mentions(text):
        if _TENANCY.search(mention.before) and not _OWNERSHIP.match(mention.text + mention.after):
            continue
        amount = _read_amount(mention)
        if amount is None:
            continue
        payments_per_year = amount.payments_per_year or _find_leading_period(mention)
        if payments_per_year and _is_plausible(amount.euros * payments_per_year):
            return amount.euros * payments_per_year
    return 0 if _NO_CHARGES.is_asserted(text) else None


def _read_amount(label: Mention) -> _Amount | None:
    if match := _AMOUNT_BEFORE_LABEL.search(label.before):
        following_text = re.sub(r"^ de copro[a-z]{0,6}", "", label.after)
    elif match := _AMOUNT_AFTER_LABEL.match(label.after):
        following_text = label.after[match.end() :]
        if not (match["currency"] or _SHORT_GAP.fullmatch(match["gap"])):
            return None
    else:
        return None
    integer_digits = re.sub(r"\D", "", match["integer"])
    euros = float(f"{integer_digits}.{match['fraction'] or 0}")
    return _Amount(euros, _match_period(following_text) or _find_period(match["gap"]))


def _match_period(text: str) -> int | None:
    prefix = _PERIOD_PREFIX.match(text)
    return _count_payments(_PERIOD.match(text, prefix.end() if prefix else 0))


def _find_leading_period(label: Mention) -> int | None:
    """Read the period of "montant annuel des charges", but not that of a preceding amount."""
    introduction = _INTRODUCTION.search(label.before)
    return _find_period(introduction.group()) if introduction else None


def _find_period(text: str) -> int | None:
    return _count_payments(_PERIOD.search(text))


def _count_payments(period: re.Match[str] | None) -> int | None:
    return _PAYMENTS_PER_YEAR[period.lastgroup] if period and period.lastgroup else None


def _is_plausible(annual_amount: float) -> bool:
    return _MINIMUM_ANNUAL_AMOUNT <= annual_amount <= _MAXIMUM_ANNUAL_AMOUNT
