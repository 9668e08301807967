from uuid import UUID

from fastapi import APIRouter

from okawari.dependencies import CurrentUser, DatabaseSession
from okawari.dish_requests import service
from okawari.dish_requests.schemas import DishRequestDetail, DishRequestInput

router = APIRouter(prefix="/groups/{group_id}/requests", tags=["dish requests"])


@router.get("")
async def list_dish_requests(
    group_id: UUID, user: CurrentUser, session: DatabaseSession
) -> list[DishRequestDetail]:
    return await service.list_requests(session, group_id, user.id)


@router.post("", status_code=201)
async def create_dish_request(
    group_id: UUID, body: DishRequestInput, user: CurrentUser, session: DatabaseSession
) -> DishRequestDetail:
    return await service.create_request(session, group_id, user.id, body.dish_name)


@router.delete("/{request_id}", status_code=204)
async def withdraw_dish_request(
    group_id: UUID, request_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.withdraw_request(session, group_id, user.id, request_id)
