from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from traymark.accounts.staff_mail import queue_alert_mail
from traymark.alarms.alarm_mail import render_silence_mail, render_threshold_mail
from traymark.alarms.models import Alarm, AlarmKind, AlarmLevel, Metric
from traymark.alarms.schemas import ThresholdLimits
from traymark.core.writes import Write

REPEAT_WINDOW = timedelta(minutes=30)


@dataclass(frozen=True)
class Breach:
    """A reading outside its warning or alarm band."""

    room_id: UUID
    room_name: str
    metric: Metric
    value: float
    at: datetime
    level: AlarmLevel
    limits: ThresholdLimits


def load_recent_alarms(
    session: Session, room_ids: Collection[UUID], now: datetime
) -> dict[tuple[UUID, Metric | None], Alarm]:
    """Return the latest alarm within `REPEAT_WINDOW` for each room and metric."""
    query = select(Alarm).where(
        Alarm.room_id.in_(room_ids),
        Alarm.metric.in_(Metric),
        Alarm.raised_at >= now - REPEAT_WINDOW,
    )
    alarms = session.scalars(query.order_by(Alarm.raised_at))
    return {(alarm.room_id, alarm.metric): alarm for alarm in alarms}


def is_repeat(breach: Breach, recent_alarm: Alarm | None) -> bool:
    if recent_alarm is None:
        return False
    return breach.level == AlarmLevel.WARNING or recent_alarm.level == AlarmLevel.ALARM


def raise_threshold_alarm(write: Write, breach: Breach, recent_warning: Alarm | None) -> Alarm:
    """Escalate `recent_warning` if it is open. An acknowledged one stays as it was signed."""
    warned_at = recent_warning.raised_at if recent_warning else None
    if recent_warning and recent_warning.ack_at is None:
        alarm = recent_warning
        alarm.level = breach.level
        alarm.raised_at = write.now
        alarm.observed_at = breach.at
    else:
        alarm = Alarm(
            center_id=write.center_id,
            kind=AlarmKind.THRESHOLD,
            level=breach.level,
            room_id=breach.room_id,
            room_name=breach.room_name,
            metric=breach.metric,
            raised_at=write.now,
            observed_at=breach.at,
        )
        write.session.add(alarm)
    alarm.value = breach.value
    alarm.limits = breach.limits.model_dump()
    alarm.warned_at = warned_at
    if alarm.level == AlarmLevel.ALARM:
        queue_alert_mail(write, partial(render_threshold_mail, alarm))
    return alarm


def raise_silence_alarm(
    write: Write, room_id: UUID, room_name: str, silent_since: datetime
) -> None:
    alarm = Alarm(
        center_id=write.center_id,
        kind=AlarmKind.SENSOR_SILENT,
        level=AlarmLevel.WARNING,
        room_id=room_id,
        room_name=room_name,
        raised_at=write.now,
        observed_at=silent_since,
    )
    write.session.add(alarm)
    # It is mailed although it is a warning, because a silent room can raise no alarm.
    queue_alert_mail(write, partial(render_silence_mail, alarm))
