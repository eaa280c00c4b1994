"""Gives loads their final result, and moves their packs."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from traymark.core.writes import Write
from traymark.equipment.models import Equipment
from traymark.loads.history import load_member_packs
from traymark.loads.models import Load, LoadKind, LoadResult
from traymark.packs.events import EventValues, apply_event
from traymark.packs.models import Pack
from traymark.packs.transitions import EventType, PackStatus

RESULT_EVENTS = {
    (LoadKind.WASH, LoadResult.PASS): EventType.WASHED,
    (LoadKind.WASH, LoadResult.FAIL): EventType.WASH_FAILED,
    (LoadKind.STERILIZE, LoadResult.PASS): EventType.STERILE,
    (LoadKind.STERILIZE, LoadResult.FAIL): EventType.QUARANTINED,
}


def finish_loads(
    write: Write, loads: Sequence[Load], result: LoadResult, *, user_id: UUID, at: datetime
) -> None:
    """Give running `loads`, all of one kind, their `result` and unload their packs."""
    if not loads:
        return
    load_ids = {load.id for load in loads}
    members = load_member_packs(write.session, load_ids)
    packs = [pack for pack in members if pack.current_load_id in load_ids]
    event_type = RESULT_EVENTS[loads[0].kind, result]
    unload_packs(write, packs, event_type, EventValues(at=at, user_id=user_id))
    if event_type is EventType.WASHED:
        clear_use_reports(packs, washed_at=loads[0].started_at)
    for load in loads:
        load.result = result
        load.ended_at = load.ended_at or at
        copy_result_to_machine(write, load)


def unload_packs(
    write: Write, packs: Sequence[Pack], event_type: EventType, values: EventValues
) -> None:
    """Take `packs` out of their load. One that was recalled while inside stays recalled."""
    for pack in packs:
        if pack.status is not PackStatus.RECALLED:
            apply_event(write, pack, event_type, replace(values, load_id=pack.current_load_id))
        pack.current_load_id = None


def clear_use_reports(packs: Iterable[Pack], *, washed_at: datetime) -> None:
    """A pack that was used before it was sterile may be sterilized again after a wash."""
    for pack in packs:
        is_washed = pack.status is PackStatus.WASHED
        if is_washed and pack.use_reported_at is not None and pack.use_reported_at < washed_at:
            pack.use_reported_at = None


def copy_result_to_machine(write: Write, load: Load) -> None:
    if load.equipment_id is None or load.ended_at is None:
        return
    machine = write.session.get_one(Equipment, load.equipment_id)
    if machine.last_load_ended_at is None or load.ended_at >= machine.last_load_ended_at:
        is_running = load.result is LoadResult.RUNNING
        machine.last_load_ended_at = load.ended_at
        machine.last_load_pass = None if is_running else load.result is LoadResult.PASS
