import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, make_url, text

from tests.factories import CenterFactory
from traymark.core.database import get_engine
from traymark.core.migrations import run_migrations
from traymark.main import create_api

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/postgres"


@pytest.fixture(scope="session", autouse=True)
def database_url(tmp_path_factory):
    """Create a database for this process, on the PostgreSQL server of DATABASE_URL."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_name = f"traymark_test_{uuid4().hex}"
    server = create_engine(
        server_url.set(drivername="postgresql+psycopg", database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with server.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    os.environ.update(
        DATABASE_URL=url,
        SECRET_KEY=uuid4().hex * 2,
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
    )
    try:
        run_migrations()
        yield url
    finally:
        get_engine().dispose()
        with server.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture(scope="session")
def api(database_url):
    return create_api()


@pytest.fixture
def anonymous_client(api):
    return TestClient(api)


@pytest.fixture
def center(api):
    """A new center. Tests share the database and are isolated by their centers."""
    return CenterFactory(api)


@pytest.fixture
def other_center(api):
    return CenterFactory(api)
