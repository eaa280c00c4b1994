from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Code, Instant, Name, Note, Schema
from traymark.loads.models import LoadKind, LoadResult, MachineTestKind, ProgramMethod
from traymark.packs.schemas import PackRead

MAX_TEMP_C = 200
MAX_MINUTES = 600
MAX_PRESSURE_KPA = 500
MAX_A0 = 100_000
MAX_CYCLE_NO = 9_999_999
MAX_LOAD_PACKS = 500

Temperature = Annotated[float, Field(ge=0, le=MAX_TEMP_C)]
Minutes = Annotated[float, Field(ge=0, le=MAX_MINUTES)]
Pressure = Annotated[float, Field(ge=0, le=MAX_PRESSURE_KPA)]
A0Value = Annotated[float, Field(ge=0, le=MAX_A0)]


class ProgramLimits(Schema):
    min_a0: A0Value | None = None
    min_temp_c: Temperature | None = None
    max_temp_c: Temperature | None = None
    min_hold_min: Minutes | None = None
    min_pressure_k_pa: Pressure | None = None
    max_pressure_k_pa: Pressure | None = None


class LoadParams(Schema):
    temp_c: Temperature | None = None
    hold_min: Minutes | None = None
    pressure_k_pa: Pressure | None = None
    a0: A0Value | None = None
    disinfectant: Name | None = None
    contact_min: Minutes | None = None


class ProgramFields(Schema):
    name: Name
    limits: ProgramLimits
    requires_biological: bool = False
    duration_min: Annotated[int, Field(ge=1, le=MAX_MINUTES)]


class ProgramInput(ProgramFields):
    method: ProgramMethod


class ProgramUpdate(ProgramFields):
    """The method is fixed, because templates restrict their sets by program."""

    active: bool
    version: int


class ProgramRead(Schema):
    id: UUID
    name: str
    kind: LoadKind
    method: ProgramMethod
    limits: ProgramLimits
    requires_biological: bool
    duration_min: int
    active: bool
    version: int


class LoadRead(Schema):
    id: UUID
    kind: LoadKind
    equipment_id: UUID | None
    cycle_no: int | None
    cycle_date: date
    program_id: UUID
    program: str
    method: ProgramMethod
    limits: ProgramLimits
    requires_biological: bool
    pack_count: int
    started_at: datetime
    started_by: UUID
    expected_end_at: datetime
    params: LoadParams
    reached_params: LoadParams | None
    result: LoadResult
    ended_at: datetime | None
    released_by: UUID | None
    ci_pass: bool | None
    bi_pass: bool | None
    bd_pass: bool | None
    bi_lot: str | None
    is_aborted: bool
    note: str | None
    early_release_reason: str | None
    late_entry_reason: str | None
    recalled_at: datetime | None
    recall_issue_id: UUID | None


class LateStart(Schema):
    reason: Note
    started_at: Instant
    ended_at: Instant | None = Field(None, description="Null while the machine still runs")


class LoadStart(Schema):
    """A manual wash has no `equipmentId` or `cycleNo`. Every other load requires both."""

    client_id: UUID
    program_id: UUID
    equipment_id: UUID | None = None
    cycle_no: Annotated[int, Field(ge=1, le=MAX_CYCLE_NO)] | None = None
    pack_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_LOAD_PACKS)]
    params: LoadParams = Field(default_factory=LoadParams)
    late_entry: LateStart | None = None


class ReleaseDecision(StrEnum):
    PASS = "pass"
    FAIL = "fail"
    ABORT = "abort"


class LateEnd(Schema):
    reason: Note
    ended_at: Instant


class LoadRelease(Schema):
    """A failed indicator fails the load, whatever `decision` is."""

    client_id: UUID
    decision: ReleaseDecision
    reached_params: LoadParams = Field(default_factory=LoadParams)
    ci_pass: bool | None = None
    bd_pass: bool | None = Field(None, description="Null keeps the result of the day's test")
    bi_pass: bool | None = None
    bi_lot: Code | None = None
    wet_pack_ids: Annotated[list[UUID], Field(max_length=MAX_LOAD_PACKS)] = []
    note: Note | None = None
    early_release_reason: Note | None = None
    late_entry: LateEnd | None = None


class LoadRecall(Schema):
    client_id: UUID
    note: Note


class LoadChange(Schema):
    """A load and its packs after a write, which /sync delivers at `changeNumber`."""

    load: LoadRead
    packs: list[PackRead]
    change_number: int


class MachineTestInput(Schema):
    client_id: UUID
    equipment_id: UUID
    kind: MachineTestKind
    is_pass: bool
    lot: Code | None = Field(None, description="Required for a biological test")
    load_id: UUID | None = Field(None, description="Only for a biological test")
    tested_at: Instant | None = Field(None, description="Null for now, or for the load's start")
    note: Note | None = None


class MachineTestRead(Schema):
    id: UUID
    equipment_id: UUID
    load_id: UUID | None
    kind: MachineTestKind
    is_pass: bool
    lot: str | None
    tested_at: datetime
    recorded_at: datetime
    user_id: UUID
    note: str | None
    issue_id: UUID | None


class RecallLocation(Schema):
    dept_id: UUID | None = Field(description="Null for packs in the center")
    pack_count: int


class RecallScope(Schema):
    """What a recall would do now."""

    loads: list[LoadRead]
    last_passing_test_at: datetime | None = None
    recalled_pack_count: int
    locations: list[RecallLocation] = Field(description="Where the recalled packs are")
    quarantined_pack_count: int
    used_pack_count: int
    returned_pack_count: int = Field(description="Packs that came back with no use report")
