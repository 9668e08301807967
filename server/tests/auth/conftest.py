from dataclasses import dataclass

import httpx
import pytest

from tests.support.task_queue import RecordingTaskQueue

EMAIL = "cook@example.com"


@dataclass
class SignInForm:
    client: httpx.AsyncClient
    task_queue: RecordingTaskQueue

    async def request_code(self, email=EMAIL, language="en"):
        body = {"email": email, "language": language}
        return await self.client.post("/auth/request-code", json=body)

    async def receive_code(self, email=EMAIL):
        response = await self.request_code(email)
        assert response.status_code == 202, response.text
        _task_name, _email, code, _language = self.task_queue.tasks[-1]
        return code

    async def verify(self, code, email=EMAIL):
        return await self.client.post("/auth/verify-code", json={"email": email, "code": code})

    async def guess_wrongly(self, count):
        return [await self.verify("wrong") for _ in range(count)]


@pytest.fixture
def form(client, task_queue):
    return SignInForm(client, task_queue)


@pytest.fixture
def advance_time(execute_sql):
    async def advance(interval):
        await execute_sql(
            "UPDATE sign_in_codes SET sent_at = sent_at - CAST(:interval AS interval),"
            " first_failure_at = first_failure_at - CAST(:interval AS interval)",
            interval=interval,
        )

    return advance
