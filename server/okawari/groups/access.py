"""Membership checks. To anybody but a member, a group does not exist."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.groups.errors import GroupNotFoundError, OwnerRequiredError
from okawari.memberships.models import Group, Membership
from okawari.records.visibility import select_group_ids

SELECT_MEMBERS_GROUP = select(Group).where(
    Group.id == bindparam("group_id"), Group.id.in_(select_group_ids(bindparam("user_id")))
)


@dataclass(frozen=True)
class LockedGroup:
    group: Group
    member_ids: list[UUID]
    """Longest-standing first."""

    def require_owner(self, user_id: UUID) -> None:
        if self.group.owner_id != user_id:
            raise OwnerRequiredError(f"Only the owner of group {self.group.id} may do this")


async def get_group(session: AsyncSession, group_id: UUID, user_id: UUID) -> Group:
    group = await session.scalar(SELECT_MEMBERS_GROUP, {"group_id": group_id, "user_id": user_id})
    if group is None:
        raise GroupNotFoundError(f"The user is not a member of group {group_id}")
    return group


async def lock_group(session: AsyncSession, group_id: UUID, user_id: UUID) -> LockedGroup:
    """Lock the group's row for a member, so that no write races with a change of membership.

    A transaction that also calls `lock_related_users` must call that first.
    """
    group = await session.scalar(
        SELECT_MEMBERS_GROUP.with_for_update(key_share=True),
        {"group_id": group_id, "user_id": user_id},
        execution_options={"populate_existing": True},
    )
    # A statement of its own sees a removal that was committed during the wait for the lock.
    member_ids = list(
        await session.scalars(
            select(Membership.user_id)
            .where(Membership.group_id == group_id)
            .order_by(Membership.joined_at, Membership.user_id)
        )
    )
    if group is None or user_id not in member_ids:
        raise GroupNotFoundError(f"The user is not a member of group {group_id}")
    return LockedGroup(group, member_ids)
