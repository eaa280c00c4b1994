from traymark.core.writes import Write
from traymark.equipment.models import Equipment
from traymark.equipment.schemas import EquipmentInput


def create_equipment(write: Write, values: EquipmentInput) -> Equipment:
    equipment = Equipment(center_id=write.center_id, **values.model_dump())
    write.session.add(equipment)
    return equipment
