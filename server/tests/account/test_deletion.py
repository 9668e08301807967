from uuid import uuid4

import pytest

from dev.records import COMPLETE_FIELDS
from okawari.media.cleanup import delete_discarded_files
from okawari.media.tasks import DELETE_DISCARDED_FILES_TASK
from tests.support.images import create_jpeg, create_wav

PRIVATE_TEXT = "written by alice"


@pytest.fixture
def delete_account(context, task_queue):
    async def delete(user, **parameters):
        """Delete the account, and run the task that the worker would run."""
        response = await user.client.delete("/account", params=parameters)
        assert response.status_code == 204, response.text
        assert task_queue.tasks[-1] == (DELETE_DISCARDED_FILES_TASK,)
        async with context.begin_transaction() as session:
            await delete_discarded_files(session, context.adapters.media_storage)

    return delete


@pytest.fixture
def find_tables_containing(execute_sql):
    async def find(*values):
        tables = await execute_sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            table
            for (table,) in tables
            if await execute_sql(
                f"SELECT 1 FROM {table} AS stored WHERE CAST(stored AS text) ILIKE ANY(:patterns)",
                patterns=[f"%{value}%" for value in values],
            )
        }

    return find


@pytest.fixture
async def use_every_feature(alice, bob, create_group, connect_socket, client, execute_sql):
    group_id = await create_group(alice, bob)
    await create_group(alice)
    for collection in COMPLETE_FIELDS:
        await alice.create(collection)
    await alice.create(
        "recipes",
        title=PRIVATE_TEXT,
        visibility="community",
        photo_urls=[await alice.upload()],
        audio_urls=[await alice.upload(create_wav(), "audio")],
    )
    meal = await alice.create("meal_records", note=PRIVATE_TEXT, group_ids=[group_id])
    await alice.create("shopping_items", group_id=group_id)
    message = {"groupId": str(group_id), "idempotencyKey": str(uuid4()), "text": PRIVATE_TEXT}
    await (await connect_socket(alice)).call("chat:send", message)
    report = {"targetType": "meal", "targetId": meal["id"], "reason": "spam", "comment": ""}
    for response in (
        await alice.client.post(f"/groups/{group_id}/requests", json={"dishName": PRIVATE_TEXT}),
        await bob.client.post("/reports", json=report),
        await bob.client.put(f"/blocks/{alice.id}"),
        await client.post("/auth/request-code", json={"email": alice.email, "language": "en"}),
    ):
        response.raise_for_status()
    await execute_sql("INSERT INTO counted_imports VALUES (:id, 'digest')", id=alice.id)
    await execute_sql("INSERT INTO google_identities VALUES ('subject', :id)", id=alice.id)


@pytest.mark.usefixtures("use_every_feature")
async def test_no_row_or_file_of_the_user_remains(
    alice, delete_account, find_tables_containing, execute_sql, settings
):
    traces = (alice.id, alice.email, PRIVATE_TEXT)
    user_tables = await execute_sql(
        "SELECT CAST(CAST(conrelid AS regclass) AS text) FROM pg_constraint"
        " WHERE confrelid = CAST('users' AS regclass)"
    )
    # A new table that references users must be filled by use_every_feature.
    assert await find_tables_containing(*traces) >= {table for (table,) in user_tables}

    await delete_account(alice, deleteCommunityRecipes=True)

    assert await find_tables_containing(*traces) == set()
    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


async def test_every_token_is_revoked(alice, create_user, delete_account):
    tablet = await create_user("Alice")

    await delete_account(alice)

    assert (await tablet.client.get("/account")).status_code == 401


async def test_a_community_recipe_stays_with_its_photo_and_no_owner(
    alice, bob, delete_account, execute_sql
):
    photo_url = await alice.upload()
    await alice.create("recipes", visibility="community", photo_urls=[photo_url])

    await delete_account(alice)

    assert await execute_sql("SELECT owner_id, photo_urls FROM recipes") == [(None, [photo_url])]
    assert (await bob.client.get(photo_url)).status_code == 200


async def test_a_kept_recipe_loses_its_recording(alice, delete_account, execute_sql):
    audio_url = await alice.upload(create_wav(), "audio")
    await alice.create("recipes", visibility="community", audio_urls=[audio_url])

    await delete_account(alice)

    assert await execute_sql("SELECT audio_urls FROM recipes") == [([],)]
    assert await execute_sql("SELECT id FROM media") == []


@pytest.mark.parametrize("fields", [{"is_draft": True}, {"deleted": True}])
async def test_an_unpublished_community_recipe_is_deleted(
    alice, delete_account, execute_sql, fields
):
    await alice.create("recipes", visibility="community", **fields)

    await delete_account(alice)

    assert await execute_sql("SELECT id FROM recipes") == []


async def test_a_photo_uploaded_later_does_not_appear_on_a_kept_recipe(
    alice, bob, carol, delete_account
):
    media_id = uuid4()
    await alice.create("recipes", visibility="community", photo_urls=[f"/media/{media_id}"])
    await delete_account(alice)

    await bob.put_media(create_jpeg(), media_id=media_id)

    assert (await carol.client.get(f"/media/{media_id}")).status_code == 404


async def test_members_pull_removals_for_the_shared_records(
    alice, bob, create_group, delete_account
):
    group_id = await create_group(alice, bob)
    recipe = await alice.create("recipes", visibility="community", group_ids=[group_id])
    event = await alice.create("events", group_ids=[group_id])
    await bob.pull()

    await delete_account(alice)

    assert await bob.pull() == {recipe["id"]: None, event["id"]: None}


@pytest.mark.parametrize("has_left", [False, True])
async def test_the_records_of_a_group_stay_with_no_author(
    alice, bob, create_group, remove_from_group, delete_account, has_left
):
    group_id = await create_group(alice, bob)
    item = await alice.create("shopping_items", group_id=group_id)
    if has_left:
        await remove_from_group(group_id, alice)
    await bob.pull()

    await delete_account(alice)

    assert (await bob.pull())[item["id"]]["addedBy"] is None


async def test_a_group_gets_a_new_owner(
    alice, bob, carol, create_group, delete_account, execute_sql
):
    await create_group(alice, bob, carol)

    await delete_account(alice)

    assert await execute_sql("SELECT owner_id FROM groups") == [(bob.id,)]
