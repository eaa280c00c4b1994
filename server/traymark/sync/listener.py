"""Relays the changes that any worker commits to this worker's sockets."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from psycopg import AsyncConnection

from traymark.core.database import get_database_url
from traymark.core.writes import CHANGE_CHANNEL
from traymark.sync.sockets import SocketHub

logger = logging.getLogger(__name__)

APPLICATION_NAME = "traymark_listener"
HEARTBEAT_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1


@asynccontextmanager
async def run_listener(hub: SocketHub) -> AsyncIterator[None]:
    task = asyncio.create_task(relay_changes_forever(hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
        await hub.server.shutdown()


async def relay_changes_forever(hub: SocketHub) -> None:
    while True:
        try:
            await relay_changes(hub)
        except Exception:
            logger.warning("LISTEN %s failed and will reconnect", CHANGE_CHANNEL, exc_info=True)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def relay_changes(hub: SocketHub) -> None:
    url = get_database_url().set(drivername="postgresql").render_as_string(hide_password=False)
    async with await AsyncConnection.connect(
        url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=HEARTBEAT_SECONDS,
        tcp_user_timeout=HEARTBEAT_SECONDS * 1000,
    ) as connection:
        await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
        # PostgreSQL does not keep the notifications that were sent while nobody listened.
        await hub.request_sync_from_all()
        while True:
            async for notification in connection.notifies(timeout=HEARTBEAT_SECONDS):
                change = json.loads(notification.payload)
                await hub.announce_change(change["centerId"], change["topics"])
            # A connection that only listens would never notice that its peer is gone.
            await connection.execute("SELECT 1")
            await hub.disconnect_ended_sessions()
