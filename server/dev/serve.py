"""Run the API, the Celery worker and a local SMTP sink for development or end-to-end tests."""

import argparse
import asyncio
import os
import signal
import sys
from contextlib import ExitStack, suppress
from dataclasses import replace
from tempfile import TemporaryDirectory
from uuid import uuid4

import psycopg
import redis
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import (
    add_database_suffix,
    connect_database,
    create_database_if_absent,
    empty_database,
    migrate_database,
)
from dev.fake_extractor import FakePhotoExtractor
from dev.identity_provider import LOCAL_CLIENT_ID, LocalIdentityProvider
from dev.mail_sink import MailSink
from dev.processes import WORKER_COMMAND, run_process
from dev.redis_keys import delete_redis_keys
from dev.settings import SERVER_DIRECTORY, load_development_settings
from okawari.adapters import Adapters, create_adapters
from okawari.logs import configure_logging
from okawari.settings import Settings

STARTER_RECIPES_PATH = SERVER_DIRECTORY / "starter_recipes.sql"
DEVELOPMENT_DEFAULTS = {
    "LOG_LEVEL": "WARNING",
    "CONTACT_EMAIL": "support@example.com",
    "PRIVACY_POLICY_URL": "https://example.com/privacy",
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument(
        "--test",
        action="store_true",
        help="use an emptied <database>_e2e, temporary media, a private queue and high IP limits",
    )
    return parser.parse_args()


def print_code(address: str, code: str) -> None:
    print(f"Sign-in code for {address}: {code}", flush=True)


def check_services(settings: Settings) -> None:
    """Exit with instructions if PostgreSQL or Redis does not answer."""
    try:
        connect_database(settings.database_url, "postgres").close()
    except psycopg.OperationalError as error:
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(settings.database_url)}. "
            f"Start it, or set DATABASE_URL.\n{error}"
        )
    try:
        with redis.Redis.from_url(settings.redis_url) as client:
            client.ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL.\n{error}")


def create_test_environment(settings: Settings, resources: ExitStack) -> dict[str, str]:
    key_prefix = f"okawari-e2e-{uuid4().hex}"
    resources.callback(delete_redis_keys, settings.redis_url, key_prefix)
    return {
        "DATABASE_URL": add_database_suffix(settings.database_url, "e2e"),
        "REDIS_KEY_PREFIX": key_prefix,
        "MEDIA_DIRECTORY": resources.enter_context(TemporaryDirectory(prefix="okawari-media-")),
        "S3_BUCKET": "",
        "IP_RATE_LIMIT_MULTIPLIER": "10000",
        "DATABASE_POOL_SIZE": "5",
    }


def prepare_database(database_url: str, *, empty: bool) -> None:
    try:
        create_database_if_absent(database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"Cannot create {make_url(database_url)}. Grant CREATEDB to the role.")
    if empty:
        empty_database(database_url)
    migrate_database(database_url)
    with connect_database(database_url) as connection:
        connection.execute(STARTER_RECIPES_PATH.read_bytes())


def create_dev_adapters(settings: Settings, *, is_test: bool) -> Adapters:
    adapters = create_adapters(settings)
    if settings.google_ios_client_id == LOCAL_CLIENT_ID:
        adapters = replace(adapters, google_transport=LocalIdentityProvider())
    if is_test:
        adapters = replace(adapters, photo_extractor=FakePhotoExtractor(adapters.photo_extractor))
    return adapters


async def run_servers(settings: Settings, adapters: Adapters, host: str, port: int) -> None:
    mail_sink = MailSink(on_code=print_code)
    async with mail_sink.listen() as smtp_port:
        smtp_environment = {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_USERNAME": "",
        }
        with run_process(WORKER_COMMAND, smtp_environment):
            app = create_dev_app(settings, adapters, mail_sink)
            config = uvicorn.Config(
                app, host, port, log_config=None, proxy_headers=False, timeout_graceful_shutdown=1
            )
            print(f"API: http://{host}:{port}", flush=True)
            await uvicorn.Server(config).serve()


def serve() -> None:
    arguments = parse_arguments()
    # uvicorn raises the signal again after its shutdown. An exception lets the clean-up run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    settings = load_development_settings()
    check_services(settings)
    with ExitStack() as resources, suppress(KeyboardInterrupt):
        # The worker reads its settings from the environment too.
        os.environ["ENVIRONMENT"] = "development"
        for name, value in DEVELOPMENT_DEFAULTS.items():
            os.environ[name] = os.environ.get(name) or value
        has_google_client = settings.google_ios_client_id or settings.google_android_client_id
        if arguments.test or not has_google_client:
            os.environ["GOOGLE_IOS_CLIENT_ID"] = LOCAL_CLIENT_ID
        if arguments.test:
            os.environ.update(create_test_environment(settings, resources))
        settings = load_development_settings()
        configure_logging(settings)
        prepare_database(settings.database_url, empty=arguments.test)
        adapters = create_dev_adapters(settings, is_test=arguments.test)
        asyncio.run(run_servers(settings, adapters, arguments.host, arguments.port))


if __name__ == "__main__":
    serve()
