from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import BigInteger, func, select
from sqlalchemy.orm import Session

from traymark.catalog.models import Department
from traymark.costs.allocation import allocate_cents, divide_cents
from traymark.costs.models import CostCategory, CostEntry, DispatchTotal
from traymark.costs.months import add_months
from traymark.costs.schemas import (
    CategoryCost,
    CostReport,
    DepartmentFigures,
    DepartmentGroup,
    DepartmentResult,
    MonthTotals,
)

TREND_MONTH_COUNT = 12


def build_cost_report(session: Session, center_id: UUID, month: str) -> CostReport:
    """Read the totals in three statements. They agree only if `session` is a snapshot."""
    months = [add_months(month, offset) for offset in range(1 - TREND_MONTH_COUNT, 1)]
    cost_by_month: Counter[str] = Counter()
    cost_by_category: Counter[CostCategory] = Counter()
    entry_count = 0
    for row in session.execute(
        select(
            CostEntry.month,
            CostEntry.category,
            func.sum(CostEntry.amount_cents).cast(BigInteger).label("amount_cents"),
            func.count().label("entry_count"),
        )
        .where(CostEntry.center_id == center_id, CostEntry.month.between(months[0], month))
        .group_by(CostEntry.month, CostEntry.category)
        .order_by(CostEntry.category)
    ):
        cost_by_month[row.month] += row.amount_cents
        if row.month == month:
            cost_by_category[row.category] = row.amount_cents
            entry_count += row.entry_count

    trend = load_trend(session, center_id, months, cost_by_month)
    cost_cents = cost_by_month[month]
    internal, external = load_department_groups(session, center_id, month, cost_cents)
    allocated_cents = internal.subtotal.cost_share_cents + external.subtotal.cost_share_cents
    return CostReport(
        current=trend[-1],
        previous=trend[-2],
        trend=trend,
        internal=internal,
        external=external,
        unallocated_cents=cost_cents - allocated_cents,
        categories=[
            CategoryCost(category=category, amount_cents=amount_cents)
            for category, amount_cents in cost_by_category.most_common()
            if amount_cents != 0
        ],
        entry_count=entry_count,
    )


def load_trend(
    session: Session, center_id: UUID, months: Sequence[str], cost_by_month: Counter[str]
) -> list[MonthTotals]:
    query = (
        select(
            DispatchTotal.month,
            func.sum(DispatchTotal.revenue_cents).cast(BigInteger),
            func.sum(DispatchTotal.pack_count),
        )
        .where(
            DispatchTotal.center_id == center_id, DispatchTotal.month.between(months[0], months[-1])
        )
        .group_by(DispatchTotal.month)
    )
    sums = {month: (revenue, count) for month, revenue, count in session.execute(query)}
    trend = []
    for month in months:
        revenue_cents, pack_count = sums.get(month, (0, 0))
        cost_cents = cost_by_month[month]
        trend.append(
            MonthTotals(
                month=month,
                revenue_cents=revenue_cents,
                cost_cents=cost_cents,
                margin_cents=revenue_cents - cost_cents,
                pack_count=pack_count,
                cost_per_pack_cents=divide_cents(cost_cents, pack_count) if pack_count else None,
            )
        )
    return trend


def load_department_groups(
    session: Session, center_id: UUID, month: str, cost_cents: int
) -> tuple[DepartmentGroup, DepartmentGroup]:
    """Return the internal departments and the external clients that received packs."""
    rows = session.execute(
        select(
            Department.id,
            Department.name,
            Department.code,
            Department.is_external_client,
            DispatchTotal.pack_count,
            DispatchTotal.zero_rate_count,
            DispatchTotal.instrument_count,
            DispatchTotal.revenue_cents,
        )
        .join(Department, Department.id == DispatchTotal.dept_id)
        .where(
            DispatchTotal.center_id == center_id,
            DispatchTotal.month == month,
            DispatchTotal.pack_count > 0,
        )
        # The id breaks ties, so that renaming a department never moves a cent of cost.
        .order_by(Department.id)
    ).all()
    shares = allocate_cents(cost_cents, [row.instrument_count for row in rows])
    internal: list[DepartmentResult] = []
    external: list[DepartmentResult] = []
    for row, share_cents in zip(rows, shares, strict=True):
        result = DepartmentResult(
            **row._asdict(),
            cost_share_cents=share_cents,
            margin_cents=row.revenue_cents - share_cents,
        )
        (external if row.is_external_client else internal).append(result)
    return build_group(internal), build_group(external)


def build_group(departments: list[DepartmentResult]) -> DepartmentGroup:
    departments.sort(key=lambda department: (-department.revenue_cents, department.name))
    sums = {
        field_name: sum(getattr(department, field_name) for department in departments)
        for field_name in DepartmentFigures.model_fields
    }
    return DepartmentGroup(departments=departments, subtotal=DepartmentFigures(**sums))
