import pytest

from tests.environment_builders import HUMIDITY_THRESHOLD, add_room, post_reading, post_room
from traymark.accounts.models import AuditEntry


@pytest.mark.parametrize(
    "limits",
    [
        {"warnHigh": 65, "alarmHigh": 60},
        {"alarmLow": 40, "warnLow": 35},
        {"alarmLow": 50, "alarmHigh": 50},
        {"alarmHigh": 140},
    ],
)
def test_disordered_or_impossible_limits_are_refused(center, limits):
    assert post_room(center, thresholds=[{"metric": "rh_pct"} | limits]).status_code == 422


def test_two_thresholds_for_one_metric_are_refused(center):
    assert post_room(center, thresholds=[HUMIDITY_THRESHOLD] * 2).status_code == 422


def test_room_name_is_unique(center):
    add_room(center, name="Store")

    assert post_room(center, name="store").json()["code"] == "name_taken"


def test_stale_edit_is_refused(center):
    room = add_room(center)
    center.admin.put(f"/rooms/{room['id']}", json=room | {"name": "First"})

    response = center.admin.put(f"/rooms/{room['id']}", json=room | {"name": "Second"})

    assert response.json()["code"] == "version_conflict"


def test_changed_limit_is_audited(center):
    room = add_room(center)
    thresholds = [HUMIDITY_THRESHOLD | {"alarmHigh": 80}]

    center.admin.put(f"/rooms/{room['id']}", json=room | {"thresholds": thresholds})

    [entry] = center.list_records(AuditEntry, action="record_updated")
    assert entry.details["changes"] == [
        {"field": "thresholds", "before": [HUMIDITY_THRESHOLD], "after": thresholds}
    ]


def test_inactive_room_takes_no_readings(center):
    room = add_room(center)
    center.admin.put(f"/rooms/{room['id']}", json=room | {"active": False})

    assert post_reading(center.admin, room, 45).json()["code"] == "room_unavailable"


def test_list_omits_rooms_of_other_centers(center, other_center):
    add_room(other_center)

    assert center.admin.get("/rooms").json() == []
