"""The status path of a pack. The app reads a generated copy of this table."""

from enum import StrEnum

from traymark.core.errors import ConflictError
from traymark.packs.errors import PackErrorCode


class PackStatus(StrEnum):
    COLLECTED = "collected"
    COUNTED = "counted"
    WASHED = "washed"
    PACKED = "packed"
    STERILE = "sterile"
    QUARANTINED = "quarantined"
    DISPATCHED = "dispatched"
    USED = "used"
    RECALLED = "recalled"
    EXPIRED = "expired"


class EventType(StrEnum):
    HANDOVER = "handover"
    COLLECTED = "collected"
    COUNTED = "counted"
    WASH_START = "wash_start"
    WASHED = "washed"
    WASH_FAILED = "wash_failed"
    PACKED = "packed"
    REWASH = "rewash"
    STERIL_START = "steril_start"
    STERILE = "sterile"
    QUARANTINED = "quarantined"
    DISPATCHED = "dispatched"
    USED = "used"
    RECALLED = "recalled"
    EXPIRED = "expired"
    CORRECTION = "correction"


RETURNABLE_STATUSES = (
    PackStatus.DISPATCHED,
    PackStatus.USED,
    PackStatus.EXPIRED,
    PackStatus.RECALLED,
)

# For each event type: the statuses that it accepts, and the status that each one leads to.
# `collected` accepts none, because it only ever starts a cycle.
TRANSITIONS: dict[EventType, dict[PackStatus, PackStatus]] = {
    EventType.HANDOVER: {status: status for status in RETURNABLE_STATUSES},
    EventType.COLLECTED: {},
    EventType.COUNTED: {
        PackStatus.COLLECTED: PackStatus.COUNTED,
        PackStatus.QUARANTINED: PackStatus.COUNTED,
    },
    EventType.WASH_START: {PackStatus.COUNTED: PackStatus.COUNTED},
    EventType.WASHED: {PackStatus.COUNTED: PackStatus.WASHED},
    EventType.WASH_FAILED: {PackStatus.COUNTED: PackStatus.COUNTED},
    EventType.PACKED: {PackStatus.WASHED: PackStatus.PACKED},
    EventType.REWASH: {
        PackStatus.WASHED: PackStatus.COUNTED,
        PackStatus.PACKED: PackStatus.COUNTED,
    },
    EventType.STERIL_START: {PackStatus.PACKED: PackStatus.PACKED},
    EventType.STERILE: {PackStatus.PACKED: PackStatus.STERILE},
    EventType.QUARANTINED: {PackStatus.PACKED: PackStatus.QUARANTINED},
    EventType.DISPATCHED: {PackStatus.STERILE: PackStatus.DISPATCHED},
    EventType.USED: {PackStatus.DISPATCHED: PackStatus.USED},
    EventType.RECALLED: {
        PackStatus.STERILE: PackStatus.RECALLED,
        PackStatus.DISPATCHED: PackStatus.RECALLED,
    },
    EventType.EXPIRED: {
        PackStatus.STERILE: PackStatus.EXPIRED,
        PackStatus.DISPATCHED: PackStatus.EXPIRED,
    },
    EventType.CORRECTION: {status: status for status in PackStatus},
}

# The recall of a load reaches further than the recall of one pack: to every unused pack.
LOAD_RECALL_TRANSITIONS: dict[PackStatus, PackStatus] = {
    status: PackStatus.RECALLED
    for status in PackStatus
    if status not in (PackStatus.COLLECTED, PackStatus.USED, PackStatus.RECALLED)
}


def get_next_status(
    status: PackStatus, event_type: EventType, *, is_load_recall: bool = False
) -> PackStatus:
    transitions = LOAD_RECALL_TRANSITIONS if is_load_recall else TRANSITIONS[event_type]
    if status not in transitions:
        raise ConflictError(PackErrorCode.PACK_STATE, f"Pack is in state {status}")
    return transitions[status]
