from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from traymark.core.schemas import Day, Name, Schema
from traymark.equipment.models import EquipmentKind

MAX_MAINTENANCE_INTERVAL_DAYS = 3650


class EquipmentInput(Schema):
    name: Name
    kind: EquipmentKind
    serial: Name | None = None
    maint_interval_days: Annotated[int, Field(ge=1, le=MAX_MAINTENANCE_INTERVAL_DAYS)]
    last_maint_at: Day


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
