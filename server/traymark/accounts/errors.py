from traymark.core.errors import ErrorCode


class AccountErrorCode(ErrorCode):
    SIGN_IN_FAILED = "sign_in_failed"
    SESSION_INVALID = "session_invalid"
    PERMISSION_DENIED = "permission_denied"
    EMAIL_TAKEN = "email_taken"
    DEVICE_NUMBERS_EXHAUSTED = "device_numbers_exhausted"
