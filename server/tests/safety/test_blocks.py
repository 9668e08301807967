from tests.support.community import get_arrangements, list_titles, publish


async def block(blocker, blocked):
    return await blocker.client.put(f"/blocks/{blocked.id}")


async def test_a_block_hides_the_users_recipes_from_the_list(alice, bob):
    await publish(bob)

    await block(alice, bob)

    assert await list_titles(alice) == []


async def test_a_block_hides_the_users_recipe_by_id(alice, bob):
    recipe = await publish(bob)

    await block(alice, bob)

    assert (await alice.client.get(f"/recipes/{recipe['id']}")).status_code == 404


async def test_a_block_hides_the_users_arrangements(alice, bob):
    original = await publish(alice)
    await publish(bob, source_recipe_id=original["id"])

    await block(alice, bob)

    assert (await get_arrangements(alice, original))["totalCount"] == 0


async def test_a_block_affects_no_other_viewer(alice, bob, carol):
    await publish(bob, "Stew")

    await block(alice, bob)

    assert await list_titles(carol) == ["Stew"]


async def test_unblocking_shows_the_recipes_again(alice, bob):
    await publish(bob, "Stew")
    await block(alice, bob)

    await alice.client.delete(f"/blocks/{bob.id}")

    assert await list_titles(alice) == ["Stew"]


async def test_blocking_twice_lists_the_user_once(alice, bob):
    await publish(bob)
    await block(alice, bob)
    await block(alice, bob)

    response = await alice.client.get("/blocks")

    assert response.json() == [{"id": str(bob.id), "displayName": "Bob"}]


async def test_a_user_cannot_block_themselves(alice):
    assert (await block(alice, alice)).status_code == 422
