from traymark.core.errors import ErrorCode


class SyncErrorCode(ErrorCode):
    ALREADY_RESOLVED = "already_resolved"
