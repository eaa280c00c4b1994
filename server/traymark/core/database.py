from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

import psycopg
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.orm import Session

from traymark.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_MS = 10_000
# With the default of 100, other statements evict those of the traces, which are slow to plan.
MAX_PREPARED_STATEMENTS = 400
POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10


def get_database_url() -> URL:
    return make_url(str(get_settings().database_url)).set(drivername="postgresql+psycopg")


def configure_connection(connection: psycopg.Connection, _record: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENTS


@cache
def get_engine() -> Engine:
    engine = create_engine(
        get_database_url(),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # The connection that was used last has the most statements prepared.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Replaces the connections that a restart of PostgreSQL has closed.
        pool_pre_ping=True,
        # Parameters can hold patient references, which must not reach the log.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Compiling a query would take longer than running any of ours.
            "options": f"-c lock_timeout={LOCK_TIMEOUT_MS} -c timezone=UTC -c jit=off",
        },
    )
    event.listen(engine, "connect", configure_connection)
    return engine


@contextmanager
def open_session() -> Iterator[Session]:
    """Open a transaction for reads, and for writes to tables that devices do not sync."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session


@contextmanager
def open_snapshot() -> Iterator[Session]:
    """Open a transaction whose statements all see the same data, so that their sums agree."""
    with open_session() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session
