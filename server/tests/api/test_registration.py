import pytest
from sqlalchemy import select

from rendita.models.accounts import User
from tests.api.support import EMAIL, PASSWORD, authorize, get_error, register, sign_in


def test_registration_opens_a_session(visitor):
    response = register(visitor)

    assert response.status_code == 201
    assert authorize(visitor, response).get("/account").json() == response.json()["user"]


def test_new_user_is_unverified_and_not_onboarded(client):
    user = client.get("/account").json()

    assert (user["email"], user["authProvider"], user["theme"]) == (EMAIL, "password", "system")
    assert (user["isEmailVerified"], user["isOnboarded"]) == (False, False)


def test_password_is_stored_as_a_bcrypt_hash(client, connection):
    assert connection.scalar(select(User.password_hash)).startswith("$2b$")


@pytest.mark.parametrize("email", [EMAIL, "  Investor@Example.COM "])
def test_address_can_register_once(client, visitor, email):
    assert get_error(register(visitor, email)) == (409, "email_taken")


def test_registration_requires_the_disclaimer(visitor):
    assert get_error(register(visitor, disclaimerAccepted=False)) == (422, "disclaimer_required")


@pytest.mark.parametrize("email", ["", "investor", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_address_is_refused(visitor, email):
    response = register(visitor, email)

    assert response.status_code == 422
    assert "body.email" in response.json()["message"]


@pytest.mark.parametrize(
    ("password", "reason"),
    [
        ("123456789", "at least 10"),
        ("x" * 73, "72"),
        ("é" * 37, "72 bytes"),
        ("x" * 9 + "\0", "NUL"),
    ],
)
def test_unusable_password_is_refused_with_the_reason(visitor, password, reason):
    response = register(visitor, password=password)

    assert response.status_code == 422
    assert reason in response.json()["message"]
    assert password not in response.text


def test_sign_in_ignores_the_case_and_padding_of_the_address(verified_client, visitor):
    assert sign_in(visitor, " INVESTOR@example.com").json()["user"]["email"] == EMAIL


def test_sign_in_is_forbidden_until_the_address_is_verified(client, visitor):
    assert get_error(sign_in(visitor)) == (403, "email_not_verified")


@pytest.mark.parametrize(
    ("email", "password"), [(EMAIL, "wrong password"), ("nobody@example.com", PASSWORD)]
)
def test_wrong_credentials_are_refused_alike(client, visitor, email, password):
    assert get_error(sign_in(visitor, email, password)) == (401, "invalid_credentials")


def test_composed_and_decomposed_accents_are_the_same_password(visitor):
    register(visitor, password="r\u00e9sidence secondaire")

    response = sign_in(visitor, password="re\u0301sidence secondaire")

    assert get_error(response) == (403, "email_not_verified")


def test_mail_outage_does_not_fail_a_registration(visitor, replace_services, caplog):
    class FailingSender:
        async def send_message(self, message):
            raise ConnectionRefusedError(message["To"])

    replace_services(mail_sender=FailingSender())

    assert register(visitor).status_code == 201
    assert "ConnectionRefusedError" in caplog.text
    assert EMAIL not in caplog.text
