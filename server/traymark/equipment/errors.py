from traymark.core.errors import ErrorCode


class EquipmentErrorCode(ErrorCode):
    MAINTENANCE_IN_FUTURE = "maintenance_in_future"
    MAINTENANCE_BEFORE_LAST = "maintenance_before_last"
    KIND_LOCKED = "equipment_kind_locked"
    BIOLOGICAL_PASSES_NEEDED = "biological_passes_needed"
    CHECKLIST_INCOMPLETE = "checklist_incomplete"
    INSPECTION_NOTES_REQUIRED = "inspection_notes_required"
