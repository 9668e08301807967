from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.chat.models import ChatMessage
from okawari.chat.queries import select_visible_messages
from okawari.errors import NotFoundError
from okawari.records.models import MealRecord, Recipe
from okawari.records.visibility import is_visible_to
from okawari.safety.blocks import is_user_known_to
from okawari.safety.models import Report
from okawari.safety.schemas import ReportReceipt, ReportRequest


def select_recipe(recipe_id: UUID, reporter_id: UUID) -> Select[Any, Any]:
    ingredient_names = func.get_ingredient_names(Recipe.ingredients)
    steps = func.array_to_string(Recipe.steps, "\n")
    content = func.concat_ws("\n", Recipe.title, ingredient_names, steps, Recipe.note)
    return select(Recipe.owner_id, content).where(
        Recipe.id == recipe_id, is_visible_to(Recipe, reporter_id)
    )


def select_meal(meal_id: UUID, reporter_id: UUID) -> Select[Any, Any]:
    content = func.concat_ws("\n", MealRecord.title, MealRecord.restaurant_name, MealRecord.note)
    return select(MealRecord.owner_id, content).where(
        MealRecord.id == meal_id, is_visible_to(MealRecord, reporter_id)
    )


def select_message(message_id: UUID, reporter_id: UUID) -> Select[Any, Any]:
    return (
        select_visible_messages(reporter_id)
        .with_only_columns(ChatMessage.user_id, ChatMessage.text)
        .where(ChatMessage.id == message_id)
    )


def select_user(user_id: UUID, reporter_id: UUID) -> Select[Any, Any]:
    return select(User.id, User.display_name).where(
        User.id == user_id, is_user_known_to(reporter_id)
    )


# Each selects the target's author and text, if the reporter can see the target.
TARGET_SELECTORS = {
    "recipe": select_recipe,
    "meal": select_meal,
    "message": select_message,
    "user": select_user,
}


async def save_report(
    session: AsyncSession, reporter_id: UUID, request: ReportRequest
) -> ReportReceipt:
    select_target = TARGET_SELECTORS[request.target_type]
    target = (await session.execute(select_target(request.target_id, reporter_id))).one_or_none()
    if target is None:
        raise NotFoundError(f"No visible {request.target_type} has id={request.target_id}")
    author_id, content = target
    values = {**request.model_dump(by_alias=False), "author_id": author_id, "content": content}
    await session.execute(
        insert(Report)
        .values(reporter_id=reporter_id, **values)
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.target_type, Report.target_id],
            set_={**values, "created_at": func.now(), "resolved_at": None},
        )
    )
    return ReportReceipt(author_id=None if author_id == reporter_id else author_id)
