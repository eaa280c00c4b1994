"""Editable starting points for a room's thresholds, with the warning band inside the alarm band."""

from traymark.alarms.models import Metric
from traymark.environment.models import RoomZone
from traymark.environment.schemas import RoomThreshold

WORK_AREA_HUMIDITY = RoomThreshold(
    metric=Metric.RH_PCT, alarm_low=30, warn_low=33, warn_high=57, alarm_high=60
)

ROOM_PRESETS = {
    RoomZone.DECON: [
        RoomThreshold(
            metric=Metric.TEMP_C, alarm_low=16, warn_low=16.5, warn_high=20.5, alarm_high=21
        ),
        WORK_AREA_HUMIDITY,
        RoomThreshold(metric=Metric.DP_PA, warn_high=-2, alarm_high=0),
    ],
    RoomZone.PACKING: [
        RoomThreshold(
            metric=Metric.TEMP_C, alarm_low=20, warn_low=20.5, warn_high=22.5, alarm_high=23
        ),
        WORK_AREA_HUMIDITY,
        RoomThreshold(metric=Metric.DP_PA, alarm_low=0, warn_low=2),
    ],
    RoomZone.STERILE_STORE: [
        RoomThreshold(metric=Metric.TEMP_C, warn_high=23, alarm_high=24),
        RoomThreshold(metric=Metric.RH_PCT, warn_high=65, alarm_high=70),
    ],
}
