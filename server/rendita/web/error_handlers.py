"""Gives every failure the body `{code, message}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from rendita.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    InvalidRequestError,
    ServiceUnavailableError,
)

MAX_REPORTED_PROBLEMS = 5
CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(OperationalError)(_handle_database_outage)
    app.exception_handler(PoolTimeoutError)(_handle_database_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)


def _build_response(
    status: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status, headers)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return _build_response(error.status, error.build_body(), error.build_headers())


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected value is left out: it can be a password, or very long.
    problems = [
        f"{'.'.join(map(str, item['loc']))}: {item['msg'].removeprefix('Value error, ')}"
        for item in error.errors()[:MAX_REPORTED_PROBLEMS]
    ]
    return await _handle_api_error(request, InvalidRequestError("; ".join(problems)))


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return _build_response(error.status_code, body, error.headers)


async def _handle_database_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("PostgreSQL is unavailable: %s", str(error).splitlines()[0])
    return await _handle_api_error(request, ServiceUnavailableError("The database is unavailable."))


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal server error.")
    return _build_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
