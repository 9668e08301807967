from contextlib import suppress
from uuid import UUID

from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import String, delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.auth.models import SignInCode, UserSession
from okawari.auth.sessions import revoke_sessions
from okawari.context import AppContext, run_after_commit
from okawari.groups.service import leave_group
from okawari.media.cleanup import discard_media
from okawari.media.models import Media
from okawari.media.schemas import MEDIA_URL_PREFIX
from okawari.media.tasks import DELETE_DISCARDED_FILES_TASK
from okawari.records.models import PlanEntry, Recipe, ShoppingItem
from okawari.records.visibility import is_published
from okawari.sync.entries import EntryBatch
from okawari.sync.locks import UserLock, lock_related_users

GROUP_OWNABLE_MODELS = (PlanEntry, ShoppingItem)


async def delete_user(
    session: AsyncSession, user_id: UUID, *, keep_community_recipes: bool
) -> None:
    """Delete the account. Every table that references `users` and is not handled here cascades."""
    lock = await lock_related_users(
        session, user_id, group_ids=await get_contributed_group_ids(session, user_id)
    )
    await revoke_sessions(session, UserSession.user_id == user_id)
    for group_id in sorted(lock.get_group_ids(user_id)):
        await leave_group(session, lock, group_id, user_id)
    await clear_group_record_author(session, lock, user_id)
    if keep_community_recipes:
        await detach_community_recipes(session, user_id)
    await discard_media(session, Media.uploader_id == user_id)
    email = await session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    run_after_commit(session, request_file_deletion)


async def request_file_deletion(context: AppContext) -> None:
    # The account is deleted either way, and the scheduler runs this task every hour.
    with suppress(BrokerError):
        await context.adapters.task_queue.enqueue(DELETE_DISCARDED_FILES_TASK)


async def get_contributed_group_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """The groups that hold a record that the user added, including groups that they have left."""
    statement = union(
        *(select(model.group_id).where(model.added_by == user_id) for model in GROUP_OWNABLE_MODELS)
    )
    return [group_id for group_id in await session.scalars(statement) if group_id is not None]


async def clear_group_record_author(session: AsyncSession, lock: UserLock, user_id: UUID) -> None:
    entries = EntryBatch()
    for model in GROUP_OWNABLE_MODELS:
        rows = await session.execute(
            update(model)
            .where(model.added_by == user_id, model.group_id.is_not(None))
            .values(added_by=None, updated_at=func.now())
            .returning(model.id, model.group_id)
        )
        for row in rows:
            entries.add(lock.get_member_ids([row.group_id]), model.__tablename__, row.id)
    await entries.write(session)


async def detach_community_recipes(session: AsyncSession, user_id: UUID) -> None:
    """Keep the published recipes and their photos, with no owner and no recording."""
    photo_url_lists = await session.scalars(
        update(Recipe)
        .where(Recipe.owner_id == user_id, is_published())
        .values(owner_id=None, audio_urls=[])
        .returning(Recipe.photo_urls)
    )
    photo_urls = [url for photo_urls in photo_url_lists for url in photo_urls]
    media_url = MEDIA_URL_PREFIX + Media.id.cast(String)
    await session.execute(
        update(Media)
        .where(Media.uploader_id == user_id, Media.kind == "photo")
        .where(media_url == func.any(photo_urls))
        .values(uploader_id=None)
    )
