"""Red for a failure or a recall, amber for anything missing or unusual, and otherwise green."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from traymark.loads.limits import is_pressure_flagged
from traymark.loads.models import LoadResult
from traymark.packs.models import Resolution
from traymark.packs.transitions import TRANSITIONS, EventType, PackStatus
from traymark.quality.models import IssueStatus
from traymark.trace.load_schemas import TracedLoad
from traymark.trace.pack_schemas import (
    Finding,
    FindingCode,
    PackRecords,
    TracedPack,
    Verdict,
    VerdictLevel,
)

RED_CODES = frozenset(
    {
        FindingCode.PACK_UNKNOWN,
        FindingCode.PACK_RECALLED,
        FindingCode.PACK_QUARANTINED,
        FindingCode.LOAD_RECALLED,
        FindingCode.LOAD_FAILED,
        FindingCode.UNSAFE_USE,
        FindingCode.UNSAFE_DISPATCH,
    }
)


def compute_verdict(records: PackRecords, now: datetime) -> Verdict:
    pack = records.pack
    conditions = check_entries(records)
    conditions |= check_pack(records, pack, now) if pack else {FindingCode.PACK_UNKNOWN: True}
    latest_load_ids = (pack.wash_load_id, pack.sterilize_load_id) if pack else ()
    findings = [
        build_finding(code, load.id)
        for load in reversed(records.loads)
        for code in check_load(load, is_latest=load.id in latest_load_ids)
    ]
    findings += [build_finding(code) for code in FindingCode if conditions.get(code)]
    findings.sort(key=lambda finding: finding.level is not VerdictLevel.RED)
    return Verdict(level=findings[0].level if findings else VerdictLevel.GREEN, findings=findings)


def build_finding(code: FindingCode, load_id: UUID | None = None) -> Finding:
    level = VerdictLevel.RED if code in RED_CODES else VerdictLevel.AMBER
    return Finding(code=code, level=level, load_id=load_id)


def check_load(load: TracedLoad, *, is_latest: bool) -> Iterator[FindingCode]:
    """A pack's safety rests on its latest load of each kind. Earlier ones are only unusual."""
    if not is_latest:
        if load.recalled_at or load.result is LoadResult.FAIL:
            yield FindingCode.EARLIER_LOAD_FAILED
        return
    if load.recalled_at:
        yield FindingCode.LOAD_RECALLED
    elif load.result is LoadResult.FAIL:
        yield FindingCode.LOAD_FAILED
    elif load.result is LoadResult.RUNNING and load.released_by:
        yield FindingCode.BIOLOGICAL_PENDING
    if load.early_release_reason:
        yield FindingCode.EARLY_RELEASE
    if load.late_entry_reason:
        yield FindingCode.LATE_ENTRY
    if load.reached_params and is_pressure_flagged(load.limits, load.reached_params):
        yield FindingCode.PRESSURE_OUT_OF_RANGE


def check_pack(records: PackRecords, pack: TracedPack, now: datetime) -> dict[FindingCode, bool]:
    is_unused = all(use.is_void for use in records.uses)
    is_overdue = (
        pack.status in TRANSITIONS[EventType.EXPIRED]
        and pack.returned_at is None
        and pack.expires_at is not None
        and pack.expires_at <= now
    )
    return {
        FindingCode.PACK_RECALLED: pack.status is PackStatus.RECALLED,
        FindingCode.PACK_QUARANTINED: pack.status is PackStatus.QUARANTINED,
        FindingCode.EXPIRED: pack.status is PackStatus.EXPIRED or is_overdue,
        FindingCode.NO_WASH_RECORD: pack.packed_at is not None and pack.wash_load_id is None,
        FindingCode.SELF_CHECKED: pack.packer_id is not None and pack.packer_id == pack.checker_id,
        FindingCode.INCOMPLETE: pack.is_incomplete,
        FindingCode.USE_NOT_REPORTED: (
            pack.status is PackStatus.DISPATCHED and pack.returned_at is not None and is_unused
        ),
    }


def check_entries(records: PackRecords) -> dict[FindingCode, bool]:
    void_ids = {use.client_id for use in records.uses if use.is_void}
    void_ids.update(dispatch.client_id for dispatch in records.dispatches if dispatch.is_void)
    refusals = [
        refusal
        for refusal in records.refused_events
        if refusal.resolution is not Resolution.MISTAKE and refusal.client_id not in void_ids
    ]
    # A refused dispatch or use has an issue exactly if the pack was unsafe when it happened.
    unsafe_types = {refusal.type for refusal in refusals if refusal.issue_id}
    events = records.events
    return {
        FindingCode.UNSAFE_USE: EventType.USED in unsafe_types,
        FindingCode.UNSAFE_DISPATCH: EventType.DISPATCHED in unsafe_types,
        FindingCode.REFUSED_EVENT: any(refusal.issue_id is None for refusal in refusals),
        FindingCode.COUNT_PROBLEM: any(event.details.problem for event in events),
        FindingCode.REWASHED: any(event.type is EventType.REWASH for event in events),
        FindingCode.SIGNATURE_PENDING: any(
            entry.signature_media_id and not entry.signature for entry in (*events, *refusals)
        ),
        FindingCode.CORRECTED: bool(records.corrections),
        FindingCode.OPEN_ISSUE: any(
            issue.status is not IssueStatus.CLOSED for issue in records.issues
        ),
    }
