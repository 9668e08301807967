import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response, UploadFile

from okawari.dependencies import Context, CurrentUser
from okawari.media.files import get_storage_key
from okawari.media.schemas import MediaKind, MediaSize, UploadedMedia
from okawari.media.service import get_media_url, get_readable_media, store_upload

# A shared cache must not store the file, and a private one must ask again, since access can end.
RESPONSE_HEADERS = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
FILE_RESPONSE = {"content": {"image/jpeg": BINARY_CONTENT, "audio/*": BINARY_CONTENT}}

router = APIRouter(prefix="/media", tags=["media"])


@router.put("/{media_id}")
async def upload_media(
    media_id: UUID, file: UploadFile, user: CurrentUser, context: Context, kind: MediaKind = "photo"
) -> UploadedMedia:
    """Store a photo or a recording. A repeat changes nothing, and no record changes."""
    await store_upload(context, user.id, media_id, kind, file.file)
    return UploadedMedia(url=get_media_url(media_id))


@router.get(
    "/{media_id}", response_class=Response, responses={200: FILE_RESPONSE, 206: FILE_RESPONSE}
)
async def get_media(
    media_id: UUID,
    user: CurrentUser,
    context: Context,
    size: MediaSize = "full",
    range_header: Annotated[str | None, Header(alias="Range", include_in_schema=False)] = None,
) -> Response:
    # The transaction ends before the storage is called, which may be slow.
    async with context.begin_transaction() as session:
        media = await get_readable_media(session, user.id, media_id)
    key = get_storage_key(media.storage_id, size if media.kind == "photo" else "full")
    response = await asyncio.to_thread(
        context.adapters.media_storage.create_response, key, media.content_type, range_header
    )
    response.headers.update(RESPONSE_HEADERS)
    return response
