import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from traymark.core.database import get_engine, open_session
from traymark.core.models import Base


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


@pytest.mark.parametrize(
    "statement", ["UPDATE process_events SET note = 'x'", "DELETE FROM process_events"]
)
def test_database_refuses_to_change_events(statement):
    with pytest.raises(DBAPIError, match="append-only"), open_session() as session:
        session.execute(text(statement))
