from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from okawari.schemas import Schema, StorableText

GROUP_UPDATE_EVENT = "group:update"
MAX_GROUP_NAME_LENGTH = 40

SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, pattern=r"^[^\x00-\x1f\x7f]*$")
]


class GroupInput(Schema):
    name: SingleLineText = Field(max_length=MAX_GROUP_NAME_LENGTH)


class GroupMember(Schema):
    id: UUID
    display_name: str
    joined_at: datetime


class GroupDetail(Schema):
    id: UUID
    name: str
    owner_id: UUID
    members: list[GroupMember] = Field(description="Longest-standing first")
    invite_code: str
    invite_expires_at: datetime
    last_read_sequence: int
    unread_message_count: int = Field(description="Counted up to 100")


class InviteInput(Schema):
    code: StorableText = Field(max_length=64)


class InvitePreview(Schema):
    name: str
    owner_name: str
    member_count: int
    joined_group_id: UUID | None = Field(description="Set when the user is already a member")
