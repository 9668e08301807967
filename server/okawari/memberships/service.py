"""Membership writes and their effect on sync. The caller holds the lock and checks permission."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.context import emit_after_commit
from okawari.memberships.models import Membership
from okawari.realtime.schemas import FEED_UPDATE_EVENT, GroupPayload
from okawari.records.models import MealEvent, MealRecord, PlanEntry, Recipe, ShoppingItem
from okawari.records.visibility import is_offered_to_groups
from okawari.sync.collections import COLLECTIONS
from okawari.sync.entries import EntryBatch
from okawari.sync.locks import UserLock


async def add_member(
    session: AsyncSession, lock: UserLock, group_id: UUID, user_id: UUID
) -> Membership:
    """Add the user and queue the group's records for them. `lock` must cover the group."""
    membership = Membership(group_id=group_id, user_id=user_id)
    session.add(membership)
    await session.flush()
    lock.member_ids_by_group.setdefault(group_id, set()).add(user_id)
    entries = EntryBatch()
    await add_group_record_entries(session, lock, entries, group_id, user_id)
    await entries.write(session)
    return membership


async def remove_member(
    session: AsyncSession, lock: UserLock, group_id: UUID, user_id: UUID
) -> None:
    """Remove the user and unshare their records. `lock` must cover all of that user's groups."""
    entries = EntryBatch()
    await add_group_record_entries(session, lock, entries, group_id, user_id)
    await unshare_records(session, lock, entries, group_id, user_id)
    await session.execute(
        delete(Membership).where(Membership.group_id == group_id, Membership.user_id == user_id)
    )
    await entries.write(session)
    member_ids = lock.member_ids_by_group[group_id]
    member_ids.remove(user_id)
    emit_after_commit(session, FEED_UPDATE_EVENT, GroupPayload(group_id=group_id), member_ids)


async def add_group_record_entries(
    session: AsyncSession, lock: UserLock, entries: EntryBatch, group_id: UUID, user_id: UUID
) -> None:
    """Add the user's entries for what they read through the group. They must be a member."""
    other_member_ids = lock.get_member_ids([group_id]) - {user_id}
    for owned_model in (PlanEntry, ShoppingItem):
        statement = select(owned_model.id).where(owned_model.group_id == group_id)
        for record_id in await session.scalars(statement):
            entries.add([user_id], owned_model.__tablename__, record_id)
    for shared_model in (Recipe, MealEvent):
        statement = select(shared_model.id).where(
            shared_model.owner_id.in_(other_member_ids),
            shared_model.group_ids.contains([group_id]),
            is_offered_to_groups(shared_model),
        )
        for record_id in await session.scalars(statement):
            entries.add([user_id], shared_model.__tablename__, record_id)


async def unshare_records(
    session: AsyncSession, lock: UserLock, entries: EntryBatch, group_id: UUID, user_id: UUID
) -> None:
    for model in (Recipe, MealRecord, MealEvent):
        collection = COLLECTIONS[model.__tablename__]
        rows = await session.execute(
            update(model)
            .where(model.owner_id == user_id, model.group_ids.contains([group_id]))
            .values(group_ids=func.array_remove(model.group_ids, group_id), updated_at=func.now())
            .returning(model.id, model.group_ids, is_offered_to_groups(model))
            .execution_options(synchronize_session=False)
        )
        for record_id, remaining_group_ids, is_offered in rows:
            reader_ids = {user_id}
            if is_offered and collection.syncs_to_shared_groups:
                reader_ids |= lock.get_member_ids([group_id, *remaining_group_ids])
            entries.add(reader_ids, collection.name, record_id)
