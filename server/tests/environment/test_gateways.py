from dataclasses import asdict

import pytest

from tests.concurrency import run_concurrently
from tests.environment_builders import (
    GatewayClient,
    add_room,
    advance_clock,
    get_room,
    list_alarms,
    post_reading,
)
from traymark.accounts.models import AuditEntry
from traymark.core.mail import OutboxMail
from traymark.environment.models import Gateway
from traymark.environment.silence import raise_silence_alarms


def check_silence_after(minutes):
    with advance_clock(minutes):
        raise_silence_alarms()


def test_key_is_neither_stored_nor_listed(center, gateway):
    records = [*center.list_records(Gateway), *center.list_records(AuditEntry)]

    assert gateway.key not in str([asdict(record) for record in records])
    assert gateway.key not in center.admin.get("/gateways").text


def test_revoked_key_is_refused(center, room, gateway):
    center.admin.post(f"/gateways/{gateway.id}/revoke").raise_for_status()

    response = post_reading(gateway, room, 45)

    assert (response.status_code, response.json()["code"]) == (401, "gateway_key_invalid")


@pytest.mark.parametrize("path", ["/rooms", "/sync"])
def test_key_opens_no_other_route(gateway, path):
    assert gateway.get(path).status_code == 401


def test_gateway_may_post_only_for_its_rooms(center, gateway):
    assert post_reading(gateway, add_room(center), 45).json()["code"] == "room_unavailable"


def test_new_gateway_takes_over_a_room(center, room, gateway):
    replacement = GatewayClient(center, room)

    assert get_room(center, room)["gatewayId"] == replacement.id


def test_edit_replaces_the_rooms_of_a_gateway(center, room, gateway):
    other_room = add_room(center)

    center.admin.put(f"/gateways/{gateway.id}", json={"name": "A", "roomIds": [other_room["id"]]})

    assert get_room(center, room)["gatewayId"] is None
    assert get_room(center, other_room)["gatewayId"] == gateway.id


def test_gateway_cannot_take_a_room_of_another_center(other_center, room):
    response = other_center.admin.post("/gateways", json={"name": "A", "roomIds": [room["id"]]})

    assert response.json()["code"] == "room_unavailable"


@pytest.mark.parametrize(("minutes", "expected_kinds"), [(55, []), (61, ["sensor_silent"])])
def test_sensor_is_silent_after_60_minutes(center, room, gateway, minutes, expected_kinds):
    post_reading(gateway, room, 45)

    check_silence_after(minutes)

    assert [alarm.kind for alarm in list_alarms(center)] == expected_kinds


def test_one_silence_is_reported_once(center, gateway):
    with advance_clock(61):
        run_concurrently(*[raise_silence_alarms] * 3)
    check_silence_after(300)

    assert len(list_alarms(center)) == 1


def test_second_silence_is_reported_again(center, room, gateway):
    check_silence_after(61)
    with advance_clock(70):
        post_reading(gateway, room, 45)

    check_silence_after(135)

    assert len(list_alarms(center)) == 2


def test_manual_reading_does_not_hide_a_silent_gateway(center, room, gateway):
    with advance_clock(61):
        post_reading(center.admin, room, 45)

        assert get_room(center, room)["isSilent"]


def test_room_without_a_gateway_is_never_silent(center, room, gateway):
    center.admin.post(f"/gateways/{gateway.id}/revoke")

    check_silence_after(300)

    assert list_alarms(center) == []


def test_silence_is_mailed(center, room, gateway):
    center.add_user("technician")

    check_silence_after(61)

    [mail] = center.list_records(OutboxMail)
    assert mail.subject == f"Sensor silent in {room['name']}"
