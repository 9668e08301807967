from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.errors import UnauthenticatedError


async def load_user(session: AsyncSession, user_id: UUID, *, with_lock: bool = False) -> User:
    user = await session.get(
        User, user_id, with_for_update={"key_share": True} if with_lock else None
    )
    if user is None:
        raise UnauthenticatedError("The account is deleted")
    return user
