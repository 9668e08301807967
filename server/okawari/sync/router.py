"""The routes return JSON that is already in its final form; `response_model` documents it."""

from datetime import UTC, datetime

from fastapi import APIRouter, Response
from pydantic_core import to_json

from okawari.account.import_count import merge_import_count
from okawari.account.models import User
from okawari.account.schemas import Account
from okawari.dependencies import CurrentUser, DatabaseSession
from okawari.sync.pull import pull_page
from okawari.sync.push import push_changes
from okawari.sync.schemas import (
    MAX_PAGE_ENTRY_COUNT,
    MigrateRequest,
    MigrateResponse,
    PullRequest,
    PullResponse,
    PushRequest,
    PushResponse,
)

JSON_MEDIA_TYPE = "application/json"

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model=PushResponse)
async def push_records(body: PushRequest, user: CurrentUser, session: DatabaseSession) -> Response:
    """Apply each change at most once. The results are in the order of the changes."""
    results = await push_changes(session, user.id, body.changes)
    return Response(to_json({"results": results}), media_type=JSON_MEDIA_TYPE)


@router.post("/pull", response_model=PullResponse)
async def pull_records(body: PullRequest, user: CurrentUser, session: DatabaseSession) -> Response:
    """Return the next page of records and removals after `cursor`."""
    page = await pull_page(session, user.id, body.cursor, body.limit or MAX_PAGE_ENTRY_COUNT)
    return Response(page, media_type=JSON_MEDIA_TYPE)


@router.post("/migrate", response_model=MigrateResponse)
async def migrate_records(
    body: MigrateRequest, user: CurrentUser, session: DatabaseSession
) -> Response:
    """Upload one page of a device's data after sign-in. Repeating a page changes nothing."""
    results = await push_changes(session, user.id, body.changes, body.records)
    user_row = await session.get_one(User, user.id)
    if body.import_count is not None:
        merge_import_count(
            user_row, body.import_count.month, body.import_count.count, datetime.now(UTC)
        )
    content = {"results": results, "account": Account.model_validate(user_row).model_dump()}
    return Response(to_json(content), media_type=JSON_MEDIA_TYPE)
