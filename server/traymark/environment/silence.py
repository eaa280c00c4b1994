from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select

from traymark.alarms.models import Alarm, AlarmKind, Metric
from traymark.alarms.raising import raise_silence_alarm
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.writes import open_write
from traymark.environment.models import EnvReading, ReadingSource, Room

SILENCE_TIMEOUT = timedelta(minutes=60)

# A room's last gateway reading, or the assignment of its gateway if that is later.
SILENT_SINCE = func.greatest(
    Room.gateway_assigned_at,
    *(
        select(func.max(EnvReading.at))
        .filter_by(room_id=Room.id, metric=metric, source=ReadingSource.GATEWAY)
        .correlate(Room)
        .scalar_subquery()
        for metric in Metric
    ),
)


def build_silence_condition(now: datetime) -> ColumnElement[bool]:
    return and_(Room.active, Room.gateway_id.is_not(None), now - SILENCE_TIMEOUT >= SILENT_SINCE)


def raise_silence_alarms() -> None:
    """Raise one "Sensor silent" warning for each silence, in every center."""
    now = get_current_time()
    is_reported = exists().where(
        Alarm.room_id == Room.id,
        Alarm.metric.is_(None),
        Alarm.kind == AlarmKind.SENSOR_SILENT,
        Alarm.raised_at >= SILENT_SINCE,
    )
    conditions = (build_silence_condition(now), ~is_reported)
    with open_session() as session:
        center_ids = session.scalars(select(Room.center_id).where(*conditions).distinct()).all()
    for center_id in center_ids:
        query = select(Room, SILENT_SINCE).where(Room.center_id == center_id, *conditions)
        with open_write(center_id) as write:
            for room, silent_since in write.session.execute(query).all():
                raise_silence_alarm(write, room.id, room.name, silent_since)
