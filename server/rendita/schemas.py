"""Building blocks of the request and response schemas."""

from datetime import UTC
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MAX_PRICE = 1_000_000_000

ItemT = TypeVar("ItemT")


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("must not contain a NUL character")
    return text


RejectNul = AfterValidator(_reject_nul)
"""For text bound for PostgreSQL or bcrypt, neither of which accepts NUL."""

UtcDatetime = Annotated[AwareDatetime, AfterValidator(lambda time: time.astimezone(UTC))]


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
