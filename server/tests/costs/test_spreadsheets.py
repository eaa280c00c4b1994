from datetime import UTC, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.cost_builders import MONTH, add_dispatch, post_entry


def download_workbook(client, path="/costs/spreadsheet", **params):
    return load_workbook(BytesIO(client.get(path, params={"month": MONTH} | params).content))


def download_statement(center):
    return download_workbook(center.admin, f"/costs/statements/{center.department.id}/spreadsheet")


def find_row(sheet, first_value):
    return next(row for row in sheet.values if row[0] == first_value)


def test_report_has_the_figures_to_the_cent(center):
    add_dispatch(center, rate_cents=123_456_789)
    post_entry(center, amountCents=99_999_999_999)

    sheet = download_workbook(center.admin, language="en")["Departments"]

    assert find_row(sheet, "Total")[4:] == (1_234_567.89, 999_999_999.99, -998_765_432.10)


def test_report_without_dispatches_lists_the_unallocated_cost(center):
    post_entry(center, amountCents=2000)

    sheet = download_workbook(center.admin, language="en")["Departments"]

    assert find_row(sheet, "Unallocated cost")[5:] == (20, -20)


def test_report_is_in_the_users_language(center):
    add_dispatch(center, dept_id=center.add_department(name="手术室").id)

    workbook = download_workbook(center.create_client("admin", language="zh"))

    assert [workbook["科室"][address].value for address in ("E1", "A2")] == ["收入", "手术室"]


@pytest.mark.parametrize("name", ["=1+1", "{=SUM(A1)}", "+86", "@ward", "https://example.com"])
def test_name_stays_text(center, name):
    add_dispatch(center, dept_id=center.add_department(name=name).id)

    cell = download_workbook(center.admin).worksheets[1]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_statement_deducts_recalled_packs_on_their_own_line(center):
    add_dispatch(center, rate_cents=5000)
    add_dispatch(center, center.add_pack("recalled"), rate_cents=3000)

    last_rows = list(download_statement(center).worksheets[0].values)[-3:]

    assert [row[3] for row in last_rows] == [80, -30, 50]


def test_statement_lists_each_dispatch_in_the_centers_time_zone(center):
    pack = center.add_pack("dispatched")
    add_dispatch(center, pack, at=datetime(2026, 2, 28, 16, 30, tzinfo=UTC))

    _, (dispatched_at, barcode, *_) = download_statement(center).worksheets[1].values

    assert (dispatched_at.isoformat(), barcode) == ("2026-03-01T00:30:00", pack.barcode)
