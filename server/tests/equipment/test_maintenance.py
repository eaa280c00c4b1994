from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.load_builders import GRAVITY_PROGRAM, post_load
from traymark.core.clock import get_day_start
from traymark.core.mail import OutboxMail
from traymark.core.writes import open_write
from traymark.equipment.maintenance import announce_maintenance
from traymark.equipment.state import get_equipment_state


def add_machine(center, days_until_due):
    last_maint_at = center.get_today() + timedelta(days=days_until_due - 30)
    return center.add_equipment("sterilizer", maint_interval_days=30, last_maint_at=last_maint_at)


def post_maintenance(center, machine, days_ago=0, client_id=None):
    body = {
        "clientId": str(client_id or uuid4()),
        "doneAt": str(center.get_today() - timedelta(days=days_ago)),
        "notes": "Door gasket replaced",
    }
    return center.admin.post(f"/equipment/{machine.id}/maintenance-tasks", json=body)


def list_tasks(center, machine):
    return center.admin.get(f"/equipment/{machine.id}/maintenance-tasks").json()["items"]


def run_announcement(center):
    with open_write(center.id) as write:
        announce_maintenance(write)


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (0, 409)])
def test_machine_is_due_from_midnight_in_the_center_time_zone(
    center, offset_seconds, expected_status
):
    machine = add_machine(center, days_until_due=2)
    pack = center.add_pack("packed")
    midnight = get_day_start(machine.maintenance_due_date, "Asia/Shanghai")

    with time_machine.travel(midnight.timestamp() + offset_seconds, tick=False):
        response = post_load(center, [pack], machine, GRAVITY_PROGRAM)

    assert response.status_code == expected_status


def test_completed_maintenance_schedules_the_next_task(center):
    machine = add_machine(center, days_until_due=-10)

    task = post_maintenance(center, machine).json()

    next_due_date = center.reload_record(machine).maintenance_due_date
    assert str(next_due_date - timedelta(days=30)) == task["doneAt"]


def test_completed_task_keeps_its_due_date_and_notes(center):
    machine = add_machine(center, days_until_due=-10)
    post_maintenance(center, machine)

    [task] = list_tasks(center, machine)

    assert task["dueDate"] == str(machine.maintenance_due_date)
    assert task["notes"] == "Door gasket replaced"


def test_maintenance_does_not_clear_a_failed_inspection(center):
    machine = center.add_equipment("washer", has_failed_inspection=True)

    post_maintenance(center, machine).raise_for_status()

    assert get_equipment_state(center.reload_record(machine), center.get_today()) == "due"


def test_retried_completion_stores_one_task(center):
    machine, client_id = add_machine(center, days_until_due=3), uuid4()

    post_maintenance(center, machine, client_id=client_id)
    post_maintenance(center, machine, client_id=client_id).raise_for_status()

    assert len(list_tasks(center, machine)) == 1


@pytest.mark.parametrize(
    ("days_ago", "expected_code"), [(-2, "maintenance_in_future"), (40, "maintenance_before_last")]
)
def test_impossible_completion_date_is_refused(center, days_ago, expected_code):
    machine = add_machine(center, days_until_due=3)

    assert post_maintenance(center, machine, days_ago).json()["code"] == expected_code


@pytest.mark.parametrize(("days_until_due", "expected_count"), [(8, 0), (7, 1)])
def test_maintenance_is_announced_7_days_ahead(center, days_until_due, expected_count):
    center.add_user("technician")
    with time_machine.travel(get_day_start(center.get_today(), "UTC").timestamp()):
        add_machine(center, days_until_due)

        run_announcement(center)

    assert len(center.list_records(OutboxMail)) == expected_count


def test_due_date_is_announced_once(center):
    center.add_user("technician")
    add_machine(center, days_until_due=5)

    run_announcement(center)
    run_announcement(center)

    assert len(center.list_records(OutboxMail)) == 1
