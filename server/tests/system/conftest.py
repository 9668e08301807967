"""Fixtures that run the production entry points as separate processes on loopback."""

import asyncio
from contextlib import ExitStack

import httpx
import pytest

from dev.deployment import create_login, open_scratch_environment
from dev.mail_sink import MailSink
from tests.support.users import TestUser


@pytest.fixture
def environment():
    with open_scratch_environment("system") as environment:
        yield environment


@pytest.fixture
def processes(environment):
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def log_file(tmp_path):
    with (tmp_path / "processes.log").open("ab") as file:
        yield file


@pytest.fixture
async def mail_sink(environment):
    sink = MailSink()
    async with sink.listen() as port:
        environment["SMTP_PORT"] = str(port)
        yield sink


@pytest.fixture
async def create_device(environment):
    clients = []

    async def create(name, api_url):
        login = await asyncio.to_thread(create_login, environment, name)
        clients.append(httpx.AsyncClient(base_url=api_url, headers=login.headers, timeout=60))
        return TestUser(login.id, f"{name.lower()}@example.com", login.token, clients[-1])

    yield create
    for client in clients:
        await client.aclose()
