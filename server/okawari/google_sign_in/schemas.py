from pydantic import Field

from okawari.schemas import Schema, StorableText


class GoogleClientIds(Schema):
    ios_client_id: str | None
    android_client_id: str | None


class SignInNonce(Schema):
    nonce: str


class IdTokenExchange(Schema):
    id_token: StorableText = Field(max_length=8192)
