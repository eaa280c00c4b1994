from datetime import date
from enum import StrEnum

from traymark.equipment.models import Equipment


class EquipmentState(StrEnum):
    IN_SERVICE = "in_service"
    DUE = "due"
    OUT_OF_SERVICE = "out_of_service"


def get_equipment_state(equipment: Equipment, today: date) -> EquipmentState:
    """Return the state on `today`, a date in the center's time zone."""
    if (
        not equipment.active
        or equipment.out_of_service_note is not None
        or equipment.biological_passes_needed > 0
    ):
        return EquipmentState.OUT_OF_SERVICE
    if equipment.has_failed_inspection or today >= equipment.maintenance_due_date:
        return EquipmentState.DUE
    return EquipmentState.IN_SERVICE
