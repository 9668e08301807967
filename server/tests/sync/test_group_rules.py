import pytest

from dev.records import build_create, build_update

UNSHARING_FIELDS = [
    {"group_ids": []},
    {"visibility": "private"},
    {"is_draft": True},
    {"deleted": True},
]


@pytest.fixture
async def group_id(create_group, alice, bob):
    return await create_group(alice, bob)


@pytest.fixture
async def shared_recipe(alice, group_id):
    return await alice.create("recipes", visibility="group", group_ids=[group_id])


async def test_a_group_owns_its_item_and_names_who_added_it(alice, bob, group_id):
    item = await alice.create("shopping_items", group_id=group_id, added_by=bob.id)

    assert (item["ownerId"], item["addedBy"]) == (None, str(alice.id))


async def test_any_member_writes_the_item_of_a_group(alice, bob, group_id):
    item = await alice.create("shopping_items", group_id=group_id)

    await bob.update("shopping_items", item, checked=True)

    pulled = (await alice.pull())[item["id"]]
    assert (pulled["checked"], pulled["addedBy"]) == (True, str(alice.id))


async def test_a_stranger_cannot_add_to_a_group(carol, group_id):
    (result,) = await carol.push(build_create("plan_entries", group_id=group_id))

    assert result["code"] == "record_not_writable"


async def test_a_record_cannot_move_between_owners(alice, group_id):
    personal = await alice.create("plan_entries")
    shared = await alice.create("plan_entries", group_id=group_id)

    results = await alice.push(
        build_update("plan_entries", personal, group_id=group_id),
        build_update("plan_entries", shared, group_id=None),
    )

    assert [result["code"] for result in results] == ["owner_immutable"] * 2


async def test_a_push_drops_groups_that_the_user_is_not_in(bob, carol, group_id):
    recipe = await carol.create("recipes", visibility="group", group_ids=[group_id])

    assert recipe["groupIds"] == []
    assert await bob.pull() == {}


@pytest.mark.parametrize("fields", UNSHARING_FIELDS, ids=str)
async def test_a_record_that_was_never_shared_leaves_no_entry(alice, bob, group_id, fields):
    await alice.create("recipes", **{"visibility": "group", "group_ids": [group_id], **fields})

    assert await bob.pull() == {}


@pytest.mark.parametrize("fields", UNSHARING_FIELDS, ids=str)
async def test_a_previous_reader_pulls_a_removal(alice, bob, shared_recipe, fields):
    assert await bob.pull() == {shared_recipe["id"]: shared_recipe}

    await alice.update("recipes", shared_recipe, **fields)

    assert await bob.pull() == {shared_recipe["id"]: None}


async def test_a_shared_meal_does_not_sync_to_other_members(alice, bob, group_id):
    await alice.create("meal_records", group_ids=[group_id])

    assert await bob.pull() == {}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE recipes SET hidden_at = now()",
        "UPDATE users SET suspended_at = now() WHERE display_name = 'Alice'",
    ],
)
async def test_moderated_content_is_a_removal(bob, shared_recipe, execute_sql, statement):
    await execute_sql(statement)

    assert await bob.pull() == {shared_recipe["id"]: None}


async def test_an_edit_does_not_show_a_hidden_recipe_again(alice, bob, shared_recipe, execute_sql):
    await execute_sql("UPDATE recipes SET hidden_at = now()")

    await alice.update("recipes", shared_recipe, title="Renamed")

    assert await bob.pull() == {shared_recipe["id"]: None}


async def test_joining_delivers_the_existing_records_of_the_group(
    alice, carol, group_id, shared_recipe, join_group
):
    records = [
        shared_recipe,
        await alice.create("events", group_ids=[group_id]),
        await alice.create("plan_entries", group_id=group_id),
        await alice.create("shopping_items", group_id=group_id),
    ]
    await alice.create("recipes", group_ids=[group_id])

    await join_group(group_id, carol)

    assert await carol.pull() == {record["id"]: record for record in records}


async def test_joining_exposes_no_older_record(bob, carol, group_id, join_group):
    await carol.create("recipes", visibility="group", group_ids=[group_id])

    await join_group(group_id, carol)

    assert await bob.pull() == {}


async def test_leaving_delivers_removals(alice, bob, group_id, shared_recipe, remove_from_group):
    item = await bob.create("shopping_items", group_id=group_id)
    await bob.pull()

    await remove_from_group(group_id, bob)

    assert await bob.pull() == {shared_recipe["id"]: None, item["id"]: None}
    assert (await alice.pull())[item["id"]] == item


@pytest.mark.parametrize("collection", ["recipes", "meal_records", "events"])
async def test_leaving_takes_the_group_out_of_own_records(
    bob, group_id, remove_from_group, collection
):
    record = await bob.create(collection, group_ids=[group_id])
    await bob.pull()

    await remove_from_group(group_id, bob)

    assert (await bob.pull())[record["id"]]["groupIds"] == []


async def test_the_group_loses_the_recipe_of_a_member_who_leaves(
    alice, bob, group_id, shared_recipe, remove_from_group
):
    await bob.pull()

    await remove_from_group(group_id, alice)

    assert await bob.pull() == {shared_recipe["id"]: None}


async def test_a_recipe_shared_through_another_group_stays_after_leaving(
    alice, bob, group_id, create_group, remove_from_group
):
    other_id = await create_group(alice, bob)
    recipe = await alice.create("recipes", visibility="group", group_ids=[group_id, other_id])
    await bob.pull()

    await remove_from_group(group_id, bob)

    assert await bob.pull() == {recipe["id"]: recipe}


async def test_readers_in_other_groups_get_the_unshared_record(
    alice, carol, group_id, create_group, remove_from_group
):
    other_id = await create_group(alice, carol)
    event = await alice.create("events", group_ids=[group_id, other_id])
    await carol.pull()

    await remove_from_group(group_id, alice)

    assert (await carol.pull())[event["id"]]["groupIds"] == [str(other_id)]


async def test_the_last_member_pulls_removals_for_a_deleted_group(
    carol, create_group, remove_from_group
):
    group_id = await create_group(carol)
    item = await carol.create("shopping_items", group_id=group_id)

    await remove_from_group(group_id, carol)

    assert await carol.pull() == {item["id"]: None}


async def test_a_repeated_change_reveals_nothing_after_removal(bob, group_id, remove_from_group):
    change = build_create("shopping_items", group_id=group_id)
    await bob.apply(change)
    await remove_from_group(group_id, bob)

    assert await bob.apply(change) is None
