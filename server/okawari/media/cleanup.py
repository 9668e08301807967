import asyncio
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.media.files import delete_files
from okawari.media.models import DiscardedMedia, Media
from okawari.media.storage import MediaStorage

UNLISTED_RETENTION = timedelta(days=30)

UPDATE_UNLISTED_SINCE = text("""
    WITH listed AS (
        SELECT unnest(photo_urls || audio_urls) AS url FROM recipes WHERE NOT deleted
        UNION SELECT unnest(photo_urls) FROM meal_records WHERE NOT deleted
        UNION SELECT unnest(scene_photo_urls) FROM events WHERE NOT deleted
    ),
    states AS (
        SELECT id, listed.url IS NOT NULL AS is_listed
        FROM media LEFT JOIN listed ON listed.url = '/media/' || media.id
    )
    UPDATE media SET unlisted_since = CASE WHEN is_listed THEN NULL ELSE now() END
    FROM states
    WHERE states.id = media.id AND is_listed = (unlisted_since IS NOT NULL)
""")


async def discard_media(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the media rows that match `condition`, and queue their files for deletion."""
    deleted = delete(Media).where(condition).returning(Media.storage_id).cte()
    await session.execute(insert(DiscardedMedia).from_select(["storage_id"], select(deleted)))


async def discard_unlisted_media(session: AsyncSession) -> None:
    await session.execute(UPDATE_UNLISTED_SINCE)
    await discard_media(session, Media.unlisted_since < func.now() - UNLISTED_RETENTION)


async def delete_discarded_files(session: AsyncSession, storage: MediaStorage) -> None:
    """Delete the files that are due. A failure rolls back, so the next run tries again."""
    storage_ids = await session.scalars(
        delete(DiscardedMedia)
        .where(DiscardedMedia.delete_after <= func.now())
        .returning(DiscardedMedia.storage_id)
    )
    for storage_id in storage_ids:
        await asyncio.to_thread(delete_files, storage, storage_id)
