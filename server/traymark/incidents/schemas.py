from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from traymark.core.pagination import PageQuery
from traymark.core.schemas import Schema
from traymark.loads.models import LoadKind, LoadResult
from traymark.media.schemas import MediaRead
from traymark.packs.transitions import PackStatus
from traymark.quality.models import IssueStatus, IssueType
from traymark.quality.schemas import IssueSummary


class IssueQuery(PageQuery):
    status: IssueStatus | None = None
    type: IssueType | None = None


class IssuePack(Schema):
    id: UUID
    barcode: str
    name: str
    status: PackStatus
    is_implant: bool
    returned_at: datetime | None


class IssueLoad(Schema):
    id: UUID
    kind: LoadKind
    equipment_id: UUID | None
    cycle_no: int | None
    program: str
    started_at: datetime
    pack_count: int
    result: LoadResult
    recalled_at: datetime | None


class IssueRow(IssueSummary):
    description: str | None
    created_by: UUID
    first_pack: IssuePack | None
    first_load: IssueLoad | None


class IssueHistoryEntry(Schema):
    id: UUID
    status: IssueStatus
    finding: str | None
    user_id: UUID
    at: datetime


class IssueDetail(IssueSummary):
    description: str | None
    created_by: UUID
    finding: str | None
    closed_by: UUID | None
    closed_at: datetime | None
    event_client_id: UUID | None
    unknown_barcode: str | None = Field(description="The code of a refused event with no pack")
    packs: list[IssuePack] = Field(description="Empty for a recall of loads; see its progress")
    loads: list[IssueLoad]
    media: list[MediaRead]
    history: list[IssueHistoryEntry]


class RetrievalPack(IssuePack):
    has_use_report: bool
    is_dispatch_refused: bool


class RetrievalGroup(Schema):
    """A department's packs. A pack that was dispatched to two departments is in both groups."""

    dept_id: UUID | None = Field(description="Null for the center itself")
    to_fetch: list[RetrievalPack]
    retrieved: list[RetrievalPack]
    use_not_reported: list[RetrievalPack]


class RecallProgress(Schema):
    """Each count is of distinct packs. It holds no patient reference and no free text."""

    issue: IssueSummary
    loads: list[IssueLoad]
    pack_count: int
    to_fetch_count: int
    retrieved_count: int
    use_not_reported_count: int
    held_count: int
    use_count: int = Field(description="The number of use reports, refused ones included")
    groups: list[RetrievalGroup]


class FollowUpUse(Schema):
    id: UUID
    barcode: str
    pack_name: str | None
    is_implant: bool
    procedure_date: date
    theatre: str
    is_refused: bool


class FollowUpPatient(Schema):
    """Two client hospitals can use one record number, so the department is part of the key."""

    patient_ref: str
    dept_id: UUID | None
    uses: list[FollowUpUse]


class FollowUpList(Schema):
    patients: list[FollowUpPatient]
    generated_at: datetime
