from datetime import timedelta

import pytest
import time_machine

from tests.accounts.requests import (
    NEW_PASSWORD,
    post_login,
    post_set_password,
    post_user,
    read_mailed_code,
)
from tests.concurrency import run_concurrently
from traymark.core.mail import OutboxMail


@pytest.fixture
def invitation(center):
    return post_user(center).json()


def accept_invitation(client, invitation):
    return post_set_password(client, invitation["email"], invitation["invitationCode"])


def test_invited_user_is_signed_in_with_role_and_extra_stations(center, anonymous_client):
    invitation = post_user(center, role="nurse", extraStations=["pack"]).json()

    session = accept_invitation(anonymous_client, invitation).json()

    assert session["permissions"] == ["pack", "report_use"]


def test_invited_user_signs_in_with_the_chosen_password(anonymous_client, invitation):
    accept_invitation(anonymous_client, invitation)

    assert post_login(anonymous_client, invitation["email"], NEW_PASSWORD).status_code == 200


def test_invited_user_cannot_sign_in_before_setting_a_password(anonymous_client, invitation):
    assert post_login(anonymous_client, invitation["email"], "").status_code == 401


def test_code_ignores_case_width_and_separators(anonymous_client, invitation):
    characters = invitation["invitationCode"].replace("-", "").lower()
    full_width_code = " ".join(chr(ord(character) + 0xFEE0) for character in characters)

    response = post_set_password(anonymous_client, invitation["email"], full_width_code)

    assert response.status_code == 200


def test_code_works_once_also_in_parallel(anonymous_client, invitation):
    responses = run_concurrently(*[lambda: accept_invitation(anonymous_client, invitation)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_expires(anonymous_client, invitation):
    with time_machine.travel(timedelta(days=7, minutes=1)):
        response = accept_invitation(anonymous_client, invitation)

    assert response.json()["code"] == "access_code_invalid"


def test_code_does_not_work_for_another_email(center, anonymous_client, invitation):
    code = invitation["invitationCode"]

    response = post_set_password(anonymous_client, center.admin.user.email, code)

    assert response.json()["code"] == "access_code_invalid"


def test_new_code_replaces_the_earlier_one(center, anonymous_client, invitation):
    new_invitation = center.admin.post(f"/users/{invitation['id']}/access-codes", json={}).json()

    assert accept_invitation(anonymous_client, invitation).status_code == 422
    assert accept_invitation(anonymous_client, new_invitation).status_code == 200


@pytest.mark.parametrize("change", [{"active": False}, {"email": "corrected@example.com"}])
def test_code_is_revoked_for_good(center, anonymous_client, invitation, change):
    path = f"/users/{invitation['id']}"
    center.admin.put(path, json=invitation | change)
    center.admin.put(path, json=invitation | {"version": 2})

    assert accept_invitation(anonymous_client, invitation).status_code == 422


def test_deactivated_user_gets_no_code(center):
    user = center.add_user("nurse", active=False)

    response = center.admin.post(f"/users/{user.id}/access-codes", json={})

    assert response.json()["code"] == "user_inactive"


def test_short_password_is_refused_and_keeps_the_code(anonymous_client, invitation):
    email, code = invitation["email"], invitation["invitationCode"]

    refusal = post_set_password(anonymous_client, email, code, "short")

    assert refusal.json()["field"] == "password"
    assert accept_invitation(anonymous_client, invitation).status_code == 200


@pytest.mark.usefixtures("mail_enabled")
def test_code_is_mailed_and_not_returned_with_a_mail_server(center, anonymous_client):
    invitation = post_user(center).json()

    code = read_mailed_code(center)

    assert invitation["invitationCode"] is None
    assert post_set_password(anonymous_client, invitation["email"], code).status_code == 200


@pytest.mark.usefixtures("mail_enabled")
def test_invitation_is_written_in_the_center_language(center):
    center.update_record(center.record, language="zh")

    post_user(center)

    assert center.list_records(OutboxMail)[0].subject == "General Hospital邀请您使用 Traymark"


@pytest.mark.usefixtures("mail_enabled")
def test_admin_can_read_a_code_instead_of_mailing_it(center):
    user = center.add_user("nurse")

    response = center.admin.post(f"/users/{user.id}/access-codes", json={"preferMail": False})

    assert response.json()["invitationCode"] is not None
    assert center.list_records(OutboxMail) == []
