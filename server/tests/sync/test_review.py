from datetime import timedelta
from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.event_builders import build_event, post_events, send_event
from traymark.core.clock import get_current_time
from traymark.packs.models import Dispatch, PatientUse, RefusedEvent


def add_refusal(center, event_type, barcode, **values):
    client_id = send_event(center, event_type, barcode, **values)["clientId"]
    [refusal] = center.list_records(RefusedEvent, client_id=client_id)
    return refusal


def add_refused_dispatch(center):
    return add_refusal(center, "dispatched", center.add_pack("recalled").barcode)


def add_pack_of_external_client(center):
    owner = center.add_department(is_external_client=True)
    return center.add_pack("sterile", owner_dept_id=owner.id)


def post_resolution(client, refusal, resolution, note="Checked with the ward"):
    body = {"resolution": resolution, "note": note}
    return client.post(f"/refused-events/{refusal.id}/resolve", json=body)


def get_page(client, **params):
    return client.get("/refused-events", params=params).json()


def test_list_names_the_author_the_pack_and_the_department(center):
    add_refused_dispatch(center)

    [item] = get_page(center.create_client("quality"))["items"]

    assert (item["userName"], item["packName"], item["deptName"]) == (
        "Administrator",
        "Suture set",
        center.department.name,
    )


