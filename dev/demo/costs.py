"""Each month's cost entries, sized from its revenue so that the margin is about a fifth."""

from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy import func, select

from dev.demo.hospital import Hospital
from traymark.accounts.permissions import Role
from traymark.costs.entries import add_entry
from traymark.costs.models import CostCategory, DispatchTotal
from traymark.costs.schemas import CostEntryInput

# The last value is the entry's share of the month's revenue.
ENTRIES = (
    (CostCategory.LABOR, "Salaries, processing staff", 0.36),
    (CostCategory.LABOR, "Weekend and night shifts", 0.05),
    (CostCategory.CONSUMABLE, "Wraps, pouches and filters", 0.09),
    (CostCategory.CONSUMABLE, "Detergents and indicators", 0.07),
    (CostCategory.DEPRECIATION, "Washers and sterilizers", 0.10),
    (CostCategory.UTILITIES, "Steam, water and electricity", 0.08),
    (CostCategory.REPAIR, "Instrument repair and sharpening", 0.025),
    (CostCategory.OTHER, "Staff training", 0.01),
)


def add_costs(hospital: Hospital) -> None:
    query = (
        select(DispatchTotal.month, func.sum(DispatchTotal.revenue_cents))
        .filter_by(center_id=hospital.center.id)
        .group_by(DispatchTotal.month)
        .order_by(DispatchTotal.month)
    )
    user_id = hospital.get_actor(Role.ADMIN).user.id
    for month, revenue_cents in hospital.session.execute(query).all():
        entered_at = min(hospital.get_time(date.fromisoformat(f"{month}-28"), 16), hospital.now)
        for index, (category, note, share) in enumerate(ENTRIES):
            amount = round(int(revenue_cents) / 100 * share * hospital.random.uniform(0.94, 1.06))
            values = CostEntryInput(
                client_id=uuid4(),
                month=month,
                category=category,
                amount_cents=max(amount, 1) * 100,
                note=note,
            )
            with hospital.open_write(entered_at - timedelta(minutes=index)) as write:
                add_entry(write, values, user_id)
