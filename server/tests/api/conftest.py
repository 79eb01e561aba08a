from dataclasses import replace
from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from dev.app import BCRYPT_ROUNDS, create_development_settings
from dev.stand_ins import MailOutbox, StandInIdTokenVerifier
from rendita.app import create_app
from rendita.web.dependencies import Transactions
from tests.api.support import OTHER_EMAIL, authorize, get_mailed_code, insert_property, register


@pytest.fixture(scope="session")
def shared_app(database_url):
    settings = create_development_settings(database_url, "https://rendita.example.com")
    return create_app(settings, MailOutbox(), StandInIdTokenVerifier(), bcrypt_rounds=BCRYPT_ROUNDS)


@pytest.fixture
def replace_services(shared_app):
    state = shared_app.state
    original_services = state.account_services

    def replace_services(**services):
        state.account_services = replace(state.account_services, **services)

    yield replace_services
    state.account_services = original_services


@pytest.fixture
def outbox(replace_services):
    outbox = MailOutbox()
    replace_services(mail_sender=outbox)
    return outbox


@pytest.fixture
def app(shared_app, connection, outbox):
    """The API with its production rate limits, inside the test's rolled-back transaction."""
    shared_app.state.transactions = Transactions(
        sessionmaker(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")
    )
    return shared_app


@pytest.fixture
def visitor(app):
    """A client without a session."""
    return TestClient(app)


@pytest.fixture
def client(app, visitor):
    """The client of a user who has just registered, so their address is unverified."""
    return authorize(TestClient(app), register(visitor))


@pytest.fixture
def verified_client(client, outbox):
    client.post("/auth/verify-email", data={"code": get_mailed_code(outbox)})
    return client


@pytest.fixture
def other_client(app, visitor):
    return authorize(TestClient(app), register(visitor, OTHER_EMAIL))


@pytest.fixture
def add_property(connection):
    return partial(insert_property, connection)
