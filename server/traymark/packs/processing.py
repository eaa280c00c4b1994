"""The events inside the center: collection, counting, packing and rewashing.

Each function makes all of its checks before its first change, so a refusal changes nothing.
"""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from traymark.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from traymark.packs.batch_context import BatchContext, get_reference
from traymark.packs.errors import PackErrorCode
from traymark.packs.event_schemas import (
    CollectedEvent,
    CountedEvent,
    CountProblem,
    NewPack,
    PackedEvent,
    RewashEvent,
    RewashReason,
)
from traymark.packs.events import append_event, apply_event, check_not_in_load, check_transition
from traymark.packs.models import Pack
from traymark.packs.schemas import CountLine, EventDetails
from traymark.packs.transitions import EventType, PackStatus
from traymark.quality.issues import open_issue
from traymark.quality.models import IssueOrigin, IssueType


def apply_collection(context: BatchContext, event: CollectedEvent) -> None:
    previous = context.get_pack(event.previous_barcode) if event.previous_barcode else None
    if previous:
        check_transition(previous, EventType.HANDOVER)
    owner_dept_id = previous.owner_dept_id if previous else event.dept_id
    pack = build_pack(context, event, event.new_pack, owner_dept_id)
    values = replace(
        context.build_event_values(event),
        dept_id=event.dept_id,
        signature_media_id=event.signature_media_id,
        details=EventDetails(counterpart_name=event.counterpart_name),
    )
    if previous:
        apply_event(context.write, previous, EventType.HANDOVER, replace(values, client_id=None))
        previous.returned_at = event.at
        previous.is_in_working_set = False
        pack.previous_pack_id = previous.id
        pack.previous_barcode = previous.barcode
    add_pack(context, pack)
    append_event(context.write, pack, EventType.COLLECTED, values)


def apply_count(context: BatchContext, event: CountedEvent) -> None:
    pack = context.get_pack(event.barcode)
    check_transition(pack, EventType.COUNTED)
    count_lines = build_count_lines(context, pack, event)
    problem = event.problem or (CountProblem.MISSING_ITEM if count_lines else None)
    if problem and not event.note:
        raise InvalidInputError(PackErrorCode.NOTE_REQUIRED, f"Problem {problem} requires a note")
    details = EventDetails(count_lines=count_lines or None, problem=problem)
    values = replace(context.build_event_values(event), details=details)
    apply_event(context.write, pack, EventType.COUNTED, values)
    clear_packing(pack)
    if problem:
        open_event_issue(context, pack, event, IssueType(problem), IssueOrigin.COUNT)


def apply_packing(context: BatchContext, event: PackedEvent) -> None:
    if event.new_pack:
        pack = build_pack(context, event, event.new_pack, event.dept_id)
    else:
        pack = context.get_pack(event.barcode)
        check_transition(pack, EventType.PACKED)
    material = get_reference(context.materials, event.material_id, "materialId")
    get_reference(context.staff, event.packer_id, "packerId")
    get_reference(context.staff, event.checker_id, "checkerId")
    count_lines = build_count_lines(context, pack, event)
    if count_lines and not event.note:
        raise InvalidInputError(PackErrorCode.NOTE_REQUIRED, "An incomplete set requires a note")
    details = EventDetails(
        count_lines=count_lines or None,
        material_name=material.name,
        packer_id=event.packer_id,
        checker_id=event.checker_id,
        is_new_stock=event.new_pack is not None,
    )
    values = replace(context.build_event_values(event), details=details)
    if event.new_pack:
        add_pack(context, pack)
        append_event(context.write, pack, EventType.PACKED, values)
    else:
        apply_event(context.write, pack, EventType.PACKED, values)
    pack.material_name = material.name
    pack.packer_id = event.packer_id
    pack.checker_id = event.checker_id
    pack.is_incomplete = any(line.actual < line.expected for line in count_lines)
    pack.packed_at = event.at
    pack.expires_at = event.at + timedelta(days=material.shelf_life_days)


def apply_rewash(context: BatchContext, event: RewashEvent) -> None:
    pack = context.get_pack(event.barcode)
    check_not_in_load(pack)
    details = EventDetails(rewash_reason=event.reason)
    values = replace(context.build_event_values(event), details=details)
    apply_event(context.write, pack, EventType.REWASH, values)
    clear_packing(pack)
    if event.reason is RewashReason.SOILED:
        open_event_issue(context, pack, event, IssueType.CONTAMINATION, IssueOrigin.REWASH)


def build_pack(
    context: BatchContext,
    event: CollectedEvent | PackedEvent,
    new_pack: NewPack,
    owner_dept_id: UUID | None,
) -> Pack:
    if event.barcode in context.packs_by_barcode or new_pack.id in context.taken_pack_ids:
        detail = f"Barcode {event.barcode} or pack id {new_pack.id} is in use"
        raise ConflictError(PackErrorCode.BARCODE_TAKEN, detail)
    if event.dept_id is not None:
        get_reference(context.departments, event.dept_id, "deptId")
    revision = get_reference(context.revisions, new_pack.template_revision_id, "templateRevisionId")
    return Pack(
        id=new_pack.id,
        center_id=context.write.center_id,
        barcode=event.barcode,
        template_id=revision.template_id,
        template_revision_id=revision.id,
        name=revision.name,
        is_implant=revision.is_implant,
        instrument_count=revision.instrument_count,
        owner_dept_id=owner_dept_id,
        status=PackStatus(event.type),
        created_at=event.at,
        status_changed_at=event.at,
    )


def add_pack(context: BatchContext, pack: Pack) -> None:
    context.write.session.add(pack)
    context.packs_by_barcode[pack.barcode] = pack
    context.taken_pack_ids.add(pack.id)


def build_count_lines(
    context: BatchContext, pack: Pack, event: CountedEvent | PackedEvent
) -> list[CountLine]:
    items = context.revisions[pack.template_revision_id].items
    actuals = {difference.item_index: difference.actual for difference in event.differences}
    if any(item_index >= len(items) for item_index in actuals):
        detail = f"itemIndex must be below {len(items)}, the number of lines in the set"
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, detail)
    return [
        CountLine(item_index=item_index, expected=items[item_index]["qty"], actual=actual)
        for item_index, actual in sorted(actuals.items())
        if actual != items[item_index]["qty"]
    ]


def clear_packing(pack: Pack) -> None:
    """Forget the wrapping of a pack that was opened. Its packed event keeps the values."""
    pack.material_name = pack.packer_id = pack.checker_id = None
    pack.packed_at = pack.expires_at = pack.dept_id = None
    pack.is_incomplete = False


def open_event_issue(
    context: BatchContext,
    pack: Pack,
    event: CountedEvent | RewashEvent,
    issue_type: IssueType,
    origin: IssueOrigin,
) -> None:
    open_issue(
        context.write,
        issue_type,
        origin,
        user_id=event.user_id,
        description=event.note,
        pack_ids=[pack.id],
        event_client_id=event.client_id,
    )
