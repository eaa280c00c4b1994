"""Pages through the working set's changes, one collection after another.

A round has no upper bound: a row that changes during it moves to the end of its collection, so
the device ends the round with every row at least as new as the round's start.
"""

from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import BigInteger, Row, Uuid, func, literal, select, tuple_
from sqlalchemy.orm import Session

from traymark.core.clock import get_current_time
from traymark.core.models import ChangeCounter, SyncedRecord
from traymark.sync.collections import COLLECTIONS, SyncChanges
from traymark.sync.cursor import Cursor
from traymark.sync.schemas import SyncPage


def read_sync_page(session: Session, center_id: UUID, since: str, page_size: int) -> SyncPage:
    counter = session.get_one(ChangeCounter, center_id)
    cursor = Cursor.decode_text(since)
    is_reset = False
    if cursor is None or cursor.epoch != counter.epoch or cursor.since > counter.value:
        cursor, is_reset = Cursor(epoch=counter.epoch, since=0), True
    round_start = cursor.round_start or counter.value
    next_cursor = Cursor(epoch=counter.epoch, since=round_start)
    changes: dict[str, list[SyncedRecord]] = {}
    removed: dict[str, list[UUID]] = {}
    remaining_count = page_size

    for name in list_remaining_collections(cursor, counter):
        rows = read_changed_rows(session, center_id, name, cursor, remaining_count)
        changes[name] = [record for record, is_member in rows if is_member]
        if removed_ids := [record.id for record, is_member in rows if not is_member]:
            removed[to_camel(name)] = removed_ids
        remaining_count -= len(rows)
        if remaining_count == 0:
            last_record = rows[-1][0]
            next_cursor = Cursor(
                epoch=counter.epoch,
                since=cursor.since,
                round_start=round_start,
                collection_name=name,
                last_change_number=last_record.change_number,
                last_id=last_record.id,
            )
            break

    return SyncPage(
        cursor=next_cursor.encode_text(),
        has_more=next_cursor.since < counter.value,
        is_reset=is_reset,
        epoch=counter.epoch,
        change_number=next_cursor.since,
        total_count=count_working_set(session, center_id) if is_reset else None,
        server_time=get_current_time(),
        changes=SyncChanges.model_validate(changes),
        removed=removed,
    )


def list_remaining_collections(cursor: Cursor, counter: ChangeCounter) -> list[str]:
    if cursor.since == counter.value:
        return []
    names = list(COLLECTIONS)
    return names[names.index(cursor.collection_name) :] if cursor.collection_name else names


def read_changed_rows(
    session: Session, center_id: UUID, name: str, cursor: Cursor, limit: int
) -> Sequence[Row[SyncedRecord, bool]]:
    model, membership = COLLECTIONS[name].model, COLLECTIONS[name].membership
    query = select(model, membership.label("is_member")).where(model.center_id == center_id)
    if name == cursor.collection_name:
        position = tuple_(
            literal(cursor.last_change_number, BigInteger), literal(cursor.last_id, Uuid)
        )
        query = query.where(tuple_(model.change_number, model.id) > position)
    elif cursor.since > 0:
        query = query.where(model.change_number > cursor.since)
    if cursor.since == 0:
        query = query.where(membership)
    return session.execute(query.order_by(model.change_number, model.id).limit(limit)).all()


def count_working_set(session: Session, center_id: UUID) -> int:
    counts = [
        select(func.count())
        .where(collection.model.center_id == center_id, collection.membership)
        .scalar_subquery()
        for collection in COLLECTIONS.values()
    ]
    return sum(session.execute(select(*counts)).one())
