from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from okawari.records.schemas import Ingredient, RecipeOrigin, RecipeVisibility
from okawari.schemas import Schema, StorableText

MAX_QUERY_LENGTH = 100
MAX_LOOKUP_COUNT = 100
MAX_SEQUENCE_NUMBER = 2**53 - 1


class CommunityFilter(Schema):
    query: Annotated[StorableText, Field(max_length=MAX_QUERY_LENGTH)] = ""
    official: bool = False
    cursor: int = Field(default=MAX_SEQUENCE_NUMBER, ge=0, le=MAX_SEQUENCE_NUMBER)


class ListedRecipe(Schema):
    id: UUID
    title: str
    photo_url: str | None
    is_official: bool
    author_name: str | None = Field(description="Null when official or by a former member")


class CommunityPage(Schema):
    items: list[ListedRecipe]
    next_cursor: int | None


class ArrangementPage(Schema):
    items: list[ListedRecipe]
    total_count: int
    next_offset: int | None


class VisibleRecipe(Schema):
    """A recipe as any viewer may see it, which excludes the owner's audio and groups."""

    id: UUID
    owner_id: UUID | None
    author_name: str | None = Field(description="Null when official or by a former member")
    created_at: datetime
    updated_at: datetime
    title: str
    base_servings: int
    ingredients: list[Ingredient]
    steps: list[str]
    note: str
    tags: list[str]
    photo_urls: list[str]
    visibility: RecipeVisibility
    is_official: bool
    source_recipe_id: UUID | None
    source_url: str | None
    origin: RecipeOrigin
    is_draft: bool


class RecipeLookup(Schema):
    ids: list[UUID] = Field(max_length=MAX_LOOKUP_COUNT)
