from dataclasses import replace

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.processes import find_free_port
from dev.records import build_create
from okawari.body_limit import MEGABYTE
from okawari.main import create_app
from okawari.task_queue import CeleryTaskQueue, create_celery_app

JSON_HEADERS = {"Content-Type": "application/json"}


def get_error(response):
    return response.status_code, response.json()["code"]


class ChunkedBody:
    def __init__(self):
        self.sent_megabytes = 0

    async def __aiter__(self):
        for self.sent_megabytes in range(1, 100):
            yield b" " * MEGABYTE


@pytest.fixture
def create_client_with(settings, adapters, exit_stack):
    def create(token="", **changed_settings):
        changed = settings.model_copy(update=changed_settings)
        task_queue = CeleryTaskQueue(create_celery_app(changed))
        app = create_app(changed, replace(adapters, task_queue=task_queue))
        exit_stack.push_async_callback(app.state.context.close)
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )

    return create


@pytest.mark.parametrize("path", ["/health", "/ready"])
async def test_a_working_server_is_healthy_and_ready(client, path):
    assert (await client.get(path)).json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
async def test_without_a_backing_service_it_is_healthy_but_not_ready(
    create_client_with, name, scheme
):
    client = create_client_with(**{name: f"{scheme}://127.0.0.1:{find_free_port()}/0"})

    assert (await client.get("/health")).status_code == 200
    assert get_error(await client.get("/ready")) == (503, "service_unavailable")


async def test_a_push_succeeds_without_redis(alice, create_client_with):
    client = create_client_with(alice.token, redis_url=f"redis://127.0.0.1:{find_free_port()}/0")

    response = await client.post("/sync/push", json={"changes": [build_create("recipes")]})

    assert response.json()["results"][0]["status"] == "applied"


async def test_account_deletion_succeeds_without_redis(alice, create_client_with):
    client = create_client_with(alice.token, redis_url=f"redis://127.0.0.1:{find_free_port()}/0")

    assert (await client.delete("/account")).status_code == 204


async def test_a_failed_commit_is_reported_and_not_answered_with_success(
    alice, monkeypatch, execute_sql
):
    async def lose_connection(session):
        await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    monkeypatch.setattr(AsyncSession, "commit", lose_connection)

    response = await alice.client.post("/sync/push", json={"changes": [build_create("recipes")]})

    assert get_error(response) == (503, "service_unavailable")
    assert await execute_sql("SELECT id FROM recipes") == []


async def test_an_unexpected_error_reveals_no_detail(app):
    @app.get("/failure")
    async def fail():
        raise RuntimeError("private detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    response = await httpx.AsyncClient(transport=transport).get("http://test/failure")

    assert get_error(response) == (500, "internal_error")
    assert "private" not in response.text


async def test_an_unknown_route_has_the_usual_error_body(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "binary", "deep"])
async def test_malformed_json_is_an_invalid_request(alice, body):
    response = await alice.client.post("/sync/push", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


async def test_a_declared_oversized_body_is_refused_unread(alice):
    body = ChunkedBody()
    headers = {**JSON_HEADERS, "Content-Length": str(10 * MEGABYTE + 1)}

    response = await alice.client.post("/sync/push", content=body, headers=headers)

    assert (get_error(response), body.sent_megabytes) == ((413, "request_too_large"), 0)


async def test_a_chunked_body_is_refused_as_soon_as_it_exceeds_the_limit(alice):
    body = ChunkedBody()

    response = await alice.client.post("/sync/push", content=body, headers=JSON_HEADERS)

    assert (get_error(response), body.sent_megabytes) == ((413, "request_too_large"), 11)


def test_error_codes_are_typed_in_the_openapi_document(app):
    codes = app.openapi()["components"]["schemas"]["ErrorResponse"]["properties"]["code"]["enum"]

    assert {"not_found", "code_incorrect", "media_quota_exceeded"} <= set(codes)
