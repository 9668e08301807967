from functools import partial

import pytest
from sqlalchemy.exc import DBAPIError

from dev.databases import connect_database
from dev.settings import SERVER_DIRECTORY
from okawari.records.schemas import RecipeFields
from tests.support.community import get_page, list_titles, publish
from tests.support.documented_sql import read_documented_sql

read_sql = partial(read_documented_sql, "community.md")


@pytest.fixture
def load_starter_recipes(settings):
    def load():
        with connect_database(settings.database_url) as connection:
            connection.execute((SERVER_DIRECTORY / "starter_recipes.sql").read_bytes())

    return load


async def test_the_documented_insert_is_searchable_at_once(alice, execute_sql):
    await execute_sql(read_sql("Publish an official recipe"))

    assert await list_titles(alice, query="sourdough", official=True) == ["Garlic toast"]


async def test_the_documented_update_withdraws_a_recipe(alice, execute_sql):
    await execute_sql(read_sql("Publish an official recipe"))
    (item,) = (await get_page(alice))["items"]

    await execute_sql(read_sql("Withdraw an official recipe"), id=item["id"])

    assert await list_titles(alice) == []


async def test_the_documented_update_makes_a_recipe_official(alice, execute_sql):
    recipe = await publish(alice, "Stew")

    await execute_sql(read_sql("Make a published recipe official"), id=recipe["id"])

    assert await list_titles(alice, official=True) == ["Stew"]


async def insert_official_recipe(execute_sql, ingredients="[]", servings=2):
    ((recipe_id,),) = await execute_sql(
        "INSERT INTO recipes (title, is_official, ingredients, base_servings)"
        " VALUES ('Toast', true, CAST(:ingredients AS jsonb), :servings) RETURNING id",
        ingredients=ingredients,
        servings=servings,
    )
    return recipe_id


async def test_an_ingredient_needs_only_a_name(alice, execute_sql):
    recipe_id = await insert_official_recipe(execute_sql, '[{"name": "Salt"}]')

    body = (await alice.client.get(f"/recipes/{recipe_id}")).json()

    assert [(row["name"], row["quantity"]) for row in body["ingredients"]] == [("Salt", None)]


@pytest.mark.parametrize(
    "values",
    [
        {"ingredients": '["Salt"]'},
        {"ingredients": '[{"quantity": 1}]'},
        {"ingredients": '[{"name": "Salt", "quantity": "some"}]'},
        {"servings": 0},
    ],
    ids=str,
)
async def test_an_invalid_insert_is_refused(execute_sql, values):
    with pytest.raises(DBAPIError):
        await insert_official_recipe(execute_sql, **values)


async def test_loading_the_starter_recipes_twice_gives_16_english_and_8_japanese(
    load_starter_recipes, execute_sql
):
    load_starter_recipes()
    load_starter_recipes()

    titles = [title for (title,) in await execute_sql("SELECT title FROM recipes")]
    assert (len(titles), sum(title.isascii() for title in titles)) == (24, 16)


async def test_each_starter_recipe_is_within_the_limits_of_an_arrangement(
    load_starter_recipes, execute_sql
):
    load_starter_recipes()

    recipes = [RecipeFields.model_validate(row) for row in await execute_sql("TABLE recipes")]

    assert all(recipe.ingredients and recipe.steps for recipe in recipes)
