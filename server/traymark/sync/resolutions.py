"""A quality manager's decision on a refused event."""

from uuid import UUID

from sqlalchemy import select

from traymark.accounts.models import User
from traymark.catalog.rates import load_rate_history
from traymark.core.errors import ConflictError
from traymark.core.writes import Write
from traymark.packs.batch_context import load_held_uses
from traymark.packs.distribution import (
    apply_held_use,
    recall_pack,
    record_revenue,
    void_patient_use,
)
from traymark.packs.event_schemas import DispatchedEvent, RecalledEvent
from traymark.packs.events import EventValues, apply_event
from traymark.packs.models import Pack, PatientUse, RefusedEvent, Resolution
from traymark.packs.schemas import EventDetails
from traymark.packs.transitions import TRANSITIONS, EventType, PackStatus
from traymark.sync.errors import SyncErrorCode
from traymark.sync.review_schemas import ResolutionInput


def resolve_refusal(
    write: Write, refusal: RefusedEvent, decision: ResolutionInput, user_id: UUID
) -> None:
    """Repeating the decision changes nothing. A different one is refused."""
    resolution = Resolution(decision.resolution)
    if refusal.resolution is resolution:
        return
    if refusal.resolution is not None:
        detail = f"Refused event {refusal.id} is already resolved as {refusal.resolution}"
        raise ConflictError(SyncErrorCode.ALREADY_RESOLVED, detail)
    refusal.resolution = resolution
    refusal.resolution_note = decision.note
    refusal.resolved_by = user_id
    refusal.resolved_at = write.now
    if refusal.type is EventType.DISPATCHED and resolution is Resolution.HAPPENED:
        confirm_dispatch(write, refusal)
    if refusal.type is EventType.RECALLED and resolution is Resolution.HAPPENED:
        confirm_recall(write, refusal)
    if refusal.type is EventType.USED and resolution is Resolution.MISTAKE:
        void_refused_use(write, refusal)


def confirm_dispatch(write: Write, refusal: RefusedEvent) -> None:
    """A dispatch of an unknown pack, or to an unknown department, has no rate to count."""
    if refusal.pack_id is None or refusal.dept_id is None:
        return
    pack = write.session.get_one(Pack, refusal.pack_id, with_for_update=True)
    rates = load_rate_history(write.session, write.center_id, [pack.template_id])
    record_revenue(
        write, pack, rates, client_id=refusal.client_id, dept_id=refusal.dept_id, at=refusal.at
    )
    if pack.dept_id is None and pack.packed_at is not None:
        pack.dept_id = refusal.dept_id
    if pack.status is PackStatus.STERILE:
        apply_refused_dispatch(write, pack, refusal)


def apply_refused_dispatch(write: Write, pack: Pack, refusal: RefusedEvent) -> None:
    """The pack is on a ward, so it must leave the sterile store's stock."""
    event = DispatchedEvent.model_validate(refusal.payload)
    values = EventValues(
        at=refusal.at,
        user_id=refusal.user_id,
        sent_by=refusal.sent_by,
        client_id=refusal.client_id,
        dept_id=refusal.dept_id,
        note=event.note,
        signature_media_id=event.signature_media_id,
        details=EventDetails(counterpart_name=event.counterpart_name),
    )
    apply_event(write, pack, EventType.DISPATCHED, values)
    if held_use := load_held_uses(write, [pack]).get(pack.id):
        apply_held_use(write, pack, held_use)


def confirm_recall(write: Write, refusal: RefusedEvent) -> None:
    """A pack that was reported wet, torn or dropped must not stay usable."""
    if refusal.pack_id is None:
        return
    pack = write.session.get_one(Pack, refusal.pack_id, with_for_update=True)
    if pack.returned_at is not None or pack.status not in TRANSITIONS[EventType.RECALLED]:
        return
    event = RecalledEvent.model_validate(refusal.payload)
    values = EventValues(
        at=refusal.at,
        user_id=refusal.user_id,
        sent_by=refusal.sent_by,
        client_id=refusal.client_id,
        note=event.note,
    )
    recall_pack(write, pack, event, values, write.session.get_one(User, refusal.user_id))


def void_refused_use(write: Write, refusal: RefusedEvent) -> None:
    use = write.session.scalar(
        select(PatientUse).where(
            PatientUse.center_id == write.center_id, PatientUse.client_id == refusal.client_id
        )
    )
    # A malformed report stored no use.
    if use is not None:
        void_patient_use(write, use)
