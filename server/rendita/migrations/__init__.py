"""Alembic migrations. They ship inside the package, so an installed server can run them."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "rendita:migrations")
    return config


def upgrade_schema(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")
