from uuid import UUID

from fastapi import APIRouter

from traymark.accounts.audit import audit_creation, audit_update
from traymark.accounts.authentication import AdminActor
from traymark.catalog.departments import create_department, update_department
from traymark.catalog.materials import create_material, update_material
from traymark.catalog.models import Department, PackingMaterial, SetTemplate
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
        department = create_department(write, values)
        audit_creation(write.session, actor.user, department, department.name)
        return DepartmentRead.model_validate(department)


@router.put("/departments/{department_id}")
def put_department(
    department_id: UUID, values: DepartmentUpdate, actor: AdminActor
) -> DepartmentRead:
    with open_write(actor.center.id) as write:
        department = get_record(write.session, Department, actor.center.id, department_id)
        before = DepartmentRead.model_validate(department)
        after = DepartmentRead.model_validate(update_department(write, department_id, values))
        audit_update(write.session, actor.user, department, after.name, before=before, after=after)
        return after


@router.post("/materials", status_code=201)
def post_material(values: MaterialInput, actor: AdminActor) -> MaterialRead:
    with open_write(actor.center.id) as write:
        material = create_material(write, values)
        audit_creation(write.session, actor.user, material, material.name)
        return MaterialRead.model_validate(material)


@router.put("/materials/{material_id}")
def put_material(material_id: UUID, values: MaterialUpdate, actor: AdminActor) -> MaterialRead:
    with open_write(actor.center.id) as write:
        material = get_record(write.session, PackingMaterial, actor.center.id, material_id)
        before = MaterialRead.model_validate(material)
        after = MaterialRead.model_validate(update_material(write, material_id, values))
        audit_update(write.session, actor.user, material, after.name, before=before, after=after)
        return after


@router.get("/templates/{template_id}")
def get_template(template_id: UUID, actor: AdminActor) -> TemplateDetail:
    with open_session() as session:
        template = get_record(session, SetTemplate, actor.center.id, template_id)
        return build_template_detail(session, template)


@router.post("/templates", status_code=201)
def post_template(values: TemplateInput, actor: AdminActor) -> TemplateDetail:
    with open_write(actor.center.id) as write:
        template = create_template(write, values, actor.user.id)
        audit_creation(write.session, actor.user, template, template.name)
        return build_template_detail(write.session, template)


@router.put("/templates/{template_id}")
def put_template(template_id: UUID, values: TemplateUpdate, actor: AdminActor) -> TemplateDetail:
    with open_write(actor.center.id) as write:
        template = get_record(write.session, SetTemplate, actor.center.id, template_id)
        before = build_template_detail(write.session, template)
        update_template(write, template_id, values, actor.user.id)
        after = build_template_detail(write.session, template)
        audit_update(write.session, actor.user, template, after.name, before=before, after=after)
        return after
