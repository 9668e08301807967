from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.context import emit_after_commit
from okawari.dish_requests.models import DishRequest
from okawari.groups.access import lock_group
from okawari.groups.errors import GroupFullError, MemberNotFoundError, TooManyGroupsError
from okawari.groups.invite_codes import issue_invite_code
from okawari.groups.queries import get_invited_group
from okawari.groups.schemas import GROUP_UPDATE_EVENT
from okawari.memberships.models import Group
from okawari.memberships.service import add_member, remove_member
from okawari.realtime.schemas import GroupPayload
from okawari.sync.locks import UserLock, lock_related_users

MAX_MEMBER_COUNT = 50
MAX_GROUP_COUNT = 20


def emit_group_update(session: AsyncSession, group_id: UUID, user_ids: Iterable[UUID]) -> None:
    emit_after_commit(session, GROUP_UPDATE_EVENT, GroupPayload(group_id=group_id), user_ids)


def check_group_count(lock: UserLock, user_id: UUID) -> None:
    if len(lock.get_group_ids(user_id)) >= MAX_GROUP_COUNT:
        raise TooManyGroupsError(f"A user can be in at most {MAX_GROUP_COUNT} groups")


async def create_group(session: AsyncSession, user_id: UUID, name: str) -> UUID:
    lock = await lock_related_users(session, user_id)
    check_group_count(lock, user_id)
    group = Group(name=name, owner_id=user_id)
    issue_invite_code(group)
    session.add(group)
    await session.flush()
    await add_member(session, lock, group.id, user_id)
    emit_group_update(session, group.id, [user_id])
    return group.id


async def join_group(session: AsyncSession, user_id: UUID, code: str) -> UUID:
    """Joining a group that the user is already in changes nothing."""
    group_id = (await get_invited_group(session, code)).id
    lock = await lock_related_users(session, user_id, group_ids=[group_id])
    # The code may have been replaced during the wait for the lock.
    group = await get_invited_group(session, code, locks_row=True)
    member_ids = lock.get_member_ids([group_id])
    if user_id in member_ids:
        return group_id
    if len(member_ids) >= MAX_MEMBER_COUNT:
        raise GroupFullError(f"A group can have at most {MAX_MEMBER_COUNT} members")
    check_group_count(lock, user_id)
    membership = await add_member(session, lock, group_id, user_id)
    membership.last_read_sequence = group.last_message_sequence
    emit_group_update(session, group_id, [*member_ids, user_id])
    return group_id


async def rename_group(session: AsyncSession, group_id: UUID, user_id: UUID, name: str) -> None:
    locked = await lock_group(session, group_id, user_id)
    locked.require_owner(user_id)
    locked.group.name = name
    emit_group_update(session, group_id, locked.member_ids)


async def renew_invite_code(session: AsyncSession, group_id: UUID, user_id: UUID) -> None:
    locked = await lock_group(session, group_id, user_id)
    locked.require_owner(user_id)
    issue_invite_code(locked.group)
    emit_group_update(session, group_id, locked.member_ids)


async def leave_group(session: AsyncSession, lock: UserLock, group_id: UUID, user_id: UUID) -> None:
    """Pass ownership to the longest-standing member, or delete the group if none is left."""
    locked = await lock_group(session, group_id, user_id)
    await remove_member(session, lock, group_id, user_id)
    await session.execute(
        delete(DishRequest).where(DishRequest.group_id == group_id, DishRequest.user_id == user_id)
    )
    remaining_ids = [member_id for member_id in locked.member_ids if member_id != user_id]
    if not remaining_ids:
        await session.delete(locked.group)
    elif locked.group.owner_id == user_id:
        locked.group.owner_id = remaining_ids[0]
    await session.flush()
    emit_group_update(session, group_id, locked.member_ids)


async def end_membership(
    session: AsyncSession, group_id: UUID, user_id: UUID, member_id: UUID
) -> None:
    """Leave the group when `member_id` is the user; otherwise remove that member as the owner."""
    lock = await lock_related_users(session, user_id, other_user_ids=[member_id])
    if member_id != user_id:
        locked = await lock_group(session, group_id, user_id)
        locked.require_owner(user_id)
        if member_id not in locked.member_ids:
            raise MemberNotFoundError(f"User {member_id} is not a member of group {group_id}")
        # The removed member knows the current code.
        issue_invite_code(locked.group)
        await session.flush()
    await leave_group(session, lock, group_id, member_id)
