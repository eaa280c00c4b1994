from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from traymark.core.database import get_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def run_migrations() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


def is_database_migrated() -> bool:
    """Return whether the database has exactly the schema of this release."""
    head_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    with get_engine().connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == head_revision
