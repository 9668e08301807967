import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    Executable,
    Text,
    Uuid,
    and_,
    bindparam,
    delete,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.context import AppContext
from okawari.errors import NotFoundError, UnauthenticatedError
from okawari.media.errors import MediaIdTakenError, MediaQuotaExceededError
from okawari.media.files import MediaFiles, prepare_files, write_files
from okawari.media.models import DiscardedMedia, Media
from okawari.media.schemas import MEDIA_URL_PREFIX, MediaKind
from okawari.records.models import MealEvent, MealRecord, Recipe
from okawari.records.visibility import is_visible_to

UPLOAD_GRACE_PERIOD = timedelta(hours=1)
PHOTO_COLUMNS = (
    (Recipe, Recipe.photo_urls),
    (MealRecord, MealRecord.photo_urls),
    (MealEvent, MealEvent.scene_photo_urls),
)

# Decoding the largest photo takes hundreds of megabytes, so uploads take turns.
encoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-encoding")


def build_readable_media_statement() -> Executable:
    """A photo is readable through a record of its uploader's; audio by its uploader only."""
    user_id = bindparam("user_id", type_=Uuid[UUID]())
    is_listed_by_visible_record: list[ColumnElement[bool]] = [
        exists().where(
            urls.contains(bindparam("urls", type_=ARRAY(Text))),
            model.owner_id.is_not_distinct_from(Media.uploader_id),
            is_visible_to(model, user_id),
        )
        for model, urls in PHOTO_COLUMNS
    ]
    return select(Media).where(
        Media.id == bindparam("media_id"),
        or_(
            Media.uploader_id == user_id,
            and_(Media.kind == "photo", or_(*is_listed_by_visible_record)),
        ),
    )


SELECT_READABLE_MEDIA = build_readable_media_statement()


def get_media_url(media_id: UUID) -> str:
    return f"{MEDIA_URL_PREFIX}{media_id}"


async def get_readable_media(session: AsyncSession, user_id: UUID, media_id: UUID) -> Media:
    parameters = {"user_id": user_id, "media_id": media_id, "urls": [get_media_url(media_id)]}
    media: Media | None = await session.scalar(SELECT_READABLE_MEDIA, parameters)
    if media is None:
        raise NotFoundError(f"Media {media_id} was not found")
    return media


async def store_upload(
    context: AppContext, user_id: UUID, media_id: UUID, kind: MediaKind, upload: BinaryIO
) -> None:
    """Store the upload unless the user has stored `media_id` before.

    There are two transactions, because no connection or lock is held while files are written.
    The first marks the files as discarded, so that they are deleted if the second never commits.
    """
    loop = asyncio.get_running_loop()
    files = await loop.run_in_executor(encoding_executor, prepare_files, kind, upload)
    storage_id = uuid4()
    async with context.begin_transaction() as session:
        if await is_uploaded(session, user_id, media_id):
            return
        await check_quota(session, context, user_id, files)
        delete_after = datetime.now(UTC) + UPLOAD_GRACE_PERIOD
        session.add(DiscardedMedia(storage_id=storage_id, delete_after=delete_after))

    await asyncio.to_thread(write_files, context.adapters.media_storage, storage_id, files)

    async with context.begin_transaction() as session:
        await lock_uploader(session, user_id)
        if await is_uploaded(session, user_id, media_id):
            return
        await check_quota(session, context, user_id, files)
        inserted_id = await session.scalar(
            insert(Media)
            .values(
                id=media_id,
                uploader_id=user_id,
                kind=kind,
                content_type=files.content_type,
                storage_id=storage_id,
                byte_count=files.count_bytes(),
            )
            .on_conflict_do_nothing()
            .returning(Media.id)
        )
        if inserted_id is None:
            raise MediaIdTakenError(f"Media {media_id} belongs to another user")
        await session.execute(delete(DiscardedMedia).where(DiscardedMedia.storage_id == storage_id))


async def lock_uploader(session: AsyncSession, user_id: UUID) -> None:
    """Serialize with the user's other uploads, for the quota, and with account deletion."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise UnauthenticatedError("The account is deleted")


async def is_uploaded(session: AsyncSession, user_id: UUID, media_id: UUID) -> bool:
    media = await session.get(Media, media_id)
    if media is not None and media.uploader_id != user_id:
        raise MediaIdTakenError(f"Media {media_id} belongs to another user")
    return media is not None


async def check_quota(
    session: AsyncSession, context: AppContext, user_id: UUID, files: MediaFiles
) -> None:
    used_bytes = await session.scalar(
        select(func.sum(Media.byte_count)).where(Media.uploader_id == user_id)
    )
    quota_megabytes = context.settings.media_quota_megabytes
    if (used_bytes or 0) + files.count_bytes() > quota_megabytes * 1024**2:
        raise MediaQuotaExceededError(f"A user's media must not exceed {quota_megabytes} MB")
