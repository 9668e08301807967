"""The rules that turn a change and the current record into the next record. No I/O."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4, uuid5

from pydantic import ValidationError

from okawari.errors import describe_validation_errors
from okawari.sync.collections import FAVORITES, Collection, Record
from okawari.sync.schemas import Change, RejectionCode

SERVER_SET_FIELDS = frozenset({"id", "ownerId", "updatedAt", "isOfficial", "addedBy"})


class ChangeRejectedError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


@dataclass(frozen=True)
class Writer:
    """The pushing user, with ids as the strings that records hold."""

    user_id: str
    group_ids: frozenset[str]

    def can_write(self, record: Record) -> bool:
        return record["ownerId"] == self.user_id or record.get("groupId") in self.group_ids


def merge_list(current: list[str], base: list[str], changed: list[str]) -> list[str]:
    """Apply the additions and removals from `base` to `changed`, in the order of `changed`."""
    current_items, base_items = set(current), set(base)
    kept = [item for item in changed if item in current_items or item not in base_items]
    added_concurrently = [item for item in current if item not in base_items]
    return list(dict.fromkeys(kept + added_concurrently))


def require_string_list(field: str, value: object) -> list[str]:
    if not isinstance(value, list) or not all(isinstance(item, str) for item in value):
        raise ChangeRejectedError("invalid_record", f"{field}: expected a list of strings")
    return value


def merge_fields(collection: Collection, current: Record | None, change: Change) -> Record:
    """Per field the change wins, except for the lists that merge."""
    fields = {
        field: value
        for field, value in {**(current or {}), **change.changed_fields}.items()
        if field not in SERVER_SET_FIELDS
    }
    if current is None:
        return fields
    fields["createdAt"] = current["createdAt"]
    for field in collection.merged_fields:
        if field in change.changed_fields:
            fields[field] = merge_list(
                current[field],
                require_string_list(f"baseFields.{field}", change.base_fields.get(field, [])),
                require_string_list(field, change.changed_fields[field]),
            )
    return fields


def validate_fields(collection: Collection, fields: Record) -> Record:
    try:
        validated = collection.fields_schema.model_validate(fields, by_name=False)
    except ValidationError as error:
        errors = error.errors(include_url=False, include_input=False)
        is_incomplete = all(item["type"] == "missing" and len(item["loc"]) == 1 for item in errors)
        raise ChangeRejectedError(
            "record_incomplete" if is_incomplete else "invalid_record",
            describe_validation_errors(errors),
        ) from error
    return validated.model_dump(mode="json")


def build_record(collection: Collection, record_id: UUID, fields: Record, writer: Writer) -> Record:
    """Validate `fields`, and add the values that the server sets."""
    record = validate_fields(collection, fields)
    record["id"] = str(record_id)
    record["ownerId"] = None if record.get("groupId") else writer.user_id
    if "groupId" in record:
        record["addedBy"] = writer.user_id
    if "groupIds" in record:
        group_ids = dict.fromkeys(record["groupIds"])
        record["groupIds"] = [group_id for group_id in group_ids if group_id in writer.group_ids]
    if collection is FAVORITES and record_id != uuid5(UUID(writer.user_id), record["recipeId"]):
        raise ChangeRejectedError(
            "invalid_record", "recordId must be the UUID v5 of recipeId in the user id's namespace"
        )
    return record


def require_write_access(writer: Writer, record: Record) -> None:
    if not writer.can_write(record):
        raise ChangeRejectedError(
            "record_not_writable", "The record belongs to another user or to another group"
        )


def require_same_owner(current: Record, updated: Record) -> None:
    if current.get("groupId") != updated.get("groupId"):
        raise ChangeRejectedError("owner_immutable", "groupId cannot change after creation")


def create_conflict_copy(
    collection: Collection, current: Record, updated: Record, base_fields: Record
) -> Record | None:
    """Return `current` as a private draft if the update overwrites text that it never saw."""
    is_text_lost = any(
        current[field] and current[field] not in (updated[field], base_fields.get(field))
        for field in collection.preserved_fields
    )
    if not is_text_lost:
        return None
    return {
        **current,
        "id": str(uuid4()),
        "createdAt": datetime.now(UTC).isoformat(),
        "deleted": False,
        "visibility": "private",
        "groupIds": [],
        "isDraft": True,
    }
