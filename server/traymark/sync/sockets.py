"""The sockets of one worker. A message has no payload: it only tells a device to call /sync."""

import asyncio
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import socketio
from sqlalchemy import select

from traymark.accounts.authentication import authenticate_token
from traymark.accounts.errors import AccountErrorCode
from traymark.accounts.models import User
from traymark.accounts.tokens import decode_token
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.errors import UnauthorizedError

# Users belong to this topic, so it also announces a deactivation or a role change.
REFERENCE_TOPIC = "reference"
TOPICS = ("pack", "load", "alarm", REFERENCE_TOPIC)
# A client sends nothing but its token.
MAX_MESSAGE_BYTES = 4096


@dataclass(frozen=True)
class Subscriber:
    """`user` is a copy from the time of the connection."""

    user: User
    token_expires_at: datetime

    def matches_user(self, current_user: User) -> bool:
        return (
            current_user.active
            and current_user.token_version == self.user.token_version
            and current_user.permissions == self.user.permissions
        )


def load_users(user_ids: Collection[UUID]) -> dict[UUID, User]:
    with open_session() as session:
        return {
            user.id: user for user in session.scalars(select(User).where(User.id.in_(user_ids)))
        }


class SocketHub:
    def __init__(self) -> None:
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # The token authenticates, not a cookie, so the origin needs no check.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )
        self.subscribers: dict[str, Subscriber] = {}
        self.server.on("connect", self.add_subscriber)
        self.server.on("disconnect", self.remove_subscriber)

    async def add_subscriber(self, socket_id: str, _environ: object, auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            actor = await asyncio.to_thread(authenticate_token, str(token))
            subscriber = Subscriber(actor.user, decode_token(str(token)).expires_at)
        except UnauthorizedError as error:
            refusal = socketio.exceptions.ConnectionRefusedError(AccountErrorCode.SESSION_INVALID)
            raise refusal from error
        await self.server.enter_room(socket_id, str(actor.center.id))
        self.subscribers[socket_id] = subscriber

    async def remove_subscriber(self, socket_id: str, _reason: str) -> None:
        self.subscribers.pop(socket_id, None)

    async def announce_change(self, center_id: str, topics: Collection[str]) -> None:
        await self.disconnect_expired_tokens()
        if REFERENCE_TOPIC in topics:
            await self.disconnect_changed_users()
        for topic in topics:
            await self.server.emit(topic, room=center_id)

    async def request_sync_from_all(self) -> None:
        await self.disconnect_ended_sessions()
        for topic in TOPICS:
            await self.server.emit(topic)

    async def disconnect_ended_sessions(self) -> None:
        await self.disconnect_expired_tokens()
        await self.disconnect_changed_users()

    async def disconnect_expired_tokens(self) -> None:
        now = get_current_time()
        await self.disconnect_sockets(
            socket_id
            for socket_id, subscriber in self.subscribers.items()
            if subscriber.token_expires_at <= now
        )

    async def disconnect_changed_users(self) -> None:
        subscribers = dict(self.subscribers)
        if not subscribers:
            return
        user_ids = {subscriber.user.id for subscriber in subscribers.values()}
        users = await asyncio.to_thread(load_users, user_ids)
        await self.disconnect_sockets(
            socket_id
            for socket_id, subscriber in subscribers.items()
            if not subscriber.matches_user(users[subscriber.user.id])
        )

    async def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        for socket_id in list(socket_ids):
            await self.server.disconnect(socket_id)
