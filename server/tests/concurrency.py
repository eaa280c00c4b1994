from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from traymark.core.database import open_session


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]


def count_blocked_statements():
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with open_session() as session:
        return session.scalar(query)
