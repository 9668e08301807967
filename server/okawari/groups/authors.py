from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.records.visibility import UserId
from okawari.safety.blocks import is_blocked_by
from okawari.safety.models import Block


def is_author_shown_to(viewer_id: UserId) -> ColumnElement[bool]:
    """The `User` of the enclosing query is neither suspended nor blocked by the viewer."""
    return and_(User.suspended_at.is_(None), ~is_blocked_by(viewer_id, User.id))


async def list_recipient_ids(
    session: AsyncSession, author_id: UUID, member_ids: list[UUID]
) -> set[UUID]:
    """List the members who have not blocked the author."""
    blocker_ids = await session.scalars(
        select(Block.blocker_id).where(Block.blocked_id == author_id)
    )
    return set(member_ids).difference(blocker_ids)
