"""Reads the cells of an .xlsx or .xls file, within the limits of an import."""

from dataclasses import dataclass
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from python_calamine import (
    CalamineError,
    CalamineSheet,
    PasswordError,
    SheetTypeEnum,
    SheetVisibleEnum,
    load_workbook,
)

from traymark.core.errors import InvalidInputError
from traymark.imports.errors import ImportErrorCode
from traymark.imports.schemas import MAX_IMPORT_BYTES, MAX_IMPORT_ROWS

# 50,000 full rows of every column unpack to less than half of this.
MAX_UNPACKED_BYTES = 64 * 1024 * 1024
ZIP_SIGNATURE = b"PK"
MAX_CELLS = 5_000_000
# How the reader's message starts when a sheet spans more cells than it will allocate.
CELL_LIMIT_MESSAGE = "Cell limit exceeded"


@dataclass(frozen=True)
class SheetCells:
    name: str
    # Starts at cell A1. An empty cell is "".
    rows: list[list[object]]
    # The first and last (row, column) indexes of each merged range.
    merged_ranges: list[tuple[tuple[int, int], tuple[int, int]]]


def build_size_error(detail: str) -> InvalidInputError:
    return InvalidInputError(ImportErrorCode.WORKBOOK_TOO_LARGE, detail, field="file")


def read_sheets(content: bytes) -> list[SheetCells]:
    """Return the visible worksheets that have any cell."""
    if len(content) > MAX_IMPORT_BYTES:
        raise build_size_error(f"file has more than {MAX_IMPORT_BYTES} bytes")
    try:
        check_unpacked_size(content)
        sheets = load_sheets(content)
    except PasswordError as error:
        detail = "file is protected by a password"
        raise InvalidInputError(ImportErrorCode.WORKBOOK_ENCRYPTED, detail, field="file") from error
    except BaseException as error:
        if not is_format_error(error):
            raise
        if str(error).startswith(CELL_LIMIT_MESSAGE):
            raise build_size_error(f"file spans more than {MAX_CELLS} cells") from error
        detail = "file is not a readable .xlsx or .xls workbook"
        raise InvalidInputError(ImportErrorCode.NOT_A_WORKBOOK, detail, field="file") from error
    return [
        SheetCells(
            sheet.name,
            [list(row) for row in sheet.to_python(skip_empty_area=False, preserve_errors=True)],
            sheet.merged_cell_ranges,
        )
        for sheet in sheets
    ]


def is_format_error(error: BaseException) -> bool:
    # A damaged .xls file can make the reader's Rust code panic. That class cannot be imported.
    is_panic = type(error).__name__ == "PanicException"
    zip_errors = (BadZipFile, NotImplementedError, UnicodeDecodeError)
    return is_panic or isinstance(error, (CalamineError, *zip_errors))


def check_unpacked_size(content: bytes) -> None:
    if not content.startswith(ZIP_SIGNATURE):
        return
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise build_size_error(f"file unpacks to more than {MAX_UNPACKED_BYTES} bytes")


def load_sheets(content: bytes) -> list[CalamineSheet]:
    """Check the limits on the reader's own copy, before any cell becomes a Python object."""
    sheets = []
    row_count = cell_count = 0
    with load_workbook(BytesIO(content)) as workbook:
        for metadata in workbook.sheets_metadata:
            if (metadata.typ, metadata.visible) != (
                SheetTypeEnum.WorkSheet,
                SheetVisibleEnum.Visible,
            ):
                continue
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=True)
            if sheet.end is None:
                continue
            last_row_index, last_column_index = sheet.end
            # The last index is the number of rows without one for the header.
            row_count += last_row_index
            cell_count += (last_row_index + 1) * (last_column_index + 1)
            if row_count > MAX_IMPORT_ROWS or cell_count > MAX_CELLS:
                raise build_size_error(
                    f"file has more than {MAX_IMPORT_ROWS} rows or {MAX_CELLS} cells"
                )
            sheets.append(sheet)
    return sheets
