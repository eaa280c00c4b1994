from datetime import timedelta

import pytest

from tests.load_builders import (
    GRAVITY_PROGRAM,
    PRE_VACUUM_PROGRAM,
    get_error,
    post_load,
    post_release,
    record_machine_test,
    release_load,
    start_sterilizer_load,
)
from traymark.core.clock import get_current_time
from traymark.packs.models import ProcessEvent


def get_time_hours_ago(hour_count):
    return get_current_time() - timedelta(hours=hour_count)


def build_late_entry(started_hours_ago, ended_hours_ago=None):
    return {
        "reason": "Network outage",
        "startedAt": get_time_hours_ago(started_hours_ago),
        "endedAt": None if ended_hours_ago is None else get_time_hours_ago(ended_hours_ago),
    }


def add_old_packs(center):
    return center.add_packs("packed", 1, status_changed_at=get_time_hours_ago(10))


def post_late_load(center, machine, late_entry, program_name=GRAVITY_PROGRAM):
    return post_load(center, add_old_packs(center), machine, program_name, lateEntry=late_entry)


def start_late_load(center, machine, late_entry):
    return start_sterilizer_load(center, add_old_packs(center), machine, lateEntry=late_entry)


def test_late_load_gives_its_events_the_real_times(center, sterilizer):
    late_entry = build_late_entry(3, 2)

    release_load(center, start_late_load(center, sterilizer, late_entry), earlyReleaseReason=None)

    event_times = [event.at for event in center.list_records(ProcessEvent)]
    assert event_times == [late_entry["startedAt"], late_entry["endedAt"]]


def test_finished_load_is_entered_while_the_machine_runs_another(
    center, sterilizer, sterilizer_load
):
    assert post_late_load(center, sterilizer, build_late_entry(3, 2)).status_code == 201


def test_late_load_cannot_overlap_another(center, sterilizer):
    start_late_load(center, sterilizer, build_late_entry(4, 2))

    response = post_late_load(center, sterilizer, build_late_entry(3, 1))

    assert response.json()["code"] == "machine_busy"


def test_older_load_does_not_replace_the_machines_last_result(center, sterilizer, sterilizer_load):
    release_load(center, sterilizer_load)

    release_load(center, start_late_load(center, sterilizer, build_late_entry(3, 2)), ciPass=False)

    assert center.reload_record(sterilizer).last_load_pass is True


@pytest.mark.parametrize(
    ("hours_ago", "field"), [((-1,), "startedAt"), ((2, 3), "endedAt"), ((2, -1), "endedAt")]
)
def test_late_times_must_be_in_order_and_past(center, sterilizer, hours_ago, field):
    response = post_late_load(center, sterilizer, build_late_entry(*hours_ago))

    assert get_error(response) == (422, "time_out_of_range", f"lateEntry.{field}")


def test_late_load_refuses_a_pack_that_was_packed_after_its_start(center, packed_packs, sterilizer):
    late_entry = build_late_entry(3, 2)

    response = post_load(center, packed_packs, sterilizer, GRAVITY_PROGRAM, lateEntry=late_entry)

    assert response.json()["code"] == "pack_not_ready_at_start"


def test_late_pre_vacuum_load_needs_a_test_from_before_its_start(center, sterilizer):
    record_machine_test(center, sterilizer, "vacuum", True)

    response = post_late_load(center, sterilizer, build_late_entry(3, 2), PRE_VACUUM_PROGRAM)

    assert response.json()["code"] == "vacuum_test_required"


@pytest.mark.parametrize("failed_hours_ago", [5, 1])
def test_late_load_cannot_escape_a_biological_recall(center, sterilizer, failed_hours_ago):
    tested_at = get_time_hours_ago(failed_hours_ago)
    record_machine_test(center, sterilizer, "biological", False, testedAt=tested_at)
    for _ in range(3):
        record_machine_test(center, sterilizer, "biological", True)

    response = post_late_load(center, sterilizer, build_late_entry(3, 2))

    assert response.json()["code"] == "machine_unavailable"


def test_late_release_stores_the_real_end_and_its_reason(center, sterilizer_load):
    center.update_record(sterilizer_load, started_at=get_time_hours_ago(3))
    late_entry = {"reason": "Server down", "endedAt": get_time_hours_ago(2)}

    load = release_load(center, sterilizer_load, lateEntry=late_entry)

    assert (load.ended_at, load.late_entry_reason) == (late_entry["endedAt"], "Server down")


def test_late_release_cannot_end_before_the_start(center, sterilizer_load):
    late_entry = {"reason": "Server down", "endedAt": get_time_hours_ago(2)}

    response = post_release(center, sterilizer_load, lateEntry=late_entry)

    assert get_error(response) == (422, "time_out_of_range", "lateEntry.endedAt")
