from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from traymark.accounts.audit import audit_creation, audit_update
from traymark.accounts.authentication import Actor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.core.database import open_session
from traymark.core.pagination import PageQuery
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.writes import Write, open_write
from traymark.equipment.inspections import list_inspections, record_inspection
from traymark.equipment.maintenance import complete_maintenance, list_maintenance_tasks
from traymark.equipment.models import Equipment
from traymark.equipment.records import (
    create_equipment,
    return_to_service,
    take_out_of_service,
    update_equipment,
)
from traymark.equipment.schemas import (
    EquipmentInput,
    EquipmentRead,
    EquipmentUpdate,
    InspectionDetail,
    InspectionInput,
    InspectionRead,
    MaintenanceInput,
    MaintenanceTaskRead,
    OutOfServiceInput,
)

router = APIRouter(tags=["equipment"])

TechnicianActor = Annotated[Actor, Depends(RequirePermission(Permission.MANAGE_EQUIPMENT))]
ReaderActor = Annotated[Actor, Depends(RequirePermission(Permission.READ_EQUIPMENT))]


def run_audited_change(
    actor: Actor, equipment_id: UUID, apply_change: Callable[[Write], object]
) -> EquipmentRead:
    with open_write(actor.center.id) as write:
        equipment = get_record(write.session, Equipment, write.center_id, equipment_id)
        before = EquipmentRead.model_validate(equipment)
        apply_change(write)
        after = EquipmentRead.model_validate(equipment)
        audit_update(write.session, actor.user, equipment, after.name, before=before, after=after)
        return after


@router.post("/equipment", status_code=201)
def post_equipment(values: EquipmentInput, actor: TechnicianActor) -> EquipmentRead:
    with open_write(actor.center.id) as write:
        equipment = create_equipment(write, values)
        audit_creation(write.session, actor.user, equipment, equipment.name)
        return EquipmentRead.model_validate(equipment)


@router.put("/equipment/{equipment_id}")
def put_equipment(
    equipment_id: UUID, values: EquipmentUpdate, actor: TechnicianActor
) -> EquipmentRead:
    return run_audited_change(
        actor, equipment_id, lambda write: update_equipment(write, equipment_id, values)
    )


@router.post("/equipment/{equipment_id}/take-out-of-service")
def post_take_out_of_service(
    equipment_id: UUID, values: OutOfServiceInput, actor: TechnicianActor
) -> EquipmentRead:
    """The machine starts no further load. A running load may finish."""
    return run_audited_change(
        actor, equipment_id, lambda write: take_out_of_service(write, equipment_id, values.note)
    )


@router.post("/equipment/{equipment_id}/return-to-service")
def post_return_to_service(equipment_id: UUID, actor: TechnicianActor) -> EquipmentRead:
    return run_audited_change(
        actor, equipment_id, lambda write: return_to_service(write, equipment_id)
    )


@router.get("/equipment/{equipment_id}/inspections")
def get_inspections(
    equipment_id: UUID, page: Annotated[PageQuery, Query()], actor: ReaderActor
) -> Page[InspectionDetail]:
    with open_session() as session:
        equipment = get_record(session, Equipment, actor.center.id, equipment_id)
        return list_inspections(session, equipment, page)


@router.post("/equipment/{equipment_id}/inspections", status_code=201)
def post_inspection(
    equipment_id: UUID, values: InspectionInput, actor: TechnicianActor
) -> InspectionRead:
    with open_write(actor.center.id) as write:
        inspection = record_inspection(write, equipment_id, values, actor.user.id)
        return InspectionRead.model_validate(inspection)


@router.get("/equipment/{equipment_id}/maintenance-tasks")
def get_maintenance_tasks(
    equipment_id: UUID, page: Annotated[PageQuery, Query()], actor: ReaderActor
) -> Page[MaintenanceTaskRead]:
    """Return the completed tasks. The open one is the equipment's `maintenanceDueDate`."""
    with open_session() as session:
        equipment = get_record(session, Equipment, actor.center.id, equipment_id)
        return list_maintenance_tasks(session, equipment, page)


@router.post("/equipment/{equipment_id}/maintenance-tasks", status_code=201)
def post_maintenance_task(
    equipment_id: UUID, values: MaintenanceInput, actor: TechnicianActor
) -> MaintenanceTaskRead:
    with open_write(actor.center.id) as write:
        task = complete_maintenance(write, equipment_id, values, actor.user.id)
        return MaintenanceTaskRead.model_validate(task)
