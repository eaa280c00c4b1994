"""Sends the events of each station, as a device would. Each batch ends at its time `at`."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.demo.hospital import Hospital, Ward
from dev.demo.signatures import add_signature
from traymark.accounts.models import User
from traymark.accounts.permissions import Role
from traymark.catalog.models import SetTemplate
from traymark.core.records import load_records
from traymark.packs.batches import apply_batch, event_adapter
from traymark.packs.event_schemas import EventOutcome
from traymark.packs.models import Pack
from traymark.packs.transitions import PackStatus

Event = dict[str, Any]

SCAN_INTERVAL = timedelta(seconds=40)
MAX_PACKS_PER_OPERATION = 3


def build_event(event_type: str, barcode: str, user: User, **values: object) -> Event:
    return {
        "type": event_type,
        "client_id": uuid4(),
        "barcode": barcode,
        "user_id": user.id,
    } | values


def send_events(hospital: Hospital, events: Sequence[Event], at: datetime) -> None:
    if not events:
        return
    items = [
        event_adapter.validate_python({"at": at - SCAN_INTERVAL * (len(events) - number)} | event)
        for number, event in enumerate(events, start=1)
    ]
    with hospital.open_write(at) as write:
        result = apply_batch(write, hospital.get_actor(Role.ADMIN), items)
    for item, outcome in zip(items, result.results, strict=True):
        if outcome.outcome is not EventOutcome.APPLIED:
            raise RuntimeError(f"Event {item.type} of {item.barcode} at {at}: {outcome.detail}")


def sign_handovers(hospital: Hospital, events: Sequence[Event], at: datetime) -> None:
    """Give the events of each department one signature, by that department's nurse."""
    signature_ids: dict[UUID, UUID] = {}
    for event in events:
        if ward := hospital.wards.get(event["dept_id"]):
            if ward.id not in signature_ids:
                signature_ids[ward.id] = add_signature(hospital, ward.nurse, event["client_id"], at)
            event["counterpart_name"] = ward.nurse.display_name
            event["signature_media_id"] = signature_ids[ward.id]


def collect_packs(
    hospital: Hospital,
    packs: Sequence[Pack],
    at: datetime,
    unlabeled_sets: Sequence[tuple[SetTemplate, Ward]] = (),
) -> list[Pack]:
    """Return the new cycle of each set."""
    user = hospital.choose_actor(Role.DECON).user
    sources = [(hospital.templates[pack.template_id], pack.dept_id, pack.barcode) for pack in packs]
    unlabeled_sources = [(template, ward.id, None) for template, ward in unlabeled_sets]
    events = [
        build_event(
            "collected",
            hospital.create_barcode(),
            user,
            new_pack={"id": uuid4(), "template_revision_id": template.revision_id},
            previous_barcode=previous_barcode,
            dept_id=dept_id,
        )
        for template, dept_id, previous_barcode in (*sources, *unlabeled_sources)
    ]
    sign_handovers(hospital, events, at)
    send_events(hospital, events, at)
    pack_ids = [event["new_pack"]["id"] for event in events]
    new_packs = load_records(hospital.session, Pack, hospital.center.id, pack_ids)
    return [new_packs[pack_id] for pack_id in pack_ids]


def count_packs(hospital: Hospital, packs: Sequence[Pack], at: datetime, **values: object) -> None:
    user = hospital.choose_actor(Role.DECON).user
    send_events(
        hospital, [build_event("counted", pack.barcode, user, **values) for pack in packs], at
    )


def wrap_packs(hospital: Hospital, packs: Sequence[Pack], at: datetime) -> None:
    operators = [user for user in hospital.staff if user.role is Role.PACK_STERIL]
    packer, checker = hospital.random.sample(operators, 2)
    events = [
        build_event(
            "packed",
            pack.barcode,
            packer,
            material_id=hospital.templates[pack.template_id].packing_material_id,
            packer_id=packer.id,
            checker_id=checker.id,
        )
        for pack in packs
    ]
    send_events(hospital, events, at)


def dispatch_packs(hospital: Hospital, packs: Sequence[Pack], at: datetime) -> None:
    user = hospital.choose_actor(Role.DISPATCH).user
    events = [
        build_event("dispatched", pack.barcode, user, dept_id=pack.owner_dept_id) for pack in packs
    ]
    sign_handovers(hospital, events, at)
    send_events(hospital, events, at)


def report_uses(
    hospital: Hospital, packs: Sequence[Pack], day: date, patient_ref: str | None = None
) -> None:
    """Use `packs` between 08:30 and 14:30. An operation takes different sets of one department."""
    events = []
    for operation_packs in group_by_operation(hospital, packs):
        ward = hospital.get_owner(operation_packs[0])
        values = {
            "at": hospital.get_time(day, 8, 30) + timedelta(minutes=hospital.random.randrange(360)),
            "patient_ref": patient_ref or f"P-{next(hospital.patient_numbers)}",
            "procedure_date": day,
            "theatre": ward.theatre,
        }
        events += [
            build_event("used", pack.barcode, ward.nurse, **values) for pack in operation_packs
        ]
    send_events(hospital, events, hospital.get_time(day, 14, 30))


def group_by_operation(hospital: Hospital, packs: Sequence[Pack]) -> list[list[Pack]]:
    operations: list[list[Pack]] = []
    for pack in packs:
        is_surgical = hospital.get_owner(pack).theatre.startswith("Theatre")
        for operation in operations if is_surgical else ():
            if len(operation) < MAX_PACKS_PER_OPERATION and all(
                other.owner_dept_id == pack.owner_dept_id and other.name != pack.name
                for other in operation
            ):
                operation.append(pack)
                break
        else:
            operations.append([pack])
    return operations


def choose_packs(
    hospital: Hospital, status: PackStatus, pack_count: int, at: datetime
) -> list[Pack]:
    """Take unexpired packs at random, after those that expire within a week of `at`."""
    packs = list(hospital.list_packs(status))
    hospital.random.shuffle(packs)
    urgent_before = at + timedelta(days=7)
    expiries = [
        (pack, pack.expires_at) for pack in packs if pack.expires_at and pack.expires_at > at
    ]
    expiries.sort(key=lambda entry: min(entry[1], urgent_before))
    return [pack for pack, _ in expiries[:pack_count]]
