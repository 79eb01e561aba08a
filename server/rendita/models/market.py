"""Open data about the market: notarised sales, their statistics, rents and tax rates."""

from datetime import date

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from rendita.enums import PropertyType, RentSegment
from rendita.models.base import Base


class Sale(Base):
    """A notarised sale of a single property. Its licence forbids storing an address or parcel."""

    __tablename__ = "sales"
    __table_args__ = (
        Index("ix_sales_city_code_sold_on", "city_code", "sold_on"),
        Index("ix_sales_type_surface_m2", "type", "surface_m2"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    city_code: Mapped[str]
    type: Mapped[PropertyType]
    sold_on: Mapped[date] = mapped_column(index=True)
    price: Mapped[float]
    surface_m2: Mapped[float]
    rooms: Mapped[int | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]


class MarketStat(Base):
    """The median price per square metre. A row exists only if its period holds a sale."""

    __tablename__ = "market_stats"

    city_code: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[PropertyType] = mapped_column(primary_key=True)
    median_price_m2: Mapped[float]
    sample_count: Mapped[int]
    period_from: Mapped[date]
    period_to: Mapped[date]


class RentIndicator(Base):
    """The monthly asking rent, charges included, of a segment's reference property."""

    __tablename__ = "rent_indicators"

    city_code: Mapped[str] = mapped_column(primary_key=True)
    segment: Mapped[RentSegment] = mapped_column(primary_key=True)
    rent_per_m2: Mapped[float]


class TaxRate(Base):
    """A municipality's overall property-tax rate in the latest year imported."""

    __tablename__ = "tax_rates"

    city_code: Mapped[str] = mapped_column(primary_key=True)
    year: Mapped[int]
    rate_pct: Mapped[float]
