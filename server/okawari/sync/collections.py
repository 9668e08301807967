"""The synced collections. Adding one takes a model, its schemas and an entry here."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, or_

from okawari.records import models, schemas
from okawari.records.visibility import UserId, is_owned_by_group_of, is_shared_with

# A record in the form that devices receive: camelCase keys and JSON values.
Record = dict[str, Any]


@dataclass(frozen=True, eq=False)
class Collection:
    model: type[models.SyncedRecord]
    fields_schema: type[schemas.RecordFields]
    record_schema: type[schemas.RecordMetadata]
    # Lists that merge by their additions and removals, instead of being overwritten.
    merged_fields: tuple[str, ...] = ()
    # Fields whose concurrent overwrite keeps the old value in a conflict copy.
    preserved_fields: tuple[str, ...] = ()
    # Whether the members of a record's groupIds receive it through sync.
    syncs_to_shared_groups: bool = False

    @property
    def name(self) -> str:
        return str(self.model.__tablename__)

    @cached_property
    def column_names_by_field(self) -> Mapping[str, str]:
        return {
            field.alias or name: name for name, field in self.record_schema.model_fields.items()
        }

    @cached_property
    def writable_fields(self) -> frozenset[str]:
        return frozenset(
            field.alias or name for name, field in self.fields_schema.model_fields.items()
        )

    @cached_property
    def required_fields(self) -> frozenset[str]:
        return frozenset(
            field.alias or name
            for name, field in self.fields_schema.model_fields.items()
            if field.is_required()
        )

    def is_read_by(self, user_id: UserId) -> ColumnElement[bool]:
        """The SQL condition under which a pull returns the record and not a removal."""
        is_owner = self.model.owner_id == user_id
        if issubclass(self.model, models.GroupOwnableRecord):
            return or_(is_owner, is_owned_by_group_of(self.model, user_id))
        if self.syncs_to_shared_groups and issubclass(self.model, models.ShareableRecord):
            return or_(is_owner, is_shared_with(self.model, user_id))
        return is_owner

    def get_reader_group_ids(self, record: Record) -> list[UUID]:
        """The groups whose members need a sync entry for this state of the record."""
        if record.get("groupId"):
            return [UUID(record["groupId"])]
        if self.syncs_to_shared_groups:
            return get_shared_group_ids(record)
        return []


def get_shared_group_ids(record: Record) -> list[UUID]:
    if record["deleted"] or record.get("isDraft") or record.get("visibility") == "private":
        return []
    return [UUID(group_id) for group_id in record["groupIds"]]


RECIPES = Collection(
    models.Recipe,
    schemas.RecipeFields,
    schemas.SyncedRecipe,
    merged_fields=("photoUrls", "audioUrls", "tags", "groupIds"),
    preserved_fields=("ingredients", "steps"),
    syncs_to_shared_groups=True,
)
MEAL_RECORDS = Collection(
    models.MealRecord,
    schemas.MealRecordFields,
    schemas.SyncedMealRecord,
    merged_fields=("photoUrls", "groupIds"),
)
EVENTS = Collection(
    models.MealEvent,
    schemas.MealEventFields,
    schemas.SyncedMealEvent,
    merged_fields=("scenePhotoUrls", "groupIds"),
    syncs_to_shared_groups=True,
)
PLAN_ENTRIES = Collection(models.PlanEntry, schemas.PlanEntryFields, schemas.SyncedPlanEntry)
SHOPPING_ITEMS = Collection(
    models.ShoppingItem, schemas.ShoppingItemFields, schemas.SyncedShoppingItem
)
FAVORITES = Collection(models.Favorite, schemas.FavoriteFields, schemas.SyncedFavorite)

COLLECTIONS = {
    collection.name: collection
    for collection in (RECIPES, MEAL_RECORDS, EVENTS, PLAN_ENTRIES, SHOPPING_ITEMS, FAVORITES)
}
