from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from tests.support.sockets import TestSocket
from tests.support.users import TestUser

OUTSIDERS = ("stranger", "former_member")
NON_OWNERS = (*OUTSIDERS, "member")

# Tries one operation as the given user, and tells whether it read or changed the resource.
Attempt = Callable[[TestUser], Awaitable[bool]]


@dataclass(frozen=True)
class Household:
    """`former_member` is still in the group during `prepare`, and is removed right after it."""

    group_id: UUID
    owner: TestUser
    member: TestUser
    former_member: TestUser
    stranger: TestUser
    connect_socket: Callable[[TestUser], Awaitable[TestSocket]] | None


@dataclass(frozen=True)
class IsolationCase:
    operation: str
    """The OpenAPI operation id or the socket event."""
    resource: str
    prepare: Callable[[Household], Awaitable[Attempt]]
    """Creates the resource."""
    denied_roles: tuple[str, ...] = OUTSIDERS
    allowed_role: str = "member"
    """Attempts last and must succeed, which proves that the attempt itself works."""
    uses_sockets: bool = False


def is_granted(response):
    assert response.is_success or response.status_code in (403, 404, 409), response.text
    return response.is_success
