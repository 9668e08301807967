import pytest

from okawari.community.listings import PAGE_SIZE, RECENT_LISTING_COUNT
from tests.support.community import get_page, list_titles, publish


@pytest.fixture
def insert_official_recipes(execute_sql):
    async def insert(title, count):
        await execute_sql(
            "INSERT INTO recipes (title, is_official)"
            " SELECT :title || number, true FROM generate_series(1, :count) AS number",
            title=title,
            count=count,
        )

    return insert


async def list_all_titles(user, **parameters):
    page = await get_page(user, **parameters)
    titles = [item["title"] for item in page["items"]]
    if page["nextCursor"] is None:
        return titles
    return titles + await list_all_titles(user, **{**parameters, "cursor": page["nextCursor"]})


async def test_a_listing_has_the_author_and_first_photo(alice, bob):
    photo_urls = [await alice.upload(), await alice.upload()]
    recipe = await publish(alice, "Stew", photo_urls=photo_urls)

    page = await get_page(bob)

    assert page["items"] == [
        {
            "id": recipe["id"],
            "title": "Stew",
            "photoUrl": photo_urls[0],
            "isOfficial": False,
            "authorName": "Alice",
        }
    ]


@pytest.mark.parametrize(
    "fields",
    [{"visibility": "private"}, {"visibility": "group"}, {"is_draft": True}, {"deleted": True}],
    ids=str,
)
async def test_an_unpublished_recipe_is_not_listed(alice, bob, fields):
    recipe = await publish(alice)

    await alice.update("recipes", recipe, **fields)

    assert await list_titles(bob) == []


async def test_the_newest_publication_is_first_and_an_edit_keeps_the_order(alice):
    older = await publish(alice, "Older")
    await publish(alice, "Newer")

    await alice.update("recipes", older, title="Older, edited")

    assert await list_titles(alice) == ["Newer", "Older, edited"]


async def test_the_official_filter_omits_member_recipes(alice, insert_official_recipes):
    await publish(alice, "Stew")
    await insert_official_recipes("Official stew ", 1)

    assert await list_titles(alice, official=True) == ["Official stew 1"]


@pytest.mark.parametrize("query", ["", "soup"])
async def test_pages_hold_each_recipe_once(alice, insert_official_recipes, query):
    count = 2 * PAGE_SIZE
    await insert_official_recipes("Soup ", count)

    titles = await list_all_titles(alice, query=query)

    assert titles == [f"Soup {number}" for number in range(count, 0, -1)]


async def test_a_search_reaches_past_the_recent_listings(alice, insert_official_recipes):
    await publish(alice, "豚肉の生姜焼き")
    await insert_official_recipes("", RECENT_LISTING_COUNT)

    assert await list_titles(alice, query="生姜") == ["豚肉の生姜焼き"]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("creme", ["Crème caramel"]),
        ("CRÈME", ["Crème caramel"]),
        ("caramel\u3000 creme", ["Crème caramel"]),
        ("creme 生姜", []),
        ("生姜", ["豚肉の生姜焼き"]),
        ("豚", ["豚肉の生姜焼き"]),
        ("パン", ["メロンパン"]),
        ("ぱん", ["メロンパン"]),
        ("ﾊﾟﾝ", ["メロンパン"]),
        ("%", ["100% rye"]),
        ("_", []),
        ("\\", []),
        ("'; --", []),
    ],
)
async def test_search_matches_normalized_substrings(alice, execute_sql, query, expected_titles):
    titles = ["Crème caramel", "豚肉の生姜焼き", "バンバンジー", "メロンパン", "100% rye"]
    await execute_sql(
        "INSERT INTO recipes (title, is_official) SELECT unnest(CAST(:titles AS text[])), true",
        titles=titles,
    )

    assert await list_titles(alice, query=query) == expected_titles


@pytest.mark.parametrize("query", ["saffron", "weeknight"])
async def test_search_covers_ingredient_names_and_tags(alice, query):
    ingredient = {"name": "Saffron", "unit": "", "note": "", "section": ""}
    ingredients = [{**ingredient, "quantity": None, "quantityMax": None}]
    await publish(alice, "Paella", ingredients=ingredients, tags=["Weeknight"])

    assert await list_titles(alice, query=query) == ["Paella"]


async def test_search_forgets_an_edited_title(alice):
    await alice.update("recipes", await publish(alice, "Goulash"), title="Paprikash")

    assert await list_titles(alice, query="goulash") == []


@pytest.mark.parametrize(
    "parameters",
    [{"query": "a" * 101}, {"query": "\x00"}, {"cursor": 2**63}],
    ids=["long query", "NUL", "large cursor"],
)
async def test_an_invalid_parameter_is_refused(alice, parameters):
    response = await alice.client.get("/community/recipes", params=parameters)

    assert response.status_code == 422


async def test_a_deleted_author_leaves_a_recipe_without_an_author_name(alice, bob):
    await publish(alice, "Stew")

    await alice.client.delete("/account")

    (item,) = (await get_page(bob))["items"]
    assert (item["title"], item["authorName"], item["isOfficial"]) == ("Stew", None, False)
