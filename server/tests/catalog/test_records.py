"""What departments, materials and templates have in common."""

import pytest

from tests.concurrency import run_concurrently
from traymark.accounts.models import AuditEntry


def build_body(center, path):
    return {
        "/departments": {"name": "Theatres", "code": "OR"},
        "/materials": {"name": "Cotton", "shelfLifeDays": 14},
        "/templates": {
            "name": "Suture set",
            "code": "SUT",
            "packingMaterialId": str(center.material.id),
            "rateCents": 5000,
            "items": [{"name": "Forceps", "qty": 2}],
        },
    }[path]


@pytest.fixture(params=["/departments", "/materials", "/templates"])
def path(request):
    return request.param


@pytest.fixture
def record(center, path):
    return center.admin.post(path, json=build_body(center, path)).json()


def put_record(center, path, record, **values):
    return center.admin.put(f"{path}/{record['id']}", json=record | values)


def test_two_edits_of_one_version_leave_one_winner(center, path, record):
    responses = run_concurrently(
        lambda: put_record(center, path, record, name="First edit"),
        lambda: put_record(center, path, record, name="Second edit"),
    )

    error_codes = {response.json()["code"] for response in responses if response.is_error}
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert error_codes == {"version_conflict"}


def test_deactivated_record_can_be_reactivated(center, path, record):
    inactive_record = put_record(center, path, record, active=False).json()

    active_record = put_record(center, path, inactive_record, active=True).json()

    assert (inactive_record["active"], active_record["active"]) == (False, True)


def test_duplicate_in_another_case_is_refused_at_its_field(center, path, record):
    field = "name" if path == "/materials" else "code"

    error = center.admin.post(path, json=record | {field: record[field].lower()}).json()

    assert (error["code"], error["field"]) == (f"{field}_taken", field)


@pytest.mark.usefixtures("record")
def test_another_center_can_use_the_same_name_and_code(other_center, path):
    assert other_center.admin.post(path, json=build_body(other_center, path)).status_code == 201


def test_creation_and_update_are_audited(center, path, record):
    put_record(center, path, record, name="Renamed")

    entries = {(entry.action, entry.subject_name) for entry in center.list_records(AuditEntry)}

    assert entries == {("record_created", record["name"]), ("record_updated", "Renamed")}


@pytest.mark.parametrize("shelf_life_days", [0, 366, 1.5])
def test_shelf_life_outside_1_to_365_days_is_refused(center, shelf_life_days):
    body = {"name": "Cotton", "shelfLifeDays": shelf_life_days}

    assert center.admin.post("/materials", json=body).json()["field"] == "shelfLifeDays"
