"""Alembic's entry point, run by `upgrade_schema` and by the `alembic` command."""

import importlib
import pkgutil

from alembic import context
from sqlalchemy import Connection

from rendita import models
from rendita.database import create_database_engine
from rendita.models.base import Base
from rendita.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
        importlib.import_module(module.name)
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).connect() as new_connection:
        run_migrations(new_connection)
