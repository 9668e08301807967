"""Each module in cases/ may export three lists, which together must name every operation.

CASES: an IsolationCase for each operation that reaches a resource of a user or a group.
UNSCOPED_OPERATIONS: need sign-in, and reach only the caller's own data or everybody's.
PUBLIC_OPERATIONS: are open to guests.
"""

import re
from importlib import import_module
from pkgutil import iter_modules
from uuid import uuid4

import pytest

from okawari.main import SOCKET_EVENTS
from tests.isolation import cases
from tests.isolation.scenario import Household


def collect_exports(name):
    modules = (import_module(f"{cases.__name__}.{it.name}") for it in iter_modules(cases.__path__))
    return [item for module in modules for item in getattr(module, name, [])]


CASES = collect_exports("CASES")
PUBLIC_OPERATIONS = set(collect_exports("PUBLIC_OPERATIONS"))
UNSCOPED_OPERATIONS = set(collect_exports("UNSCOPED_OPERATIONS"))


def list_operations(app):
    return [
        (operation["operationId"], method, path)
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
    ]


@pytest.fixture
def socket_connector(request, case):
    return request.getfixturevalue("connect_socket") if case.uses_sockets else None


@pytest.fixture
async def household(create_user, create_group, socket_connector):
    owner, member, former_member, stranger = [
        await create_user(name) for name in ("Owner", "Member", "Former", "Stranger")
    ]
    group_id = await create_group(owner, member, former_member)
    await create_group(stranger)
    return Household(group_id, owner, member, former_member, stranger, socket_connector)


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.operation}: {case.resource}")
async def test_only_permitted_users_reach_the_resource(case, household, remove_from_group):
    attempt = await case.prepare(household)
    await remove_from_group(household.group_id, household.former_member)

    roles = [*case.denied_roles, case.allowed_role]
    granted_roles = [role for role in roles if await attempt(getattr(household, role))]

    assert granted_roles == [case.allowed_role]


def test_every_operation_and_socket_event_is_classified(app):
    names = {name for name, _, _ in list_operations(app)} | {event.name for event in SOCKET_EVENTS}
    classified = {case.operation for case in CASES} | PUBLIC_OPERATIONS | UNSCOPED_OPERATIONS

    assert names == classified


async def test_a_guest_reaches_only_public_operations(app, client):
    statuses = {
        name: (await client.request(method, re.sub(r"\{.+?\}", str(uuid4()), path))).status_code
        for name, method, path in list_operations(app)
    }

    assert {name for name, status in statuses.items() if status != 401} == PUBLIC_OPERATIONS
