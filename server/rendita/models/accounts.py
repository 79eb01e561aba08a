"""Users, their credentials and the guards on them."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rendita.models.base import Base


class Theme(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class AuthProvider(StrEnum):
    PASSWORD = "password"
    THIRD_PARTY = "thirdParty"


class CodePurpose(StrEnum):
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"
    DELETE_ACCOUNT = "delete_account"


class User(Base):
    """An account. Deletion nulls the email address and credentials; the sweep removes the row."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    provider_subject: Mapped[str | None] = mapped_column(unique=True)
    # Whether the provider guarantees that the holder of `provider_subject` owns `email`.
    is_provider_vouching: Mapped[bool] = mapped_column(default=False)
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    # The last revision number given to one of the user's decisions.
    decision_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]
    disclaimer_accepted_at: Mapped[datetime]
    # When `theme` was last edited, by the clock of the editing device.
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def auth_provider(self) -> AuthProvider:
        return AuthProvider.PASSWORD if self.password_hash else AuthProvider.THIRD_PARTY


class UserSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class MailedCode(Base):
    """The hash of a single-use code that was mailed in a link."""

    __tablename__ = "mailed_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    purpose: Mapped[CodePurpose]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """Attempts in a fixed window. The key is a keyed hash, so it names no address."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
