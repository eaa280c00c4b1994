"""Decides which readings of a request call for an alarm."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from traymark.alarms.levels import get_alarm_level
from traymark.alarms.models import Alarm, AlarmLevel, Metric
from traymark.alarms.raising import REPEAT_WINDOW, Breach, is_repeat, load_recent_alarms
from traymark.alarms.schemas import ThresholdLimits
from traymark.environment.latest import load_latest_readings
from traymark.environment.models import EnvReading, Room
from traymark.environment.rooms import load_thresholds
from traymark.environment.schemas import LatestReading
from traymark.environment.silence import SILENCE_TIMEOUT


def find_new_breaches(
    session: Session, rooms: Mapping[UUID, Room], readings: Sequence[EnvReading], now: datetime
) -> list[tuple[Breach, Alarm | None]]:
    """Return at most one breach for each room and metric, with the warning that it escalates.

    Call it before `readings` are stored.
    """
    thresholds = load_thresholds(session, rooms.keys())
    latest_readings = load_latest_readings(session, rooms.keys())
    recent_alarms = load_recent_alarms(session, rooms.keys(), now)
    groups: dict[tuple[UUID, Metric], list[EnvReading]] = defaultdict(list)
    for reading in readings:
        groups[reading.room_id, reading.metric].append(reading)

    breaches = []
    for key, threshold in thresholds.items():
        room_id, _ = key
        current_readings = filter_current_readings(groups[key], latest_readings.get(key), now)
        limits = ThresholdLimits.model_validate(threshold.model_dump())
        breach = find_worst_breach(rooms[room_id], current_readings, limits)
        if breach and not is_repeat(breach, recent_alarms.get(key)):
            breaches.append((breach, recent_alarms.get(key)))
    return breaches


def filter_current_readings(
    readings: Sequence[EnvReading], stored: LatestReading | None, now: datetime
) -> list[EnvReading]:
    """Drop the readings that are history: repeated, overtaken by a stored one, or too old.

    The newest reading counts until the room would be reported silent, so that no delay escapes
    both kinds of alarm.
    """
    newest = max(readings, key=lambda reading: reading.at, default=None)
    return [
        reading
        for reading in readings
        if (stored is None or reading.at > stored.at or reading.at >= now)
        and now - reading.at <= (SILENCE_TIMEOUT if reading is newest else REPEAT_WINDOW)
    ]


def find_worst_breach(
    room: Room, readings: Sequence[EnvReading], limits: ThresholdLimits
) -> Breach | None:
    """Return the newest breach of the highest level."""
    breaches = [
        Breach(room.id, room.name, reading.metric, reading.value, reading.at, level, limits)
        for reading in readings
        if (level := get_alarm_level(reading.value, limits))
    ]
    return max(
        breaches, key=lambda breach: (breach.level == AlarmLevel.ALARM, breach.at), default=None
    )
