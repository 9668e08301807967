from collections import defaultdict
from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from okawari.context import emit_after_commit
from okawari.realtime.schemas import FEED_UPDATE_EVENT, GroupPayload
from okawari.sync.changes import (
    ChangeRejectedError,
    Writer,
    build_record,
    create_conflict_copy,
    merge_fields,
    require_same_owner,
    require_write_access,
)
from okawari.sync.collections import MEAL_RECORDS, Collection, Record, get_shared_group_ids
from okawari.sync.entries import EntryBatch
from okawari.sync.locks import UserLock
from okawari.sync.record_store import load_records, save_records
from okawari.sync.schemas import Change

RecordKey = tuple[Collection, UUID]


class RecordBatch:
    """The records of one push: loaded together, changed in memory, and saved together."""

    def __init__(self, lock: UserLock, user_id: UUID) -> None:
        self._lock = lock
        self._writer = Writer(str(user_id), frozenset(map(str, lock.get_group_ids(user_id))))
        self._loaded_records: dict[RecordKey, Record] = {}
        self._changed_records: dict[RecordKey, Record] = {}
        self._purged_keys: set[RecordKey] = set()

    async def load(self, session: AsyncSession, keys: Iterable[RecordKey]) -> None:
        for collection, record_ids in group_by_collection(keys).items():
            for record_id, is_purged, record in await load_records(session, collection, record_ids):
                self._loaded_records[collection, record_id] = record
                if is_purged:
                    self._purged_keys.add((collection, record_id))

    def get_own_record(self, key: RecordKey) -> Record | None:
        record = self._get_record(key)
        return record if record and self._writer.can_write(record) else None

    def apply_change(self, key: RecordKey, change: Change) -> None:
        """Apply the change, or raise ChangeRejectedError and leave the batch as it was."""
        collection, record_id = key
        current = self._get_record(key)
        if current is not None:
            require_write_access(self._writer, current)
        if key in self._purged_keys:
            if change.changed_fields.get("deleted") is not False:
                return
            if not collection.required_fields <= change.changed_fields.keys():
                raise ChangeRejectedError("record_purged", "The deleted record's content is erased")
        fields = merge_fields(collection, current, change)
        updated = build_record(collection, record_id, fields, self._writer)
        if current is None:
            require_write_access(self._writer, updated)
        else:
            require_same_owner(current, updated)
            if copy := create_conflict_copy(collection, current, updated, change.base_fields):
                self._changed_records[collection, UUID(copy["id"])] = copy
        self._changed_records[key] = updated
        self._purged_keys.discard(key)

    def restore_if_absent(self, key: RecordKey, record: Record) -> None:
        """Insert the user's own record if the server lacks it. An invalid one is skipped."""
        collection, record_id = key
        is_own = record.get("ownerId") == self._writer.user_id and not record.get("groupId")
        if not is_own or self._get_record(key) is not None:
            return
        fields = {field: record[field] for field in collection.writable_fields & record.keys()}
        with suppress(ChangeRejectedError):
            self._changed_records[key] = build_record(collection, record_id, fields, self._writer)

    async def save(self, session: AsyncSession) -> None:
        """Write the changed records, and a sync entry for each reader before or after."""
        entries = EntryBatch()
        feed_group_ids: set[UUID] = set()
        for collection, record_ids in group_by_collection(self._changed_records).items():
            records = [self._changed_records[collection, record_id] for record_id in record_ids]
            for record_id, stored in (await save_records(session, collection, records)).items():
                previous = self._loaded_records.get((collection, record_id))
                self._changed_records[collection, record_id] = stored
                for state in filter(None, (previous, stored)):
                    entries.add(self._get_reader_ids(collection, state), collection.name, record_id)
                    if collection is MEAL_RECORDS:
                        feed_group_ids.update(get_shared_group_ids(state))
        await entries.write(session)
        for group_id in feed_group_ids:
            member_ids = self._lock.get_member_ids([group_id])
            emit_after_commit(
                session, FEED_UPDATE_EVENT, GroupPayload(group_id=group_id), member_ids
            )

    def _get_record(self, key: RecordKey) -> Record | None:
        return self._changed_records.get(key) or self._loaded_records.get(key)

    def _get_reader_ids(self, collection: Collection, record: Record) -> set[UUID]:
        reader_ids = self._lock.get_member_ids(collection.get_reader_group_ids(record))
        if record["ownerId"] is not None:
            reader_ids.add(UUID(record["ownerId"]))
        return reader_ids


def group_by_collection(keys: Iterable[RecordKey]) -> dict[Collection, list[UUID]]:
    record_ids_by_collection = defaultdict(list)
    for collection, record_id in keys:
        record_ids_by_collection[collection].append(record_id)
    return record_ids_by_collection
