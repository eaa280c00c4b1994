from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.concurrency import run_concurrently
from tests.load_builders import (
    GRAVITY_PROGRAM,
    MANUAL_PROGRAM,
    PRE_VACUUM_PROGRAM,
    WASH_PROGRAM,
    add_sterilizer,
    get_error,
    post_load,
    record_machine_test,
    release_load,
    start_sterilizer_load,
    start_wash_load,
)
from traymark.core.clock import get_current_time, get_day_start
from traymark.loads.models import Load
from traymark.packs.models import ProcessEvent
from traymark.packs.transitions import PackStatus


def add_restricted_pack(center, status, program_name):
    template = center.add_template(allowed_program_ids=[center.get_program(program_name).id])
    return center.add_pack(status, template)


def test_start_links_each_pack_to_the_load(center, sterilizer_load, packed_packs):
    pack = center.reload_record(packed_packs[0])

    assert pack.current_load_id == pack.sterilize_load_id == sterilizer_load.id


def test_start_writes_an_event_for_each_pack(center, wash_load):
    events = center.list_records(ProcessEvent, load_id=wash_load.id)

    assert [event.type for event in events] == ["wash_start", "wash_start"]


def test_start_counts_the_cycle_on_the_machine(center, sterilizer_load, sterilizer):
    machine = center.reload_record(sterilizer)

    assert (machine.cycle_count, machine.last_cycle_no) == (1, sterilizer_load.cycle_no)


def test_repeated_start_changes_nothing(center, counted_packs, washer):
    client_id = uuid4()

    loads = [start_wash_load(center, counted_packs, washer, clientId=client_id) for _ in range(2)]

    assert loads[0].change_number == loads[1].change_number
    assert center.reload_record(washer).cycle_count == 1


def test_manual_washes_run_side_by_side(center, counted_packs):
    loads = [start_wash_load(center, [pack], None, MANUAL_PROGRAM) for pack in counted_packs]

    assert [load.equipment_id for load in loads] == [None, None]


def test_machine_wash_requires_a_machine(center, counted_packs):
    response = post_load(center, counted_packs, None, WASH_PROGRAM)

    assert get_error(response) == (422, "value_required", "equipmentId")


def test_sterilizer_load_requires_its_cycle_values(center, packed_packs, sterilizer):
    response = post_load(center, packed_packs, sterilizer, GRAVITY_PROGRAM, params={"tempC": 121})

    assert get_error(response) == (422, "value_required", "params.holdMin")


def test_washer_cannot_run_a_sterilizer_program(center, packed_packs, washer):
    response = post_load(center, packed_packs, washer, GRAVITY_PROGRAM)

    assert get_error(response) == (422, "invalid_input", "equipmentId")


def test_deactivated_program_starts_no_load(center, counted_packs, washer):
    center.update_record(center.get_program(WASH_PROGRAM), active=False)

    response = post_load(center, counted_packs, washer, WASH_PROGRAM)

    assert response.json()["code"] == "program_inactive"


@pytest.mark.parametrize(
    "values",
    [
        {"has_failed_inspection": True},
        {"out_of_service_note": "Door seal"},
        {"biological_passes_needed": 1},
        {"active": False},
    ],
)
def test_machine_that_is_not_in_service_starts_no_load(center, packed_packs, values):
    machine = center.add_equipment("sterilizer", **values)

    response = post_load(center, packed_packs, machine, GRAVITY_PROGRAM)

    assert get_error(response) == (409, "machine_unavailable", "equipmentId")


def test_machine_past_its_maintenance_date_starts_no_load(center, counted_packs):
    last_maint_at = center.get_today() - timedelta(days=40)
    machine = center.add_equipment("washer", last_maint_at=last_maint_at, maint_interval_days=30)

    response = post_load(center, counted_packs, machine, WASH_PROGRAM)

    assert response.json()["detail"] == "Equipment is in state due"


def test_cycle_number_is_unique_for_a_machine_and_day(center, wash_load, washer):
    release_load(center, wash_load)
    packs = [center.add_pack("counted")]

    response = post_load(center, packs, washer, WASH_PROGRAM, cycleNo=wash_load.cycle_no)

    assert get_error(response) == (409, "cycle_number_taken", "cycleNo")


@pytest.mark.parametrize("status", [status for status in PackStatus if status != "packed"])
def test_sterilizer_refuses_a_pack_that_is_not_packed(center, sterilizer, status):
    response = post_load(center, [center.add_pack(status)], sterilizer, GRAVITY_PROGRAM)

    assert (response.status_code, response.json()["detail"]) == (409, f"Pack is in state {status}")


def test_refused_pack_is_named_and_nothing_starts(center, packed_packs, sterilizer):
    packs = [*packed_packs, center.add_pack("washed")]

    response = post_load(center, packs, sterilizer, GRAVITY_PROGRAM)

    assert response.json()["field"] == "packIds.2"
    assert center.list_records(Load) == center.list_records(ProcessEvent) == []


