"""Builds rooms, gateways and readings through the API."""

from datetime import timedelta

import time_machine
from fastapi.testclient import TestClient

from traymark.alarms.models import Alarm
from traymark.core.clock import get_current_time

HUMIDITY_THRESHOLD = {
    "metric": "rh_pct",
    "alarmLow": 30,
    "warnLow": 35,
    "warnHigh": 55,
    "alarmHigh": 60,
}


def post_room(center, client=None, **values):
    defaults = {
        "name": f"Store {next(center.numbers)}",
        "zone": "sterile_store",
        "thresholds": [HUMIDITY_THRESHOLD],
    }
    return (client or center.admin).post("/rooms", json=defaults | values)


def add_room(center, **values):
    return post_room(center, **values).raise_for_status().json()


def get_room(center, room):
    return next(item for item in center.admin.get("/rooms").json() if item["id"] == room["id"])


class GatewayClient(TestClient):
    """An HTTP client that holds the key of a new gateway for `rooms`."""

    def __init__(self, center, *rooms):
        body = {"name": "Roof gateway", "roomIds": [room["id"] for room in rooms]}
        issued = center.admin.post("/gateways", json=body).raise_for_status().json()
        super().__init__(center.api, headers={"Authorization": f"Bearer {issued['key']}"})
        self.id = issued["gateway"]["id"]
        self.key = issued["key"]


def build_reading(room, value, metric="rh_pct", age_minutes=0):
    at = get_current_time() - timedelta(minutes=age_minutes)
    return {"roomId": room["id"], "metric": metric, "value": value, "at": at.isoformat()}


def post_reading(client, room, value, metric="rh_pct"):
    body = {"roomId": room["id"], "metric": metric, "value": value}
    return client.post("/env-readings", json=body)


def post_batch(client, readings):
    return client.post("/env-readings", json={"readings": readings})


def list_alarms(center):
    return sorted(center.list_records(Alarm), key=lambda alarm: alarm.raised_at)


def list_alarm_levels(center):
    return [alarm.level for alarm in list_alarms(center)]


def post_acknowledgement(client, alarm, note="Dehumidifier restarted", **values):
    return client.post(f"/alarms/{alarm.id}/ack", json={"note": note} | values)


def advance_clock(minutes):
    return time_machine.travel(get_current_time() + timedelta(minutes=minutes))
