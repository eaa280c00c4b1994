from traymark.core.errors import ErrorCode


class AccountErrorCode(ErrorCode):
    SIGN_IN_FAILED = "sign_in_failed"
    SESSION_INVALID = "session_invalid"
    PERMISSION_DENIED = "permission_denied"
    EMAIL_TAKEN = "email_taken"
    DEVICE_NUMBERS_EXHAUSTED = "device_numbers_exhausted"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    ACCESS_CODE_INVALID = "access_code_invalid"
    PASSWORD_INCORRECT = "password_incorrect"
    LAST_ADMIN = "last_admin"
    USER_INACTIVE = "user_inactive"
    MAIL_UNAVAILABLE = "mail_unavailable"
    CENTER_SETTING_LOCKED = "center_setting_locked"
