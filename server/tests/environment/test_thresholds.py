import pytest

from tests.concurrency import run_concurrently
from tests.environment_builders import (
    HUMIDITY_THRESHOLD,
    add_room,
    advance_clock,
    list_alarm_levels,
    list_alarms,
    post_acknowledgement,
    post_reading,
)

NEGATIVE_PRESSURE_THRESHOLD = {
    "metric": "dp_pa",
    "alarmLow": -20,
    "warnLow": -15,
    "warnHigh": -5,
    "alarmHigh": 0,
}


@pytest.fixture
def room(center):
    return add_room(center, thresholds=[HUMIDITY_THRESHOLD, NEGATIVE_PRESSURE_THRESHOLD])


@pytest.mark.parametrize(
    ("value", "expected_levels"),
    [
        (29.9, ["alarm"]),
        (30, ["warning"]),
        (34.9, ["warning"]),
        (35, []),
        (55, []),
        (55.1, ["warning"]),
        (60, ["warning"]),
        (60.1, ["alarm"]),
    ],
)
def test_value_on_a_limit_is_inside_its_band(center, room, value, expected_levels):
    post_reading(center.admin, room, value).raise_for_status()

    assert list_alarm_levels(center) == expected_levels


@pytest.mark.parametrize(
    ("value", "expected_levels"),
    [(-21, ["alarm"]), (-16, ["warning"]), (-10, []), (0, ["warning"]), (0.5, ["alarm"])],
)
def test_negative_pressure_limits_apply(center, room, value, expected_levels):
    post_reading(center.admin, room, value, "dp_pa").raise_for_status()

    assert list_alarm_levels(center) == expected_levels


def test_absent_limit_leaves_its_side_open(center):
    room = add_room(center, thresholds=[{"metric": "rh_pct", "alarmHigh": 60}])

    post_reading(center.admin, room, 0).raise_for_status()

    assert list_alarms(center) == []


def test_alarm_keeps_the_limits_that_were_in_force(center, room):
    post_reading(center.admin, room, 72)
    center.admin.put(f"/rooms/{room['id']}", json=room | {"thresholds": []}).raise_for_status()

    [alarm] = center.admin.get("/sync").json()["changes"]["alarms"]

    assert (alarm["roomName"], alarm["metric"], alarm["value"]) == (room["name"], "rh_pct", 72)
    assert alarm["limits"] == {"alarmLow": 30, "warnLow": 35, "warnHigh": 55, "alarmHigh": 60}


@pytest.mark.parametrize(("minutes", "expected_count"), [(25, 1), (31, 2)])
def test_repeat_adds_an_alarm_only_after_30_minutes(center, room, minutes, expected_count):
    post_reading(center.admin, room, 72)

    with advance_clock(minutes):
        post_reading(center.admin, room, 74).raise_for_status()

    assert len(list_alarms(center)) == expected_count


def test_repeat_after_acknowledgement_adds_no_alarm(center, room):
    post_reading(center.admin, room, 72)
    post_acknowledgement(center.admin, list_alarms(center)[0]).raise_for_status()

    post_reading(center.admin, room, 74)

    assert len(list_alarms(center)) == 1


def test_each_metric_has_its_own_alarm(center, room):
    post_reading(center.admin, room, 72)
    post_reading(center.admin, room, 3, "dp_pa")

    assert [alarm.metric for alarm in list_alarms(center)] == ["rh_pct", "dp_pa"]


def test_20_concurrent_bad_readings_raise_one_alarm(center, room):
    responses = run_concurrently(*[lambda: post_reading(center.admin, room, 72)] * 20)

    assert {response.status_code for response in responses} == {200}
    assert list_alarm_levels(center) == ["alarm"]


def test_open_warning_escalates_within_30_minutes(center, room):
    post_reading(center.admin, room, 57)
    [warning] = list_alarms(center)

    with advance_clock(10):
        post_reading(center.admin, room, 72)

    [alarm] = list_alarms(center)
    assert (alarm.level, alarm.value, alarm.warned_at) == ("alarm", 72, warning.raised_at)


def test_acknowledged_warning_escalates_as_a_new_alarm(center, room):
    post_reading(center.admin, room, 57)
    post_acknowledgement(center.admin, list_alarms(center)[0], "Watching it")

    post_reading(center.admin, room, 72)

    assert [(alarm.level, alarm.ack_note) for alarm in list_alarms(center)] == [
        ("warning", "Watching it"),
        ("alarm", None),
    ]


def test_warning_does_not_lower_an_alarm(center, room):
    post_reading(center.admin, room, 72)
    post_reading(center.admin, room, 57)

    assert list_alarm_levels(center) == ["alarm"]
