from dev.records import build_create
from okawari.sync.schemas import PullResponse


async def pull_page(user, **body):
    return (await user.client.post("/sync/pull", json=body)).json()


async def test_an_empty_page_keeps_the_cursor(alice):
    assert await pull_page(alice, cursor=7) == {"entries": [], "cursor": 7, "hasMore": False}


async def test_the_response_matches_its_schema(alice):
    await alice.create("recipes")

    page = PullResponse.model_validate(await pull_page(alice, cursor=0))

    assert [entry.collection for entry in page.entries] == ["recipes"]


async def test_a_page_boundary_inside_one_push_skips_nothing(alice):
    changes = [build_create("recipes") for _ in range(3)]
    await alice.push(*changes)

    first = await pull_page(alice, cursor=0, limit=2)
    second = await pull_page(alice, cursor=first["cursor"], limit=2)

    pulled_ids = [entry["recordId"] for entry in first["entries"] + second["entries"]]
    assert sorted(pulled_ids) == sorted(change["recordId"] for change in changes)
    assert (first["hasMore"], second["hasMore"]) == (True, False)


async def test_a_page_ends_at_the_size_limit(alice, monkeypatch):
    monkeypatch.setattr("okawari.sync.pull.MAX_PAGE_BYTES", 3000)
    await alice.push(*(build_create("recipes", note="a" * 4000) for _ in range(2)))

    page = await pull_page(alice, cursor=0)

    assert (len(page["entries"]), page["hasMore"]) == (1, True)
    assert len(await alice.pull()) == 2


async def test_only_records_changed_since_the_cursor_are_returned(alice):
    await alice.create("events")
    recipe = await alice.create("recipes")
    await alice.pull()

    updated = await alice.update("recipes", recipe, title="Renamed")

    assert await alice.pull() == {recipe["id"]: updated}


async def test_a_second_device_pulls_the_tombstone(alice, create_user):
    tablet = await create_user("Alice")
    meal = await alice.create("meal_records")

    await alice.update("meal_records", meal, deleted=True)

    assert (await tablet.pull())[meal["id"]]["deleted"]
