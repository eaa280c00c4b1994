"""A server with its own database and media directory, and the devices that use it."""

import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx

from faults.cluster import Cluster
from faults.connection import Connection
from faults.devices import PASSWORD, Device
from tests.databases import open_database_session
from tests.processes import ServerProcess, run_command
from traymark.center_setup import NewCenter, add_center

SCRIPT_TIMEOUT_SECONDS = 600


@dataclass
class Installation:
    cluster: Cluster
    directory: Path
    server: ServerProcess
    client: httpx.Client
    deadline: float

    @property
    def database_url(self) -> str:
        return self.server.environment["DATABASE_URL"]

    def run_command(self, *arguments: str) -> None:
        result = run_command(*arguments, **self.server.environment)
        if result.returncode != 0:
            raise RuntimeError(f"traymark {arguments[0]} failed: {result.stderr}")

    def replace_storage(self) -> None:
        """Point the server, at its next start, to an empty database and media directory."""
        name = f"traymark_{uuid4().hex}"
        (self.directory / name).mkdir()
        self.server.environment["DATABASE_URL"] = self.cluster.create_database(name)
        self.server.environment["MEDIA_DIRECTORY"] = str(self.directory / name)

    def create_devices(self, center_count: int, devices_per_center: int) -> list[Device]:
        devices: list[Device] = []
        for number in range(center_count):
            email = f"admin{number}@example.com"
            with open_database_session(self.database_url) as session:
                add_center(
                    session, NewCenter(name=email, admin_email=email, admin_password=PASSWORD)
                )
            for index in range(devices_per_center):
                catalog = devices[-1].catalog if index > 0 else None
                devices.append(Device(Connection(self.client, self.deadline), email, catalog))
        return devices


@contextmanager
def run_installation(cluster: Cluster, worker_count: int) -> Iterator[Installation]:
    environment = {"SECRET_KEY": uuid4().hex, "SMTP_HOST": ""}
    with TemporaryDirectory(prefix="traymark-faults-") as directory:
        server = ServerProcess(Path(directory, "server.log"), environment, worker_count)
        limits = httpx.Limits(max_connections=None)
        with httpx.Client(base_url=server.url, limits=limits, trust_env=False) as client:
            deadline = time.monotonic() + SCRIPT_TIMEOUT_SECONDS
            installation = Installation(cluster, Path(directory), server, client, deadline)
            installation.replace_storage()
            installation.run_command("migrate")
            with server:
                yield installation


@contextmanager
def run_devices(devices: Sequence[Device], work: Callable[[Device], None]) -> Iterator[None]:
    """Run `work` on every device at once, during the block and until each has finished."""
    with ThreadPoolExecutor(len(devices)) as executor:
        futures = [executor.submit(work, device) for device in devices]
        yield
        for future in futures:
            future.result()
