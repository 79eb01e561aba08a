"""How the pipeline writes to PostgreSQL: one writer at a time, in batches."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any, TypeVar

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Engine,
    Table,
    TableValuedAlias,
    Text,
    any_,
    cast,
    func,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from rendita.events.publisher import publish_event
from rendita.events.schemas import EventResource
from rendita.models.base import Base

T = TypeVar("T")

BATCH_SIZE = 2000
CATALOGUE_LOCK_NAME = "rendita.catalogue"


@contextmanager
def open_catalogue_transaction(engine: Engine) -> Iterator[Session]:
    """Wait for other writers, then commit everything or nothing and notify the apps.

    Readers are never blocked: they see the previous catalogue until the commit.
    """
    with Session(engine) as session, session.begin():
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(CATALOGUE_LOCK_NAME))))
        yield session
        publish_event(session, EventResource.CATALOGUE)


def split_into_batches(items: Sequence[T]) -> Iterator[Sequence[T]]:
    for start in range(0, len(items), BATCH_SIZE):
        yield items[start : start + BATCH_SIZE]


def match_any(column: InstrumentedAttribute[T], values: Sequence[T]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter instead of one for each value."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def upsert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows`, or overwrite those whose primary key exists."""
    table = Base.metadata.tables[model.__tablename__]
    for batch in split_into_batches(rows):
        records = _build_record_set(table, batch)
        statement = insert(table).from_select(records.c.keys(), select(records))
        new_values = {
            name: statement.excluded[name] for name in batch[0] if not table.c[name].primary_key
        }
        session.execute(
            statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)
        )


def update_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Set the given columns of existing rows, which are identified by `id`."""
    table = Base.metadata.tables[model.__tablename__]
    for batch in split_into_batches(rows):
        records = _build_record_set(table, batch)
        new_values = {name: records.c[name] for name in batch[0] if name != "id"}
        session.execute(update(table).where(table.c.id == records.c.id).values(new_values))


def _build_record_set(table: Table, rows: Sequence[Mapping[str, Any]]) -> TableValuedAlias:
    """Send `rows` as one JSON parameter, several times faster than one parameter a value."""
    return func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(literal(to_json(rows).decode(), Text), JSON)
    ).table_valued(*rows[0])
