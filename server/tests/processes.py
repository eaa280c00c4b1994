"""Runs the `traymark` command as a separate process, as an operator does."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx
import psutil

COMMAND_PATH = Path(sys.executable).with_name("traymark")
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_met: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_met():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def run_command(*arguments: str, **environment: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, COMMAND_PATH, *arguments],
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class ServerProcess:
    """`traymark serve` on a free loopback port. Leaving its `with` block kills it."""

    def __init__(
        self, log_path: Path, environment: Mapping[str, str] | None = None, worker_count: int = 1
    ) -> None:
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self.worker_count = worker_count
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    def start(self, wrapper: Sequence[str] = ()) -> None:
        """`wrapper` is a command that executes its remaining arguments."""
        options = ["--port", str(self.port), "--workers", str(self.worker_count)]
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [*wrapper, sys.executable, COMMAND_PATH, "serve", *options],
                env=self.environment,
                stdout=subprocess.DEVNULL,
                stderr=log_file,
            )
        wait_until(lambda: self.process.poll() is not None or self.is_ready(), "the server")
        if self.process.returncode is not None:
            raise RuntimeError(f"The server did not start: {self.log_path.read_text()}")

    def is_ready(self) -> bool:
        try:
            return httpx.get(f"{self.url}/ready", trust_env=False).is_success
        except httpx.TransportError:
            return False

    def kill(self) -> None:
        """Send SIGKILL to the server and its workers."""
        if self.process.poll() is None:
            workers = psutil.Process(self.process.pid).children(recursive=True)
            self.process.kill()
            for worker in workers:
                with suppress(psutil.NoSuchProcess):
                    worker.kill()
        self.process.wait()
