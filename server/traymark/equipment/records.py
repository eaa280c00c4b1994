from uuid import UUID

from traymark.catalog.uniqueness import check_unique
from traymark.core.errors import ConflictError
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write
from traymark.equipment.errors import EquipmentErrorCode
from traymark.equipment.maintenance import check_maintenance_date
from traymark.equipment.models import Equipment
from traymark.equipment.schemas import EquipmentInput, EquipmentUpdate


def create_equipment(write: Write, values: EquipmentInput) -> Equipment:
    check_unique(write, Equipment.name, values.name)
    check_maintenance_date(write, values.last_maint_at, field="lastMaintAt")
    equipment = Equipment(center_id=write.center_id, **values.model_dump())
    write.session.add(equipment)
    return equipment


def update_equipment(write: Write, equipment_id: UUID, values: EquipmentUpdate) -> Equipment:
    equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
    increment_version(equipment, values.version)
    check_unique(write, Equipment.name, values.name, equipment.id)
    check_maintenance_date(write, values.last_maint_at, field="lastMaintAt")
    if values.kind != equipment.kind and has_cycle_history(equipment):
        detail = f"Equipment {equipment.id} has loads or tests as a {equipment.kind}"
        raise ConflictError(EquipmentErrorCode.KIND_LOCKED, detail, field="kind")
    equipment.name = values.name
    equipment.kind = values.kind
    equipment.serial = values.serial
    equipment.maint_interval_days = values.maint_interval_days
    equipment.last_maint_at = values.last_maint_at
    equipment.active = values.active
    return equipment


def has_cycle_history(equipment: Equipment) -> bool:
    return bool(
        equipment.cycle_count or equipment.last_vacuum_test_at or equipment.last_biological_test_at
    )


def take_out_of_service(write: Write, equipment_id: UUID, note: str) -> Equipment:
    equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
    equipment.out_of_service_note = note
    return equipment


def return_to_service(write: Write, equipment_id: UUID) -> Equipment:
    equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
    if equipment.biological_passes_needed > 0:
        raise ConflictError(
            EquipmentErrorCode.BIOLOGICAL_PASSES_NEEDED,
            f"Equipment {equipment.id} needs {equipment.biological_passes_needed} more passing "
            "biological tests",
        )
    equipment.out_of_service_note = None
    return equipment
