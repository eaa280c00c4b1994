from datetime import timedelta

import time_machine

from tests.accounts.requests import (
    NEW_PASSWORD,
    post_login,
    post_set_password,
    post_user,
    put_password,
)
from tests.concurrency import run_concurrently
from tests.factories import build_email
from traymark.accounts.rate_limits import ACCESS_CODE_LIMIT, PASSWORD_LIMIT, record_attempt


def record_failures(email, failure_count=PASSWORD_LIMIT.max_attempts):
    for _ in range(failure_count):
        record_attempt(PASSWORD_LIMIT, email)


def test_parallel_guesses_never_pass_the_limit(center, anonymous_client):
    email = center.admin.user.email
    record_failures(email, PASSWORD_LIMIT.max_attempts - 2)

    responses = run_concurrently(*[lambda: post_login(anonymous_client, email, "wrong")] * 5)

    assert sorted(response.status_code for response in responses) == [401, 401, 429, 429, 429]


def test_lockout_is_the_same_for_the_right_password_and_an_unknown_email(center, anonymous_client):
    emails = [center.admin.user.email, build_email()]
    for email in emails:
        record_failures(email)

    known_error, unknown_error = (post_login(anonymous_client, email).json() for email in emails)

    assert known_error["code"] == "too_many_attempts"
    assert known_error == unknown_error


def test_lockout_ends_after_the_window(center, anonymous_client):
    record_failures(center.admin.user.email)

    with time_machine.travel(timedelta(minutes=16)):
        assert post_login(anonymous_client, center.admin.user.email).status_code == 200


def test_lockout_does_not_affect_other_users(center, anonymous_client):
    record_failures(center.add_user("nurse").email)

    assert post_login(anonymous_client, center.admin.user.email).status_code == 200


def test_success_resets_the_count(center, anonymous_client):
    email = center.admin.user.email
    record_failures(email, PASSWORD_LIMIT.max_attempts - 1)

    post_login(anonymous_client, email)

    assert post_login(anonymous_client, email, "wrong").status_code == 401


def test_new_password_lifts_a_lockout(center, anonymous_client):
    user = center.add_user("nurse")
    record_failures(user.email)
    invitation = center.admin.post(f"/users/{user.id}/access-codes", json={}).json()

    post_set_password(anonymous_client, user.email, invitation["invitationCode"])

    assert post_login(anonymous_client, user.email, NEW_PASSWORD).status_code == 200


def test_password_change_shares_the_sign_in_limit(center):
    record_failures(center.admin.user.email)

    assert put_password(center.admin).status_code == 429


def test_right_code_is_refused_after_too_many_wrong_ones(center, anonymous_client):
    invitation = post_user(center).json()
    email = invitation["email"]
    for _ in range(ACCESS_CODE_LIMIT.max_attempts):
        post_set_password(anonymous_client, email, "0000-0000")

    response = post_set_password(anonymous_client, email, invitation["invitationCode"])

    assert response.status_code == 429
