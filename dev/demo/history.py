"""The day shifts up to yesterday, at the hospital's local times."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dev.demo import incidents
from dev.demo.hospital import HISTORY_DAYS, Hospital
from dev.demo.loads import finish_load, pass_biological_test, start_machine
from dev.demo.stations import (
    choose_packs,
    collect_packs,
    count_packs,
    dispatch_packs,
    report_uses,
    wrap_packs,
)
from traymark.packs.expiry import expire_packs
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus

PACKS_BY_WEEKDAY = (22, 20, 21, 20, 19, 9, 7)
NEW_SETS_PER_DAY = 24
USED_SHARE_PER_DAY = 0.7
# The last days use more than is collected, which gives the current shift its work.
BUSY_DAYS = 5
BUSY_PACKS_PER_DAY = 38
BUSY_COLLECTION_LIMIT = 18
BIOLOGICAL_TEST_INTERVAL = timedelta(days=5)
# Cotton keeps 14 days, so the packs that are kept from these days are expired or nearly so.
KEPT_COTTON_DAYS_AGO = (15, 13, 12, 11)
SHORT_SHELF_LIFE = timedelta(days=14)
EXAMPLE_PATIENT_REF = "P-1001"
EXAMPLE_SET_NAMES = ("Hip replacement set", "Basic orthopaedic set", "Knee arthroscopy set")


@dataclass(frozen=True)
class Shift:
    hospital: Hospital
    days_ago: int
    delay: timedelta

    @property
    def day(self) -> date:
        return self.hospital.today - timedelta(days=self.days_ago)

    @property
    def is_busy(self) -> bool:
        return self.days_ago <= BUSY_DAYS

    def get_time(self, hour: int, minute: int) -> datetime:
        return self.hospital.get_time(self.day, hour, minute) + self.delay


def add_history(hospital: Hospital) -> None:
    for days_ago in range(HISTORY_DAYS, 0, -1):
        shift = Shift(hospital, days_ago, timedelta(minutes=hospital.random.randrange(25)))
        run_collection(shift)
        run_wash(shift)
        run_sterilizers(shift)
        run_wards(shift)
    incidents.report_complaint(hospital, shift.get_time(16, 5))
    incidents.review_issues(hospital)
    with hospital.open_write(hospital.get_time(hospital.today, 0)) as write:
        expire_packs(write)


def run_collection(shift: Shift) -> None:
    hospital = shift.hospital
    if shift.days_ago == 1:
        incidents.retrieve_recalled_packs(hospital, shift.day)
    used_packs = hospital.list_packs(PackStatus.USED)
    new_sets = hospital.unlabeled_sets[:NEW_SETS_PER_DAY]
    del hospital.unlabeled_sets[:NEW_SETS_PER_DAY]
    limit = BUSY_COLLECTION_LIMIT if shift.is_busy else None
    collect_packs(hospital, used_packs[:limit], shift.get_time(7, 50), new_sets)
    packs = hospital.list_packs(PackStatus.COLLECTED, PackStatus.QUARANTINED)
    if problem := incidents.COUNT_PROBLEMS.get(shift.days_ago):
        count_packs(hospital, packs[:1], shift.get_time(8, 0), **problem)
        packs = packs[1:]
    count_packs(hospital, packs, shift.get_time(8, 30))


def run_wash(shift: Shift) -> None:
    hospital = shift.hospital
    # Washer 3 has been waiting for its maintenance for ten days.
    washer_count = 3 if shift.days_ago > 10 else 2
    washer_name = f"Washer {shift.days_ago % washer_count + 1}"
    packs = hospital.list_packs(PackStatus.COUNTED)
    load = start_machine(hospital, washer_name, packs, shift.get_time(8, 40))
    finish_load(hospital, load, **incidents.FAILED_WASHES.get(shift.days_ago, {}))
    wrap_packs(hospital, hospital.list_packs(PackStatus.WASHED), shift.get_time(10, 20))


def run_sterilizers(shift: Shift) -> None:
    hospital = shift.hospital
    packs = hospital.list_packs(PackStatus.PACKED)
    implants = [pack for pack in packs if pack.is_implant]
    if implants and shift.days_ago % 3 == 0:
        load = start_machine(hospital, "Sterilizer 2", implants, shift.get_time(10, 30))
        finish_load(hospital, load)
        pass_biological_test(hospital, load)
    if other_packs := [pack for pack in packs if not pack.is_implant]:
        run_general_load(shift, other_packs)


def run_general_load(shift: Shift, packs: Sequence[Pack]) -> None:
    hospital = shift.hospital
    machine = hospital.machines["Sterilizer 1" if shift.days_ago % 2 else "Sterilizer 3"]
    load = start_machine(hospital, machine.name, packs, shift.get_time(10, 40))
    overrides = incidents.FAILED_STERILIZATIONS.get(shift.days_ago, {})
    if note := incidents.WET_PACK_NOTES.get(shift.days_ago):
        overrides = {"wet_pack_ids": [packs[0].id], "note": note}
    finish_load(hospital, load, **overrides)
    last_test_at = machine.last_biological_test_at
    if last_test_at is None or load.started_at - last_test_at > BIOLOGICAL_TEST_INTERVAL:
        pass_biological_test(hospital, load)
    if shift.days_ago == incidents.RECALLED_LOAD_DAYS_AGO:
        incidents.distribute_and_recall(hospital, load, packs)
    if shift.days_ago in KEPT_COTTON_DAYS_AGO:
        expiry_limit = load.started_at + SHORT_SHELF_LIFE
        cotton_ids = [
            pack.id for pack in packs if pack.expires_at and pack.expires_at < expiry_limit
        ]
        hospital.reserved_pack_ids.update(cotton_ids[:2])


def run_wards(shift: Shift) -> None:
    hospital = shift.hospital
    day_end = shift.get_time(17, 0)
    use_count = round(len(hospital.list_packs(PackStatus.DISPATCHED)) * USED_SHARE_PER_DAY)
    report_uses(
        hospital, choose_packs(hospital, PackStatus.DISPATCHED, use_count, day_end), shift.day
    )
    if shift.days_ago == 2:
        add_example_operation(shift)
    pack_count = BUSY_PACKS_PER_DAY if shift.is_busy else PACKS_BY_WEEKDAY[shift.day.weekday()]
    packs = choose_packs(hospital, PackStatus.STERILE, pack_count, day_end)
    dispatch_packs(hospital, packs, shift.get_time(15, 20))


def add_example_operation(shift: Shift) -> None:
    """Use one of each of `EXAMPLE_SET_NAMES` on `EXAMPLE_PATIENT_REF`, the day after `shift`."""
    hospital = shift.hospital
    packs_by_name = {
        pack.name: pack
        for pack in hospital.list_packs(PackStatus.STERILE)
        if pack.name in EXAMPLE_SET_NAMES and hospital.get_owner(pack).theatre == "Theatre 2"
    }
    packs = list(packs_by_name.values())
    hospital.reserved_pack_ids.update(pack.id for pack in packs)
    dispatch_packs(hospital, packs, shift.get_time(15, 45))
    report_uses(hospital, packs, shift.day + timedelta(days=1), EXAMPLE_PATIENT_REF)
