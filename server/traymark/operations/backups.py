"""A backup is a directory with a pg_dump archive and a copy of the media directory."""

import os
import shutil
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from sqlalchemy import inspect, select, text

from traymark.core.database import get_database_url, get_engine, open_session
from traymark.core.migrations import run_migrations
from traymark.core.models import ChangeCounter
from traymark.core.settings import get_settings
from traymark.media.files import get_media_path
from traymark.media.models import Media
from traymark.media.storage import compute_sha256
from traymark.operations.device_numbers import LEDGER_NAME, skip_device_numbers

DUMP_NAME = "database.dump"
MEDIA_NAME = "media"


class BackupError(Exception):
    pass


def create_backup(backup_directory: Path) -> None:
    """Write a backup of the running server. `backup_directory` appears only when it is complete."""
    if backup_directory.exists():
        raise BackupError(f"{backup_directory} already exists")
    media_directory = get_settings().media_directory
    if backup_directory.resolve().is_relative_to(media_directory.resolve()):
        raise BackupError(f"{backup_directory} is inside MEDIA_DIRECTORY")
    backup_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(suffix=".partial", dir=backup_directory.parent) as temporary_name:
        partial_directory = Path(temporary_name, "backup")
        partial_directory.mkdir(mode=0o700)
        # A file is stored before its row and is never removed, so the later copy has them all.
        run_client("pg_dump", "--format=custom", f"--file={partial_directory / DUMP_NAME}")
        media_directory.mkdir(parents=True, exist_ok=True)
        copy_media(media_directory, partial_directory / MEDIA_NAME)
        partial_directory.rename(backup_directory)


def restore_backup(backup_directory: Path, device_number_gap: int) -> None:
    """Restore into the empty database at DATABASE_URL, and bring it up to this release."""
    dump_path = backup_directory / DUMP_NAME
    if not dump_path.is_file():
        raise BackupError(f"{backup_directory} is not a backup: it has no {DUMP_NAME}")
    if not os.access(backup_directory, os.W_OK):
        raise BackupError(f"{backup_directory} must be writable, to record the restore")
    if inspect(get_engine()).get_table_names():
        raise BackupError("The database at DATABASE_URL is not empty")
    media_directory = get_settings().media_directory
    copy_media(backup_directory / MEDIA_NAME, media_directory)
    run_client("pg_restore", "--single-transaction", "--no-owner", "--no-acl", str(dump_path))
    run_migrations()
    with open_session() as session:
        for counter in session.scalars(select(ChangeCounter)):
            counter.epoch = uuid4()
        skip_device_numbers(session, [backup_directory, media_directory], device_number_gap)
    with open_session() as session:
        # A dump has no planner statistics.
        session.execute(text("ANALYZE"))


def find_damaged_media() -> list[Path]:
    """Return the path of each media file that is missing or does not match its checksum."""
    with open_session() as session:
        rows = session.execute(select(Media.center_id, Media.sha256).distinct()).all()
    paths = (get_media_path(center_id, sha256) for center_id, sha256 in rows)
    return [path for path in paths if not is_media_file_intact(path)]


def is_media_file_intact(path: Path) -> bool:
    if not path.is_file():
        return False
    with path.open("rb") as content:
        return compute_sha256(content) == path.name


def copy_media(source_directory: Path, target_directory: Path) -> None:
    ignore = shutil.ignore_patterns("*.partial", "lost+found", LEDGER_NAME)
    shutil.copytree(source_directory, target_directory, ignore=ignore, dirs_exist_ok=True)


def run_client(program: str, *arguments: str) -> None:
    """Pass the password in the environment, because other users can read a command line."""
    url = get_database_url()
    public_url = url._replace(drivername="postgresql", password=None).render_as_string()
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    command = [program, "--no-password", f"--dbname={public_url}", *arguments]
    result = subprocess.run(command, env=environment, capture_output=True, text=True)
    if result.returncode != 0:
        raise BackupError(result.stderr.strip())
