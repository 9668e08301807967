import asyncio
import hashlib
from datetime import UTC, datetime
from typing import BinaryIO

from okawari.auth.sessions import AuthenticatedUser
from okawari.context import AppContext
from okawari.imports.errors import ExtractionTimeoutError, ImportCancelledError, NoRecipeFoundError
from okawari.imports.extractor import PhotoExtractor
from okawari.imports.quota import check_quota, count_import, get_local_month
from okawari.imports.schemas import PhotoImportRequest, PhotoImportResponse, RecipeDraft
from okawari.imports.structuring.draft import Draft
from okawari.media.images import decode_photo, encode_jpeg

MAX_IMAGE_EDGE = 2000
EXTRACTION_TIMEOUT_SECONDS = 60


def normalize_photo(file: BinaryIO) -> bytes:
    """Return an upright JPEG of bounded size, or raise the media error that names the fault."""
    return encode_jpeg(decode_photo(file, MAX_IMAGE_EDGE), MAX_IMAGE_EDGE)


def compute_request_digest(idempotency_key: str, images: list[bytes]) -> str:
    return hashlib.sha256(idempotency_key.encode() + b"".join(images)).hexdigest()


async def extract_draft(
    extractor: PhotoExtractor, images: list[bytes], disconnection: asyncio.Task[None]
) -> Draft:
    extraction = asyncio.create_task(extractor.extract_recipe(images))
    try:
        await asyncio.wait(
            [extraction, disconnection],
            timeout=EXTRACTION_TIMEOUT_SECONDS,
            return_when=asyncio.FIRST_COMPLETED,
        )
    finally:
        extraction.cancel()
    if disconnection.done():
        raise ImportCancelledError("The client disconnected before the extraction finished")
    if not extraction.done():
        raise ExtractionTimeoutError(f"Extraction exceeded {EXTRACTION_TIMEOUT_SECONDS} seconds")
    draft = extraction.result()
    if draft is None:
        raise NoRecipeFoundError("No ingredients or steps were recognized in the images")
    return draft


async def import_images(
    context: AppContext,
    user: AuthenticatedUser | None,
    form: PhotoImportRequest,
    disconnection: asyncio.Task[None],
) -> PhotoImportResponse:
    """Extract a draft, and count the import only once there is a draft to return.

    Two short transactions keep a database connection from being held during the extraction.
    """
    images = [await asyncio.to_thread(normalize_photo, image.file) for image in form.images]
    request_digest = compute_request_digest(form.idempotency_key, images)
    local_month = get_local_month(datetime.now(UTC), form.time_zone)
    if user:
        async with context.begin_transaction() as session:
            await check_quota(session, user.id, request_digest, local_month)
    draft = await extract_draft(context.adapters.photo_extractor, images, disconnection)
    quota = None
    if user:
        async with context.begin_transaction() as session:
            quota = await count_import(session, user.id, request_digest, local_month)
    return PhotoImportResponse(draft=RecipeDraft.model_validate(draft), quota=quota)
