"""A block hides the blocked user's content from the blocker, and is invisible to anybody else."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.errors import InvalidRequestError, NotFoundError
from okawari.memberships.models import Membership
from okawari.records.models import Recipe
from okawari.records.visibility import UserId, is_published, select_group_ids
from okawari.safety.models import Block, Report
from okawari.safety.schemas import BlockedUser


def is_blocked_by(
    viewer_id: UserId, author_id: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    return exists().where(Block.blocker_id == viewer_id, Block.blocked_id == author_id)


def is_user_known_to(viewer_id: UUID) -> ColumnElement[bool]:
    """The viewer can have seen the user's name. Blocking anybody else would reveal that name."""
    return or_(
        exists().where(
            Membership.user_id == User.id, Membership.group_id.in_(select_group_ids(viewer_id))
        ),
        exists().where(Recipe.owner_id == User.id, is_published()),
        exists().where(Report.reporter_id == viewer_id, Report.author_id == User.id),
    )


async def add_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidRequestError("user_id must differ from the signed-in user's id")
    known_user = select(User.id).where(User.id == blocked_id, is_user_known_to(blocker_id))
    if await session.scalar(known_user) is None:
        raise NotFoundError(f"No visible user has id={blocked_id}")
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def remove_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def get_blocked_users(session: AsyncSession, blocker_id: UUID) -> list[BlockedUser]:
    rows = await session.execute(
        select(User.id, User.display_name)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id)
        .order_by(Block.created_at.desc())
    )
    return [BlockedUser.model_validate(row) for row in rows]
