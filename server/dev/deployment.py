"""Runs the production entry points on loopback, for benchmarks and system checks."""

import secrets
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID, uuid4

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import add_database_suffix, open_scratch_database
from dev.processes import find_free_port, run_process, wait_until
from dev.redis_keys import delete_redis_keys
from dev.settings import load_development_settings
from okawari.auth.schemas import SignInResponse
from okawari.auth.sessions import get_or_create_user, start_session
from okawari.database import run_in_transaction

PRODUCTION_APP_FACTORY = "okawari.main:create_production_app"


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]


@dataclass(frozen=True)
class Login:
    id: UUID
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def create_environment(database_url: str, redis_url: str, media_directory: Path) -> dict[str, str]:
    return {
        "ENVIRONMENT": "production",
        "SECRET_KEY": secrets.token_urlsafe(32),
        "MAIL_SENDER": "Okawari <okawari@example.com>",
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": f"okawari-scratch-{uuid4().hex}",
        "MEDIA_DIRECTORY": str(media_directory),
        "S3_BUCKET": "",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
    }


@contextmanager
def open_scratch_environment(database_suffix: str) -> Iterator[dict[str, str]]:
    """Yield production settings for a temporary database, Redis prefix and media directory."""
    settings = load_development_settings()
    database_url = add_database_suffix(settings.database_url, database_suffix)
    with open_scratch_database(database_url), TemporaryDirectory() as media_directory:
        environment = create_environment(database_url, settings.redis_url, Path(media_directory))
        try:
            yield environment
        finally:
            delete_redis_keys(settings.redis_url, environment["REDIS_KEY_PREFIX"])


def is_responding(url: str) -> bool:
    try:
        return httpx.get(url).is_success
    except httpx.TransportError:
        return False


def build_api_command(port: int, factory: str = PRODUCTION_APP_FACTORY) -> list[str]:
    return [
        *(sys.executable, "-m", "uvicorn", "--factory", factory, "--port", str(port)),
        *("--no-proxy-headers", "--no-access-log", "--timeout-keep-alive", "75"),
    ]


@contextmanager
def run_api(
    environment: Mapping[str, str],
    *,
    factory: str = PRODUCTION_APP_FACTORY,
    output: IO[bytes] | None = None,
) -> Iterator[ApiProcess]:
    port = find_free_port()
    with run_process(build_api_command(port, factory), environment, output) as process:
        url = f"http://127.0.0.1:{port}"
        wait_until(lambda: process.poll() is not None or is_responding(f"{url}/health"))
        if process.returncode is not None:
            raise RuntimeError(f"{factory} exited with status {process.returncode}")
        yield ApiProcess(url, process)


def create_login(environment: Mapping[str, str], name: str) -> Login:
    """Start a session for `name`. The same name again gives another device of that user."""
    settings = load_development_settings(
        database_url=environment["DATABASE_URL"], secret_key=environment["SECRET_KEY"]
    )

    async def sign_in(session: AsyncSession) -> SignInResponse:
        user = await get_or_create_user(session, f"{name.lower()}@example.com")
        user.display_name = name
        return await start_session(session, settings, user)

    response = run_in_transaction(settings, sign_in)
    return Login(response.account.id, response.token)
