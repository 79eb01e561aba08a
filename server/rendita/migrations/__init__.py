"""Alembic migrations. They ship inside the package, so an installed server can run them."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def upgrade_schema(engine: Engine) -> None:
    config = Config()
    config.set_main_option("script_location", "rendita:migrations")
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
