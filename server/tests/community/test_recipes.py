from uuid import uuid4

from okawari.community.recipes import ARRANGEMENT_PAGE_SIZE
from tests.support.community import get_arrangements, publish


async def test_any_member_reads_a_community_recipe(alice, bob):
    recipe = await publish(alice, "Stew", steps=["Simmer."])

    body = (await bob.client.get(f"/recipes/{recipe['id']}")).json()

    assert (body["title"], body["steps"], body["authorName"]) == ("Stew", ["Simmer."], "Alice")


async def test_a_community_recipe_reveals_neither_groups_nor_audio(alice, bob, create_group):
    recipe = await publish(alice, group_ids=[await create_group(alice)])

    body = (await bob.client.get(f"/recipes/{recipe['id']}")).json()

    assert body.keys().isdisjoint({"groupIds", "audioUrls"})


async def test_a_lookup_returns_only_the_visible_recipes(alice, bob):
    published = await publish(alice)
    private = await alice.create("recipes")

    ids = [published["id"], private["id"], str(uuid4())]
    response = await bob.client.post("/recipes/lookup", json={"ids": ids})

    assert [recipe["id"] for recipe in response.json()] == [published["id"]]


async def test_the_author_sees_a_community_arrangement(alice, bob):
    original = await publish(alice)
    await publish(bob, "Spicy stew", source_recipe_id=original["id"])

    page = await get_arrangements(alice, original)

    assert page["totalCount"] == 1
    assert [(it["title"], it["authorName"]) for it in page["items"]] == [("Spicy stew", "Bob")]


async def test_the_author_sees_an_arrangement_in_a_common_group(alice, bob, create_group):
    original = await publish(alice)
    sharing = {"visibility": "group", "group_ids": [await create_group(alice, bob)]}
    await bob.create("recipes", source_recipe_id=original["id"], **sharing)

    assert (await get_arrangements(alice, original))["totalCount"] == 1


async def test_unshared_arrangements_are_neither_listed_nor_counted(
    alice, bob, carol, create_group
):
    original = await publish(alice)
    for fields in (
        {"visibility": "private"},
        {"visibility": "group", "group_ids": [await create_group(bob, carol)]},
        {"visibility": "community", "is_draft": True},
    ):
        await bob.create("recipes", source_recipe_id=original["id"], **fields)

    page = await get_arrangements(alice, original)

    assert page == {"items": [], "totalCount": 0, "nextOffset": None}


async def test_arrangements_are_paged(alice, execute_sql):
    original = await publish(alice)
    await execute_sql(
        "INSERT INTO recipes (title, visibility, source_recipe_id)"
        " SELECT 'Stew', 'community', CAST(:id AS uuid) FROM generate_series(0, :page_size)",
        id=original["id"],
        page_size=ARRANGEMENT_PAGE_SIZE,
    )

    first_page = await get_arrangements(alice, original)
    last_page = await get_arrangements(alice, original, offset=first_page["nextOffset"])

    assert (len(last_page["items"]), last_page["nextOffset"]) == (1, None)


async def test_arranging_and_editing_leaves_the_original_unchanged(alice, bob):
    original = await publish(alice, "Stew")
    url = f"/recipes/{original['id']}"
    expected = (await alice.client.get(url)).json()

    arrangement = await publish(bob, "Stew", source_recipe_id=original["id"])
    await bob.update("recipes", arrangement, title="Spicy stew", visibility="private")

    assert (await alice.client.get(url)).json() == expected
