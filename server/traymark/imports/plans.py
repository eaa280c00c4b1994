"""Compares a workbook with the center's records. A plan changes nothing until it is applied."""

import json
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy.orm import Session

from traymark.catalog.models import PackingMaterial
from traymark.core.records import get_record
from traymark.imports.cells import clean_text
from traymark.imports.columns import COLUMNS, FieldValue
from traymark.imports.drafts import Draft, Item, build_template_drafts
from traymark.imports.matching import generate_unused_codes, match_drafts
from traymark.imports.materials import MaterialResolver
from traymark.imports.schemas import (
    ImportedMaterial,
    ImportField,
    ImportKind,
    ImportProblem,
    ImportResult,
)
from traymark.imports.stored_records import (
    Contents,
    StoredRecord,
    load_materials,
    load_stored_records,
)
from traymark.imports.tables import Table, read_table
from traymark.imports.workbooks import read_sheets

CODE_PREFIXES = {ImportKind.DEPARTMENTS: "D", ImportKind.TEMPLATES: "S"}
NEW_RECORD_VALUES: dict[ImportKind, dict[ImportField, FieldValue]] = {
    ImportKind.DEPARTMENTS: {ImportField.IS_EXTERNAL_CLIENT: False, ImportField.ACTIVE: True},
    ImportKind.TEMPLATES: {
        ImportField.RATE_CENTS: 0,
        ImportField.IS_IMPLANT: False,
        ImportField.ACTIVE: True,
    },
}


@dataclass(frozen=True)
class ParsedFile:
    kind: ImportKind
    table: Table
    drafts: list[Draft]


@dataclass(frozen=True)
class PlannedChange:
    # None for a new record.
    stored: StoredRecord | None
    contents: Contents


@dataclass(frozen=True, kw_only=True)
class ImportPlan:
    kind: ImportKind
    changes: list[PlannedChange]
    unchanged_count: int
    new_materials: list[ImportedMaterial]
    needs_default_material: bool
    problems: list[ImportProblem]

    def count_changes(self) -> ImportResult:
        added_count = sum(change.stored is None for change in self.changes)
        return ImportResult(
            added_count=added_count,
            changed_count=len(self.changes) - added_count,
            unchanged_count=self.unchanged_count,
        )

    def compute_fingerprint(self) -> str:
        states = [
            (
                change.stored and change.stored.record.version,
                change.contents.values,
                change.contents.items,
            )
            for change in self.changes
        ]
        text = json.dumps([len(self.new_materials), states], sort_keys=True)
        return sha256(text.encode()).hexdigest()


def parse_file(content: bytes, kind: ImportKind) -> ParsedFile:
    """Do the part of an import that needs no database, so that it runs outside any lock."""
    table = read_table(read_sheets(content), COLUMNS[kind])
    if kind is ImportKind.TEMPLATES:
        return ParsedFile(kind, table, build_template_drafts(table.rows, table.problems))
    return ParsedFile(kind, table, [Draft([row], row.values) for row in table.rows])


def build_plan(
    session: Session, center_id: UUID, file: ParsedFile, default_material_id: UUID | None
) -> ImportPlan:
    problems = list(file.table.problems)
    records = load_stored_records(session, center_id, file.kind)
    materials = MaterialResolver(
        load_materials(session, center_id),
        get_record(session, PackingMaterial, center_id, default_material_id)
        if default_material_id
        else None,
        file.drafts,
    )
    unused_codes = generate_unused_codes(CODE_PREFIXES[file.kind], file.drafts, records)
    changes = []
    unchanged_count = 0
    for draft, stored in match_drafts(file.drafts, records, problems):
        if stored is None:
            code = draft.values.get(ImportField.CODE) or next(unused_codes)
            values = NEW_RECORD_VALUES[file.kind] | draft.values | {ImportField.CODE: code}
            contents = Contents(values, draft.items)
        else:
            contents = merge_contents(stored.contents, draft)
        if file.kind is ImportKind.TEMPLATES:
            material = materials.resolve_material(draft, stored, problems)
            if material is None:
                continue
            contents.values[ImportField.MATERIAL] = material.name
            contents.values[ImportField.SHELF_LIFE_DAYS] = material.shelf_life_days
        if stored is not None and contents == stored.contents:
            unchanged_count += 1
        else:
            changes.append(PlannedChange(stored, contents))
    return ImportPlan(
        kind=file.kind,
        changes=changes,
        unchanged_count=unchanged_count,
        new_materials=materials.new_materials,
        needs_default_material=materials.needs_default,
        problems=problems,
    )


def merge_contents(stored: Contents, draft: Draft) -> Contents:
    """A blank cell keeps the stored value. So does text that differs only by `clean_text`."""
    values = stored.values | draft.values | {ImportField.CODE: stored.values[ImportField.CODE]}
    if values[ImportField.NAME] == clean_text(str(stored.values[ImportField.NAME])):
        values[ImportField.NAME] = stored.values[ImportField.NAME]
    has_same_items = draft.items == [clean_item(item) for item in stored.items]
    return Contents(values, stored.items if has_same_items else draft.items)


def clean_item(item: Item) -> Item:
    return Item(clean_text(item.name), clean_text(item.specification or "") or None, item.qty)
