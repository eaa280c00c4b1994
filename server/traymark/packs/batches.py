"""Applies a batch of queued events in order, each exactly once."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import assert_never
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Executable, null, select, union_all

from traymark.accounts.authentication import Actor, check_permission
from traymark.accounts.permissions import Permission
from traymark.core.error_handlers import describe_validation_errors
from traymark.core.errors import ApiError, CoreErrorCode, ForbiddenError
from traymark.core.records import build_key_parameters, match_keys
from traymark.core.writes import Write
from traymark.packs.batch_context import BatchContext, load_batch_context
from traymark.packs.distribution import apply_dispatch, apply_pack_recall, apply_use
from traymark.packs.errors import PackErrorCode
from traymark.packs.event_schemas import (
    CollectedEvent,
    CountedEvent,
    DeviceEvent,
    DispatchedEvent,
    EventBatchResult,
    EventOutcome,
    EventResult,
    PackedEvent,
    RecalledEvent,
    RewashEvent,
    UsedEvent,
)
from traymark.packs.models import ProcessEvent, RefusedEvent
from traymark.packs.processing import apply_collection, apply_count, apply_packing, apply_rewash
from traymark.packs.refusals import MalformedEvent, record_malformed_event, record_refusal

# The author needs one of the permissions of the event's type.
EVENT_PERMISSIONS = {
    "collected": (Permission.COLLECT,),
    "counted": (Permission.COUNT,),
    "packed": (Permission.PACK,),
    "rewash": (Permission.PACK, Permission.STERILIZE),
    "dispatched": (Permission.DISPATCH,),
    "used": (Permission.REPORT_USE,),
    "recalled": (Permission.MANAGE_QUALITY, Permission.COLLECT, Permission.DISPATCH),
}

KNOWN_RESULTS_QUERY: Executable = union_all(
    select(
        RefusedEvent.client_id,
        RefusedEvent.outcome,
        RefusedEvent.code,
        RefusedEvent.detail,
        RefusedEvent.pack_status,
    ).where(match_keys(RefusedEvent.client_id)),
    select(ProcessEvent.client_id, null(), null(), null(), null()).where(
        match_keys(ProcessEvent.client_id)
    ),
)

event_adapter: TypeAdapter[DeviceEvent] = TypeAdapter(DeviceEvent)


@dataclass(frozen=True)
class InvalidItem:
    content: MalformedEvent
    detail: str

    @property
    def client_id(self) -> UUID | None:
        return self.content.client_id

    @property
    def user_id(self) -> UUID | None:
        return self.content.user_id


def parse_item(raw_item: object) -> DeviceEvent | InvalidItem:
    try:
        return event_adapter.validate_python(raw_item)
    except ValidationError as error:
        content = MalformedEvent.model_validate(raw_item if isinstance(raw_item, dict) else {})
        return InvalidItem(content, describe_validation_errors(error.errors()))


def apply_batch(
    write: Write, sender: Actor, items: Sequence[DeviceEvent | InvalidItem]
) -> EventBatchResult:
    known_results = load_known_results(write, [item.client_id for item in items if item.client_id])
    new_events = [
        item
        for item in items
        if not isinstance(item, InvalidItem) and item.client_id not in known_results
    ]
    author_ids = {item.user_id for item in items if item.user_id}
    context = load_batch_context(write, sender, new_events, author_ids)
    results = [process_item(context, item, known_results) for item in items]
    conflict = next((item for item in results if item.outcome is EventOutcome.CONFLICT), None)
    return EventBatchResult(
        results=results,
        change_number=write.change_number,
        epoch=write.epoch,
        code=conflict.code if conflict else None,
        detail=conflict.detail if conflict else None,
    )


def load_known_results(write: Write, client_ids: Collection[UUID]) -> dict[UUID, EventResult]:
    """A refusal overrides an event, so a held use repeats its conflict after it is applied."""
    parameters = build_key_parameters(write.center_id, client_ids)
    results: dict[UUID, EventResult] = {}
    for row in write.session.execute(KNOWN_RESULTS_QUERY, parameters):
        if row.code is not None:
            results[row.client_id] = EventResult.model_validate(row)
        elif row.client_id not in results:
            results[row.client_id] = EventResult(
                client_id=row.client_id, outcome=EventOutcome.DUPLICATE
            )
    return results


def process_item(
    context: BatchContext, item: DeviceEvent | InvalidItem, known_results: dict[UUID, EventResult]
) -> EventResult:
    client_id = item.client_id
    if client_id is None:
        return EventResult(
            client_id=None,
            outcome=EventOutcome.INVALID,
            code=CoreErrorCode.INVALID_INPUT,
            detail="clientId must be a UUID",
        )
    if client_id in known_results:
        return known_results[client_id]
    refusal: RefusedEvent | None
    if isinstance(item, InvalidItem):
        refusal = record_malformed_event(context, item.content, client_id, item.detail)
    else:
        refusal = apply_or_refuse(context, item)
    if refusal is not None:
        known_results[client_id] = EventResult.model_validate(refusal)
        return known_results[client_id]
    known_results[client_id] = EventResult(client_id=client_id, outcome=EventOutcome.DUPLICATE)
    return EventResult(client_id=client_id, outcome=EventOutcome.APPLIED)


def apply_or_refuse(context: BatchContext, event: DeviceEvent) -> RefusedEvent | None:
    event.at = min(event.at, context.write.now)
    try:
        check_author(context, event)
        apply_device_event(context, event)
    except ApiError as error:
        return record_refusal(context, event, error)
    return None


def check_author(context: BatchContext, event: DeviceEvent) -> None:
    author = context.authors.get(event.user_id)
    if author is None or not author.active:
        detail = f"User {event.user_id} is inactive or has not signed in on this device"
        raise ForbiddenError(PackErrorCode.AUTHOR_NOT_VERIFIED, detail)
    check_permission(author, *EVENT_PERMISSIONS[event.type])


def apply_device_event(context: BatchContext, event: DeviceEvent) -> None:
    match event:
        case CollectedEvent():
            apply_collection(context, event)
        case CountedEvent():
            apply_count(context, event)
        case PackedEvent():
            apply_packing(context, event)
        case RewashEvent():
            apply_rewash(context, event)
        case DispatchedEvent():
            apply_dispatch(context, event)
        case UsedEvent():
            apply_use(context, event)
        case RecalledEvent():
            apply_pack_recall(context, event)
        case _:
            assert_never(event)
