import asyncio
from typing import Protocol

from celery import Celery

from okawari.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


class TaskQueue(Protocol):
    async def enqueue(self, task_name: str, *arguments: str) -> None: ...


def create_celery_app(settings: Settings) -> Celery:
    """Configure Celery identically for the API, which sends tasks by name, and the worker."""
    celery_app = Celery("okawari", broker=settings.redis_url)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        # Threads share one text recognizer, where each child process would load its own.
        worker_pool="threads",
        # Photo imports wait for the recognizer in a thread each, and mail needs a free one.
        worker_concurrency=16,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery_app


class CeleryTaskQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    async def enqueue(self, task_name: str, *arguments: str) -> None:
        await asyncio.to_thread(
            self._celery_app.send_task,
            task_name,
            arguments,
            # The worker logs argsrepr, and the arguments can hold a sign-in code.
            argsrepr="(redacted)",
        )
