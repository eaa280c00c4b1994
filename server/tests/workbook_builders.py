"""Builds workbooks with other libraries than the server's, and sends them."""

from io import BytesIO

import openpyxl
import xlwt

HEADER = [
    "Set code",
    "Set name",
    "Packing material",
    "Shelf life (days)",
    "Rate",
    "Item",
    "Quantity",
]
CLEAN_ROWS = [
    HEADER,
    ["S1", "Suture set 1", "Cotton", 14, 1200.5, "Needle holder", 1],
    ["S1", "Suture set 1", "Cotton", 14, 1200.5, "止血钳（弯）", 12],
    ["202", "换药包", "Cotton", 14, 30, "Kidney dish", 2],
]


def build_xlsx(rows, merged_ranges=(), other_sheets=None):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    for name, sheet_rows in (other_sheets or {}).items():
        sheet = workbook.create_sheet(name)
        for row in sheet_rows:
            sheet.append(row)
    return save_workbook(workbook)


def build_xls(rows, merged_ranges=()):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Sheet", cell_overwrite_ok=True)
    for row_index, row in enumerate(rows):
        for column_index, value in enumerate(row):
            sheet.write(row_index, column_index, value)
    for merged_range in merged_ranges:
        left, top, right, bottom = openpyxl.utils.range_boundaries(merged_range)
        sheet.merge(top - 1, bottom - 1, left - 1, right - 1)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_file(client, path, content, **params):
    return client.post(path, params=params, files={"file": ("器械包.xlsx", content)})


def preview_file(center, content, kind="templates", **params):
    return post_file(center.admin, f"/imports/{kind}/preview", content, **params).json()


def apply_file(center, content, kind="templates", **params):
    if "fingerprint" not in params:
        params["fingerprint"] = preview_file(center, content, kind, **params)["fingerprint"]
    return post_file(center.admin, f"/imports/{kind}", content, **params).json()


def list_problems(preview):
    return [(problem["code"], problem["column"], problem["row"]) for problem in preview["problems"]]


def get_counts(result):
    return result["addedCount"], result["changedCount"], result["unchangedCount"]
