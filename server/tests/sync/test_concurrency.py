"""Each request and each transaction here runs on its own database connection."""

import asyncio
from uuid import uuid4

import pytest

from dev.records import build_create, build_update
from okawari.account.deletion import delete_user
from okawari.groups.service import leave_group
from okawari.memberships.service import add_member
from okawari.sync.locks import lock_related_users
from okawari.sync.push import push_changes
from okawari.sync.schemas import Change

TIMEOUT_SECONDS = 20


@pytest.fixture
def start_blocked(execute_sql):
    async def start(coroutine):
        """Start `coroutine` as a task, and return the task once it waits for a lock."""
        task = asyncio.create_task(coroutine)
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not await execute_sql(
                "SELECT 1 FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            ):
                assert not task.done(), "the operation finished without waiting for a lock"
        return task

    return start


async def push_uncommitted(session, user, change):
    await push_changes(session, user.id, [Change.model_validate(change)])


async def test_concurrent_list_additions_all_survive(alice):
    recipe = await alice.create("recipes")
    tags = {f"tag {index}" for index in range(8)}

    await asyncio.gather(*(alice.update("recipes", recipe, tags=[tag]) for tag in tags))

    assert set((await alice.pull())[recipe["id"]]["tags"]) == tags


async def test_a_change_sent_twice_concurrently_is_applied_once(alice):
    change = build_create("recipes")

    await asyncio.gather(alice.apply(change), alice.apply(change))

    await alice.pull()
    assert alice.cursor == 1


async def test_a_later_push_cannot_commit_before_an_earlier_version(
    alice, bob, create_group, context, start_blocked
):
    group_id = await create_group(alice, bob)

    async with context.begin_transaction() as session:
        await push_uncommitted(session, alice, build_create("shopping_items", group_id=group_id))
        later_push = await start_blocked(bob.create("shopping_items", group_id=group_id))
        assert await bob.pull() == {}
    await later_push

    assert len(await bob.pull()) == 2


async def test_unrelated_households_do_not_wait_for_each_other(alice, bob, context):
    async with context.begin_transaction() as session:
        await push_uncommitted(session, alice, build_create("recipes"))

        record = await asyncio.wait_for(bob.create("recipes"), TIMEOUT_SECONDS)

    assert record["ownerId"] == str(bob.id)


async def test_a_push_that_waits_for_a_removal_is_rejected(
    alice, bob, create_group, context, start_blocked
):
    group_id = await create_group(alice, bob)
    item = await alice.create("shopping_items", group_id=group_id)

    async with context.begin_transaction() as session:
        lock = await lock_related_users(session, alice.id, other_user_ids=[bob.id])
        await leave_group(session, lock, group_id, bob.id)
        push = await start_blocked(bob.push(build_update("shopping_items", item, checked=True)))

    assert (await push)[0]["code"] == "record_not_writable"


async def test_the_lock_restarts_to_cover_a_member_who_joined_during_the_wait(
    alice, bob, create_group, context, start_blocked, execute_sql
):
    group_id = await create_group(alice)

    async with context.begin_transaction() as waiting_session:
        async with context.begin_transaction() as session:
            lock = await lock_related_users(session, bob.id, group_ids=[group_id])
            await add_member(session, lock, group_id, bob.id)
            waiting_lock = await start_blocked(lock_related_users(waiting_session, alice.id))
        await waiting_lock

        assert await execute_sql("SELECT id FROM users FOR NO KEY UPDATE SKIP LOCKED") == []


async def test_a_push_that_waits_for_account_deletion_gets_401(alice, context, start_blocked):
    async with context.begin_transaction() as session:
        await delete_user(session, alice.id, keep_community_recipes=True)
        body = {"changes": [build_create("recipes")]}
        push = await start_blocked(alice.client.post("/sync/push", json=body))

    assert (await push).status_code == 401


async def test_a_concurrent_create_cannot_overwrite_the_record_of_a_stranger(
    alice, bob, context, start_blocked
):
    record_id = uuid4()
    body = {"changes": [build_create("recipes", record_id, title="Overwritten")]}

    async with context.begin_transaction() as session:
        await push_uncommitted(session, alice, build_create("recipes", record_id, title="Mine"))
        push = await start_blocked(bob.client.post("/sync/push", json=body))

    assert (await push).status_code == 503
    assert (await bob.push(*body["changes"]))[0]["code"] == "record_not_writable"
    assert (await alice.pull())[str(record_id)]["title"] == "Mine"


async def test_overlapping_groups_converge_without_deadlock(alice, bob, carol, create_group):
    pairs = [(alice, bob), (bob, carol), (carol, alice)]
    group_ids = [await create_group(*pair) for pair in pairs]

    await asyncio.gather(
        *(
            user.create("shopping_items", group_id=group_id)
            for _ in range(4)
            for pair, group_id in zip(pairs, group_ids, strict=True)
            for user in pair
        )
    )

    assert [len(await user.pull()) for user in (alice, bob, carol)] == [16, 16, 16]
