from typing import Protocol
from uuid import uuid4

from redis.asyncio import Redis

from okawari.imports.errors import ExtractionFailedError, ExtractionUnavailableError
from okawari.imports.jobs import (
    EXTRACT_RECIPE_TASK,
    JOB_EXPIRY_SECONDS,
    JobKeys,
    JobResult,
    get_heartbeat_key,
    get_job_keys,
)
from okawari.imports.structuring.draft import Draft
from okawari.settings import Settings
from okawari.task_queue import REDIS_TIMEOUT_SECONDS, TaskQueue

HEARTBEAT_CHECK_INTERVAL_SECONDS = 1


class PhotoExtractor(Protocol):
    async def extract_recipe(self, images: list[bytes]) -> Draft | None:
        """Read upright JPEG `images` as the pages of one recipe. Return None if there is none."""


class WorkerPhotoExtractor:
    """Hands the images to the Celery worker and waits for its result.

    They travel in a Redis key, not in the task's message, so that a cancelled or timed-out request
    can delete them. The worker then skips the job.
    """

    def __init__(self, settings: Settings, task_queue: TaskQueue) -> None:
        self._settings = settings
        self._task_queue = task_queue

    async def extract_recipe(self, images: list[bytes]) -> Draft | None:
        job_id = uuid4().hex
        keys = get_job_keys(self._settings, job_id)
        async with Redis.from_url(
            self._settings.redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=HEARTBEAT_CHECK_INTERVAL_SECONDS + REDIS_TIMEOUT_SECONDS,
        ) as redis:
            await self._require_worker(redis)
            try:
                pipeline = redis.pipeline()
                pipeline.rpush(keys.images, *images)
                pipeline.expire(keys.images, JOB_EXPIRY_SECONDS)
                await pipeline.execute()
                await self._task_queue.enqueue(EXTRACT_RECIPE_TASK, job_id)
                result = await self._wait_for_result(redis, keys)
            finally:
                await redis.delete(keys.images)
        if result.has_failed:
            raise ExtractionFailedError(f"Extraction job {job_id} raised an error in the worker")
        return result.draft

    async def _require_worker(self, redis: Redis) -> None:
        if not await redis.exists(get_heartbeat_key(self._settings)):
            raise ExtractionUnavailableError("No Celery worker is running")

    async def _wait_for_result(self, redis: Redis, keys: JobKeys) -> JobResult:
        while (entry := await redis.blpop([keys.result], HEARTBEAT_CHECK_INTERVAL_SECONDS)) is None:
            await self._require_worker(redis)
        return JobResult.model_validate_json(entry[1])
