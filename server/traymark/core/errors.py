from enum import StrEnum
from typing import ClassVar


class ErrorCode(StrEnum):
    """Base of each package's error codes. The app has a translation for every member."""


class CoreErrorCode(ErrorCode):
    INVALID_INPUT = "invalid_input"
    NOT_FOUND = "not_found"
    VERSION_CONFLICT = "version_conflict"
    BODY_TOO_LARGE = "body_too_large"
    SERVER_BUSY = "server_busy"
    SERVER_ERROR = "server_error"


class ApiError(Exception):
    """An error response. `field` is the camelCase name of the input that caused it."""

    status_code: ClassVar[int]

    def __init__(self, code: ErrorCode, detail: str, *, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str) -> None:
        super().__init__(CoreErrorCode.NOT_FOUND, detail)


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429
