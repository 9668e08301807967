import asyncio
import json
import logging
from collections.abc import AsyncIterator
from typing import Any

from redis import RedisError
from redis.asyncio import Redis
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1
RESUBSCRIBE_DELAY_SECONDS = 1


class RedisManager(AsyncPubSubManager):  # type: ignore[misc]
    """Relays Socket.IO events between API processes.

    python-socketio's AsyncRedisManager loses events silently during a Redis outage, and waits up
    to a minute to subscribe again. This one disconnects its sockets as soon as the subscription is
    back: devices then reconnect, and refetch what they missed.
    """

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        # The subscription is idle between events, so a read must not time out.
        self._redis = Redis.from_url(
            redis_url, socket_timeout=None, socket_keepalive=True, client_name=channel
        )

    async def close(self) -> None:
        # The base class starts the listening task at the first connection.
        if self.server.manager_initialized:
            self.thread.cancel()
            await asyncio.wait([self.thread])
        await self._redis.aclose()

    async def _publish(self, data: dict[str, Any]) -> None:
        """Never raises: the write that caused the event is already committed."""
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self._redis.publish(self.channel, json.dumps(data))
        except (RedisError, TimeoutError) as error:
            logger.warning("Publishing to Redis failed with %s", type(error).__name__)

    async def _listen(self) -> AsyncIterator[bytes]:
        may_have_missed_events = False
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            if may_have_missed_events:
                                await self._disconnect_local_sockets()
                            # redis-py also subscribes again by itself, without an error.
                            may_have_missed_events = True
            except RedisError as error:
                logger.warning("The Redis subscription failed with %s", type(error).__name__)
                may_have_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _disconnect_local_sockets(self) -> None:
        for socket_id, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(socket_id, ignore_queue=True)
