"""Runs `alembic check` on a new database: fails if the models and the migrations differ."""

from alembic import command

from dev.databases import create_temporary_database
from rendita.database import create_database_engine
from rendita.migrations import create_alembic_config

if __name__ == "__main__":
    with (
        create_temporary_database() as database_url,
        create_database_engine(database_url).connect() as connection,
    ):
        command.check(create_alembic_config(connection))
