from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from traymark.accounts.authentication import Actor, RequirePermission
from traymark.accounts.models import Language
from traymark.accounts.permissions import Permission
from traymark.catalog.models import SetTemplate
from traymark.core.database import open_session, open_snapshot
from traymark.core.pagination import PageQuery
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.core.spreadsheets import SpreadsheetResponse
from traymark.core.writes import open_write
from traymark.costs import entries, service_rates, statements
from traymark.costs.months import Month
from traymark.costs.reports import build_cost_report
from traymark.costs.schemas import (
    CostCopiesInput,
    CostEntryInput,
    CostEntryRead,
    CostReport,
    CostReversalInput,
    DepartmentStatement,
    MonthPageQuery,
    RateChangeInput,
    RateChangeRead,
    StatementDispatch,
    StatementDispatchQuery,
    TemplateRates,
    TemplateRatesQuery,
)
from traymark.costs.spreadsheets import CostWorkbookWriter

router = APIRouter(tags=["costs"])

CostsActor = Annotated[Actor, Depends(RequirePermission(Permission.MANAGE_COSTS))]


@router.get("/costs")
def get_costs(month: Month, actor: CostsActor) -> CostReport:
    with open_snapshot() as session:
        return build_cost_report(session, actor.center.id, month)


@router.get("/costs/spreadsheet", response_class=SpreadsheetResponse)
def get_costs_spreadsheet(
    month: Month, actor: CostsActor, language: Language | None = None
) -> SpreadsheetResponse:
    with open_snapshot() as session:
        report = build_cost_report(session, actor.center.id, month)
        month_entries = entries.load_month_entries(session, actor.center.id, month)
    writer = CostWorkbookWriter(actor.center, language or actor.language)
    return SpreadsheetResponse(writer.build_report(report, month_entries), f"costs-{month}")


@router.get("/costs/statements/{department_id}")
def get_statement(department_id: UUID, month: Month, actor: CostsActor) -> DepartmentStatement:
    with open_session() as session:
        scope = statements.load_statement_scope(session, actor.center, department_id, month)
        return statements.build_statement(session, scope)


@router.get("/costs/statements/{department_id}/dispatches")
def get_statement_dispatches(
    department_id: UUID, query: Annotated[StatementDispatchQuery, Query()], actor: CostsActor
) -> Page[StatementDispatch]:
    with open_session() as session:
        scope = statements.load_statement_scope(session, actor.center, department_id, query.month)
        return statements.list_dispatches(session, scope, query)


@router.get("/costs/statements/{department_id}/spreadsheet", response_class=SpreadsheetResponse)
def get_statement_spreadsheet(
    department_id: UUID, month: Month, actor: CostsActor, language: Language | None = None
) -> SpreadsheetResponse:
    with open_snapshot() as session:
        scope = statements.load_statement_scope(session, actor.center, department_id, month)
        statement = statements.build_statement(session, scope)
        dispatches = statements.load_all_dispatches(session, scope)
    writer = CostWorkbookWriter(actor.center, language or actor.language)
    return SpreadsheetResponse(writer.build_statement(statement, dispatches), f"statement-{month}")


@router.get("/cost-entries")
def get_cost_entries(
    query: Annotated[MonthPageQuery, Query()], actor: CostsActor
) -> Page[CostEntryRead]:
    with open_session() as session:
        return entries.list_entries(session, actor.center.id, query)


@router.post("/cost-entries", status_code=201)
def post_cost_entry(values: CostEntryInput, actor: CostsActor) -> CostEntryRead:
    with open_write(actor.center.id) as write:
        return entries.add_entry(write, values, actor.user.id)


@router.post("/cost-entries/{entry_id}/reversal", status_code=201)
def post_cost_reversal(
    entry_id: UUID, values: CostReversalInput, actor: CostsActor
) -> CostEntryRead:
    with open_write(actor.center.id) as write:
        return entries.reverse_entry(write, entry_id, values, actor.user.id)


@router.get("/cost-entries/copy-sources")
def get_cost_copy_sources(
    query: Annotated[MonthPageQuery, Query()], actor: CostsActor
) -> Page[CostEntryRead]:
    """List the entries of the month before `month` that can still be copied into it."""
    with open_session() as session:
        return entries.list_copy_sources(session, actor.center.id, query)


@router.post("/cost-entries/copies", status_code=201)
def post_cost_copies(values: CostCopiesInput, actor: CostsActor) -> list[CostEntryRead]:
    with open_write(actor.center.id) as write:
        return entries.copy_entries(write, values, actor.user.id)


@router.get("/service-rates")
def get_service_rates(
    query: Annotated[TemplateRatesQuery, Query()], actor: CostsActor
) -> Page[TemplateRates]:
    with open_session() as session:
        return service_rates.list_template_rates(session, actor.center.id, query)


@router.get("/service-rates/{template_id}/changes")
def get_rate_changes(
    template_id: UUID, query: Annotated[PageQuery, Query()], actor: CostsActor
) -> Page[RateChangeRead]:
    with open_session() as session:
        template = get_record(session, SetTemplate, actor.center.id, template_id)
        return service_rates.list_rate_changes(session, template, query)


@router.post("/service-rates/{template_id}/changes")
def post_rate_change(
    template_id: UUID, values: RateChangeInput, actor: CostsActor
) -> TemplateRates:
    with open_write(actor.center.id) as write:
        template = get_record(write.session, SetTemplate, actor.center.id, template_id)
        service_rates.change_rate(write, template, values, actor.user)
        return service_rates.load_template_rates(write.session, actor.center.id, [template])[0]
