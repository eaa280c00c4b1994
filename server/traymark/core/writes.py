import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import event, func, select, update
from sqlalchemy.orm import Session

from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.models import ChangeCounter, SyncedRecord

CHANGE_CHANNEL = "traymark_changes"


@dataclass
class Write:
    """A transaction that holds its center's lock, so it sees no concurrent write."""

    session: Session
    center_id: UUID
    change_number: int
    now: datetime
    topics: set[str] = field(default_factory=set)


def begin_write(session: Session, center_id: UUID, *, now: datetime | None = None) -> Write:
    change_number = session.execute(
        update(ChangeCounter)
        .where(ChangeCounter.center_id == center_id)
        .values(value=ChangeCounter.value + 1)
        .returning(ChangeCounter.value)
        .execution_options(synchronize_session=False)
    ).scalar_one()
    write = Write(session, center_id, change_number, now or get_current_time())
    session.info["write"] = write
    return write


@contextmanager
def open_write(center_id: UUID, *, now: datetime | None = None) -> Iterator[Write]:
    """Open a transaction that may change synced rows, and announce the change at commit.

    Rows changed through the ORM are stamped automatically. A bulk UPDATE must set
    `change_number` and add to `topics` itself.
    """
    with open_session() as session:
        write = begin_write(session, center_id, now=now)
        yield write
        session.flush()
        if write.topics:
            payload = json.dumps({"centerId": str(center_id), "topics": sorted(write.topics)})
            session.execute(select(func.pg_notify(CHANGE_CHANNEL, payload)))


@event.listens_for(Session, "before_flush")
def stamp_synced_records(session: Session, *_: object) -> None:
    write: Write | None = session.info.get("write")
    for record in (*session.new, *session.dirty):
        if not isinstance(record, SyncedRecord):
            continue
        if write is None or write.center_id != record.center_id:
            raise RuntimeError(f"{type(record).__name__} was changed outside its center's write")
        record.change_number = write.change_number
        write.topics.add(record.sync_topic)
