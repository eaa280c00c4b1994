"""Keeps a restored database from issuing a device number that its lost successor has issued.

A restore skips a gap of numbers. It records where it continued in a ledger outside the database,
so that a later restore, of the same backup or another, continues beyond that.
"""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.models import Center
from traymark.core.writes import begin_write

LEDGER_NAME = "restored-device-numbers.txt"
DEFAULT_DEVICE_NUMBER_GAP = 1000


def skip_device_numbers(session: Session, ledger_directories: Sequence[Path], gap: int) -> None:
    ledger_paths = [directory / LEDGER_NAME for directory in ledger_directories]
    entries = [entry for path in ledger_paths for entry in read_ledger(path)]
    for center in session.scalars(select(Center)).all():
        begin_write(session, center.id)
        recorded_numbers = [number for center_id, number in entries if center_id == center.id]
        center.last_device_number = max([center.last_device_number, *recorded_numbers]) + gap
        session.flush()
        for path in ledger_paths:
            with path.open("a", encoding="ascii") as ledger:
                print(center.id, center.last_device_number, file=ledger)


def read_ledger(path: Path) -> list[tuple[UUID, int]]:
    lines = path.read_text(encoding="ascii").splitlines() if path.exists() else []
    return [(UUID(center_id), int(number)) for center_id, number in map(str.split, lines)]
