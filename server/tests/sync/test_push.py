import json
from uuid import uuid4, uuid5

import pytest
from sqlalchemy import event

from dev.records import COMPLETE_FIELDS, build_change, build_create, build_ingredient, build_update
from okawari.sync.schemas import PushResponse

WRITABLE_COLLECTIONS = [name for name in COMPLETE_FIELDS if name != "favorites"]


def get_outcomes(results):
    return [result.get("code", result["status"]) for result in results]


@pytest.mark.parametrize("collection", COMPLETE_FIELDS)
async def test_an_applied_change_returns_the_record_as_a_pull_does(alice, collection):
    record = await alice.create(collection)

    assert await alice.pull() == {record["id"]: record}
    assert record.items() >= COMPLETE_FIELDS[collection].items()


async def test_the_response_matches_its_schema(alice):
    results = await alice.push(*map(build_create, WRITABLE_COLLECTIONS), build_create("favorites"))

    response = PushResponse.model_validate({"results": results})

    assert [result.status for result in response.results] == [*["applied"] * 5, "rejected"]


async def test_text_and_quantities_are_stored_verbatim(alice):
    fields = {
        "title": ' ＡＢＣ "quoted" \\ 🍚 ',
        "steps": ["  two\r\nlines ", "NULL", "{a,b}", ""],
        "ingredients": [build_ingredient(" 醤油 ", 1 / 3, "大さじ"), build_ingredient("", 1e-7)],
    }

    record = await alice.create("recipes", **fields)

    assert {field: record[field] for field in fields} == fields


async def test_the_server_sets_owner_official_flag_and_update_time(alice, bob):
    record = await alice.create(
        "recipes", owner_id=bob.id, is_official=True, updated_at="2001-01-01T00:00:00.000Z"
    )

    assert (record["ownerId"], record["isOfficial"]) == (str(alice.id), False)
    assert record["updatedAt"] > "2002"


async def test_the_creation_time_comes_from_the_device_and_never_changes(alice):
    record = await alice.create("recipes", created_at="2020-01-01T09:00:00.123+09:00")

    updated = await alice.update("recipes", record, created_at="2025-01-01T00:00:00Z")

    assert updated["createdAt"] == "2020-01-01T00:00:00.123Z"


async def test_a_change_to_an_unknown_id_must_be_complete(alice):
    results = await alice.push(build_change("recipes", uuid4(), {"title": "Only a title"}))

    assert get_outcomes(results) == ["record_incomplete"]


async def test_references_may_dangle(alice):
    missing_id = str(uuid4())

    meal = await alice.create("meal_records", recipe_id=missing_id, event_id=missing_id)

    assert (meal["recipeId"], meal["eventId"]) == (missing_id, missing_id)


async def test_deletion_and_undo_keep_the_content(alice):
    recipe = await alice.create("recipes", steps=["Stir"])
    deleted = await alice.update("recipes", recipe, deleted=True)

    restored = await alice.update("recipes", deleted, deleted=False)

    assert (deleted["deleted"], restored["deleted"], restored["steps"]) == (True, False, ["Stir"])


