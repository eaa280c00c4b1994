from uuid import uuid4

import pytest

from tests.event_builders import send_event
from tests.load_builders import (
    list_pack_statuses,
    post_recall,
    recall_load,
    record_machine_test,
    release_load,
    start_sterilizer_load,
    sterilize_packs,
    wash_packs,
)
from tests.statements import capture_statements
from traymark.accounts.models import AuditEntry, Language
from traymark.core.mail import OutboxMail
from traymark.packs.models import ProcessEvent
from traymark.quality.models import QualityIssue


@pytest.fixture
def passed_load(center, sterilizer_load):
    return release_load(center, sterilizer_load)


def send_events(center, pack, *event_types):
    for event_type in event_types:
        assert send_event(center, event_type, pack.barcode)["outcome"] == "applied"


def return_pack(center, pack):
    send_event(center, "collected", center.create_barcode(), previousBarcode=pack.barcode)


def run_loads(center, machine, load_count, **release_values):
    return [
        sterilize_packs(center, [center.add_pack("packed")], machine, **release_values)
        for _ in range(load_count)
    ]


def record_load_result(center, machine, load, is_pass):
    return record_machine_test(center, machine, "biological", is_pass, loadId=load.id)


def list_recall_flags(center, loads):
    return [center.reload_record(load).recalled_at is not None for load in loads]


def test_recall_reaches_packs_in_the_store_and_on_wards(center, passed_load, packed_packs):
    send_events(center, packed_packs[0], "dispatched")

    recall_load(center, passed_load)

    assert list_pack_statuses(center, packed_packs) == ["recalled", "recalled"]


def test_recall_leaves_used_and_returned_packs(center, passed_load, packed_packs):
    send_events(center, packed_packs[0], "dispatched", "used")
    send_events(center, packed_packs[1], "dispatched")
    return_pack(center, packed_packs[1])

    recall_load(center, passed_load)

    assert list_pack_statuses(center, packed_packs) == ["used", "dispatched"]


def test_recall_leaves_a_pack_that_a_later_load_sterilized(center, sterilizer_load, packed_packs):
    wet_pack = packed_packs[0]
    release_load(center, sterilizer_load, wetPackIds=[wet_pack.id])
    send_events(center, wet_pack, "counted")
    wash_packs(center, [wet_pack])
    send_events(center, wet_pack, "packed")
    sterilize_packs(center, [wet_pack])

    recall_load(center, sterilizer_load)

    assert list_pack_statuses(center, packed_packs) == ["sterile", "recalled"]


def test_wash_recall_reaches_washed_and_packed_packs(center, wash_load, counted_packs):
    release_load(center, wash_load)
    send_events(center, counted_packs[0], "packed")

    recall_load(center, wash_load)

    assert list_pack_statuses(center, counted_packs) == ["recalled", "recalled"]


def test_release_does_not_overwrite_a_recall(center, wash_load, counted_packs):
    release_load(center, wash_load)
    send_events(center, counted_packs[0], "packed")
    packs = [counted_packs[0], center.add_pack("packed")]
    load = start_sterilizer_load(center, packs)
    recall_load(center, wash_load)

    release_load(center, load)

    assert list_pack_statuses(center, packs) == ["recalled", "sterile"]
    assert center.reload_record(packs[0]).current_load_id is None


def test_recall_issue_names_the_load_and_every_member(center, passed_load, packed_packs):
    send_events(center, packed_packs[0], "dispatched", "used")

    load = recall_load(center, passed_load)

    [issue] = center.list_records(QualityIssue, id=load.recall_issue_id)
    assert (issue.origin, issue.load_ids) == ("load_recall", [load.id])
    assert set(issue.pack_ids) == {pack.id for pack in packed_packs}


def test_recall_is_audited(center, passed_load):
    recall_load(center, passed_load)

    [entry] = center.list_records(AuditEntry, action="recall")
    assert entry.subject_id == passed_load.id


def test_recall_is_mailed_in_the_readers_language(center, passed_load):
    manager = center.add_user("quality", language=Language.ZH)

    recall_load(center, passed_load)

    [mail] = center.list_records(OutboxMail, recipient=manager.email)
    assert "待追回的包：2" in mail.body


def test_repeated_recall_changes_nothing(center, passed_load):
    client_id = uuid4()

    for _ in range(2):
        recall_load(center, passed_load, clientId=client_id)

    assert len(center.list_records(ProcessEvent, type="recalled")) == 2
    assert len(center.list_records(QualityIssue)) == 1


def test_load_is_recalled_only_once(center, passed_load):
    recall_load(center, passed_load)

    assert post_recall(center, passed_load).json()["code"] == "load_already_recalled"


def test_operator_cannot_recall_a_load(center, passed_load):
    assert post_recall(center, passed_load, center.create_client("pack_steril")).status_code == 403


