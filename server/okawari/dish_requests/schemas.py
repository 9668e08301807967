from datetime import datetime
from uuid import UUID

from pydantic import Field

from okawari.groups.schemas import SingleLineText
from okawari.records.schemas import MAX_TITLE_LENGTH
from okawari.schemas import Schema

REQUEST_NEW_EVENT = "request:new"
REQUEST_WITHDRAWN_EVENT = "request:withdrawn"


class DishRequestInput(Schema):
    dish_name: SingleLineText = Field(max_length=MAX_TITLE_LENGTH)


class DishRequestDetail(Schema):
    id: UUID
    group_id: UUID
    user_id: UUID
    dish_name: str
    normalized_name: str
    created_at: datetime
