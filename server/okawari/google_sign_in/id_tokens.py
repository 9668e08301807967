import asyncio
import secrets
from datetime import timedelta

from google.auth.exceptions import GoogleAuthError, TransportError
from google.oauth2.id_token import verify_oauth2_token
from pydantic import BaseModel

from okawari.context import AppContext
from okawari.google_sign_in.errors import IdentityProviderUnavailableError, InvalidIdTokenError

NONCE_LIFETIME = timedelta(minutes=15)
CLOCK_SKEW_SECONDS = 30


class IdTokenClaims(BaseModel):
    sub: str
    nonce: str
    email: str
    email_verified: bool = False


def get_nonce_key(context: AppContext, nonce: str) -> str:
    return f"{context.settings.redis_key_prefix}:sign-in-nonce:{nonce}"


async def issue_nonce(context: AppContext) -> str:
    nonce = secrets.token_urlsafe(32)
    await context.redis.set(get_nonce_key(context, nonce), 1, ex=NONCE_LIFETIME)
    return nonce


async def verify_id_token(context: AppContext, id_token: str) -> IdTokenClaims:
    """Check signature, issuer, audience and expiry, and consume the nonce to prevent a replay."""
    client_ids = (context.settings.google_ios_client_id, context.settings.google_android_client_id)
    try:
        payload = await asyncio.to_thread(
            verify_oauth2_token,
            id_token,
            context.adapters.google_transport,
            # An empty list refuses every token, whereas None would accept any audience.
            audience=[client_id for client_id in client_ids if client_id],
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        claims = IdTokenClaims.model_validate(payload)
    except TransportError as error:
        raise IdentityProviderUnavailableError("Google's certificates are unavailable") from error
    except (GoogleAuthError, ValueError) as error:
        raise InvalidIdTokenError(
            "idToken is malformed, or its signature, issuer, audience or expiry is invalid"
        ) from error
    if not await context.redis.delete(get_nonce_key(context, claims.nonce)):
        raise InvalidIdTokenError("The nonce of idToken is unknown, expired or already used")
    return claims
