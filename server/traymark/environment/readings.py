from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from traymark.alarms.raising import raise_threshold_alarm
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.errors import InvalidInputError
from traymark.core.records import load_records
from traymark.core.writes import open_write
from traymark.environment.breaches import find_new_breaches
from traymark.environment.errors import EnvironmentErrorCode
from traymark.environment.models import EnvReading, ReadingSource, Room
from traymark.environment.schemas import METRIC_RANGES, ReadingInput, ReadingsResult, RefusedReading

MAX_CLOCK_SKEW = timedelta(minutes=5)


@dataclass(frozen=True)
class ReadingSender:
    """A user or a gateway."""

    center_id: UUID
    user_id: UUID | None = None
    gateway_id: UUID | None = None


def record_readings(sender: ReadingSender, inputs: Sequence[ReadingInput]) -> ReadingsResult:
    """Store the valid readings, and raise their alarms in the same transaction.

    Only a request that raises an alarm takes the center's lock and notifies devices.
    """
    now = get_current_time()
    with open_session() as session:
        rooms = load_records(session, Room, sender.center_id, {item.room_id for item in inputs})
        readings, refused = validate_readings(sender, inputs, rooms, now)
        if not find_new_breaches(session, rooms, readings, now):
            return store_readings(session, readings, refused)
    with open_write(sender.center_id) as write:
        # Another request may have raised the alarm before this one got the lock.
        breaches = find_new_breaches(write.session, rooms, readings, now)
        result = store_readings(write.session, readings, refused)
        result.alarm_ids = [
            raise_threshold_alarm(write, breach, warning).id for breach, warning in breaches
        ]
        return result


def validate_readings(
    sender: ReadingSender, inputs: Sequence[ReadingInput], rooms: dict[UUID, Room], now: datetime
) -> tuple[list[EnvReading], list[RefusedReading]]:
    """Refuse readings one by one, so that a faulty sensor does not hide the others.

    Raises the first refusal if no reading is valid.
    """
    readings, refused = [], []
    for index, item in enumerate(inputs):
        try:
            readings.append(build_reading(sender, item, rooms.get(item.room_id), now))
        except InvalidInputError as error:
            refused.append(RefusedReading(index=index, code=error.code, detail=error.detail))
    if not readings:
        raise InvalidInputError(refused[0].code, refused[0].detail)
    return readings, refused


def build_reading(
    sender: ReadingSender, item: ReadingInput, room: Room | None, now: datetime
) -> EnvReading:
    if room is None or not room.active or sender.gateway_id not in (None, room.gateway_id):
        detail = f"Room {item.room_id} does not exist, is inactive or is not this gateway's"
        raise InvalidInputError(EnvironmentErrorCode.ROOM_UNAVAILABLE, detail)
    minimum, maximum = METRIC_RANGES[item.metric]
    if not minimum <= item.value <= maximum:
        detail = f"value {item.value:g} of {item.metric} is outside {minimum} to {maximum}"
        raise InvalidInputError(EnvironmentErrorCode.READING_IMPOSSIBLE, detail)
    if item.at and item.at > now + MAX_CLOCK_SKEW:
        detail = f"at {item.at.isoformat()} is after the server's time {now.isoformat()}"
        raise InvalidInputError(EnvironmentErrorCode.READING_IN_FUTURE, detail)
    return EnvReading(
        center_id=sender.center_id,
        room_id=room.id,
        metric=item.metric,
        value=item.value,
        at=item.at or now,
        source=ReadingSource.GATEWAY if sender.gateway_id else ReadingSource.MANUAL,
        user_id=sender.user_id,
        gateway_id=sender.gateway_id,
    )


def store_readings(
    session: Session, readings: Sequence[EnvReading], refused: list[RefusedReading]
) -> ReadingsResult:
    # Inserting in key order keeps overlapping batches from deadlocking.
    ordered = sorted(readings, key=lambda reading: (reading.room_id, reading.metric, reading.at))
    statement = insert(EnvReading).on_conflict_do_nothing().returning(EnvReading.at)
    stored_count = len(session.execute(statement, [asdict(reading) for reading in ordered]).all())
    return ReadingsResult(
        stored_count=stored_count,
        duplicate_count=len(readings) - stored_count,
        refused=refused,
        alarm_ids=[],
    )
