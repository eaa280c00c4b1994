from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.core.errors import ConflictError, CoreErrorCode, NotFoundError
from traymark.core.models import CenterRecord, EditableRecord

RecordT = TypeVar("RecordT", bound=CenterRecord)


def get_record(session: Session, model: type[RecordT], center_id: UUID, record_id: UUID) -> RecordT:
    """Return the center's record. Another center's record is reported as missing."""
    record = session.get(model, record_id)
    if record is None or record.center_id != center_id:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record


def load_records(
    session: Session, model: type[RecordT], center_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, RecordT]:
    """Return those of `record_ids` that exist in the center, in at most one statement."""
    if not record_ids:
        return {}
    query = select(model).where(model.center_id == center_id, model.id.in_(record_ids))
    return {record.id: record for record in session.scalars(query)}


def increment_version(record: EditableRecord, expected_version: int) -> None:
    """Start an edit of `record`, unless it has changed since the editor read it."""
    if record.version != expected_version:
        raise ConflictError(
            CoreErrorCode.VERSION_CONFLICT,
            f"{type(record).__name__} {record.id} is at version {record.version}, "
            f"not {expected_version}",
        )
    record.version += 1
