"""The production app plus what development needs: CORS for the preview, and test logins."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import update

from dev.accounts import sign_in_without_code
from dev.identity_provider import LocalIdentityProvider, create_identity_router
from dev.mail_sink import MailSink
from okawari.adapters import Adapters
from okawari.auth.codes import RESEND_INTERVAL
from okawari.auth.email_addresses import normalize_email
from okawari.auth.models import SignInCode
from okawari.auth.schemas import SignInResponse
from okawari.dependencies import ClientIp, Context, DatabaseSession
from okawari.errors import NotFoundError
from okawari.main import create_app
from okawari.schemas import Schema
from okawari.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


class Address(Schema):
    email: str


class TestLogin(Address):
    display_name: str | None = None


async def require_loopback_client(client_ip: ClientIp) -> None:
    """The API may listen on the LAN for phones, and these routes sign anybody in."""
    if not ip_address(client_ip).is_loopback:
        raise NotFoundError("Not Found")


def create_dev_router(mail_sink: MailSink) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_client)]
    )

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        code = mail_sink.get_code(normalize_email(email))
        if code is None:
            raise NotFoundError(f"No code has been sent to {email}")
        return {"code": code}

    @router.post("/allow-resend", status_code=204)
    async def allow_resend(body: Address, session: DatabaseSession) -> None:
        """End the address's resend wait and forget its last message."""
        email = normalize_email(body.email)
        mail_sink.messages_by_address.pop(email, None)
        await session.execute(
            update(SignInCode)
            .where(SignInCode.email == email)
            .values(sent_at=SignInCode.sent_at - RESEND_INTERVAL)
        )

    @router.post("/sessions")
    async def create_session(body: TestLogin, context: Context) -> SignInResponse:
        return await sign_in_without_code(context, body.email, body.display_name)

    return router


def create_dev_app(settings: Settings, adapters: Adapters, mail_sink: MailSink) -> FastAPI:
    app = create_app(settings, adapters)
    dev_router = create_dev_router(mail_sink)
    if isinstance(adapters.google_transport, LocalIdentityProvider):
        dev_router.include_router(create_identity_router(adapters.google_transport))
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
