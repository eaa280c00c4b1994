import pytest

from tests.accounts.requests import post_login, post_user, put_user
from tests.concurrency import run_concurrently
from traymark.accounts.models import User


def test_pages_list_each_user_of_the_center_once(center, other_center):
    users = [center.admin.user, center.add_user("nurse"), center.add_user("decon", active=False)]

    first_page = center.admin.get("/users", params={"limit": 2}).json()
    last_page = center.admin.get("/users", params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = [user["id"] for user in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(user.id) for user in users)
    assert last_page["nextCursor"] is None


def test_email_of_any_center_is_refused(center, other_center):
    error = post_user(center, email=other_center.admin.user.email.upper()).json()

    assert (error["code"], error["field"]) == ("email_taken", "email")


def test_update_to_a_taken_email_is_refused(center):
    response = put_user(center.admin, center.add_user("nurse"), email=center.admin.user.email)

    assert response.json()["code"] == "email_taken"


@pytest.mark.parametrize("permission", ["trace_patient", "manage_costs", "administer"])
def test_only_stations_can_be_granted(center, permission):
    assert post_user(center, extraStations=[permission]).json()["field"] == "extraStations"


def test_role_change_applies_to_the_next_request(center):
    second_admin = center.create_client("admin")

    put_user(center.admin, second_admin.user, role="nurse")

    assert second_admin.get("/users").status_code == 403


def test_reactivated_user_signs_in_but_old_sessions_stay_ended(center, anonymous_client):
    client = center.create_client("nurse")
    put_user(center.admin, client.user, active=False)

    put_user(center.admin, client.user, active=True, version=2)

    assert client.get("/me").status_code == 401
    assert post_login(anonymous_client, client.user.email).status_code == 200


def test_stale_version_does_not_overwrite(center):
    user = center.add_user("nurse")
    put_user(center.admin, user, displayName="First edit")

    response = put_user(center.admin, user, displayName="Second edit")

    assert response.json()["code"] == "version_conflict"
    assert center.reload_record(user).display_name == "First edit"


@pytest.mark.parametrize("change", [{"active": False}, {"role": "quality"}])
def test_last_admin_cannot_be_removed(center, change):
    assert put_user(center.admin, center.admin.user, **change).json()["code"] == "last_admin"


@pytest.mark.parametrize("values", [{"active": False}, {"password_hash": None}])
def test_admin_who_cannot_sign_in_does_not_replace_the_last_admin(center, values):
    center.add_user("admin", **values)

    assert put_user(center.admin, center.admin.user, active=False).json()["code"] == "last_admin"


def test_two_admins_who_remove_each_other_leave_one(center):
    second_admin = center.create_client("admin")

    run_concurrently(
        lambda: put_user(center.admin, second_admin.user, active=False),
        lambda: put_user(second_admin, center.admin.user, active=False),
    )

    assert len(center.list_records(User, active=True)) == 1


@pytest.mark.parametrize("language", ["zh", None])
def test_user_chooses_a_language(center, language):
    client = center.create_client("nurse", language="en")

    client.put("/me/language", json={"language": language})

    assert client.get("/me").json()["language"] == language
