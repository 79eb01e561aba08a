"""Errors that services raise. `rendita.web.error_handlers` turns them into responses."""

from datetime import datetime
from enum import StrEnum
from http import HTTPStatus

from rendita.schemas import Schema


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = "account_deleted"
    CLOCK_SKEW = "clock_skew"
    DISCLAIMER_REQUIRED = "disclaimer_required"
    EMAIL_NOT_VERIFIED = "email_not_verified"
    EMAIL_TAKEN = "email_taken"
    INTERNAL_ERROR = "internal_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_ID_TOKEN = "invalid_id_token"
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    UNAUTHENTICATED = "unauthenticated"


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    server_time: datetime | None = None
    """Present with `clock_skew` only."""


class ApiError(Exception):
    """A refusal that the caller can act on. Subclasses set `status` and `code`."""

    status: HTTPStatus
    code: ErrorCode

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))

    def build_headers(self) -> dict[str, str]:
        return {}


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_REQUEST


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHENTICATED

    def build_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.PAYLOAD_TOO_LARGE


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE
