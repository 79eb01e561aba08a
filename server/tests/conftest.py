import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from rendita.database import create_database_engine

# Generated examples are the same on every run, and no test depends on the machine's speed.
settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that all tests share, so none may commit to it."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def connection(engine):
    with engine.connect() as connection, connection.begin() as transaction:
        yield connection
        transaction.rollback()


@pytest.fixture
def session(connection):
    """A session whose work, commits included, is rolled back after the test."""
    with Session(connection, join_transaction_mode="create_savepoint") as session:
        yield session


@pytest.fixture
def scratch_database_url():
    """A database of the test's own, for real commits and for other processes."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def scratch_engine(scratch_database_url):
    engine = create_database_engine(scratch_database_url)
    yield engine
    engine.dispose()
