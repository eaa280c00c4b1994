import os
from contextlib import ExitStack
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from tests.databases import create_temporary_database
from tests.event_builders import send_event
from tests.factories import CenterFactory
from tests.media_builders import PNG_BYTES, upload_media
from tests.processes import run_command
from traymark.core.database import get_engine
from traymark.core.migrations import run_migrations
from traymark.core.settings import get_settings
from traymark.operations.backups import (
    BackupError,
    create_backup,
    find_damaged_media,
    restore_backup,
)

GAP = 100


def reset_configuration():
    get_engine().dispose()
    get_engine.cache_clear()
    get_settings.cache_clear()


@pytest.fixture
def switch_server(tmp_path_factory):
    """Return a function that points this process at an empty database and media directory."""
    with ExitStack() as stack:
        stack.callback(reset_configuration)
        monkeypatch = stack.enter_context(pytest.MonkeyPatch.context())

        def switch():
            monkeypatch.setenv("DATABASE_URL", stack.enter_context(create_temporary_database()))
            monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path_factory.mktemp("media")))
            reset_configuration()

        yield switch


@pytest.fixture
def backup(api, switch_server, tmp_path):
    """A backup of one center, with the server still on the original database."""
    switch_server()
    run_migrations()
    center = CenterFactory(api)
    send_event(center, "collected", center.create_barcode())
    media_id = upload_media(center.admin).json()["id"]
    create_backup(tmp_path / "backup")
    return SimpleNamespace(directory=tmp_path / "backup", client=center.admin, media_id=media_id)


def take_device_number(client: TestClient):
    return client.post("/device-numbers").json()["deviceNumber"]


def test_restore_command_brings_back_the_media(backup, switch_server):
    switch_server()

    result = run_command("restore", str(backup.directory))

    assert result.returncode == 0, result.stderr
    assert backup.client.get(f"/media/{backup.media_id}").content == PNG_BYTES


def test_restore_makes_devices_download_the_working_set_again(backup, switch_server):
    page = backup.client.get("/sync").json()
    switch_server()

    restore_backup(backup.directory, GAP)

    next_page = backup.client.get("/sync", params={"since": page["cursor"]}).json()
    assert next_page["isReset"]
    assert next_page["changes"]["packs"] == page["changes"]["packs"]


def test_no_device_number_repeats_when_one_backup_is_restored_twice(backup, switch_server):
    numbers = [take_device_number(backup.client)]

    for _ in range(2):
        switch_server()
        restore_backup(backup.directory, GAP)
        numbers.append(take_device_number(backup.client))

    assert len(set(numbers)) == 3


def test_damaged_media_file_is_reported(backup, switch_server):
    [path] = [path for path in (backup.directory / "media").rglob("*") if path.is_file()]
    path.write_bytes(b"truncated")
    switch_server()

    restore_backup(backup.directory, GAP)

    assert [damaged_path.name for damaged_path in find_damaged_media()] == [path.name]


def test_restore_refuses_a_database_with_tables(tmp_path):
    (tmp_path / "database.dump").touch()

    with pytest.raises(BackupError, match="not empty"):
        restore_backup(tmp_path, GAP)


def test_backup_does_not_overwrite_a_directory(tmp_path):
    with pytest.raises(BackupError, match="already exists"):
        create_backup(tmp_path)


def test_failed_backup_leaves_no_directory(tmp_path):
    url = os.environ["DATABASE_URL"] + "_missing"

    result = run_command("backup", str(tmp_path / "backup"), DATABASE_URL=url)

    assert "does not exist" in result.stderr
    assert list(tmp_path.iterdir()) == []
