from traymark.core.errors import ErrorCode


class AlarmErrorCode(ErrorCode):
    ALREADY_ACKNOWLEDGED = "alarm_already_acknowledged"
