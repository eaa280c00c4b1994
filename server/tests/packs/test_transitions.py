import pytest

from tests.event_builders import send_event
from traymark.core.errors import ConflictError
from traymark.packs.transitions import EventType, PackStatus, get_next_status

EXPECTED_STATUSES = {
    ("dispatched", "handover"): "dispatched",
    ("used", "handover"): "used",
    ("expired", "handover"): "expired",
    ("recalled", "handover"): "recalled",
    ("collected", "counted"): "counted",
    ("quarantined", "counted"): "counted",
    ("counted", "wash_start"): "counted",
    ("counted", "washed"): "washed",
    ("counted", "wash_failed"): "counted",
    ("washed", "packed"): "packed",
    ("washed", "rewash"): "counted",
    ("packed", "rewash"): "counted",
    ("packed", "steril_start"): "packed",
    ("packed", "sterile"): "sterile",
    ("packed", "quarantined"): "quarantined",
    ("sterile", "dispatched"): "dispatched",
    ("dispatched", "used"): "used",
    ("sterile", "recalled"): "recalled",
    ("dispatched", "recalled"): "recalled",
    ("sterile", "expired"): "expired",
    ("dispatched", "expired"): "expired",
    **{(status, "correction"): status for status in PackStatus},
}
REFUSED_PAIRS = [
    (status, event_type)
    for status in PackStatus
    for event_type in EventType
    if (status, event_type) not in EXPECTED_STATUSES
]


@pytest.mark.parametrize(("status", "event_type"), EXPECTED_STATUSES)
def test_allowed_pair_leads_to_its_status(status, event_type):
    next_status = get_next_status(PackStatus(status), EventType(event_type))

    assert next_status == EXPECTED_STATUSES[status, event_type]


@pytest.mark.parametrize(("status", "event_type"), REFUSED_PAIRS)
def test_every_other_pair_is_refused(status, event_type):
    with pytest.raises(ConflictError, match=f"^Pack is in state {status}$"):
        get_next_status(status, event_type)


@pytest.mark.parametrize(
    "event_type", ["counted", "packed", "rewash", "dispatched", "used", "recalled"]
)
def test_device_events_follow_the_table(center, event_type):
    packs = {status: center.add_pack(status) for status in PackStatus}

    for pack in packs.values():
        send_event(center, event_type, pack.barcode)

    assert {status: center.reload_record(pack).status for status, pack in packs.items()} == {
        status: EXPECTED_STATUSES.get((status, event_type), status) for status in PackStatus
    }
