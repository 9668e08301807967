import json
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Executable,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.sync.collections import COLLECTIONS
from okawari.sync.models import SyncEntry
from okawari.sync.record_store import build_record_json

# A page ends with the entry that reaches this size, which bounds the memory of both sides.
MAX_PAGE_BYTES = 8 * 1024 * 1024
ENTRY_FORMAT = '{"collection":"%s","recordId":"%s","record":%s}'


def build_page_statement() -> Executable:
    """One statement, so that the entries, the records and the access share one snapshot."""
    user_id = bindparam("user_id", type_=Uuid[UUID]())
    record_json = case(
        {
            name: select(cast(build_record_json(collection), Text))
            .where(collection.model.id == SyncEntry.record_id, collection.is_read_by(user_id))
            .scalar_subquery()
            for name, collection in COLLECTIONS.items()
        },
        value=SyncEntry.collection,
    )
    entry_json = func.format(
        ENTRY_FORMAT, SyncEntry.collection, SyncEntry.record_id, func.coalesce(record_json, "null")
    )
    entries = (
        select(SyncEntry.version, entry_json.label("json"))
        .where(
            SyncEntry.user_id == user_id, SyncEntry.version > bindparam("cursor", type_=BigInteger)
        )
        .order_by(SyncEntry.version)
        .limit(bindparam("limit"))
        .subquery()
    )
    total_bytes = func.sum(func.octet_length(entries.c.json)).over(
        order_by=entries.c.version, rows=(None, 0)
    )
    page = select(entries, total_bytes.label("total_bytes")).subquery()
    return select(
        func.coalesce(func.string_agg(page.c.json, ","), "").label("entries"),
        func.count().label("entry_count"),
        func.max(page.c.version).label("last_version"),
        func.coalesce(func.max(page.c.total_bytes), 0).label("total_bytes"),
    ).where(page.c.total_bytes - func.octet_length(page.c.json) < bindparam("max_bytes"))


SELECT_PAGE = build_page_statement()


async def pull_page(session: AsyncSession, user_id: UUID, cursor: int, limit: int) -> str:
    """Return a PullResponse as JSON text.

    PostgreSQL serializes the records. Parsing and serializing them again would take most of
    the request's time.
    """
    parameters = {"user_id": user_id, "cursor": cursor, "limit": limit, "max_bytes": MAX_PAGE_BYTES}
    page = (await session.execute(SELECT_PAGE, parameters)).one()
    next_cursor = page.last_version or cursor
    is_full = page.entry_count == limit or page.total_bytes >= MAX_PAGE_BYTES
    return f'{{"entries":[{page.entries}],"cursor":{next_cursor},"hasMore":{json.dumps(is_full)}}}'
