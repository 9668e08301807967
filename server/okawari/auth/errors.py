from okawari.errors import ApiError


class InvalidEmailError(ApiError):
    status_code = 422
    code = "invalid_email"


class ResendTooSoonError(ApiError):
    status_code = 429
    code = "resend_too_soon"


class SignInLockedError(ApiError):
    status_code = 429
    code = "sign_in_locked"


class CodeIncorrectError(ApiError):
    status_code = 400
    code = "code_incorrect"


class CodeExpiredError(ApiError):
    """The address has no usable code: none was sent, or it is expired, used or exhausted."""

    status_code = 400
    code = "code_expired"


class AccountSuspendedError(ApiError):
    """A 401, so that the device keeps its queued changes."""

    status_code = 401
    code = "account_suspended"


class SuspendedSignInError(AccountSuspendedError):
    status_code = 403
