from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently
from tests.event_builders import send_event
from tests.load_builders import (
    GRAVITY_PROGRAM,
    MANUAL_PROGRAM,
    PASSING_PARAMS,
    PRE_VACUUM_PROGRAM,
    add_sterilizer,
    get_error,
    list_pack_statuses,
    post_abort,
    post_load,
    post_release,
    record_machine_test,
    release_load,
    start_sterilizer_load,
    start_wash_load,
    wash_packs,
)
from tests.statements import capture_statements
from traymark.core.clock import get_current_time
from traymark.packs.models import ProcessEvent
from traymark.quality.models import QualityIssue

FAILING_RELEASES = [
    {"ciPass": False},
    {"bdPass": False},
    {"biPass": False},
    {"decision": "fail", "note": "Door leaked"},
    {"decision": "fail", "reachedParams": PASSING_PARAMS["gravity"] | {"tempC": 118}},
]


@pytest.fixture
def pre_vacuum_machine(center):
    return add_sterilizer(center)


@pytest.fixture
def pre_vacuum_load(center, packed_packs, pre_vacuum_machine):
    return start_sterilizer_load(center, packed_packs, pre_vacuum_machine, PRE_VACUUM_PROGRAM)


def test_passed_wash_moves_its_packs_to_washed(center, wash_load):
    packs = post_release(center, wash_load).json()["packs"]

    assert {(pack["status"], pack["currentLoadId"]) for pack in packs} == {("washed", None)}


def test_failed_wash_leaves_its_packs_counted_and_free(center, wash_load):
    response = post_release(center, wash_load, decision="fail", reachedParams={"a0": 5})

    packs = response.json()["packs"]
    assert {(pack["status"], pack["currentLoadId"]) for pack in packs} == {("counted", None)}


def test_wash_cannot_pass_below_its_a0_limit(center, wash_load):
    response = post_release(center, wash_load, reachedParams={"a0": 5})

    assert get_error(response) == (422, "limits_missed", "reachedParams.a0")


def test_wash_has_no_indicators(center, wash_load):
    response = post_release(center, wash_load, biPass=True)

    assert get_error(response) == (422, "invalid_input", "biPass")


def test_manual_wash_requires_its_disinfectant(center, counted_packs):
    load = start_wash_load(center, counted_packs, None, MANUAL_PROGRAM)

    response = post_release(center, load, reachedParams={"contactMin": 30})

    assert get_error(response) == (422, "value_required", "reachedParams.disinfectant")


def test_manual_wash_passes_without_a0(center, counted_packs):
    load = start_wash_load(center, counted_packs, None, MANUAL_PROGRAM)

    assert release_load(center, load).result == "pass"


def test_passed_wash_clears_an_earlier_use_report(center):
    pack = center.add_pack("counted", use_reported_at=get_current_time() - timedelta(hours=1))

    wash_packs(center, [pack])

    assert center.reload_record(pack).use_reported_at is None


def test_passed_sterilizer_load_makes_its_packs_sterile(center, sterilizer_load, packed_packs):
    assert release_load(center, sterilizer_load).result == "pass"
    assert list_pack_statuses(center, packed_packs) == ["sterile", "sterile"]


def test_release_copies_its_result_to_the_machine(center, sterilizer_load, sterilizer):
    load = release_load(center, sterilizer_load)

    machine = center.reload_record(sterilizer)
    assert (machine.last_load_ended_at, machine.last_load_pass) == (load.ended_at, True)


@pytest.mark.parametrize("values", FAILING_RELEASES)
def test_failed_load_quarantines_its_packs(center, sterilizer_load, packed_packs, values):
    assert release_load(center, sterilizer_load, **values).result == "fail"
    assert list_pack_statuses(center, packed_packs) == ["quarantined", "quarantined"]


@pytest.mark.parametrize("values", FAILING_RELEASES)
def test_failed_load_opens_one_issue(center, sterilizer_load, values):
    release_load(center, sterilizer_load, **values)

    [issue] = center.list_records(QualityIssue)
    assert (issue.type, issue.load_ids, len(issue.pack_ids)) == (
        "load_fail",
        [sterilizer_load.id],
        2,
    )


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"ciPass": None}, "ciPass"),
        ({"reachedParams": {}}, "reachedParams.tempC"),
        ({"biPass": True, "biLot": None}, "biLot"),
        ({"decision": "fail"}, "note"),
    ],
)
def test_release_requires_each_value(center, sterilizer_load, values, field):
    response = post_release(center, sterilizer_load, **values)

    assert get_error(response) == (422, "value_required", field)


def test_release_has_no_default_decision(center, sterilizer_load):
    path = f"/loads/{sterilizer_load.id}/release"

    response = center.admin.post(path, json={"clientId": str(uuid4())})

    assert get_error(response) == (422, "invalid_input", "decision")


@pytest.mark.parametrize(("name", "value"), [("tempC", 128), ("tempC", 137.1), ("holdMin", 3.9)])
def test_load_that_missed_a_limit_cannot_pass(center, pre_vacuum_load, name, value):
    params = PASSING_PARAMS["pre_vacuum"] | {name: value}

    response = post_release(center, pre_vacuum_load, reachedParams=params)

    assert get_error(response) == (422, "limits_missed", f"reachedParams.{name}")


@pytest.mark.parametrize(
    ("name", "value"), [("tempC", 134), ("tempC", 137), ("holdMin", 4), ("pressureKPa", 150)]
)
def test_load_passes_at_its_limits_and_at_any_pressure(center, pre_vacuum_load, name, value):
    params = PASSING_PARAMS["pre_vacuum"] | {name: value}

    assert release_load(center, pre_vacuum_load, reachedParams=params).result == "pass"


