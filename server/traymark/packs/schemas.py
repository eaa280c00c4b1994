from datetime import datetime
from uuid import UUID

from traymark.core.schemas import Schema
from traymark.packs.event_schemas import CountProblem, RecallReason, RewashReason
from traymark.packs.transitions import EventType, PackStatus


class PackRead(Schema):
    id: UUID
    barcode: str
    template_id: UUID
    template_revision_id: UUID
    name: str
    is_implant: bool
    owner_dept_id: UUID | None
    dept_id: UUID | None
    status: PackStatus
    status_changed_at: datetime
    previous_barcode: str | None
    material_name: str | None
    packer_id: UUID | None
    checker_id: UUID | None
    is_incomplete: bool
    packed_at: datetime | None
    expires_at: datetime | None
    current_load_id: UUID | None
    sterilize_load_id: UUID | None
    use_reported_at: datetime | None
    returned_at: datetime | None
    version: int


class CountLine(Schema):
    item_index: int
    expected: int
    actual: int


class EventDetails(Schema):
    """What an event stores beyond its columns. Each type uses a few of the fields."""

    counterpart_name: str | None = None
    # Only the lines that differ. Every other line of the template revision was as expected.
    count_lines: list[CountLine] | None = None
    problem: CountProblem | None = None
    material_name: str | None = None
    packer_id: UUID | None = None
    checker_id: UUID | None = None
    is_new_stock: bool | None = None
    rewash_reason: RewashReason | None = None
    recall_reason: RecallReason | None = None
    corrected_client_id: UUID | None = None
    # Set on the quarantine of one pack at unloading, whatever the result of its load.
    is_wet_or_torn: bool | None = None


class RefusedEventRead(Schema):
    id: UUID
    client_id: UUID
    type: EventType | None
    barcode: str | None
    code: str
    pack_id: UUID | None
    pack_name: str | None
    pack_status: PackStatus | None
    dept_id: UUID | None
    user_id: UUID
    at: datetime
    issue_id: UUID | None


class ExpiryResult(Schema):
    expired_count: int
