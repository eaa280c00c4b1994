from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.encoders import jsonable_encoder

from tests.event_builders import build_event, post_events, send_event
from tests.media_builders import upload_media
from tests.statements import capture_statements
from traymark.core.clock import get_current_time
from traymark.quality.models import QualityIssue


def report_issue(client, **values):
    defaults = {
        "id": uuid4(),
        "userId": client.user.id,
        "at": get_current_time(),
        "type": "damaged",
        "description": "Bent tip",
    }
    return client.post("/issues", json=jsonable_encoder(defaults | values)).json()["id"]


def put_status(client, issue_id, previous_status, status, **values):
    body = {"previousStatus": previous_status, "status": status, **values}
    return client.put(f"/issues/{issue_id}/status", json=body)


def list_issue_ids(client, **params):
    return [issue["id"] for issue in client.get("/issues", params=params).json()["items"]]


def get_only_issue(center):
    [issue] = center.list_records(QualityIssue)
    return center.admin.get(f"/issues/{issue.id}").json()


@pytest.mark.parametrize("role", ["decon", "pack_steril", "dispatch", "nurse", "technician"])
def test_role_reports_an_issue_but_does_not_manage_it(center, role):
    client = center.create_client(role)
    issue_id = report_issue(client)

    responses = [
        client.get("/issues"),
        client.get(f"/issues/{issue_id}"),
        client.get(f"/issues/{issue_id}/patients"),
        put_status(client, issue_id, "open", "investigating"),
    ]

    assert {response.status_code for response in responses} == {403}


def test_repeated_report_opens_one_issue(center):
    issue_id = report_issue(center.admin)

    report_issue(center.admin, id=issue_id)

    assert list_issue_ids(center.admin) == [issue_id]


def test_list_filters_by_type(center):
    report_issue(center.admin)
    issue_id = report_issue(center.admin, type="complaint")

    assert list_issue_ids(center.admin, type="complaint") == [issue_id]


def test_list_filters_by_status(center):
    report_issue(center.admin)
    issue_id = report_issue(center.admin)
    put_status(center.admin, issue_id, "open", "investigating")

    assert list_issue_ids(center.admin, status="investigating") == [issue_id]


def test_next_page_continues_with_older_issues(center):
    now = get_current_time()
    issue_ids = [report_issue(center.admin, at=now - timedelta(hours=age)) for age in range(3)]

    cursor = center.admin.get("/issues", params={"limit": 2}).json()["nextCursor"]

    assert list_issue_ids(center.admin, cursor=cursor) == issue_ids[2:]


def test_list_costs_the_same_statements_for_more_issues(center):
    statement_counts = []
    for pack_count in (1, 8):
        for pack in center.add_packs("sterile", pack_count):
            report_issue(center.admin, packIds=[pack.id])
        with capture_statements() as statements:
            center.admin.get("/issues")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]


def test_issue_of_another_center_is_not_found(center, other_center):
    issue_id = report_issue(other_center.admin)

    responses = [
        *(center.admin.get(f"/issues/{issue_id}{path}") for path in ("", "/recall", "/patients")),
        put_status(center.admin, issue_id, "open", "investigating"),
    ]

    assert {response.status_code for response in responses} == {404}
    assert list_issue_ids(center.admin) == []


def test_reported_link_reveals_nothing_of_another_center(center, other_center):
    pack = other_center.add_pack("dispatched")
    send_event(other_center, "used", pack.barcode)

    issue_id = report_issue(center.admin, packIds=[pack.id])

    assert center.admin.get("/issues").json()["items"][0]["firstPack"] is None
    assert center.admin.get(f"/issues/{issue_id}").json()["packs"] == []
    assert center.admin.get(f"/issues/{issue_id}/patients").json()["patients"] == []


def test_detail_has_the_media_of_the_issue_and_of_its_event(center):
    pack = center.add_pack("collected")
    event = build_event(center, "counted", pack.barcode, problem="damaged", note="Cracked")
    post_events(center.admin, event)
    uploads = [
        upload_media(center.admin, ownerId=get_only_issue(center)["id"]),
        upload_media(center.admin, ownerType="event", ownerId=event["clientId"]),
    ]

    assert get_only_issue(center)["media"] == [upload.json() for upload in uploads]


def test_use_of_an_unknown_pack_shows_its_code_and_patient(center):
    barcode = center.create_barcode()
    send_event(center, "used", barcode)

    issue = get_only_issue(center)
    [patient] = center.admin.get(f"/issues/{issue['id']}/patients").json()["patients"]

    assert (issue["unknownBarcode"], patient["patientRef"]) == (barcode, "P-1001")


def test_closing_requires_a_finding(center):
    response = put_status(center.admin, report_issue(center.admin), "open", "closed")

    assert response.status_code == 422


def test_closing_stores_the_finding_and_its_author(center):
    manager = center.create_client("quality")

    put_status(manager, report_issue(center.admin), "open", "closed", finding="Replaced")

    issue = get_only_issue(center)
    assert (issue["finding"], issue["closedBy"]) == ("Replaced", str(manager.user.id))


def test_reopening_keeps_the_finding_in_the_history(center):
    issue_id = report_issue(center.admin)
    put_status(center.admin, issue_id, "open", "closed", finding="Replaced")

    put_status(center.admin, issue_id, "closed", "open")

    issue = get_only_issue(center)
    assert (issue["finding"], issue["closedAt"]) == (None, None)
    assert [entry["finding"] for entry in issue["history"]] == ["Replaced", None]


def test_repeated_status_change_is_recorded_once(center):
    issue_id = report_issue(center.admin)
    put_status(center.admin, issue_id, "open", "closed", finding="Replaced")

    response = put_status(center.admin, issue_id, "open", "closed", finding="Replaced")

    assert (response.status_code, len(get_only_issue(center)["history"])) == (200, 1)


def test_change_from_an_outdated_status_keeps_the_first_finding(center):
    issue_id = report_issue(center.admin)
    put_status(center.admin, issue_id, "open", "closed", finding="Replaced")

    response = put_status(center.admin, issue_id, "open", "closed", finding="Repaired")

    assert (response.status_code, get_only_issue(center)["finding"]) == (409, "Replaced")
