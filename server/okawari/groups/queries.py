from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.chat.queries import count_unread_messages
from okawari.groups.errors import InviteNotFoundError
from okawari.groups.invite_codes import normalize_invite_code
from okawari.groups.schemas import GroupDetail, GroupMember, InvitePreview
from okawari.memberships.models import Group, Membership


async def list_group_details(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[GroupDetail]:
    """List the user's groups in the order that they joined them."""
    result = await session.execute(
        select(Group, Membership.last_read_sequence, count_unread_messages(user_id))
        .join(Membership)
        .where(Membership.user_id == user_id, *conditions)
        .order_by(Membership.joined_at)
    )
    rows = result.all()
    members_by_group = await list_members(session, [group.id for group, _, _ in rows])
    return [
        GroupDetail(
            id=group.id,
            name=group.name,
            owner_id=group.owner_id,
            members=members_by_group[group.id],
            invite_code=group.invite_code,
            invite_expires_at=group.invite_expires_at,
            last_read_sequence=last_read_sequence,
            unread_message_count=unread_message_count,
        )
        for group, last_read_sequence, unread_message_count in rows
    ]


async def get_group_detail(session: AsyncSession, group_id: UUID, user_id: UUID) -> GroupDetail:
    """The caller has checked that the user is a member."""
    [detail] = await list_group_details(session, user_id, Group.id == group_id)
    return detail


async def list_members(
    session: AsyncSession, group_ids: list[UUID]
) -> dict[UUID, list[GroupMember]]:
    rows = await session.execute(
        select(Membership.group_id, User.id, User.display_name, Membership.joined_at)
        .join(User)
        .where(Membership.group_id.in_(group_ids))
        .order_by(Membership.joined_at, User.id)
    )
    members_by_group = defaultdict(list)
    for row in rows:
        members_by_group[row.group_id].append(GroupMember.model_validate(row))
    return members_by_group


async def get_invited_group(session: AsyncSession, code: str, *, locks_row: bool = False) -> Group:
    statement = select(Group).where(
        Group.invite_code == normalize_invite_code(code), Group.invite_expires_at > func.now()
    )
    if locks_row:
        statement = statement.with_for_update(key_share=True)
    group = await session.scalar(statement, execution_options={"populate_existing": True})
    if group is None:
        raise InviteNotFoundError("code is unknown, expired or replaced")
    return group


async def get_invite_preview(session: AsyncSession, code: str, user_id: UUID) -> InvitePreview:
    group = await get_invited_group(session, code)
    members = (await list_members(session, [group.id]))[group.id]
    names_by_id = {member.id: member.display_name for member in members}
    return InvitePreview(
        name=group.name,
        owner_name=names_by_id.get(group.owner_id, ""),
        member_count=len(members),
        joined_group_id=group.id if user_id in names_by_id else None,
    )
