from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from jose import jwt

from tests.api.support import authorize, get_error, sign_in


def travel_days(days):
    return time_machine.travel(datetime.now(UTC) + timedelta(days=days))


def test_sign_out_revokes_the_token_at_once(client):
    assert client.post("/auth/logout").status_code == 204
    assert get_error(client.get("/account")) == (401, "unauthenticated")


def test_sign_out_leaves_other_devices_signed_in(verified_client, visitor):
    second_device = authorize(visitor, sign_in(visitor))

    verified_client.post("/auth/logout")

    assert second_device.get("/account").status_code == 200


def test_session_ends_after_90_days_without_use(client):
    with travel_days(91):
        assert get_error(client.get("/account")) == (401, "unauthenticated")


def test_use_extends_a_session(client):
    with travel_days(89):
        client.get("/account")
    with travel_days(170):
        assert client.get("/account").status_code == 200


def test_token_signed_with_another_secret_is_refused(client):
    claims = jwt.get_unverified_claims(client.headers["Authorization"].removeprefix("Bearer "))
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, 'another secret')}"

    assert get_error(client.get("/account")) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "header",
    [b"Bearer", b"Bearer a.b.c", b"Bearer \xe9.\xe9.\xe9", b"Basic YTpi", b"Bearer e30.e30."],
)
def test_malformed_authorization_is_refused(visitor, header):
    response = visitor.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")
