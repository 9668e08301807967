from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, true, tuple_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.errors import NotFoundError
from okawari.feed.cursors import FEED_START, FeedPosition, decode_cursor, encode_cursor
from okawari.feed.schemas import FeedPage, SharedMeal
from okawari.groups.access import get_group
from okawari.groups.authors import is_author_shown_to
from okawari.memberships.models import Membership
from okawari.records.models import MealEvent, MealRecord, Recipe
from okawari.records.visibility import (
    is_offered_to_groups,
    is_permitted_by_operator,
    is_visible_to,
    select_group_ids,
)

PAGE_SIZE = 20
RECENT_MEAL_COUNT = 50
MAX_EVENT_MEAL_COUNT = 200

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
GROUP_IDS = bindparam("group_ids", type_=ARRAY(Uuid))


def select_shared_meals(limit: int, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select the newest meals that are shared with any of `group_ids`.

    Each member's meals are read from the index in order and then merged, so the cost depends on
    the member count and not on the meal count.
    """
    sort_columns = ("date", "created_at", "id")
    member_ids = select(Membership.user_id).where(Membership.group_id == func.any(GROUP_IDS))
    member_meals = (
        select(MealRecord)
        .where(
            MealRecord.owner_id == User.id,
            MealRecord.group_ids.overlap(GROUP_IDS),
            is_offered_to_groups(MealRecord),
            is_permitted_by_operator(MealRecord),
            *conditions,
        )
        .order_by(*(getattr(MealRecord, name).desc() for name in sort_columns))
        .limit(limit)
        .lateral()
    )
    meals = (
        select(member_meals, User.display_name.label("author_name"))
        .join_from(User, member_meals, true())
        .where(User.id.in_(member_ids), is_author_shown_to(VIEWER_ID))
        .order_by(*(member_meals.c[name].desc() for name in sort_columns))
        .limit(limit)
        .subquery()
    )
    visible_recipe_id = select(Recipe.id).where(
        Recipe.id == meals.c.recipe_id, is_visible_to(Recipe, VIEWER_ID)
    )
    meal_group_id = func.unnest(meals.c.group_ids).column_valued()
    shared_group_id = select(meal_group_id).where(meal_group_id == func.any(GROUP_IDS)).limit(1)
    computed_columns = {"recipe_id": visible_recipe_id, "group_id": shared_group_id}
    return select(
        *(meals.c[name] for name in SharedMeal.model_fields if name not in computed_columns),
        *(column.scalar_subquery().label(name) for name, column in computed_columns.items()),
    ).order_by(*(meals.c[name].desc() for name in sort_columns))


# The statements are built once, because building one takes longer than executing it.
SELECT_FEED_PAGE = select_shared_meals(
    PAGE_SIZE + 1,
    tuple_(MealRecord.date, MealRecord.created_at, MealRecord.id)
    < tuple_(bindparam("date"), bindparam("created_at"), bindparam("id")),
)
SELECT_RECENT_MEALS = select_shared_meals(RECENT_MEAL_COUNT, MealRecord.owner_id != VIEWER_ID)
SELECT_EVENT_MEALS = select_shared_meals(
    MAX_EVENT_MEAL_COUNT,
    MealRecord.owner_id != VIEWER_ID,
    MealRecord.event_id == bindparam("event_id"),
)


async def fetch_meals(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[SharedMeal]:
    rows = await session.execute(statement, parameters)
    return [SharedMeal.model_validate(row._asdict()) for row in rows]


async def get_feed_page(
    session: AsyncSession, group_id: UUID, viewer_id: UUID, cursor: str | None
) -> FeedPage:
    position = FEED_START if cursor is None else decode_cursor(cursor)
    await get_group(session, group_id, viewer_id)
    meals = await fetch_meals(
        session, SELECT_FEED_PAGE, viewer_id=viewer_id, group_ids=[group_id], **position._asdict()
    )
    if len(meals) <= PAGE_SIZE:
        return FeedPage(items=meals, next_cursor=None)
    last_meal = meals[PAGE_SIZE - 1]
    next_position = FeedPosition(last_meal.date, last_meal.created_at, last_meal.id)
    return FeedPage(items=meals[:PAGE_SIZE], next_cursor=encode_cursor(next_position))


async def list_recent_meals(session: AsyncSession, viewer_id: UUID) -> list[SharedMeal]:
    group_ids = list(await session.scalars(select_group_ids(viewer_id)))
    return await fetch_meals(session, SELECT_RECENT_MEALS, viewer_id=viewer_id, group_ids=group_ids)


async def list_event_meals(
    session: AsyncSession, event_id: UUID, viewer_id: UUID
) -> list[SharedMeal]:
    """A meal is listed only if it and the event are shared with the same group of the viewer's."""
    event_group_ids = await session.scalar(
        select(MealEvent.group_ids).where(
            MealEvent.id == event_id, is_visible_to(MealEvent, viewer_id)
        )
    )
    if event_group_ids is None:
        raise NotFoundError(f"Event {event_id} does not exist")
    viewer_group_ids = await session.scalars(select_group_ids(viewer_id))
    group_ids = list(set(event_group_ids).intersection(viewer_group_ids))
    return await fetch_meals(
        session, SELECT_EVENT_MEALS, viewer_id=viewer_id, group_ids=group_ids, event_id=event_id
    )
