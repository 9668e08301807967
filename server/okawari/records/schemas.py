"""The synced records. A `...Fields` schema holds what a device writes; the limits match the app's.

Text is stored verbatim, so that a value compares equal to the `baseFields` of a later change.
"""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AwareDatetime,
    ConfigDict,
    Field,
    StrictBool,
    StringConstraints,
    model_validator,
)

from okawari.schemas import CalendarDate, Schema, StorableText

MAX_TITLE_LENGTH = 100
MAX_NOTE_LENGTH = 4000
MAX_SERVINGS = 50
MAX_QUANTITY = 1_000_000_000
MAX_INGREDIENT_COUNT = 200
MAX_STEP_COUNT = 100
MAX_STEP_LENGTH = 4000
MAX_TAG_COUNT = 30
MAX_PHOTO_COUNT = 10
MAX_AUDIO_COUNT = 100
MAX_GROUP_ID_COUNT = 100
MAX_FIELD_COUNT = 50
MEDIA_URL_PATTERN = r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"

Title = Annotated[StorableText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
OptionalTitle = Annotated[StorableText, Field(max_length=MAX_TITLE_LENGTH)]
Note = Annotated[StorableText, Field(max_length=MAX_NOTE_LENGTH)]
Step = Annotated[StorableText, Field(max_length=MAX_STEP_LENGTH)]
Tag = Annotated[StorableText, Field(max_length=50)]
IngredientName = Annotated[StorableText, Field(max_length=200)]
IngredientNote = Annotated[StorableText, Field(max_length=500)]
Unit = Annotated[StorableText, Field(max_length=40)]
SourceUrl = Annotated[StorableText, Field(max_length=2000)]
Servings = Annotated[int, Field(strict=True, ge=1, le=MAX_SERVINGS)]
Quantity = Annotated[float, Field(strict=True, ge=0, le=MAX_QUANTITY)]
ScaledQuantity = Annotated[float, Field(strict=True, ge=0, le=MAX_QUANTITY * MAX_SERVINGS)]
MediaUrl = Annotated[str, StringConstraints(pattern=MEDIA_URL_PATTERN)]
PhotoUrls = Annotated[list[MediaUrl], Field(max_length=MAX_PHOTO_COUNT)]
GroupIds = Annotated[list[UUID], Field(max_length=MAX_GROUP_ID_COUNT)]
DeviceTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
]
RecipeVisibility = Literal["private", "group", "community"]
RecipeOrigin = Literal["manual", "photo", "voice", "meal", "text", "link", "archive"]


class ClosedSchema(Schema):
    """Refuses unknown fields, since dropping one silently would lose a newer app's data."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def limit_field_count(cls, value: object) -> object:
        # One error for each unknown field of a 10 MB object would take hundreds of megabytes.
        if isinstance(value, dict) and len(value) > MAX_FIELD_COUNT:
            raise ValueError(f"expected at most {MAX_FIELD_COUNT} fields")
        return value


class Ingredient(ClosedSchema):
    name: IngredientName
    quantity: Quantity | None
    quantity_max: Quantity | None
    unit: Unit
    note: IngredientNote
    section: OptionalTitle


class RecordFields(ClosedSchema):
    """A create must hold every field, so a field added to a subclass later needs a default."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    created_at: DeviceTimestamp = Field(default_factory=lambda: datetime.now(UTC))
    deleted: StrictBool = False


class RecipeFields(RecordFields):
    title: Title
    base_servings: Servings
    ingredients: list[Ingredient] = Field(max_length=MAX_INGREDIENT_COUNT)
    steps: list[Step] = Field(max_length=MAX_STEP_COUNT)
    note: Note
    tags: list[Tag] = Field(max_length=MAX_TAG_COUNT)
    photo_urls: PhotoUrls
    audio_urls: list[MediaUrl] = Field(max_length=MAX_AUDIO_COUNT)
    visibility: RecipeVisibility
    group_ids: GroupIds
    source_recipe_id: UUID | None
    source_url: SourceUrl | None
    origin: RecipeOrigin
    is_draft: StrictBool


class MealRecordFields(RecordFields):
    date: CalendarDate
    kind: Literal["home", "out"]
    recipe_id: UUID | None
    title: OptionalTitle
    photo_urls: PhotoUrls
    note: Note
    restaurant_name: OptionalTitle | None
    want_revisit: StrictBool
    event_id: UUID | None
    group_ids: GroupIds


class MealEventFields(RecordFields):
    title: Title
    date: CalendarDate
    yearly: StrictBool
    scene_photo_urls: PhotoUrls
    note: Note
    group_ids: GroupIds


class PlanEntryFields(RecordFields):
    date: CalendarDate
    type: Literal["recipe", "text", "eatOut", "special"]
    recipe_id: UUID | None
    text: Note
    servings: Servings | None
    group_id: UUID | None


class ShoppingItemFields(RecordFields):
    name: IngredientName
    quantity: ScaledQuantity | None
    quantity_max: ScaledQuantity | None
    unit: Unit
    note: IngredientNote
    recipe_id: UUID | None
    recipe_title: OptionalTitle
    plan_entry_id: UUID | None
    checked: StrictBool
    group_id: UUID | None


class FavoriteFields(RecordFields):
    recipe_id: UUID


class RecordMetadata(Schema):
    id: UUID
    owner_id: UUID | None
    updated_at: datetime


class SyncedRecipe(RecipeFields, RecordMetadata):
    is_official: bool


class SyncedMealRecord(MealRecordFields, RecordMetadata):
    pass


class SyncedMealEvent(MealEventFields, RecordMetadata):
    pass


class SyncedPlanEntry(PlanEntryFields, RecordMetadata):
    added_by: UUID | None


class SyncedShoppingItem(ShoppingItemFields, RecordMetadata):
    added_by: UUID | None


class SyncedFavorite(FavoriteFields, RecordMetadata):
    pass


AnySyncedRecord = (
    SyncedRecipe
    | SyncedMealRecord
    | SyncedMealEvent
    | SyncedPlanEntry
    | SyncedShoppingItem
    | SyncedFavorite
)
