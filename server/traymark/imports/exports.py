"""Writes records in the layout that an import reads."""

from collections.abc import Iterable, Iterator, Sequence

from traymark.accounts.models import Language
from traymark.core.spreadsheets import CellValue, Sheet, SheetRow, build_workbook, convert_cents
from traymark.imports.columns import COLUMNS, Column, FieldValue
from traymark.imports.drafts import ITEM_FIELDS
from traymark.imports.schemas import ImportField, ImportKind
from traymark.imports.stored_records import Contents

SHEET_NAMES = {
    Language.EN: {ImportKind.DEPARTMENTS: "Departments", ImportKind.TEMPLATES: "Set templates"},
    Language.ZH: {ImportKind.DEPARTMENTS: "科室", ImportKind.TEMPLATES: "器械包模板"},
}
YES_NO_WORDS = {Language.EN: {True: "Yes", False: "No"}, Language.ZH: {True: "是", False: "否"}}


def build_export(kind: ImportKind, records: Iterable[Contents], language: Language) -> bytes:
    columns = COLUMNS[kind]
    widths = [column.width for column in columns]
    rows = list_rows(columns, records, language)
    return build_workbook([Sheet(SHEET_NAMES[language][kind], widths, rows, frozen_row_count=1)])


def list_rows(
    columns: Sequence[Column], records: Iterable[Contents], language: Language
) -> Iterator[SheetRow]:
    """Every row of a set repeats the set's code and name, so that the sheet can be filtered."""
    yield SheetRow([column.get_heading(language) for column in columns], "header")
    for record in records:
        identity = {field: record.values[field] for field in (ImportField.CODE, ImportField.NAME)}
        item_values = [dict(zip(ITEM_FIELDS, item, strict=True)) for item in record.items] or [{}]
        for index, item in enumerate(item_values):
            values = (identity if index else record.values) | item
            yield SheetRow(
                [
                    convert_value(column.field, values.get(column.field), language)
                    for column in columns
                ]
            )


def convert_value(field: ImportField, value: FieldValue | None, language: Language) -> CellValue:
    if isinstance(value, bool):
        return YES_NO_WORDS[language][value]
    if field is ImportField.RATE_CENTS and isinstance(value, int):
        return convert_cents(value)
    return value
