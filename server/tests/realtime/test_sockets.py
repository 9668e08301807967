from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from okawari.context import emit_after_commit
from okawari.main import create_app
from okawari.realtime.schemas import EmptyPayload
from tests.support.sockets import TestSocket, serve_app


async def list_subscribers(context, settings):
    clients = await context.redis.client_list("pubsub")
    return [client for client in clients if client["name"].startswith(settings.redis_key_prefix)]


@pytest.fixture
def flush_events(context):
    async def flush(socket, user):
        """Return once the socket has received every event emitted so far."""
        await context.realtime.emit("marker", {}, [user.id])
        await socket.receive("marker")

    return flush


@pytest.fixture
async def socket_on_second_process(settings, adapters, alice, context, exit_stack):
    second_app = create_app(settings, adapters)
    exit_stack.push_async_callback(second_app.state.context.close)
    socket = TestSocket()
    await socket.connect(await exit_stack.enter_async_context(serve_app(second_app)), alice.token)
    exit_stack.push_async_callback(socket.client.disconnect)
    while not await list_subscribers(context, settings):
        pass
    return socket


@pytest.mark.parametrize("token", [None, 5, "invalid", "\ud83c"], ids=ascii)
async def test_a_handshake_without_a_valid_token_is_refused(server_url, token):
    socket = TestSocket()

    with pytest.raises(SocketConnectionError):
        await socket.connect(server_url, token)

    assert await socket.receive("connect_error") == {"message": "unauthenticated"}


async def test_readers_and_nobody_else_are_told_to_pull(
    alice, bob, carol, create_group, connect_socket, flush_events
):
    group_id = await create_group(alice, bob)
    sockets = [(await connect_socket(user), user) for user in (alice, bob, carol)]

    await alice.create("shopping_items", group_id=group_id)

    for socket, user in sockets:
        await flush_events(socket, user)
    assert [socket.count_received("sync:changed") for socket, _ in sockets] == [1, 1, 0]


async def test_sharing_and_unsharing_a_meal_update_the_feed(
    alice, bob, create_group, connect_socket
):
    group_id = await create_group(alice, bob)
    socket = await connect_socket(bob)

    meal = await alice.create("meal_records", group_ids=[group_id])
    await alice.update("meal_records", meal, group_ids=[])

    payloads = [await socket.receive("feed:update"), await socket.receive("feed:update")]
    assert payloads == [{"groupId": str(group_id)}] * 2


async def test_a_rolled_back_transaction_emits_nothing(
    alice, context, connect_socket, flush_events
):
    socket = await connect_socket(alice)

    async def emit_and_fail():
        async with context.begin_transaction() as session:
            emit_after_commit(session, "sync:changed", EmptyPayload(), [alice.id])
            raise RuntimeError("the transaction fails")

    with pytest.raises(RuntimeError):
        await emit_and_fail()

    await flush_events(socket, alice)
    assert socket.count_received("sync:changed") == 0


async def test_an_event_without_recipients_is_not_a_broadcast(
    alice, context, connect_socket, flush_events
):
    socket = await connect_socket(alice)

    await context.realtime.emit("sync:changed", {}, [])

    await flush_events(socket, alice)
    assert socket.count_received("sync:changed") == 0


async def test_an_event_reaches_a_socket_on_another_process(alice, socket_on_second_process):
    await alice.create("recipes")

    assert await socket_on_second_process.receive("sync:changed") == {}


async def test_sign_out_disconnects_a_socket_on_another_process(alice, socket_on_second_process):
    await alice.client.post("/auth/sign-out")

    assert await socket_on_second_process.receive("disconnect") == "server disconnect"


async def test_sockets_are_disconnected_after_a_gap_in_the_subscription(
    alice, context, settings, connect_socket
):
    socket = await connect_socket(alice)
    while not (subscribers := await list_subscribers(context, settings)):
        pass

    await context.redis.client_kill_filter(_id=subscribers[0]["id"])

    assert await socket.receive("disconnect") == "server disconnect"


async def test_the_session_check_disconnects_only_the_suspended_user(
    app, alice, bob, connect_socket, execute_sql, flush_events
):
    suspended_socket, active_socket = await connect_socket(alice), await connect_socket(bob)
    await execute_sql("UPDATE users SET suspended_at = now() WHERE id = :id", id=alice.id)

    await app.state.socket_gateway.disconnect_inactive_sessions()

    await flush_events(active_socket, bob)
    assert await suspended_socket.receive("disconnect") == "server disconnect"


async def test_each_event_checks_the_session_again(alice, connect_socket, execute_sql):
    socket = await connect_socket(alice)
    await execute_sql("DELETE FROM sessions")

    acknowledgement = await socket.call("group:join", {"groupId": str(uuid4())})

    assert acknowledgement["error"]["code"] == "unauthenticated"


async def test_an_invalid_payload_is_acknowledged_with_an_error(alice, connect_socket):
    socket = await connect_socket(alice)

    acknowledgement = await socket.call("group:join", "not an object")

    assert (acknowledgement["ok"], acknowledgement["error"]["code"]) == (False, "invalid_request")
