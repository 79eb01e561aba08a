from contextlib import ExitStack
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.databases import create_temporary_database
from dev.processes import run_api_server
from rendita.database import create_database_engine
from rendita.models.accounts import User
from tests.api.support import insert_property, register, sign_in


class Account:
    """A verified account, which can sign in on several devices."""

    def __init__(self, server, engine, resources):
        self.email = f"{uuid4().hex}@example.com"
        self._resources = resources
        with server.create_client() as client:
            register(client, self.email).raise_for_status()
        with engine.begin() as connection:
            connection.execute(update(User).values(is_email_verified=True))

    def sign_in_device(self, server):
        """Return a new session's HTTP client and event socket."""
        with server.create_client() as client:
            token = sign_in(client, self.email).json()["token"]
        return (
            self._resources.enter_context(server.create_client(token)),
            self._resources.enter_context(server.open_event_socket(token)),
        )


@pytest.fixture(scope="package")
def shared_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="package")
def shared_engine(shared_database_url):
    engine = create_database_engine(shared_database_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="package")
def first_server(shared_database_url):
    with run_api_server(shared_database_url) as server:
        yield server


@pytest.fixture(scope="package")
def second_server(shared_database_url):
    with run_api_server(shared_database_url) as server:
        yield server


@pytest.fixture
def create_account(first_server, shared_engine):
    with ExitStack() as resources:
        yield lambda: Account(first_server, shared_engine, resources)


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def add_property(shared_engine):
    def add_property():
        with shared_engine.begin() as connection:
            return insert_property(connection)

    return add_property