def test_vacuum_failure_at_release_stops_the_next_load(center, pre_vacuum_load, pre_vacuum_machine):
    release_load(center, pre_vacuum_load, bdPass=False)

    packs = [center.add_pack("packed")]
    response = post_load(center, packs, pre_vacuum_machine, PRE_VACUUM_PROGRAM)

    assert response.json()["code"] == "vacuum_test_failed"


def test_release_within_the_hold_time_requires_a_reason(center, sterilizer_load):
    response = post_release(center, sterilizer_load, earlyReleaseReason=None)

    assert get_error(response) == (422, "early_release_reason_required", "earlyReleaseReason")


def test_release_after_the_hold_time_needs_no_reason(center, sterilizer_load):
    center.update_record(sterilizer_load, started_at=get_current_time() - timedelta(minutes=31))

    assert release_load(center, sterilizer_load, earlyReleaseReason=None).result == "pass"


def test_wet_pack_is_quarantined_while_the_load_passes(center, sterilizer_load, packed_packs):
    load = release_load(center, sterilizer_load, wetPackIds=[packed_packs[0].id])

    assert load.result == "pass"
    assert list_pack_statuses(center, packed_packs) == ["quarantined", "sterile"]


def test_wet_pack_opens_an_issue(center, sterilizer_load, packed_packs):
    release_load(center, sterilizer_load, wetPackIds=[packed_packs[0].id])

    [issue] = center.list_records(QualityIssue)
    assert (issue.type, issue.pack_ids) == ("wet_pack", [packed_packs[0].id])


def test_wet_pack_must_be_in_the_load(center, sterilizer_load):
    response = post_release(center, sterilizer_load, wetPackIds=[center.add_pack("packed").id])

    assert get_error(response) == (422, "invalid_input", "wetPackIds")


def test_aborted_load_is_a_failed_one(center, sterilizer_load):
    load = post_abort(center, sterilizer_load).json()["load"]

    assert (load["result"], load["isAborted"]) == ("fail", True)
    assert [issue.type for issue in center.list_records(QualityIssue)] == ["load_fail"]


def test_abort_requires_a_note(center, wash_load):
    assert get_error(post_abort(center, wash_load, note=None)) == (422, "value_required", "note")


def test_load_without_its_biological_result_stays_running(center, implant_load, implant_packs):
    assert release_load(center, implant_load).result == "running"
    assert list_pack_statuses(center, implant_packs) == ["packed", "packed"]


def test_load_that_waits_for_its_result_frees_the_machine(
    center, implant_load, packed_packs, sterilizer
):
    release_load(center, implant_load)

    assert post_load(center, packed_packs, sterilizer, GRAVITY_PROGRAM).status_code == 201


def test_biological_pass_at_release_passes_an_implant_load(center, implant_load):
    load = release_load(center, implant_load, biPass=True, biLot="L-7")

    assert (load.result, load.bi_pass, load.bi_lot) == ("pass", True, "L-7")


def test_biological_pass_does_not_outweigh_a_failed_indicator(center, implant_load):
    assert release_load(center, implant_load, biPass=True, ciPass=False).result == "fail"


def test_failed_indicator_does_not_wait_for_the_biological_result(center, implant_load):
    assert release_load(center, implant_load, ciPass=False).result == "fail"


def test_load_that_waits_for_its_result_is_released_only_once(center, implant_load):
    release_load(center, implant_load)

    assert post_release(center, implant_load).json()["code"] == "load_already_released"


def test_abort_of_a_waiting_load_keeps_its_release_values(center, implant_load):
    released_load = release_load(center, implant_load)

    post_abort(center, implant_load)

    load = center.reload_record(implant_load)
    assert (load.result, load.reached_params) == ("fail", released_load.reached_params)


def test_late_pass_leaves_a_repacked_wet_pack_unsterile(
    center, implant_load, implant_packs, sterilizer
):
    wet_pack = implant_packs[0]
    release_load(center, implant_load, wetPackIds=[wet_pack.id])
    send_event(center, "counted", wet_pack.barcode)
    wash_packs(center, [wet_pack])
    send_event(center, "packed", wet_pack.barcode)

    record_machine_test(center, sterilizer, "biological", True, loadId=implant_load.id)

    assert list_pack_statuses(center, implant_packs) == ["packed", "sterile"]


def test_running_load_finishes_on_a_machine_that_became_due(center, wash_load, washer):
    center.update_record(washer, has_failed_inspection=True)

    assert release_load(center, wash_load).result == "pass"


def test_repeated_release_changes_nothing(center, sterilizer_load):
    client_id = uuid4()

    for _ in range(2):
        release_load(center, sterilizer_load, clientId=client_id, ciPass=False)

    assert len(center.list_records(ProcessEvent, type="quarantined")) == 2
    assert len(center.list_records(QualityIssue)) == 1


def test_race_to_release_has_one_winner(center, sterilizer_load):
    responses = run_concurrently(
        partial(post_release, center, sterilizer_load),
        partial(post_release, center, sterilizer_load, ciPass=False),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_sterilizer_operator_cannot_finish_a_wash(center, wash_load):
    assert post_release(center, wash_load, center.create_client("pack_steril")).status_code == 403


def test_load_of_another_center_is_not_found(other_center, wash_load):
    assert post_release(other_center, wash_load).status_code == 404


def count_load_statements(center, pack_count):
    packs = center.add_packs("packed", pack_count)
    machine = center.add_equipment("sterilizer")
    with capture_statements() as statements:
        load = start_sterilizer_load(center, packs, machine)
        release_load(center, load, biPass=True, wetPackIds=[pack.id for pack in packs[::2]])
    return len(statements)


def test_statement_count_does_not_grow_with_the_packs(center):
    assert count_load_statements(center, 200) == count_load_statements(center, 4)
