from traymark.core.errors import ErrorCode


class EnvironmentErrorCode(ErrorCode):
    GATEWAY_KEY_INVALID = "gateway_key_invalid"
    GATEWAY_REVOKED = "gateway_revoked"
    READING_IMPOSSIBLE = "reading_impossible"
    READING_IN_FUTURE = "reading_in_future"
    ROOM_UNAVAILABLE = "room_unavailable"
