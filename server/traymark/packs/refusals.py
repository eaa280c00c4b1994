"""A refusal changes no status and loses no fact."""

from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from traymark.core.errors import ApiError, ConflictError, CoreErrorCode
from traymark.core.schemas import Instant, Schema
from traymark.packs.barcodes import Barcode
from traymark.packs.batch_context import BatchContext, HeldUse, get_dept_id
from traymark.packs.distribution import happened_after, record_patient_use
from traymark.packs.errors import PackErrorCode
from traymark.packs.event_schemas import (
    CollectedEvent,
    DeviceEvent,
    DispatchedEvent,
    PackedEvent,
    UsedEvent,
)
from traymark.packs.models import Pack, RefusalOutcome, RefusedEvent
from traymark.packs.transitions import EventType, PackStatus
from traymark.quality.issues import open_issue
from traymark.quality.models import IssueOrigin, IssueType

ValueT = TypeVar("ValueT")

RELEASED_STATUSES = (PackStatus.STERILE, PackStatus.DISPATCHED, PackStatus.USED, PackStatus.EXPIRED)


def discard_invalid_value(value: Any, handler: ValidatorFunctionWrapHandler) -> Any:
    try:
        return handler(value)
    except ValidationError:
        return None


Salvaged = Annotated[ValueT | None, WrapValidator(discard_invalid_value)]


class MalformedEvent(Schema):
    """What can still be read of an item that failed validation."""

    client_id: Salvaged[UUID] = None
    user_id: Salvaged[UUID] = None
    type: Salvaged[EventType] = None
    barcode: Salvaged[Barcode] = None
    at: Salvaged[Instant] = None


def record_malformed_event(
    context: BatchContext, item: MalformedEvent, client_id: UUID, detail: str
) -> RefusedEvent:
    write = context.write
    refusal = RefusedEvent(
        center_id=write.center_id,
        client_id=client_id,
        outcome=RefusalOutcome.INVALID,
        code=CoreErrorCode.INVALID_INPUT,
        detail=detail,
        user_id=context.get_credited_user_id(item.user_id),
        sent_by=context.sender.user.id,
        at=min(item.at or write.now, write.now),
        received_at=write.now,
        type=item.type,
        barcode=item.barcode,
    )
    write.session.add(refusal)
    return refusal


def record_refusal(context: BatchContext, event: DeviceEvent, error: ApiError) -> RefusedEvent:
    write = context.write
    handed_over_barcode = event.previous_barcode if isinstance(event, CollectedEvent) else None
    pack = context.packs_by_barcode.get(handed_over_barcode or event.barcode)
    dept_id = get_dept_id(event)
    is_conflict = isinstance(error, ConflictError)
    refusal = RefusedEvent(
        center_id=write.center_id,
        client_id=event.client_id,
        outcome=RefusalOutcome.CONFLICT if is_conflict else RefusalOutcome.INVALID,
        code=error.code,
        detail=error.detail,
        user_id=context.get_credited_user_id(event.user_id),
        sent_by=context.sender.user.id,
        at=event.at,
        received_at=write.now,
        type=EventType(event.type),
        barcode=event.barcode,
        pack_id=pack.id if pack else None,
        pack_name=pack.name if pack else get_new_pack_name(context, event),
        pack_status=pack.status if pack else None,
        dept_id=dept_id if dept_id in context.departments else None,
        payload=event.model_dump(mode="json", exclude={"patient_ref"}),
    )
    write.session.add(refusal)
    if isinstance(event, DispatchedEvent | UsedEvent) and was_unsafe(context, pack, event):
        refusal.issue_id = open_issue(
            write,
            IssueType.CONTAMINATION,
            IssueOrigin.UNSAFE_USE if isinstance(event, UsedEvent) else IssueOrigin.UNSAFE_DISPATCH,
            user_id=refusal.user_id,
            pack_ids=[pack.id] if pack else [],
            event_client_id=event.client_id,
        ).id
    if isinstance(event, UsedEvent):
        record_refused_use(context, pack, event, refusal)
    return refusal


def get_new_pack_name(context: BatchContext, event: DeviceEvent) -> str | None:
    if not isinstance(event, CollectedEvent | PackedEvent) or event.new_pack is None:
        return None
    revision = context.revisions.get(event.new_pack.template_revision_id)
    return revision.name if revision else None


def was_unsafe(
    context: BatchContext, pack: Pack | None, event: DispatchedEvent | UsedEvent
) -> bool:
    """A recall makes a pack unsafe in retrospect, and an unknown pack has no proof of sterility."""
    if pack is None or pack.status not in RELEASED_STATUSES:
        return True
    used_at = pack.status_changed_at if pack.status is PackStatus.USED else pack.use_reported_at
    if isinstance(event, UsedEvent) and used_at is not None:
        return True
    return any(
        happened_after(context, event, instant)
        for instant in (pack.expires_at, pack.returned_at, used_at)
    )


def record_refused_use(
    context: BatchContext, pack: Pack | None, event: UsedEvent, refusal: RefusedEvent
) -> None:
    use = record_patient_use(context.write, pack, event, user_id=refusal.user_id, is_refused=True)
    if pack is None:
        return
    pack.use_reported_at = min(pack.use_reported_at or event.at, event.at)
    if refusal.code == PackErrorCode.DISPATCH_NOT_RECORDED:
        context.held_uses_by_pack_id[pack.id] = HeldUse(refusal, use)
