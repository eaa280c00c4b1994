from typing import Annotated

from fastapi import APIRouter, Depends

from traymark.accounts.authentication import Actor, RequirePermission
from traymark.accounts.permissions import Permission
from traymark.core.writes import open_write
from traymark.equipment.records import create_equipment
from traymark.equipment.schemas import EquipmentInput, EquipmentRead

router = APIRouter(tags=["equipment"])

TechnicianActor = Annotated[Actor, Depends(RequirePermission(Permission.MANAGE_EQUIPMENT))]


@router.post("/equipment", status_code=201)
def post_equipment(values: EquipmentInput, actor: TechnicianActor) -> EquipmentRead:
    with open_write(actor.center.id) as write:
        return EquipmentRead.model_validate(create_equipment(write, values))
