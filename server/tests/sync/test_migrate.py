import pytest

from dev.records import COMPLETE_FIELDS, build_create, build_update
from okawari.sync.schemas import MigrateResponse


async def migrate(user, changes=(), records=(), import_count=None):
    body = {
        "changes": changes,
        "records": [{"collection": name, "record": record} for name, record in records],
        "importCount": import_count,
    }
    response = await user.client.post("/sync/migrate", json=body)
    return MigrateResponse.model_validate(response.raise_for_status().json())


@pytest.fixture
def create_lost_record(execute_sql):
    async def create(user, collection, **fields):
        """Return a record that a device holds and that a restored server lacks."""
        record = await user.create(collection, **fields)
        await execute_sql(f"DELETE FROM {collection} WHERE id = :id", id=record["id"])
        await execute_sql("DELETE FROM sync_entries WHERE record_id = :id", id=record["id"])
        return record

    return create


async def test_the_records_of_a_guest_reach_a_second_device(alice, create_user):
    changes = [build_create(name) for name in ["recipes"] * 3 + ["meal_records"] * 2]

    await migrate(alice, changes)

    tablet = await create_user("Alice")
    assert set(await tablet.pull()) == {change["recordId"] for change in changes}


async def test_repeating_a_page_changes_nothing(alice):
    changes = [build_create("recipes")]
    first_response = await migrate(alice, changes)
    await alice.pull()

    assert await migrate(alice, changes) == first_response
    assert await alice.pull() == {}


async def test_the_import_count_is_merged(alice):
    await migrate(alice, import_count={"month": "2020-03", "count": 3})

    account = (await migrate(alice, import_count={"month": "2020-03", "count": 1})).account

    assert (account.imports_month, account.imports_used_this_month) == ("2020-03", 3)


@pytest.mark.parametrize("collection", COMPLETE_FIELDS)
async def test_an_own_record_that_the_server_lacks_is_inserted(
    alice, create_lost_record, collection
):
    record = await create_lost_record(alice, collection)

    await migrate(alice, records=[(collection, {**record, "fieldOfALaterVersion": 1})])

    restored = (await alice.pull())[record["id"]]
    assert restored == {**record, "updatedAt": restored["updatedAt"]}


async def test_a_change_applies_to_a_record_restored_by_the_same_page(alice, create_lost_record):
    record = await create_lost_record(alice, "recipes")

    response = await migrate(
        alice, [build_update("recipes", record, title="Renamed")], [("recipes", record)]
    )

    assert response.results[0].record.title == "Renamed"


async def test_a_stale_record_does_not_overwrite_the_server(alice):
    stale = await alice.create("recipes")
    current = await alice.update("recipes", stale, deleted=True)

    await migrate(alice, records=[("recipes", stale)])

    assert await alice.pull() == {stale["id"]: current}


async def test_records_of_other_owners_are_not_inserted(
    alice, bob, create_group, create_lost_record
):
    group_id = await create_group(alice, bob)
    recipe = await create_lost_record(bob, "recipes")
    item = await create_lost_record(alice, "shopping_items", group_id=group_id)

    await migrate(alice, records=[("recipes", recipe), ("shopping_items", item)])

    assert await alice.pull() == {}


async def test_an_invalid_record_does_not_block_the_page(alice, create_lost_record):
    valid = await create_lost_record(alice, "recipes")
    invalid = {**await create_lost_record(alice, "recipes"), "title": ""}

    await migrate(
        alice,
        records=[("recipes", invalid), ("unknown", valid), ("recipes", {}), ("recipes", valid)],
    )

    assert list(await alice.pull()) == [valid["id"]]
