"""Groups a table's rows into the records that they describe."""

from dataclasses import dataclass, field
from typing import NamedTuple

from traymark.catalog.schemas import MAX_TEMPLATE_ITEMS
from traymark.imports.cells import format_cell, get_match_key
from traymark.imports.columns import FieldValue
from traymark.imports.schemas import ImportField, ImportProblem, ImportProblemCode
from traymark.imports.tables import TableRow

ITEM_FIELDS = (ImportField.ITEM_NAME, ImportField.SPECIFICATION, ImportField.QTY)


class Item(NamedTuple):
    name: str
    specification: str | None
    qty: int


@dataclass
class Draft:
    """A record as the file gives it. A field that the file leaves blank is absent."""

    rows: list[TableRow]
    values: dict[ImportField, FieldValue] = field(default_factory=dict)
    items: list[Item] = field(default_factory=list)

    def find_row(self, import_field: ImportField) -> TableRow:
        """Return the first row that gives `import_field`, or else the record's first row."""
        return next((row for row in self.rows if import_field in row.cells), self.rows[0])

    def build_problem(
        self,
        code: ImportProblemCode,
        import_field: ImportField,
        *,
        limit: int | None = None,
        other_row: int | None = None,
    ) -> ImportProblem:
        row = self.find_row(import_field)
        return row.build_problem(code, import_field, limit=limit, other_row=other_row)

    def get_key(self, import_field: ImportField) -> str | None:
        value = self.values.get(import_field)
        return None if value is None else get_match_key(str(value))


def build_template_drafts(rows: list[TableRow], problems: list[ImportProblem]) -> list[Draft]:
    """A set's rows follow each other. Its own fields can be on any of them, or on all."""
    drafts = [Draft(set_rows) for set_rows in group_rows_by_set(rows)]
    for draft in drafts:
        merge_set_values(draft, problems)
        collect_items(draft, problems)
    return drafts


def group_rows_by_set(rows: list[TableRow]) -> list[list[TableRow]]:
    groups: list[list[TableRow]] = []
    set_code = set_name = ""
    for row in rows:
        code = get_match_key(format_cell(row.cells.get(ImportField.CODE, "")))
        name = get_match_key(format_cell(row.cells.get(ImportField.NAME, "")))
        is_same_sheet = bool(groups) and groups[-1][0].sheet_name == row.sheet_name
        # Two sets can share a name, so a row with a code is assigned by that code alone.
        is_same_set = code == set_code if code else name in ("", set_name)
        if is_same_sheet and is_same_set:
            groups[-1].append(row)
            set_name = set_name or name
        else:
            groups.append([row])
            set_code, set_name = code, name
    return groups


def merge_set_values(draft: Draft, problems: list[ImportProblem]) -> None:
    for row in draft.rows:
        for import_field, value in row.values.items():
            if import_field in ITEM_FIELDS:
                continue
            first_value = draft.values.setdefault(import_field, value)
            if value != first_value and get_match_key(str(value)) != draft.get_key(import_field):
                other_row = draft.find_row(import_field).number
                code = ImportProblemCode.CONFLICTING_VALUE
                problems.append(row.build_problem(code, import_field, other_row=other_row))


def collect_items(draft: Draft, problems: list[ImportProblem]) -> None:
    item_rows = [row for row in draft.rows if not row.cells.keys().isdisjoint(ITEM_FIELDS)]
    if not item_rows:
        problems.append(draft.build_problem(ImportProblemCode.NO_ITEMS, ImportField.NAME))
    if len(item_rows) > MAX_TEMPLATE_ITEMS:
        code, row = ImportProblemCode.TOO_MANY_ITEMS, item_rows[MAX_TEMPLATE_ITEMS]
        problems.append(row.build_problem(code, ImportField.ITEM_NAME, limit=MAX_TEMPLATE_ITEMS))
    for row in item_rows:
        problems.extend(
            row.build_problem(ImportProblemCode.MISSING_VALUE, import_field)
            for import_field in (ImportField.ITEM_NAME, ImportField.QTY)
            if import_field not in row.cells
        )
        name, specification, qty = (row.values.get(import_field) for import_field in ITEM_FIELDS)
        if name and qty:
            draft.items.append(Item(str(name), str(specification or "") or None, int(qty)))
