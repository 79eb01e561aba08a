from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from rendita.accounts.passwords import NewPassword, Password
from rendita.edits import TimedEdit
from rendita.models.accounts import AuthProvider, Theme
from rendita.schemas import Schema, UtcDatetime

EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]


class MailRequest(Schema):
    email: EmailAddress


class Registration(Schema):
    email: EmailAddress
    password: NewPassword
    """At most 72 bytes in UTF-8."""
    disclaimer_accepted: bool


class PasswordSignIn(Schema):
    email: EmailAddress
    password: Password


class ProviderSignIn(Schema):
    id_token: str = Field(max_length=8192)
    disclaimer_accepted: bool | None = None
    """Must be true when the sign-in creates an account."""


class AccountUpdate(TimedEdit):
    """An absent field keeps its value. `updatedAt` applies to the theme only."""

    theme: Theme | None = None
    is_onboarded: bool | None = None


class User(Schema):
    id: UUID
    email: str
    auth_provider: AuthProvider
    is_email_verified: bool
    is_onboarded: bool
    theme: Theme
    created_at: UtcDatetime
    disclaimer_accepted_at: UtcDatetime
    updated_at: UtcDatetime
    """When the theme was last edited."""


class AuthSession(Schema):
    token: str
    user: User
