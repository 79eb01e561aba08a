from typing import Any

from sqlalchemy import Engine, Result, create_engine, make_url

CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 3,
    # These notice that the database's host has vanished, on a busy and on an idle connection.
    "tcp_user_timeout": 20_000,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    # The generic plan of a prepared statement can neither fold constants nor use their values.
    "prepare_threshold": None,
}
POOL_SIZE = 10
POOL_OVERFLOW = 2
POOL_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for a `postgresql://` URL that fails fast and reconnects by itself."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Bound values include email addresses and hashes, which must not reach a log.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


def read_dictionaries(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows as plain dictionaries, which Pydantic validates many times faster."""
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
