from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from traymark.accounts.authentication import Actor, check_permission
from traymark.accounts.permissions import Permission
from traymark.core.errors import CoreErrorCode, InvalidInputError
from traymark.core.records import get_record
from traymark.core.writes import Write
from traymark.equipment.models import Equipment, EquipmentKind
from traymark.loads.history import REQUIRED_BIOLOGICAL_PASSES, count_biological_passes_needed
from traymark.loads.models import Load, LoadResult, MachineTest, MachineTestKind
from traymark.loads.recall import recall_after_biological_failure
from traymark.loads.results import finish_loads
from traymark.loads.schemas import MachineTestInput
from traymark.loads.validation import (
    check_time_order,
    find_record_by_client_id,
    forbid_fields,
    require_fields,
)


def record_machine_test(write: Write, actor: Actor, values: MachineTestInput) -> MachineTest:
    """Record a test in any machine state. A repeated `values.client_id` changes nothing."""
    check_test_permission(actor, values)
    if existing_test := find_record_by_client_id(write, MachineTest, values.client_id):
        return existing_test
    check_test_values(write, values)
    return store_machine_test(write, actor, values)


def store_machine_test(write: Write, actor: Actor, values: MachineTestInput) -> MachineTest:
    machine = get_sterilizer(write.session, write.center_id, values.equipment_id)
    load = get_machine_load(write.session, machine, values.load_id) if values.load_id else None
    test = MachineTest(
        id=values.client_id,
        center_id=write.center_id,
        equipment_id=machine.id,
        load_id=values.load_id,
        kind=values.kind,
        is_pass=values.is_pass,
        lot=values.lot,
        tested_at=load.started_at if load else values.tested_at or write.now,
        recorded_at=write.now,
        user_id=actor.user.id,
        note=values.note,
        issue_id=uuid4() if is_biological_failure(values) else None,
    )
    write.session.add(test)
    if test.kind is MachineTestKind.BIOLOGICAL:
        apply_biological_test(write, actor, test, machine, load)
    elif is_latest(test, machine.last_vacuum_test_at):
        machine.last_vacuum_test_at = test.tested_at
        machine.last_vacuum_test_pass = test.is_pass
    return test


def is_biological_failure(values: MachineTestInput) -> bool:
    return values.kind is MachineTestKind.BIOLOGICAL and not values.is_pass


def check_test_permission(actor: Actor, values: MachineTestInput) -> None:
    """A quality manager may record the one result that is also a recall."""
    if is_biological_failure(values):
        check_permission(actor.user, Permission.STERILIZE, Permission.MANAGE_QUALITY)
    else:
        check_permission(actor.user, Permission.STERILIZE)


def check_test_values(write: Write, values: MachineTestInput) -> None:
    if values.kind is MachineTestKind.BIOLOGICAL:
        require_fields(values, "lot")
    else:
        forbid_fields(values, "load_id", subject="a vacuum test; the load's release records it")
    if values.load_id is not None:
        forbid_fields(values, "tested_at", subject="the test of a load")
    if values.tested_at is not None:
        check_time_order(values.tested_at, write.now, "testedAt")


def get_sterilizer(session: Session, center_id: UUID, equipment_id: UUID) -> Equipment:
    machine = get_record(session, Equipment, center_id, equipment_id)
    if machine.kind is not EquipmentKind.STERILIZER:
        detail = f"Equipment {machine.id} is a {machine.kind}, not a sterilizer"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="equipmentId")
    return machine


def get_machine_load(session: Session, machine: Equipment, load_id: UUID) -> Load:
    load = get_record(session, Load, machine.center_id, load_id)
    if load.equipment_id != machine.id:
        detail = f"Load {load.id} did not run in equipment {machine.id}"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="loadId")
    return load


def is_latest(test: MachineTest, last_tested_at: datetime | None) -> bool:
    return last_tested_at is None or test.tested_at >= last_tested_at


def apply_biological_test(
    write: Write, actor: Actor, test: MachineTest, machine: Equipment, load: Load | None
) -> None:
    if is_latest(test, machine.last_biological_test_at):
        machine.last_biological_test_at = test.tested_at
    # A later pass never hides a load's failed indicator.
    if load is not None and load.bi_pass is not False:
        load.bi_pass = test.is_pass
        load.bi_lot = test.lot
    if test.issue_id is not None:
        machine.biological_passes_needed = REQUIRED_BIOLOGICAL_PASSES
        recall_after_biological_failure(write, actor, test, machine, issue_id=test.issue_id)
        return
    machine.biological_passes_needed = count_biological_passes_needed(
        write.session, machine.id, write.now
    )
    if load is not None and load.result is LoadResult.RUNNING and load.released_by is not None:
        finish_loads(write, [load], LoadResult.PASS, user_id=actor.user.id, at=write.now)
