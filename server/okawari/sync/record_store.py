"""Reads and writes records as JSON, with one statement per collection whatever the batch size."""

import json
from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Executable,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.database import Base
from okawari.errors import ServiceUnavailableError
from okawari.sync.collections import Collection, Record

# The format of JavaScript's Date.toISOString, so that devices can sort timestamps as strings.
TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)
DATABASE_SET_FIELDS = {"updatedAt", "isOfficial"}
OWNER_COLUMNS = {"owner_id", "group_id"}
IMMUTABLE_COLUMNS = {"id", "created_at", "added_by", *OWNER_COLUMNS}


def build_json_object(
    values_by_key: Mapping[str, SQLColumnExpression[Any]],
) -> ColumnElement[bytes]:
    arguments = [
        argument
        for key, value in values_by_key.items()
        for argument in (literal_column(f"'{key}'"), value)
    ]
    return func.json_build_object(*arguments)


def format_column(table_column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(table_column.type, DateTime):
        # Every connection's time zone is UTC.
        return func.to_char(table_column, TIMESTAMP_FORMAT)
    return table_column


def build_record_json(collection: Collection) -> ColumnElement[bytes]:
    """The SQL expression for a record as devices receive it."""
    columns = collection.model.__table__.c
    return build_json_object(
        {
            field: format_column(columns[name])
            for field, name in collection.column_names_by_field.items()
        }
    )


@cache
def build_select(collection: Collection) -> Executable:
    columns = collection.model.__table__.c
    return select(columns.id, columns.is_purged, build_record_json(collection)).where(
        columns.id == func.any(bindparam("record_ids", type_=ARRAY(Uuid)))
    )


@cache
def build_upsert(collection: Collection) -> Executable:
    table = Base.metadata.tables[collection.name]
    column_names = {
        field: name
        for field, name in collection.column_names_by_field.items()
        if field not in DATABASE_SET_FIELDS
    }
    rows = (
        func.json_to_recordset(cast(bindparam("records", type_=Text), JSON))
        .table_valued(*(column(field, table.c[name].type) for field, name in column_names.items()))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(list(column_names.values()), select(rows))
    new_values = {
        name: statement.excluded[name]
        for name in column_names.values()
        if name not in IMMUTABLE_COLUMNS
    }
    has_same_owner = and_(
        *(
            table.c[name].is_not_distinct_from(statement.excluded[name])
            for name in column_names.values()
            if name in OWNER_COLUMNS
        )
    )
    return statement.on_conflict_do_update(
        index_elements=[table.c.id],
        set_={**new_values, "updated_at": func.now(), "is_purged": False},
        where=has_same_owner,
    ).returning(table.c.id, build_record_json(collection))


async def load_records(
    session: AsyncSession, collection: Collection, record_ids: Iterable[UUID]
) -> list[tuple[UUID, bool, Record]]:
    """Return the id, `is_purged` and record of each row that exists, whoever owns it."""
    rows = await session.execute(build_select(collection), {"record_ids": list(record_ids)})
    return [(record_id, is_purged, json.loads(record)) for record_id, is_purged, record in rows]


async def save_records(
    session: AsyncSession, collection: Collection, records: list[Record]
) -> dict[UUID, Record]:
    """Upsert validated records and return them as stored."""
    ordered_records = sorted(records, key=lambda record: record["id"])
    rows = await session.execute(build_upsert(collection), {"records": json.dumps(ordered_records)})
    stored_records: dict[UUID, Record] = {row[0]: json.loads(row[1]) for row in rows}
    if len(stored_records) < len(records):
        # Unrelated users share no lock. The retry finds the row and rejects that one change.
        raise ServiceUnavailableError("Another user created one of these record ids concurrently")
    return stored_records
