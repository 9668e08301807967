from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.errors import UnauthenticatedError

RELATED_MEMBERSHIPS = """
    SELECT group_id, user_id FROM memberships
    WHERE group_id = ANY(
        CAST(:group_ids AS uuid[])
        || ARRAY(SELECT group_id FROM memberships WHERE user_id = ANY(CAST(:user_ids AS uuid[])))
    )
"""
SELECT_RELATED_MEMBERSHIPS = text(RELATED_MEMBERSHIPS)
LOCK_RELATED_USERS = text(f"""
    SELECT id FROM users
    WHERE id = ANY(
        CAST(:user_ids AS uuid[]) || ARRAY(SELECT user_id FROM ({RELATED_MEMBERSHIPS}) AS related)
    )
    ORDER BY id
    FOR NO KEY UPDATE
""")


@dataclass(frozen=True)
class UserLock:
    """Proof that the transaction holds the lock, with the memberships that it keeps stable."""

    member_ids_by_group: dict[UUID, set[UUID]]

    def get_member_ids(self, group_ids: Iterable[UUID]) -> set[UUID]:
        return {
            member_id
            for group_id in group_ids
            for member_id in self.member_ids_by_group.get(group_id, ())
        }

    def get_group_ids(self, user_id: UUID) -> set[UUID]:
        return {
            group_id
            for group_id, member_ids in self.member_ids_by_group.items()
            if user_id in member_ids
        }


async def lock_related_users(
    session: AsyncSession,
    acting_user_id: UUID,
    *,
    other_user_ids: Collection[UUID] = (),
    group_ids: Collection[UUID] = (),
) -> UserLock:
    """Lock the given users, everybody who shares a group with them, and the members of `group_ids`.

    Every transaction that writes a synced record or a membership calls this before its first
    write and before it checks a permission. Version order then equals commit order. A restart
    rolls the transaction back, which expires the ORM objects that it has loaded.
    """
    parameters = {"user_ids": [acting_user_id, *other_user_ids], "group_ids": list(group_ids)}
    while True:
        locked_ids = set(await session.scalars(LOCK_RELATED_USERS, parameters))
        if acting_user_id not in locked_ids:
            raise UnauthenticatedError("The account is deleted")
        memberships = (await session.execute(SELECT_RELATED_MEMBERSHIPS, parameters)).all()
        if all(user_id in locked_ids for _, user_id in memberships):
            break
        # Somebody joined during the wait. Locking only them would break the id order.
        await session.rollback()
    member_ids_by_group = defaultdict(set)
    for group_id, user_id in memberships:
        member_ids_by_group[group_id].add(user_id)
    return UserLock(dict(member_ids_by_group))
