"""The one place where a pack changes its status."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from traymark.core.bulk import queue_insert
from traymark.core.errors import ConflictError
from traymark.core.writes import Write
from traymark.packs.errors import PackErrorCode
from traymark.packs.models import Pack, ProcessEvent
from traymark.packs.schemas import EventDetails
from traymark.packs.transitions import EventType, get_next_status

# A late use report and a correction are the only events that a returned pack accepts.
EVENT_TYPES_AFTER_RETURN = (EventType.USED, EventType.CORRECTION)


@dataclass(frozen=True, kw_only=True)
class EventValues:
    at: datetime
    user_id: UUID | None
    sent_by: UUID | None = None
    client_id: UUID | None = None
    dept_id: UUID | None = None
    load_id: UUID | None = None
    note: str | None = None
    signature_media_id: UUID | None = None
    details: EventDetails | None = None


def check_transition(pack: Pack, event_type: EventType, *, is_load_recall: bool = False) -> None:
    get_next_status(pack.status, event_type, is_load_recall=is_load_recall)
    if pack.returned_at is not None and event_type not in EVENT_TYPES_AFTER_RETURN:
        raise ConflictError(
            PackErrorCode.PACK_RETURNED, f"Pack is in state {pack.status} and has been returned"
        )


def check_not_in_load(pack: Pack) -> None:
    if pack.current_load_id is not None:
        detail = f"Pack is in state {pack.status} and in running load {pack.current_load_id}"
        raise ConflictError(PackErrorCode.PACK_IN_LOAD, detail)


def apply_event(write: Write, pack: Pack, event_type: EventType, values: EventValues) -> None:
    """Move `pack` along the transition table and store the event, or raise and change nothing."""
    is_load_recall = event_type is EventType.RECALLED and values.load_id is not None
    check_transition(pack, event_type, is_load_recall=is_load_recall)
    next_status = get_next_status(pack.status, event_type, is_load_recall=is_load_recall)
    if next_status is not pack.status:
        pack.status = next_status
        pack.status_changed_at = values.at
    pack.version += 1
    append_event(write, pack, event_type, values)


def append_event(write: Write, pack: Pack, event_type: EventType, values: EventValues) -> None:
    """Store an event without a transition. Only the first event of a new pack needs this."""
    details = values.details.model_dump(mode="json", exclude_none=True) if values.details else {}
    queue_insert(
        write.session,
        ProcessEvent,
        center_id=write.center_id,
        pack_id=pack.id,
        type=event_type,
        at=values.at,
        received_at=write.now,
        user_id=values.user_id,
        sent_by=values.sent_by,
        client_id=values.client_id,
        dept_id=values.dept_id,
        load_id=values.load_id,
        note=values.note,
        signature_media_id=values.signature_media_id,
        details=details,
    )
