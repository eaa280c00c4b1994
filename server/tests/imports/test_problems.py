from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl
import pytest

from tests.workbook_builders import (
    CLEAN_ROWS,
    HEADER,
    build_xls,
    build_xlsx,
    list_problems,
    post_file,
    preview_file,
    save_workbook,
)
from traymark.imports.cells import CellValueError, parse_cents
from traymark.imports.schemas import MAX_IMPORT_BYTES, MAX_IMPORT_ROWS
from traymark.imports.workbooks import MAX_UNPACKED_BYTES

_, FIRST, SECOND, THIRD = CLEAN_ROWS


def replace_cell(row, heading, value):
    return [value if name == heading else cell for name, cell in zip(HEADER, row, strict=True)]


def preview_rows(center, *rows):
    return preview_file(center, build_xlsx([HEADER, *rows]))


def build_file_with_cell_at(address):
    workbook = openpyxl.Workbook()
    workbook.active["A1"] = "Name"
    workbook.active[address] = "Ward"
    return save_workbook(workbook)


@pytest.mark.parametrize(
    ("heading", "value", "expected_problem"),
    [
        ("Quantity", 0, ("invalid_number", "G", 2)),
        ("Quantity", 1.5, ("invalid_number", "G", 2)),
        ("Quantity", 1000, ("invalid_number", "G", 2)),
        ("Quantity", "1,000", ("invalid_number", "G", 2)),
        ("Quantity", None, ("missing_value", "G", 2)),
        ("Item", None, ("missing_value", "F", 2)),
        ("Item", "x" * 121, ("too_long", "F", 2)),
        ("Item", date(2026, 3, 4), ("unreadable_cell", "F", 2)),
        ("Item", "#REF!", ("unreadable_cell", "F", 2)),
        ("Rate", "free", ("invalid_amount", "E", 2)),
        ("Set name", None, ("missing_value", "B", 2)),
        ("Packing material", None, ("missing_material", "C", 2)),
        ("Shelf life (days)", None, ("unknown_material", "C", 2)),
    ],
)
def test_bad_cell_is_reported_with_its_column_and_row(center, heading, value, expected_problem):
    preview = preview_rows(center, replace_cell(FIRST, heading, value))

    assert list_problems(preview) == [expected_problem]


@pytest.mark.parametrize(
    ("cell", "expected_cents"),
    [
        (0.1 + 0.2, 30),
        (19.99, 1999),
        ("134,5", 13450),
        ("134。5", 13450),
        ("¥ 1 200", 120_000),
        ("50元", 5000),
    ],
)
def test_amount_is_read_to_the_cent(cell, expected_cents):
    assert parse_cents(cell) == expected_cents


@pytest.mark.parametrize("cell", ["1.200", "1.200,50", "12,34,56", -5, 0.005, 1e9, True])
def test_unclear_or_impossible_amount_is_refused(cell):
    with pytest.raises(CellValueError):
        parse_cents(cell)


def test_row_numbers_count_the_title_and_empty_rows(center):
    content = build_xlsx([[], ["Title"], HEADER, [], replace_cell(FIRST, "Quantity", "two")])

    [problem] = preview_file(center, content)["problems"]

    assert (problem["sheet"], problem["row"], problem["value"]) == ("Sheet", 5, "two")


def test_two_rates_for_one_set_are_a_problem(center):
    [problem] = preview_rows(center, FIRST, replace_cell(SECOND, "Rate", 9))["problems"]

    assert (problem["code"], problem["row"], problem["otherRow"]) == ("conflicting_value", 3, 2)


def test_set_that_is_listed_twice_is_a_problem(center):
    assert list_problems(preview_rows(center, FIRST, THIRD, SECOND)) == [
        ("duplicate_record", "A", 4)
    ]


def test_set_without_items_is_a_problem(center):
    assert list_problems(preview_rows(center, FIRST[:5])) == [("no_items", "B", 2)]


