"""The machines, with their maintenance and weekly inspections."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from dev.demo.hospital import HISTORY_DAYS, Hospital
from traymark.accounts.permissions import Role
from traymark.equipment.checklists import INSPECTION_CHECKLISTS
from traymark.equipment.inspections import record_inspection
from traymark.equipment.maintenance import complete_maintenance
from traymark.equipment.models import Equipment, EquipmentKind
from traymark.equipment.records import create_equipment
from traymark.equipment.schemas import (
    ChecklistLine,
    ChecklistResult,
    EquipmentInput,
    InspectionInput,
    MaintenanceInput,
)


@dataclass(frozen=True)
class DemoMachine:
    name: str
    kind: EquipmentKind
    serial: str
    interval_days: int
    maintained_days_ago: int
    earlier_cycle_count: int


MACHINES = (
    DemoMachine("Sterilizer 1", EquipmentKind.STERILIZER, "PV600-210418", 90, 24, 1237),
    DemoMachine("Sterilizer 2", EquipmentKind.STERILIZER, "PV600-210422", 90, 52, 946),
    DemoMachine("Sterilizer 3", EquipmentKind.STERILIZER, "PV450-230907", 90, 11, 465),
    DemoMachine("Washer 1", EquipmentKind.WASHER, "WD15-190355", 30, 8, 3376),
    DemoMachine("Washer 2", EquipmentKind.WASHER, "WD15-190361", 30, 15, 2921),
    DemoMachine("Washer 3", EquipmentKind.WASHER, "WD10-220174", 30, 40, 1540),
    DemoMachine("Heat sealer", EquipmentKind.SEALER, "RS12-220860", 180, 70, 0),
)
MAINTENANCE_NOTES = {
    EquipmentKind.STERILIZER: "Replaced the door gasket and the air filter. Leak test passed.",
    EquipmentKind.WASHER: "Descaled the chamber, cleared the spray arms and checked the dosing.",
    EquipmentKind.SEALER: "Replaced the pressure roller and calibrated the temperature.",
}
INSPECTION_INTERVAL_DAYS = 7
# Each machine named here failed one inspection, that many days ago, and passed the same day.
FAILED_INSPECTIONS = {("Washer 2", 23): "Found faulty during the weekly check. Repair requested."}


def add_equipment(hospital: Hospital) -> None:
    for machine in MACHINES:
        equipment = add_machine(hospital, machine)
        hospital.machines[machine.name] = equipment
        for days_ago in reversed(range(2, HISTORY_DAYS, INSPECTION_INTERVAL_DAYS)):
            if failure_note := FAILED_INSPECTIONS.get((machine.name, days_ago)):
                inspect_machine(hospital, equipment, days_ago, 6, failure_note)
            inspect_machine(hospital, equipment, days_ago, 7)


def add_machine(hospital: Hospital, machine: DemoMachine) -> Equipment:
    interval_days = machine.interval_days
    all_days_ago = range(machine.maintained_days_ago, HISTORY_DAYS + interval_days, interval_days)
    first_day, *later_days = [hospital.today - timedelta(days=days) for days in all_days_ago[::-1]]
    values = EquipmentInput(
        name=machine.name,
        kind=machine.kind,
        serial=machine.serial,
        maint_interval_days=interval_days,
        last_maint_at=first_day,
    )
    go_live_day = hospital.today - timedelta(days=HISTORY_DAYS)
    with hospital.open_write(hospital.get_time(go_live_day, 6)) as write:
        equipment = create_equipment(write, values)
        equipment.cycle_count = machine.earlier_cycle_count
    for day in later_days:
        task = MaintenanceInput(
            client_id=uuid4(), done_at=day, notes=MAINTENANCE_NOTES[machine.kind]
        )
        with hospital.open_write(hospital.get_time(day, 6, 45)) as write:
            complete_maintenance(
                write, equipment.id, task, hospital.get_actor(Role.TECHNICIAN).user.id
            )
    return equipment


def inspect_machine(
    hospital: Hospital,
    equipment: Equipment,
    days_ago: int,
    hour: int,
    failure_note: str | None = None,
) -> None:
    checklist = [
        ChecklistLine(item=item, result=ChecklistResult.PASS)
        for item in INSPECTION_CHECKLISTS[equipment.kind]
    ]
    if failure_note:
        checklist[0].result = ChecklistResult.FAIL
    values = InspectionInput(client_id=uuid4(), checklist=checklist, notes=failure_note)
    at = hospital.get_time(
        hospital.today - timedelta(days=days_ago), hour, hospital.random.randrange(40)
    )
    with hospital.open_write(at) as write:
        record_inspection(write, equipment.id, values, hospital.get_actor(Role.TECHNICIAN).user.id)
