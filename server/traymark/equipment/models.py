from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import CenterRecord, EditableRecord, build_sync_index, reference_table


class EquipmentKind(StrEnum):
    WASHER = "washer"
    STERILIZER = "sterilizer"
    SEALER = "sealer"
    OTHER = "other"


class Equipment(EditableRecord, kw_only=True):
    __tablename__ = "equipment"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    kind: Mapped[EquipmentKind]
    serial: Mapped[str | None]
    maint_interval_days: Mapped[int]
    last_maint_at: Mapped[date]
    cycle_count: Mapped[int] = mapped_column(default=0)
    # The latest maintenance due date that staff were mailed about.
    announced_due_date: Mapped[date | None] = mapped_column(default=None)
    has_failed_inspection: Mapped[bool] = mapped_column(default=False)
    # Set while a technician has taken the machine out of service.
    out_of_service_note: Mapped[str | None] = mapped_column(default=None)
    # Above zero after a failed biological test. Only passing tests lower it.
    biological_passes_needed: Mapped[int] = mapped_column(default=0)

    # Copies of the latest load and tests, so that devices need no history to show them.
    last_cycle_no: Mapped[int | None] = mapped_column(default=None)
    last_load_ended_at: Mapped[datetime | None] = mapped_column(default=None)
    last_load_pass: Mapped[bool | None] = mapped_column(default=None)
    last_vacuum_test_at: Mapped[datetime | None] = mapped_column(default=None)
    last_vacuum_test_pass: Mapped[bool | None] = mapped_column(default=None)
    last_biological_test_at: Mapped[datetime | None] = mapped_column(default=None)

    @property
    def maintenance_due_date(self) -> date:
        return self.last_maint_at + timedelta(days=self.maint_interval_days)


class Inspection(CenterRecord, kw_only=True):
    """Its id is the clientId of its request, and the owner id of its media."""

    __tablename__ = "inspections"
    __table_args__ = (Index(None, "equipment_id", "inspected_at", "id"),)

    equipment_id: Mapped[UUID] = mapped_column(reference_table("equipment"))
    inspected_at: Mapped[datetime]
    is_pass: Mapped[bool]
    # `ChecklistLine` values.
    checklist: Mapped[list[dict[str, Any]]]
    notes: Mapped[str | None]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))


class MaintenanceTask(CenterRecord, kw_only=True):
    """A completed task. The open one is not stored: it is `Equipment.maintenance_due_date`."""

    __tablename__ = "maintenance_tasks"
    __table_args__ = (Index(None, "equipment_id", "recorded_at", "id"),)

    equipment_id: Mapped[UUID] = mapped_column(reference_table("equipment"))
    due_date: Mapped[date]
    done_at: Mapped[date]
    notes: Mapped[str]
    recorded_at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
