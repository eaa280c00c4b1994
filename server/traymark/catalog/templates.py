from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from traymark.catalog.models import PackingMaterial, SetTemplate, TemplateRevision
from traymark.catalog.rates import load_rate_history, record_rate
from traymark.catalog.schemas import TemplateDetail, TemplateInput, TemplateRead, TemplateUpdate
from traymark.catalog.uniqueness import check_unique
from traymark.core.clock import get_current_time
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write


def create_template(write: Write, values: TemplateInput, user_id: UUID) -> SetTemplate:
    check_unique(write, SetTemplate.code, values.code)
    get_record(write.session, PackingMaterial, write.center_id, values.packing_material_id)
    template_id = uuid4()
    template = SetTemplate(
        id=template_id,
        center_id=write.center_id,
        revision_id=add_revision(write, template_id, values).id,
        **values.model_dump(exclude={"items", "rate_cents"}),
    )
    write.session.add(template)
    record_rate(write, template_id=template_id, rate_cents=values.rate_cents, user_id=user_id)
    return template


def update_template(
    write: Write, template_id: UUID, values: TemplateUpdate, user_id: UUID
) -> SetTemplate:
    template = get_record(write.session, SetTemplate, write.center_id, template_id)
    previous = build_template_detail(write.session, template)
    increment_version(template, values.version)
    check_unique(write, SetTemplate.code, values.code, template.id)
    get_record(write.session, PackingMaterial, write.center_id, values.packing_material_id)
    revised_fields = {"name", "is_implant", "items"}
    if values.model_dump(include=revised_fields) != previous.model_dump(include=revised_fields):
        template.revision_id = add_revision(write, template.id, values).id
    if values.rate_cents != previous.rate_cents:
        record_rate(write, template_id=template.id, rate_cents=values.rate_cents, user_id=user_id)
    template.name = values.name
    template.code = values.code
    template.packing_material_id = values.packing_material_id
    template.is_implant = values.is_implant
    template.allowed_program_ids = values.allowed_program_ids
    template.photo_media_id = values.photo_media_id
    template.active = values.active
    return template


def add_revision(write: Write, template_id: UUID, values: TemplateInput) -> TemplateRevision:
    revision = TemplateRevision(
        center_id=write.center_id,
        template_id=template_id,
        name=values.name,
        is_implant=values.is_implant,
        items=[item.model_dump() for item in values.items],
        instrument_count=sum(item.qty for item in values.items),
    )
    write.session.add(revision)
    return revision


def build_template_detail(session: Session, template: SetTemplate) -> TemplateDetail:
    rates = load_rate_history(session, template.center_id, [template.id])
    return TemplateDetail.model_validate(
        {
            **TemplateRead.model_validate(template).model_dump(),
            "rate_cents": rates.get_rate_cents(template.id, None, get_current_time()),
            "items": session.get_one(TemplateRevision, template.revision_id).items,
        }
    )
