from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def run_migrations() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")
