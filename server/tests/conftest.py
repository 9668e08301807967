"""Every test gets a new app on an empty PostgreSQL database that the migrations built."""

import os
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from psycopg import sql
from sqlalchemy import text

from dev.accounts import sign_in_without_code
from dev.databases import add_database_suffix, connect_database, empty_database, migrate_database
from dev.fake_extractor import FakePhotoExtractor
from dev.identity_provider import LocalIdentityProvider
from dev.redis_keys import delete_redis_keys
from dev.settings import load_development_settings
from okawari.adapters import create_adapters
from okawari.groups.service import leave_group
from okawari.main import create_app
from okawari.memberships.models import Group
from okawari.memberships.service import add_member
from okawari.sync.locks import lock_related_users
from tests.support.sockets import TestSocket, serve_app
from tests.support.task_queue import RecordingTaskQueue
from tests.support.users import TestUser

# These take minutes and need more programs. `pytest tests/system` runs them.
collect_ignore = ["system"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    worker_name = os.environ.get("PYTEST_XDIST_WORKER")
    suffix = f"test_{worker_name}" if worker_name else "test"
    url = add_database_suffix(load_development_settings().database_url, suffix)
    empty_database(url)
    migrate_database(url)
    return url


@pytest.fixture(scope="session")
def delete_all_rows(database_url):
    with connect_database(database_url) as connection:
        table_names = connection.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
        ).fetchall()
        # Foreign keys are checked at the end of a statement, so one statement needs no order.
        deletions = sql.SQL(", ").join(
            sql.SQL("{} AS (DELETE FROM {})").format(
                sql.Identifier(f"deleted_{name}"), sql.Identifier(name)
            )
            for (name,) in table_names
        )
        yield lambda: connection.execute(sql.SQL("WITH {} SELECT").format(deletions))


@pytest.fixture
def settings(database_url, delete_all_rows, tmp_path):
    delete_all_rows()
    settings = load_development_settings(
        database_url=database_url,
        database_pool_size=5,
        redis_key_prefix=f"okawari-test-{uuid4().hex}",
        media_directory=tmp_path / "media",
        s3_bucket=None,
    )
    yield settings
    delete_redis_keys(settings.redis_url, settings.redis_key_prefix)


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture(scope="session")
def identity_provider():
    return LocalIdentityProvider()


@pytest.fixture
def adapters(settings, task_queue, identity_provider):
    return replace(
        create_adapters(settings),
        task_queue=task_queue,
        photo_extractor=FakePhotoExtractor(),
        google_transport=identity_provider,
    )


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    yield app
    await app.state.context.close()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def exit_stack(app):
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(app):
    def create(token=None, client_ip="127.0.0.1"):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app, client=(client_ip, 50000)),
            base_url="http://okawari.test",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create


@pytest.fixture
def client(create_client):
    """A guest."""
    return create_client()


@pytest.fixture
def create_user(context, create_client):
    async def create(name):
        """Sign in as `name`. The same name again gives a second device of that user."""
        email = f"{name.lower().replace(' ', '.')}@example.com"
        response = await sign_in_without_code(context, email, name)
        return TestUser(response.account.id, email, response.token, create_client(response.token))

    return create


@pytest.fixture
async def alice(create_user):
    return await create_user("Alice")


@pytest.fixture
async def bob(create_user):
    return await create_user("Bob")


@pytest.fixture
async def carol(create_user):
    return await create_user("Carol")


@pytest.fixture
def join_group(context):
    async def join(group_id, user):
        async with context.begin_transaction() as session:
            lock = await lock_related_users(session, user.id, group_ids=[group_id])
            await add_member(session, lock, group_id, user.id)

    return join


@pytest.fixture
def remove_from_group(context):
    async def remove(group_id, user):
        async with context.begin_transaction() as session:
            lock = await lock_related_users(session, user.id)
            await leave_group(session, lock, group_id, user.id)

    return remove


@pytest.fixture
def create_group(context, join_group):
    async def create(owner, *members):
        """Return the new group's id. The members join in the given order."""
        group = Group(
            name="Household",
            owner_id=owner.id,
            invite_code=uuid4().hex[:8].upper(),
            invite_expires_at=datetime.now(UTC) + timedelta(days=7),
        )
        async with context.begin_transaction() as session:
            session.add(group)
        for user in (owner, *members):
            await join_group(group.id, user)
        return group.id

    return create


@pytest.fixture
def execute_sql(context):
    async def execute(statement, **parameters):
        """Run and commit one statement, and return its rows if it has any."""
        async with context.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute


@pytest.fixture
async def server_url(app, exit_stack):
    return await exit_stack.enter_async_context(serve_app(app))


@pytest.fixture
def connect_socket(server_url, exit_stack):
    async def connect(user):
        socket = TestSocket()
        exit_stack.push_async_callback(socket.client.disconnect)
        await socket.connect(server_url, user.token)
        return socket

    return connect
