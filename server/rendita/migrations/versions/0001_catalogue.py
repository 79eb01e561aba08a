"""Create the catalogue, market and job tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM, JSONB

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
ENUM_VALUES = {
    "constructionperiod": "pre1949 1949_1974 1975_2000 post2000 unknown",
    "energyclass": "A B C D E F G unknown",
    "propertystatus": "active gone",
    "propertytype": "apartment house land_with_building commercial building",
    "rentsegment": "small_apartment large_apartment house",
    "rentalmode": "unfurnished furnished unknown",
    "runstatus": "succeeded partial failed",
    "salerestriction": (
        "life_annuity bare_ownership deferred_sale managed_residence auction implausible_price"
    ),
}
ENUMS = {
    name: ENUM(*values.split(), name=name, create_type=False)
    for name, values in ENUM_VALUES.items()
}


def upgrade() -> None:
    for enum_type in ENUMS.values():
        enum_type.create(op.get_bind())
    _create_properties()
    _create_listings()
    _create_market_tables()
    _create_job_tables()


def _build_attribute_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("price", sa.Integer, nullable=False),
        sa.Column("under_offer", sa.Boolean, nullable=False),
        sa.Column("needs_renovation", sa.Boolean, nullable=False),
        sa.Column("is_tenanted", sa.Boolean, nullable=False),
        sa.Column("is_position_approximate", sa.Boolean, nullable=False),
        sa.Column("surface_m2", sa.Double),
        sa.Column("monthly_charges", sa.Double),
        sa.Column("property_tax", sa.Double),
        sa.Column("type", ENUMS["propertytype"], nullable=False),
        sa.Column("energy_class", ENUMS["energyclass"], nullable=False),
        sa.Column("sale_restriction", ENUMS["salerestriction"]),
        sa.Column("city_code", sa.Text, nullable=False),
        sa.Column("rooms", sa.Integer),
        sa.Column("bedrooms", sa.Integer),
        sa.Column("ghg_class", ENUMS["energyclass"], nullable=False),
        sa.Column("construction_period", ENUMS["constructionperiod"], nullable=False),
        sa.Column("rental_mode", ENUMS["rentalmode"], nullable=False),
        sa.Column("first_seen_at", TIMESTAMP, nullable=False),
        sa.Column("last_seen_at", TIMESTAMP, nullable=False),
        sa.Column("photos", sa.ARRAY(sa.Text), nullable=False),
    ]


def _create_properties() -> None:
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("status", ENUMS["propertystatus"], nullable=False),
        sa.Column("est_rent_monthly", sa.Double),
        sa.Column("market_gap_pct", sa.Double),
        *_build_attribute_columns(),
        sa.Column("market_median_price_m2", sa.Double),
        sa.Column("market_sample_count", sa.Integer),
        sa.Column("market_period_from", sa.Date),
        sa.Column("market_period_to", sa.Date),
        sa.Column("estimated_fields", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("previous_price", sa.Integer),
        sa.Column("price_history", JSONB, nullable=False),
        sa.Column("source_refs", JSONB, nullable=False),
        sa.Index(
            "ix_properties_stack",
            "lat",
            postgresql_where=sa.text("status = 'active'"),
            postgresql_include=[
                "lon",
                "price",
                "est_rent_monthly",
                "monthly_charges",
                "property_tax",
                "market_gap_pct",
                "id",
                "type",
                "energy_class",
                "under_offer",
                "needs_renovation",
            ],
        ),
    )


def _create_listings() -> None:
    op.create_table(
        "listings",
        sa.Column("platform", sa.Text, primary_key=True),
        sa.Column("external_id", sa.Text, primary_key=True),
        sa.Column(
            "property_id",
            sa.Uuid,
            sa.ForeignKey("properties.id", deferrable=True, initially="DEFERRED"),
            nullable=False,
            index=True,
        ),
        sa.Column("join_index", sa.Integer, nullable=False),
        sa.Column("expired_at", TIMESTAMP),
        *_build_attribute_columns(),
        sa.Column("url", sa.Text),
        sa.Column("monthly_rent", sa.Double),
        sa.Column("source_version", sa.Text),
    )


def _create_market_tables() -> None:
    op.create_table(
        "sales",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("city_code", sa.Text, nullable=False),
        sa.Column("type", ENUMS["propertytype"], nullable=False),
        sa.Column("sold_on", sa.Date, nullable=False, index=True),
        sa.Column("price", sa.Double, nullable=False),
        sa.Column("surface_m2", sa.Double, nullable=False),
        sa.Column("rooms", sa.Integer),
        sa.Column("lat", sa.Double),
        sa.Column("lon", sa.Double),
        sa.Index("ix_sales_city_code_sold_on", "city_code", "sold_on"),
        sa.Index("ix_sales_type_surface_m2", "type", "surface_m2"),
    )
    op.create_table(
        "market_stats",
        sa.Column("city_code", sa.Text, primary_key=True),
        sa.Column("type", ENUMS["propertytype"], primary_key=True),
        sa.Column("median_price_m2", sa.Double, nullable=False),
        sa.Column("sample_count", sa.Integer, nullable=False),
        sa.Column("period_from", sa.Date, nullable=False),
        sa.Column("period_to", sa.Date, nullable=False),
    )
    op.create_table(
        "rent_indicators",
        sa.Column("city_code", sa.Text, primary_key=True),
        sa.Column("segment", ENUMS["rentsegment"], primary_key=True),
        sa.Column("rent_per_m2", sa.Double, nullable=False),
    )
    op.create_table(
        "tax_rates",
        sa.Column("city_code", sa.Text, primary_key=True),
        sa.Column("year", sa.Integer, nullable=False),
        sa.Column("rate_pct", sa.Double, nullable=False),
    )


def _create_job_tables() -> None:
    op.create_table(
        "ingestion_runs",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("status", ENUMS["runstatus"], nullable=False),
        sa.Column("started_at", TIMESTAMP, nullable=False),
        sa.Column("finished_at", TIMESTAMP, nullable=False),
        sa.Column("read_count", sa.Integer, nullable=False),
        sa.Column("created_count", sa.Integer, nullable=False),
        sa.Column("updated_count", sa.Integer, nullable=False),
        sa.Column("merged_count", sa.Integer, nullable=False),
        sa.Column("expired_count", sa.Integer, nullable=False),
        sa.Column("skipped_counts", JSONB, nullable=False),
        sa.Column("error", sa.Text),
        sa.Index("ix_ingestion_runs_source_id", "source", "id"),
    )
    op.create_table(
        "job_schedules",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("due_at", TIMESTAMP, nullable=False),
    )
