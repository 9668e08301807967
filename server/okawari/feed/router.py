from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from okawari.dependencies import CurrentUser, DatabaseSession
from okawari.feed import service
from okawari.feed.schemas import FeedPage, SharedMeal

router = APIRouter(tags=["feed"])


@router.get("/groups/{group_id}/feed")
async def get_feed_page(
    group_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    cursor: Annotated[str | None, Query(max_length=200)] = None,
) -> FeedPage:
    """The meals that members have shared with the group, newest first."""
    return await service.get_feed_page(session, group_id, user.id, cursor)


@router.get("/feed/recent")
async def list_recent_meals(user: CurrentUser, session: DatabaseSession) -> list[SharedMeal]:
    """The newest meals of other members, across the user's groups."""
    return await service.list_recent_meals(session, user.id)


@router.get("/events/{event_id}/meals")
async def list_event_meals(
    event_id: UUID, user: CurrentUser, session: DatabaseSession
) -> list[SharedMeal]:
    """The meals that other members have linked to a shared event."""
    return await service.list_event_meals(session, event_id, user.id)
