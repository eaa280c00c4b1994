from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Name, Schema
from traymark.loads.models import LoadKind, LoadResult, ProgramMethod

Temperature = Annotated[float, Field(ge=0, le=200)]
Minutes = Annotated[float, Field(ge=0, le=600)]
Pressure = Annotated[float, Field(ge=0, le=500)]
A0Value = Annotated[float, Field(ge=0, le=100_000)]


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
