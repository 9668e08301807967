from functools import partial

from dev.records import build_update
from tests.isolation.scenario import NON_OWNERS, IsolationCase

COLLECTION_NAMES = (
    "recipes",
    "meal_records",
    "events",
    "plan_entries",
    "shopping_items",
    "favorites",
)
GROUP_OWNED_NAMES = ("plan_entries", "shopping_items")


async def create_personal(household, collection):
    return await household.owner.create(collection)


async def create_shared(household, collection):
    if collection in GROUP_OWNED_NAMES:
        return await household.owner.create(collection, group_id=household.group_id)
    visibility = {"visibility": "group"} if collection == "recipes" else {}
    return await household.owner.create(collection, group_ids=[household.group_id], **visibility)


async def prepare_pull(create_record, collection, household):
    record = await create_record(household, collection)

    async def attempt(user):
        return (await user.pull()).get(record["id"]) is not None

    return attempt


async def prepare_push(create_record, collection, household):
    record = await create_record(household, collection)

    async def attempt(user):
        (result,) = await user.push(build_update(collection, record, deleted=True))
        return result["status"] == "applied"

    return attempt


async def prepare_migrate(create_record, collection, household):
    record = await create_record(household, collection)

    async def attempt(user):
        body = {
            "changes": [build_update(collection, record, deleted=True)],
            "records": [{"collection": collection, "record": {**record, "ownerId": str(user.id)}}],
            "importCount": None,
        }
        response = await user.client.post("/sync/migrate", json=body)
        return response.json()["results"][0]["status"] == "applied"

    return attempt


def build_cases(operation, prepare, names_open_to_members):
    for name in COLLECTION_NAMES:
        personal = partial(prepare, create_personal, name)
        yield IsolationCase(operation, f"personal {name}", personal, NON_OWNERS, "owner")
        shared = partial(prepare, create_shared, name)
        if name in names_open_to_members:
            yield IsolationCase(operation, f"shared {name}", shared)
        elif name != "favorites":
            yield IsolationCase(operation, f"shared {name}", shared, NON_OWNERS, "owner")


CASES = [
    *build_cases("pullRecords", prepare_pull, ("recipes", "events", *GROUP_OWNED_NAMES)),
    *build_cases("pushRecords", prepare_push, GROUP_OWNED_NAMES),
    *build_cases("migrateRecords", prepare_migrate, GROUP_OWNED_NAMES),
]