def test_list_pages_from_the_latest(center):
    refusal_ids = [str(add_refused_dispatch(center).id) for _ in range(3)]

    first_page = get_page(center.admin, limit=2)
    last_page = get_page(center.admin, limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == refusal_ids[::-1]
    assert last_page["nextCursor"] is None


def test_list_holds_no_patient_reference(center):
    add_refusal(center, "used", center.add_pack("recalled").barcode)

    assert "P-1001" not in center.admin.get("/refused-events").text


def test_list_holds_nothing_of_another_center(center, other_center):
    add_refused_dispatch(other_center)

    assert get_page(center.admin)["items"] == []


def test_resolved_event_moves_to_the_resolved_list(center):
    manager = center.create_client("quality", display_name="Zhao Min")

    post_resolution(manager, add_refused_dispatch(center), "mistake", "Scanned twice")

    [item] = get_page(manager, status="resolved")["items"]
    assert (item["resolvedByName"], item["resolutionNote"]) == ("Zhao Min", "Scanned twice")
    assert get_page(manager)["items"] == []


def test_resolved_event_leaves_the_working_set(center):
    refusal = add_refused_dispatch(center)
    cursor = center.admin.get("/sync").json()["cursor"]

    post_resolution(center.admin, refusal, "mistake")

    page = center.admin.get("/sync", params={"since": cursor}).json()
    assert page["removed"] == {"refusedEvents": [str(refusal.id)]}


def test_operator_can_neither_list_nor_resolve(center):
    operator = center.create_client("dispatch")

    assert operator.get("/refused-events").status_code == 403
    assert post_resolution(operator, add_refused_dispatch(center), "mistake").status_code == 403


def test_event_of_another_center_cannot_be_resolved(center, other_center):
    refusal = add_refused_dispatch(other_center)

    assert post_resolution(center.admin, refusal, "mistake").status_code == 404


@pytest.mark.parametrize(("resolution", "note"), [("happened", " "), ("applied", "A note")])
def test_resolution_needs_a_note_and_a_known_decision(center, resolution, note):
    response = post_resolution(center.admin, add_refused_dispatch(center), resolution, note)

    assert response.status_code == 422


def test_dispatch_that_happened_counts_as_revenue_at_its_own_time(center):
    refusal = add_refused_dispatch(center)

    post_resolution(center.admin, refusal, "happened")

    [dispatch] = center.list_records(Dispatch)
    assert (dispatch.rate_cents, dispatch.at) == (5000, refusal.at)


def test_dispatch_entered_by_mistake_earns_nothing(center):
    post_resolution(center.admin, add_refused_dispatch(center), "mistake")

    assert center.list_records(Dispatch) == []


def test_recalled_pack_stays_recalled_and_gains_its_department(center):
    pack = center.add_pack("recalled")

    post_resolution(center.admin, add_refusal(center, "dispatched", pack.barcode), "happened")

    pack = center.reload_record(pack)
    assert (pack.status, pack.dept_id) == ("recalled", center.department.id)


def test_sterile_pack_whose_dispatch_happened_leaves_the_stock(center):
    pack = add_pack_of_external_client(center)

    post_resolution(center.admin, add_refusal(center, "dispatched", pack.barcode), "happened")

    assert center.reload_record(pack).status == "dispatched"


def test_pack_released_after_its_dispatch_happened_is_not_dispatched_again(center):
    pack = center.add_pack("packed")
    post_resolution(center.admin, add_refusal(center, "dispatched", pack.barcode), "happened")
    center.update_record(pack, status="sterile")

    assert send_event(center, "dispatched", pack.barcode)["outcome"] == "conflict"


def test_dispatch_that_happened_applies_the_use_that_waited_for_it(center):
    pack = add_pack_of_external_client(center)
    refusal = add_refusal(center, "dispatched", pack.barcode)
    send_event(center, "used", pack.barcode)

    post_resolution(center.admin, refusal, "happened")

    assert center.reload_record(pack).status == "used"


def test_dispatch_of_an_unknown_pack_is_resolved_without_revenue(center):
    refusal = add_refusal(center, "dispatched", center.create_barcode())

    assert post_resolution(center.admin, refusal, "happened").json()["resolution"] == "happened"
    assert center.list_records(Dispatch) == []


def test_resolution_sent_eight_times_at_once_counts_once(center):
    send_resolution = partial(
        post_resolution, center.admin, add_refused_dispatch(center), "happened"
    )

    responses = run_concurrently(*[send_resolution] * 8)

    assert {response.status_code for response in responses} == {200}
    assert len(center.list_records(Dispatch)) == 1


def test_opposite_resolution_is_refused(center):
    refusal = add_refused_dispatch(center)
    post_resolution(center.admin, refusal, "happened")

    assert post_resolution(center.admin, refusal, "mistake").json()["code"] == "already_resolved"


def test_use_entered_by_mistake_is_voided(center):
    refusal = add_refusal(center, "used", center.add_pack("recalled").barcode)

    post_resolution(center.admin, refusal, "mistake")

    assert [use.is_void for use in center.list_records(PatientUse)] == [True]


def test_use_entered_by_mistake_frees_the_pack_for_dispatch(center):
    pack = center.add_pack("sterile")
    post_resolution(center.admin, add_refusal(center, "used", pack.barcode), "mistake")

    send_event(center, "dispatched", pack.barcode)

    assert center.reload_record(pack).status == "dispatched"


def test_pack_stays_blocked_while_another_use_report_stands(center):
    pack = center.add_pack("sterile")
    first_refusal = add_refusal(center, "used", pack.barcode)
    add_refusal(center, "used", pack.barcode)

    post_resolution(center.admin, first_refusal, "mistake")

    assert send_event(center, "dispatched", pack.barcode)["code"] == "pack_already_used"


def test_use_that_happened_keeps_the_pack_blocked(center):
    pack = center.add_pack("sterile")

    post_resolution(center.admin, add_refusal(center, "used", pack.barcode), "happened")

    assert send_event(center, "dispatched", pack.barcode)["code"] == "pack_already_used"


def test_resolved_event_repeats_its_conflict_when_it_is_sent_again(center):
    pack = center.add_pack("sterile", expires_at=get_current_time() - timedelta(hours=1))
    event = build_event(center, "dispatched", pack.barcode)
    post_events(center.admin, event)
    post_resolution(center.admin, center.list_records(RefusedEvent)[0], "happened")

    assert post_events(center.admin, event).json()["results"][0]["outcome"] == "conflict"


def test_refused_recall_that_happened_recalls_the_pack(center):
    pack = center.add_pack("sterile")
    refusal = add_refusal(center, "recalled", pack.barcode, userId=center.add_user("quality").id)

    post_resolution(center.admin, refusal, "happened")

    assert center.reload_record(pack).status == "recalled"
