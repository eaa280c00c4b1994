"""Everything that a batch of events reads, loaded in a fixed number of statements."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from traymark.accounts.authentication import Actor
from traymark.accounts.devices import load_authors
from traymark.accounts.models import User
from traymark.catalog.models import Department, PackingMaterial, TemplateRevision
from traymark.catalog.rates import RateHistory, load_rate_history
from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.core.records import find_records, load_records
from traymark.core.writes import Write
from traymark.packs.errors import PackErrorCode
from traymark.packs.event_schemas import (
    BaseEvent,
    CollectedEvent,
    CountedEvent,
    DeviceEvent,
    DispatchedEvent,
    NewPack,
    PackedEvent,
)
from traymark.packs.events import EventValues
from traymark.packs.models import Pack, PatientUse, RefusedEvent

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class HeldUse:
    """A use report that waits for its pack's dispatch."""

    refusal: RefusedEvent
    use: PatientUse


@dataclass(kw_only=True)
class BatchContext:
    write: Write
    sender: Actor
    authors: dict[UUID, User]
    packs_by_barcode: dict[str, Pack]
    taken_pack_ids: set[UUID]
    revisions: dict[UUID, TemplateRevision]
    departments: dict[UUID, Department]
    materials: dict[UUID, PackingMaterial]
    staff: dict[UUID, User]
    rates: RateHistory
    held_uses_by_pack_id: dict[UUID, HeldUse]

    def get_pack(self, barcode: str) -> Pack:
        if barcode not in self.packs_by_barcode:
            raise ConflictError(PackErrorCode.PACK_UNKNOWN, f"Pack {barcode} does not exist")
        return self.packs_by_barcode[barcode]

    def get_credited_user_id(self, author_id: UUID | None) -> UUID:
        """An entry whose author cannot be verified is credited to its sender."""
        return author_id if author_id and author_id in self.authors else self.sender.user.id

    def build_event_values(self, event: BaseEvent) -> EventValues:
        return EventValues(
            at=event.at,
            user_id=event.user_id,
            sent_by=self.sender.user.id,
            client_id=event.client_id,
            note=event.note,
        )


def get_reference(records: Mapping[UUID, ValueT], record_id: UUID, field: str) -> ValueT:
    if record_id not in records:
        raise InvalidInputError(CoreErrorCode.NOT_FOUND, f"{field} {record_id} does not exist")
    return records[record_id]


def get_dept_id(event: DeviceEvent) -> UUID | None:
    if isinstance(event, CollectedEvent | PackedEvent | DispatchedEvent):
        return event.dept_id
    return None


def load_batch_context(
    write: Write, sender: Actor, events: Sequence[DeviceEvent], author_ids: Collection[UUID]
) -> BatchContext:
    session, center_id = write.session, write.center_id
    packs = lock_packs(write, events)
    packings = [event for event in events if isinstance(event, PackedEvent)]
    new_packs = [
        event.new_pack
        for event in events
        if isinstance(event, CollectedEvent | PackedEvent) and event.new_pack
    ]
    counted_packs = select_packs(packs, events, CountedEvent, PackedEvent)
    dispatched_packs = select_packs(packs, events, DispatchedEvent)
    revision_ids = {pack.template_revision_id for pack in counted_packs}
    revision_ids.update(new_pack.template_revision_id for new_pack in new_packs)
    dept_ids = {*map(get_dept_id, events), *(pack.owner_dept_id for pack in dispatched_packs)}
    staff_ids = {user_id for event in packings for user_id in (event.packer_id, event.checker_id)}
    return BatchContext(
        write=write,
        sender=sender,
        authors=load_authors(session, sender, author_ids),
        packs_by_barcode=packs,
        taken_pack_ids=load_taken_pack_ids(write, new_packs),
        revisions=load_records(session, TemplateRevision, center_id, revision_ids),
        departments=load_records(session, Department, center_id, list(filter(None, dept_ids))),
        materials=load_records(
            session, PackingMaterial, center_id, {event.material_id for event in packings}
        ),
        staff=load_records(session, User, center_id, staff_ids),
        rates=load_rate_history(
            session, center_id, {pack.template_id for pack in dispatched_packs}
        ),
        held_uses_by_pack_id=load_held_uses(write, dispatched_packs),
    )


def lock_packs(write: Write, events: Sequence[DeviceEvent]) -> dict[str, Pack]:
    barcodes = {event.barcode for event in events} | {
        event.previous_barcode
        for event in events
        if isinstance(event, CollectedEvent) and event.previous_barcode
    }
    packs = find_records(write.session, Pack.barcode, write.center_id, barcodes, is_locking=True)
    return {pack.barcode: pack for pack in packs}


def select_packs(
    packs: dict[str, Pack], events: Sequence[DeviceEvent], *event_classes: type[BaseEvent]
) -> list[Pack]:
    return [
        packs[event.barcode]
        for event in events
        if isinstance(event, event_classes) and event.barcode in packs
    ]


def load_taken_pack_ids(write: Write, new_packs: Sequence[NewPack]) -> set[UUID]:
    """Search all centers: devices choose these ids, and the primary key is shared."""
    if not new_packs:
        return set()
    query = select(Pack.id).where(Pack.id.in_([new_pack.id for new_pack in new_packs]))
    return set(write.session.scalars(query))


def load_held_uses(write: Write, packs: Sequence[Pack]) -> dict[UUID, HeldUse]:
    pack_ids = [pack.id for pack in packs if pack.use_reported_at is not None]
    if not pack_ids:
        return {}
    query = (
        select(RefusedEvent, PatientUse)
        .join(PatientUse, PatientUse.pack_id == RefusedEvent.pack_id)
        .where(
            RefusedEvent.pack_id.in_(pack_ids),
            RefusedEvent.code == PackErrorCode.DISPATCH_NOT_RECORDED,
            PatientUse.client_id == RefusedEvent.client_id,
            ~PatientUse.is_void,
        )
    )
    return {
        refusal.pack_id: HeldUse(refusal, use)
        for refusal, use in write.session.execute(query)
        if refusal.pack_id
    }
