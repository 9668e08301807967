from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.chat.models import ChatMessage
from okawari.chat.schemas import MessageDetail, MessagePage
from okawari.groups.access import get_group
from okawari.groups.authors import is_author_shown_to
from okawari.memberships.models import Membership
from okawari.records.visibility import select_group_ids

PAGE_SIZE = 40
MAX_UNREAD_COUNT = 100


def select_visible_messages(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(ChatMessage.__table__, User.display_name.label("author_name"))
        .join(User)
        .where(
            ChatMessage.group_id.in_(select_group_ids(viewer_id)),
            ChatMessage.hidden_at.is_(None),
            is_author_shown_to(viewer_id),
        )
    )


def count_unread_messages(viewer_id: UUID) -> ScalarSelect[int]:
    """Count for the `Membership` of the enclosing query, up to MAX_UNREAD_COUNT."""
    unread_messages = (
        select_visible_messages(viewer_id)
        .where(
            ChatMessage.group_id == Membership.group_id,
            ChatMessage.sequence > Membership.last_read_sequence,
            ChatMessage.user_id != viewer_id,
        )
        .correlate(Membership)
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return select(func.count()).select_from(unread_messages).scalar_subquery()


async def get_message_page(
    session: AsyncSession, group_id: UUID, viewer_id: UUID, before: int | None
) -> MessagePage:
    group = await get_group(session, group_id, viewer_id)
    # The first page stops at the sequence that it reports, also if a message has arrived since.
    end_sequence = group.last_message_sequence + 1 if before is None else before
    rows = await session.execute(
        select_visible_messages(viewer_id)
        .where(ChatMessage.group_id == group_id, ChatMessage.sequence < end_sequence)
        .order_by(ChatMessage.sequence.desc())
        .limit(PAGE_SIZE + 1)
    )
    messages = [MessageDetail.model_validate(row) for row in rows]
    return MessagePage(
        items=messages[:PAGE_SIZE],
        next_before=messages[PAGE_SIZE - 1].sequence if len(messages) > PAGE_SIZE else None,
        latest_sequence=group.last_message_sequence,
    )
