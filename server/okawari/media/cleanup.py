import asyncio
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.media.files import delete_files
from okawari.media.models import DiscardedMedia, Media
from okawari.media.storage import MediaStorage

UNLISTED_RETENTION = timedelta(days=30)
DELETION_BATCH_SIZE = 50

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


async def delete_discarded_files(session: AsyncSession, storage: MediaStorage) -> int:
    """Delete one batch of the media that is due, and return its size.

    A failure rolls the batch back, so the next run tries again.
    """
    due_ids = (
        select(DiscardedMedia.storage_id)
        .where(DiscardedMedia.delete_after <= func.now())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    storage_ids = (await session.scalars(due_ids)).all()
    for storage_id in storage_ids:
        await asyncio.to_thread(delete_files, storage, storage_id)
    await session.execute(delete(DiscardedMedia).where(DiscardedMedia.storage_id.in_(storage_ids)))
    return len(storage_ids)