def test_scope_counts_the_packs_by_where_they_are(center):
    packs = center.add_packs("packed", 5)
    load = sterilize_packs(center, packs)
    for pack in packs[:4]:
        send_events(center, pack, "dispatched")
    send_events(center, packs[0], "used")
    return_pack(center, packs[1])

    scope = center.admin.get(f"/loads/{load.id}/recall-scope").json()

    assert (scope["usedPackCount"], scope["returnedPackCount"]) == (1, 1)
    assert scope["locations"] == [
        {"deptId": str(center.department.id), "packCount": 2},
        {"deptId": None, "packCount": 1},
    ]


def test_biological_failure_recalls_back_to_the_last_pass(center, sterilizer):
    loads = run_loads(center, sterilizer, 5)
    record_load_result(center, sterilizer, loads[1], True)

    record_load_result(center, sterilizer, loads[3], False)

    assert list_recall_flags(center, loads) == [False, False, True, True, True]


def test_biological_failure_without_a_pass_recalls_every_load(center, sterilizer):
    loads = run_loads(center, sterilizer, 2)

    record_machine_test(center, sterilizer, "biological", False)

    assert list_recall_flags(center, loads) == [True, True]


def test_pass_of_a_later_load_does_not_narrow_the_recall(center, sterilizer):
    loads = run_loads(center, sterilizer, 3)
    record_load_result(center, sterilizer, loads[2], True)

    record_load_result(center, sterilizer, loads[1], False)

    assert list_recall_flags(center, loads) == [True, True, True]


def test_failure_recalls_a_load_whose_first_indicator_passed(center, sterilizer):
    loads = run_loads(center, sterilizer, 1, biPass=True)

    record_load_result(center, sterilizer, loads[0], False)

    assert list_recall_flags(center, loads) == [True]


def test_biological_failure_leaves_other_machines(center, passed_load):
    record_machine_test(center, center.add_equipment("sterilizer"), "biological", False)

    assert list_recall_flags(center, [passed_load]) == [False]


def test_biological_failure_fails_running_and_waiting_loads(
    center, sterilizer, implant_load, implant_packs, packed_packs
):
    release_load(center, implant_load)
    loads = [implant_load, start_sterilizer_load(center, packed_packs, sterilizer)]

    record_machine_test(center, sterilizer, "biological", False)

    assert [center.reload_record(load).result for load in loads] == ["fail", "fail"]
    assert set(list_pack_statuses(center, implant_packs + packed_packs)) == {"quarantined"}


def test_biological_failure_at_release_recalls_earlier_loads(center, sterilizer):
    earlier_loads = run_loads(center, sterilizer, 1)

    run_loads(center, sterilizer, 1, biPass=False)

    assert list_recall_flags(center, earlier_loads) == [True]


def test_biological_failure_keeps_an_earlier_recall(center, sterilizer, passed_load):
    issue_id = recall_load(center, passed_load).recall_issue_id

    record_machine_test(center, sterilizer, "biological", False)

    assert center.reload_record(passed_load).recall_issue_id == issue_id


def test_biological_scope_names_the_loads_that_the_recall_reaches(center, sterilizer, packed_packs):
    loads = run_loads(center, sterilizer, 3)
    record_load_result(center, sterilizer, loads[0], True)
    start_sterilizer_load(center, packed_packs, sterilizer)
    path = f"/equipment/{sterilizer.id}/recall-scope"
    scope = center.admin.get(path, params={"loadId": str(loads[2].id)}).json()

    test = record_load_result(center, sterilizer, loads[2], False)

    [issue] = center.list_records(QualityIssue, id=test.issue_id)
    assert [load["id"] for load in scope["loads"]] == [str(load_id) for load_id in issue.load_ids]
    assert (scope["recalledPackCount"], scope["quarantinedPackCount"]) == (2, 2)


def test_recall_returns_an_archived_pack_to_the_working_set(center, passed_load, packed_packs):
    pack = packed_packs[0]
    center.update_record(pack, status="expired", is_in_working_set=False)

    recall_load(center, passed_load)

    synced_packs = center.admin.get("/sync").json()["changes"]["packs"]
    assert pack.barcode in [synced_pack["barcode"] for synced_pack in synced_packs]


def count_recall_statements(center, load_count):
    machine = center.add_equipment("sterilizer")
    implant_template = center.add_template(is_implant=True)
    for index in range(load_count):
        template = implant_template if index % 2 else center.template
        sterilize_packs(center, center.add_packs("packed", 2, template), machine)
    with capture_statements() as statements:
        record_machine_test(center, machine, "biological", False)
    return len(statements)


def test_statement_count_does_not_grow_with_the_loads(center):
    assert count_recall_statements(center, 50) == count_recall_statements(center, 4)
