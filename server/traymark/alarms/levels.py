from traymark.alarms.models import AlarmLevel
from traymark.alarms.schemas import ThresholdLimits


def is_outside_band(value: float, low: float | None, high: float | None) -> bool:
    return (low is not None and value < low) or (high is not None and value > high)


def get_alarm_level(value: float, limits: ThresholdLimits) -> AlarmLevel | None:
    if is_outside_band(value, limits.alarm_low, limits.alarm_high):
        return AlarmLevel.ALARM
    if is_outside_band(value, limits.warn_low, limits.warn_high):
        return AlarmLevel.WARNING
    return None
