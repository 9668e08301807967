from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from okawari.chat.queries import get_message_page
from okawari.chat.schemas import MAX_SEQUENCE, MessagePage, ReadMark
from okawari.chat.service import mark_read
from okawari.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/groups/{group_id}", tags=["chat"])


@router.get("/messages")
async def list_messages(
    group_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    before: Annotated[int | None, Query(ge=1, le=MAX_SEQUENCE)] = None,
) -> MessagePage:
    """Messages are sent with the socket event `chat:send`."""
    return await get_message_page(session, group_id, user.id, before)


@router.put("/read-mark", status_code=204)
async def set_read_mark(
    group_id: UUID, body: ReadMark, user: CurrentUser, session: DatabaseSession
) -> None:
    await mark_read(session, group_id, user.id, body.sequence)
