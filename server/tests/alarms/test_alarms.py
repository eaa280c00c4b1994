import pytest

from tests.environment_builders import (
    add_room,
    advance_clock,
    list_alarms,
    post_acknowledgement,
    post_reading,
)
from traymark.core.mail_delivery import deliver_queued_mail


@pytest.fixture
def room(center):
    return add_room(center, name="Sterile store")


@pytest.fixture
def alarm(center, room):
    post_reading(center.admin, room, 72)
    return list_alarms(center)[0]


def test_acknowledgement_stores_the_user_and_note(center, alarm):
    technician = center.create_client("technician")

    body = post_acknowledgement(technician, alarm, "Door closed").json()

    assert (body["ackBy"], body["ackNote"]) == (str(technician.user.id), "Door closed")


def test_acknowledged_alarm_leaves_the_working_set(center, alarm):
    cursor = center.admin.get("/sync").json()["cursor"]
    post_acknowledgement(center.admin, alarm)

    page = center.admin.get("/sync", params={"since": cursor}).json()

    assert page["removed"] == {"alarms": [str(alarm.id)]}


def test_acknowledgement_needs_a_note(center, alarm):
    assert post_acknowledgement(center.admin, alarm, "  ").status_code == 422


def test_operator_may_not_acknowledge(center, alarm):
    assert post_acknowledgement(center.create_client("decon"), alarm).status_code == 403


def test_alarm_of_another_center_is_not_found(other_center, alarm):
    assert post_acknowledgement(other_center.admin, alarm).status_code == 404


def test_retried_acknowledgement_repeats_its_result(center, alarm):
    first_response = post_acknowledgement(center.admin, alarm)

    assert post_acknowledgement(center.admin, alarm).json() == first_response.json()


def test_second_user_cannot_replace_an_acknowledgement(center, alarm):
    post_acknowledgement(center.admin, alarm)

    response = post_acknowledgement(center.create_client("quality"), alarm)

    assert response.json()["code"] == "alarm_already_acknowledged"


def test_acknowledgement_can_include_earlier_alarms_of_the_same_cause(center, room, alarm):
    post_reading(center.admin, add_room(center), 72)
    with advance_clock(31):
        post_reading(center.admin, room, 72)

    post_acknowledgement(center.admin, list_alarms(center)[-1], includesEarlier=True)

    assert [item.ack_at is not None for item in list_alarms(center)] == [True, False, True]


def test_history_lists_only_acknowledged_alarms(center, alarm):
    post_reading(center.admin, add_room(center), 72)
    post_acknowledgement(center.admin, alarm)

    page = center.admin.get("/alarms/history").json()

    assert [item["id"] for item in page["items"]] == [str(alarm.id)]


def test_alarm_is_mailed_to_technicians_and_quality_in_their_language(center, room, mail_server):
    technician = center.add_user("technician")
    quality_manager = center.add_user("quality", language="zh")
    center.add_user("decon")
    post_reading(center.admin, room, 72)

    deliver_queued_mail()

    assert {mail.recipient: mail.subject for mail in mail_server.mails} == {
        technician.email: "Alarm in Sterile store: Humidity 72 % RH",
        quality_manager.email: "Sterile store报警：湿度 72 % RH",
    }


def test_mail_names_the_limit_that_was_crossed(center, room, mail_server):
    center.add_user("technician")
    post_reading(center.admin, room, 20)

    deliver_queued_mail()

    assert "The alarm limit is 30 % RH" in mail_server.mails[0].body


def test_warning_is_not_mailed(center, room, mail_server):
    center.add_user("technician")
    post_reading(center.admin, room, 57)

    deliver_queued_mail()

    assert mail_server.mails == []


def test_dead_mail_server_does_not_fail_the_reading(center, room, mail_server):
    center.add_user("technician")
    mail_server.stop()

    assert len(post_reading(center.admin, room, 72).json()["alarmIds"]) == 1
