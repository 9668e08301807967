from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from okawari.schemas import Schema, StorableText

MAX_COMMENT_LENGTH = 1000

ReportTargetType = Literal["recipe", "meal", "message", "user"]


class ReportRequest(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: Literal["spam", "abuse", "dangerous", "copyright", "other"]
    comment: Annotated[StorableText, Field(max_length=MAX_COMMENT_LENGTH)]


class ReportReceipt(Schema):
    author_id: UUID | None = Field(description="Whom the reporter can block, if anybody")


class BlockedUser(Schema):
    id: UUID
    display_name: str


class SupportLinks(Schema):
    contact_email: str | None
    privacy_policy_url: str | None
