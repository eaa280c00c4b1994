import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from tests.processes import wait_until
from traymark.main import create_app


@contextmanager
def run_live_server():
    """Serve one worker on a free loopback port, in a thread, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(create_app(), log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        base_url = f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listening_socket],), daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started, "the server")
            yield base_url
        finally:
            server.should_exit = True
            thread.join()
