"""The events of a sterile pack: dispatch, use and the recall of one pack.

Each function makes all of its checks before its first change, so a refusal changes nothing.
"""

from dataclasses import replace
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select

from traymark.accounts.audit import record_audit_entry
from traymark.accounts.models import AuditAction, User
from traymark.catalog.models import Department
from traymark.catalog.rates import RateHistory
from traymark.core.bulk import queue_insert
from traymark.core.clock import get_local_date
from traymark.core.errors import ConflictError
from traymark.core.writes import Write
from traymark.packs.batch_context import BatchContext, HeldUse, get_reference
from traymark.packs.errors import PackErrorCode
from traymark.packs.event_schemas import DispatchedEvent, RecalledEvent, RecallReason, UsedEvent
from traymark.packs.events import EventValues, apply_event, check_transition
from traymark.packs.models import Dispatch, Pack, PatientUse, Resolution
from traymark.packs.patient_references import normalize_patient_ref
from traymark.packs.schemas import EventDetails
from traymark.packs.transitions import EventType, PackStatus
from traymark.quality.issues import open_issue
from traymark.quality.models import IssueOrigin, IssueType

ISSUE_TYPES_BY_RECALL_REASON = {
    RecallReason.WET: IssueType.WET_PACK,
    RecallReason.TORN: IssueType.DAMAGED,
    RecallReason.DROPPED: IssueType.CONTAMINATION,
    RecallReason.CAME_BACK_USED: IssueType.CONTAMINATION,
    RecallReason.OTHER: IssueType.COMPLAINT,
}


def apply_dispatch(context: BatchContext, event: DispatchedEvent) -> None:
    pack = context.get_pack(event.barcode)
    check_dispatch(context, pack, event)
    values = replace(
        context.build_event_values(event),
        dept_id=event.dept_id,
        signature_media_id=event.signature_media_id,
        details=EventDetails(counterpart_name=event.counterpart_name),
    )
    apply_event(context.write, pack, EventType.DISPATCHED, values)
    pack.dept_id = event.dept_id
    record_revenue(
        context.write,
        pack,
        context.rates,
        client_id=event.client_id,
        dept_id=event.dept_id,
        at=event.at,
    )
    if held_use := context.held_uses_by_pack_id.pop(pack.id, None):
        apply_held_use(context.write, pack, held_use)


def check_dispatch(context: BatchContext, pack: Pack, event: DispatchedEvent) -> None:
    check_transition(pack, EventType.DISPATCHED)
    get_reference(context.departments, event.dept_id, "deptId")
    # The server's clock decides, because a slow device clock would backdate the dispatch.
    if pack.expires_at is None or pack.expires_at <= context.write.now:
        raise ConflictError(PackErrorCode.PACK_EXPIRED, "Pack is in state expired")
    # A refused dispatch that was confirmed before the pack's release leaves it in this state.
    if pack.dept_id is not None:
        detail = f"Pack is in state {pack.status}, but it is at department {pack.dept_id}"
        raise ConflictError(PackErrorCode.PACK_STATE, detail)
    if pack.use_reported_at is not None and pack.use_reported_at < event.at:
        detail = f"Pack is in state {pack.status}, but its use was reported before this dispatch"
        raise ConflictError(PackErrorCode.PACK_ALREADY_USED, detail)
    owner = context.departments.get(pack.owner_dept_id) if pack.owner_dept_id else None
    check_recipient(owner, event.dept_id)


def check_recipient(owner: Department | None, dept_id: UUID) -> None:
    """A pack of an external client goes to that client alone."""
    if owner is not None and owner.is_external_client and owner.id != dept_id:
        detail = f"Pack belongs to external client {owner.id}, not to {dept_id}"
        raise ConflictError(PackErrorCode.WRONG_CLIENT, detail, field="deptId")


def record_revenue(
    write: Write, pack: Pack, rates: RateHistory, *, client_id: UUID, dept_id: UUID, at: datetime
) -> None:
    queue_insert(
        write.session,
        Dispatch,
        id=uuid4(),
        center_id=write.center_id,
        client_id=client_id,
        pack_id=pack.id,
        template_id=pack.template_id,
        dept_id=dept_id,
        at=at,
        rate_cents=rates.get_rate_cents(pack.template_id, dept_id, at),
        instrument_count=pack.instrument_count,
        is_void=False,
    )


