import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from psycopg.abc import Buffer
from psycopg.adapt import Loader
from sqlalchemy import URL, AdaptedConnection, DateTime, MetaData, Text, Uuid, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from okawari.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
SERVER_OPTIONS = {
    "timezone": "UTC",
    # JIT compilation takes longer than any query of this server.
    "jit": "off",
    # A process that vanishes inside a transaction must not keep a household's lock.
    "idle_in_transaction_session_timeout": "60s",
    "lock_timeout": "30s",
}

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
    }


class RawJsonLoader(Loader):
    """Returns a `json` value unparsed, so that a route can send it as it is. `jsonb` is parsed."""

    def load(self, data: Buffer) -> bytes:
        return bytes(data)


def register_loaders(connection: AdaptedConnection, _pool_entry: object) -> None:
    connection.driver_connection.adapters.register_loader("json", RawJsonLoader)


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` or `postgres://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold users' text, which must not reach the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": " ".join(f"-c {name}={value}" for name, value in SERVER_OPTIONS.items()),
        },
    )
    event.listen(engine.sync_engine, "connect", register_loaders)
    return engine


def run_in_transaction(
    settings: Settings, operation: Callable[[AsyncSession], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` in one transaction from synchronous code, such as a Celery task."""

    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with AsyncSession(engine) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())
