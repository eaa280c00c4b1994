"""One function for each fault."""

import hashlib
import os
import time
from collections.abc import Callable
from threading import Event
from typing import Any

from faults.cluster import Cluster
from faults.devices import Device, create_id
from faults.installation import Installation, run_devices, run_installation
from faults.results import Result, build_result

PNG_HEADER = b"\x89PNG\r\n\x1a\n"
UPLOAD_BYTES = 64 * 1024
FAULT_INTERVAL_SECONDS = 3
# Mount options of a tmpfs that covers the media directory.
MEDIA_FAULTS = ("size=4k", "ro")


def run_concurrent_devices(cluster: Cluster) -> Result:
    """200 devices in 20 centers, all at once on 4 workers."""
    with run_installation(cluster, worker_count=4) as installation:
        devices = installation.create_devices(center_count=20, devices_per_center=10)
        with run_devices(devices, lambda device: device.run_cycle(pack_count=5)):
            pass
        result = build_result(installation.database_url, devices)
    result.defects["5xx responses"] = sum(len(item.connection.failed_statuses) for item in devices)
    return result


def run_under_load(installation: Installation, *faults: Callable[[], None]) -> Result:
    devices = installation.create_devices(center_count=2, devices_per_center=4)
    is_finished = Event()

    def run_cycles(device: Device) -> None:
        while not is_finished.is_set():
            device.run_cycle(pack_count=50)

    with run_devices(devices, run_cycles):
        try:
            for inject_fault in faults:
                time.sleep(FAULT_INTERVAL_SECONDS)
                inject_fault()
            time.sleep(FAULT_INTERVAL_SECONDS)
        finally:
            is_finished.set()
    result = build_result(installation.database_url, devices)
    result.defects["unnoticed faults"] = int(result.retry_count == 0)
    return result


def kill_server(cluster: Cluster) -> Result:
    """SIGKILL for the server and its workers during batches, three times."""
    with run_installation(cluster, worker_count=2) as installation:

        def kill_and_start() -> None:
            installation.server.kill()
            installation.server.start()

        return run_under_load(installation, *[kill_and_start] * 3)


def restart_postgresql(cluster: Cluster) -> Result:
    """A clean restart and then a crash of PostgreSQL under load. The server is not restarted."""

    def restart_cluster(mode: str) -> None:
        cluster.stop(mode)
        time.sleep(1)
        cluster.start()

    with run_installation(cluster, worker_count=2) as installation:
        return run_under_load(
            installation, lambda: restart_cluster("fast"), lambda: restart_cluster("immediate")
        )


def build_upload() -> dict[str, Any]:
    fields = {"id": create_id(), "ownerType": "event", "ownerId": create_id(), "kind": "signature"}
    return {"data": fields, "files": {"file": ("file.png", PNG_HEADER + os.urandom(UPLOAD_BYTES))}}


def is_upload_intact(device: Device, upload: dict[str, Any]) -> bool:
    response = device.connection.send_once("GET", f"/media/{upload['data']['id']}")
    _, content = upload["files"]["file"]
    return hashlib.sha256(response.content).digest() == hashlib.sha256(content).digest()


def break_media_directory(cluster: Cluster) -> Result:
    """A full and then a read-only media directory. Events go on, and the uploads wait."""
    with run_installation(cluster, worker_count=1) as installation:
        [device] = installation.create_devices(center_count=1, devices_per_center=1)
        server = installation.server
        uploads = [build_upload() for _ in MEDIA_FAULTS]
        responses = []
        for options, upload in zip(MEDIA_FAULTS, uploads, strict=True):
            # Only the server sees the mount, which ends with its private mount namespace.
            script = f'mount -t tmpfs -o {options} tmpfs "$MEDIA_DIRECTORY" && exec "$@"'
            server.kill()
            server.start(
                wrapper=["unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh"]
            )
            responses.append(device.connection.send_once("POST", "/media", **upload))
            device.run_cycle(pack_count=5, signature_id=upload["data"]["id"])
        server.kill()
        server.start()
        for upload in uploads:
            device.connection.send_request("POST", "/media", **upload)
        result = build_result(installation.database_url, [device])
        result.defects["unclear errors"] = sum(
            (response.status_code, response.json().get("code"))
            != (507, "media_storage_unavailable")
            for response in responses
        )
        result.defects["lost uploads"] = sum(not is_upload_intact(device, item) for item in uploads)
    return result


def read_traces(device: Device) -> list[Any]:
    return [device.connection.get_json(f"/trace/pack/{barcode}") for barcode in device.barcodes]


def restore_from_backup(cluster: Cluster) -> Result:
    """A backup, more work, and a restore into an empty database. The devices then go on."""
    with run_installation(cluster, worker_count=2) as installation:
        devices = installation.create_devices(center_count=2, devices_per_center=2)
        uploads = {device: build_upload() for device in devices}
        for device, upload in uploads.items():
            device.connection.send_request("POST", "/media", **upload)
            device.run_cycle(pack_count=20, signature_id=upload["data"]["id"])
        traces = {device: read_traces(device) for device in devices}
        backup_directory = str(installation.directory / "backup")
        installation.run_command("backup", backup_directory)
        for device in devices:
            device.device_numbers.append(
                device.connection.post_json("/device-numbers")["deviceNumber"]
            )
            device.run_cycle(pack_count=5)
            # A restore does not bring back what was saved after the backup.
            del device.barcodes[len(traces[device]) :]

        installation.server.kill()
        installation.replace_storage()
        installation.run_command("restore", backup_directory)
        installation.server.start()

        changed_count = sum(
            before != after
            for device in devices
            for before, after in zip(traces[device], read_traces(device), strict=True)
        )
        for device in devices:
            device.sync_packs()
            device.run_cycle(pack_count=5)
        result = build_result(installation.database_url, devices)
        numbers = [(item.center_id, number) for item in devices for number in item.device_numbers]
        result.defects |= {
            "changed traces": changed_count,
            "changed media": sum(not is_upload_intact(*entry) for entry in uploads.items()),
            "repeated device numbers": len(numbers) - len(set(numbers)),
        }
    return result


SCRIPTS = {
    "concurrency": run_concurrent_devices,
    "server-kill": kill_server,
    "postgresql-restart": restart_postgresql,
    "media-directory": break_media_directory,
    "restore": restore_from_backup,
}
