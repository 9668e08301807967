"""Each service is killed during use and started again, on private instances."""

import asyncio
from contextlib import suppress

import httpx
import pytest

from dev.databases import create_database_if_absent, migrate_database
from dev.deployment import build_api_command, create_environment, is_responding
from dev.processes import WORKER_COMMAND, find_free_port, wait_until
from dev.records import build_create
from tests.support.services import ProcessService, create_redis_service, run_postgres
from tests.support.sockets import TestSocket

TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.05
CODE_REQUEST = {"email": "cook@example.com", "language": "en"}


@pytest.fixture
def postgres():
    with run_postgres() as service:
        create_database_if_absent(service.url)
        migrate_database(service.url)
        yield service


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis(redis_port, log_file):
    with create_redis_service(redis_port, log_file) as service:
        yield service


@pytest.fixture
def environment(postgres, redis, redis_port, tmp_path):
    return create_environment(postgres.url, f"redis://127.0.0.1:{redis_port}/0", tmp_path)


@pytest.fixture
def start_api(environment, processes, log_file):
    def start():
        port = find_free_port()
        url = f"http://127.0.0.1:{port}"
        service = ProcessService(
            build_api_command(port), environment, log_file, lambda: is_responding(f"{url}/health")
        )
        return processes.enter_context(service), url

    return start


@pytest.fixture
def worker(environment, processes, mail_sink, log_file):
    return processes.enter_context(ProcessService(WORKER_COMMAND, environment, log_file))


class RetryingWriter:
    """Creates records as the app does: it repeats a change until the server answers."""

    def __init__(self, device):
        self.device = device
        self.applied_ids = []
        self.failure_statuses = set()
        self.should_stop = False

    async def run(self):
        while not self.should_stop:
            change = build_create("recipes")
            while not await self.try_push(change):  # noqa: ASYNC110
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.applied_ids.append(change["recordId"])

    async def try_push(self, change):
        with suppress(httpx.TransportError):
            response = await self.device.client.post("/sync/push", json={"changes": [change]})
            if not response.is_success:
                self.failure_statuses.add(response.status_code)
            return response.is_success
        return False

    async def wait_for_more_writes(self):
        expected_count = len(self.applied_ids) + 20
        await asyncio.to_thread(wait_until, lambda: len(self.applied_ids) >= expected_count)


@pytest.mark.parametrize("name", ["api", "postgres", "redis"])
async def test_no_write_is_lost_or_repeated(start_api, postgres, redis, create_device, name):
    api, url = start_api()
    service = {"api": api, "postgres": postgres, "redis": redis}[name]
    device = await create_device("Alice", url)
    writer = RetryingWriter(device)

    async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
        for _ in range(4):
            tasks.create_task(writer.run())
        await writer.wait_for_more_writes()
        await asyncio.to_thread(service.crash)
        was_ready = await asyncio.to_thread(is_responding, f"{url}/ready")
        await asyncio.to_thread(service.start)
        await writer.wait_for_more_writes()
        writer.should_stop = True

    assert not was_ready
    assert writer.failure_statuses <= {503}
    assert sorted(await device.pull()) == sorted(writer.applied_ids)
    assert device.cursor == len(writer.applied_ids)


async def test_a_socket_is_made_to_reconnect_after_a_redis_outage(start_api, redis, create_device):
    (_, first_url), (_, second_url) = start_api(), start_api()
    device = await create_device("Alice", first_url)
    socket, reconnected_socket = TestSocket(), TestSocket()
    await socket.connect(second_url, device.token)

    redis.crash()
    await device.create("recipes")
    redis.start()

    await socket.receive("disconnect")
    await reconnected_socket.connect(second_url, device.token)
    await device.create("recipes")
    assert await reconnected_socket.receive("sync:changed") == {}
    await reconnected_socket.client.disconnect()


async def test_a_code_requested_while_the_worker_is_down_is_sent_later(
    start_api, worker, mail_sink
):
    _, url = start_api()
    worker.crash()

    async with httpx.AsyncClient() as client:
        response = await client.post(f"{url}/auth/request-code", json=CODE_REQUEST)
    worker.start()

    assert response.status_code == 202
    await asyncio.to_thread(wait_until, lambda: mail_sink.get_code(CODE_REQUEST["email"]))


@pytest.mark.usefixtures("worker")
async def test_sign_in_fails_during_a_redis_outage_and_recovers(start_api, redis, mail_sink):
    _, url = start_api()
    earlier_request = {**CODE_REQUEST, "email": "earlier@example.com"}

    async with httpx.AsyncClient(base_url=url) as client:
        await client.post("/auth/request-code", json=earlier_request)
        await asyncio.to_thread(wait_until, lambda: mail_sink.get_code(earlier_request["email"]))
        redis.crash()
        during = await client.post("/auth/request-code", json=CODE_REQUEST)
        redis.start()
        after = await client.post("/auth/request-code", json=CODE_REQUEST)

    assert (during.status_code, after.status_code) == (503, 202)
    await asyncio.to_thread(wait_until, lambda: mail_sink.get_code(CODE_REQUEST["email"]))
