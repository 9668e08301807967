from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.auth.sessions import AuthenticatedUser, authenticate_token
from okawari.context import AppContext
from okawari.errors import UnauthenticatedError


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.begin_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a failed commit is an error.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    context: Context, credentials: BearerCredentials
) -> AuthenticatedUser | None:
    """Return None for a guest. An invalid token is an error, not a guest."""
    if credentials is None:
        return None
    return await authenticate_token(context, credentials.credentials)


OptionalUser = Annotated[AuthenticatedUser | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> AuthenticatedUser:
    if user is None:
        raise UnauthenticatedError("The Authorization header must hold a bearer token")
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
