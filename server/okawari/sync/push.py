import json
from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import asdict, dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.sync.batch import RecordBatch, RecordKey
from okawari.sync.changes import ChangeRejectedError
from okawari.sync.collections import COLLECTIONS
from okawari.sync.locks import lock_related_users
from okawari.sync.schemas import Change, StoredRecord

SELECT_OUTCOMES = text("""
    SELECT change_id, rejection_code, rejection_message FROM change_outcomes
    WHERE user_id = :user_id AND change_id = ANY(CAST(:change_ids AS uuid[]))
""")
INSERT_OUTCOMES = text("""
    INSERT INTO change_outcomes (user_id, change_id, rejection_code, rejection_message)
    SELECT :user_id, outcome.* FROM json_to_recordset(CAST(:outcomes AS json))
        AS outcome(change_id uuid, rejection_code text, rejection_message text)
""")


@dataclass(frozen=True)
class Outcome:
    change_id: UUID
    rejection_code: str | None = None
    rejection_message: str | None = None


def parse_record_key(collection_name: str, record_id: object) -> RecordKey:
    collection = COLLECTIONS.get(collection_name)
    if collection is None:
        raise ChangeRejectedError("unknown_collection", "collection is not a synced collection")
    with suppress(ValueError):
        # The device finds the record by this exact string, so no other spelling is accepted.
        if str(parsed_id := UUID(str(record_id))) == record_id:
            return collection, parsed_id
    raise ChangeRejectedError("invalid_record", "recordId must be a lower-case UUID")


def find_record_key(collection_name: str, record_id: object) -> RecordKey | None:
    try:
        return parse_record_key(collection_name, record_id)
    except ChangeRejectedError:
        return None


async def push_changes(
    session: AsyncSession,
    user_id: UUID,
    changes: Sequence[Change],
    stored_records: Sequence[StoredRecord] = (),
) -> list[dict[str, Any]]:
    """Restore the absent `stored_records`, apply `changes`, and return a ChangeResult for each."""
    lock = await lock_related_users(session, user_id)
    outcomes = await load_outcomes(session, user_id, changes)
    change_keys = [find_record_key(change.collection, change.record_id) for change in changes]
    records_to_restore = {
        key: stored.record
        for stored in stored_records
        if (key := find_record_key(stored.collection, stored.record.get("id")))
    }
    batch = RecordBatch(lock, user_id)
    await batch.load(session, [*filter(None, change_keys), *records_to_restore])

    for key, record in records_to_restore.items():
        batch.restore_if_absent(key, record)
    new_outcomes = []
    for change in changes:
        if change.change_id not in outcomes:
            outcomes[change.change_id] = apply_change(batch, change)
            new_outcomes.append(outcomes[change.change_id])

    await batch.save(session)
    await save_outcomes(session, user_id, new_outcomes)
    return [
        build_result(outcomes[change.change_id], batch, key)
        for change, key in zip(changes, change_keys, strict=True)
    ]


def apply_change(batch: RecordBatch, change: Change) -> Outcome:
    try:
        batch.apply_change(parse_record_key(change.collection, change.record_id), change)
    except ChangeRejectedError as error:
        return Outcome(change.change_id, error.code, error.message)
    return Outcome(change.change_id)


def build_result(outcome: Outcome, batch: RecordBatch, key: RecordKey | None) -> dict[str, Any]:
    if outcome.rejection_code is not None:
        return {
            "changeId": outcome.change_id,
            "status": "rejected",
            "code": outcome.rejection_code,
            "message": outcome.rejection_message,
        }
    record = batch.get_own_record(key) if key else None
    return {"changeId": outcome.change_id, "status": "applied", "record": record}


async def load_outcomes(
    session: AsyncSession, user_id: UUID, changes: Iterable[Change]
) -> dict[UUID, Outcome]:
    change_ids = [change.change_id for change in changes]
    rows = await session.execute(SELECT_OUTCOMES, {"user_id": user_id, "change_ids": change_ids})
    return {row.change_id: Outcome(*row) for row in rows}


async def save_outcomes(session: AsyncSession, user_id: UUID, outcomes: list[Outcome]) -> None:
    if outcomes:
        rows = json.dumps([asdict(outcome) for outcome in outcomes], default=str)
        await session.execute(INSERT_OUTCOMES, {"user_id": user_id, "outcomes": rows})
