from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    case,
    cast,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.sync.collections import COLLECTIONS
from okawari.sync.models import SyncEntry
from okawari.sync.record_store import build_json_object, build_record_json

# A page ends with the entry that reaches this size, which bounds the memory of both sides.
MAX_PAGE_BYTES = 8 * 1024 * 1024

USER_ID = bindparam("user_id", type_=Uuid[UUID]())
CURSOR = bindparam("cursor", type_=BigInteger)
LIMIT = bindparam("limit", type_=Integer)
MAX_BYTES = bindparam("max_bytes", type_=Integer)


def select_entries() -> Select[int, bytes]:
    """The version and PullEntry of the next entries. An unreadable record is null: a removal."""
    record = case(
        {
            name: select(build_record_json(collection))
            .where(collection.model.id == SyncEntry.record_id, collection.is_read_by(USER_ID))
            .scalar_subquery()
            for name, collection in COLLECTIONS.items()
        },
        value=SyncEntry.collection,
    )
    entry = build_json_object(
        {"collection": SyncEntry.collection, "recordId": SyncEntry.record_id, "record": record}
    )
    return (
        select(SyncEntry.version, entry.label("entry"))
        .where(SyncEntry.user_id == USER_ID, SyncEntry.version > CURSOR)
        .order_by(SyncEntry.version)
        .limit(LIMIT)
    )


def select_page() -> Select[bytes]:
    """One statement, so that the entries, the records and the access share one snapshot."""
    entries = select_entries().subquery()
    entry_bytes = func.octet_length(cast(entries.c.entry, Text))
    total_bytes = func.sum(entry_bytes).over(order_by=entries.c.version, rows=(None, 0))
    page = select(
        entries, entry_bytes.label("entry_bytes"), total_bytes.label("total_bytes")
    ).subquery()
    is_size_limit_reached = func.coalesce(func.max(page.c.total_bytes), 0) >= MAX_BYTES
    response = build_json_object(
        {
            "entries": func.coalesce(func.json_agg(page.c.entry), literal_column("'[]'")),
            "cursor": func.coalesce(func.max(page.c.version), CURSOR),
            "hasMore": or_(func.count() == LIMIT, is_size_limit_reached),
        }
    )
    return select(response).where(page.c.total_bytes - page.c.entry_bytes < MAX_BYTES)


SELECT_PAGE = select_page()


async def pull_page(session: AsyncSession, user_id: UUID, cursor: int, limit: int) -> bytes:
    """Return a PullResponse as PostgreSQL serialized it.

    Parsing the records and serializing them again would take most of the request's time.
    """
    parameters = {"user_id": user_id, "cursor": cursor, "limit": limit, "max_bytes": MAX_PAGE_BYTES}
    return (await session.scalars(SELECT_PAGE, parameters)).one()
