from typing import Annotated, Literal

from pydantic import Field

from okawari.account.schemas import Account
from okawari.schemas import Schema, StorableText

Language = Literal["en", "ja"]
EmailInput = Annotated[StorableText, Field(max_length=320, examples=["cook@example.com"])]


class CodeRequest(Schema):
    email: EmailInput
    language: Language


class CodeRequestResponse(Schema):
    resend_after_seconds: int


class CodeVerification(Schema):
    email: EmailInput
    code: StorableText = Field(max_length=32)


class SignInResponse(Schema):
    token: str
    account: Account
