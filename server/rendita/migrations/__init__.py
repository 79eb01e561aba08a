"""Alembic migrations. They ship inside the package, so an installed server can run them."""

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, Engine


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "rendita:migrations")
    return config


def upgrade_schema(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")


def has_pending_migrations(connection: Connection) -> bool:
    """False for a newer release's schema too, since old processes run on it during an upgrade."""
    scripts = ScriptDirectory.from_config(create_alembic_config(connection))
    outdated_revisions = {script.down_revision for script in scripts.walk_revisions()}
    return MigrationContext.configure(connection).get_current_revision() in outdated_revisions
