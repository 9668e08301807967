from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from okawari.realtime.schemas import GroupPayload
from okawari.schemas import Schema, StorableText

CHAT_MESSAGE_EVENT = "chat:message"
MAX_MESSAGE_LENGTH = 1000
MAX_SEQUENCE = 2**53

MessageText = Annotated[
    StorableText,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
]


class MessageInput(GroupPayload):
    idempotency_key: UUID
    text: MessageText


class MessageDetail(Schema):
    id: UUID
    group_id: UUID
    user_id: UUID
    author_name: str
    sequence: int
    text: str
    created_at: datetime


class ChatPosition(Schema):
    latest_sequence: int = Field(description="Includes messages that the user is not shown")


class MessagePage(ChatPosition):
    items: list[MessageDetail] = Field(description="Newest first")
    next_before: int | None


class ReadMark(Schema):
    sequence: int = Field(ge=0, le=MAX_SEQUENCE, strict=True)
