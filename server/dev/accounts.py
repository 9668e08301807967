from okawari.auth.email_addresses import normalize_email
from okawari.auth.schemas import SignInResponse
from okawari.auth.sessions import get_or_create_user, start_session
from okawari.context import AppContext


async def sign_in_without_code(
    context: AppContext, email: str, display_name: str | None = None
) -> SignInResponse:
    async with context.begin_transaction() as session:
        user = await get_or_create_user(session, normalize_email(email))
        if display_name is not None:
            user.display_name = display_name
        return await start_session(session, context.settings, user)
