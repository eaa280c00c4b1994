from uuid import UUID

from pydantic import Field, field_validator

from traymark.core.pagination import PageQuery
from traymark.core.schemas import Day, Page, PageSize, Schema
from traymark.packs.event_schemas import PatientRef
from traymark.packs.transitions import PackStatus
from traymark.trace.load_schemas import PackSummary
from traymark.trace.pack_schemas import PackRecords, PackTrace, TracedUse

MAX_SEARCH_DAYS = 366
DEFAULT_USE_COUNT = 20


class PatientQuery(PageQuery):
    ref: PatientRef | None = None
    from_date: Day | None = Field(None, alias="from")
    to_date: Day | None = Field(None, alias="to")
    limit: PageSize = DEFAULT_USE_COUNT

    @field_validator("ref", "from_date", "to_date", mode="before")
    @classmethod
    def discard_empty_value(cls, value: object) -> object:
        return value or None


class NeighborCycle(Schema):
    """Another cycle of the same set, with the patients on whom it was used."""

    barcode: str
    status: PackStatus
    uses: list[TracedUse]


class UseContext(Schema):
    use: TracedUse
    # Nearest first. Each list ends at the first cycle that has a use.
    earlier_cycles: list[NeighborCycle]
    later_cycles: list[NeighborCycle]


class UseRecords(UseContext):
    records: PackRecords


class UseTrace(UseContext):
    trace: PackTrace


class LoadContents(Schema):
    id: UUID
    packs: list[PackSummary]


class PatientTrace(Page[UseTrace]):
    loads: list[LoadContents] = Field(description="Every pack of each load that `items` name")
