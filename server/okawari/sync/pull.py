from uuid import UUID

from sqlalchemy import BigInteger, Executable, Text, Uuid, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.sync.collections import COLLECTIONS
from okawari.sync.models import SyncEntry
from okawari.sync.record_store import build_record_json

# A page ends with the record that reaches this size, which bounds the memory of both sides.
MAX_PAGE_BYTES = 8 * 1024 * 1024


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
    entries = (
        select(
            SyncEntry.version,
            SyncEntry.collection,
            cast(SyncEntry.record_id, Text).label("record_id"),
            func.coalesce(record_json, "null").label("record"),
        )
        .where(
            SyncEntry.user_id == user_id, SyncEntry.version > bindparam("cursor", type_=BigInteger)
        )
        .order_by(SyncEntry.version)
        .limit(bindparam("limit"))
        .subquery()
    )
    total_bytes = func.sum(func.octet_length(entries.c.record)).over(
        order_by=entries.c.version, rows=(None, 0)
    )
    page = select(entries, total_bytes.label("total_bytes")).subquery()
    return (
        select(page)
        .where(page.c.total_bytes - func.octet_length(page.c.record) < bindparam("max_bytes"))
        .order_by(page.c.version)
    )


SELECT_PAGE = build_page_statement()


async def pull_page(session: AsyncSession, user_id: UUID, cursor: int, limit: int) -> str:
    """Return a PullResponse as JSON text.

    PostgreSQL serializes the records. Parsing and serializing them again would take most of
    the request's time.
    """
    parameters = {"user_id": user_id, "cursor": cursor, "limit": limit, "max_bytes": MAX_PAGE_BYTES}
    rows = (await session.execute(SELECT_PAGE, parameters)).all()
    entries = ",".join(
        f'{{"collection":"{collection}","recordId":"{record_id}","record":{record}}}'
        for _, collection, record_id, record, _ in rows
    )
    next_cursor = rows[-1].version if rows else cursor
    is_page_full = bool(rows) and (len(rows) == limit or rows[-1].total_bytes >= MAX_PAGE_BYTES)
    has_more = "true" if is_page_full else "false"
    return f'{{"entries":[{entries}],"cursor":{next_cursor},"hasMore":{has_more}}}'