def test_sterilizer_refuses_an_expired_pack(center, sterilizer):
    pack = center.add_pack("packed", expires_at=get_current_time() - timedelta(hours=1))

    assert post_load(center, [pack], sterilizer, GRAVITY_PROGRAM).json()["code"] == "pack_expired"


def test_sterilizer_refuses_a_pack_that_was_reported_as_used(center, sterilizer):
    pack = center.add_pack("packed", use_reported_at=get_current_time())

    response = post_load(center, [pack], sterilizer, GRAVITY_PROGRAM)

    assert response.json()["code"] == "pack_already_used"


def test_pack_of_another_center_is_unknown(center, other_center, washer):
    response = post_load(center, [other_center.add_pack("counted")], washer, WASH_PROGRAM)

    assert response.json()["code"] == "pack_unknown"


def test_pack_listed_twice_is_refused(center, counted_packs, washer):
    response = post_load(center, counted_packs * 2, washer, WASH_PROGRAM)

    assert get_error(response) == (422, "invalid_input", "packIds")


def test_set_restricted_to_pre_vacuum_is_refused_in_a_gravity_load(center, sterilizer):
    pack = add_restricted_pack(center, "packed", PRE_VACUUM_PROGRAM)

    response = post_load(center, [pack], sterilizer, GRAVITY_PROGRAM)

    assert get_error(response) == (409, "program_not_allowed", "packIds.0")


def test_restricted_set_is_accepted_in_its_own_program(center, sterilizer):
    pack = add_restricted_pack(center, "packed", GRAVITY_PROGRAM)

    assert post_load(center, [pack], sterilizer, GRAVITY_PROGRAM).status_code == 201


def test_set_that_names_no_wash_program_allows_all_of_them(center, washer):
    pack = add_restricted_pack(center, "counted", PRE_VACUUM_PROGRAM)

    assert post_load(center, [pack], washer, WASH_PROGRAM).status_code == 201


@pytest.mark.parametrize(("at_packing", "at_start"), [(True, False), (False, True)])
def test_implant_requires_a_biological_indicator(center, at_packing, at_start):
    template = center.add_template(is_implant=at_packing)
    pack = center.add_pack("packed", template)
    center.update_record(template, is_implant=at_start)

    assert start_sterilizer_load(center, [pack]).requires_biological


def test_program_can_require_a_biological_indicator(center, packed_packs):
    center.update_record(center.get_program(GRAVITY_PROGRAM), requires_biological=True)

    assert start_sterilizer_load(center, packed_packs).requires_biological


def test_pre_vacuum_load_starts_from_the_passed_vacuum_test(center, packed_packs):
    load = start_sterilizer_load(center, packed_packs, add_sterilizer(center), PRE_VACUUM_PROGRAM)

    assert load.bd_pass is True


def test_vacuum_test_ends_at_the_centers_midnight(center, packed_packs, sterilizer):
    midnight = get_day_start(center.get_today(), center.record.time_zone)
    record_machine_test(
        center, sterilizer, "vacuum", True, testedAt=midnight - timedelta(minutes=1)
    )

    response = post_load(center, packed_packs, sterilizer, PRE_VACUUM_PROGRAM)

    assert response.json()["code"] == "vacuum_test_required"


@pytest.mark.parametrize(("results", "status_code"), [((True, False), 409), ((False, True), 201)])
def test_latest_vacuum_test_decides(center, packed_packs, sterilizer, results, status_code):
    for is_pass in results:
        record_machine_test(center, sterilizer, "vacuum", is_pass)

    response = post_load(center, packed_packs, sterilizer, PRE_VACUUM_PROGRAM)

    assert response.status_code == status_code


def test_wash_operator_cannot_start_a_sterilizer(center, packed_packs, sterilizer):
    client = center.create_client("decon")

    assert post_load(center, packed_packs, sterilizer, GRAVITY_PROGRAM, client).status_code == 403


def list_race_codes(*requests):
    responses = run_concurrently(*requests)
    return sorted(response.json().get("code", "started") for response in responses)


def test_race_for_one_pack_has_one_winner(center, counted_packs):
    machines = [center.add_equipment("washer") for _ in range(3)]

    codes = list_race_codes(
        *(partial(post_load, center, counted_packs, machine, WASH_PROGRAM) for machine in machines)
    )

    assert codes == ["pack_in_load", "pack_in_load", "started"]


def test_race_for_one_machine_has_one_winner(center, washer):
    packs = center.add_packs("counted", 3)

    codes = list_race_codes(
        *(partial(post_load, center, [pack], washer, WASH_PROGRAM) for pack in packs)
    )

    assert codes == ["machine_busy", "machine_busy", "started"]


def test_database_refuses_two_running_loads_in_one_machine(center, wash_load, washer):
    other_load = start_wash_load(center, [center.add_pack("counted")])

    with pytest.raises(IntegrityError):
        center.update_record(other_load, equipment_id=washer.id)
