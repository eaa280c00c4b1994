from datetime import timedelta

import time_machine

from tests.accounts.requests import post_login


def test_sign_in_returns_role_and_center(center, anonymous_client):
    user = center.add_user("nurse")

    session = post_login(anonymous_client, user.email.upper()).json()

    assert (session["role"], session["center"]["id"]) == ("nurse", str(center.id))


def test_wrong_password_and_unknown_email_get_the_same_response(center, anonymous_client):
    wrong_password = post_login(anonymous_client, center.admin.user.email, "wrong")
    unknown_email = post_login(anonymous_client, "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


def test_deactivation_ends_the_session(center):
    client = center.create_client("nurse")

    center.update_record(client.user, active=False)

    assert client.get("/me").status_code == 401


def test_expired_token_is_refused(center):
    with time_machine.travel(timedelta(days=8)):
        assert center.admin.get("/me").status_code == 401


def test_extra_stations_grant_only_stations(center):
    client = center.create_client("nurse", extra_stations=["wash", "administer"])

    assert client.get("/me").json()["permissions"] == ["report_use", "wash"]


def test_each_device_number_is_issued_once(center):
    numbers = [center.admin.post("/device-numbers").json()["deviceNumber"] for _ in range(3)]

    assert numbers == [1, 2, 3]
