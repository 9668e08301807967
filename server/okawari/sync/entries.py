import json
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.context import emit_after_commit
from okawari.realtime.schemas import SYNC_CHANGED_EVENT, EmptyPayload

# Reserves a block of versions from each user's counter and gives each entry its own version.
UPSERT_ENTRIES = text("""
    WITH new_entries AS (
        SELECT *, row_number() OVER (PARTITION BY user_id) AS position
        FROM json_to_recordset(CAST(:entries AS json))
            AS entry(user_id uuid, collection text, record_id uuid)
    ),
    counters AS (
        UPDATE users SET sync_version = sync_version + totals.entry_count
        FROM (SELECT user_id, count(*) AS entry_count FROM new_entries GROUP BY user_id) AS totals
        WHERE users.id = totals.user_id AND users.id = ANY(CAST(:user_ids AS uuid[]))
        RETURNING users.id AS user_id, sync_version - totals.entry_count AS previous_version
    )
    INSERT INTO sync_entries (user_id, collection, record_id, version)
    SELECT user_id, collection, record_id, previous_version + position
    FROM new_entries JOIN counters USING (user_id)
    ON CONFLICT (user_id, collection, record_id) DO UPDATE SET version = excluded.version
""")


class EntryBatch:
    """Collects the sync entries of one transaction. The caller holds the lock on every reader."""

    def __init__(self) -> None:
        self._entries: set[tuple[UUID, str, UUID]] = set()

    def add(self, reader_ids: Iterable[UUID], collection_name: str, record_id: UUID) -> None:
        self._entries.update((reader_id, collection_name, record_id) for reader_id in reader_ids)

    async def write(self, session: AsyncSession) -> None:
        """Upsert the entries, and tell each reader's devices to pull after the commit."""
        if not self._entries:
            return
        reader_ids = {reader_id for reader_id, _, _ in self._entries}
        rows = [
            {"user_id": str(reader_id), "collection": collection_name, "record_id": str(record_id)}
            for reader_id, collection_name, record_id in self._entries
        ]
        await session.execute(
            UPSERT_ENTRIES, {"entries": json.dumps(rows), "user_ids": list(reader_ids)}
        )
        emit_after_commit(session, SYNC_CHANGED_EVENT, EmptyPayload(), reader_ids)
