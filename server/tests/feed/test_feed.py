import pytest

from dev.records import build_create
from tests.support.groups import block_user, end_membership


@pytest.fixture
async def group_id(alice, bob, create_group):
    return await create_group(alice, bob)


async def get_feed(user, group_id, **parameters):
    return (await user.client.get(f"/groups/{group_id}/feed", params=parameters)).json()


async def list_titles(user, path):
    return [meal["title"] for meal in (await user.client.get(path)).json()]


async def test_the_feed_lists_shared_meals_newest_first(alice, bob, group_id):
    await alice.create("meal_records", title="Stew", date="2026-03-09", group_ids=[group_id])
    await bob.create("meal_records", title="Curry", date="2026-03-10", group_ids=[group_id])
    await bob.create("meal_records", title="Private")
    await bob.create("meal_records", title="Deleted", group_ids=[group_id], deleted=True)

    meals = (await get_feed(alice, group_id))["items"]

    assert [(meal["authorName"], meal["title"]) for meal in meals] == [
        ("Bob", "Curry"),
        ("Alice", "Stew"),
    ]


async def test_pages_hold_each_meal_once_when_timestamps_are_equal(alice, bob, group_id):
    fields = {"group_ids": [group_id], "created_at": "2026-03-10T12:00:00Z"}
    changes = [build_create("meal_records", **fields) for _ in range(40)]
    await alice.push(*changes[:25])
    await bob.push(*changes[25:])

    first_page = await get_feed(alice, group_id)
    last_page = await get_feed(alice, group_id, cursor=first_page["nextCursor"])

    listed_ids = [meal["id"] for meal in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(change["recordId"] for change in changes)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["", "x", "W10=", "鍵"])
async def test_an_invalid_cursor_is_refused(alice, group_id, cursor):
    assert (await get_feed(alice, group_id, cursor=cursor))["code"] == "invalid_request"


async def test_a_meal_shows_only_the_title_of_a_private_recipe(alice, bob, group_id):
    photo_url = await alice.upload()
    recipe = await alice.create("recipes", title="Secret stew", photo_urls=[photo_url])
    await alice.create(
        "meal_records", title="Secret stew", recipe_id=recipe["id"], group_ids=[group_id]
    )

    (meal,) = (await get_feed(bob, group_id))["items"]

    assert (meal["title"], meal["recipeId"]) == ("Secret stew", None)
    assert (await bob.client.get(f"/recipes/{recipe['id']}")).status_code == 404
    assert (await bob.client.get(photo_url)).status_code == 404


async def test_a_meal_links_a_recipe_that_the_viewer_can_read(alice, bob, group_id):
    recipe = await alice.create("recipes", visibility="group", group_ids=[group_id])
    await alice.create("meal_records", recipe_id=recipe["id"], group_ids=[group_id])

    (meal,) = (await get_feed(bob, group_id))["items"]

    assert meal["recipeId"] == recipe["id"]


async def test_a_meal_does_not_reveal_the_authors_other_groups(alice, bob, group_id, create_group):
    other_group_id = await create_group(alice)
    await alice.create("meal_records", group_ids=[other_group_id, group_id])

    (meal,) = (await bob.client.get("/feed/recent")).json()

    assert meal["groupId"] == str(group_id)
    assert str(other_group_id) not in str(meal)


async def test_members_are_told_of_a_shared_meal(alice, bob, group_id, connect_socket):
    socket = await connect_socket(bob)

    await alice.create("meal_records", group_ids=[group_id])

    assert await socket.receive("feed:update") == {"groupId": str(group_id)}


async def test_leaving_takes_a_members_meals_out_of_the_feed(alice, bob, group_id):
    await bob.create("meal_records", group_ids=[group_id])

    await end_membership(bob, group_id, bob)

    assert (await get_feed(alice, group_id))["items"] == []


async def test_a_blocked_members_meals_are_left_out(alice, bob, group_id, execute_sql):
    await bob.create("meal_records", group_ids=[group_id])

    await block_user(execute_sql, alice, bob)

    assert (await get_feed(alice, group_id))["items"] == []


async def test_a_hidden_meal_is_left_out(alice, bob, group_id, execute_sql):
    await bob.create("meal_records", group_ids=[group_id])

    await execute_sql("UPDATE meal_records SET hidden_at = now()")

    assert (await get_feed(alice, group_id))["items"] == []


async def test_recent_meals_are_other_members_each_once(alice, bob, group_id, create_group):
    group_ids = [group_id, await create_group(alice, bob)]
    await alice.create("meal_records", title="Own", group_ids=group_ids)
    await bob.create("meal_records", title="Curry", group_ids=group_ids)

    assert await list_titles(alice, "/feed/recent") == ["Curry"]


async def test_an_event_lists_the_linked_meals_shared_with_its_group(alice, bob, group_id):
    event = await alice.create("events", group_ids=[group_id])
    await bob.create("meal_records", title="Cake", event_id=event["id"], group_ids=[group_id])
    await bob.create("meal_records", title="Private", event_id=event["id"])
    await bob.create("meal_records", title="Unlinked", group_ids=[group_id])

    assert await list_titles(alice, f"/events/{event['id']}/meals") == ["Cake"]
