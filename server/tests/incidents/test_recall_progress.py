import pytest

from tests.event_builders import collect_pack, send_event
from tests.load_builders import (
    recall_load,
    record_machine_test,
    start_sterilizer_load,
    sterilize_packs,
    wash_packs,
)
from tests.statements import capture_statements
from traymark.accounts.models import AuditEntry
from traymark.packs.models import RefusedEvent
from traymark.quality.models import QualityIssue


@pytest.fixture
def pack(center):
    return center.add_pack("packed")


@pytest.fixture
def load(center, pack):
    return sterilize_packs(center, [pack])


def get_progress(center, issue_id):
    return center.admin.get(f"/issues/{issue_id}/recall").json()


def list_patients(center, issue_id):
    return center.admin.get(f"/issues/{issue_id}/patients").json()["patients"]


def open_recall(center, load):
    return recall_load(center, load).recall_issue_id


def list_barcodes_by_dept(progress, list_name):
    return {
        group["deptId"]: [row["barcode"] for row in group[list_name]]
        for group in progress["groups"]
        if group[list_name]
    }


def use_pack(center, pack, dept_id=None, **values):
    send_event(center, "dispatched", pack.barcode, deptId=dept_id or center.department.id)
    send_event(center, "used", pack.barcode, **values)


def test_packs_to_fetch_are_grouped_by_department(center):
    on_ward, in_store = center.add_packs("packed", 2)
    load = sterilize_packs(center, [on_ward, in_store])
    send_event(center, "dispatched", on_ward.barcode)

    progress = get_progress(center, open_recall(center, load))

    assert list_barcodes_by_dept(progress, "toFetch") == {
        str(center.department.id): [on_ward.barcode],
        None: [in_store.barcode],
    }


def test_collecting_a_recalled_pack_retrieves_it(center, pack, load):
    send_event(center, "dispatched", pack.barcode)
    issue_id = open_recall(center, load)

    collect_pack(center, pack)

    progress = get_progress(center, issue_id)
    assert (progress["toFetchCount"], progress["retrievedCount"]) == (0, 1)


def test_pack_dispatched_and_used_offline_during_a_recall_lists_its_ward_and_patient(
    center, pack, load
):
    issue_id = open_recall(center, load)

    use_pack(center, pack)

    ward_id = str(center.department.id)
    [patient] = list_patients(center, issue_id)
    assert center.reload_record(pack).status == "recalled"
    assert list_barcodes_by_dept(get_progress(center, issue_id), "toFetch") == {
        ward_id: [pack.barcode]
    }
    assert (patient["patientRef"], patient["deptId"]) == ("P-1001", ward_id)


def test_refusals_entered_by_mistake_leave_the_lists(center, pack, load):
    issue_id = open_recall(center, load)
    use_pack(center, pack)

    for refusal in center.list_records(RefusedEvent):
        body = {"resolution": "mistake", "note": "Wrong pack scanned"}
        center.admin.post(f"/refused-events/{refusal.id}/resolve", json=body).raise_for_status()

    assert list(list_barcodes_by_dept(get_progress(center, issue_id), "toFetch")) == [None]
    assert list_patients(center, issue_id) == []


def test_pack_dispatched_twice_is_listed_at_both_departments_and_counted_once(center, pack, load):
    send_event(center, "dispatched", pack.barcode)
    send_event(center, "dispatched", pack.barcode, deptId=center.add_department().id)

    progress = get_progress(center, open_recall(center, load))

    assert (len(progress["groups"]), progress["toFetchCount"]) == (2, 1)


def test_used_pack_is_followed_up_and_not_fetched(center, pack, load):
    use_pack(center, pack)

    progress = get_progress(center, open_recall(center, load))

    assert (progress["useCount"], progress["toFetchCount"]) == (1, 0)


