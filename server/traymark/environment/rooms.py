from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from traymark.alarms.models import Metric
from traymark.catalog.uniqueness import check_unique
from traymark.core.clock import get_current_time
from traymark.core.records import get_record, increment_version
from traymark.core.writes import Write
from traymark.environment.latest import load_latest_readings
from traymark.environment.models import Room, Threshold
from traymark.environment.schemas import RoomInput, RoomRead, RoomThreshold, RoomUpdate
from traymark.environment.silence import build_silence_condition


def create_room(write: Write, values: RoomInput) -> Room:
    check_unique(write, Room.name, values.name)
    room = Room(center_id=write.center_id, name=values.name, zone=values.zone)
    write.session.add(room)
    replace_thresholds(write, room, values.thresholds)
    return room


def update_room(write: Write, room_id: UUID, values: RoomUpdate) -> Room:
    room = get_record(write.session, Room, write.center_id, room_id)
    increment_version(room, values.version)
    check_unique(write, Room.name, values.name, room.id)
    room.name = values.name
    room.zone = values.zone
    room.active = values.active
    if not room.active:
        room.gateway_id = None
    replace_thresholds(write, room, values.thresholds)
    return room


def replace_thresholds(write: Write, room: Room, thresholds: list[RoomThreshold]) -> None:
    write.session.execute(delete(Threshold).where(Threshold.room_id == room.id))
    write.session.add_all(
        Threshold(center_id=write.center_id, room_id=room.id, **threshold.model_dump())
        for threshold in thresholds
    )


def load_thresholds(
    session: Session, room_ids: Collection[UUID]
) -> dict[tuple[UUID, Metric], RoomThreshold]:
    return {
        (threshold.room_id, threshold.metric): RoomThreshold.model_validate(threshold)
        for threshold in session.scalars(select(Threshold).where(Threshold.room_id.in_(room_ids)))
    }


def read_rooms(session: Session, condition: ColumnElement[bool]) -> list[RoomRead]:
    query = select(Room, build_silence_condition(get_current_time())).where(condition)
    rows = session.execute(query.order_by(Room.active.desc(), Room.zone, Room.name)).all()
    room_ids = [room.id for room, _ in rows]
    thresholds = load_thresholds(session, room_ids)
    readings = load_latest_readings(session, room_ids)
    rooms = []
    for room, is_silent in rows:
        keys = [(room.id, metric) for metric in Metric]
        rooms.append(
            RoomRead(
                id=room.id,
                name=room.name,
                zone=room.zone,
                gateway_id=room.gateway_id,
                is_silent=is_silent,
                thresholds=[thresholds[key] for key in keys if key in thresholds],
                latest_readings=[readings[key] for key in keys if key in readings],
                active=room.active,
                version=room.version,
            )
        )
    return rooms


def build_room_audit_view(write: Write, room_id: UUID) -> RoomUpdate:
    """Return the room's editable fields, without the readings that change by themselves."""
    room = get_record(write.session, Room, write.center_id, room_id)
    return RoomUpdate.model_validate(read_rooms(write.session, Room.id == room.id)[0])
