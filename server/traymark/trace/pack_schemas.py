from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from traymark.catalog.schemas import TemplateItem
from traymark.core.schemas import Schema
from traymark.media.schemas import MediaRead
from traymark.packs.models import Resolution
from traymark.packs.schemas import EventDetails, PackRead
from traymark.packs.transitions import EventType
from traymark.quality.schemas import IssueSummary
from traymark.trace.load_schemas import DatedPackSummary, TracedLoad
from traymark.trace.models import CorrectionKind


class VerdictLevel(StrEnum):
    RED = "red"
    AMBER = "amber"
    GREEN = "green"


class FindingCode(StrEnum):
    PACK_UNKNOWN = "pack_unknown"
    PACK_RECALLED = "pack_recalled"
    PACK_QUARANTINED = "pack_quarantined"
    LOAD_RECALLED = "load_recalled"
    LOAD_FAILED = "load_failed"
    UNSAFE_USE = "unsafe_use"
    UNSAFE_DISPATCH = "unsafe_dispatch"
    EXPIRED = "expired"
    BIOLOGICAL_PENDING = "biological_pending"
    EARLIER_LOAD_FAILED = "earlier_load_failed"
    EARLY_RELEASE = "early_release"
    LATE_ENTRY = "late_entry"
    PRESSURE_OUT_OF_RANGE = "pressure_out_of_range"
    NO_WASH_RECORD = "no_wash_record"
    SELF_CHECKED = "self_checked"
    INCOMPLETE = "incomplete"
    COUNT_PROBLEM = "count_problem"
    REWASHED = "rewashed"
    REFUSED_EVENT = "refused_event"
    SIGNATURE_PENDING = "signature_pending"
    USE_NOT_REPORTED = "use_not_reported"
    CORRECTED = "corrected"
    OPEN_ISSUE = "open_issue"


class Finding(Schema):
    code: FindingCode
    level: VerdictLevel
    load_id: UUID | None


class Verdict(Schema):
    level: VerdictLevel
    findings: list[Finding]


class TracedPack(PackRead):
    created_at: datetime
    wash_load_id: UUID | None
    owner_name: str | None
    dept_name: str | None
    items: list[TemplateItem]


class TracedCountLine(TemplateItem):
    actual: int


class TracedEntry(Schema):
    """What applied and refused events have in common."""

    at: datetime
    received_at: datetime
    user_name: str | None
    sent_by_name: str | None
    dept_name: str | None
    note: str | None
    signature_media_id: UUID | None
    signature: MediaRead | None = Field(description="Null while signatureMediaId is pending")
    media: list[MediaRead]


class TracedEvent(TracedEntry):
    id: int
    client_id: UUID | None
    type: EventType
    load_id: UUID | None
    details: EventDetails
    packer_name: str | None
    checker_name: str | None
    lines: list[TracedCountLine] = Field(
        [], description="Every line of a count or a packing. Empty in a patient search"
    )


class TracedRefusal(TracedEntry):
    id: UUID
    client_id: UUID
    type: EventType | None
    code: str
    counterpart_name: str | None
    issue_id: UUID | None
    resolution: Resolution | None
    resolution_note: str | None
    resolved_by_name: str | None


class TracedUse(Schema):
    id: UUID
    client_id: UUID
    barcode: str
    patient_ref: str
    procedure_date: date
    theatre: str
    dept_name: str | None
    is_refused: bool
    is_void: bool


class TracedDispatch(Schema):
    client_id: UUID
    dept_id: UUID
    dept_name: str
    rate_cents: int | None
    is_void: bool


class TracedCorrection(Schema):
    id: UUID
    corrected_client_id: UUID
    kind: CorrectionKind
    note: str | None
    user_name: str
    at: datetime
    previous_patient_ref: str | None
    patient_ref: str | None
    previous_dept_name: str | None
    dept_name: str | None
    previous_rate_cents: int | None
    rate_cents: int | None


class TracedIssue(IssueSummary):
    description: str | None
    finding: str | None
    media: list[MediaRead]


class PackRecords(Schema):
    """Everything that is stored under a barcode. Lists are ordered oldest first."""

    barcode: str
    pack: TracedPack | None = Field(description="Null if the barcode has only refused events")
    events: list[TracedEvent]
    refused_events: list[TracedRefusal]
    loads: list[TracedLoad]
    dispatches: list[TracedDispatch]
    uses: list[TracedUse]
    corrections: list[TracedCorrection]
    issues: list[TracedIssue]
    previous_cycle: DatedPackSummary | None
    next_cycle: DatedPackSummary | None


class PackTrace(PackRecords):
    verdict: Verdict
