import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, event, func, select, update
from sqlalchemy.orm import Session

from traymark.core.bulk import update_records
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.models import ChangeCounter, SyncedRecord

CHANGE_CHANNEL = "traymark_changes"
# Every write runs these, so they are built once.
INCREMENT_COUNTER = (
    update(ChangeCounter)
    .where(ChangeCounter.center_id == bindparam("id"))
    .values(value=ChangeCounter.value + 1)
    .returning(ChangeCounter.value, ChangeCounter.epoch)
    .execution_options(synchronize_session=False)
)
NOTIFY_CHANGE = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload")))


@dataclass
class Write:
    """A transaction that holds its center's lock, so it sees no concurrent write."""

    session: Session
    center_id: UUID
    change_number: int
    epoch: UUID
    now: datetime
    topics: set[str] = field(default_factory=set)


def begin_write(session: Session, center_id: UUID, *, now: datetime | None = None) -> Write:
    change_number, epoch = session.execute(INCREMENT_COUNTER, {"id": center_id}).one()
    write = Write(session, center_id, change_number, epoch, now or get_current_time())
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
            session.execute(NOTIFY_CHANGE, {"payload": payload})


@event.listens_for(Session, "before_flush")
def prepare_flush(session: Session, *_: object) -> None:
    stamp_synced_records(session)
    records_by_model = defaultdict(list)
    for record in session.dirty:
        if isinstance(record, SyncedRecord) and record.is_updated_in_bulk:
            records_by_model[type(record)].append(record)
    for records in records_by_model.values():
        update_records(session, records)


def stamp_synced_records(session: Session) -> None:
    write: Write | None = session.info.get("write")
    for record in (*session.new, *session.dirty):
        if not isinstance(record, SyncedRecord):
            continue
        if write is None or write.center_id != record.center_id:
            raise RuntimeError(f"{type(record).__name__} was changed outside its center's write")
        record.change_number = write.change_number
        write.topics.add(record.sync_topic)