def test_pack_returned_before_the_recall_is_listed_without_a_use_report(center, pack, load):
    send_event(center, "dispatched", pack.barcode)
    collect_pack(center, pack)

    progress = get_progress(center, open_recall(center, load))

    assert list_barcodes_by_dept(progress, "useNotReported") == {
        str(center.department.id): [pack.barcode]
    }


def test_sterile_pack_that_came_back_used_is_listed_without_a_use_report(center, pack, load):
    send_event(center, "recalled", pack.barcode, reason="came_back_used")
    collect_pack(center, pack)

    assert get_progress(center, open_recall(center, load))["useNotReportedCount"] == 1


def test_pack_that_was_washed_again_is_outside_the_recall_of_its_first_wash(center):
    pack = center.add_pack("counted")
    first_load = wash_packs(center, [pack])
    send_event(center, "rewash", pack.barcode)
    wash_packs(center, [pack])

    assert get_progress(center, open_recall(center, first_load))["packCount"] == 0


def test_biological_recall_holds_the_packs_of_a_running_load(center):
    machine = center.add_equipment("sterilizer")
    sterilize_packs(center, center.add_packs("packed", 2), machine)
    start_sterilizer_load(center, center.add_packs("packed", 1), machine)

    test = record_machine_test(center, machine, "biological", False)

    progress = get_progress(center, test.issue_id)
    assert (progress["toFetchCount"], progress["heldCount"]) == (2, 1)


def test_recall_of_one_pack_lists_only_that_pack(center):
    pack, _ = center.add_packs("dispatched", 2)
    send_event(center, "recalled", pack.barcode)

    [issue] = center.list_records(QualityIssue)

    assert list_barcodes_by_dept(get_progress(center, issue.id), "toFetch") == {
        str(center.department.id): [pack.barcode]
    }


def test_spellings_of_one_record_number_are_one_patient(center):
    first, second = center.add_packs("packed", 2)
    load = sterilize_packs(center, [first, second])
    use_pack(center, first, patientRef="P-1001")
    use_pack(center, second, patientRef="p - 1001")

    [patient] = list_patients(center, open_recall(center, load))

    assert len(patient["uses"]) == 2


def test_one_record_number_in_two_departments_is_two_patients(center):
    first, second = center.add_packs("packed", 2)
    load = sterilize_packs(center, [first, second])
    use_pack(center, first)
    use_pack(center, second, center.add_department().id)

    assert len(list_patients(center, open_recall(center, load))) == 2


def test_reading_the_patients_is_audited(center, load):
    issue_id = open_recall(center, load)

    list_patients(center, issue_id)

    [entry] = center.list_records(AuditEntry, action="patient_search")
    assert (entry.user_id, entry.subject_id) == (center.admin.user.id, issue_id)


def test_operator_reads_the_progress_without_any_patient_reference(center, pack, load):
    use_pack(center, pack)
    issue_id = recall_load(center, load, note="Infection of P-1001").recall_issue_id

    response = center.create_client("decon").get(f"/issues/{issue_id}/recall")

    assert response.status_code == 200
    assert "P-1001" not in response.text


@pytest.mark.parametrize("path", ["", "/recall", "/patients"])
def test_statement_count_does_not_grow_with_the_load(center, path):
    statement_counts = []
    for pack_count in (1, 6):
        packs = center.add_packs("packed", pack_count)
        issue_id = open_recall(center, sterilize_packs(center, packs))
        for pack in packs:
            use_pack(center, pack)
        with capture_statements() as statements:
            center.admin.get(f"/issues/{issue_id}{path}").raise_for_status()
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_use_that_arrived_before_its_pack_is_followed_up(center):
    barcode = center.create_barcode()
    send_event(center, "used", barcode)
    pack = center.update_record(center.add_pack("packed"), barcode=barcode)

    issue_id = open_recall(center, sterilize_packs(center, [pack]))

    assert [patient["patientRef"] for patient in list_patients(center, issue_id)] == ["P-1001"]
