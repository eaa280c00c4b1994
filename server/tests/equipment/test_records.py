from datetime import timedelta

import pytest

from tests.load_builders import GRAVITY_PROGRAM, post_load
from traymark.accounts.models import AuditEntry


def put_equipment(center, machine, **values):
    body = {
        "name": machine.name,
        "kind": machine.kind,
        "maintIntervalDays": machine.maint_interval_days,
        "lastMaintAt": str(machine.last_maint_at),
        "active": True,
        "version": machine.version,
    }
    return center.admin.put(f"/equipment/{machine.id}", json=body | values)


def take_out_of_service(center, machine):
    path = f"/equipment/{machine.id}/take-out-of-service"
    return center.admin.post(path, json={"note": "Steam leak"})


def start_load(center, machine):
    return post_load(center, [center.add_pack("packed")], machine, GRAVITY_PROGRAM)


@pytest.fixture
def machine(center):
    return center.add_equipment("sterilizer")


def test_new_interval_moves_the_due_date(center, machine):
    body = put_equipment(center, machine, maintIntervalDays=30).json()

    assert body["maintenanceDueDate"] == str(machine.last_maint_at + timedelta(days=30))


def test_future_maintenance_date_is_refused(center, machine):
    future_date = center.get_today() + timedelta(days=2)

    response = put_equipment(center, machine, lastMaintAt=str(future_date))

    assert response.json()["code"] == "maintenance_in_future"


def test_name_of_another_machine_is_refused(center, machine):
    response = put_equipment(center, machine, name=center.add_equipment("washer").name)

    assert response.json()["code"] == "name_taken"


def test_kind_is_locked_after_the_first_load(center):
    machine = center.add_equipment("sterilizer", cycle_count=1)

    assert put_equipment(center, machine, kind="washer").json()["code"] == "equipment_kind_locked"


def test_machine_out_of_service_starts_no_load(center, machine):
    take_out_of_service(center, machine)

    assert start_load(center, machine).status_code == 409


def test_returned_machine_starts_a_load(center, machine):
    take_out_of_service(center, machine).raise_for_status()

    center.admin.post(f"/equipment/{machine.id}/return-to-service")

    assert start_load(center, machine).is_success


def test_return_is_refused_while_biological_passes_are_needed(center):
    machine = center.add_equipment("sterilizer", biological_passes_needed=1)

    response = center.admin.post(f"/equipment/{machine.id}/return-to-service")

    assert (response.status_code, response.json()["code"]) == (409, "biological_passes_needed")


def test_taking_out_of_service_is_audited(center, machine):
    take_out_of_service(center, machine)

    [entry] = center.list_records(AuditEntry, subject_id=machine.id)
    assert entry.details["changes"] == [
        {"field": "outOfServiceNote", "before": None, "after": "Steam leak"}
    ]


def test_machine_of_another_center_is_not_found(other_center, machine):
    assert take_out_of_service(other_center, machine).status_code == 404
