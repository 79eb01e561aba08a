"""Validation of the JSON that the network sources receive."""

from typing import Any, TypeVar

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from rendita.ingestion.inventory import SkippedRowError, SkipReason, SourceError


class Payload(BaseModel):
    """Declares the fields that we read. All others, contact details included, are dropped."""

    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


PayloadType = TypeVar("PayloadType", bound=Payload)


def validate_page(payload_type: type[PayloadType], document: Any) -> PayloadType:
    """Validate a page of results. A mismatch fails the run, as it is not an empty inventory."""
    try:
        return payload_type.model_validate(document)
    except ValidationError as error:
        raise SourceError(f"unexpected search response: {_describe_error(error)}") from None


def validate_row(payload_type: type[PayloadType], document: Any) -> PayloadType:
    """Validate one listing. A mismatch skips that listing alone."""
    try:
        return payload_type.model_validate(document)
    except ValidationError as error:
        raise SkippedRowError(SkipReason.MALFORMED_ROW, _describe_error(error)) from None


def _describe_error(error: ValidationError) -> str:
    first_error = error.errors()[0]
    return f"{'.'.join(map(str, first_error['loc'])) or 'document'}: {first_error['msg']}"
