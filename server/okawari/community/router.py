from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from okawari.community.listings import get_community_page
from okawari.community.recipes import list_shared_arrangements, list_visible_recipes
from okawari.community.schemas import (
    ArrangementPage,
    CommunityFilter,
    CommunityPage,
    RecipeLookup,
    VisibleRecipe,
)
from okawari.dependencies import CurrentUser, DatabaseSession
from okawari.errors import NotFoundError

MAX_OFFSET = 1_000_000

router = APIRouter(tags=["community"])


@router.get("/community/recipes")
async def list_community_recipes(
    community_filter: Annotated[CommunityFilter, Query()],
    user: CurrentUser,
    session: DatabaseSession,
) -> CommunityPage:
    """Each word of `query` must occur in the title, an ingredient's name or a tag."""
    return await get_community_page(session, user.id, community_filter)


@router.post("/recipes/lookup")
async def look_up_recipes(
    body: RecipeLookup, user: CurrentUser, session: DatabaseSession
) -> list[VisibleRecipe]:
    """Return those of the recipes that the user may view."""
    return await list_visible_recipes(session, user.id, body.ids)


@router.get("/recipes/{recipe_id}")
async def get_recipe(recipe_id: UUID, user: CurrentUser, session: DatabaseSession) -> VisibleRecipe:
    recipes = await list_visible_recipes(session, user.id, [recipe_id])
    if not recipes:
        raise NotFoundError(f"No visible recipe has id={recipe_id}")
    return recipes[0]


@router.get("/recipes/{recipe_id}/arrangements")
async def list_arrangements(
    recipe_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> ArrangementPage:
    """Only the recipe's author may list its arrangements."""
    return await list_shared_arrangements(session, user.id, recipe_id, offset)
