"""Create the tables of accounts and of what their users enter."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    _create_account_tables()
    _create_preference_tables()
    _create_per_property_tables()


def _build_user_id(**options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid, foreign_key, nullable=False, **options)


def _build_property_id() -> sa.Column[Any]:
    return sa.Column("property_id", sa.Uuid, sa.ForeignKey("properties.id"), primary_key=True)


def _build_required(name: str, column_type: Any) -> sa.Column[Any]:
    return sa.Column(name, column_type, nullable=False)


def _create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        _build_required("is_email_verified", sa.Boolean),
        sa.Column("password_hash", sa.Text),
        sa.Column("provider_subject", sa.Text, unique=True),
        _build_required("is_provider_vouching", sa.Boolean),
        _build_required("theme", sa.Enum("system", "light", "dark", name="theme")),
        _build_required("is_onboarded", sa.Boolean),
        _build_required("decision_revision", sa.BigInteger),
        _build_required("created_at", TIMESTAMP),
        _build_required("disclaimer_accepted_at", TIMESTAMP),
        _build_required("updated_at", TIMESTAMP),
        sa.Column("deleted_at", TIMESTAMP),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        _build_user_id(index=True),
        _build_required("created_at", TIMESTAMP),
        _build_required("last_used_at", TIMESTAMP),
    )
    op.create_table(
        "mailed_codes",
        sa.Column("code_hash", sa.Text, primary_key=True),
        _build_user_id(index=True),
        _build_required(
            "purpose",
            sa.Enum("verify_email", "reset_password", "delete_account", name="codepurpose"),
        ),
        _build_required("expires_at", TIMESTAMP),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text, primary_key=True),
        _build_required("attempt_count", sa.Integer),
        _build_required("expires_at", TIMESTAMP),
    )


def _create_preference_tables() -> None:
    op.create_table(
        "financing_profiles",
        _build_user_id(primary_key=True),
        _build_required("down_payment", sa.Double),
        _build_required("loan_rate_pct", sa.Double),
        _build_required("term_years", sa.Integer),
        _build_required("insurance_rate_pct", sa.Double),
        _build_required("notary_fees_pct", sa.Double),
        _build_required("marginal_tax_rate_pct", sa.Double),
        _build_required("regime", sa.Enum("unfurnished", "furnished", name="taxregime")),
        _build_required("vacancy_months", sa.Double),
        _build_required("hold_years", sa.Integer),
        _build_required("price_growth_pct", sa.Double),
        _build_required("updated_at", TIMESTAMP),
    )
    op.create_table(
        "search_areas",
        _build_user_id(primary_key=True),
        _build_required("city_code", sa.Text),
        _build_required("radius_km", sa.Integer),
        _build_required("property_types", sa.ARRAY(ENUM(name="propertytype", create_type=False))),
        _build_required("hide_under_offer", sa.Boolean),
        _build_required("hide_renovation", sa.Boolean),
        sa.Column("max_price", sa.Integer),
        _build_required("updated_at", TIMESTAMP),
    )


def _create_per_property_tables() -> None:
    op.create_table(
        "decisions",
        _build_user_id(primary_key=True),
        _build_property_id(),
        _build_required("value", sa.Enum("like", "pass", "none", name="decisionvalue")),
        _build_required("decided_at", TIMESTAMP),
        sa.Column("price_at_decision", sa.Integer),
        _build_required("revision", sa.BigInteger),
        sa.Index("ix_decisions_user_id_revision", "user_id", "revision"),
    )
    op.create_table(
        "scenarios",
        _build_user_id(primary_key=True),
        _build_property_id(),
        sa.Column("price_offered", sa.Double),
        sa.Column("monthly_rent", sa.Double),
        sa.Column("renovation_cost", sa.Double),
        sa.Column("monthly_charges", sa.Double),
        sa.Column("property_tax", sa.Double),
        _build_required("updated_at", TIMESTAMP),
    )
    op.create_table(
        "notes",
        _build_user_id(primary_key=True),
        _build_property_id(),
        _build_required("text", sa.Text),
        _build_required("updated_at", TIMESTAMP),
    )
