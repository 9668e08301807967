from collections.abc import Iterable
from typing import Any
from uuid import UUID

import socketio

from okawari.realtime.redis_manager import RedisManager
from okawari.settings import Settings

MAX_MESSAGE_BYTES = 64 * 1024


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class RealtimeHub:
    """The Socket.IO server of one API process, connected to the others through Redis.

    Events are addressed to users, never to groups: the transaction that causes an event also
    selects its recipients, so a removed member has no room to be evicted from.
    """

    def __init__(self, settings: Settings) -> None:
        self._manager = RedisManager(settings.redis_url, f"{settings.redis_key_prefix}:socket.io")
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
            await self.server.emit(event, payload, to=rooms)

    async def disconnect(self, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            await self.server.disconnect(socket_id)

    async def close(self) -> None:
        await self.server.shutdown()
        await self._manager.close()
