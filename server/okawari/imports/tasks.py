import logging
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import cache
from typing import cast

from celery import shared_task
from celery.signals import worker_ready
from redis import Redis, RedisError

from okawari.imports.jobs import (
    EXTRACT_RECIPE_TASK,
    JOB_EXPIRY_SECONDS,
    JobResult,
    get_heartbeat_key,
    get_job_keys,
)
from okawari.imports.recognition.recognizer import Recognizer
from okawari.settings import Settings

HEARTBEAT_INTERVAL_SECONDS = 1
HEARTBEAT_EXPIRY_SECONDS = 6

logger = logging.getLogger(__name__)
# Jobs run one at a time and always on the same thread, because the allocator keeps freed memory
# per thread. This bounds the worker's memory, while mail is still sent in parallel.
recognition_executor = ThreadPoolExecutor(max_workers=1)
load_recognizer = cache(Recognizer)


@shared_task(name=EXTRACT_RECIPE_TASK, ignore_result=True)
def extract_recipe(job_id: str) -> None:
    recognition_executor.submit(run_job, Settings(), job_id).result()


def run_job(settings: Settings, job_id: str) -> None:
    keys = get_job_keys(settings, job_id)
    with Redis.from_url(settings.redis_url) as redis:
        images = cast(list[bytes], redis.lrange(keys.images, 0, -1))
        if not images:
            return
        try:
            result = JobResult(draft=load_recognizer().extract_recipe(images))
        except Exception:
            logger.exception("Extraction job %s failed", job_id)
            result = JobResult(has_failed=True)
        pipeline = redis.pipeline()
        pipeline.rpush(keys.result, result.model_dump_json())
        pipeline.expire(keys.result, JOB_EXPIRY_SECONDS)
        pipeline.execute()


def send_heartbeats(settings: Settings, stop_event: threading.Event) -> None:
    """Keep a key alive, by which the API tells a stopped worker from a busy one."""
    with Redis.from_url(settings.redis_url) as redis:
        while not stop_event.is_set():
            with suppress(RedisError):
                redis.set(get_heartbeat_key(settings), 1, ex=HEARTBEAT_EXPIRY_SECONDS)
            stop_event.wait(HEARTBEAT_INTERVAL_SECONDS)


@worker_ready.connect
def start_heartbeat(**_arguments: object) -> None:
    threading.Thread(
        target=send_heartbeats, args=(Settings(), threading.Event()), daemon=True
    ).start()
