"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, NullPool, create_engine, make_url, text
from sqlalchemy.orm import Session

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/postgres"


def get_server_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))


def build_database_url(database_name: str) -> str:
    return get_server_url().set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(statement: str) -> None:
    url = get_server_url().set(drivername="postgresql+psycopg", database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database."""
    database_name = f"traymark_test_{uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@contextmanager
def open_database_session(url: str) -> Iterator[Session]:
    """Open a transaction on another database than this process's settings name."""
    engine = create_engine(make_url(url).set(drivername="postgresql+psycopg"), poolclass=NullPool)
    with Session(engine) as session, session.begin():
        yield session
