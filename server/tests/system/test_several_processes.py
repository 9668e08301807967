"""Two API processes, a worker and an S3-compatible store, all with production settings."""

import asyncio
import json
from pathlib import Path

import httpx
import pytest

from dev.deployment import run_api
from dev.processes import WORKER_COMMAND, run_process, wait_until
from tests.support.images import create_wav
from tests.support.services import run_seaweedfs
from tests.support.sockets import TestSocket

EMAIL = "cook@example.com"


@pytest.fixture
def list_stored_keys(environment, processes, tmp_path, log_file):
    with (tmp_path / "seaweedfs.log").open("wb") as log:
        settings, list_keys = processes.enter_context(run_seaweedfs(tmp_path, log))
    environment.update(settings)
    return list_keys


@pytest.fixture
def api_urls(environment, processes, mail_sink, list_stored_keys, log_file):
    processes.enter_context(run_process(WORKER_COMMAND, environment, log_file))
    return [processes.enter_context(run_api(environment, output=log_file)).url for _ in range(2)]


@pytest.fixture
async def devices(api_urls, create_device):
    return [await create_device("Alice", url) for url in api_urls]


async def test_sign_in_spans_the_processes_and_logs_no_secret(api_urls, mail_sink, log_file):
    async with httpx.AsyncClient() as client:
        request = {"email": EMAIL, "language": "en"}
        await client.post(f"{api_urls[0]}/auth/request-code", json=request)
        await asyncio.to_thread(wait_until, lambda: mail_sink.get_code(EMAIL))
        verification = {"email": EMAIL, "code": mail_sink.get_code(EMAIL)}
        response = await client.post(f"{api_urls[1]}/auth/verify-code", json=verification)

    log = await asyncio.to_thread(Path(log_file.name).read_text)
    routes = [json.loads(line).get("route") for line in log.splitlines() if line.startswith("{")]
    secrets = [response.json()["token"], *verification.values()]
    assert "/auth/request-code" in routes
    assert [secret for secret in secrets if secret in log] == []


async def test_a_write_on_one_process_reaches_a_socket_on_the_other(devices, api_urls):
    socket = TestSocket()
    await socket.connect(api_urls[1], devices[1].token)

    recipe = await devices[0].create("recipes")

    await socket.receive("sync:changed")
    await socket.client.disconnect()
    assert await devices[1].pull() == {recipe["id"]: recipe}


async def test_media_uploaded_to_one_process_is_served_by_the_other(devices):
    photo_url = await devices[0].upload()
    audio_url = await devices[0].upload(create_wav(1_000_000), "audio")

    thumbnail = await devices[1].client.get(photo_url, params={"size": "thumbnail"})
    audio = await devices[1].client.get(audio_url)
    audio_start = await devices[1].client.get(audio_url, headers={"Range": "bytes=0-3"})

    assert thumbnail.content.startswith(b"\xff\xd8")
    assert audio.content == create_wav(1_000_000)
    assert (audio_start.status_code, audio_start.content) == (206, b"RIFF")


async def test_the_worker_empties_the_bucket_after_account_deletion(devices, list_stored_keys):
    await devices[0].upload()
    assert len(list_stored_keys()) == 2

    await devices[1].client.delete("/account")

    await asyncio.to_thread(wait_until, lambda: not list_stored_keys())
