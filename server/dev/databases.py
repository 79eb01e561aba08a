"""Creates the databases of the development server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from rendita.database import create_database_engine
from rendita.migrations import upgrade_schema

# Without a host, libpq uses the Unix socket, which needs no password on a new cluster.
DEFAULT_DATABASE_URL = "postgresql:///rendita_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, then migrate it."""
    with _connect_to_server(database_url) as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(lookup, {"name": make_url(database_url).database}) is None:
            quoted_name = _quote_database_name(connection, database_url)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    engine = create_database_engine(database_url)
    upgrade_schema(engine)
    engine.dispose()


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the server of DATABASE_URL, then drop it."""
    name = f"rendita_temporary_{uuid4().hex}"
    database_url = _replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(make_url(database_url).database or "")


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(_replace_database_name(database_url, "postgres"))
    try:
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            yield connection
    finally:
        engine.dispose()
