from uuid import UUID

from fastapi import APIRouter

from traymark.accounts.authentication import AdminActor
from traymark.catalog.departments import create_department, update_department
from traymark.catalog.materials import create_material, update_material
from traymark.catalog.models import SetTemplate
from traymark.catalog.schemas import (
    DepartmentInput,
    DepartmentRead,
    DepartmentUpdate,
    MaterialInput,
    MaterialRead,
    MaterialUpdate,
    TemplateDetail,
    TemplateInput,
    TemplateUpdate,
)
from traymark.catalog.templates import build_template_detail, create_template, update_template
from traymark.core.database import open_session
from traymark.core.records import get_record
from traymark.core.writes import open_write

router = APIRouter(tags=["catalog"])


@router.post("/departments", status_code=201)
def post_department(values: DepartmentInput, actor: AdminActor) -> DepartmentRead:
    with open_write(actor.center.id) as write:
        return DepartmentRead.model_validate(create_department(write, values))


@router.put("/departments/{department_id}")
def put_department(
    department_id: UUID, values: DepartmentUpdate, actor: AdminActor
) -> DepartmentRead:
    with open_write(actor.center.id) as write:
        return DepartmentRead.model_validate(update_department(write, department_id, values))


@router.post("/materials", status_code=201)
def post_material(values: MaterialInput, actor: AdminActor) -> MaterialRead:
    with open_write(actor.center.id) as write:
        return MaterialRead.model_validate(create_material(write, values))


@router.put("/materials/{material_id}")
def put_material(material_id: UUID, values: MaterialUpdate, actor: AdminActor) -> MaterialRead:
    with open_write(actor.center.id) as write:
        return MaterialRead.model_validate(update_material(write, material_id, values))


@router.get("/templates/{template_id}")
def get_template(template_id: UUID, actor: AdminActor) -> TemplateDetail:
    with open_session() as session:
        template = get_record(session, SetTemplate, actor.center.id, template_id)
        return build_template_detail(session, template)


@router.post("/templates", status_code=201)
def post_template(values: TemplateInput, actor: AdminActor) -> TemplateDetail:
    with open_write(actor.center.id) as write:
        return build_template_detail(write.session, create_template(write, values, actor.user.id))


@router.put("/templates/{template_id}")
def put_template(template_id: UUID, values: TemplateUpdate, actor: AdminActor) -> TemplateDetail:
    with open_write(actor.center.id) as write:
        template = update_template(write, template_id, values, actor.user.id)
        return build_template_detail(write.session, template)
