"""Plays a sensor gateway for every room of the demo center."""

import argparse
import json
import math
import random
import time
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

import httpx

LOGINS_PATH = Path(__file__).with_name("logins.json")
DEFAULT_SERVER_URL = "http://127.0.0.1:8000"
SECONDS_PER_DAY = 24 * 60 * 60
DAMP_RH_PCT = 78
# Levels inside the warning band of each zone's preset.
BASELINES: dict[str, dict[str, float]] = {
    "decon": {"temp_c": 18.5, "rh_pct": 48, "dp_pa": -8},
    "packing": {"temp_c": 21.5, "rh_pct": 45, "dp_pa": 8},
    "sterile_store": {"temp_c": 21, "rh_pct": 50, "dp_pa": 10},
}
DAILY_AMPLITUDES = {"temp_c": 0.6, "rh_pct": 4, "dp_pa": 1.5}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--url", default=DEFAULT_SERVER_URL, help="the server's address")
    parser.add_argument("--interval", type=float, default=10, help="seconds between batches")
    parser.add_argument("--damp", metavar="ROOM", help=f"report {DAMP_RH_PCT} %% RH in this room")
    parser.add_argument("--once", action="store_true", help="send one batch and exit")
    return parser.parse_args()


def sign_in_technician(client: httpx.Client) -> None:
    logins = json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
    email = next(user["email"] for user in logins["users"] if user["role"] == "technician")
    response = client.post("/auth/login", json={"email": email, "password": logins["password"]})
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"


def simulate_value(zone: str, metric: str, at: datetime) -> float:
    daily_phase = math.sin(2 * math.pi * at.timestamp() / SECONDS_PER_DAY)
    offset = DAILY_AMPLITUDES[metric] * (daily_phase + random.uniform(-0.2, 0.2))
    return round(BASELINES[zone][metric] + offset, 1)


def build_readings(rooms: list[dict[str, Any]], damp_room_name: str | None) -> list[dict[str, Any]]:
    now = datetime.now(UTC)
    readings = []
    for room in rooms:
        for metric in BASELINES[room["zone"]]:
            is_damp = metric == "rh_pct" and room["name"] == damp_room_name
            value = DAMP_RH_PCT if is_damp else simulate_value(room["zone"], metric, now)
            readings.append(
                {"roomId": room["id"], "metric": metric, "value": value, "at": now.isoformat()}
            )
    return readings


def send_batch(client: httpx.Client, key: str, readings: list[dict[str, Any]]) -> None:
    try:
        response = client.post(
            "/env-readings", json={"readings": readings}, headers={"Authorization": f"Bearer {key}"}
        )
    except httpx.TransportError as error:
        print(f"The server is unreachable: {error}", flush=True)
    else:
        print(response.status_code, response.text, flush=True)


def main() -> None:
    arguments = parse_arguments()
    with httpx.Client(base_url=arguments.url, timeout=15) as client:
        sign_in_technician(client)
        rooms = [room for room in client.get("/rooms").raise_for_status().json() if room["active"]]
        room_names = [room["name"] for room in rooms]
        if not rooms:
            raise SystemExit("The center has no active room")
        if arguments.damp not in (None, *room_names):
            raise SystemExit(f"--damp must be one of: {', '.join(room_names)}")
        body = {"name": "Simulator", "roomIds": [room["id"] for room in rooms]}
        issued = client.post("/gateways", json=body).raise_for_status().json()
        with suppress(KeyboardInterrupt):
            while True:
                send_batch(client, issued["key"], build_readings(rooms, arguments.damp))
                if arguments.once:
                    break
                time.sleep(arguments.interval)
        client.post(f"/gateways/{issued['gateway']['id']}/revoke").raise_for_status()


if __name__ == "__main__":
    main()
