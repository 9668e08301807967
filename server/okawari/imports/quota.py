"""The monthly limit on a member's photo imports."""

from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.account.users import load_user
from okawari.imports.errors import ImportQuotaExceededError
from okawari.imports.models import CountedImport
from okawari.imports.schemas import ImportQuota

MONTHLY_IMPORT_LIMIT = 5


def get_local_month(now: datetime, time_zone: str) -> str:
    return now.astimezone(ZoneInfo(time_zone)).strftime("%Y-%m")


def compute_quota(user: User, local_month: str) -> ImportQuota:
    """The stored month never moves backward, so a change of time zone cannot reset the count."""
    month = max(local_month, user.imports_month or "")
    used_count = user.imports_used_this_month if month == user.imports_month else 0
    year, month_number = map(int, month.split("-"))
    return ImportQuota(
        month=month,
        used_count=used_count,
        remaining_count=max(MONTHLY_IMPORT_LIMIT - used_count, 0),
        limit=MONTHLY_IMPORT_LIMIT,
        resets_on=date(year + month_number // 12, month_number % 12 + 1, 1),
    )


async def is_counted(session: AsyncSession, user_id: UUID, request_digest: str) -> bool:
    return await session.get(CountedImport, (user_id, request_digest)) is not None


def require_remaining_import(quota: ImportQuota) -> None:
    if quota.remaining_count == 0:
        raise ImportQuotaExceededError(
            f"All {quota.limit} photo imports of {quota.month} are used; "
            f"the count resets on {quota.resets_on}"
        )


async def check_quota(
    session: AsyncSession, user_id: UUID, request_digest: str, local_month: str
) -> None:
    """Refuse before recognition starts. `count_import` decides between concurrent requests."""
    user = await load_user(session, user_id)
    if not await is_counted(session, user_id, request_digest):
        require_remaining_import(compute_quota(user, local_month))


async def count_import(
    session: AsyncSession, user_id: UUID, request_digest: str, local_month: str
) -> ImportQuota:
    user = await load_user(session, user_id, with_lock=True)
    quota = compute_quota(user, local_month)
    if await is_counted(session, user_id, request_digest):
        return quota
    require_remaining_import(quota)
    if quota.month != user.imports_month:
        await session.execute(delete(CountedImport).where(CountedImport.user_id == user_id))
    session.add(CountedImport(user_id=user_id, request_digest=request_digest))
    user.imports_month = quota.month
    user.imports_used_this_month = quota.used_count + 1
    return compute_quota(user, local_month)
