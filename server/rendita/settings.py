"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Any

from pydantic import (
    AnyHttpUrl,
    AnyUrl,
    BeforeValidator,
    Field,
    NameEmail,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from rendita.feeds.tokens import FeedTokens

MIN_DISTINCT_SECRET_CHARACTERS = 8


def _split_commas(value: Any) -> Any:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class EnvironmentSettings(BaseSettings):
    """Base of all settings. Values stay out of validation errors, since some are secrets."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    """All that migrations and imports need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    @field_validator("database_url")
    @classmethod
    def reject_malformed_url(cls, url: str) -> str:
        try:
            make_url(url)
        except (ArgumentError, ValueError):
            # The parser's message can quote part of the password.
            raise ValueError("must look like postgresql://user:password@host:port/name") from None
        return url


class ApiSettings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    public_url: AnyHttpUrl
    cors_origins: CommaSeparated = []
    feed_tokens: FeedTokens = {}

    @field_validator("session_secret")
    @classmethod
    def reject_repetitive_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("too repetitive; generate one with `openssl rand -hex 32`")
        return secret

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(ApiSettings):
    """Adds the outside services that the development server replaces with stand-ins."""

    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: NameEmail
    google_client_ids: CommaSeparated = []
    trusted_proxies: CommaSeparated = []

    @field_validator("smtp_url")
    @classmethod
    def reject_unencrypted_credentials(cls, url: AnyUrl) -> AnyUrl:
        if url.scheme == "smtp" and (url.username or url.password):
            raise ValueError("credentials require the smtp+starttls:// or smtps:// scheme")
        return url
