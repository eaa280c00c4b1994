from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.cost_builders import (
    MONTH,
    PREVIOUS_MONTH,
    add_dispatch,
    dispatch_pack,
    get_report,
    list_departments,
    post_entry,
    post_json,
)
from tests.statements import capture_statements
from traymark.accounts.permissions import STATIONS, Role
from traymark.packs.models import Dispatch


def test_margin_is_revenue_minus_cost(center):
    dispatch_pack(center, center.add_template(rate_cents=5000))
    dispatch_pack(center, center.add_template(rate_cents=3000))
    post_entry(center, amountCents=2000)

    assert get_report(center)["current"] == {
        "month": MONTH,
        "revenueCents": 8000,
        "costCents": 2000,
        "marginCents": 6000,
        "packCount": 2,
        "costPerPackCents": 1000,
    }


def test_dispatch_belongs_to_the_month_in_the_centers_time_zone(center):
    half_past_midnight_in_shanghai = datetime(2026, 1, 31, 16, 30, tzinfo=UTC)
    dispatch_pack(center, at=half_past_midnight_in_shanghai)

    report = get_report(center, "2026-02")

    assert (report["previous"]["revenueCents"], report["current"]["revenueCents"]) == (0, 5000)


def test_trend_has_twelve_months_across_the_turn_of_the_year(center):
    post_entry(center, month="2025-04", amountCents=700)
    post_entry(center, month="2025-03", amountCents=900)

    trend = get_report(center)["trend"]

    assert [(totals["month"], totals["costCents"]) for totals in trend[::11]] == [
        ("2025-04", 700),
        (MONTH, 0),
    ]


def test_cost_is_split_by_instruments_dispatched(center):
    add_dispatch(center, instrument_count=30, rate_cents=9000)
    add_dispatch(center, instrument_count=10, dept_id=center.add_department().id)
    post_entry(center, amountCents=10_000)

    departments = list_departments(get_report(center))

    assert [(row["costShareCents"], row["marginCents"]) for row in departments] == [
        (7500, 1500),
        (2500, 2500),
    ]


def test_external_clients_have_their_own_subtotal(center):
    client = center.add_department(is_external_client=True)
    add_dispatch(center, rate_cents=100)
    add_dispatch(center, rate_cents=200, dept_id=center.add_department().id)
    add_dispatch(center, rate_cents=4000, dept_id=client.id)

    report = get_report(center)

    assert report["internal"]["subtotal"]["revenueCents"] == 300
    assert report["external"]["subtotal"]["revenueCents"] == 4000


def test_cost_of_a_month_without_dispatches_is_unallocated(center):
    post_entry(center, amountCents=2000)

    report = get_report(center)

    assert (report["unallocatedCents"], report["current"]["costPerPackCents"]) == (2000, None)


def test_categories_hold_only_the_months_cost_largest_first(center):
    post_entry(center, category="labor", amountCents=100)
    post_entry(center, category="repair", amountCents=300)
    post_entry(center, category="labor", amountCents=50)
    post_entry(center, category="other", month=PREVIOUS_MONTH)

    assert get_report(center)["categories"] == [
        {"category": "repair", "amountCents": 300},
        {"category": "labor", "amountCents": 150},
    ]


def test_dispatches_with_a_rate_of_zero_are_counted(center):
    add_dispatch(center, rate_cents=0)
    add_dispatch(center)

    assert list_departments(get_report(center))[0]["zeroRateCount"] == 1


def correct_dispatch(center, kind, **values):
    dispatch_pack(center)
    [dispatch] = center.list_records(Dispatch)
    body = {"clientId": uuid4(), "correctedClientId": dispatch.client_id, "note": "Wrong entry"}
    post_json(center, "/corrections", kind=kind, **body | values).raise_for_status()


def test_corrected_rate_changes_the_month_of_its_dispatch(center):
    correct_dispatch(center, "rate", rateCents=8000)

    assert get_report(center)["current"]["revenueCents"] == 8000


def test_corrected_department_takes_over_the_revenue(center):
    other_department = center.add_department()

    correct_dispatch(center, "department", deptId=other_department.id)

    assert [row["id"] for row in list_departments(get_report(center))] == [str(other_department.id)]


def test_void_dispatch_leaves_the_revenue(center):
    correct_dispatch(center, "void_dispatch")

    assert get_report(center)["current"]["revenueCents"] == 0


def test_report_reads_no_single_dispatches(center):
    with capture_statements() as statements:
        get_report(center)

    assert [statement for statement in statements if "dispatches" in statement] == []


def test_report_has_nothing_of_another_center(center, other_center):
    add_dispatch(other_center)
    post_entry(other_center)

    totals = get_report(center)["current"]

    assert (totals["revenueCents"], totals["costCents"]) == (0, 0)


@pytest.mark.parametrize("month", ["2026-13", "2026-3", "0000-01", "２０２６-03", "2026-03\n"])
def test_malformed_month_is_refused(center, month):
    assert get_report(center, month)["field"] == "month"


@pytest.mark.parametrize("role", [role for role in Role if role is not Role.ADMIN])
def test_only_an_admin_reads_costs_and_rates(center, role):
    client = center.create_client(role, extra_stations=list(STATIONS))

    responses = [
        client.get(path, params={"month": MONTH})
        for path in ("/costs", "/cost-entries", "/service-rates")
    ]

    assert {response.status_code for response in responses} == {403}
