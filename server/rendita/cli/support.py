"""Turns the failures that an operator can mend into one line and a non-zero exit code."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError, ProgrammingError

from rendita.database import create_database_engine
from rendita.settings import DatabaseSettings, EnvironmentSettings

OUTDATED_SCHEMA_MESSAGE = "the database schema is missing or outdated. Run the `migrate` command."

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        exit_with_error(f"invalid environment. {'; '.join(problems)}")


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        exit_with_error(f"PostgreSQL at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error(OUTDATED_SCHEMA_MESSAGE)


@contextmanager
def open_engine() -> Iterator[Engine]:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with report_database_errors():
            yield engine
    finally:
        engine.dispose()
