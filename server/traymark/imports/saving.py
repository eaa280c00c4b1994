"""Applies a plan in a fixed number of statements, however many records it has."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.models import AuditAction, User
from traymark.catalog.models import Department, PackingMaterial, SetTemplate
from traymark.catalog.rates import record_rate
from traymark.catalog.schemas import TemplateInput
from traymark.catalog.templates import add_revision
from traymark.core.errors import ConflictError, InvalidInputError
from traymark.core.writes import Write
from traymark.imports.errors import ImportErrorCode
from traymark.imports.plans import ImportPlan, PlannedChange
from traymark.imports.schemas import ImportField, ImportKind, ImportResult
from traymark.imports.stored_records import load_materials

Row = dict[str, Any]


def apply_plan(
    write: Write, plan: ImportPlan, *, fingerprint: str, user: User, file_name: str
) -> ImportResult:
    if plan.problems:
        detail = f"file has {len(plan.problems)} problems, which its preview lists"
        raise InvalidInputError(ImportErrorCode.IMPORT_HAS_PROBLEMS, detail, field="file")
    result = plan.count_changes()
    # Checked before the fingerprint, so that a repeated request succeeds.
    if not plan.changes:
        return result
    if fingerprint != plan.compute_fingerprint():
        detail = "The file or the center's records have changed since the preview"
        raise ConflictError(ImportErrorCode.IMPORT_PREVIEW_OUTDATED, detail)

    if plan.kind is ImportKind.DEPARTMENTS:
        rows = [build_row(write, change) | change.contents.values for change in plan.changes]
        save_rows(write, Department, rows)
    else:
        material_ids = add_materials(write, plan)
        rows = [build_template_row(write, change, material_ids, user) for change in plan.changes]
        save_rows(write, SetTemplate, rows)
    record_audit_entry(
        write.session,
        user,
        AuditAction.IMPORT,
        subject_name=file_name,
        details={"kind": plan.kind, **result.model_dump(by_alias=True)},
    )
    return result


def add_materials(write: Write, plan: ImportPlan) -> dict[str, UUID]:
    """Add the plan's new materials, and return the id of each material by name."""
    write.session.add_all(
        PackingMaterial(center_id=write.center_id, **material.model_dump())
        for material in plan.new_materials
    )
    materials = load_materials(write.session, write.center_id)
    return {material.name: material.id for material in materials}


def build_row(write: Write, change: PlannedChange) -> Row:
    record = change.stored.record if change.stored else None
    return {
        "id": record.id if record else uuid4(),
        "center_id": write.center_id,
        "version": record.version + 1 if record else 1,
        "change_number": write.change_number,
    }


def build_template_row(
    write: Write, change: PlannedChange, material_ids: dict[str, UUID], user: User
) -> Row:
    """Also adds the template's new revision and rate, where those change."""
    values, items = change.contents.values, change.contents.items
    template = TemplateInput.model_validate(
        {
            **values,
            "packing_material_id": material_ids[str(values[ImportField.MATERIAL])],
            "items": [item._asdict() for item in items],
        }
    )
    row = build_row(write, change) | template.model_dump(exclude={"items", "rate_cents"})
    stored = change.stored
    old_values = stored.contents.values if stored else {}
    changed_fields = {field for field in values if values[field] != old_values.get(field)}
    if stored and isinstance(stored.record, SetTemplate):
        row["allowed_program_ids"] = stored.record.allowed_program_ids
        row["photo_media_id"] = stored.record.photo_media_id
        row["revision_id"] = stored.record.revision_id
    has_new_items = stored is None or items != stored.contents.items
    if has_new_items or changed_fields & {ImportField.NAME, ImportField.IS_IMPLANT}:
        row["revision_id"] = add_revision(write, row["id"], template).id
    if ImportField.RATE_CENTS in changed_fields:
        record_rate(write, template_id=row["id"], rate_cents=template.rate_cents, user_id=user.id)
    return row


def save_rows(write: Write, model: type[Department | SetTemplate], rows: Sequence[Row]) -> None:
    statement = insert(model)
    columns = {name: statement.excluded[name] for name in rows[0]}
    upsert = statement.on_conflict_do_update(index_elements=[model.id], set_=columns)
    # Without render_nulls, rows with and without a photo would need separate statements.
    write.session.execute(upsert.execution_options(render_nulls=True), rows)
    write.topics.add(model.sync_topic)
