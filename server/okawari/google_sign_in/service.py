from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.auth.email_addresses import normalize_email
from okawari.auth.sessions import get_or_create_user
from okawari.google_sign_in.errors import EmailNotVerifiedError
from okawari.google_sign_in.id_tokens import IdTokenClaims
from okawari.google_sign_in.models import GoogleIdentity


async def get_or_link_user(session: AsyncSession, claims: IdTokenClaims) -> User:
    """Return the linked user, or link the Google account to the user with its verified address."""
    linked_user = await session.scalar(
        select(User).join(GoogleIdentity).where(GoogleIdentity.subject == claims.sub)
    )
    if linked_user is not None:
        return linked_user
    if not claims.email_verified:
        raise EmailNotVerifiedError("The email_verified claim of idToken is not true")
    user = await get_or_create_user(session, normalize_email(claims.email))
    await session.execute(
        insert(GoogleIdentity).values(subject=claims.sub, user_id=user.id).on_conflict_do_nothing()
    )
    return user
