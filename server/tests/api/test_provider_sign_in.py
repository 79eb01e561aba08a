from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from rendita.accounts.identity import ProviderIdentity
from tests.api.support import EMAIL, PASSWORD, authorize, get_error, get_mailed_code, sign_in


@pytest.fixture
def sign_in_with_provider(visitor, replace_services):
    def sign_in_with_provider(subject="1", email=EMAIL, is_vouched=True, disclaimer=True):
        identity = ProviderIdentity(subject, email, is_vouched)
        replace_services(id_token_verifier=SimpleNamespace(verify_token=lambda _: identity))
        body = {"idToken": "token", "disclaimerAccepted": disclaimer}
        return visitor.post("/auth/third-party", json=body)

    return sign_in_with_provider


def get_user_id(session_response):
    return session_response.json()["user"]["id"]


def reset_password(visitor, outbox):
    visitor.post("/auth/password-reset-emails", json={"email": EMAIL})
    form = {"code": get_mailed_code(outbox), "password": PASSWORD}
    visitor.post("/auth/reset-password", data=form)


@pytest.mark.parametrize("is_vouched", [True, False])
def test_new_account_is_verified_only_if_the_provider_vouches(sign_in_with_provider, is_vouched):
    user = sign_in_with_provider(is_vouched=is_vouched).json()["user"]

    assert (user["authProvider"], user["isEmailVerified"]) == ("thirdParty", is_vouched)


def test_first_sign_in_requires_the_disclaimer(sign_in_with_provider):
    assert get_error(sign_in_with_provider(disclaimer=None)) == (422, "disclaimer_required")


def test_returning_user_is_found_by_subject(sign_in_with_provider):
    user_id = get_user_id(sign_in_with_provider())

    assert get_user_id(sign_in_with_provider(email="new@example.com", disclaimer=None)) == user_id


def test_invalid_token_is_refused(visitor):
    response = visitor.post("/auth/third-party", json={"idToken": EMAIL})

    assert get_error(response) == (401, "invalid_id_token")


def test_provider_account_has_no_password(sign_in_with_provider, visitor):
    sign_in_with_provider()

    assert get_error(sign_in(visitor, password="")) == (401, "invalid_credentials")


def test_linking_a_verified_account_keeps_its_password(
    verified_client, visitor, sign_in_with_provider
):
    assert get_user_id(sign_in_with_provider()) == get_user_id(sign_in(visitor))


def test_linking_an_unverified_account_revokes_its_password_and_sessions(
    client, visitor, sign_in_with_provider
):
    assert sign_in_with_provider().status_code == 200
    assert client.get("/account").status_code == 401
    assert sign_in(visitor).status_code == 401


def test_unvouched_identity_is_not_linked(verified_client, sign_in_with_provider):
    assert get_error(sign_in_with_provider(is_vouched=False)) == (409, "email_taken")


def test_reassigned_address_does_not_open_the_former_holders_account(sign_in_with_provider):
    sign_in_with_provider(subject="former holder")

    assert get_error(sign_in_with_provider(subject="new holder")) == (409, "email_taken")


def test_vouched_identity_displaces_an_unvouched_one(app, sign_in_with_provider):
    impostor = authorize(TestClient(app), sign_in_with_provider("impostor", is_vouched=False))

    sign_in_with_provider("owner")

    assert impostor.get("/account").status_code == 401
    assert sign_in_with_provider("impostor", is_vouched=False).status_code == 409


@pytest.mark.parametrize(("is_vouched", "expected_status"), [(True, 200), (False, 409)])
def test_reset_unlinks_only_a_provider_that_did_not_vouch(
    visitor, outbox, sign_in_with_provider, is_vouched, expected_status
):
    sign_in_with_provider(is_vouched=is_vouched)

    reset_password(visitor, outbox)

    assert sign_in_with_provider(is_vouched=is_vouched).status_code == expected_status
