from uuid import uuid4

import pytest

from tests.event_builders import send_event
from tests.load_builders import sterilize_packs
from tests.media_builders import upload_media
from tests.statements import capture_statements
from tests.trace.requests import (
    process_pack,
    read_trace,
    record_event,
    start_cycle,
    upload_signature,
    use_new_pack,
)
from traymark.accounts.permissions import Role
from traymark.catalog.models import TemplateRevision


def test_trace_lists_events_in_order(center):
    trace = read_trace(center.admin, process_pack(center).barcode)

    assert [event["type"] for event in trace["events"]] == [
        "collected",
        "counted",
        "wash_start",
        "washed",
        "packed",
        "steril_start",
        "sterile",
    ]


def test_trace_names_the_machines_of_its_loads(center):
    trace = read_trace(center.admin, process_pack(center).barcode)

    assert [load["equipmentName"] for load in trace["loads"]] == ["Washer 2", "Sterilizer 1"]


def test_handover_names_the_operator_the_department_and_the_nurse(center):
    [event] = read_trace(center.admin, start_cycle(center).barcode)["events"]

    assert event["userName"] == center.admin.user.display_name
    assert event["deptName"] == center.department.name
    assert event["details"]["counterpartName"] == "Sun Yi"


def test_count_has_every_line_of_the_set(center):
    pack = center.add_pack("collected")
    differences = [{"itemIndex": 1, "actual": 1}]
    send_event(center, "counted", pack.barcode, differences=differences, note="One short")

    [event] = read_trace(center.admin, pack.barcode)["events"]

    lines = [(line["name"], line["qty"], line["actual"]) for line in event["lines"]]
    assert lines == [("Needle holder", 1, 1), ("Forceps", 2, 1)]


def test_count_keeps_its_lines_after_the_template_changes(center):
    pack = center.add_pack("collected")
    send_event(center, "counted", pack.barcode)
    revision = center.add_record(
        TemplateRevision,
        template_id=center.template.id,
        name="Suture set",
        is_implant=False,
        items=[{"name": "Scissors", "specification": None, "qty": 1}],
        instrument_count=1,
    )
    center.update_record(center.template, revision_id=revision.id)

    [event] = read_trace(center.admin, pack.barcode)["events"]

    assert [line["name"] for line in event["lines"]] == ["Needle holder", "Forceps"]


def test_signature_is_null_until_its_file_arrives(center):
    [event] = read_trace(center.admin, start_cycle(center).barcode)["events"]

    assert event["signatureMediaId"] is not None
    assert event["signature"] is None


def test_signature_of_another_center_is_not_shown(center, other_center):
    pack = start_cycle(center, signatureMediaId=upload_signature(other_center))

    assert read_trace(center.admin, pack.barcode)["events"][0]["signature"] is None


def test_event_lists_its_photos(center):
    pack, media_id = center.add_pack("collected"), uuid4()
    client_id = record_event(center, "counted", pack.barcode)
    upload_media(center.admin, id=media_id, ownerType="event", ownerId=client_id)

    [event] = read_trace(center.admin, pack.barcode)["events"]

    assert [media["id"] for media in event["media"]] == [str(media_id)]


def test_trace_links_the_earlier_and_later_cycle(center):
    first_cycle = center.add_pack("used")
    second_cycle = center.update_record(start_cycle(center, first_cycle), status="used")
    third_cycle = start_cycle(center, second_cycle)

    trace = read_trace(center.admin, second_cycle.barcode)

    assert trace["previousCycle"]["barcode"] == first_cycle.barcode
    assert trace["nextCycle"]["barcode"] == third_cycle.barcode


def test_refused_dispatch_appears_with_its_department(center):
    pack = center.add_pack("recalled")
    send_event(center, "dispatched", pack.barcode)

    [refusal] = read_trace(center.admin, pack.barcode)["refusedEvents"]

    assert (refusal["type"], refusal["deptName"]) == ("dispatched", center.department.name)


def test_barcode_without_a_pack_shows_its_refused_events(center):
    barcode = center.create_barcode()
    send_event(center, "used", barcode)

    trace = read_trace(center.admin, barcode)

    assert trace["pack"] is None
    assert [refusal["code"] for refusal in trace["refusedEvents"]] == ["pack_unknown"]


def test_use_that_arrived_before_its_pack_appears_in_the_trace(center):
    barcode = center.create_barcode()
    send_event(center, "used", barcode)
    send_event(center, "collected", barcode)

    assert [use["patientRef"] for use in read_trace(center.admin, barcode)["uses"]] == ["P-1001"]


def test_held_use_appears_once_after_its_dispatch_arrives(center):
    pack = use_new_pack(center, "sterile")
    send_event(center, "dispatched", pack.barcode, at=pack.packed_at)

    trace = read_trace(center.admin, pack.barcode)

    assert [event["type"] for event in trace["events"]] == ["dispatched", "used"]
    assert trace["refusedEvents"] == []


def test_barcode_without_records_is_not_found(center):
    assert center.admin.get(f"/trace/pack/{center.create_barcode()}").status_code == 404


def test_pack_of_another_center_is_not_found(center, other_center):
    pack = use_new_pack(other_center, "recalled")

    assert center.admin.get(f"/trace/pack/{pack.barcode}").status_code == 404


@pytest.mark.parametrize("role", Role)
def test_only_quality_and_admin_see_the_patient_reference(center, role):
    [use] = read_trace(center.create_client(role), use_new_pack(center).barcode)["uses"]

    assert use["patientRef"] == ("P-1001" if role in ("quality", "admin") else "••••01")


def test_short_patient_reference_is_masked_whole(center):
    pack = use_new_pack(center, patientRef="17")

    assert read_trace(center.admin, pack.barcode, masked=True)["uses"][0]["patientRef"] == "••••"


@pytest.mark.parametrize(("role", "expected_rate"), [("admin", 5000), ("quality", None)])
def test_only_admin_sees_the_rate(center, role, expected_rate):
    pack = center.add_pack("sterile")
    send_event(center, "dispatched", pack.barcode)

    [dispatch] = read_trace(center.create_client(role), pack.barcode)["dispatches"]

    assert dispatch["rateCents"] == expected_rate


@pytest.mark.parametrize("pack_count", [1, 60])
def test_trace_takes_one_statement_after_authentication(center, pack_count):
    packs = center.add_packs("packed", pack_count)
    sterilize_packs(center, packs)

    with capture_statements() as statements:
        read_trace(center.admin, packs[0].barcode)

    assert len(statements) == 2
