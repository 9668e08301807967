"""The exchange between the API and the worker's task, through the real Redis."""

import asyncio
import threading
from unittest.mock import Mock

import pytest

from dev.fake_extractor import SCRIPTED_DRAFT
from dev.processes import wait_until
from okawari.imports import tasks
from okawari.imports.errors import ExtractionFailedError, ExtractionUnavailableError
from okawari.imports.extractor import WorkerPhotoExtractor
from okawari.imports.jobs import get_heartbeat_key


@pytest.fixture
def recognizer(monkeypatch):
    recognizer = Mock()
    monkeypatch.setattr(tasks, "load_recognizer", lambda: recognizer)
    return recognizer


@pytest.fixture
def extractor(settings, task_queue):
    return WorkerPhotoExtractor(settings, task_queue)


@pytest.fixture
async def pending_job(settings, context, extractor, task_queue):
    """Return an extraction that waits for the worker, and its job id."""
    await context.redis.set(get_heartbeat_key(settings), 1)
    extraction = asyncio.create_task(extractor.extract_recipe([b"page 1", b"page 2"]))
    await asyncio.to_thread(wait_until, lambda: task_queue.tasks)
    return extraction, task_queue.tasks[0][1]


async def test_the_worker_returns_the_draft_of_the_images(settings, pending_job, recognizer):
    extraction, job_id = pending_job
    recognizer.extract_recipe.return_value = SCRIPTED_DRAFT

    tasks.run_job(settings, job_id)

    assert await extraction == SCRIPTED_DRAFT
    recognizer.extract_recipe.assert_called_once_with([b"page 1", b"page 2"])


async def test_an_error_in_the_worker_fails_the_extraction(settings, pending_job, recognizer):
    extraction, job_id = pending_job
    recognizer.extract_recipe.side_effect = MemoryError

    tasks.run_job(settings, job_id)

    with pytest.raises(ExtractionFailedError):
        await extraction


async def test_the_worker_skips_a_cancelled_job(settings, pending_job, recognizer):
    extraction, job_id = pending_job
    extraction.cancel()
    await asyncio.wait([extraction])

    tasks.run_job(settings, job_id)

    recognizer.extract_recipe.assert_not_called()


async def test_a_stopped_worker_is_reported_without_queueing(extractor, task_queue):
    with pytest.raises(ExtractionUnavailableError):
        await extractor.extract_recipe([b"page"])

    assert task_queue.tasks == []


async def test_a_worker_that_stops_during_a_job_is_reported(settings, context, pending_job):
    extraction, _ = pending_job

    await context.redis.delete(get_heartbeat_key(settings))

    with pytest.raises(ExtractionUnavailableError):
        await extraction


async def test_the_heartbeat_expires_unless_it_is_renewed(settings, context):
    stop_event = threading.Event()
    stop_event.wait = lambda _timeout: stop_event.set()

    tasks.send_heartbeats(settings, stop_event)

    assert await context.redis.ttl(get_heartbeat_key(settings)) > 0
