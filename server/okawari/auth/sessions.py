from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.account.schemas import Account
from okawari.auth.errors import AccountSuspendedError, SuspendedSignInError
from okawari.auth.models import UserSession
from okawari.auth.schemas import SignInResponse
from okawari.context import AppContext, run_after_commit
from okawari.errors import UnauthenticatedError
from okawari.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
EXTENSION_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"
MAX_TOKEN_LENGTH = 512

SELECT_ACTIVE_SESSION = (
    select(User.id, User.display_name, User.suspended_at, UserSession.expires_at)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now())
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    display_name: str


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    """`email` must be normalized, and the caller must have verified that the user controls it."""
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def start_session(session: AsyncSession, settings: Settings, user: User) -> SignInResponse:
    if user.suspended_at is not None:
        raise SuspendedSignInError("The account is suspended")
    user_session = UserSession(user_id=user.id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    # The token has no `exp` claim: the session row holds the expiry, which use extends.
    token = jwt.encode(
        {"sid": str(user_session.id)}, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM
    )
    return SignInResponse(token=token, account=Account.model_validate(user))


async def authenticate_token(context: AppContext, token: str) -> AuthenticatedUser:
    # python-jose parses the header before it verifies anything, and deep nesting would overflow.
    if len(token) > MAX_TOKEN_LENGTH or not token.isascii():
        raise UnauthenticatedError("The session token is malformed")
    try:
        claims = jwt.decode(token, context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
    except JWTError as error:
        raise UnauthenticatedError("The session token is invalid") from error
    return await authenticate_session(context, UUID(claims["sid"]))


async def authenticate_session(context: AppContext, session_id: UUID) -> AuthenticatedUser:
    # A connection of its own, so that a slow route holds none before its first statement.
    async with context.autocommit_engine.connect() as connection:
        result = await connection.execute(SELECT_ACTIVE_SESSION, {"session_id": session_id})
        row = result.one_or_none()
        if row is None:
            raise UnauthenticatedError("The session is expired or revoked")
        if row.suspended_at is not None:
            raise AccountSuspendedError("The account is suspended")
        extended_expiry = datetime.now(UTC) + SESSION_LIFETIME
        if extended_expiry - row.expires_at > EXTENSION_INTERVAL:
            await connection.execute(
                update(UserSession)
                .where(UserSession.id == session_id)
                .values(expires_at=extended_expiry)
            )
    return AuthenticatedUser(id=row.id, session_id=session_id, display_name=row.display_name)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and disconnect their sockets after the commit."""
    socket_id_lists = await session.scalars(
        delete(UserSession).where(condition).returning(UserSession.socket_ids)
    )
    socket_ids = [socket_id for socket_ids in socket_id_lists for socket_id in socket_ids]
    run_after_commit(session, lambda context: context.realtime.disconnect(socket_ids))
