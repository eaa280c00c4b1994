from tests.environment_builders import build_reading, post_batch
from traymark.environment.schemas import MAX_READINGS_PER_BATCH

MINUTES_PER_DAY = 24 * 60


def read_segments(center, room, values_by_age):
    """Store humidity readings, keyed by their age in minutes, and return their series."""
    readings = [build_reading(room, value, age_minutes=age) for age, value in values_by_age.items()]
    for index in range(0, len(readings), MAX_READINGS_PER_BATCH):
        batch = readings[index : index + MAX_READINGS_PER_BATCH]
        post_batch(center.admin, batch).raise_for_status()
    metrics = center.admin.get(f"/rooms/{room['id']}/series").json()["metrics"]
    return next(series["segments"] for series in metrics if series["metric"] == "rh_pct")


def test_day_of_10_second_readings_is_reduced_but_keeps_a_one_minute_spike(center, room):
    ages = [index / 6 for index in range(MINUTES_PER_DAY * 6)]
    values_by_age = {age: 90 if 600 <= age < 601 else 45 for age in ages}

    [points] = read_segments(center, room, values_by_age)

    assert len(points) < 600
    assert max(point["value"] for point in points) == 90


def test_dip_is_kept(center, room):
    [points] = read_segments(center, room, {age: 12 if age == 30 else 45 for age in range(60)})

    assert min(point["value"] for point in points) == 12


def test_outage_splits_the_series(center, room):
    ages = [*range(60), *range(80, 140)]

    assert len(read_segments(center, room, dict.fromkeys(ages, 45))) == 2


def test_readings_every_15_minutes_are_one_segment(center, room):
    assert len(read_segments(center, room, dict.fromkeys(range(0, 300, 15), 45))) == 1


def test_readings_hours_apart_are_single_points(center, room):
    segments = read_segments(center, room, {0: 45, 480: 46, 960: 47})

    assert [len(segment) for segment in segments] == [1, 1, 1]


def test_readings_older_than_a_day_are_left_out(center, room):
    assert read_segments(center, room, {MINUTES_PER_DAY + 1: 45}) == []
