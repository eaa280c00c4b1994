"""Writes .xlsx files. A string is always stored as text, so it never becomes a formula."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO
from typing import Any

from fastapi import Response
from xlsxwriter import Workbook

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

# A Decimal is an amount of money. A datetime is shown in its own time zone.
CellValue = str | int | Decimal | datetime | None
NUMBER_FORMATS = {str: "@", int: "#,##0", Decimal: "#,##0.00", datetime: "yyyy-mm-dd hh:mm"}
ROW_STYLES: dict[str, dict[str, Any]] = {
    "plain": {},
    "title": {"bold": True, "font_size": 14},
    "header": {"bold": True, "bg_color": "#E0E7FF", "bottom": 1},
    "total": {"bold": True, "top": 1},
}


class SpreadsheetResponse(Response):
    media_type = XLSX_MEDIA_TYPE

    def __init__(self, content: bytes, file_stem: str = "traymark", status_code: int = 200) -> None:
        disposition = f'attachment; filename="{file_stem}.xlsx"'
        super().__init__(content, status_code, {"Content-Disposition": disposition})


@dataclass(frozen=True)
class SheetRow:
    values: Sequence[CellValue] = ()
    # A key of ROW_STYLES.
    style: str = "plain"


@dataclass(frozen=True)
class Sheet:
    name: str
    column_widths: Sequence[int]
    rows: Iterable[SheetRow]
    frozen_row_count: int = 0


def convert_cents(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def build_workbook(sheets: Iterable[Sheet]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "remove_timezone": True}) as workbook:
        formats = {
            (style, value_type): workbook.add_format({**properties, "num_format": number_format})
            for style, properties in ROW_STYLES.items()
            for value_type, number_format in NUMBER_FORMATS.items()
        }
        for sheet in sheets:
            worksheet = workbook.add_worksheet(sheet.name)
            worksheet.fit_to_pages(1, 0)
            if sheet.frozen_row_count:
                worksheet.freeze_panes(sheet.frozen_row_count, 0)
            for column_index, width in enumerate(sheet.column_widths):
                worksheet.set_column(column_index, column_index, width)
            for row_index, row in enumerate(sheet.rows):
                for column_index, value in enumerate(row.values):
                    write_cell = worksheet.write_string if type(value) is str else worksheet.write
                    cell_format = formats[row.style, str if value is None else type(value)]
                    write_cell(row_index, column_index, value, cell_format)
    return output.getvalue()
