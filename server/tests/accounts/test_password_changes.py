from datetime import timedelta

import pytest
import time_machine

from tests.accounts.requests import (
    NEW_PASSWORD,
    post_login,
    post_reset_request,
    post_set_password,
    post_user,
    put_password,
    read_mailed_code,
)
from tests.factories import build_email
from traymark.core.mail import OutboxMail


def test_password_change_replaces_the_password(center, anonymous_client):
    put_password(center.admin)

    assert post_login(anonymous_client, center.admin.user.email).status_code == 401
    assert post_login(anonymous_client, center.admin.user.email, NEW_PASSWORD).status_code == 200


def test_password_change_leaves_only_the_returned_session(center, anonymous_client):
    other_device = center.sign_in(center.admin.user)

    headers = {"Authorization": f"Bearer {put_password(center.admin).json()['token']}"}

    assert other_device.get("/me").status_code == 401
    assert anonymous_client.get("/me", headers=headers).status_code == 200


def test_wrong_current_password_is_a_field_error_that_keeps_the_session(center):
    response = put_password(center.admin, current_password="wrong")

    assert (response.status_code, response.json()["field"]) == (422, "currentPassword")
    assert center.admin.get("/me").status_code == 200


def test_reset_by_an_admin_code_ends_the_old_sessions(center, anonymous_client):
    client = center.create_client("nurse")
    invitation = center.admin.post(f"/users/{client.user.id}/access-codes", json={}).json()

    post_set_password(anonymous_client, client.user.email, invitation["invitationCode"])

    assert client.get("/me").status_code == 401


def test_reset_request_without_a_mail_server_says_so(center, anonymous_client):
    response = post_reset_request(anonymous_client, center.admin.user.email)

    assert response.json()["code"] == "mail_unavailable"


@pytest.mark.usefixtures("mail_enabled")
class TestResetByMail:
    def test_mailed_code_sets_the_password(self, center, anonymous_client):
        email = center.admin.user.email
        post_reset_request(anonymous_client, email)

        post_set_password(anonymous_client, email, read_mailed_code(center))

        assert post_login(anonymous_client, email, NEW_PASSWORD).status_code == 200

    def test_mailed_code_expires_after_an_hour(self, center, anonymous_client):
        email = center.admin.user.email
        post_reset_request(anonymous_client, email)

        with time_machine.travel(timedelta(minutes=61)):
            response = post_set_password(anonymous_client, email, read_mailed_code(center))

        assert response.json()["code"] == "access_code_invalid"

    def test_known_and_unknown_emails_get_the_same_responses(self, center, anonymous_client):
        for email in (center.admin.user.email, build_email()):
            responses = [post_reset_request(anonymous_client, email) for _ in range(4)]

            assert [response.status_code for response in responses] == [204, 204, 204, 429]

    def test_deactivated_user_gets_no_mail(self, center, anonymous_client):
        post_reset_request(anonymous_client, center.add_user("nurse", active=False).email)

        assert center.list_records(OutboxMail) == []

    def test_request_does_not_revoke_an_invitation(self, center, anonymous_client):
        email = post_user(center).json()["email"]
        invitation_code = read_mailed_code(center)

        post_reset_request(anonymous_client, email)

        assert post_set_password(anonymous_client, email, invitation_code).status_code == 200
