"""Complete records and changes, for tests and benchmarks."""

from typing import Any
from uuid import uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

COMPLETE_FIELDS: dict[str, dict[str, Any]] = {
    "recipes": {
        "title": "Miso soup",
        "baseServings": 2,
        "ingredients": [],
        "steps": [],
        "note": "",
        "tags": [],
        "photoUrls": [],
        "audioUrls": [],
        "visibility": "private",
        "groupIds": [],
        "sourceRecipeId": None,
        "sourceUrl": None,
        "origin": "manual",
        "isDraft": False,
    },
    "meal_records": {
        "date": "2026-03-10",
        "kind": "home",
        "recipeId": None,
        "title": "Curry",
        "photoUrls": [],
        "note": "",
        "restaurantName": None,
        "wantRevisit": False,
        "eventId": None,
        "groupIds": [],
    },
    "events": {
        "title": "Birthday",
        "date": "2026-03-10",
        "yearly": False,
        "scenePhotoUrls": [],
        "note": "",
        "groupIds": [],
    },
    "plan_entries": {
        "date": "2026-03-10",
        "type": "text",
        "recipeId": None,
        "text": "Leftovers",
        "servings": None,
        "groupId": None,
    },
    "shopping_items": {
        "name": "onion",
        "quantity": 1,
        "quantityMax": None,
        "unit": "piece",
        "note": "",
        "recipeId": None,
        "recipeTitle": "",
        "planEntryId": None,
        "checked": False,
        "groupId": None,
    },
    "favorites": {},
}


def convert_fields(fields: dict[str, Any]) -> dict[str, Any]:
    """Convert Python keyword arguments to the API's camelCase keys and JSON values."""
    return {to_camel(name): to_jsonable_python(value) for name, value in fields.items()}


def build_ingredient(name: str, quantity: float | None = None, unit: str = "") -> dict[str, Any]:
    return {
        "name": name,
        "quantity": quantity,
        "quantityMax": None,
        "unit": unit,
        "note": "",
        "section": "",
    }


def build_change(
    collection: str,
    record_id: object,
    changed_fields: dict[str, Any],
    base_fields: dict[str, Any] | None = None,
) -> dict[str, Any]:
    return {
        "changeId": str(uuid4()),
        "collection": collection,
        "recordId": str(record_id),
        "changedFields": changed_fields,
        "baseFields": base_fields or {},
    }


def build_create(collection: str, record_id: object = None, **fields: Any) -> dict[str, Any]:
    changed_fields = {**COMPLETE_FIELDS[collection], **convert_fields(fields)}
    return build_change(collection, record_id or uuid4(), changed_fields)


def build_update(collection: str, record: dict[str, Any], **fields: Any) -> dict[str, Any]:
    """Change `fields`, with `record` as the state that the device last saw."""
    changed_fields = convert_fields(fields)
    base_fields = {field: record[field] for field in changed_fields if field in record}
    return build_change(collection, record["id"], changed_fields, base_fields)
