from fastapi import APIRouter

from okawari.auth.codes import RESEND_INTERVAL, consume_code, issue_code
from okawari.auth.email_addresses import normalize_email
from okawari.auth.models import UserSession
from okawari.auth.schemas import CodeRequest, CodeRequestResponse, CodeVerification, SignInResponse
from okawari.auth.sessions import get_or_create_user, revoke_sessions, start_session
from okawari.auth.tasks import SEND_SIGN_IN_CODE_TASK
from okawari.context import enqueue_after_commit
from okawari.dependencies import ClientIp, Context, CurrentUser, DatabaseSession
from okawari.rate_limits import RateLimit

CODE_REQUESTS_PER_IP = RateLimit("code-requests-per-ip", "30/hour")
CODE_REQUESTS_PER_ADDRESS = RateLimit("code-requests-per-address", "10/hour")
VERIFICATIONS_PER_IP = RateLimit("code-verifications-per-ip", "60/hour")

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=202)
async def request_code(
    body: CodeRequest, context: Context, session: DatabaseSession, client_ip: ClientIp
) -> CodeRequestResponse:
    email = normalize_email(body.email)
    await context.rate_limiter.check_ip(CODE_REQUESTS_PER_IP, client_ip)
    code = await issue_code(session, email)
    # Checked after issue_code, so that a request inside the resend interval does not count.
    await context.rate_limiter.check(CODE_REQUESTS_PER_ADDRESS, email)
    enqueue_after_commit(session, SEND_SIGN_IN_CODE_TASK, email, code, body.language)
    return CodeRequestResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@router.post("/verify-code")
async def verify_code(
    body: CodeVerification, context: Context, session: DatabaseSession, client_ip: ClientIp
) -> SignInResponse:
    """Sign in, creating the account if the address has none."""
    email = normalize_email(body.email)
    await context.rate_limiter.check_ip(VERIFICATIONS_PER_IP, client_ip)
    if error := await consume_code(session, email, body.code):
        # Raising rolls the transaction back, and the failure counts must persist.
        await session.commit()
        raise error
    user = await get_or_create_user(session, email)
    return await start_session(session, context.settings, user)


@router.post("/sign-out", status_code=204)
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await revoke_sessions(session, UserSession.id == user.session_id)
