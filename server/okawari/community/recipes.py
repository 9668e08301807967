"""Reads recipes that sync does not carry to the viewer's device."""

from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.community.schemas import ArrangementPage, ListedRecipe, VisibleRecipe
from okawari.errors import NotFoundError
from okawari.records.models import Recipe
from okawari.records.visibility import is_published, is_shared_with, is_visible_to
from okawari.safety.blocks import is_blocked_by

ARRANGEMENT_PAGE_SIZE = 30

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IS_AUTHOR_UNBLOCKED = ~is_blocked_by(VIEWER_ID, Recipe.owner_id)
AUTHOR_NAME = select(User.display_name).where(User.id == Recipe.owner_id).label("author_name")
SUMMARY_COLUMNS = (
    Recipe.id,
    Recipe.title,
    Recipe.photo_urls[1].label("photo_url"),
    Recipe.is_official,
    AUTHOR_NAME,
)

SELECT_VISIBLE_RECIPES = select(
    *(column for column in Recipe.__table__.columns if column.name in VisibleRecipe.model_fields),
    AUTHOR_NAME,
).where(
    Recipe.id == any_(bindparam("recipe_ids", type_=ARRAY(Uuid))),
    is_visible_to(Recipe, VIEWER_ID),
    IS_AUTHOR_UNBLOCKED,
)


async def list_visible_recipes(
    session: AsyncSession, viewer_id: UUID, recipe_ids: list[UUID]
) -> list[VisibleRecipe]:
    parameters = {"viewer_id": viewer_id, "recipe_ids": recipe_ids}
    rows = await session.execute(SELECT_VISIBLE_RECIPES, parameters)
    return [VisibleRecipe.model_validate(row) for row in rows]


async def list_shared_arrangements(
    session: AsyncSession, author_id: UUID, recipe_id: UUID, offset: int
) -> ArrangementPage:
    """List the arrangements that are in the community or in one of the author's groups."""
    is_authored = and_(Recipe.id == recipe_id, Recipe.owner_id == author_id, ~Recipe.deleted)
    if await session.scalar(select(Recipe.id).where(is_authored)) is None:
        raise NotFoundError(f"The user owns no recipe with id={recipe_id}")

    statement = (
        select(*SUMMARY_COLUMNS, func.count().over().label("total_count"))
        .where(
            Recipe.source_recipe_id == recipe_id,
            is_published() | is_shared_with(Recipe, author_id),
            IS_AUTHOR_UNBLOCKED,
        )
        .order_by(Recipe.created_at.desc(), Recipe.id)
        .offset(offset)
        .limit(ARRANGEMENT_PAGE_SIZE)
    )
    rows = (await session.execute(statement, {"viewer_id": author_id})).all()
    total_count = rows[0].total_count if rows else 0
    next_offset = offset + len(rows)
    return ArrangementPage(
        items=[ListedRecipe.model_validate(row) for row in rows],
        total_count=total_count,
        next_offset=next_offset if next_offset < total_count else None,
    )
