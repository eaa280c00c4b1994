from collections import Counter
from collections.abc import Sequence

from traymark.imports.drafts import Item
from traymark.imports.plans import ImportPlan, PlannedChange
from traymark.imports.schemas import (
    MAX_LISTED_CHANGES,
    MAX_LISTED_PROBLEMS,
    ImportChange,
    ImportField,
    ImportFieldChange,
    ImportItemChange,
    ImportPreview,
)
from traymark.imports.tables import Table


def build_preview(plan: ImportPlan, table: Table) -> ImportPreview:
    problems = sorted(
        plan.problems, key=lambda problem: (problem.sheet, problem.row, problem.column or "")
    )
    # Changes of existing records come first: they are the ones that can do harm.
    changes = sorted(plan.changes, key=lambda change: change.stored is None)
    return ImportPreview(
        **plan.count_changes().model_dump(),
        fingerprint=plan.compute_fingerprint(),
        changes=[describe_change(change) for change in changes[:MAX_LISTED_CHANGES]],
        new_materials=plan.new_materials,
        problem_count=len(problems),
        problems=problems[:MAX_LISTED_PROBLEMS],
        needs_default_material=plan.needs_default_material,
        ignored_columns=table.ignored_columns,
        ignored_sheets=table.ignored_sheets,
    )


def describe_change(change: PlannedChange) -> ImportChange:
    values, items = change.contents.values, change.contents.items
    old_values = change.stored.contents.values if change.stored else {}
    old_items = change.stored.contents.items if change.stored else items
    return ImportChange(
        is_new=change.stored is None,
        code=str(values[ImportField.CODE]),
        name=str(values[ImportField.NAME]),
        fields=[
            ImportFieldChange(field=field, before=old_values.get(field), after=values[field])
            for field in ImportField
            if values.get(field) != old_values.get(field)
        ],
        item_count=len(items),
        item_changes=None if items == old_items else list_item_changes(old_items, items),
    )


def count_items(items: Sequence[Item]) -> Counter[tuple[str, str | None]]:
    quantities: Counter[tuple[str, str | None]] = Counter()
    for item in items:
        quantities[item.name, item.specification] += item.qty
    return quantities


def list_item_changes(old_items: Sequence[Item], items: Sequence[Item]) -> list[ImportItemChange]:
    before, after = count_items(old_items), count_items(items)
    return [
        ImportItemChange(
            name=key[0], specification=key[1], before_qty=before[key], after_qty=after[key]
        )
        for key in after | before
        if before[key] != after[key]
    ]
