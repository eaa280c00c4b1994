from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from traymark.accounts.authentication import Actor
from traymark.catalog.models import SetTemplate
from traymark.core.bulk import queue_insert
from traymark.core.clock import get_local_date
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.records import get_record, load_records
from traymark.core.writes import Write
from traymark.equipment.models import Equipment, EquipmentKind
from traymark.equipment.state import EquipmentState, get_equipment_state
from traymark.loads.errors import LoadErrorCode
from traymark.loads.history import find_vacuum_test_of_day, is_in_biological_recall
from traymark.loads.limits import STEAM_PARAMS
from traymark.loads.models import Load, LoadKind, LoadPack, Program, ProgramMethod
from traymark.loads.schemas import LoadStart
from traymark.loads.validation import (
    check_station_permission,
    check_time_order,
    find_record_by_client_id,
    forbid_fields,
    require_fields,
)
from traymark.packs.errors import PackErrorCode
from traymark.packs.events import EventValues, apply_event, check_not_in_load, check_transition
from traymark.packs.models import Pack
from traymark.packs.transitions import EventType

START_EVENTS = {LoadKind.WASH: EventType.WASH_START, LoadKind.STERILIZE: EventType.STERIL_START}
MACHINE_KINDS = {LoadKind.WASH: EquipmentKind.WASHER, LoadKind.STERILIZE: EquipmentKind.STERILIZER}


def start_load(write: Write, actor: Actor, values: LoadStart) -> Load:
    """Start a wash or sterilizer load. A repeated `values.client_id` changes nothing."""
    program = get_record(write.session, Program, write.center_id, values.program_id)
    check_station_permission(actor, program.kind)
    if existing_load := find_record_by_client_id(write, Load, values.client_id):
        return existing_load
    check_start_values(write, program, values)
    load = build_load(write, actor, program, values)
    if load.equipment_id is not None:
        machine = get_record(write.session, Equipment, write.center_id, load.equipment_id)
        check_machine_state(write.session, machine, load)
        check_machine_is_idle(write.session, load)
        if load.method is ProgramMethod.PRE_VACUUM:
            check_vacuum_test(write.session, machine, load, actor.center.time_zone)
            load.bd_pass = True
        count_cycle(machine, load)
    add_packs(write, load, values.pack_ids)
    write.session.add(load)
    return load


def check_start_values(write: Write, program: Program, values: LoadStart) -> None:
    if not program.active:
        detail = f"Program {program.id} is deactivated"
        raise ConflictError(LoadErrorCode.PROGRAM_INACTIVE, detail, field="programId")
    if program.method is ProgramMethod.MANUAL_WASH:
        forbid_fields(values, "equipment_id", "cycle_no", subject="a manual wash")
    else:
        require_fields(values, "equipment_id", "cycle_no")
    if program.kind is LoadKind.STERILIZE:
        require_fields(values.params, *STEAM_PARAMS, prefix="params.")
    if len(set(values.pack_ids)) < len(values.pack_ids):
        detail = "packIds contains a duplicate"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="packIds")
    if late_entry := values.late_entry:
        check_time_order(late_entry.started_at, write.now, "lateEntry.startedAt")
        if late_entry.ended_at is not None:
            check_time_order(late_entry.started_at, late_entry.ended_at, "lateEntry.endedAt")
            check_time_order(late_entry.ended_at, write.now, "lateEntry.endedAt")


def build_load(write: Write, actor: Actor, program: Program, values: LoadStart) -> Load:
    late_entry = values.late_entry
    started_at = late_entry.started_at if late_entry else write.now
    return Load(
        id=values.client_id,
        center_id=write.center_id,
        kind=program.kind,
        equipment_id=values.equipment_id,
        cycle_no=values.cycle_no,
        cycle_date=get_local_date(started_at, actor.center.time_zone),
        program_id=program.id,
        program=program.name,
        method=program.method,
        limits=program.limits,
        requires_biological=program.requires_biological,
        pack_count=len(values.pack_ids),
        started_at=started_at,
        started_by=actor.user.id,
        expected_end_at=started_at + timedelta(minutes=program.duration_min),
        params=values.params.model_dump(exclude_none=True),
        ended_at=late_entry.ended_at if late_entry else None,
        late_entry_reason=late_entry.reason if late_entry else None,
    )


def check_machine_state(session: Session, machine: Equipment, load: Load) -> None:
    if machine.kind is not MACHINE_KINDS[load.kind]:
        detail = f"Equipment of kind {machine.kind} cannot run a {load.kind} load"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="equipmentId")
    state = get_equipment_state(machine, load.cycle_date)
    if load.late_entry_reason and is_in_biological_recall(session, machine.id, load.started_at):
        state = EquipmentState.OUT_OF_SERVICE
    if state is not EquipmentState.IN_SERVICE:
        detail = f"Equipment is in state {state}"
        raise ConflictError(LoadErrorCode.MACHINE_UNAVAILABLE, detail, field="equipmentId")


