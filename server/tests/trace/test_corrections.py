from datetime import timedelta
from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently
from tests.event_builders import send_event
from tests.trace.requests import (
    list_used_barcodes,
    post_correction,
    read_trace,
    record_event,
    start_cycle,
)
from traymark.accounts.models import AuditEntry
from traymark.accounts.permissions import Role
from traymark.catalog.models import ServiceRate
from traymark.packs.models import Dispatch, PatientUse


@pytest.fixture
def pack(center):
    return center.add_pack("sterile")


@pytest.fixture
def dispatch_id(center, pack):
    return record_event(center, "dispatched", pack.barcode)


@pytest.fixture
def use_id(center, pack, dispatch_id):
    return record_event(center, "used", pack.barcode)


def add_department_with_rate(center, pack, rate_cents):
    department = center.add_department()
    center.add_record(
        ServiceRate,
        template_id=pack.template_id,
        department_id=department.id,
        rate_cents=rate_cents,
        effective_from=pack.packed_at - timedelta(days=1),
        created_by=center.admin.user.id,
    )
    return department


def test_search_follows_a_corrected_reference(center, pack, use_id):
    post_correction(center, "patient_ref", use_id, patientRef="P-2002")

    assert list_used_barcodes(center, "P-1001") == []
    assert list_used_barcodes(center, "p-2002") == [pack.barcode]


def test_original_reference_stays_visible(center, pack, use_id):
    post_correction(center, "patient_ref", use_id, patientRef="P-2002")

    [correction] = read_trace(center.admin, pack.barcode)["corrections"]

    assert (correction["previousPatientRef"], correction["patientRef"]) == ("P-1001", "P-2002")


def test_correction_appends_an_event_that_names_the_original(center, pack, use_id):
    post_correction(center, "void_use", use_id)

    *_, original, event = read_trace(center.admin, pack.barcode)["events"]

    assert (event["type"], event["note"]) == ("correction", "Typing error")
    assert event["details"]["correctedClientId"] == original["clientId"]


def test_void_use_leaves_the_search_and_keeps_the_status(center, pack, use_id):
    post_correction(center, "void_use", use_id)

    assert list_used_barcodes(center, "P-1001") == []
    assert center.reload_record(pack).status == "used"


def test_void_refused_use_no_longer_blocks_a_dispatch(center, pack):
    post_correction(center, "void_use", record_event(center, "used", pack.barcode))

    assert send_event(center, "dispatched", pack.barcode)["outcome"] == "applied"


def test_use_of_an_unknown_barcode_can_be_corrected(center):
    barcode = center.create_barcode()

    post_correction(center, "patient_ref", record_event(center, "used", barcode), patientRef="P-2")

    assert list_used_barcodes(center, "P-2") == [barcode]


def test_returned_pack_can_be_corrected(center, pack, use_id):
    start_cycle(center, pack)

    assert post_correction(center, "void_use", use_id).status_code == 201


@pytest.mark.usefixtures("use_id")
def test_department_moves_the_dispatch_the_pack_and_the_use(center, pack, dispatch_id):
    department = center.add_department()

    post_correction(center, "department", dispatch_id, deptId=department.id)

    records = [*center.list_records(Dispatch), *center.list_records(PatientUse)]
    assert {record.dept_id for record in [*records, center.reload_record(pack)]} == {department.id}


def test_corrected_department_pays_its_own_rate(center, pack, dispatch_id):
    department = add_department_with_rate(center, pack, 8000)

    post_correction(center, "department", dispatch_id, deptId=department.id)

    assert center.list_records(Dispatch)[0].rate_cents == 8000


def test_corrected_rate_survives_a_corrected_department(center, pack, dispatch_id):
    department = add_department_with_rate(center, pack, 8000)
    post_correction(center, "rate", dispatch_id, rateCents=1234)

    post_correction(center, "department", dispatch_id, deptId=department.id)

    assert center.list_records(Dispatch)[0].rate_cents == 1234


def test_pack_of_an_external_client_moves_to_no_other_department(center):
    owner = center.add_department(is_external_client=True)
    pack = center.add_pack("sterile", owner_dept_id=owner.id)
    dispatch_id = record_event(center, "dispatched", pack.barcode, deptId=owner.id)

    response = post_correction(center, "department", dispatch_id, deptId=center.department.id)

    assert response.json()["code"] == "wrong_client"


def test_department_of_another_center_is_not_found(center, other_center, dispatch_id):
    response = post_correction(center, "department", dispatch_id, deptId=other_center.department.id)

    assert response.status_code == 404


def test_void_dispatch_clears_the_location_and_keeps_the_status(center, pack, dispatch_id):
    post_correction(center, "void_dispatch", dispatch_id)

    stored_pack = center.reload_record(pack)
    assert center.list_records(Dispatch)[0].is_void
    assert (stored_pack.status, stored_pack.dept_id) == ("dispatched", None)


def test_quality_manager_cannot_correct_a_rate(center, dispatch_id):
    client = center.create_client("quality")

    assert post_correction(center, "rate", dispatch_id, client, rateCents=1).status_code == 403


def test_quality_manager_does_not_see_a_corrected_rate(center, pack, dispatch_id):
    post_correction(center, "rate", dispatch_id, rateCents=1234, note="Agreed 12.34")

    [correction] = read_trace(center.create_client("quality"), pack.barcode)["corrections"]

    assert [correction[name] for name in ("previousRateCents", "rateCents", "note")] == [None] * 3


@pytest.mark.parametrize("role", sorted(set(Role) - {Role.QUALITY, Role.ADMIN}))
def test_every_other_role_is_refused(center, role):
    response = post_correction(center, "void_use", uuid4(), center.create_client(role))

    assert response.status_code == 403


def test_entry_of_another_center_is_not_found(other_center, use_id):
    assert post_correction(other_center, "void_use", use_id).status_code == 404


def test_concurrent_retries_store_one_correction(center, pack, use_id):
    client_id = uuid4()

    def send_correction():
        return post_correction(center, "void_use", use_id, clientId=client_id).status_code

    assert run_concurrently(send_correction, send_correction) == [201, 201]
    assert len(read_trace(center.admin, pack.barcode)["corrections"]) == 1


def test_client_id_of_an_event_is_refused(center, use_id):
    assert post_correction(center, "void_use", use_id, clientId=use_id).status_code == 422


def test_void_entry_takes_no_further_correction(center, use_id):
    post_correction(center, "void_use", use_id)

    response = post_correction(center, "patient_ref", use_id, patientRef="P-2002")

    assert response.json()["code"] == "entry_void"


def test_unchanged_value_is_refused(center, use_id):
    response = post_correction(center, "patient_ref", use_id, patientRef="P-1001")

    assert response.json()["code"] == "correction_unchanged"


def test_blank_note_is_refused(center, use_id):
    assert post_correction(center, "void_use", use_id, note=" ").status_code == 422


def test_correction_is_audited(center, pack, use_id):
    post_correction(center, "void_use", use_id)

    [entry] = center.list_records(AuditEntry, action="correction")
    assert (entry.subject_name, entry.details) == (pack.barcode, {"kind": "void_use"})
