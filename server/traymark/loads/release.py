from datetime import datetime, timedelta
from uuid import UUID, uuid4

from traymark.accounts.authentication import Actor
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.records import get_record, load_records
from traymark.core.writes import Write
from traymark.loads.errors import LoadErrorCode
from traymark.loads.history import load_member_packs
from traymark.loads.limits import REQUIRED_PARAMS_BY_METHOD, list_missed_limits
from traymark.loads.machine_tests import store_machine_test
from traymark.loads.models import Load, LoadKind, LoadResult, MachineTestKind
from traymark.loads.results import copy_result_to_machine, finish_loads, unload_packs
from traymark.loads.schemas import LoadRelease, MachineTestInput, ProgramLimits, ReleaseDecision
from traymark.loads.validation import (
    check_station_permission,
    check_time_order,
    forbid_fields,
    require_fields,
)
from traymark.packs.events import EventValues
from traymark.packs.models import Pack
from traymark.packs.schemas import EventDetails
from traymark.packs.transitions import EventType
from traymark.quality.issues import open_issue
from traymark.quality.models import IssueOrigin, IssueType

STERILIZER_FIELDS = ("ci_pass", "bd_pass", "bi_pass", "bi_lot", "wet_pack_ids")


def release_load(write: Write, actor: Actor, load_id: UUID, values: LoadRelease) -> Load:
    """Finish a wash, release a sterilizer load, or abort either.

    A load that lacks its biological result stays running. A repeated `values.client_id`
    changes nothing.
    """
    load = get_record(write.session, Load, write.center_id, load_id)
    check_station_permission(actor, load.kind)
    if load.release_client_id == values.client_id:
        return load
    check_load_is_open(load, values)
    check_required_values(load, values)
    ended_at = get_end_time(write, load, values)
    is_failed = values.decision is not ReleaseDecision.PASS or has_failed_indicator(values)
    if not is_failed:
        check_limits(load, values)
        check_early_release(load, values, ended_at)

    # The indicators come first: a pass recorded after the release would finish the load itself.
    record_vacuum_failure(write, actor, load, values)
    if values.bi_pass:
        record_biological_result(write, actor, load, values)
    event_time = write.now if load.released_by else ended_at
    store_release(load, actor, values, ended_at)
    quarantine_wet_packs(write, actor, load, values, event_time)
    if values.bi_pass is False:
        # The recall that follows fails this load together with the machine's others.
        record_biological_result(write, actor, load, values)
    elif is_failed:
        fail_load(write, actor, load, event_time)
    elif load.requires_biological and not load.bi_pass:
        copy_result_to_machine(write, load)
    else:
        finish_loads(write, [load], LoadResult.PASS, user_id=actor.user.id, at=event_time)
    return load


def has_failed_indicator(values: LoadRelease) -> bool:
    return False in (values.ci_pass, values.bd_pass, values.bi_pass)


def check_load_is_open(load: Load, values: LoadRelease) -> None:
    """A load that waits for its biological result can still be aborted."""
    is_released = load.released_by is not None and values.decision is not ReleaseDecision.ABORT
    if load.result is not LoadResult.RUNNING or is_released:
        detail = f"Load has been released and its result is {load.result}"
        raise ConflictError(LoadErrorCode.LOAD_ALREADY_RELEASED, detail)


def check_required_values(load: Load, values: LoadRelease) -> None:
    if load.kind is LoadKind.WASH:
        forbid_fields(values, *STERILIZER_FIELDS, subject="a wash load")
    if values.decision is ReleaseDecision.ABORT:
        forbid_fields(values, *STERILIZER_FIELDS, subject="an aborted load")
        require_fields(values, "note")
        return
    if load.kind is LoadKind.STERILIZE:
        require_fields(values, "ci_pass")
    if values.bi_pass is not None:
        require_fields(values, "bi_lot")
    required_params = REQUIRED_PARAMS_BY_METHOD[load.method]
    require_fields(values.reached_params, *required_params, prefix="reachedParams.")
    has_recorded_cause = has_failed_indicator(values) or list_missed_load_limits(load, values)
    if values.decision is ReleaseDecision.FAIL and not has_recorded_cause:
        require_fields(values, "note")


def get_end_time(write: Write, load: Load, values: LoadRelease) -> datetime:
    if load.ended_at is not None:
        forbid_fields(values, "late_entry", subject="a load that has ended")
        return load.ended_at
    if values.late_entry is None:
        return write.now
    check_time_order(load.started_at, values.late_entry.ended_at, "lateEntry.endedAt")
    check_time_order(values.late_entry.ended_at, write.now, "lateEntry.endedAt")
    return values.late_entry.ended_at


