"""Alice is connected to the test's API process, and Bob to a second one."""

import asyncio
from unittest.mock import AsyncMock

import pytest
from redis import ConnectionError as RedisConnectionError

from dev.deployment import run_api
from tests.support.groups import build_message, list_message_texts, request_dish
from tests.support.sockets import EVENT_TIMEOUT_SECONDS, TestSocket

SUBSCRIBER_POLL_SECONDS = 0.01


@pytest.fixture
async def remote_socket(settings, context, bob):
    environment = {
        "ENVIRONMENT": "development",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    with run_api(environment) as api:
        socket = TestSocket()
        await socket.connect(api.url, bob.token)
        await wait_for_subscriber(context)
        yield socket
        await socket.client.disconnect()


async def wait_for_subscriber(context):
    """A process subscribes to Redis in the background, once its first socket has connected."""
    channel = context.realtime.server.manager.channel
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while (await context.redis.pubsub_numsub(channel))[0][1] == 0:  # noqa: ASYNC110
            await asyncio.sleep(SUBSCRIBER_POLL_SECONDS)


async def test_events_reach_a_socket_of_another_process(
    alice, group_id, remote_socket, connect_socket
):
    socket = await connect_socket(alice)

    await socket.call("chat:send", build_message(group_id, "Hello"))
    await request_dish(alice, group_id, "Gyoza")
    await alice.create("meal_records", group_ids=[group_id])

    assert (await remote_socket.receive("chat:message"))["text"] == "Hello"
    assert (await remote_socket.receive("request:new"))["dishName"] == "Gyoza"
    assert await remote_socket.receive("feed:update") == {"groupId": str(group_id)}


async def test_a_message_sent_during_a_redis_outage_is_found_by_its_sequence(
    alice, bob, group_id, context, remote_socket, connect_socket, monkeypatch
):
    socket = await connect_socket(alice)
    monkeypatch.setattr(context.rate_limiter, "check", AsyncMock(side_effect=RedisConnectionError))
    monkeypatch.setattr(context.realtime.server.manager, "_publish", AsyncMock())
    await socket.call("chat:send", build_message(group_id, "During the outage"))

    acknowledgement = await remote_socket.call("group:join", {"groupId": str(group_id)})

    assert remote_socket.count_received("chat:message") == 0
    assert acknowledgement["data"] == {"latestSequence": 1}
    assert await list_message_texts(bob, group_id) == ["During the outage"]
