import asyncio
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, File, Query, Request

from okawari.account.users import load_user
from okawari.dependencies import ClientIp, Context, CurrentUser, DatabaseSession, OptionalUser
from okawari.imports.quota import compute_quota, get_local_month
from okawari.imports.schemas import (
    ImportQuota,
    PhotoImportRequest,
    PhotoImportResponse,
    RecipeDraft,
    TextImportRequest,
    TimeZoneName,
    VoiceImportRequest,
)
from okawari.imports.service import import_images
from okawari.imports.structuring.spoken import structure_transcript
from okawari.imports.structuring.written import structure_text
from okawari.rate_limits import RateLimit

# These count attempts, to protect the worker and the API. The monthly quota counts successes.
GUEST_PHOTO_LIMIT = RateLimit("guest-photo-import", "20/hour")
MEMBER_PHOTO_LIMIT = RateLimit("member-photo-import", "60/hour")
TEXT_LIMIT = RateLimit("text-import", "120/minute")

router = APIRouter(prefix="/imports", tags=["imports"])


async def wait_for_disconnection(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass


@router.get("/quota")
async def get_import_quota(
    session: DatabaseSession,
    user: CurrentUser,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")],
) -> ImportQuota:
    local_month = get_local_month(datetime.now(UTC), time_zone)
    return compute_quota(await load_user(session, user.id), local_month)


@router.post("/photo")
async def import_photo(
    request: Request,
    context: Context,
    user: OptionalUser,
    client_ip: ClientIp,
    form: Annotated[PhotoImportRequest, File()],
) -> PhotoImportResponse:
    """Read up to four images as the pages of one recipe. Disconnecting cancels the import."""
    if user:
        await context.rate_limiter.check(MEMBER_PHOTO_LIMIT, str(user.id))
    else:
        await context.rate_limiter.check_ip(GUEST_PHOTO_LIMIT, client_ip)
    disconnection = asyncio.create_task(wait_for_disconnection(request))
    try:
        return await import_images(context, user, form, disconnection)
    finally:
        disconnection.cancel()


@router.post("/voice")
async def import_voice(
    context: Context, client_ip: ClientIp, body: VoiceImportRequest
) -> RecipeDraft:
    await context.rate_limiter.check_ip(TEXT_LIMIT, client_ip)
    return RecipeDraft.model_validate(
        await asyncio.to_thread(structure_transcript, body.transcript)
    )


@router.post("/text")
async def import_text(
    context: Context, client_ip: ClientIp, body: TextImportRequest
) -> RecipeDraft:
    await context.rate_limiter.check_ip(TEXT_LIMIT, client_ip)
    return RecipeDraft.model_validate(await asyncio.to_thread(structure_text, body.text))
