"""The center's departments and templates, in the fields of a workbook."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.catalog.models import Department, PackingMaterial, SetTemplate, TemplateRevision
from traymark.catalog.rates import load_rate_history
from traymark.core.clock import get_current_time
from traymark.imports.columns import FieldValue
from traymark.imports.drafts import Item
from traymark.imports.schemas import ImportField, ImportKind


@dataclass(frozen=True)
class Contents:
    values: dict[ImportField, FieldValue]
    items: list[Item] = field(default_factory=list)


@dataclass(frozen=True)
class StoredRecord:
    record: Department | SetTemplate
    contents: Contents


def load_materials(session: Session, center_id: UUID) -> list[PackingMaterial]:
    query = select(PackingMaterial).where(PackingMaterial.center_id == center_id)
    return list(session.scalars(query.order_by(PackingMaterial.name)))


def load_stored_records(session: Session, center_id: UUID, kind: ImportKind) -> list[StoredRecord]:
    if kind is ImportKind.DEPARTMENTS:
        return load_departments(session, center_id)
    return load_templates(session, center_id)


def load_departments(session: Session, center_id: UUID) -> list[StoredRecord]:
    query = select(Department).where(Department.center_id == center_id).order_by(Department.code)
    return [
        StoredRecord(
            department,
            Contents(
                {
                    ImportField.CODE: department.code,
                    ImportField.NAME: department.name,
                    ImportField.IS_EXTERNAL_CLIENT: department.is_external_client,
                    ImportField.ACTIVE: department.active,
                }
            ),
        )
        for department in session.scalars(query)
    ]


def load_templates(session: Session, center_id: UUID) -> list[StoredRecord]:
    rows = session.execute(
        select(SetTemplate, PackingMaterial, TemplateRevision.items)
        .join(PackingMaterial, PackingMaterial.id == SetTemplate.packing_material_id)
        .join(TemplateRevision, TemplateRevision.id == SetTemplate.revision_id)
        .where(SetTemplate.center_id == center_id)
        .order_by(SetTemplate.code)
    ).all()
    rates = load_rate_history(session, center_id, [template.id for template, _, _ in rows])
    now = get_current_time()
    return [
        StoredRecord(
            template,
            Contents(
                {
                    ImportField.CODE: template.code,
                    ImportField.NAME: template.name,
                    ImportField.MATERIAL: material.name,
                    ImportField.SHELF_LIFE_DAYS: material.shelf_life_days,
                    ImportField.RATE_CENTS: rates.get_rate_cents(template.id, None, now),
                    ImportField.IS_IMPLANT: template.is_implant,
                    ImportField.ACTIVE: template.active,
                },
                [Item(**item) for item in items],
            ),
        )
        for template, material, items in rows
    ]
