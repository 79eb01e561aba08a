from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rendita.edits import TimedEdit
from rendita.models.user_data import TaxRegime
from rendita.schemas import Schema, UtcDatetime

# PostgreSQL raises on floating-point underflow, so the score must never meet a value like 1e-320.
Rounded = AfterValidator(lambda value: round(value, 6))


class FinancingTerms(Schema):
    down_payment: Annotated[float, Field(ge=0, le=10_000_000), Rounded]
    loan_rate_pct: Annotated[float, Field(ge=0, le=20), Rounded]
    term_years: int = Field(ge=5, le=30)
    insurance_rate_pct: Annotated[float, Field(ge=0, le=5), Rounded]
    notary_fees_pct: Annotated[float, Field(ge=0, le=20), Rounded]
    marginal_tax_rate_pct: Annotated[float, Field(ge=0, le=75), Rounded]
    regime: TaxRegime
    vacancy_months: Annotated[float, Field(ge=0, le=6), Rounded]
    hold_years: int = Field(ge=1, le=30)
    price_growth_pct: Annotated[float, Field(ge=-10, le=20), Rounded]


class FinancingProfileUpdate(TimedEdit, FinancingTerms):
    pass


class FinancingProfile(FinancingTerms):
    user_id: UUID
    updated_at: UtcDatetime
