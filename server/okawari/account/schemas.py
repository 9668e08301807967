from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from okawari.schemas import Schema

MAX_DISPLAY_NAME_LENGTH = 40

DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_DISPLAY_NAME_LENGTH,
        pattern=r"^[^\x00-\x1f\x7f]*$",
    ),
]


class Account(Schema):
    id: UUID
    email: str
    display_name: str
    created_at: datetime
    imports_used_this_month: int
    imports_month: str | None
    rules_accepted_at: datetime | None


class AccountUpdate(Schema):
    display_name: DisplayName