def test_set_with_too_many_items_is_a_problem(center):
    assert list_problems(preview_rows(center, *[FIRST] * 301)) == [("too_many_items", "F", 302)]


def test_repeated_column_is_a_problem(center):
    preview = preview_file(center, build_xlsx([[*HEADER, "数量"], FIRST]))

    assert list_problems(preview) == [("duplicate_column", "H", 1)]


def test_other_shelf_life_than_the_materials_is_a_problem(center):
    center.add_material(name="cotton", shelf_life_days=7)

    assert list_problems(preview_rows(center, FIRST)) == [("shelf_life_differs", "D", 2)]


def test_inactive_material_is_a_problem_for_a_new_set(center):
    center.add_material(name="Cotton", active=False)

    assert list_problems(preview_rows(center, FIRST)) == [("inactive_material", "C", 2)]


def test_name_of_two_departments_needs_a_code(center):
    for _ in range(2):
        center.add_department(name="Theatre")

    preview = preview_file(center, build_xlsx([["Name"], ["Theatre"]]), "departments")

    assert list_problems(preview) == [("ambiguous_match", "A", 2)]


def test_long_list_of_problems_is_cut_and_counted(center):
    preview = preview_rows(center, *[replace_cell(FIRST, "Quantity", 0)] * 250)

    assert (preview["problemCount"], len(preview["problems"])) == (250, 200)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"Set name,Item,Quantity\nA,B,1\n",
        b"<html><table></table></html>",
        b"%PDF-1.7",
        build_xlsx(CLEAN_ROWS)[:2000],
        build_xls(CLEAN_ROWS)[:1000],
    ],
    ids=["empty", "csv", "html", "pdf", "truncated xlsx", "truncated xls"],
)
def test_other_kind_of_file_is_refused(center, content):
    assert preview_file(center, content)["code"] == "not_a_workbook"


def test_xls_with_a_damaged_record_is_refused(center):
    calculation_mode_record, merged_cells_record = b"\x0d\x00\x02\x00", b"\xe5\x00\x02\x00"
    content = build_xls(CLEAN_ROWS).replace(calculation_mode_record, merged_cells_record)

    assert preview_file(center, content)["code"] == "not_a_workbook"


def test_workbook_without_the_required_headings_is_refused(center):
    content = build_xlsx([["Department name"], ["Ward 1"]])

    assert preview_file(center, content)["code"] == "import_header_missing"


def test_last_allowed_row_is_read(center):
    content = build_file_with_cell_at(f"A{MAX_IMPORT_ROWS + 1}")

    assert preview_file(center, content, "departments")["addedCount"] == 1


@pytest.mark.parametrize("address", [f"A{MAX_IMPORT_ROWS + 2}", "XFD400", "XFD1048576"])
def test_sheet_past_the_limits_is_refused(center, address):
    content = build_file_with_cell_at(address)

    assert preview_file(center, content, "departments")["code"] == "workbook_too_large"


def test_file_that_unpacks_past_the_limit_is_refused(center):
    output = BytesIO(build_xlsx(CLEAN_ROWS))
    with ZipFile(output, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/padding.xml", bytes(MAX_UNPACKED_BYTES))

    assert preview_file(center, output.getvalue())["code"] == "workbook_too_large"


def test_file_one_byte_past_the_limit_is_refused(center):
    assert preview_file(center, bytes(MAX_IMPORT_BYTES + 1))["code"] == "workbook_too_large"


def test_much_larger_body_is_refused_unread(center):
    response = post_file(center.admin, "/imports/templates/preview", bytes(2 * MAX_IMPORT_BYTES))

    assert response.status_code == 413


def test_permission_is_checked_before_the_body_is_parsed(center):
    response = center.create_client("quality").post(
        "/imports/templates/preview",
        content=b"not a form",
        headers={"Content-Type": "multipart/form-data"},
    )

    assert response.status_code == 403
