from datetime import UTC, datetime

import pytest

from tests.accounts.requests import post_login, post_user, put_user
from tests.factories import PASSWORD
from traymark.accounts.models import AuditAction, AuditEntry


def list_entries(center, **filters):
    return center.admin.get("/audit-entries", params=filters).json()["items"]


def add_entry(center, **values):
    defaults = {
        "user_id": center.admin.user.id,
        "at": datetime(2026, 3, 1, tzinfo=UTC),
        "action": AuditAction.RECALL,
        "subject_type": None,
        "subject_id": None,
        "subject_name": None,
        "details": {},
    }
    return str(center.add_record(AuditEntry, **defaults | values).id)


def list_entry_ids(center, **filters):
    return [entry["id"] for entry in list_entries(center, **filters)]


@pytest.mark.parametrize(("password", "action"), [(PASSWORD, "sign_in"), ("x", "sign_in_failed")])
def test_sign_in_is_recorded(center, anonymous_client, password, action):
    post_login(anonymous_client, center.add_user("nurse", display_name="Sun Yi").email, password)

    [entry] = list_entries(center)

    assert (entry["action"], entry["userName"]) == (action, "Sun Yi")


def test_new_user_is_recorded_without_the_code(center):
    code = post_user(center, displayName="Li Wei").json()["invitationCode"]

    [entry] = list_entries(center)

    assert (entry["action"], entry["subjectName"]) == ("record_created", "Li Wei")
    assert code not in str(entry)


def test_update_records_old_and_new_values(center):
    put_user(center.admin, center.add_user("nurse"), role="quality")

    [entry] = list_entries(center)

    assert entry["details"] == {
        "changes": [{"field": "role", "before": "nurse", "after": "quality"}]
    }


def test_update_that_changes_nothing_is_not_recorded(center):
    put_user(center.admin, center.add_user("nurse"))

    assert list_entries(center) == []


def test_other_centers_entries_are_not_listed(center, other_center):
    add_entry(other_center)

    assert list_entries(center, userId=str(other_center.admin.user.id)) == []


def test_pages_run_newest_first_through_equal_times(center):
    older_ids = [add_entry(center) for _ in range(2)]
    newest_id = add_entry(center, at=datetime(2026, 3, 2, tzinfo=UTC))

    first_page = center.admin.get("/audit-entries", params={"limit": 2}).json()
    remaining_ids = list_entry_ids(center, cursor=first_page["nextCursor"])

    listed_ids = [entry["id"] for entry in first_page["items"]] + remaining_ids
    assert listed_ids == [newest_id, *sorted(older_ids, reverse=True)]


def test_filter_by_actions(center):
    add_entry(center, action=AuditAction.SIGN_IN)
    expected_id = add_entry(center, action=AuditAction.CORRECTION)

    assert list_entry_ids(center, action=["recall", "correction"]) == [expected_id]


def test_filter_by_user(center):
    user = center.add_user("quality")
    add_entry(center)
    expected_id = add_entry(center, user_id=user.id)

    assert list_entry_ids(center, userId=str(user.id)) == [expected_id]


def test_date_filter_uses_the_center_time_zone(center):
    add_entry(center, at=datetime(2026, 2, 28, 15, 59, tzinfo=UTC))
    expected_id = add_entry(center, at=datetime(2026, 2, 28, 16, 0, tzinfo=UTC))
    add_entry(center, at=datetime(2026, 3, 1, 16, 0, tzinfo=UTC))

    assert list_entry_ids(center, fromDate="2026-03-01", toDate="2026-03-01") == [expected_id]


def test_search_treats_wildcards_as_text(center):
    add_entry(center, subject_name="100 cotton")
    expected_id = add_entry(center, subject_name="100% Cotton")

    assert list_entry_ids(center, search="100% cotton") == [expected_id]
