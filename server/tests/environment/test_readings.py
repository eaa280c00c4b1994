import pytest

from tests.environment_builders import (
    advance_clock,
    build_reading,
    get_room,
    list_alarm_levels,
    list_alarms,
    post_batch,
    post_reading,
)
from tests.statements import capture_statements
from traymark.core.writes import open_write


def test_room_shows_its_newest_reading(center, room, gateway):
    post_batch(gateway, [build_reading(room, 44), build_reading(room, 41, age_minutes=5)])

    [latest] = get_room(center, room)["latestReadings"]

    assert (latest["metric"], latest["value"], latest["source"]) == ("rh_pct", 44, "gateway")


def test_reading_of_a_user_is_manual(center, room):
    post_reading(center.create_client("technician"), room, 44)

    assert get_room(center, room)["latestReadings"][0]["source"] == "manual"


def test_quality_manager_may_not_post_readings(center, room):
    assert post_reading(center.create_client("quality"), room, 44).status_code == 403


def test_repeated_batch_stores_nothing_and_raises_no_alarm(center, room, gateway):
    readings = [build_reading(room, 72)]
    post_batch(gateway, readings)

    with advance_clock(40):
        result = post_batch(gateway, readings).json()

    assert (result["storedCount"], result["duplicateCount"]) == (0, 1)
    assert len(list_alarms(center)) == 1


def test_batch_that_a_newer_reading_overtook_raises_no_alarm(center, room, gateway):
    post_reading(gateway, room, 45)

    result = post_batch(gateway, [build_reading(room, 72, age_minutes=5)]).json()

    assert result["storedCount"] == 1
    assert list_alarms(center) == []


@pytest.mark.parametrize(("ages", "values"), [([120], [72]), ([45, 0], [72, 45])])
def test_old_breach_in_a_backlog_raises_no_alarm(center, room, gateway, ages, values):
    readings = [
        build_reading(room, value, age_minutes=age) for age, value in zip(ages, values, strict=True)
    ]

    post_batch(gateway, readings).raise_for_status()

    assert list_alarms(center) == []


def test_delayed_breach_raises_an_alarm_while_it_is_the_newest_reading(center, room, gateway):
    post_batch(gateway, [build_reading(room, 72, age_minutes=45)])

    assert list_alarm_levels(center) == ["alarm"]


def test_recent_spike_inside_a_batch_raises_one_alarm(center, room, gateway):
    values = [45, 57, 72, 57, 45]
    readings = [
        build_reading(room, value, age_minutes=5 - index) for index, value in enumerate(values)
    ]

    post_batch(gateway, readings)

    assert [(alarm.level, alarm.value) for alarm in list_alarms(center)] == [("alarm", 72)]


def test_impossible_value_is_refused_with_the_reason(room, gateway):
    response = post_reading(gateway, room, 140)

    assert response.status_code == 422
    assert response.json()["code"] == "reading_impossible"
    assert response.json()["detail"] == "value 140 of rh_pct is outside 0 to 100"


@pytest.mark.parametrize("value", [True, None, "high"])
def test_value_must_be_a_number(room, gateway, value):
    assert post_reading(gateway, room, value).status_code == 422


def test_faulty_sensor_does_not_block_the_rest_of_a_batch(center, room, gateway):
    readings = [build_reading(room, -127, "temp_c"), build_reading(room, 72)]

    [refused] = post_batch(gateway, readings).json()["refused"]

    assert (refused["index"], refused["code"]) == (0, "reading_impossible")
    assert list_alarm_levels(center) == ["alarm"]


def test_reading_from_the_future_is_refused(room, gateway):
    response = post_batch(gateway, [build_reading(room, 45, age_minutes=-60)])

    assert response.json()["code"] == "reading_in_future"


def test_batch_over_the_limit_is_refused(room, gateway):
    assert post_batch(gateway, [build_reading(room, 45)] * 1001).status_code == 422


def test_room_of_another_center_is_refused(other_center, room):
    assert post_reading(other_center.admin, room, 72).json()["code"] == "room_unavailable"


@pytest.mark.parametrize("value", [45, 72])
def test_reading_without_a_new_alarm_does_not_wait_for_the_center_lock(
    center, room, gateway, value
):
    post_reading(gateway, room, 72)

    with open_write(center.id):
        response = post_reading(gateway, room, value)

    assert response.json()["storedCount"] == 1


def test_statement_count_does_not_grow_with_the_batch(room, gateway):
    readings = [build_reading(room, 45, age_minutes=age) for age in range(501)]
    with capture_statements() as single_statements:
        post_batch(gateway, readings[:1]).raise_for_status()

    with capture_statements() as batch_statements:
        post_batch(gateway, readings[1:]).raise_for_status()

    assert len(batch_statements) == len(single_statements)
