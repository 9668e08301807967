import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.account.models import User
from okawari.auth.models import UserSession
from okawari.auth.sessions import AuthenticatedUser, authenticate_session, authenticate_token
from okawari.context import AppContext
from okawari.error_handlers import OUTAGE_ERRORS, convert_to_api_error
from okawari.errors import (
    ApiError,
    InvalidRequestError,
    UnauthenticatedError,
    describe_validation_errors,
)
from okawari.realtime.hub import get_user_room
from okawari.schemas import Schema

logger = logging.getLogger(__name__)

SESSION_CHECK_INTERVAL_SECONDS = 15

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class SocketRequest:
    context: AppContext
    session: AsyncSession
    user: AuthenticatedUser


@dataclass(frozen=True)
class SocketEvent(Generic[PayloadT]):
    """An event that clients send. Like a route, `handle` runs authenticated, in one transaction.

    The acknowledgement is `{ok: true, data}`, or `{ok: false, error}` for an ApiError.
    """

    name: str
    payload_schema: type[PayloadT]
    handle: Callable[[SocketRequest, PayloadT], Awaitable[Schema | None]]

    def parse_payload(self, data: object) -> PayloadT:
        try:
            return self.payload_schema.model_validate(data)
        except ValidationError as error:
            raise InvalidRequestError(describe_validation_errors(error.errors())) from error


class SocketGateway:
    """Authenticates the sockets of this process and dispatches their events."""

    def __init__(self, context: AppContext, events: Iterable[SocketEvent[Any]]) -> None:
        self._context = context
        self._server = context.realtime.server
        self._session_ids: dict[str, UUID] = {}
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        for event in events:
            self._server.on(event.name, partial(self._handle_event, event))

    async def monitor_sessions(self) -> None:
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            try:
                await self.disconnect_inactive_sessions()
            except OUTAGE_ERRORS as error:
                logger.warning("The session check failed with %s", type(error).__name__)

    async def disconnect_inactive_sessions(self) -> None:
        """Cover what revocation cannot signal: suspension by SQL, expiry and a Redis outage."""
        session_ids = dict(self._session_ids)
        if not session_ids:
            return
        async with self._context.begin_transaction() as session:
            active_ids = set(
                await session.scalars(
                    select(UserSession.id)
                    .join(User)
                    .where(
                        UserSession.id == func.any(list(session_ids.values())),
                        UserSession.expires_at > func.now(),
                        User.suspended_at.is_(None),
                    )
                )
            )
        for socket_id, session_id in session_ids.items():
            if session_id not in active_ids:
                await self._server.disconnect(socket_id, ignore_queue=True)

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise SocketRefusedError(UnauthenticatedError.code)
        try:
            user = await authenticate_token(self._context, token)
            await self._update_socket_ids(
                user.session_id, func.array_append(UserSession.socket_ids, socket_id)
            )
        except (ApiError, *OUTAGE_ERRORS) as error:
            raise SocketRefusedError(convert_to_api_error(error).code) from error
        self._session_ids[socket_id] = user.session_id
        await self._server.enter_room(socket_id, get_user_room(user.id))

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        session_id = self._session_ids.pop(socket_id, None)
        if session_id is None:
            return
        try:
            await self._update_socket_ids(
                session_id, func.array_remove(UserSession.socket_ids, socket_id)
            )
        except OUTAGE_ERRORS as error:
            logger.warning("Unregistering a socket failed with %s", type(error).__name__)

    async def _update_socket_ids(self, session_id: UUID, socket_ids: ColumnElement[Any]) -> None:
        async with self._context.autocommit_engine.connect() as connection:
            await connection.execute(
                update(UserSession)
                .where(UserSession.id == session_id)
                .values(socket_ids=socket_ids)
            )

    async def _handle_event(
        self, event: SocketEvent[Any], socket_id: str, data: object = None
    ) -> dict[str, Any]:
        try:
            result = await self._run_event(event, socket_id, data)
        except (ApiError, *OUTAGE_ERRORS) as error:
            return {"ok": False, "error": convert_to_api_error(error).to_response().model_dump()}
        return {"ok": True, "data": result.model_dump(mode="json") if result else None}

    async def _run_event(
        self, event: SocketEvent[Any], socket_id: str, data: object
    ) -> Schema | None:
        session_id = self._session_ids.get(socket_id)
        if session_id is None:
            raise UnauthenticatedError("The socket is not connected")
        user = await authenticate_session(self._context, session_id)
        payload = event.parse_payload(data)
        async with self._context.begin_transaction() as session:
            return await event.handle(SocketRequest(self._context, session, user), payload)
