import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from okawari.schemas import Schema


class SharedMeal(Schema):
    """A meal as the members of `group_id` see it. It does not reveal the author's other groups."""

    id: UUID
    group_id: UUID
    owner_id: UUID
    author_name: str
    date: dt.date
    created_at: dt.datetime
    kind: Literal["home", "out"]
    title: str
    recipe_id: UUID | None = Field(description="Null unless the viewer may read the recipe")
    photo_urls: list[str]
    note: str
    restaurant_name: str | None


class FeedPage(Schema):
    items: list[SharedMeal]
    next_cursor: str | None
