from okawari.errors import ApiError


class MediaTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"


class MediaQuotaExceededError(ApiError):
    status_code = 413
    code = "media_quota_exceeded"


class MediaUnsupportedError(ApiError):
    status_code = 415
    code = "media_unsupported"


class MediaIdTakenError(ApiError):
    status_code = 409
    code = "media_id_taken"
