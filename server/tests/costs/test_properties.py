"""The figures add up for any mix of dispatches, corrections, cost entries and reversals."""

from datetime import UTC, datetime
from fractions import Fraction

from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from tests.cost_builders import (
    add_dispatch,
    get_dispatch_page,
    get_report,
    get_statement,
    list_departments,
    post_entry,
    post_reversal,
)
from tests.factories import CenterFactory
from traymark.costs.allocation import allocate_cents
from traymark.costs.models import CostCategory

DEPARTMENT_COUNT = 3
# March in Asia/Shanghai: its first instant, a later one, and the first instant after it.
TIMES_IN_MONTH = (datetime(2026, 2, 28, 16, tzinfo=UTC), datetime(2026, 3, 20, tzinfo=UTC))
TIME_AFTER_MONTH = datetime(2026, 3, 31, 16, tzinfo=UTC)

amounts = st.integers(0, 10**9)
weight_lists = st.lists(st.integers(1, 10**6), min_size=1, max_size=60)
correctable_values = {
    "department_index": st.integers(0, DEPARTMENT_COUNT - 1),
    "rate_cents": amounts,
}
dispatch_lists = st.lists(
    st.fixed_dictionaries(
        {
            **correctable_values,
            "at": st.sampled_from([*TIMES_IN_MONTH, TIME_AFTER_MONTH]),
            "instrument_count": st.integers(1, 300),
            "status": st.sampled_from(["dispatched", "used", "recalled", "expired"]),
            "correction": st.fixed_dictionaries(
                {}, optional={**correctable_values, "is_void": st.just(True)}
            ),
        }
    ),
    min_size=3,
    max_size=8,
)
# The amount, the category, and whether the entry is reversed.
entry_lists = st.lists(
    st.tuples(st.integers(1, 10**9), st.sampled_from(CostCategory), st.booleans()),
    min_size=1,
    max_size=4,
)
database_settings = settings(
    max_examples=12, deadline=None, derandomize=True, phases=[Phase.generate]
)


def build_center(api, dispatches):
    center = CenterFactory(api)
    departments = [
        center.add_department(is_external_client=index == 0) for index in range(DEPARTMENT_COUNT)
    ]

    def convert_values(values):
        columns = {
            name: values[name]
            for name in values.keys() & {"at", "rate_cents", "instrument_count", "is_void"}
        }
        if "department_index" in values:
            columns["dept_id"] = departments[values["department_index"]].id
        return columns

    for values in dispatches:
        dispatch = add_dispatch(center, center.add_pack(values["status"]), **convert_values(values))
        center.update_record(dispatch, **convert_values(values["correction"]))
    return center


def sum_expected_revenue(dispatches):
    corrected = (values | values["correction"] for values in dispatches)
    return sum(
        values["rate_cents"]
        for values in corrected
        if values["at"] in TIMES_IN_MONTH and "is_void" not in values
    )


@database_settings
@given(dispatches=dispatch_lists)
def test_department_revenues_add_up_to_the_total(api, dispatches):
    report = get_report(build_center(api, dispatches))

    department_sum = sum(row["revenueCents"] for row in list_departments(report))
    assert department_sum == report["current"]["revenueCents"] == sum_expected_revenue(dispatches)


@database_settings
@given(dispatches=dispatch_lists, entries=entry_lists)
def test_cost_shares_add_up_to_the_cost(api, dispatches, entries):
    center = build_center(api, dispatches)
    for amount_cents, category, is_reversed in entries:
        entry = post_entry(center, amountCents=amount_cents, category=category).json()
        if is_reversed:
            post_reversal(center, entry)

    report = get_report(center)

    expected_cents = sum(amount for amount, _, is_reversed in entries if not is_reversed)
    shares = [row["costShareCents"] for row in list_departments(report)]
    assert sum(shares or [report["unallocatedCents"]]) == expected_cents
    assert report["current"]["costCents"] == expected_cents


@database_settings
@given(dispatches=dispatch_lists)
def test_each_statement_adds_up_to_its_departments_revenue(api, dispatches):
    center = build_center(api, dispatches)

    for department in list_departments(get_report(center)):
        lines = get_statement(center, department["id"])["lines"]
        items = get_dispatch_page(center, department["id"])["items"]
        assert sum(line["amountCents"] for line in lines) == department["revenueCents"]
        assert sum(item["rateCents"] for item in items) == department["revenueCents"]


@settings(deadline=None, derandomize=True)
@given(total_cents=amounts, weights=weight_lists)
def test_allocation_loses_no_cent(total_cents, weights):
    assert sum(allocate_cents(total_cents, weights)) == total_cents


@settings(deadline=None, derandomize=True)
@given(total_cents=amounts, weights=weight_lists)
def test_each_share_is_within_a_cent_of_its_exact_value(total_cents, weights):
    for share, weight in zip(allocate_cents(total_cents, weights), weights, strict=True):
        assert abs(share - Fraction(total_cents * weight, sum(weights))) < 1
