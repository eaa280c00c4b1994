from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Day, Name, Note, Schema
from traymark.equipment.checklists import ChecklistItem
from traymark.equipment.models import EquipmentKind
from traymark.media.schemas import MediaRead

MAX_MAINTENANCE_INTERVAL_DAYS = 3650


class EquipmentInput(Schema):
    name: Name
    kind: EquipmentKind
    serial: Name | None = None
    maint_interval_days: Annotated[int, Field(ge=1, le=MAX_MAINTENANCE_INTERVAL_DAYS)]
    last_maint_at: Day


class EquipmentUpdate(EquipmentInput):
    active: bool
    version: int


class OutOfServiceInput(Schema):
    note: Note


class EquipmentRead(Schema):
    id: UUID
    name: str
    kind: EquipmentKind
    serial: str | None
    maint_interval_days: int
    last_maint_at: date
    maintenance_due_date: date
    cycle_count: int
    has_failed_inspection: bool
    out_of_service_note: str | None
    biological_passes_needed: int
    last_cycle_no: int | None
    last_load_ended_at: datetime | None
    last_load_pass: bool | None
    last_vacuum_test_at: datetime | None
    last_vacuum_test_pass: bool | None
    last_biological_test_at: datetime | None
    active: bool
    version: int


class ChecklistResult(StrEnum):
    PASS = "pass"
    FAIL = "fail"
    NOT_APPLICABLE = "not_applicable"


class ChecklistLine(Schema):
    item: ChecklistItem
    result: ChecklistResult


class InspectionInput(Schema):
    client_id: UUID
    checklist: list[ChecklistLine] = Field(max_length=len(ChecklistItem))
    notes: Note | None = None


class InspectionRead(Schema):
    id: UUID
    equipment_id: UUID
    inspected_at: datetime
    is_pass: bool
    checklist: list[ChecklistLine]
    notes: str | None
    user_id: UUID


class InspectionDetail(InspectionRead):
    media: list[MediaRead]


class MaintenanceInput(Schema):
    client_id: UUID
    done_at: Day
    notes: Note


class MaintenanceTaskRead(Schema):
    id: UUID
    equipment_id: UUID
    due_date: date
    done_at: date
    notes: str
    recorded_at: datetime
    user_id: UUID
