from datetime import timedelta
from uuid import uuid4

import pytest

from tests.load_builders import (
    get_error,
    list_pack_statuses,
    post_machine_test,
    record_machine_test,
    release_load,
)
from traymark.core.clock import get_current_time
from traymark.quality.models import QualityIssue


def record_biological_results(center, machine, *results):
    for is_pass in results:
        record_machine_test(center, machine, "biological", is_pass)
    return center.reload_record(machine)


@pytest.mark.parametrize("kind", ["vacuum", "biological"])
def test_test_is_recorded_on_a_machine_that_is_out_of_service(center, kind):
    machine = center.add_equipment("sterilizer", out_of_service_note="Door seal")

    assert post_machine_test(center, machine, kind, True).status_code == 201


def test_washer_has_no_tests(center, washer):
    response = post_machine_test(center, washer, "vacuum", True)

    assert get_error(response) == (422, "invalid_input", "equipmentId")


def test_biological_test_requires_its_lot(center, sterilizer):
    response = post_machine_test(center, sterilizer, "biological", True, lot=None)

    assert get_error(response) == (422, "value_required", "lot")


def test_test_cannot_be_in_the_future(center, sterilizer):
    tested_at = get_current_time() + timedelta(hours=1)

    response = post_machine_test(center, sterilizer, "vacuum", True, testedAt=tested_at)

    assert get_error(response) == (422, "time_out_of_range", "testedAt")


def test_result_cannot_name_the_load_of_another_machine(center, sterilizer_load):
    machine = center.add_equipment("sterilizer")

    response = post_machine_test(center, machine, "biological", True, loadId=sterilizer_load.id)

    assert get_error(response) == (422, "invalid_input", "loadId")


def test_older_vacuum_test_does_not_replace_the_machines_latest(center, sterilizer):
    latest_test = record_machine_test(center, sterilizer, "vacuum", False)

    tested_at = latest_test.tested_at - timedelta(hours=1)
    record_machine_test(center, sterilizer, "vacuum", True, testedAt=tested_at)

    machine = center.reload_record(sterilizer)
    assert machine.last_vacuum_test_at == latest_test.tested_at
    assert machine.last_vacuum_test_pass is False


def test_biological_test_of_a_load_is_dated_at_its_start(center, sterilizer, sterilizer_load):
    record_machine_test(center, sterilizer, "biological", True, loadId=sterilizer_load.id)

    assert center.reload_record(sterilizer).last_biological_test_at == sterilizer_load.started_at


def test_biological_pass_finishes_a_waiting_load(center, sterilizer, implant_load, implant_packs):
    release_load(center, implant_load)

    record_machine_test(center, sterilizer, "biological", True, loadId=implant_load.id)

    assert list_pack_statuses(center, implant_packs) == ["sterile", "sterile"]
    assert center.reload_record(sterilizer).last_load_pass is True


def test_biological_pass_does_not_replace_the_release(center, sterilizer, implant_load):
    record_machine_test(center, sterilizer, "biological", True, loadId=implant_load.id)

    assert center.reload_record(implant_load).result == "running"


def test_release_uses_a_biological_pass_that_was_entered_before(center, sterilizer, implant_load):
    record_machine_test(center, sterilizer, "biological", True, loadId=implant_load.id)

    assert release_load(center, implant_load).result == "pass"


def test_biological_pass_does_not_undo_a_failure(center, sterilizer, implant_load):
    release_load(center, implant_load, biPass=False)

    record_machine_test(center, sterilizer, "biological", True, loadId=implant_load.id)

    load = center.reload_record(implant_load)
    assert (load.result, load.bi_pass) == ("fail", False)


@pytest.mark.parametrize(
    ("results", "passes_needed"),
    [
        ((False,), 3),
        ((False, True, True), 1),
        ((False, True, True, True), 0),
        ((False, True, True, False, True), 2),
    ],
)
def test_machine_needs_three_passes_in_a_row(center, sterilizer, results, passes_needed):
    machine = record_biological_results(center, sterilizer, *results)

    assert machine.biological_passes_needed == passes_needed


def test_pass_of_an_earlier_load_is_not_one_of_the_three(center, sterilizer, sterilizer_load):
    record_machine_test(center, sterilizer, "biological", False)

    record_machine_test(center, sterilizer, "biological", True, loadId=sterilizer_load.id)

    assert center.reload_record(sterilizer).biological_passes_needed == 3


def test_repeated_pass_counts_once(center, sterilizer):
    record_machine_test(center, sterilizer, "biological", False)
    client_id = uuid4()

    for _ in range(3):
        record_machine_test(center, sterilizer, "biological", True, clientId=client_id)

    assert center.reload_record(sterilizer).biological_passes_needed == 2


def test_repeated_failure_opens_one_issue(center, sterilizer):
    client_id = uuid4()

    for _ in range(2):
        test = record_machine_test(center, sterilizer, "biological", False, clientId=client_id)

    assert [issue.id for issue in center.list_records(QualityIssue)] == [test.issue_id]


@pytest.mark.parametrize(
    ("role", "is_pass", "status_code"),
    [("pack_steril", True, 201), ("quality", False, 201), ("quality", True, 403)],
)
def test_quality_manager_records_only_failures(center, sterilizer, role, is_pass, status_code):
    client = center.create_client(role)

    response = post_machine_test(center, sterilizer, "biological", is_pass, client)

    assert response.status_code == status_code


def test_tests_are_listed_latest_first_in_pages(center, sterilizer):
    tests = [record_machine_test(center, sterilizer, "vacuum", True) for _ in range(3)]
    path = f"/equipment/{sterilizer.id}/tests"

    first_page = center.admin.get(path, params={"limit": 2}).json()
    second_page = center.admin.get(path, params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(test.id) for test in reversed(tests)]
