from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from rendita.models.accounts import MailedCode
from tests.api.support import EMAIL, get_error, get_mailed_code, sign_in

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def reset_code(client, outbox):
    client.post("/auth/password-reset-emails", json={"email": EMAIL})
    return get_mailed_code(outbox)


def verify_email(visitor, code):
    return visitor.post("/auth/verify-email", data={"code": code})


def reset_password(visitor, code, password=NEW_PASSWORD):
    return visitor.post("/auth/reset-password", data={"code": code, "password": password})


def test_registration_mails_a_link_to_the_public_url(client, outbox):
    [mail] = outbox.list_mails(EMAIL)

    assert mail.link.startswith("https://rendita.example.com/auth/verify-email?code=")


def test_opening_the_link_only_asks_for_confirmation(client, visitor, outbox):
    page = visitor.get(outbox.list_mails(EMAIL)[0].link)

    assert "Did you create a Rendita account" in page.text
    assert client.get("/account").json()["isEmailVerified"] is False


def test_page_keeps_its_code_from_caches_and_other_sites(client, visitor, outbox):
    headers = visitor.get(outbox.list_mails(EMAIL)[0].link).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_confirming_allows_sign_in(client, visitor, outbox):
    assert "Email address confirmed" in verify_email(visitor, get_mailed_code(outbox)).text
    assert sign_in(visitor).status_code == 200


def test_code_works_once(verified_client, visitor, outbox):
    response = verify_email(visitor, get_mailed_code(outbox))

    assert response.status_code == 400
    assert "no longer works" in response.text


def test_code_is_stored_hashed(client, outbox, connection):
    assert get_mailed_code(outbox) not in connection.scalar(select(MailedCode.code_hash))


def test_code_serves_one_purpose(client, visitor, outbox):
    assert reset_password(visitor, get_mailed_code(outbox)).status_code == 400


def test_resending_keeps_the_first_link_valid(client, visitor, outbox):
    first_code = get_mailed_code(outbox)

    visitor.post("/auth/verification-emails", json={"email": EMAIL})

    assert get_mailed_code(outbox) != first_code
    assert verify_email(visitor, first_code).status_code == 200


def test_verified_address_gets_no_second_verification_mail(verified_client, outbox):
    verified_client.post("/auth/verification-emails", json={"email": EMAIL})

    assert len(outbox.list_mails(EMAIL)) == 1


@pytest.mark.parametrize("path", ["/auth/verification-emails", "/auth/password-reset-emails"])
def test_unknown_address_is_accepted_and_gets_no_mail(visitor, outbox, path):
    assert visitor.post(path, json={"email": EMAIL}).status_code == 202
    assert outbox.list_mails(EMAIL) == []


def test_reset_replaces_the_password_and_verifies_the_address(visitor, reset_code):
    reset_password(visitor, reset_code)

    assert sign_in(visitor).status_code == 401
    assert sign_in(visitor, password=NEW_PASSWORD).status_code == 200


def test_reset_revokes_all_sessions(client, visitor, reset_code):
    reset_password(visitor, reset_code)

    assert get_error(client.get("/account")) == (401, "unauthenticated")


@pytest.mark.parametrize(("password", "hint"), [("short", "at least 10"), ("é" * 40, "at most 72")])
def test_rejected_password_keeps_the_code(visitor, reset_code, password, hint):
    response = reset_password(visitor, reset_code, password)

    assert response.status_code == 422
    assert hint in response.text
    assert reset_password(visitor, reset_code).status_code == 200


def test_reset_code_expires_after_an_hour(visitor, reset_code):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=61)):
        assert visitor.get("/auth/reset-password", params={"code": reset_code}).status_code == 400
        assert reset_password(visitor, reset_code).status_code == 400
