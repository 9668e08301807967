from okawari.errors import ApiError


class InvalidIdTokenError(ApiError):
    """A 400, because the app reads a 401 as the end of its session."""

    status_code = 400
    code = "invalid_id_token"


class EmailNotVerifiedError(ApiError):
    status_code = 403
    code = "email_not_verified"


class IdentityProviderUnavailableError(ApiError):
    status_code = 503
    code = "identity_provider_unavailable"
