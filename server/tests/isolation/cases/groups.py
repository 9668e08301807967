from functools import partial

from tests.isolation.scenario import NON_OWNERS, IsolationCase, is_granted
from tests.support.groups import build_message, end_membership, request_dish


async def prepare_request(method, path, household, body=None):
    async def attempt(user):
        url = f"/groups/{household.group_id}{path}"
        return is_granted(await user.client.request(method, url, json=body))

    return attempt


def build_route_case(operation, method, path, body=None, **roles):
    prepare = partial(prepare_request, method, path, body=body)
    return IsolationCase(operation, "group", prepare, **roles)


async def prepare_group_list(household):
    async def attempt(user):
        return str(household.group_id) in (await user.client.get("/groups")).text

    return attempt


async def prepare_removal(household):
    async def attempt(user):
        # Naming oneself would be leaving, which every member may do.
        target = household.owner if user is household.member else household.member
        return is_granted(await end_membership(user, household.group_id, target))

    return attempt


async def prepare_leaving(household):
    async def attempt(user):
        return is_granted(await end_membership(user, household.group_id, user))

    return attempt


async def prepare_withdrawal(household):
    request = (await request_dish(household.member, household.group_id)).json()
    return await prepare_request("DELETE", f"/requests/{request['id']}", household)


async def prepare_recent_meals(household):
    meal = await household.owner.create("meal_records", group_ids=[household.group_id])

    async def attempt(user):
        return meal["id"] in (await user.client.get("/feed/recent")).text

    return attempt


async def prepare_event_meals(household):
    event = await household.owner.create("events", group_ids=[household.group_id])

    async def attempt(user):
        return is_granted(await user.client.get(f"/events/{event['id']}/meals"))

    return attempt


async def prepare_socket_event(event, household):
    """The sockets connect, and join, while the former member is still in the group."""
    sockets = {}
    for user in (household.member, household.former_member, household.stranger):
        sockets[user.id] = await household.connect_socket(user)
        await sockets[user.id].call("group:join", {"groupId": str(household.group_id)})

    async def attempt(user):
        return (await sockets[user.id].call(event, build_message(household.group_id)))["ok"]

    return attempt


OWNER_ONLY = {"denied_roles": NON_OWNERS, "allowed_role": "owner"}

CASES = [
    IsolationCase("listGroups", "group", prepare_group_list),
    build_route_case("renameGroup", "PATCH", "", {"name": "Renamed"}, **OWNER_ONLY),
    build_route_case("renewInviteCode", "POST", "/invite-code", **OWNER_ONLY),
    IsolationCase("endMembership", "another member", prepare_removal, **OWNER_ONLY),
    IsolationCase("endMembership", "own membership", prepare_leaving),
    build_route_case("getFeedPage", "GET", "/feed"),
    IsolationCase("listRecentMeals", "shared meal", prepare_recent_meals),
    IsolationCase("listEventMeals", "shared event", prepare_event_meals),
    build_route_case("listDishRequests", "GET", "/requests"),
    build_route_case("createDishRequest", "POST", "/requests", {"dishName": "Gyoza"}),
    IsolationCase(
        "withdrawDishRequest",
        "a member's request",
        prepare_withdrawal,
        denied_roles=("stranger", "former_member", "owner"),
    ),
    build_route_case("listMessages", "GET", "/messages"),
    build_route_case("setReadMark", "PUT", "/read-mark", {"sequence": 0}),
    *(
        IsolationCase(event, "group", partial(prepare_socket_event, event), uses_sockets=True)
        for event in ("group:join", "chat:send")
    ),
]
# Knowing a current invite code is the permission for the two invite operations.
UNSCOPED_OPERATIONS = ["createGroup", "previewInvite", "acceptInvite"]
PUBLIC_OPERATIONS = ["getGoogleClientIds", "createGoogleNonce", "exchangeGoogleIdToken"]
