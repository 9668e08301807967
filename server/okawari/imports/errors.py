from okawari.errors import ApiError


class ImportQuotaExceededError(ApiError):
    status_code = 403
    code = "import_quota_exceeded"


class NoRecipeFoundError(ApiError):
    status_code = 422
    code = "no_recipe_found"


class ImportCancelledError(ApiError):
    """Appears only in the access log, since the client has disconnected."""

    status_code = 499
    code = "import_cancelled"


class ExtractionFailedError(ApiError):
    status_code = 502
    code = "extraction_failed"


class ExtractionUnavailableError(ApiError):
    status_code = 503
    code = "extraction_unavailable"


class ExtractionTimeoutError(ApiError):
    status_code = 504
    code = "extraction_timeout"
