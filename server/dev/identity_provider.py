"""Stands for Google: signs real ID tokens, and gives google-auth the key that verifies them."""

import json
import time
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from fastapi import APIRouter
from google.auth import crypt, jwt

from okawari.schemas import Schema

LOCAL_CLIENT_ID = "local-identity-provider"
KEY_ID = "local-key"
TOKEN_LIFETIME_SECONDS = 3600


@dataclass(frozen=True)
class CertificateResponse:
    status: int
    data: bytes


class LocalIdentityProvider:
    """Also a CertificateTransport, which answers without a network request."""

    def __init__(self) -> None:
        self._private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def __call__(self, url: str, method: str) -> Any:
        public_key = self._private_key.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1)
        certificates = {KEY_ID: public_key.decode()}
        return CertificateResponse(HTTPStatus.OK, json.dumps(certificates).encode())

    def create_id_token(self, email: str, **claims: object) -> str:
        """`claims` add to the valid defaults, or replace them."""
        now = int(time.time())
        payload = {
            "iss": "https://accounts.google.com",
            "aud": LOCAL_CLIENT_ID,
            "sub": f"subject-of-{email}",
            "email": email,
            "email_verified": True,
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
            **claims,
        }
        signer = crypt.RSASigner(self._private_key, KEY_ID)  # type: ignore[no-untyped-call]
        token: bytes = jwt.encode(signer, payload)  # type: ignore[no-untyped-call]
        return token.decode()


class TokenRequest(Schema):
    client_id: str
    nonce: str
    email: str


def create_identity_router(provider: LocalIdentityProvider) -> APIRouter:
    router = APIRouter(prefix="/identity")

    @router.post("/token")
    async def create_id_token(body: TokenRequest) -> str:
        return provider.create_id_token(body.email, aud=body.client_id, nonce=body.nonce)

    return router
