import json
from contextlib import contextmanager

import pytest
from sqlalchemy import make_url, text

from dev.processes import TIMEOUT_SECONDS
from tests.api.support import build_decision, get_error, post_decisions


@pytest.fixture
def stop_database(engine, shared_database_url):
    """As in a restart, connections are dropped and new ones refused, for one database only."""
    name = make_url(shared_database_url).database

    @contextmanager
    def stop_database():
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
            try:
                connection.execute(
                    text(
                        "SELECT pg_terminate_backend(pid, :timeout_ms) FROM pg_stat_activity"
                        " WHERE datname = :name AND backend_type = 'client backend'"
                    ),
                    {"name": name, "timeout_ms": TIMEOUT_SECONDS * 1000},
                )
                yield
            finally:
                connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))

    return stop_database


@pytest.mark.parametrize("path", ["/health", "/profile"])
def test_outage_is_a_503_and_not_a_sign_out(account, first_server, stop_database, path):
    client, _ = account.sign_in_device(first_server)

    with stop_database():
        assert get_error(client.get(path)) == (503, "service_unavailable")


def test_first_request_after_an_outage_succeeds(account, first_server, add_property, stop_database):
    client, _ = account.sign_in_device(first_server)
    decision = build_decision(add_property())
    with stop_database():
        pass

    assert post_decisions(client, decision).status_code == 200


def test_open_socket_is_told_to_catch_up_after_an_outage(account, first_server, stop_database):
    _, event_socket = account.sign_in_device(first_server)
    with stop_database():
        pass

    assert json.loads(event_socket.recv(TIMEOUT_SECONDS)) == {"type": "resync"}
