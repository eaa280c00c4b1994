import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn
from sqlalchemy import text

from tests.processes import wait_until
from traymark.core.database import open_session
from traymark.main import create_app
from traymark.sync.listener import APPLICATION_NAME


def list_listener_pids():
    """Return the PostgreSQL processes through which workers listen to the test database."""
    query = text(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
        "AND application_name = :name AND state = 'idle' AND query <> ''"
    )
    with open_session() as session:
        return set(session.scalars(query, {"name": APPLICATION_NAME}))


@contextmanager
def run_live_server():
    """Serve one worker on a free loopback port, in a thread, and yield its base URL."""
    earlier_pids = list_listener_pids()
    server = uvicorn.Server(uvicorn.Config(create_app(), log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        base_url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listening_socket],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started and list_listener_pids() - earlier_pids, "the server")
            yield base_url
        finally:
            server.should_exit = True
            thread.join()
