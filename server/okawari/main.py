import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from okawari.account.router import router as account_router
from okawari.adapters import Adapters, create_adapters
from okawari.auth.router import router as auth_router
from okawari.body_limit import BodyLimitMiddleware
from okawari.chat.events import CHAT_EVENTS
from okawari.chat.router import router as chat_router
from okawari.community.router import router as community_router
from okawari.context import AppContext
from okawari.dish_requests.router import router as dish_requests_router
from okawari.error_handlers import register_error_handlers
from okawari.errors import ErrorResponse
from okawari.feed.router import router as feed_router
from okawari.google_sign_in.router import router as google_sign_in_router
from okawari.groups.router import router as groups_router
from okawari.health.router import router as health_router
from okawari.imports.router import router as imports_router
from okawari.logs import AccessLogMiddleware, configure_logging
from okawari.media.router import router as media_router
from okawari.realtime.gateway import SocketEvent, SocketGateway
from okawari.safety.router import router as safety_router
from okawari.settings import Settings
from okawari.sync.router import router as sync_router

ROUTERS = (
    health_router,
    auth_router,
    google_sign_in_router,
    account_router,
    sync_router,
    media_router,
    imports_router,
    groups_router,
    feed_router,
    dish_requests_router,
    chat_router,
    community_router,
    safety_router,
)
SOCKET_EVENTS: tuple[SocketEvent[Any], ...] = CHAT_EVENTS


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    session_monitor = asyncio.create_task(app.state.socket_gateway.monitor_sessions())
    try:
        yield
    finally:
        session_monitor.cancel()
        await app.state.context.close()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Okawari API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Client error"},
            "5XX": {"model": ErrorResponse, "description": "Server error"},
        },
        docs=None,
    )
    context = AppContext(settings, adapters)
    app.state.context = context
    app.state.socket_gateway = SocketGateway(context, SOCKET_EVENTS)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", socketio.ASGIApp(context.realtime.server, socketio_path=None))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    return app


def create_production_app() -> FastAPI:
    """The factory for `uvicorn --factory okawari.main:create_production_app`."""
    settings = Settings()
    configure_logging(settings)
    return create_app(settings, create_adapters(settings))
