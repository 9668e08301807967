from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.records import build_change, build_ingredient, build_update
from okawari.sync.changes import merge_list

FIRST_PHOTO, SECOND_PHOTO = f"/media/{uuid4()}", f"/media/{uuid4()}"
item_lists = st.lists(st.sampled_from("abcdef"), unique=True)


async def pull_conflict_copies(user, original):
    return [record for record in (await user.pull()).values() if record["id"] != original["id"]]


async def test_a_title_edit_and_a_stale_photo_addition_both_survive(alice):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, title="Renamed")

    merged = await alice.update("recipes", stale, photo_urls=[FIRST_PHOTO])

    assert (merged["title"], merged["photoUrls"]) == ("Renamed", [FIRST_PHOTO])


async def test_the_last_change_to_arrive_wins_whatever_the_device_clocks_say(alice):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, title="First", updated_at="2999-01-01T00:00:00Z")

    merged = await alice.update("recipes", stale, title="Last", updated_at="2001-01-01T00:00:00Z")

    assert merged["title"] == "Last"


async def test_a_stale_edit_does_not_undo_a_deletion(alice):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, deleted=True)

    assert (await alice.update("recipes", stale, title="Renamed"))["deleted"]


@pytest.mark.parametrize(
    ("collection", "field"),
    [
        ("recipes", "photoUrls"),
        ("recipes", "audioUrls"),
        ("recipes", "tags"),
        ("meal_records", "photoUrls"),
        ("events", "scenePhotoUrls"),
    ],
)
async def test_two_devices_that_each_add_an_item_keep_both(alice, collection, field):
    record_id = (await alice.create(collection))["id"]
    await alice.apply(build_change(collection, record_id, {field: [FIRST_PHOTO]}, {field: []}))

    merged = await alice.apply(
        build_change(collection, record_id, {field: [SECOND_PHOTO]}, {field: []})
    )

    assert set(merged[field]) == {FIRST_PHOTO, SECOND_PHOTO}


@pytest.mark.parametrize("collection", ["recipes", "meal_records", "events"])
async def test_a_stale_device_cannot_share_a_record_again(alice, create_group, collection):
    family_id, friends_id = await create_group(alice), await create_group(alice)
    stale = await alice.create(collection, group_ids=[family_id])
    await alice.update(collection, stale, group_ids=[])

    merged = await alice.update(collection, stale, group_ids=[family_id, friends_id])

    assert merged["groupIds"] == [str(friends_id)]


@pytest.mark.parametrize(("changed", "base"), [("tag", []), ([["tag"]], []), (["tag"], None)])
async def test_a_merged_list_of_the_wrong_type_is_rejected(alice, changed, base):
    recipe = await alice.create("recipes")

    (result,) = await alice.push(
        build_change("recipes", recipe["id"], {"tags": changed}, {"tags": base})
    )

    assert result["code"] == "invalid_record"


@given(item_lists, item_lists, item_lists)
def test_a_merge_applies_exactly_the_additions_and_removals(current, base, changed):
    expected = (set(current) - (set(base) - set(changed))) | (set(changed) - set(base))

    assert sorted(merge_list(current, base, changed)) == sorted(expected)


@given(item_lists, item_lists)
def test_a_merge_without_a_concurrent_edit_keeps_the_new_order(base, changed):
    assert merge_list(base, base, changed) == changed


@pytest.mark.parametrize(
    ("field", "first_value", "second_value"),
    [
        ("steps", ["Boil"], ["Fry"]),
        ("ingredients", [build_ingredient("miso", 2)], [build_ingredient("tofu", 1)]),
    ],
)
async def test_overwritten_text_is_kept_in_a_copy(alice, field, first_value, second_value):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, **{field: first_value})

    winner = await alice.update("recipes", stale, **{field: second_value})

    (copy,) = await pull_conflict_copies(alice, stale)
    assert (winner[field], copy[field]) == (second_value, first_value)


async def test_the_copy_is_a_private_draft(alice, create_group):
    group_id = await create_group(alice)
    stale = await alice.create("recipes", visibility="community", group_ids=[group_id])
    await alice.update("recipes", stale, steps=["Boil"])

    await alice.update("recipes", stale, steps=["Fry"])

    (copy,) = await pull_conflict_copies(alice, stale)
    assert (copy["isDraft"], copy["visibility"], copy["groupIds"]) == (True, "private", [])


async def test_an_edit_of_the_current_text_makes_no_copy(alice):
    ingredients = [build_ingredient(" flour ", 200), build_ingredient("milk", 1 / 3)]
    recipe = await alice.create("recipes", ingredients=ingredients)

    await alice.apply(
        build_change("recipes", recipe["id"], {"ingredients": []}, {"ingredients": ingredients})
    )

    assert await pull_conflict_copies(alice, recipe) == []


async def test_the_same_edit_from_two_devices_makes_no_copy(alice):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, steps=["Boil"])

    await alice.update("recipes", stale, steps=["Boil"])

    assert await pull_conflict_copies(alice, stale) == []


async def test_a_rejected_change_makes_no_copy(alice):
    stale = await alice.create("recipes")
    await alice.update("recipes", stale, steps=["Boil"])

    await alice.push(build_update("recipes", stale, steps=["Fry"], title=""))

    assert await pull_conflict_copies(alice, stale) == []
