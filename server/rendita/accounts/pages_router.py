"""The web pages behind mailed links.

Mail scanners open links, so a GET only shows a form, and the POST consumes the code.
"""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from rendita.accounts import users
from rendita.accounts.codes import consume_code, find_code_owner
from rendita.accounts.dependencies import Limiter, Mailer, Services
from rendita.accounts.errors import RateLimitedError
from rendita.accounts.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH, NewPassword
from rendita.accounts.rate_limits import Action
from rendita.accounts.schemas import MailRequest
from rendita.accounts.templating import render_template
from rendita.models.accounts import CodePurpose
from rendita.web.dependencies import DatabaseSession

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}
NEW_PASSWORD = TypeAdapter(NewPassword)

FormField = Annotated[str, Form()]

router = APIRouter(tags=["pages"], default_response_class=HTMLResponse)


@router.get("/auth/verify-email")
def show_verification_page(session: DatabaseSession, code: str = "") -> HTMLResponse:
    return _render_form(session, code, CodePurpose.VERIFY_EMAIL)


@router.post("/auth/verify-email")
def submit_verification_page(session: DatabaseSession, code: FormField = "") -> HTMLResponse:
    user = consume_code(session, code, CodePurpose.VERIFY_EMAIL)
    if user is None:
        return _render_expired_link(CodePurpose.VERIFY_EMAIL)
    users.verify_email(session, user)
    return _render_page("email_verified")


@router.get("/auth/reset-password")
def show_password_reset_page(session: DatabaseSession, code: str = "") -> HTMLResponse:
    return _render_form(session, code, CodePurpose.RESET_PASSWORD)


@router.post("/auth/reset-password")
def submit_password_reset_page(
    session: DatabaseSession,
    services: Services,
    limiter: Limiter,
    code: FormField = "",
    password: FormField = "",
) -> HTMLResponse:
    try:
        password = NEW_PASSWORD.validate_python(password)
    except ValidationError:
        error = _describe_rejected_password(password)
        return _render_form(session, code, CodePurpose.RESET_PASSWORD, error)
    user = consume_code(session, code, CodePurpose.RESET_PASSWORD)
    if user is None or user.email is None:
        return _render_expired_link(CodePurpose.RESET_PASSWORD)
    users.reset_password(session, user, services.password_hasher.hash(password))
    limiter.reset_attempts(Action.SIGN_IN, user.email)
    return _render_page("password_changed")


@router.get("/account/deletion")
def show_deletion_page(session: DatabaseSession, code: str = "") -> HTMLResponse:
    """Ask for the email address, or with a mailed `code` for the final confirmation."""
    if code:
        return _render_form(session, code, CodePurpose.DELETE_ACCOUNT)
    return _render_page("request_deletion", email="", error=None)


@router.post("/account/deletion")
def submit_deletion_page(
    session: DatabaseSession, mailer: Mailer, code: FormField = "", email: FormField = ""
) -> HTMLResponse:
    """Mail a deletion link to `email`, or delete the account that `code` belongs to."""
    if not code:
        return _request_deletion_link(mailer, email)
    user = consume_code(session, code, CodePurpose.DELETE_ACCOUNT)
    if user is None:
        return _render_expired_link(CodePurpose.DELETE_ACCOUNT)
    users.delete_user(session, user)
    return _render_page("account_deleted")


def _request_deletion_link(mailer: Mailer, email: str) -> HTMLResponse:
    try:
        mailer.request_link(MailRequest(email=email).email, CodePurpose.DELETE_ACCOUNT)
    except ValidationError:
        error = "Enter an email address like name@example.com."
        return _render_page(
            "request_deletion", HTTPStatus.UNPROCESSABLE_ENTITY, email=email, error=error
        )
    except RateLimitedError as limit:
        error = "Too many requests. Check your inbox, or try again in an hour."
        response = _render_page("request_deletion", limit.status, email=email, error=error)
        response.headers.update(limit.build_headers())
        return response
    return _render_page("deletion_requested", email=email)


def _describe_rejected_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        return f"Use at least {MIN_PASSWORD_LENGTH} characters."
    return f"Use at most {MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji."


def _render_form(
    session: Session, code: str, purpose: CodePurpose, error: str | None = None
) -> HTMLResponse:
    user = find_code_owner(session, code, purpose)
    if user is None:
        return _render_expired_link(purpose)
    return _render_page(
        purpose,
        HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK,
        code=code,
        email=user.email,
        error=error,
        min_password_length=MIN_PASSWORD_LENGTH,
    )


def _render_expired_link(purpose: CodePurpose) -> HTMLResponse:
    return _render_page("link_expired", HTTPStatus.BAD_REQUEST, purpose=purpose)


def _render_page(name: str, status: int = HTTPStatus.OK, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(f"{name}.html", **context), status, PAGE_HEADERS)
