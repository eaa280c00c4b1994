from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import CenterRecord, SyncedRecord, build_sync_index, reference_table


class IssueType(StrEnum):
    MISSING_ITEM = "missing_item"
    DAMAGED = "damaged"
    WET_PACK = "wet_pack"
    LOAD_FAIL = "load_fail"
    CONTAMINATION = "contamination"
    COMPLAINT = "complaint"
    DISPUTE = "dispute"


class IssueStatus(StrEnum):
    OPEN = "open"
    INVESTIGATING = "investigating"
    CLOSED = "closed"


class IssueOrigin(StrEnum):
    """What opened an issue. The app words it, so the server generates no text."""

    REPORT = "report"
    COUNT = "count"
    REWASH = "rewash"
    UNLOADING = "unloading"
    FAILED_LOAD = "failed_load"
    UNSAFE_DISPATCH = "unsafe_dispatch"
    UNSAFE_USE = "unsafe_use"
    PACK_RECALL = "pack_recall"
    LOAD_RECALL = "load_recall"
    BIOLOGICAL_RECALL = "biological_recall"


class QualityIssue(SyncedRecord, kw_only=True):
    __tablename__ = "quality_issues"
    __table_args__ = (
        build_sync_index(),
        Index(None, "center_id", "created_at", "id"),
        Index(None, "center_id", "status", "created_at", "id"),
        Index(None, "center_id", "type", "created_at", "id"),
        Index(None, "pack_ids", postgresql_using="gin"),
        Index(None, "load_ids", postgresql_using="gin"),
    )
    sync_topic: ClassVar[str] = "pack"

    type: Mapped[IssueType]
    origin: Mapped[IssueOrigin]
    description: Mapped[str | None]
    pack_ids: Mapped[list[UUID]]
    load_ids: Mapped[list[UUID]]
    # The clientId of the event that opened the issue. That event's media belong to it too.
    event_client_id: Mapped[UUID | None]
    created_by: Mapped[UUID] = mapped_column(reference_table("users"))
    created_at: Mapped[datetime]
    status: Mapped[IssueStatus] = mapped_column(default=IssueStatus.OPEN)
    finding: Mapped[str | None] = mapped_column(default=None)
    closed_by: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    closed_at: Mapped[datetime | None] = mapped_column(default=None)


class IssueStatusChange(CenterRecord, kw_only=True):
    """One step of an issue's history. It keeps a finding that a later closure replaces."""

    __tablename__ = "issue_status_changes"

    issue_id: Mapped[UUID] = mapped_column(reference_table("quality_issues"), index=True)
    # The number of the write, which orders the changes whatever the clock says.
    change_number: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[IssueStatus]
    finding: Mapped[str | None]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    at: Mapped[datetime]
