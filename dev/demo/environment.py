"""Three rooms with two days of readings, two past alarms and one open humidity alarm."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo.hospital import HISTORY_DAYS, Hospital
from dev.gateway_simulator import simulate_value
from traymark.accounts.permissions import Role
from traymark.alarms.acknowledgement import acknowledge_alarm
from traymark.alarms.models import Alarm, Metric
from traymark.alarms.raising import raise_threshold_alarm
from traymark.alarms.schemas import AcknowledgementInput
from traymark.environment.breaches import find_new_breaches
from traymark.environment.gateways import create_gateway
from traymark.environment.models import Room, RoomZone
from traymark.environment.presets import ROOM_PRESETS
from traymark.environment.readings import ReadingSender, store_readings, validate_readings
from traymark.environment.rooms import create_room
from traymark.environment.schemas import GatewayInput, ReadingInput, RoomInput

ROOM_NAMES = {
    RoomZone.DECON: "Decontamination room",
    RoomZone.PACKING: "Packing room",
    RoomZone.STERILE_STORE: "Sterile store",
}
READING_INTERVAL = timedelta(minutes=5)
READING_COUNT = 2 * 24 * 12
# The packing room's latest humidity readings, newest first.
HUMIDITY_RISE = (72, 72, 72, 72, 66, 59, 56, 54, 52)
ALARM_READING_INDEX = 3


@dataclass(frozen=True)
class PastBreach:
    days_ago: int
    zone: RoomZone
    metric: Metric
    value: float
    note: str


PAST_BREACHES = (
    PastBreach(19, RoomZone.DECON, Metric.TEMP_C, 21.6, "Facilities reset the air handler."),
    PastBreach(6, RoomZone.PACKING, Metric.DP_PA, 1.2, "The door was held open for a delivery."),
)


def add_environment(hospital: Hospital) -> None:
    with hospital.open_write(hospital.now - timedelta(days=HISTORY_DAYS)) as write:
        rooms = {
            zone: create_room(write, RoomInput(name=name, zone=zone, thresholds=ROOM_PRESETS[zone]))
            for zone, name in ROOM_NAMES.items()
        }
        values = GatewayInput(
            name="Building sensors", room_ids=[room.id for room in rooms.values()]
        )
        gateway, _ = create_gateway(write, values)
    sender = ReadingSender(hospital.center.id, gateway_id=gateway.id)
    for breach in PAST_BREACHES:
        add_past_breach(hospital, sender, rooms[breach.zone], breach)
    for room in rooms.values():
        # The later batch repeats the earlier one's breach, so one alarm is raised.
        for indexes in (range(ALARM_READING_INDEX, READING_COUNT), range(ALARM_READING_INDEX)):
            inputs = [
                build_reading(hospital, room, metric, index)
                for metric in Metric
                for index in indexes
            ]
            post_readings(
                hospital, sender, room, inputs, hospital.now - READING_INTERVAL * indexes[0]
            )


def build_reading(hospital: Hospital, room: Room, metric: Metric, index: int) -> ReadingInput:
    at = hospital.now - READING_INTERVAL * index
    value = simulate_value(room.zone, metric, at)
    if (room.zone, metric) == (RoomZone.PACKING, Metric.RH_PCT) and index < len(HUMIDITY_RISE):
        value = HUMIDITY_RISE[index]
    return ReadingInput(room_id=room.id, metric=metric, value=value, at=at)


def add_past_breach(
    hospital: Hospital, sender: ReadingSender, room: Room, breach: PastBreach
) -> None:
    at = hospital.get_time(hospital.today - timedelta(days=breach.days_ago), 13, 35)
    reading = ReadingInput(room_id=room.id, metric=breach.metric, value=breach.value, at=at)
    [alarm] = post_readings(hospital, sender, room, [reading], at)
    with hospital.open_write(at + timedelta(minutes=12)) as write:
        user_id = hospital.get_actor(Role.TECHNICIAN).user.id
        acknowledge_alarm(write, alarm.id, AcknowledgementInput(note=breach.note), user_id)


def post_readings(
    hospital: Hospital, sender: ReadingSender, room: Room, inputs: list[ReadingInput], at: datetime
) -> list[Alarm]:
    with hospital.open_write(at) as write:
        readings, refused = validate_readings(sender, inputs, {room.id: room}, at)
        breaches = find_new_breaches(write.session, {room.id: room}, readings, at)
        store_readings(write.session, readings, refused)
        return [raise_threshold_alarm(write, breach, warning) for breach, warning in breaches]
