from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Text, bindparam
from sqlalchemy.orm import Session

from traymark.accounts.permissions import Permission
from traymark.catalog.schemas import TemplateItem
from traymark.core.clock import get_current_time
from traymark.core.errors import NotFoundError
from traymark.packs.transitions import EventType
from traymark.trace.json_queries import select_json_text
from traymark.trace.pack_queries import select_pack_records
from traymark.trace.pack_schemas import PackRecords, PackTrace, TracedCountLine, TracedEvent
from traymark.trace.redaction import redact_records
from traymark.trace.verdict import compute_verdict

PACK_STATEMENT = select_json_text(select_pack_records(bindparam("barcode", type_=Text)))


def trace_pack(
    session: Session, center_id: UUID, barcode: str, permissions: Collection[Permission]
) -> PackTrace:
    result = session.execute(PACK_STATEMENT, {"center_id": center_id, "barcode": barcode})
    records = PackRecords.model_validate_json(result.scalar_one())
    if records.pack is None and not records.refused_events:
        raise NotFoundError(f"Barcode {barcode} has no records")
    for event in records.events:
        if records.pack and event.type in (EventType.COUNTED, EventType.PACKED):
            event.lines = rebuild_count_lines(records.pack.items, event)
    return build_trace(records, permissions)


def build_trace(records: PackRecords, permissions: Collection[Permission]) -> PackTrace:
    redact_records(records, permissions)
    return PackTrace(**dict(records), verdict=compute_verdict(records, get_current_time()))


def rebuild_count_lines(items: Sequence[TemplateItem], event: TracedEvent) -> list[TracedCountLine]:
    """An event stores only the lines that differ from the pack's template revision."""
    actuals = {line.item_index: line.actual for line in event.details.count_lines or []}
    return [
        TracedCountLine(
            name=item.name,
            specification=item.specification,
            qty=item.qty,
            actual=actuals.get(item_index, item.qty),
        )
        for item_index, item in enumerate(items)
    ]
