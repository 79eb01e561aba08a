from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select

from rendita.accounts.rate_limits import DEFAULT_RATE_LIMITS
from rendita.models.accounts import RateLimitCounter
from tests.api.support import EMAIL, PASSWORD, get_error, get_mailed_code, register, sign_in


@pytest.fixture
def connect_from(app, replace_services):
    """Return a client at an IP address, each of which gets a single attempt."""
    replace_services(
        rate_limits={
            action: replace(limit, attempts_per_ip_address=1)
            for action, limit in DEFAULT_RATE_LIMITS.items()
        }
    )
    return lambda host: TestClient(app, client=(host, 50000))


def fail_sign_ins(visitor, count):
    return [sign_in(visitor, password="wrong password").status_code for _ in range(count)]


def test_eleventh_sign_in_is_refused_even_with_the_right_password(verified_client, visitor):
    assert fail_sign_ins(visitor, 10) == [401] * 10

    response = sign_in(visitor)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_limit_ends_with_its_window(verified_client, visitor):
    fail_sign_ins(visitor, 11)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert sign_in(visitor).status_code == 200


def test_successful_sign_in_clears_the_count(verified_client, visitor):
    fail_sign_ins(visitor, 9)
    sign_in(visitor)

    assert fail_sign_ins(visitor, 2) == [401, 401]


def test_password_reset_lifts_the_limit(client, visitor, outbox):
    fail_sign_ins(visitor, 11)
    visitor.post("/auth/password-reset-emails", json={"email": EMAIL})
    visitor.post(
        "/auth/reset-password", data={"code": get_mailed_code(outbox), "password": PASSWORD}
    )

    assert sign_in(visitor).status_code == 200


def test_address_gets_five_requested_mails_an_hour(client, outbox):
    statuses = [
        client.post("/auth/password-reset-emails", json={"email": EMAIL}).status_code
        for _ in range(6)
    ]

    assert statuses == [202] * 5 + [429]


def test_deletion_page_explains_the_limit(visitor):
    *_, response = (visitor.post("/account/deletion", data={"email": EMAIL}) for _ in range(6))

    assert response.status_code == 429
    assert "try again in an hour" in response.text


def test_office_behind_one_ip_address_can_register(visitor):
    statuses = {
        register(visitor, f"colleague-{index}@example.com").status_code for index in range(30)
    }

    assert statuses == {201}


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 201),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
    ],
)
def test_limit_by_ip_address_applies_to_one_subscriber(
    connect_from, first_host, second_host, expected_status
):
    register(connect_from(first_host), "first@example.com")

    assert register(connect_from(second_host)).status_code == expected_status


def test_counters_hold_only_hashes(visitor, connection):
    sign_in(visitor)

    keys = connection.scalars(select(RateLimitCounter.key_hash)).all()

    assert [len(bytes.fromhex(key)) for key in keys] == [32, 32]
