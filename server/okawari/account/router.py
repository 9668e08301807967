from typing import Annotated

from fastapi import APIRouter, Query

from okawari.account.deletion import delete_user
from okawari.account.schemas import Account, AccountUpdate
from okawari.account.users import load_user
from okawari.dependencies import CurrentUser, DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return Account.model_validate(await load_user(session, user.id))


@router.patch("")
async def update_account(
    body: AccountUpdate, user: CurrentUser, session: DatabaseSession
) -> Account:
    user_row = await load_user(session, user.id)
    user_row.display_name = body.display_name
    return Account.model_validate(user_row)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser,
    session: DatabaseSession,
    delete_community_recipes: Annotated[bool, Query(alias="deleteCommunityRecipes")] = False,
) -> None:
    await delete_user(session, user.id, keep_community_recipes=not delete_community_recipes)
