from http import HTTPStatus

from rendita.errors import ApiError, ErrorCode, InvalidRequestError, UnauthenticatedError


class AccountDeletedError(UnauthenticatedError):
    code = ErrorCode.ACCOUNT_DELETED


class InvalidCredentialsError(UnauthenticatedError):
    code = ErrorCode.INVALID_CREDENTIALS


class InvalidIdTokenError(UnauthenticatedError):
    code = ErrorCode.INVALID_ID_TOKEN


class DisclaimerRequiredError(InvalidRequestError):
    code = ErrorCode.DISCLAIMER_REQUIRED


class EmailNotVerifiedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.EMAIL_NOT_VERIFIED


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.EMAIL_TAKEN


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many attempts. Retry in {retry_after_seconds} seconds.")
        self.retry_after_seconds = retry_after_seconds

    def build_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}
