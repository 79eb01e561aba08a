"""Entry point of the text rules."""

from dataclasses import dataclass

from rendita.enums import RentalMode, SaleRestriction
from rendita.ingestion.text import amounts, condition, occupancy, sale_terms
from rendita.ingestion.text.sentences import simplify_text


@dataclass(frozen=True, slots=True)
class TextFacts:
    """What a listing's text asserts. The defaults describe a text that asserts nothing."""

    under_offer: bool = False
    needs_renovation: bool = False
    is_tenanted: bool = False
    rental_mode: RentalMode = RentalMode.UNKNOWN
    sale_restriction: SaleRestriction | None = None
    property_tax: float | None = None
    annual_charges: float | None = None


def extract_facts(text: str) -> TextFacts:
    """Extract the facts from French plain text or HTML."""
    if not text.strip():
        return TextFacts()
    sentences = simplify_text(text)
    return TextFacts(
        under_offer=sale_terms.is_under_offer(sentences),
        needs_renovation=condition.needs_renovation(sentences),
        is_tenanted=occupancy.is_tenanted(sentences),
        rental_mode=occupancy.extract_rental_mode(sentences),
        sale_restriction=sale_terms.extract_sale_restriction(sentences),
        property_tax=amounts.extract_property_tax(sentences),
        annual_charges=amounts.extract_annual_charges(sentences),
    )


def describes_building_on_land(text: str) -> bool:
    """Return whether the text of a plot of land mentions a ruin or an outbuilding on it."""
    return condition.has_building_on_land(simplify_text(text))
