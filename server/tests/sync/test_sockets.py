from datetime import timedelta

import pytest
import socketio
import time_machine
from sqlalchemy import func, select

from tests.event_builders import send_event
from tests.live_server import list_listener_pids, run_live_server
from tests.processes import TIMEOUT_SECONDS, wait_until
from traymark.accounts.permissions import Role
from traymark.accounts.tokens import TOKEN_LIFETIME, issue_token
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.writes import open_write


class DeviceSocket:
    """Records the messages that a device receives, as (name, *payload) tuples."""

    def __init__(self):
        self.messages = []
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda *message: self.messages.append(message))

    def wait_for_message(self, name):
        wait_until(lambda: (name,) in self.messages, f"the message {name}")

    def wait_for_disconnect(self):
        wait_until(lambda: not self.client.connected, "the disconnect")


@pytest.fixture
def connect_socket(live_server):
    sockets = []

    def connect(auth, base_url=live_server):
        socket = DeviceSocket()
        socket.client.connect(
            base_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        sockets.append(socket)
        return socket

    yield connect
    for socket in sockets:
        socket.client.disconnect()


def build_auth(client):
    return {"token": issue_token(client.user, client.actor.device_id)}


def announce_topic(center, topic):
    with open_write(center.id) as write:
        write.topics.add(topic)


def test_event_sends_a_pack_message_without_payload(center, connect_socket):
    pack = center.add_pack("sterile")
    socket = connect_socket(build_auth(center.create_client("nurse")))

    send_event(center, "dispatched", pack.barcode)

    socket.wait_for_message("pack")
    assert all(len(message) == 1 for message in socket.messages)


def test_change_reaches_the_sockets_of_every_worker(center, connect_socket):
    with run_live_server() as other_worker_url:
        auth = build_auth(center.admin)
        sockets = [connect_socket(auth), connect_socket(auth, other_worker_url)]

        announce_topic(center, "load")

        for socket in sockets:
            socket.wait_for_message("load")


def test_message_does_not_reach_another_center(center, other_center, connect_socket):
    sockets = [connect_socket(build_auth(each.admin)) for each in (center, other_center)]

    announce_topic(center, "own")
    announce_topic(other_center, "other")

    for socket, topic in zip(sockets, ["own", "other"], strict=True):
        socket.wait_for_message(topic)
    assert ("own",) not in sockets[1].messages


@pytest.mark.parametrize("auth", [None, {"token": "not a token"}, {"token": 7}, "text"])
def test_socket_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(auth)


@pytest.mark.parametrize("change", [{"active": False}, {"role": Role.NURSE}, {"token_version": 2}])
def test_socket_is_disconnected_when_its_user_changes(center, connect_socket, change):
    client = center.create_client("quality")
    socket = connect_socket(build_auth(client))

    center.update_record(client.user, **change)

    socket.wait_for_disconnect()


def test_socket_stays_connected_when_its_user_is_renamed(center, connect_socket):
    socket = connect_socket(build_auth(center.admin))

    center.update_record(center.admin.user, display_name="Zhao Min")
    announce_topic(center, "marker")

    socket.wait_for_message("marker")


def test_socket_is_disconnected_when_its_token_expires(center, connect_socket):
    socket = connect_socket(build_auth(center.admin))

    with time_machine.travel(get_current_time() + TOKEN_LIFETIME + timedelta(minutes=1)):
        announce_topic(center, "marker")
        socket.wait_for_disconnect()

    assert ("marker",) not in socket.messages


def test_lost_listener_reconnects_and_tells_devices_to_sync(center, connect_socket):
    socket = connect_socket(build_auth(center.admin))
    announce_topic(center, "marker")
    socket.wait_for_message("marker")
    socket.messages.clear()
    [listener_pid] = list_listener_pids()

    with open_session() as session:
        session.execute(select(func.pg_terminate_backend(listener_pid)))

    socket.wait_for_message("alarm")
