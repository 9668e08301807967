from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, update

from okawari.account.models import User
from okawari.dependencies import Context, CurrentUser, DatabaseSession
from okawari.rate_limits import RateLimit
from okawari.safety.blocks import add_block, get_blocked_users, remove_block
from okawari.safety.reports import save_report
from okawari.safety.schemas import BlockedUser, ReportReceipt, ReportRequest, SupportLinks

REPORTS_PER_USER = RateLimit("reports-per-user", "30/hour")

router = APIRouter(tags=["safety"])


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> ReportReceipt:
    """Reporting the same target again replaces the earlier report and reopens it."""
    await context.rate_limiter.check(REPORTS_PER_USER, str(user.id))
    return await save_report(session, user.id, body)


@router.get("/blocks")
async def list_blocked_users(user: CurrentUser, session: DatabaseSession) -> list[BlockedUser]:
    return await get_blocked_users(session, user.id)


@router.put("/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await add_block(session, user.id, user_id)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await remove_block(session, user.id, user_id)


@router.put("/community/rules-acceptance", status_code=204)
async def accept_community_rules(user: CurrentUser, session: DatabaseSession) -> None:
    await session.execute(
        update(User)
        .where(User.id == user.id, User.rules_accepted_at.is_(None))
        .values(rules_accepted_at=func.now())
    )


@router.get("/support-links")
async def get_support_links(context: Context) -> SupportLinks:
    return SupportLinks.model_validate(context.settings)
