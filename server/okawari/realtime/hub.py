import asyncio
import logging
from collections.abc import Awaitable, Iterable
from typing import Any
from uuid import UUID

import socketio

from okawari.settings import Settings

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1
MAX_MESSAGE_BYTES = 64 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class RealtimeHub:
    """The Socket.IO server of one API process, connected to the others through Redis.

    Events are addressed to users, never to groups: the transaction that causes an event also
    selects its recipients, so a removed member has no room to be evicted from.
    """

    def __init__(self, settings: Settings) -> None:
        self._manager = socketio.AsyncRedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}:socket.io",
            # The subscription is idle between events, so a read must not time out.
            redis_options={"socket_timeout": None, "socket_keepalive": True},
        )
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=self._manager,
            transports=["websocket"],
            # A socket authenticates with a token and not a cookie, so its origin is irrelevant.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_MESSAGE_BYTES,
        )

    async def emit(self, event: str, payload: dict[str, Any], user_ids: Iterable[UUID]) -> None:
        rooms = [get_user_room(user_id) for user_id in user_ids]
        # Socket.IO treats an empty list of rooms as a broadcast.
        if rooms:
            await self._publish(self.server.emit(event, payload, to=rooms))

    async def disconnect(self, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            await self._publish(self.server.disconnect(socket_id))

    async def close(self) -> None:
        """Stop the subscription, which python-socketio starts at the first connection."""
        await self.server.shutdown()
        if self.server.manager_initialized:
            self._manager.thread.cancel()
            await asyncio.wait([self._manager.thread])
        if self._manager.redis is not None:
            await self._manager.redis.aclose()

    @staticmethod
    async def _publish(operation: Awaitable[None]) -> None:
        """Bound the wait for Redis. The write is committed, and devices refetch what they miss."""
        try:
            await asyncio.wait_for(operation, PUBLISH_TIMEOUT_SECONDS)
        except TimeoutError:
            logger.warning("Publishing to Redis exceeded %s s", PUBLISH_TIMEOUT_SECONDS)
