import asyncio

import pytest

from okawari.chat import queries
from tests.support.groups import block_user, build_message, get_group, list_message_texts


@pytest.fixture
async def send_message(alice, group_id, connect_socket):
    """Send as Alice, and return the acknowledgement."""
    socket = await connect_socket(alice)
    return lambda text="Hello", message=None: socket.call(
        "chat:send", message or build_message(group_id, text)
    )


async def mark_read(user, group_id, sequence):
    await user.client.put(f"/groups/{group_id}/read-mark", json={"sequence": sequence})


async def count_unread(user, group_id):
    return (await get_group(user, group_id))["unreadMessageCount"]


async def test_members_receive_a_message(bob, send_message, connect_socket):
    socket = await connect_socket(bob)

    acknowledgement = await send_message()

    assert await socket.receive("chat:message") == acknowledgement["data"]


async def test_a_retried_send_appears_once(bob, group_id, send_message):
    message = build_message(group_id, "Once")

    first, second = await asyncio.gather(
        send_message(message=message), send_message(message=message)
    )

    assert first == second
    assert await list_message_texts(bob, group_id) == ["Once"]


async def test_concurrent_messages_get_consecutive_sequences(send_message):
    acknowledgements = await asyncio.gather(*(send_message() for _ in range(4)))

    assert sorted(item["data"]["sequence"] for item in acknowledgements) == [1, 2, 3, 4]


@pytest.mark.parametrize(
    ("text", "is_accepted"),
    [("🍙" * 1000, True), ("a" * 1001, False), (" \n", False), ("a\x00", False)],
    ids=["1000 code points", "1001 code points", "blank", "NUL"],
)
async def test_a_message_has_1_to_1000_storable_characters(send_message, text, is_accepted):
    assert (await send_message(text))["ok"] is is_accepted


async def test_history_is_paged_newest_first(bob, group_id, send_message, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    for text in "abc":
        await send_message(text)
    path = f"/groups/{group_id}/messages"

    first_page = (await bob.client.get(path)).json()
    last_page = (await bob.client.get(path, params={"before": first_page["nextBefore"]})).json()

    assert [item["text"] for item in first_page["items"] + last_page["items"]] == ["c", "b", "a"]
    assert last_page["nextBefore"] is None


async def test_other_members_messages_are_unread_until_marked(alice, bob, group_id, send_message):
    for text in "abc":
        await send_message(text)

    await mark_read(bob, group_id, 1)

    assert (await count_unread(alice, group_id), await count_unread(bob, group_id)) == (0, 2)


async def test_unread_messages_are_counted_per_group(alice, bob, send_message, create_group):
    other_group_id = await create_group(alice, bob)

    await send_message()

    assert await count_unread(bob, other_group_id) == 0


async def test_the_read_mark_never_moves_backward(bob, group_id, send_message):
    await send_message()
    await mark_read(bob, group_id, 1)

    await mark_read(bob, group_id, 0)

    assert await count_unread(bob, group_id) == 0


async def test_the_read_mark_cannot_cover_future_messages(bob, group_id, send_message):
    await mark_read(bob, group_id, 99)

    await send_message()

    assert await count_unread(bob, group_id) == 1


async def test_a_new_member_starts_without_unread_messages(alice, carol, group_id, send_message):
    await send_message()
    code = (await get_group(alice, group_id))["inviteCode"]

    await carol.client.post("/invites/accept", json={"code": code})

    assert await count_unread(carol, group_id) == 0


async def test_a_blocked_members_messages_do_not_reach_the_blocker(
    alice, bob, group_id, send_message, connect_socket, execute_sql
):
    await block_user(execute_sql, bob, alice)
    socket = await connect_socket(bob)

    await send_message("Blocked")
    await socket.call("chat:send", build_message(group_id, "Own"))

    assert (await socket.receive("chat:message"))["text"] == "Own"
    assert await list_message_texts(bob, group_id) == ["Own"]
    assert await count_unread(bob, group_id) == 0


async def test_a_hidden_message_is_left_out(bob, group_id, send_message, execute_sql):
    await send_message()

    await execute_sql("UPDATE chat_messages SET hidden_at = now()")

    assert await list_message_texts(bob, group_id) == []
