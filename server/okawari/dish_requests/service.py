from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.context import emit_after_commit
from okawari.dish_requests.errors import TooManyDishRequestsError
from okawari.dish_requests.models import DishRequest
from okawari.dish_requests.names import normalize_name
from okawari.dish_requests.schemas import (
    REQUEST_NEW_EVENT,
    REQUEST_WITHDRAWN_EVENT,
    DishRequestDetail,
)
from okawari.errors import NotFoundError
from okawari.groups.access import get_group, lock_group
from okawari.groups.authors import is_author_shown_to, list_recipient_ids
from okawari.realtime.schemas import GroupPayload

REQUEST_LIFETIME = timedelta(days=30)
MAX_REQUEST_COUNT_PER_MEMBER = 30

IS_EXPIRED = DishRequest.created_at <= func.now() - REQUEST_LIFETIME


async def list_requests(
    session: AsyncSession, group_id: UUID, user_id: UUID
) -> list[DishRequestDetail]:
    await get_group(session, group_id, user_id)
    requests = await session.scalars(
        select(DishRequest)
        .join(User)
        .where(DishRequest.group_id == group_id, ~IS_EXPIRED, is_author_shown_to(user_id))
        .order_by(DishRequest.created_at)
    )
    return [DishRequestDetail.model_validate(request) for request in requests]


async def create_request(
    session: AsyncSession, group_id: UUID, user_id: UUID, dish_name: str
) -> DishRequestDetail:
    """Asking for the same dish again renews the member's request instead of adding one."""
    locked = await lock_group(session, group_id, user_id)
    await session.execute(delete(DishRequest).where(DishRequest.group_id == group_id, IS_EXPIRED))
    normalized_name = normalize_name(dish_name)
    await check_request_count(session, group_id, user_id, normalized_name)
    rows = await session.scalars(
        insert(DishRequest)
        .values(
            group_id=group_id, user_id=user_id, dish_name=dish_name, normalized_name=normalized_name
        )
        .on_conflict_do_update(
            index_elements=["group_id", "user_id", "normalized_name"],
            set_={"created_at": func.now()},
        )
        .returning(DishRequest)
    )
    request = DishRequestDetail.model_validate(rows.one())
    recipient_ids = await list_recipient_ids(session, user_id, locked.member_ids)
    emit_after_commit(session, REQUEST_NEW_EVENT, request, recipient_ids)
    return request


async def check_request_count(
    session: AsyncSession, group_id: UUID, user_id: UUID, normalized_name: str
) -> None:
    other_request_counts = await session.scalars(
        select(func.count()).where(
            DishRequest.group_id == group_id,
            DishRequest.user_id == user_id,
            DishRequest.normalized_name != normalized_name,
        )
    )
    if other_request_counts.one() >= MAX_REQUEST_COUNT_PER_MEMBER:
        raise TooManyDishRequestsError(
            f"A member can have at most {MAX_REQUEST_COUNT_PER_MEMBER} requests in a group"
        )


async def withdraw_request(
    session: AsyncSession, group_id: UUID, user_id: UUID, request_id: UUID
) -> None:
    locked = await lock_group(session, group_id, user_id)
    deleted_id = await session.scalar(
        delete(DishRequest)
        .where(
            DishRequest.id == request_id,
            DishRequest.group_id == group_id,
            DishRequest.user_id == user_id,
        )
        .returning(DishRequest.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"The user has no request {request_id} in group {group_id}")
    payload = GroupPayload(group_id=group_id)
    emit_after_commit(session, REQUEST_WITHDRAWN_EVENT, payload, locked.member_ids)
