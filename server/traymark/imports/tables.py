"""Finds the header of each sheet, and parses the rows below it."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from xlsxwriter.utility import xl_col_to_name

from traymark.core.errors import InvalidInputError
from traymark.imports.cells import CellValueError, format_cell
from traymark.imports.columns import PARSERS, Column, FieldValue, get_heading_key
from traymark.imports.errors import ImportErrorCode
from traymark.imports.schemas import ImportField, ImportProblem, ImportProblemCode
from traymark.imports.workbooks import SheetCells

HEADER_SEARCH_ROWS = 50
MAX_QUOTED_LENGTH = 60
WORD_PATTERN = re.compile(r"[^\W\d]")
TOTAL_LABELS = {"total", "subtotal", "grandtotal", "合计", "总计", "小计", "共计"}

# The index of the column that holds each field.
Header = dict[ImportField, int]


@dataclass
class TableRow:
    sheet_name: str
    header: Header
    number: int
    # Only the cells that are not blank.
    cells: dict[ImportField, object]
    # Only the cells that could be parsed.
    values: dict[ImportField, FieldValue] = field(default_factory=dict)

    def build_problem(
        self,
        code: ImportProblemCode,
        import_field: ImportField,
        *,
        limit: int | None = None,
        other_row: int | None = None,
    ) -> ImportProblem:
        column_index = self.header.get(import_field)
        return ImportProblem(
            code=code,
            sheet=self.sheet_name,
            row=self.number,
            column=None if column_index is None else xl_col_to_name(column_index),
            field=import_field,
            value=format_cell(self.cells.get(import_field, ""))[:MAX_QUOTED_LENGTH],
            limit=limit,
            other_row=other_row,
        )


@dataclass
class Table:
    rows: list[TableRow] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)


def read_table(sheets: Sequence[SheetCells], columns: Sequence[Column]) -> Table:
    """Join the rows of every sheet that has a header with the required columns."""
    table = Table()
    for sheet in sheets:
        found = find_header(sheet, columns)
        if found is None:
            table.ignored_sheets.append(sheet.name)
            continue
        header_index, header = found
        note_unused_columns(table, sheet, header_index, header, columns)
        for row in list_data_rows(sheet, header_index, header):
            parse_row(row, table.problems)
            table.rows.append(row)
    if len(table.ignored_sheets) == len(sheets):
        headings = ", ".join(column.english_heading for column in columns if column.is_required)
        detail = f"No sheet has the headings {headings} in its first {HEADER_SEARCH_ROWS} rows"
        raise InvalidInputError(ImportErrorCode.IMPORT_HEADER_MISSING, detail, field="file")
    return table


def find_header(sheet: SheetCells, columns: Sequence[Column]) -> tuple[int, Header] | None:
    """Return the first row with the most known headings, because a title can look like one."""
    required_fields = {column.field for column in columns if column.is_required}
    headers = (match_headings(row, columns) for row in sheet.rows[:HEADER_SEARCH_ROWS])
    candidates = [pair for pair in enumerate(headers) if pair[1].keys() >= required_fields]
    return max(candidates, key=lambda pair: len(pair[1]), default=None)


def match_headings(cells: Sequence[object], columns: Sequence[Column]) -> Header:
    keys = {
        index: get_heading_key(cell)
        for index, cell in enumerate(cells)
        if isinstance(cell, str) and cell
    }
    header: Header = {}
    for column, known_keys in (
        *((column, column.exact_keys) for column in columns),
        *((column, column.vague_keys) for column in columns),
    ):
        index = next((index for index, key in keys.items() if key in known_keys), None)
        if index is not None and column.field not in header:
            header[column.field] = index
            del keys[index]
    return header


def note_unused_columns(
    table: Table, sheet: SheetCells, header_index: int, header: Header, columns: Sequence[Column]
) -> None:
    for index, cell in enumerate(sheet.rows[header_index]):
        heading = format_cell(cell)[:MAX_QUOTED_LENGTH]
        if index in header.values() or not heading:
            continue
        key = get_heading_key(heading)
        if repeated := next((column.field for column in columns if key in column.exact_keys), None):
            row = TableRow(sheet.name, {repeated: index}, header_index + 1, {repeated: cell})
            table.problems.append(row.build_problem(ImportProblemCode.DUPLICATE_COLUMN, repeated))
        elif heading not in table.ignored_columns:
            table.ignored_columns.append(heading)


def list_data_rows(sheet: SheetCells, header_index: int, header: Header) -> Iterator[TableRow]:
    """Skip empty rows, rows of totals, and the header where it is repeated for printing."""
    header_cells = select_cells(sheet.rows[header_index], header)
    merged_cells = spread_merged_cells(sheet, header_index, header)
    for index in range(header_index + 1, len(sheet.rows)):
        cells = select_cells(sheet.rows[index], header)
        if cells and cells != header_cells and not is_total_row(sheet.rows[index]):
            yield TableRow(sheet.name, header, index + 1, merged_cells.get(index, {}) | cells)


def select_cells(cells: Sequence[object], header: Header) -> dict[ImportField, object]:
    return {
        import_field: cells[index]
        for import_field, index in header.items()
        if cells[index] != "" and format_cell(cells[index])
    }


def is_total_row(cells: Sequence[object]) -> bool:
    """A row of totals has its label and no other text."""
    texts = [
        text for cell in cells if isinstance(cell, str) and WORD_PATTERN.match(text := cell.strip())
    ]
    return len(texts) == 1 and get_heading_key(texts[0]) in TOTAL_LABELS


def spread_merged_cells(
    sheet: SheetCells, header_index: int, header: Header
) -> dict[int, dict[ImportField, object]]:
    """Return, by row index, the values that a row takes from cells merged down into it."""
    fields_by_index = {index: import_field for import_field, index in header.items()}
    cells_by_row: dict[int, dict[ImportField, object]] = {}
    for (first_row, column), (last_row, _) in sheet.merged_ranges:
        if column in fields_by_index and header_index < first_row < len(sheet.rows):
            cells = select_cells(sheet.rows[first_row], {fields_by_index[column]: column})
            for index in range(first_row + 1, min(last_row + 1, len(sheet.rows))):
                cells_by_row.setdefault(index, {}).update(cells)
    return cells_by_row


def parse_row(row: TableRow, problems: list[ImportProblem]) -> None:
    for import_field, cell in row.cells.items():
        try:
            row.values[import_field] = PARSERS[import_field](cell)
        except CellValueError as error:
            problems.append(row.build_problem(error.code, import_field, limit=error.limit))
