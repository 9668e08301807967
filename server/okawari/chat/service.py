from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.auth.sessions import AuthenticatedUser
from okawari.chat.models import ChatMessage
from okawari.chat.schemas import CHAT_MESSAGE_EVENT, MessageDetail, MessageInput
from okawari.context import emit_after_commit
from okawari.groups.access import get_group, lock_group
from okawari.groups.authors import list_recipient_ids
from okawari.memberships.models import Membership


def to_message_detail(message: ChatMessage, author: AuthenticatedUser) -> MessageDetail:
    return MessageDetail(
        id=message.id,
        group_id=message.group_id,
        user_id=message.user_id,
        author_name=author.display_name,
        sequence=message.sequence,
        text=message.text,
        created_at=message.created_at,
    )


async def send_message(
    session: AsyncSession, author: AuthenticatedUser, body: MessageInput
) -> MessageDetail:
    """A repeat of `body.idempotency_key` returns the first message and emits nothing."""
    locked = await lock_group(session, body.group_id, author.id)
    identity = {
        "group_id": body.group_id,
        "user_id": author.id,
        "idempotency_key": body.idempotency_key,
    }
    if sent_message := await session.scalar(select(ChatMessage).filter_by(**identity)):
        return to_message_detail(sent_message, author)
    locked.group.last_message_sequence += 1
    message = ChatMessage(**identity, sequence=locked.group.last_message_sequence, text=body.text)
    session.add(message)
    await session.flush()
    detail = to_message_detail(message, author)
    recipient_ids = await list_recipient_ids(session, author.id, locked.member_ids)
    emit_after_commit(session, CHAT_MESSAGE_EVENT, detail, recipient_ids)
    return detail


async def mark_read(session: AsyncSession, group_id: UUID, user_id: UUID, sequence: int) -> None:
    """The mark never moves backward, nor past the latest message."""
    group = await get_group(session, group_id, user_id)
    read_sequence = min(sequence, group.last_message_sequence)
    await session.execute(
        update(Membership)
        .where(
            Membership.group_id == group_id,
            Membership.user_id == user_id,
            Membership.last_read_sequence < read_sequence,
        )
        .values(last_read_sequence=read_sequence)
    )