def list_missed_load_limits(load: Load, values: LoadRelease) -> list[str]:
    return list_missed_limits(ProgramLimits.model_validate(load.limits), values.reached_params)


def check_limits(load: Load, values: LoadRelease) -> None:
    if missed_names := list_missed_load_limits(load, values):
        detail = f"Load cannot pass: {', '.join(missed_names)} missed the limits {load.limits}"
        field = f"reachedParams.{missed_names[0]}"
        raise InvalidInputError(LoadErrorCode.LIMITS_MISSED, detail, field=field)


def check_early_release(load: Load, values: LoadRelease, ended_at: datetime) -> None:
    hold_min = max(load.limits.get("min_hold_min", 0), load.params.get("hold_min", 0))
    is_early = ended_at - load.started_at < timedelta(minutes=hold_min)
    if is_early and values.early_release_reason is None:
        raise InvalidInputError(
            LoadErrorCode.EARLY_RELEASE_REASON_REQUIRED,
            f"A release within the hold time of {hold_min} min requires earlyReleaseReason",
            field="earlyReleaseReason",
        )


def store_release(load: Load, actor: Actor, values: LoadRelease, ended_at: datetime) -> None:
    if load.released_by is None:
        load.released_by = actor.user.id
        load.reached_params = values.reached_params.model_dump(exclude_none=True) or None
        load.ci_pass = values.ci_pass
        load.early_release_reason = values.early_release_reason
    load.release_client_id = values.client_id
    load.ended_at = ended_at
    load.is_aborted = values.decision is ReleaseDecision.ABORT
    load.note = "\n".join(note for note in (load.note, values.note) if note) or None
    if values.bd_pass is not None:
        load.bd_pass = values.bd_pass
    if values.bi_lot is not None:
        load.bi_lot = values.bi_lot
    if values.late_entry is not None:
        load.late_entry_reason = load.late_entry_reason or values.late_entry.reason


def record_vacuum_failure(write: Write, actor: Actor, load: Load, values: LoadRelease) -> None:
    """The failure becomes the machine's latest test, so the next load needs a new one."""
    if values.bd_pass is False:
        test = MachineTestInput(
            client_id=uuid4(),
            equipment_id=load.equipment_id,
            kind=MachineTestKind.VACUUM,
            is_pass=False,
            load_id=load.id,
        )
        store_machine_test(write, actor, test)


def record_biological_result(write: Write, actor: Actor, load: Load, values: LoadRelease) -> None:
    test = MachineTestInput(
        client_id=uuid4(),
        equipment_id=load.equipment_id,
        load_id=load.id,
        kind=MachineTestKind.BIOLOGICAL,
        is_pass=values.bi_pass,
        lot=values.bi_lot,
        note=values.note,
    )
    store_machine_test(write, actor, test)


def quarantine_wet_packs(
    write: Write, actor: Actor, load: Load, values: LoadRelease, at: datetime
) -> None:
    if not values.wet_pack_ids:
        return
    records = load_records(write.session, Pack, write.center_id, values.wet_pack_ids)
    packs = [pack for pack in records.values() if pack.current_load_id == load.id]
    if len(packs) < len(values.wet_pack_ids):
        detail = f"wetPackIds must name distinct packs of load {load.id}"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail, field="wetPackIds")
    details = EventDetails(is_wet_or_torn=True)
    event_values = EventValues(at=at, user_id=actor.user.id, details=details)
    unload_packs(write, packs, EventType.QUARANTINED, event_values)
    open_issue(
        write,
        IssueType.WET_PACK,
        IssueOrigin.UNLOADING,
        user_id=actor.user.id,
        description=values.note,
        pack_ids=values.wet_pack_ids,
        load_ids=[load.id],
    )


def fail_load(write: Write, actor: Actor, load: Load, at: datetime) -> None:
    finish_loads(write, [load], LoadResult.FAIL, user_id=actor.user.id, at=at)
    open_issue(
        write,
        IssueType.LOAD_FAIL,
        IssueOrigin.FAILED_LOAD,
        user_id=actor.user.id,
        description=load.note,
        pack_ids=[pack.id for pack in load_member_packs(write.session, [load.id])],
        load_ids=[load.id],
    )