def apply_held_use(write: Write, pack: Pack, held_use: HeldUse) -> None:
    refusal, use = held_use.refusal, held_use.use
    values = EventValues(
        at=use.at,
        user_id=use.user_id,
        sent_by=refusal.sent_by,
        client_id=use.client_id,
        dept_id=pack.dept_id,
        note=refusal.payload.get("note"),
    )
    apply_event(write, pack, EventType.USED, values)
    use.is_refused = False
    use.dept_id = pack.dept_id
    refusal.resolution = Resolution.APPLIED
    refusal.resolved_at = write.now


def apply_use(context: BatchContext, event: UsedEvent) -> None:
    pack = context.get_pack(event.barcode)
    check_use(context, pack, event)
    values = replace(context.build_event_values(event), dept_id=pack.dept_id)
    apply_event(context.write, pack, EventType.USED, values)
    record_patient_use(context.write, pack, event, user_id=event.user_id, is_refused=False)


def check_use(context: BatchContext, pack: Pack, event: UsedEvent) -> None:
    is_issued = pack.status in (PackStatus.STERILE, PackStatus.DISPATCHED)
    if is_issued and happened_after(context, event, pack.expires_at):
        raise ConflictError(PackErrorCode.PACK_EXPIRED, "Pack is in state expired")
    if pack.status is PackStatus.STERILE:
        is_first_report = pack.use_reported_at is None
        raise ConflictError(
            PackErrorCode.DISPATCH_NOT_RECORDED
            if is_first_report
            else PackErrorCode.PACK_ALREADY_USED,
            "Pack is in state sterile",
        )
    check_transition(pack, EventType.USED)
    if pack.returned_at and event.procedure_date > get_center_date(context, pack.returned_at):
        detail = f"Pack is in state {pack.status} and was returned before the procedure date"
        raise ConflictError(PackErrorCode.PACK_RETURNED, detail)


def get_center_date(context: BatchContext, instant: datetime) -> date:
    return get_local_date(instant, context.sender.center.time_zone)


def happened_after(
    context: BatchContext, event: DispatchedEvent | UsedEvent, instant: datetime | None
) -> bool:
    """A use can be reported days late, so an earlier procedure date overrides its `at`."""
    if instant is None or event.at < instant:
        return False
    if isinstance(event, UsedEvent):
        return event.procedure_date >= get_center_date(context, instant)
    return True


def record_patient_use(
    write: Write, pack: Pack | None, event: UsedEvent, *, user_id: UUID, is_refused: bool
) -> PatientUse:
    use = PatientUse(
        center_id=write.center_id,
        client_id=event.client_id,
        barcode=event.barcode,
        pack_id=pack.id if pack else None,
        dept_id=pack.dept_id if pack else None,
        patient_ref=event.patient_ref,
        normalized_patient_ref=normalize_patient_ref(event.patient_ref),
        procedure_date=event.procedure_date,
        theatre=event.theatre,
        user_id=user_id,
        at=event.at,
        is_refused=is_refused,
    )
    write.session.add(use)
    return use


def void_patient_use(write: Write, use: PatientUse) -> None:
    """A void use no longer keeps its pack from being dispatched."""
    use.is_void = True
    if use.pack_id is not None:
        pack = write.session.get_one(Pack, use.pack_id, with_for_update=True)
        pack.use_reported_at = write.session.scalar(
            select(func.min(PatientUse.at)).where(
                PatientUse.pack_id == pack.id, PatientUse.is_refused, ~PatientUse.is_void
            )
        )


def apply_pack_recall(context: BatchContext, event: RecalledEvent) -> None:
    pack = context.get_pack(event.barcode)
    values = context.build_event_values(event)
    recall_pack(context.write, pack, event, values, context.authors[event.user_id])


def recall_pack(
    write: Write, pack: Pack, event: RecalledEvent, values: EventValues, author: User
) -> None:
    details = EventDetails(recall_reason=event.reason)
    apply_event(write, pack, EventType.RECALLED, replace(values, details=details))
    open_issue(
        write,
        ISSUE_TYPES_BY_RECALL_REASON[event.reason],
        IssueOrigin.PACK_RECALL,
        user_id=author.id,
        description=event.note,
        pack_ids=[pack.id],
        event_client_id=event.client_id,
    )
    record_audit_entry(
        write.session, author, AuditAction.RECALL, subject=pack, subject_name=pack.barcode
    )
