import asyncio

import pytest

from tests.support.groups import build_message, end_membership, get_group, request_dish


async def test_the_creator_owns_the_group(alice):
    group = (await alice.client.post("/groups", json={"name": "\u3000わが家 "})).json()

    assert (group["name"], group["ownerId"]) == ("わが家", str(alice.id))


@pytest.mark.parametrize("name", ["", " \u3000", "a" * 41, "a\x00b", "a\nb"])
async def test_an_invalid_name_is_refused(alice, name):
    assert (await alice.client.post("/groups", json={"name": name})).status_code == 422


async def test_members_never_see_an_email_address(alice, bob, create_group):
    await create_group(alice, bob)

    assert "@" not in (await bob.client.get("/groups")).text


async def test_members_learn_of_a_rename(alice, bob, create_group, connect_socket):
    group_id = await create_group(alice, bob)
    socket = await connect_socket(bob)

    await alice.client.patch(f"/groups/{group_id}", json={"name": "Sunday lunch"})

    assert await socket.receive("group:update") == {"groupId": str(group_id)}
    assert (await get_group(bob, group_id))["name"] == "Sunday lunch"


async def test_ownership_passes_to_the_longest_standing_member(alice, bob, carol, create_group):
    group_id = await create_group(alice, carol, bob)

    await end_membership(alice, group_id, alice)

    assert (await get_group(bob, group_id))["ownerId"] == str(carol.id)


async def test_ownership_passes_on_account_deletion(alice, bob, carol, create_group):
    group_id = await create_group(alice, bob, carol)

    await alice.client.delete("/account")

    assert (await get_group(carol, group_id))["ownerId"] == str(bob.id)


async def test_a_group_whose_last_members_leave_together_is_deleted(
    alice, bob, create_group, execute_sql
):
    group_id = await create_group(alice, bob)
    await alice.create("shopping_items", group_id=group_id)

    await asyncio.gather(end_membership(alice, group_id, alice), end_membership(bob, group_id, bob))

    assert await execute_sql("SELECT id FROM groups UNION SELECT id FROM shopping_items") == []


async def test_removing_a_non_member_changes_nothing(alice, bob, create_group):
    group_id = await create_group(alice)
    group = await get_group(alice, group_id)

    response = await end_membership(alice, group_id, bob)

    assert response.json()["code"] == "member_not_found"
    assert await get_group(alice, group_id) == group


async def test_a_removed_member_pulls_removals(alice, bob, create_group):
    group_id = await create_group(alice, bob)
    item = await alice.create("shopping_items", group_id=group_id)
    recipe = await alice.create("recipes", visibility="group", group_ids=[group_id])
    await bob.pull()

    await end_membership(alice, group_id, bob)

    assert await bob.pull() == {item["id"]: None, recipe["id"]: None}


async def test_a_removed_members_open_socket_gets_no_group_events(
    alice, bob, create_group, connect_socket
):
    group_id = await create_group(alice, bob)
    other_group_id = await create_group(alice, bob)
    alice_socket, bob_socket = await connect_socket(alice), await connect_socket(bob)
    await bob_socket.call("group:join", {"groupId": str(group_id)})
    await end_membership(alice, group_id, bob)

    await request_dish(alice, group_id)
    await alice.create("meal_records", group_ids=[group_id])
    await alice_socket.call("chat:send", build_message(group_id, "After the removal"))
    # Events arrive in order, so any of the above would precede this one.
    await alice_socket.call("chat:send", build_message(other_group_id, "Another group"))

    assert (await bob_socket.receive("chat:message"))["text"] == "Another group"
    assert bob_socket.count_received("request:new") == bob_socket.count_received("feed:update") == 0
