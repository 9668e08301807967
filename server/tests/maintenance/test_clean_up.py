import asyncio

import pytest

from dev.records import build_create, build_ingredient, build_update
from okawari.maintenance.tasks import run_expiry, run_media_scan, run_purge
from okawari.media.tasks import run_file_deletion
from tests.support.images import create_wav

CONTENT_BY_COLLECTION = {
    "recipes": {
        "title": "secret",
        "ingredients": [build_ingredient("secret")],
        "steps": ["secret"],
        "note": "secret",
        "tags": ["secret"],
        "source_url": "secret",
    },
    "meal_records": {"title": "secret", "note": "secret", "restaurant_name": "secret"},
    "events": {"title": "secret", "note": "secret"},
    "plan_entries": {"text": "secret"},
    "shopping_items": dict.fromkeys(("name", "unit", "note", "recipe_title"), "secret"),
}


@pytest.fixture
def run_tasks(settings, monkeypatch):
    monkeypatch.setenv("ENVIRONMENT", "development")
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    monkeypatch.setenv("S3_BUCKET", "")

    async def run(*tasks):
        for task in tasks:
            await asyncio.to_thread(task)

    return run


@pytest.fixture
def backdate(execute_sql):
    async def move_back(table, column, interval):
        await execute_sql(f"UPDATE {table} SET {column} = {column} - interval '{interval}'")

    return move_back


@pytest.fixture
async def purged_recipe(alice, backdate, run_tasks):
    recipe = await alice.create("recipes", deleted=True)
    await backdate("recipes", "updated_at", "31 days")
    await run_tasks(run_purge)
    return recipe


async def test_only_expired_sessions_are_deleted(alice, bob, execute_sql, run_tasks):
    await execute_sql("UPDATE sessions SET expires_at = now() WHERE user_id = :id", id=alice.id)

    await run_tasks(run_expiry)

    assert await execute_sql("SELECT user_id FROM sessions") == [(bob.id,)]


async def test_an_expired_code_is_deleted_once_its_failures_no_longer_count(execute_sql, run_tasks):
    await execute_sql("""
        INSERT INTO sign_in_codes (email, sent_at, first_failure_at) VALUES
            ('valid', now(), NULL),
            ('expired', now() - interval '11 minutes', NULL),
            ('failed today', now() - interval '11 minutes', now() - interval '23 hours'),
            ('failed yesterday', now() - interval '11 minutes', now() - interval '25 hours')
    """)

    await run_tasks(run_expiry)

    emails = await execute_sql("SELECT email FROM sign_in_codes ORDER BY email")
    assert emails == [("failed today",), ("valid",)]


async def test_only_expired_dish_requests_are_deleted(
    alice, create_group, backdate, execute_sql, run_tasks
):
    url = f"/groups/{await create_group(alice)}/requests"
    await alice.client.post(url, json={"dishName": "Old"})
    await backdate("dish_requests", "created_at", "30 days")
    await execute_sql(
        "INSERT INTO dish_requests (id, group_id, user_id, dish_name, normalized_name)"
        " SELECT gen_random_uuid(), group_id, user_id, 'New', 'new' FROM dish_requests"
    )

    await run_tasks(run_expiry)

    assert await execute_sql("SELECT dish_name FROM dish_requests") == [("New",)]


@pytest.mark.parametrize("collection", CONTENT_BY_COLLECTION)
async def test_a_record_deleted_30_days_ago_keeps_only_its_tombstone(
    alice, backdate, run_tasks, collection
):
    record = await alice.create(collection, deleted=True, **CONTENT_BY_COLLECTION[collection])
    await backdate(collection, "updated_at", "31 days")

    await run_tasks(run_purge)

    tombstone = (await alice.pull())[record["id"]]
    assert tombstone["deleted"]
    assert "secret" not in str(tombstone)


@pytest.mark.parametrize(("deleted", "age"), [(True, "29 days"), (False, "400 days")])
async def test_other_records_keep_their_content(alice, backdate, run_tasks, deleted, age):
    recipe = await alice.create("recipes", deleted=deleted)
    await backdate("recipes", "updated_at", age)

    await run_tasks(run_purge)

    assert (await alice.pull())[recipe["id"]]["title"] == recipe["title"]


async def test_a_stale_edit_of_a_purged_record_is_accepted_and_dropped(alice, purged_recipe):
    record = await alice.update("recipes", purged_recipe, note="From a device long offline")

    assert (record["deleted"], record["note"]) == (True, "")


async def test_undo_of_a_purged_record_is_rejected(alice, purged_recipe):
    (result,) = await alice.push(build_update("recipes", purged_recipe, deleted=False))

    assert result["code"] == "record_purged"


async def test_a_complete_change_restores_a_purged_record(alice, purged_recipe):
    await alice.apply(build_create("recipes", purged_recipe["id"], deleted=False))

    record = await alice.update("recipes", purged_recipe, note="Editable again")

    assert (record["deleted"], record["note"]) == (False, "Editable again")


async def test_media_unlisted_for_30_days_is_deleted_with_its_files(
    alice, backdate, run_tasks, settings
):
    url = await alice.upload()
    await alice.create("recipes", photo_urls=[url], deleted=True)
    await run_tasks(run_media_scan)
    await backdate("media", "unlisted_since", "31 days")

    await run_tasks(run_media_scan, run_file_deletion)

    assert (await alice.client.get(url)).status_code == 404
    assert not any(path.is_file() for path in settings.media_directory.rglob("*"))


async def test_media_unlisted_for_29_days_is_kept(alice, backdate, run_tasks):
    url = await alice.upload()
    await run_tasks(run_media_scan)
    await backdate("media", "unlisted_since", "29 days")

    await run_tasks(run_media_scan, run_file_deletion)

    assert (await alice.client.get(url)).status_code == 200


async def test_media_that_is_listed_again_is_kept(alice, backdate, run_tasks):
    urls = [*[await alice.upload() for _ in range(3)], await alice.upload(create_wav(), "audio")]
    await run_tasks(run_media_scan)
    await backdate("media", "unlisted_since", "31 days")
    await alice.create("meal_records", photo_urls=[urls[0]])
    await alice.create("events", scene_photo_urls=[urls[1]])
    await alice.create("recipes", photo_urls=[urls[2]], audio_urls=[urls[3]])

    await run_tasks(run_media_scan, run_file_deletion)

    assert [(await alice.client.get(url)).status_code for url in urls] == [200] * 4


def test_the_worker_registers_every_scheduled_task(monkeypatch):
    monkeypatch.setenv("ENVIRONMENT", "development")
    # The module reads the settings when it is imported.
    from okawari.worker import celery_app

    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert len(scheduled_names & set(celery_app.tasks)) == len(scheduled_names) == 4
