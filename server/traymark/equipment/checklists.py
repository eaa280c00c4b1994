from enum import StrEnum

from traymark.equipment.models import EquipmentKind


class ChecklistItem(StrEnum):
    SPRAY_ARMS = "spray_arms"
    STRAINERS = "strainers"
    DOSING = "dosing"
    CHAMBER = "chamber"
    DOOR_SEAL = "door_seal"
    DOOR_LOCK = "door_lock"
    GAUGES = "gauges"
    DRAIN = "drain"
    SUPPLY_LINES = "supply_lines"
    RECORDER = "recorder"
    SEAL_TEMPERATURE = "seal_temperature"
    SEAL_QUALITY = "seal_quality"
    ROLLERS = "rollers"
    POWER_CORD = "power_cord"
    HOUSING = "housing"
    FUNCTION = "function"


INSPECTION_CHECKLISTS: dict[EquipmentKind, tuple[ChecklistItem, ...]] = {
    EquipmentKind.WASHER: (
        ChecklistItem.SPRAY_ARMS,
        ChecklistItem.STRAINERS,
        ChecklistItem.DOSING,
        ChecklistItem.CHAMBER,
        ChecklistItem.DOOR_SEAL,
        ChecklistItem.RECORDER,
    ),
    EquipmentKind.STERILIZER: (
        ChecklistItem.GAUGES,
        ChecklistItem.DOOR_SEAL,
        ChecklistItem.DOOR_LOCK,
        ChecklistItem.DRAIN,
        ChecklistItem.CHAMBER,
        ChecklistItem.SUPPLY_LINES,
        ChecklistItem.RECORDER,
    ),
    EquipmentKind.SEALER: (
        ChecklistItem.SEAL_TEMPERATURE,
        ChecklistItem.SEAL_QUALITY,
        ChecklistItem.ROLLERS,
        ChecklistItem.POWER_CORD,
    ),
    EquipmentKind.OTHER: (ChecklistItem.HOUSING, ChecklistItem.POWER_CORD, ChecklistItem.FUNCTION),
}
