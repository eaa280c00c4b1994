"""Files as people save them give the result of the clean file."""

import pytest

from tests.workbook_builders import CLEAN_ROWS, HEADER, build_xls, build_xlsx, preview_file

_, FIRST, SECOND, THIRD = CLEAN_ROWS
BLANK_SET = [None] * 5
# The rows and the merged ranges of each form.
FORMS = {
    "clean": (CLEAN_ROWS, []),
    "chinese headings": (
        [
            ["器械包编号", "包名称", "包装材料", "有效期（天）", "单价(元)", "名 称", "数量*"],
            *CLEAN_ROWS[1:],
        ],
        [],
    ),
    "headings in another case": ([[f" {name.upper()}\n" for name in HEADER], *CLEAN_ROWS[1:]], []),
    "columns in another order": ([row[::-1] for row in CLEAN_ROWS], []),
    "title above the header": ([["Count sheets 2026"], [], *CLEAN_ROWS], ["A1:G1"]),
    "empty first column": ([[None, *row] for row in CLEAN_ROWS], []),
    "empty rows": ([HEADER, [], FIRST, [" ", "\u3000"], SECOND, [], [], THIRD], []),
    "set only on its first row": ([HEADER, FIRST, BLANK_SET + SECOND[5:], THIRD], []),
    "set on a row of its own": (
        [HEADER, FIRST[:5], BLANK_SET + FIRST[5:], BLANK_SET + SECOND[5:], THIRD],
        [],
    ),
    "merged cells": (
        [HEADER, FIRST, BLANK_SET + SECOND[5:], [*THIRD[:2], None, None, *THIRD[4:]]],
        ["A2:A3", "B2:B3", "C2:C4", "D2:D4", "E2:E3"],
    ),
    "header merged over two rows": ([HEADER, [], *CLEAN_ROWS[1:]], ["A1:A2", "B1:B2"]),
    "repeated header and a total": (
        [HEADER, FIRST, SECOND, HEADER, THIRD, ["合计", *BLANK_SET, 15]],
        [],
    ),
    "numbers as text": ([[str(value) for value in row] for row in CLEAN_ROWS], []),
    "code as a number": ([HEADER, FIRST, SECOND, [202, *THIRD[1:]]], []),
    "numbers with units": (
        [HEADER, [*FIRST[:3], "14天", "¥ 1,200.50", FIRST[5], "1 把"], SECOND, THIRD],
        [],
    ),
    "full-width digits": (
        [
            HEADER,
            ["Ｓ１", "Suture set １", "Cotton", "１４", "１２００．５", FIRST[5], "１"],
            SECOND,
            THIRD,
        ],
        [],
    ),
    "stray spaces": (
        [[f"\u00a0{value}\u200b ".replace(" ", "  ") for value in row] for row in CLEAN_ROWS],
        [],
    ),
}


@pytest.mark.parametrize("build_file", [build_xlsx, build_xls])
@pytest.mark.parametrize("form", FORMS)
def test_form_gives_the_result_of_the_clean_file(center, form, build_file):
    expected = preview_file(center, build_xlsx(CLEAN_ROWS))

    assert preview_file(center, build_file(*FORMS[form])) == expected


def test_sets_can_be_spread_over_sheets(center):
    expected = preview_file(center, build_xlsx(CLEAN_ROWS))

    content = build_xlsx([HEADER, FIRST, SECOND], other_sheets={"Wards": [HEADER, THIRD]})

    assert preview_file(center, content) == expected


def test_preview_names_the_sheets_and_columns_that_it_ignores(center):
    content = build_xlsx([[*HEADER, "Remarks"], FIRST], other_sheets={"Notes": [["Read me"]]})

    preview = preview_file(center, content)

    assert (preview["ignoredColumns"], preview["ignoredSheets"]) == (["Remarks"], ["Notes"])


def test_title_that_looks_like_a_heading_is_not_the_header(center):
    content = build_xlsx([["Department"], ["Code", "Name"], ["W1", "Ward 1"]])

    [change] = preview_file(center, content, "departments")["changes"]

    assert (change["code"], change["name"]) == ("W1", "Ward 1")
