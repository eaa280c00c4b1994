"""The last hours before the time of seeding, which leave packs waiting at every station."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo.hospital import Hospital
from dev.demo.loads import ensure_vacuum_test, finish_load, start_machine
from dev.demo.stations import choose_packs, collect_packs, count_packs, dispatch_packs, wrap_packs
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus

COUNT_DELAY = timedelta(minutes=15)
WASH_DELAY = timedelta(minutes=25)
PACK_DELAY = timedelta(minutes=100)
STERILIZE_DELAY = timedelta(minutes=130)
DISPATCH_PACK_COUNT = 10
IMPLANT_STERILIZER = "Sterilizer 2"


@dataclass(frozen=True)
class Trolley:
    """Sets that were collected together. They stop at the first step that has no value."""

    minutes_ago: int
    pack_count: int
    is_counted: bool = True
    washer: str | None = None
    is_wrapped: bool = False
    sterilizer: str | None = None


TROLLEYS = (
    Trolley(250, 9, washer="Washer 2", is_wrapped=True, sterilizer=IMPLANT_STERILIZER),
    Trolley(162, 18, washer="Washer 1", is_wrapped=True, sterilizer="Sterilizer 1"),
    Trolley(150, 12, washer="Washer 2", is_wrapped=True),
    Trolley(95, 14, washer="Washer 2"),
    Trolley(64, 12, washer="Washer 1"),
    Trolley(35, 10),
    Trolley(10, 8, is_counted=False),
)


def add_current_shift(hospital: Hospital) -> None:
    for trolley in TROLLEYS:
        process_trolley(hospital, trolley)
    ensure_vacuum_test(hospital, hospital.machines["Sterilizer 3"], hospital.now)
    packs = choose_packs(hospital, PackStatus.STERILE, DISPATCH_PACK_COUNT, hospital.now)
    dispatch_packs(hospital, packs, hospital.now - timedelta(minutes=50))


def process_trolley(hospital: Hospital, trolley: Trolley) -> None:
    collected_at = hospital.now - timedelta(minutes=trolley.minutes_ago)
    packs = collect_packs(hospital, choose_used_packs(hospital, trolley), collected_at)
    if trolley.is_counted:
        count_packs(hospital, packs, collected_at + COUNT_DELAY)
    if trolley.washer:
        run_machine(hospital, trolley.washer, packs, collected_at + WASH_DELAY)
    if trolley.is_wrapped:
        wrap_packs(hospital, packs, collected_at + PACK_DELAY)
    if trolley.sterilizer:
        run_machine(hospital, trolley.sterilizer, packs, collected_at + STERILIZE_DELAY)


def choose_used_packs(hospital: Hospital, trolley: Trolley) -> list[Pack]:
    packs = list(hospital.list_packs(PackStatus.USED))
    if trolley.sterilizer == IMPLANT_STERILIZER:
        packs.sort(key=lambda pack: not pack.is_implant)
    return packs[: trolley.pack_count]


def run_machine(hospital: Hospital, machine_name: str, packs: list[Pack], at: datetime) -> None:
    load = start_machine(hospital, machine_name, packs, at)
    if load.expected_end_at < hospital.now:
        finish_load(hospital, load)
