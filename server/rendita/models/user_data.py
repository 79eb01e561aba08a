"""What a user enters in the app. Removing the user removes all of it."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rendita.enums import PropertyType
from rendita.models.accounts import User
from rendita.models.base import Base
from rendita.models.catalogue import Property


class TaxRegime(StrEnum):
    UNFURNISHED = "unfurnished"
    FURNISHED = "furnished"


class DecisionValue(StrEnum):
    """`none` clears a decision. It is stored, or another device would restore the old value."""

    LIKE = "like"
    PASS = "pass"
    NONE = "none"


class UserRecord(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class EditableRecord(UserRecord):
    """A record that devices edit offline, and whose newest edit wins."""

    __abstract__ = True

    updated_at: Mapped[datetime]


class FinancingProfile(EditableRecord):
    __tablename__ = "financing_profiles"

    down_payment: Mapped[float] = mapped_column(default=20_000)
    loan_rate_pct: Mapped[float] = mapped_column(default=3.6)
    term_years: Mapped[int] = mapped_column(default=20)
    insurance_rate_pct: Mapped[float] = mapped_column(default=0.3)
    notary_fees_pct: Mapped[float] = mapped_column(default=8)
    marginal_tax_rate_pct: Mapped[float] = mapped_column(default=30)
    regime: Mapped[TaxRegime] = mapped_column(default=TaxRegime.UNFURNISHED)
    vacancy_months: Mapped[float] = mapped_column(default=1)
    hold_years: Mapped[int] = mapped_column(default=10)
    price_growth_pct: Mapped[float] = mapped_column(default=1)


class SearchArea(EditableRecord):
    __tablename__ = "search_areas"

    city_code: Mapped[str] = mapped_column(default="2A004")  # Ajaccio
    radius_km: Mapped[int] = mapped_column(default=20)
    property_types: Mapped[list[PropertyType]] = mapped_column(
        ARRAY(Property.__table__.c.type.type), default=list(PropertyType)
    )
    hide_under_offer: Mapped[bool] = mapped_column(default=False)
    hide_renovation: Mapped[bool] = mapped_column(default=False)
    max_price: Mapped[int | None]


class Scenario(EditableRecord):
    """The user's overrides of a property's figures. Null keeps the property's own value."""

    __tablename__ = "scenarios"

    property_id: Mapped[UUID] = mapped_column(ForeignKey(Property.id), primary_key=True)
    price_offered: Mapped[float | None]
    monthly_rent: Mapped[float | None]
    renovation_cost: Mapped[float | None]
    monthly_charges: Mapped[float | None]
    property_tax: Mapped[float | None]


class Note(EditableRecord):
    __tablename__ = "notes"

    property_id: Mapped[UUID] = mapped_column(ForeignKey(Property.id), primary_key=True)
    text: Mapped[str]


class Decision(UserRecord):
    __tablename__ = "decisions"
    __table_args__ = (Index(None, "user_id", "revision"),)

    property_id: Mapped[UUID] = mapped_column(ForeignKey(Property.id), primary_key=True)
    value: Mapped[DecisionValue]
    decided_at: Mapped[datetime]
    price_at_decision: Mapped[int | None]
    # Increases with each of the user's stored changes, in commit order.
    revision: Mapped[int] = mapped_column(BigInteger)
