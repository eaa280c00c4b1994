"""What one department owes for one month, down to the single dispatches."""

from collections import Counter
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, case, exists, func, select
from sqlalchemy.orm import Session

from traymark.accounts.models import Center
from traymark.catalog.models import Department
from traymark.core.pagination import build_page, select_page
from traymark.core.records import get_record
from traymark.core.schemas import Page
from traymark.costs.months import add_months, get_month_start
from traymark.costs.schemas import (
    DepartmentStatement,
    DispatchOutcome,
    OutcomeTotal,
    StatementDispatch,
    StatementDispatchQuery,
    StatementLine,
)
from traymark.packs.event_schemas import RecallReason
from traymark.packs.models import Dispatch, Pack, PatientUse, ProcessEvent, RefusedEvent
from traymark.packs.transitions import PackStatus

# A use that the server refused has happened all the same, so it counts here.
HAS_USE_REPORT = (
    exists()
    .where(
        PatientUse.center_id == Pack.center_id,
        PatientUse.barcode == Pack.barcode,
        ~PatientUse.is_void,
    )
    .correlate(Pack)
)
CAME_BACK_USED = (
    exists()
    .where(
        ProcessEvent.pack_id == Pack.id,
        ProcessEvent.details["recall_reason"].astext == RecallReason.CAME_BACK_USED,
    )
    .correlate(Pack)
)
OUTCOME = case(
    (Pack.status.not_in([PackStatus.RECALLED, PackStatus.EXPIRED]), DispatchOutcome.DELIVERED),
    (
        Pack.status == PackStatus.EXPIRED,
        case((HAS_USE_REPORT, DispatchOutcome.DELIVERED), else_=DispatchOutcome.EXPIRED_UNUSED),
    ),
    (HAS_USE_REPORT | CAME_BACK_USED, DispatchOutcome.RECALLED_USED),
    else_=DispatchOutcome.RECALLED_UNUSED,
)


@dataclass(frozen=True)
class StatementScope:
    center: Center
    department: Department
    month: str

    def select_dispatches(self, *columns: Any) -> Select[*tuple[Any, ...]]:
        time_zone = self.center.time_zone
        return (
            select(*columns)
            .select_from(Dispatch)
            .join(Pack, Pack.id == Dispatch.pack_id)
            .where(
                Dispatch.center_id == self.center.id,
                Dispatch.dept_id == self.department.id,
                Dispatch.at >= get_month_start(self.month, time_zone),
                Dispatch.at < get_month_start(add_months(self.month, 1), time_zone),
                ~Dispatch.is_void,
            )
        )


def load_statement_scope(
    session: Session, center: Center, department_id: UUID, month: str
) -> StatementScope:
    return StatementScope(center, get_record(session, Department, center.id, department_id), month)


def build_statement(session: Session, scope: StatementScope) -> DepartmentStatement:
    columns = (Pack.name, Dispatch.rate_cents, Dispatch.template_id, OUTCOME.label("outcome"))
    dispatches = scope.select_dispatches(*columns).subquery()
    query = select(dispatches, func.count()).group_by(*dispatches.c).order_by(*dispatches.c)
    line_counts: Counter[tuple[UUID, str, int]] = Counter()
    totals = {outcome: OutcomeTotal(pack_count=0, amount_cents=0) for outcome in DispatchOutcome}
    for name, rate_cents, template_id, outcome, pack_count in session.execute(query):
        line_counts[template_id, name, rate_cents] += pack_count
        totals[outcome].pack_count += pack_count
        totals[outcome].amount_cents += pack_count * rate_cents

    lines = [
        StatementLine(
            template_id=template_id,
            name=name,
            rate_cents=rate_cents,
            pack_count=pack_count,
            amount_cents=pack_count * rate_cents,
        )
        for (template_id, name, rate_cents), pack_count in line_counts.items()
    ]
    revenue_cents = sum(line.amount_cents for line in lines)
    return DepartmentStatement(
        month=scope.month,
        department_id=scope.department.id,
        department_name=scope.department.name,
        department_code=scope.department.code,
        is_external_client=scope.department.is_external_client,
        lines=lines,
        pack_count=line_counts.total(),
        revenue_cents=revenue_cents,
        recalled_unused=totals[DispatchOutcome.RECALLED_UNUSED],
        recalled_used=totals[DispatchOutcome.RECALLED_USED],
        expired_unused=totals[DispatchOutcome.EXPIRED_UNUSED],
        payable_cents=revenue_cents - totals[DispatchOutcome.RECALLED_UNUSED].amount_cents,
    )


def match_dispatch_source(model: type[ProcessEvent | RefusedEvent]) -> ColumnElement[bool]:
    return and_(model.center_id == Dispatch.center_id, model.client_id == Dispatch.client_id)


def select_dispatch_details(scope: StatementScope) -> Select[*tuple[Any, ...]]:
    """The receipt is on the dispatch's event, or on the refused event that it was added for."""
    return (
        scope.select_dispatches(
            Dispatch.id,
            Dispatch.at,
            Pack.barcode,
            Pack.name,
            Dispatch.rate_cents,
            OUTCOME.label("outcome"),
            func.coalesce(
                ProcessEvent.details["counterpart_name"].astext,
                RefusedEvent.payload["counterpart_name"].astext,
            ).label("receiver_name"),
            func.coalesce(
                ProcessEvent.signature_media_id,
                RefusedEvent.payload["signature_media_id"].astext.cast(Uuid),
            ).label("signature_media_id"),
        )
        .outerjoin(ProcessEvent, match_dispatch_source(ProcessEvent))
        .outerjoin(RefusedEvent, match_dispatch_source(RefusedEvent))
    )


def list_dispatches(
    session: Session, scope: StatementScope, filters: StatementDispatchQuery
) -> Page[StatementDispatch]:
    query = select_dispatch_details(scope)
    for column, value in (
        (Dispatch.template_id, filters.template_id),
        (Pack.name, filters.name),
        (Dispatch.rate_cents, filters.rate_cents),
        (OUTCOME, filters.outcome),
    ):
        if value is not None:
            query = query.where(column == value)
    rows = session.execute(select_page(query, filters, Dispatch.at, Dispatch.id))
    dispatches = [StatementDispatch.model_validate(row) for row in rows]
    return build_page(dispatches, filters, lambda dispatch: (dispatch.at, dispatch.id))


def load_all_dispatches(session: Session, scope: StatementScope) -> list[StatementDispatch]:
    rows = session.execute(select_dispatch_details(scope).order_by(Dispatch.at, Pack.barcode))
    return [StatementDispatch.model_validate(row) for row in rows]
