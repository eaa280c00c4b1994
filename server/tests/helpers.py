from concurrent.futures import ThreadPoolExecutor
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


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]
