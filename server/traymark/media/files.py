"""The media directory. A file is named by its SHA-256, so no write can change another's content."""

import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO
from uuid import UUID

from traymark.core.settings import get_settings


def get_media_path(center_id: UUID, sha256: str) -> Path:
    return get_settings().media_directory / str(center_id) / sha256[:2] / sha256


def write_media_file(path: Path, content: BinaryIO) -> None:
    """Make `path` appear complete and durable, or not at all."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_file = NamedTemporaryFile(dir=path.parent, suffix=".partial", delete=False)  # noqa: SIM115
    temporary_path = Path(temporary_file.name)
    try:
        with temporary_file:
            shutil.copyfileobj(content, temporary_file)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    # The two parent directories may be new, so their own entries are flushed too.
    for directory in list(path.parents)[:3]:
        flush_directory(directory)


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
