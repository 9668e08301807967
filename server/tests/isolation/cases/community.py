from functools import partial

from tests.isolation.scenario import NON_OWNERS, IsolationCase, is_granted
from tests.support.community import publish
from tests.support.reports import send_message, send_report

PUBLIC_OPERATIONS = ["getSupportLinks"]
UNSCOPED_OPERATIONS = [
    "listCommunityRecipes",
    "listBlockedUsers",
    "unblockUser",
    "acceptCommunityRules",
]


async def create_recipe(visibility, household):
    sharing = {"visibility": visibility, "group_ids": [household.group_id]}
    return (await household.owner.create("recipes", **sharing))["id"]


async def create_published_recipe(household):
    return (await publish(household.owner))["id"]


async def create_meal(household):
    return (await household.owner.create("meal_records", group_ids=[household.group_id]))["id"]


async def create_message(household):
    return await send_message(await household.connect_socket(household.owner), household.group_id)


async def get_owner_id(household):
    return household.owner.id


async def get_recipe(user, recipe_id):
    return is_granted(await user.client.get(f"/recipes/{recipe_id}"))


async def look_up_recipe(user, recipe_id):
    return (await user.client.post("/recipes/lookup", json={"ids": [recipe_id]})).json() != []


async def list_arrangements(user, recipe_id):
    return is_granted(await user.client.get(f"/recipes/{recipe_id}/arrangements"))


async def report_target(target_type, user, target_id):
    return is_granted(await send_report(user, target_type, target_id))


async def block_user(user, user_id):
    return is_granted(await user.client.put(f"/blocks/{user_id}"))


def build_case(operation, resource, create_resource, access_resource, **options):
    async def prepare(household):
        resource_id = await create_resource(household)
        return lambda user: access_resource(user, resource_id)

    return IsolationCase(operation, resource, prepare, **options)


OWNER_ONLY = {"denied_roles": NON_OWNERS, "allowed_role": "owner"}
RECIPE_READERS = {
    "getRecipe": get_recipe,
    "lookUpRecipes": look_up_recipe,
    "createReport": partial(report_target, "recipe"),
}

CASES = [
    *(
        build_case(
            operation, f"{visibility} recipe", partial(create_recipe, visibility), read, **options
        )
        for operation, read in RECIPE_READERS.items()
        for visibility, options in (("group", {}), ("private", OWNER_ONLY))
    ),
    build_case(
        "listArrangements", "recipe", create_published_recipe, list_arrangements, **OWNER_ONLY
    ),
    build_case("createReport", "meal", create_meal, partial(report_target, "meal")),
    build_case(
        "createReport",
        "message",
        create_message,
        partial(report_target, "message"),
        uses_sockets=True,
    ),
    build_case("createReport", "user", get_owner_id, partial(report_target, "user")),
    build_case("blockUser", "user", get_owner_id, block_user),
]
