"""The tables of the synced collections.

References between records have no foreign key: they may dangle, so push order does not matter.
"""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base

EXACTLY_ONE_OWNER = "(owner_id IS NULL) <> (group_id IS NULL)"


def create_media_index(table_name: str, column_name: str) -> Index:
    """Index a list of media URLs, to find the records that authorize reading a photo."""
    return Index(
        f"ix_{table_name}_{column_name}",
        column_name,
        postgresql_using="gin",
        # Every photo request reads this index, and a pending list is scanned sequentially.
        postgresql_with={"fastupdate": "off"},
    )


class SyncedRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid(), sort_order=-1
    )
    # Null for a group's record, an official recipe and a former member's recipe.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1
    )
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    deleted: Mapped[bool] = mapped_column(server_default=false())
    # True once the clean-up job has erased the content of a deleted record.
    is_purged: Mapped[bool] = mapped_column(server_default=false())


class ShareableRecord(SyncedRecord):
    """A record that its owner can share with groups."""

    __abstract__ = True

    group_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    # Set by the operator. A hidden record has no reader but its owner.
    hidden_at: Mapped[dt.datetime | None]


class GroupOwnableRecord(SyncedRecord):
    """A record that belongs to the group `group_id`, or to `owner_id` when that is null."""

    __abstract__ = True

    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), index=True
    )
    added_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class Recipe(ShareableRecord):
    """Every column but `title` has a default, so that an editor can INSERT an official recipe."""

    __tablename__ = "recipes"
    __table_args__ = (
        Index(None, "owner_id"),
        Index(None, "source_recipe_id", postgresql_where=text("source_recipe_id IS NOT NULL")),
        create_media_index("recipes", "photo_urls"),
    )

    title: Mapped[str]
    base_servings: Mapped[int] = mapped_column(server_default="2")
    # Objects with the camelCase keys of the Ingredient schema.
    ingredients: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    steps: Mapped[list[str]] = mapped_column(server_default="{}")
    note: Mapped[str] = mapped_column(server_default="")
    tags: Mapped[list[str]] = mapped_column(server_default="{}")
    photo_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    audio_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    visibility: Mapped[str] = mapped_column(server_default="private")
    is_official: Mapped[bool] = mapped_column(server_default=false())
    source_recipe_id: Mapped[UUID | None]
    source_url: Mapped[str | None]
    origin: Mapped[str] = mapped_column(server_default="manual")
    is_draft: Mapped[bool] = mapped_column(server_default=false())


class MealRecord(ShareableRecord):
    __tablename__ = "meal_records"
    __table_args__ = (
        Index(None, "owner_id", "date", "created_at", "id"),
        Index(None, "event_id", postgresql_where=text("event_id IS NOT NULL")),
        create_media_index("meal_records", "photo_urls"),
    )

    date: Mapped[dt.date]
    kind: Mapped[str] = mapped_column(server_default="home")
    recipe_id: Mapped[UUID | None]
    title: Mapped[str] = mapped_column(server_default="")
    photo_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    note: Mapped[str] = mapped_column(server_default="")
    restaurant_name: Mapped[str | None]
    want_revisit: Mapped[bool] = mapped_column(server_default=false())
    event_id: Mapped[UUID | None]


class MealEvent(ShareableRecord):
    __tablename__ = "events"
    __table_args__ = (Index(None, "owner_id"), create_media_index("events", "scene_photo_urls"))

    title: Mapped[str]
    date: Mapped[dt.date]
    yearly: Mapped[bool] = mapped_column(server_default=false())
    scene_photo_urls: Mapped[list[str]] = mapped_column(server_default="{}")
    note: Mapped[str] = mapped_column(server_default="")


class PlanEntry(GroupOwnableRecord):
    __tablename__ = "plan_entries"
    __table_args__ = (Index(None, "owner_id"), CheckConstraint(EXACTLY_ONE_OWNER, "one_owner"))

    date: Mapped[dt.date]
    type: Mapped[str]
    recipe_id: Mapped[UUID | None]
    text: Mapped[str] = mapped_column(server_default="")
    servings: Mapped[int | None]


class ShoppingItem(GroupOwnableRecord):
    __tablename__ = "shopping_items"
    __table_args__ = (Index(None, "owner_id"), CheckConstraint(EXACTLY_ONE_OWNER, "one_owner"))

    name: Mapped[str]
    quantity: Mapped[float | None] = mapped_column(Double)
    quantity_max: Mapped[float | None] = mapped_column(Double)
    unit: Mapped[str] = mapped_column(server_default="")
    note: Mapped[str] = mapped_column(server_default="")
    recipe_id: Mapped[UUID | None]
    recipe_title: Mapped[str] = mapped_column(server_default="")
    plan_entry_id: Mapped[UUID | None]
    checked: Mapped[bool] = mapped_column(server_default=false())


class Favorite(SyncedRecord):
    __tablename__ = "favorites"
    __table_args__ = (Index(None, "owner_id"),)

    recipe_id: Mapped[UUID]
