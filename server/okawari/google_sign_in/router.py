from fastapi import APIRouter

from okawari.auth.schemas import SignInResponse
from okawari.auth.sessions import start_session
from okawari.dependencies import ClientIp, Context, DatabaseSession
from okawari.google_sign_in.id_tokens import issue_nonce, verify_id_token
from okawari.google_sign_in.schemas import GoogleClientIds, IdTokenExchange, SignInNonce
from okawari.google_sign_in.service import get_or_link_user
from okawari.rate_limits import RateLimit

GOOGLE_REQUESTS_PER_IP = RateLimit("google-sign-in-requests-per-ip", "120/hour")

router = APIRouter(prefix="/auth/google", tags=["auth"])


@router.get("/client-ids")
async def get_google_client_ids(context: Context) -> GoogleClientIds:
    """The app offers Google sign-in only when its platform has a client id."""
    return GoogleClientIds(
        ios_client_id=context.settings.google_ios_client_id,
        android_client_id=context.settings.google_android_client_id,
    )


@router.post("/nonce")
async def create_google_nonce(context: Context, client_ip: ClientIp) -> SignInNonce:
    """Issue the single-use value that the ID token must hold."""
    await context.rate_limiter.check_ip(GOOGLE_REQUESTS_PER_IP, client_ip)
    return SignInNonce(nonce=await issue_nonce(context))


@router.post("/exchange")
async def exchange_google_id_token(
    body: IdTokenExchange, context: Context, session: DatabaseSession, client_ip: ClientIp
) -> SignInResponse:
    """Sign in, creating the account if the verified address has none."""
    await context.rate_limiter.check_ip(GOOGLE_REQUESTS_PER_IP, client_ip)
    claims = await verify_id_token(context, body.id_token)
    user = await get_or_link_user(session, claims)
    return await start_session(session, context.settings, user)