INVALID_CHANGES = {
    "NUL character": build_create("recipes", title="a\x00b"),
    "NUL in an ingredient": build_create("recipes", ingredients=[build_ingredient("\x00")]),
    "unpaired surrogate": build_change("recipes", uuid4(), {"title": "\ud83c", "\ud83c\x00": 1}),
    "empty title": build_create("recipes", title=""),
    "101-character title": build_create("recipes", title="🍚" * 101),
    "201 ingredients": build_create("recipes", ingredients=[build_ingredient("salt")] * 201),
    "101 steps": build_create("recipes", steps=["Stir"] * 101),
    "4,001-character step": build_create("recipes", steps=["a" * 4001]),
    "31 tags": build_create("recipes", tags=[f"tag {index}" for index in range(31)]),
    "11 photos": build_create("recipes", photo_urls=[f"/media/{uuid4()}" for _ in range(11)]),
    "file path as a photo": build_create("recipes", photo_urls=["file:///photo.jpg"]),
    "0 servings": build_create("recipes", base_servings=0),
    "servings as text": build_create("recipes", base_servings="2"),
    "unknown field": build_create("recipes", rating=5),
    "3,000 unknown fields": build_create("recipes", **{f"a{index}": 0 for index in range(3000)}),
    "infinite quantity": build_create("shopping_items", quantity=float("inf")),
    "400-digit quantity": build_create("shopping_items", quantity=10**400),
    "30 February": build_create("meal_records", date="2026-02-30"),
    "timestamp as a date": build_create("meal_records", date="2026-03-10T00:00:00Z"),
    "creation in year 1": build_create("events", created_at="0001-01-01T00:00:00+09:00"),
    "malformed record id": build_create("recipes", "not-a-uuid\ud83c"),
    "upper-case record id": build_create("recipes", "AAAAAAAA-0000-4000-8000-000000000000"),
    "favourite with a random id": build_create("favorites", recipe_id=uuid4()),
}


@pytest.mark.parametrize("name", INVALID_CHANGES)
async def test_an_invalid_change_is_rejected_without_blocking_the_others(alice, name):
    changes = [build_create("recipes"), INVALID_CHANGES[name], build_create("events")]

    response = await alice.client.post(
        "/sync/push",
        content=json.dumps({"changes": changes}),
        headers={"Content-Type": "application/json"},
    )

    assert get_outcomes(response.json()["results"]) == ["applied", "invalid_record", "applied"]


async def test_a_rejection_names_the_field_and_its_limit(alice):
    (result,) = await alice.push(build_create("recipes", note="a" * 4001))

    assert result["message"] == "note: String should have at most 4000 characters"


async def test_an_unknown_collection_is_rejected(alice):
    results = await alice.push(build_change("users", alice.id, {"email": "x@example.com"}))

    assert get_outcomes(results) == ["unknown_collection"]


async def test_a_favourite_cannot_move_to_another_recipe(alice):
    recipe_id = uuid4()
    favorite = await alice.create("favorites", recipe_id=recipe_id)

    results = await alice.push(build_update("favorites", favorite, recipe_id=uuid4()))

    assert favorite["id"] == str(uuid5(alice.id, str(recipe_id)))
    assert get_outcomes(results) == ["invalid_record"]


async def test_a_repeated_change_is_not_applied_again(alice):
    recipe = await alice.create("recipes")
    first_rename = build_update("recipes", recipe, title="First")
    await alice.apply(first_rename)
    latest = await alice.update("recipes", recipe, title="Second")
    await alice.pull()

    assert await alice.apply(first_rename) == latest
    assert await alice.pull() == {}


async def test_a_repeated_rejection_stays_rejected(alice):
    record_id = uuid4()
    early_rename = build_change("recipes", record_id, {"title": "Early"})
    first_results = await alice.push(early_rename)
    await alice.apply(build_create("recipes", record_id))

    assert await alice.push(early_rename) == first_results


async def test_change_ids_are_scoped_to_their_user(alice, bob):
    change = build_create("recipes")
    await alice.apply(change)

    record = await bob.apply({**build_create("recipes"), "changeId": change["changeId"]})

    assert record["ownerId"] == str(bob.id)


async def test_more_than_500_changes_are_refused(alice):
    changes = [build_change("recipes", uuid4(), {}) for _ in range(501)]

    response = await alice.client.post("/sync/push", json={"changes": changes})

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]


async def test_the_statement_count_does_not_grow_with_the_batch(alice, context):
    statements = []
    event.listen(context.engine.sync_engine, "before_execute", lambda *_: statements.append(1))
    await alice.push(build_create("recipes"))
    single_change_count = len(statements)
    statements.clear()

    await alice.push(*(build_create("recipes") for _ in range(500)))

    assert len(statements) == single_change_count <= 8
