from datetime import date, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import (
    Base,
    CenterRecord,
    EditableRecord,
    SyncedRecord,
    build_sync_index,
    reference_table,
)


class LoadKind(StrEnum):
    WASH = "wash"
    STERILIZE = "sterilize"


class LoadResult(StrEnum):
    RUNNING = "running"
    PASS = "pass"
    FAIL = "fail"


class ProgramMethod(StrEnum):
    MACHINE_WASH = "machine_wash"
    MANUAL_WASH = "manual_wash"
    PRE_VACUUM = "pre_vacuum"
    GRAVITY = "gravity"


KINDS_BY_METHOD = {
    ProgramMethod.MACHINE_WASH: LoadKind.WASH,
    ProgramMethod.MANUAL_WASH: LoadKind.WASH,
    ProgramMethod.PRE_VACUUM: LoadKind.STERILIZE,
    ProgramMethod.GRAVITY: LoadKind.STERILIZE,
}


class MachineTestKind(StrEnum):
    VACUUM = "vacuum"
    BIOLOGICAL = "biological"


class Program(EditableRecord, kw_only=True):
    __tablename__ = "programs"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    kind: Mapped[LoadKind]
    method: Mapped[ProgramMethod]
    # A `ProgramLimits` value.
    limits: Mapped[dict[str, Any]]
    requires_biological: Mapped[bool]
    # The usual length of a cycle, for the time left. It decides no result.
    duration_min: Mapped[int]


class Load(SyncedRecord, kw_only=True):
    """One cycle of a machine, or a manual wash. Its id is the clientId of its start."""

    __tablename__ = "loads"
    __table_args__ = (
        build_sync_index(),
        Index(None, "center_id", "started_at", "id"),
        Index(None, "center_id", "result", "started_at"),
        Index(None, "center_id", postgresql_where=text("recalled_at IS NOT NULL")),
        Index(None, "equipment_id", "started_at"),
        Index(None, "equipment_id", "ended_at"),
        Index(None, "equipment_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        UniqueConstraint("equipment_id", "cycle_date", "cycle_no"),
    )
    sync_topic: ClassVar[str] = "load"

    kind: Mapped[LoadKind]
    equipment_id: Mapped[UUID | None] = mapped_column(reference_table("equipment"))
    cycle_no: Mapped[int | None]
    cycle_date: Mapped[date]
    program_id: Mapped[UUID] = mapped_column(reference_table("programs"))
    # The program's name, method and limits as they were at the start.
    program: Mapped[str]
    method: Mapped[ProgramMethod]
    limits: Mapped[dict[str, Any]]
    requires_biological: Mapped[bool]
    pack_count: Mapped[int]
    started_at: Mapped[datetime]
    started_by: Mapped[UUID] = mapped_column(reference_table("users"))
    expected_end_at: Mapped[datetime]
    # `LoadParams` values: those set at the start, and those reached at the end.
    params: Mapped[dict[str, Any]]
    reached_params: Mapped[dict[str, Any] | None] = mapped_column(default=None)
    result: Mapped[LoadResult] = mapped_column(default=LoadResult.RUNNING)
    # Frees the machine. The result is still running if the load waits for its biological
    # indicator, or was entered late and waits for its release.
    ended_at: Mapped[datetime | None] = mapped_column(default=None)
    released_by: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    release_client_id: Mapped[UUID | None] = mapped_column(default=None)
    ci_pass: Mapped[bool | None] = mapped_column(default=None)
    bi_pass: Mapped[bool | None] = mapped_column(default=None)
    bd_pass: Mapped[bool | None] = mapped_column(default=None)
    bi_lot: Mapped[str | None] = mapped_column(default=None)
    is_aborted: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str | None] = mapped_column(default=None)
    early_release_reason: Mapped[str | None] = mapped_column(default=None)
    late_entry_reason: Mapped[str | None] = mapped_column(default=None)
    recalled_at: Mapped[datetime | None] = mapped_column(default=None)
    recall_issue_id: Mapped[UUID | None] = mapped_column(
        reference_table("quality_issues"), default=None
    )


class LoadPack(Base, kw_only=True):
    """Permanent membership of a pack in a load, whatever the result."""

    __tablename__ = "load_packs"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"))
    load_id: Mapped[UUID] = mapped_column(reference_table("loads"), primary_key=True)
    pack_id: Mapped[UUID] = mapped_column(reference_table("packs"), primary_key=True, index=True)


class MachineTest(CenterRecord, kw_only=True):
    """A vacuum or biological test of a sterilizer. Its id is the clientId of its request."""

    __tablename__ = "machine_tests"
    __table_args__ = (
        Index(None, "equipment_id", "kind", "tested_at"),
        Index(None, "equipment_id", "tested_at", "id"),
    )

    equipment_id: Mapped[UUID] = mapped_column(reference_table("equipment"))
    load_id: Mapped[UUID | None] = mapped_column(reference_table("loads"), index=True)
    kind: Mapped[MachineTestKind]
    is_pass: Mapped[bool]
    lot: Mapped[str | None]
    # When the indicator was in the chamber. For a load's test, this is the load's start.
    tested_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    note: Mapped[str | None] = mapped_column(default=None)
    # The recall that a failed biological test started.
    issue_id: Mapped[UUID | None] = mapped_column(reference_table("quality_issues"), default=None)
