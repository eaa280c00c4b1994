from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.core.errors import InvalidInputError
from traymark.core.pagination import PageQuery, build_page, select_page
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import Write
from traymark.equipment.checklists import INSPECTION_CHECKLISTS
from traymark.equipment.errors import EquipmentErrorCode
from traymark.equipment.models import Equipment, EquipmentKind, Inspection
from traymark.equipment.schemas import (
    ChecklistLine,
    ChecklistResult,
    InspectionDetail,
    InspectionInput,
    InspectionRead,
)
from traymark.media.storage import load_media_by_owner


def record_inspection(
    write: Write, equipment_id: UUID, values: InspectionInput, user_id: UUID
) -> Inspection:
    """One failed line fails the inspection, and the machine is due until a later one passes."""
    if write.session.get(Inspection, values.client_id):
        return get_record(write.session, Inspection, write.center_id, values.client_id)
    equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
    check_checklist(equipment.kind, values.checklist)
    is_pass = all(line.result != ChecklistResult.FAIL for line in values.checklist)
    if not is_pass and values.notes is None:
        detail = "notes is required when a checklist line fails"
        raise InvalidInputError(EquipmentErrorCode.INSPECTION_NOTES_REQUIRED, detail, field="notes")
    inspection = Inspection(
        id=values.client_id,
        center_id=write.center_id,
        equipment_id=equipment.id,
        inspected_at=write.now,
        is_pass=is_pass,
        checklist=[line.model_dump() for line in values.checklist],
        notes=values.notes,
        user_id=user_id,
    )
    write.session.add(inspection)
    equipment.has_failed_inspection = not is_pass
    return inspection


def check_checklist(kind: EquipmentKind, checklist: list[ChecklistLine]) -> None:
    expected_items = INSPECTION_CHECKLISTS[kind]
    has_every_item = sorted(line.item for line in checklist) == sorted(expected_items)
    has_checked_item = any(line.result != ChecklistResult.NOT_APPLICABLE for line in checklist)
    if not (has_every_item and has_checked_item):
        raise InvalidInputError(
            EquipmentErrorCode.CHECKLIST_INCOMPLETE,
            f"checklist must list {', '.join(expected_items)}, and at least one must apply",
            field="checklist",
        )


def list_inspections(
    session: Session, equipment: Equipment, page: PageQuery
) -> Page[InspectionDetail]:
    query = select(Inspection).where(Inspection.equipment_id == equipment.id)
    rows = session.scalars(select_page(query, page, Inspection.inspected_at, Inspection.id)).all()
    media = load_media_by_owner(session, equipment.center_id, [row.id for row in rows])
    items = [
        InspectionDetail(**dict(InspectionRead.model_validate(row)), media=media[row.id])
        for row in rows
    ]
    return build_page(items, page, lambda item: (item.inspected_at, item.id))
