from traymark.core.errors import ApiError, ErrorCode


class MediaErrorCode(ErrorCode):
    MEDIA_TOO_LARGE = "media_too_large"
    MEDIA_TOO_LONG = "media_too_long"
    MEDIA_TYPE_UNSUPPORTED = "media_type_unsupported"
    MEDIA_STORAGE_UNAVAILABLE = "media_storage_unavailable"


class MediaTooLargeError(ApiError):
    status_code = 413


class MediaStorageError(ApiError):
    """A 5xx status, so that the device keeps the upload in its queue."""

    status_code = 507

    def __init__(self, cause: OSError) -> None:
        detail = f"The server cannot write the media file: {cause.strerror}"
        super().__init__(MediaErrorCode.MEDIA_STORAGE_UNAVAILABLE, detail)
