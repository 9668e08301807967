from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from okawari.adapters import Adapters
from okawari.database import create_database_engine
from okawari.rate_limits import RateLimiter
from okawari.realtime.hub import RealtimeHub
from okawari.schemas import Schema
from okawari.settings import Settings
from okawari.task_queue import REDIS_TIMEOUT_SECONDS

AFTER_COMMIT_KEY = "after_commit_callbacks"


class AppContext:
    """The resources that all requests and sockets of one API process share."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_database_engine(settings)
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.rate_limiter = RateLimiter(settings, self.redis)
        self.realtime = RealtimeHub(settings)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on success and then run the after-commit callbacks; roll back on an exception.

        The session takes a connection from the pool at its first statement, not before.
        """
        async with self._create_session() as session:
            yield session
            await session.commit()
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            await callback(self)

    async def close(self) -> None:
        await self.realtime.close()
        await self.redis.aclose()
        await self.engine.dispose()


def run_after_commit(
    session: AsyncSession, callback: Callable[[AppContext], Awaitable[None]]
) -> None:
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def emit_after_commit(
    session: AsyncSession, event: str, payload: Schema, user_ids: Iterable[UUID]
) -> None:
    data = payload.model_dump(mode="json")
    recipient_ids = set(user_ids)
    run_after_commit(session, lambda context: context.realtime.emit(event, data, recipient_ids))


def enqueue_after_commit(session: AsyncSession, task_name: str, *arguments: str) -> None:
    run_after_commit(
        session, lambda context: context.adapters.task_queue.enqueue(task_name, *arguments)
    )
