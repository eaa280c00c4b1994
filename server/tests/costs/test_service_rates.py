from tests.cost_builders import dispatch_pack, get_report, post_json
from traymark.accounts.models import AuditEntry
from traymark.core.clock import get_current_time


def post_rate(center, rate_cents, **values):
    version = center.reload_record(center.template).version
    body = {"version": version, "rateCents": rate_cents} | values
    return post_json(center, f"/service-rates/{center.template.id}/changes", **body)


def dispatch_at(center, at, **values):
    """Dispatch a pack, and return the revenue of the current month."""
    dispatch_pack(center, at=at, **values)
    return get_revenue_cents(center)


def get_revenue_cents(center):
    return get_report(center, f"{center.get_today():%Y-%m}")["current"]["revenueCents"]


def list_rate_changes(center):
    return center.admin.get(f"/service-rates/{center.template.id}/changes").json()["items"]


def list_codes(center, **params):
    page = center.admin.get("/service-rates", params=params).json()
    return [item["code"] for item in page["items"]], page["nextCursor"]


def test_new_rate_does_not_change_an_earlier_dispatch(center):
    dispatch_pack(center, at=get_current_time())

    post_rate(center, 8000)

    assert get_revenue_cents(center) == 5000


def test_new_rate_applies_to_the_next_dispatch(center):
    post_rate(center, 8000)

    assert dispatch_at(center, get_current_time()) == 8000


def test_dispatch_that_syncs_late_takes_the_rate_of_its_time(center):
    post_rate(center, 6000)
    happened_at = get_current_time()
    post_rate(center, 8000)

    assert dispatch_at(center, happened_at) == 6000


def test_client_is_charged_its_own_rate(center):
    client = center.add_department(is_external_client=True)
    post_rate(center, 7000, departmentId=client.id)

    assert dispatch_at(center, get_current_time(), deptId=client.id) == 7000


def test_clients_rate_does_not_apply_to_other_departments(center):
    post_rate(center, 7000, departmentId=center.add_department(is_external_client=True).id)

    assert dispatch_at(center, get_current_time()) == 5000


def test_ending_a_clients_rate_restores_the_standard_rate(center):
    post_rate(center, 7000, departmentId=center.department.id)

    response = post_rate(center, None, departmentId=center.department.id)

    assert response.json()["clientRates"] == []
    assert dispatch_at(center, get_current_time()) == 5000


def test_standard_rate_cannot_be_ended(center):
    assert post_rate(center, None).status_code == 422


def test_history_pairs_each_change_with_the_previous_rate_of_its_department(center):
    post_rate(center, 7000, departmentId=center.department.id)
    post_rate(center, 8000)

    changes = list_rate_changes(center)

    assert [(change["previousRateCents"], change["rateCents"]) for change in changes] == [
        (5000, 8000),
        (None, 7000),
        (None, 5000),
    ]


def test_retried_change_succeeds_and_is_recorded_once(center):
    post_rate(center, 8000, version=1)

    assert post_rate(center, 8000, version=1).status_code == 200
    assert len(list_rate_changes(center)) == 2


def test_change_based_on_an_old_version_is_a_conflict(center):
    post_rate(center, 8000, version=1)

    assert post_rate(center, 9000, version=1).json()["code"] == "version_conflict"


def test_change_is_audited(center):
    post_rate(center, 8000)

    [entry] = center.list_records(AuditEntry, action="record_updated")
    assert entry.details == {"changes": [{"field": "rateCents", "before": 5000, "after": 8000}]}


def test_department_of_another_center_gets_no_rate(center, other_center):
    assert post_rate(center, 7000, departmentId=other_center.department.id).status_code == 404


def test_list_continues_at_its_cursor(center):
    for code in ("C", "A", "B"):
        center.add_template(code=code)

    first_codes, cursor = list_codes(center, limit=2)

    assert (first_codes, list_codes(center, cursor=cursor)) == (["A", "B"], (["C"], None))


def test_sync_carries_no_rate(center):
    post_rate(center, 987_654_321, departmentId=center.department.id)
    dispatch_pack(center, at=get_current_time())

    body = center.create_client("dispatch").get("/sync").text

    assert str(center.template.id) in body
    assert "987654321" not in body
    assert "Cents" not in body
