from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from okawari.account.schemas import Account
from okawari.records.schemas import AnySyncedRecord
from okawari.schemas import Schema

MAX_CHANGE_COUNT = 500
MAX_PAGE_ENTRY_COUNT = 1000
MAX_CURSOR = 2**53

RejectionCode = Literal[
    "invalid_record",
    "owner_immutable",
    "record_incomplete",
    "record_not_writable",
    "record_purged",
    "unknown_collection",
]


class Change(Schema):
    """All but `changeId` is validated per change, so that one change never blocks the others."""

    change_id: UUID
    collection: str
    record_id: str
    changed_fields: dict[str, Any]
    base_fields: dict[str, Any] = Field(default_factory=dict)


class AppliedChange(Schema):
    change_id: UUID
    status: Literal["applied"]
    record: AnySyncedRecord | None = Field(
        description="Null for a repeated change whose record the user can no longer read."
    )


class RejectedChange(Schema):
    change_id: UUID
    status: Literal["rejected"]
    code: RejectionCode
    message: str


ChangeResult = Annotated[AppliedChange | RejectedChange, Field(discriminator="status")]


class PushRequest(Schema):
    changes: list[Change] = Field(max_length=MAX_CHANGE_COUNT)


class PushResponse(Schema):
    results: list[ChangeResult]


class PullRequest(Schema):
    cursor: int = Field(ge=0, le=MAX_CURSOR, description="0 for the first pull.")
    limit: int | None = Field(default=None, ge=1, le=MAX_PAGE_ENTRY_COUNT)


class PullEntry(Schema):
    collection: str
    record_id: UUID
    record: AnySyncedRecord | None = Field(description="Null for a removal.")


class PullResponse(Schema):
    entries: list[PullEntry]
    cursor: int
    has_more: bool


class StoredRecord(Schema):
    """A `serverRecord` from a device, which a server restored from a backup may lack."""

    collection: str
    record: dict[str, Any]


class ImportCount(Schema):
    month: str = Field(pattern=r"^[0-9]{4}-(0[1-9]|1[0-2])$")
    count: int = Field(ge=0)


class MigrateRequest(Schema):
    changes: list[Change] = Field(max_length=MAX_CHANGE_COUNT)
    records: list[StoredRecord] = Field(max_length=MAX_CHANGE_COUNT)
    import_count: ImportCount | None


class MigrateResponse(PushResponse):
    account: Account
