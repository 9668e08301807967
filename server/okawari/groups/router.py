from uuid import UUID

from fastapi import APIRouter, Depends

from okawari.dependencies import ClientIp, Context, CurrentUser, DatabaseSession
from okawari.groups import service
from okawari.groups.queries import get_group_detail, get_invite_preview, list_group_details
from okawari.groups.schemas import GroupDetail, GroupInput, InviteInput, InvitePreview
from okawari.rate_limits import RateLimit

INVITE_ATTEMPTS_PER_USER = RateLimit("invite-attempts-per-user", "30/hour")
INVITE_ATTEMPTS_PER_IP = RateLimit("invite-attempts-per-ip", "200/hour")

router = APIRouter(tags=["groups"])


async def limit_invite_attempts(user: CurrentUser, context: Context, client_ip: ClientIp) -> None:
    await context.rate_limiter.check(INVITE_ATTEMPTS_PER_USER, str(user.id))
    await context.rate_limiter.check_ip(INVITE_ATTEMPTS_PER_IP, client_ip)


@router.get("/groups")
async def list_groups(user: CurrentUser, session: DatabaseSession) -> list[GroupDetail]:
    return await list_group_details(session, user.id)


@router.post("/groups", status_code=201)
async def create_group(
    body: GroupInput, user: CurrentUser, session: DatabaseSession
) -> GroupDetail:
    group_id = await service.create_group(session, user.id, body.name)
    return await get_group_detail(session, group_id, user.id)


@router.patch("/groups/{group_id}")
async def rename_group(
    group_id: UUID, body: GroupInput, user: CurrentUser, session: DatabaseSession
) -> GroupDetail:
    await service.rename_group(session, group_id, user.id, body.name)
    return await get_group_detail(session, group_id, user.id)


@router.post("/groups/{group_id}/invite-code")
async def renew_invite_code(
    group_id: UUID, user: CurrentUser, session: DatabaseSession
) -> GroupDetail:
    await service.renew_invite_code(session, group_id, user.id)
    return await get_group_detail(session, group_id, user.id)


@router.delete("/groups/{group_id}/members/{member_id}", status_code=204)
async def end_membership(
    group_id: UUID, member_id: UUID, user: CurrentUser, session: DatabaseSession
) -> None:
    """Leave the group by naming oneself, or remove another member as the owner."""
    await service.end_membership(session, group_id, user.id, member_id)


# A code travels in the body, because proxies log URLs.
@router.post("/invites/preview", dependencies=[Depends(limit_invite_attempts)])
async def preview_invite(
    body: InviteInput, user: CurrentUser, session: DatabaseSession
) -> InvitePreview:
    return await get_invite_preview(session, body.code, user.id)


@router.post("/invites/accept", dependencies=[Depends(limit_invite_attempts)])
async def accept_invite(
    body: InviteInput, user: CurrentUser, session: DatabaseSession
) -> GroupDetail:
    group_id = await service.join_group(session, user.id, body.code)
    return await get_group_detail(session, group_id, user.id)