def check_machine_is_idle(session: Session, load: Load) -> None:
    machine_loads = select(Load.id).where(Load.equipment_id == load.equipment_id).limit(1)
    overlapping = machine_loads.where(or_(Load.ended_at.is_(None), Load.ended_at > load.started_at))
    if load.ended_at is not None:
        overlapping = overlapping.where(Load.started_at < load.ended_at)
    if other_load_id := session.scalar(overlapping):
        detail = f"Equipment is occupied by load {other_load_id}"
        raise ConflictError(LoadErrorCode.MACHINE_BUSY, detail, field="equipmentId")
    if session.scalar(machine_loads.filter_by(cycle_date=load.cycle_date, cycle_no=load.cycle_no)):
        detail = f"cycleNo {load.cycle_no} is in use on {load.cycle_date}"
        raise ConflictError(LoadErrorCode.CYCLE_NUMBER_TAKEN, detail, field="cycleNo")


def check_vacuum_test(session: Session, machine: Equipment, load: Load, time_zone: str) -> None:
    test = find_vacuum_test_of_day(session, machine.id, load.started_at, time_zone)
    if test is None:
        detail = f"Equipment has no vacuum test on {load.cycle_date} before the start"
        raise ConflictError(LoadErrorCode.VACUUM_TEST_REQUIRED, detail)
    if not test.is_pass:
        detail = f"The latest vacuum test on {load.cycle_date} failed"
        raise ConflictError(LoadErrorCode.VACUUM_TEST_FAILED, detail)


def count_cycle(machine: Equipment, load: Load) -> None:
    machine.cycle_count += 1
    if load.ended_at is None:
        machine.last_cycle_no = load.cycle_no
    else:
        # A finished load that is entered late may precede others, so it only raises the number.
        machine.last_cycle_no = max(machine.last_cycle_no or 0, load.cycle_no or 0)


def add_packs(write: Write, load: Load, pack_ids: list[UUID]) -> None:
    session = write.session
    packs = load_records(session, Pack, write.center_id, pack_ids)
    template_ids = {pack.template_id for pack in packs.values()}
    templates = load_records(session, SetTemplate, write.center_id, template_ids)
    program_ids = set(
        session.scalars(select(Program.id).filter_by(center_id=write.center_id, kind=load.kind))
    )
    values = EventValues(at=load.started_at, user_id=load.started_by, load_id=load.id)
    for index, pack_id in enumerate(pack_ids):
        try:
            pack = get_loadable_pack(packs, pack_id, load)
            template = templates[pack.template_id]
            check_program_is_allowed(template, load.program_id, program_ids)
        except ConflictError as error:
            raise ConflictError(error.code, error.detail, field=f"packIds.{index}") from error
        apply_event(write, pack, START_EVENTS[load.kind], values)
        pack.current_load_id = load.id
        if load.kind is LoadKind.WASH:
            pack.wash_load_id = load.id
        else:
            pack.sterilize_load_id = load.id
            load.requires_biological |= pack.is_implant or template.is_implant
        queue_insert(session, LoadPack, center_id=write.center_id, load_id=load.id, pack_id=pack.id)


def get_loadable_pack(packs: dict[UUID, Pack], pack_id: UUID, load: Load) -> Pack:
    pack = packs.get(pack_id)
    if pack is None:
        raise ConflictError(PackErrorCode.PACK_UNKNOWN, f"Pack {pack_id} does not exist")
    check_transition(pack, START_EVENTS[load.kind])
    check_not_in_load(pack)
    if load.late_entry_reason and pack.status_changed_at > load.started_at:
        detail = f"Pack reached state {pack.status} after lateEntry.startedAt"
        raise ConflictError(LoadErrorCode.PACK_NOT_READY_AT_START, detail)
    if load.kind is LoadKind.STERILIZE:
        if pack.expires_at is None or pack.expires_at <= load.started_at:
            raise ConflictError(PackErrorCode.PACK_EXPIRED, "Pack is in state expired")
        if pack.use_reported_at is not None:
            detail = f"Pack is in state {pack.status}, but its use was reported"
            raise ConflictError(PackErrorCode.PACK_ALREADY_USED, detail)
    return pack


def check_program_is_allowed(
    template: SetTemplate, program_id: UUID, program_ids_of_kind: set[UUID]
) -> None:
    named_ids = program_ids_of_kind.intersection(template.allowed_program_ids)
    if named_ids and program_id not in named_ids:
        detail = f"Template {template.code} does not allow program {program_id}"
        raise ConflictError(LoadErrorCode.PROGRAM_NOT_ALLOWED, detail)
