"""The month's report and a department's statement as workbooks, from the API's own figures."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from traymark.accounts.models import Center, Language
from traymark.core.spreadsheets import CellValue, Sheet, SheetRow, build_workbook, convert_cents
from traymark.costs.schemas import (
    CostEntryRead,
    CostReport,
    DepartmentFigures,
    DepartmentStatement,
    MonthTotals,
    StatementDispatch,
)
from traymark.costs.texts import TEXTS


@dataclass(frozen=True)
class CostWorkbookWriter:
    center: Center
    language: Language

    @property
    def texts(self) -> dict[str, str]:
        return TEXTS[self.language]

    def build_report(self, report: CostReport, entries: Sequence[CostEntryRead]) -> bytes:
        return build_workbook(
            [
                Sheet(self.texts["report"], [24, *[18] * 5], self.list_summary_rows(report)),
                Sheet(
                    self.texts["departments"], [36, *[16] * 6], self.list_department_rows(report), 1
                ),
                Sheet(
                    self.texts["entries"],
                    [18, 16, 16, 44, 18, 12],
                    self.list_entry_rows(entries),
                    1,
                ),
            ]
        )

    def build_statement(
        self, statement: DepartmentStatement, dispatches: Sequence[StatementDispatch]
    ) -> bytes:
        return build_workbook(
            [
                Sheet(self.texts["statement"], [40, 14, 14, 18], self.list_line_rows(statement)),
                Sheet(
                    self.texts["dispatches"],
                    [18, 16, 36, 12, 18, 20],
                    self.list_dispatch_rows(dispatches),
                    1,
                ),
            ]
        )

    def build_header(self, *text_keys: str) -> SheetRow:
        return SheetRow([self.texts[key] for key in text_keys], "header")

    def list_title_rows(self, title_key: str, month: str) -> Iterator[SheetRow]:
        yield SheetRow([self.texts[title_key]], "title")
        yield SheetRow([self.texts["center"], self.center.name])
        yield SheetRow([self.texts["month"], month])
        yield SheetRow([self.texts["currency"], self.center.currency])

    def list_summary_rows(self, report: CostReport) -> Iterator[SheetRow]:
        yield from self.list_title_rows("report", report.current.month)
        yield SheetRow()
        yield self.build_header("month", "revenue", "cost", "margin", "packs", "cost_per_pack")
        for totals in report.trend[:-1]:
            yield SheetRow(list_month_values(totals))
        yield SheetRow(list_month_values(report.current), "total")
        yield SheetRow()
        yield self.build_header("category", "amount")
        for cost in report.categories:
            yield SheetRow([self.texts[cost.category], convert_cents(cost.amount_cents)])
        yield SheetRow([self.texts["total"], convert_cents(report.current.cost_cents)], "total")

    def list_department_rows(self, report: CostReport) -> Iterator[SheetRow]:
        yield self.build_header(
            "department", "code", "packs", "instruments", "revenue", "cost_share", "margin"
        )
        for text_key, group in (("internal", report.internal), ("external", report.external)):
            for department in group.departments:
                yield SheetRow([department.name, department.code, *list_figures(department)])
            if group.departments:
                yield SheetRow([self.texts[text_key], None, *list_figures(group.subtotal)], "total")
        if report.unallocated_cents:
            cost = convert_cents(report.unallocated_cents)
            yield SheetRow([self.texts["unallocated"], None, None, None, None, cost, -cost])
        total = DepartmentFigures(
            pack_count=report.current.pack_count,
            zero_rate_count=0,
            instrument_count=report.internal.subtotal.instrument_count
            + report.external.subtotal.instrument_count,
            revenue_cents=report.current.revenue_cents,
            cost_share_cents=report.current.cost_cents,
            margin_cents=report.current.margin_cents,
        )
        yield SheetRow([self.texts["total"], None, *list_figures(total)], "total")
        yield SheetRow()
        yield SheetRow([self.texts["allocation"]])

    def list_entry_rows(self, entries: Sequence[CostEntryRead]) -> Iterator[SheetRow]:
        yield self.build_header("entered_at", "category", "amount", "note", "entered_by", "status")
        for entry in entries:
            status_key = (
                "reversal" if entry.reverses_id else "reversed" if entry.is_reversed else ""
            )
            yield SheetRow(
                [
                    entry.created_at.astimezone(ZoneInfo(self.center.time_zone)),
                    self.texts[entry.category],
                    convert_cents(entry.amount_cents),
                    entry.note,
                    entry.created_by_name,
                    self.texts.get(status_key),
                ]
            )

    def list_line_rows(self, statement: DepartmentStatement) -> Iterator[SheetRow]:
        yield from self.list_title_rows("statement", statement.month)
        yield SheetRow([self.texts["department"], statement.department_name])
        yield SheetRow([self.texts["code"], statement.department_code])
        yield SheetRow()
        yield self.build_header("set", "quantity", "rate", "amount")
        for line in statement.lines:
            rate, amount = convert_cents(line.rate_cents), convert_cents(line.amount_cents)
            yield SheetRow([line.name, line.pack_count, rate, amount])
        revenue = convert_cents(statement.revenue_cents)
        yield SheetRow(
            [self.texts["dispatched_total"], statement.pack_count, None, revenue], "total"
        )
        for text_key, total, sign in (
            ("expired_unused_line", statement.expired_unused, 1),
            ("recalled_used_line", statement.recalled_used, 1),
            ("recalled_unused_line", statement.recalled_unused, -1),
        ):
            if total.pack_count:
                amount = convert_cents(sign * total.amount_cents)
                yield SheetRow([self.texts[text_key], total.pack_count, None, amount])
        payable = convert_cents(statement.payable_cents)
        yield SheetRow([self.texts["payable"], None, None, payable], "total")

    def list_dispatch_rows(self, dispatches: Sequence[StatementDispatch]) -> Iterator[SheetRow]:
        yield self.build_header("dispatched_at", "barcode", "set", "rate", "receiver", "status")
        for dispatch in dispatches:
            yield SheetRow(
                [
                    dispatch.at.astimezone(ZoneInfo(self.center.time_zone)),
                    dispatch.barcode,
                    dispatch.name,
                    convert_cents(dispatch.rate_cents),
                    dispatch.receiver_name,
                    self.texts[dispatch.outcome],
                ]
            )


def list_month_values(totals: MonthTotals) -> list[CellValue]:
    cost_per_pack = totals.cost_per_pack_cents
    return [
        totals.month,
        *map(convert_cents, (totals.revenue_cents, totals.cost_cents, totals.margin_cents)),
        totals.pack_count,
        None if cost_per_pack is None else convert_cents(cost_per_pack),
    ]


def list_figures(figures: DepartmentFigures) -> list[CellValue]:
    amounts = (figures.revenue_cents, figures.cost_share_cents, figures.margin_cents)
    return [figures.pack_count, figures.instrument_count, *map(convert_cents, amounts)]
