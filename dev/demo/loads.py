"""Runs washer and sterilizer loads, with their machine tests."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from dev.demo.hospital import Hospital
from traymark.accounts.permissions import Role
from traymark.core.clock import get_local_date
from traymark.equipment.models import Equipment, EquipmentKind
from traymark.loads.machine_tests import record_machine_test
from traymark.loads.models import Load, LoadKind, MachineTestKind
from traymark.loads.release import release_load
from traymark.loads.schemas import LoadParams, LoadRelease, LoadStart, MachineTestInput
from traymark.loads.start import start_load
from traymark.packs.models import Pack

WASH_PROGRAM = "Wash, instruments"
STERILIZER_PROGRAM = "134 °C pre-vacuum"
STEAM_SETTINGS = LoadParams(temp_c=134, hold_min=4, pressure_k_pa=210)


def start_machine(
    hospital: Hospital, machine_name: str, packs: Sequence[Pack], at: datetime
) -> Load:
    machine = hospital.machines[machine_name]
    is_washer = machine.kind is EquipmentKind.WASHER
    if not is_washer:
        ensure_vacuum_test(hospital, machine, at)
    values = LoadStart(
        client_id=uuid4(),
        program_id=hospital.programs[WASH_PROGRAM if is_washer else STERILIZER_PROGRAM].id,
        equipment_id=machine.id,
        cycle_no=machine.cycle_count + 1,
        pack_ids=[pack.id for pack in packs],
        params=LoadParams() if is_washer else STEAM_SETTINGS,
    )
    actor = hospital.choose_actor(Role.DECON if is_washer else Role.PACK_STERIL)
    with hospital.open_write(at) as write:
        return start_load(write, actor, values)


def finish_load(hospital: Hospital, load: Load, **overrides: object) -> None:
    """End `load` when its program does. It passes, unless `overrides` of `LoadRelease` fail it."""
    random = hospital.random
    values: dict[str, object] = {"client_id": uuid4(), "decision": "pass"}
    if load.kind is LoadKind.WASH:
        values["reached_params"] = LoadParams(a0=random.randrange(3020, 3400, 10))
    else:
        values["ci_pass"] = True
        values["reached_params"] = LoadParams(
            temp_c=round(random.uniform(134.3, 135.4), 1),
            hold_min=4,
            pressure_k_pa=random.randrange(208, 217),
        )
    actor = hospital.choose_actor(Role.DECON if load.kind is LoadKind.WASH else Role.PACK_STERIL)
    with hospital.open_write(load.expected_end_at + timedelta(minutes=2)) as write:
        release_load(write, actor, load.id, LoadRelease.model_validate(values | overrides))


def ensure_vacuum_test(hospital: Hospital, machine: Equipment, needed_at: datetime) -> None:
    """Record the day's test at 07:10, or just before `needed_at` if that is earlier."""
    day = get_local_date(needed_at, hospital.center.time_zone)
    day_start = hospital.get_time(day, 0)
    if machine.last_vacuum_test_at and machine.last_vacuum_test_at >= day_start:
        return
    at = min(hospital.get_time(day, 7, 10), max(day_start, needed_at - timedelta(minutes=20)))
    values = MachineTestInput(
        client_id=uuid4(), equipment_id=machine.id, kind=MachineTestKind.VACUUM, is_pass=True
    )
    with hospital.open_write(at) as write:
        record_machine_test(write, hospital.choose_actor(Role.PACK_STERIL), values)


def pass_biological_test(hospital: Hospital, load: Load) -> None:
    """Record the result of a rapid indicator, three hours after the load's end."""
    values = MachineTestInput(
        client_id=uuid4(),
        equipment_id=load.equipment_id,
        load_id=load.id,
        kind=MachineTestKind.BIOLOGICAL,
        is_pass=True,
        lot=f"BI-{load.cycle_date:%y%m}-A",
    )
    with hospital.open_write(load.expected_end_at + timedelta(hours=3)) as write:
        record_machine_test(write, hospital.choose_actor(Role.PACK_STERIL), values)
