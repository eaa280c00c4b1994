from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Select, Text, and_, any_, bindparam, cast, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from traymark.core.clock import get_day_start
from traymark.core.errors import ConflictError, CoreErrorCode, NotFoundError
from traymark.core.models import CenterRecord, EditableRecord

RecordT = TypeVar("RecordT", bound=CenterRecord)


def get_record(session: Session, model: type[RecordT], center_id: UUID, record_id: UUID) -> RecordT:
    """Return the center's record. Another center's record is reported as missing."""
    record = session.get(model, record_id)
    if record is None or record.center_id != center_id:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record


def match_keys(key_column: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """Match the center and the keys that `build_key_parameters` supplies at execution.

    The keys travel as one JSON array, so PostgreSQL keeps one plan for any number of them.
    """
    keys = func.json_array_elements_text(cast(bindparam("keys", type_=Text), JSON))
    key_array = func.array(select(cast(keys, key_column.type)).scalar_subquery())
    return and_(
        key_column.class_.center_id == bindparam("center_id"), key_column == any_(key_array)
    )


def build_key_parameters(center_id: UUID, keys: Collection[object]) -> dict[str, object]:
    return {"center_id": center_id, "keys": to_json(list(keys)).decode()}


@cache
def select_by_keys(key_column: InstrumentedAttribute[Any], is_locking: bool) -> Select[Any]:
    query = select(key_column.class_).where(match_keys(key_column))
    return query.with_for_update() if is_locking else query


def find_records(
    session: Session,
    key_column: InstrumentedAttribute[Any],
    center_id: UUID,
    keys: Collection[object],
    *,
    is_locking: bool = False,
) -> Sequence[Any]:
    """Return the center's records whose `key_column` is in `keys`, in at most one statement."""
    if not keys:
        return []
    parameters = build_key_parameters(center_id, keys)
    return session.scalars(select_by_keys(key_column, is_locking), parameters).all()


def load_records(
    session: Session, model: type[RecordT], center_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, RecordT]:
    """Return those of `record_ids` that exist in the center, in at most one statement."""
    return {record.id: record for record in find_records(session, model.id, center_id, record_ids)}


def match_date_range(
    column: InstrumentedAttribute[datetime],
    from_date: date | None,
    to_date: date | None,
    time_zone: str,
) -> list[ColumnElement[bool]]:
    """Both dates are inclusive, and are days in `time_zone`. None leaves that side open."""
    conditions = []
    if from_date:
        conditions.append(column >= get_day_start(from_date, time_zone))
    if to_date:
        conditions.append(column < get_day_start(to_date + timedelta(days=1), time_zone))
    return conditions


def increment_version(record: EditableRecord, expected_version: int) -> None:
    """Start an edit of `record`, unless it has changed since the editor read it."""
    if record.version != expected_version:
        raise ConflictError(
            CoreErrorCode.VERSION_CONFLICT,
            f"{type(record).__name__} {record.id} is at version {record.version}, "
            f"not {expected_version}",
        )
    record.version += 1
