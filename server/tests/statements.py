from contextlib import contextmanager

from sqlalchemy import event

from traymark.core.database import get_engine


@contextmanager
def capture_statements():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
