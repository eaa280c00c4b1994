from datetime import date, datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import Base, CenterRecord, SyncedRecord, build_sync_index, reference_table
from traymark.packs.transitions import EventType, PackStatus


class Pack(SyncedRecord, kw_only=True):
    """One processing cycle of a set, with its own barcode."""

    __tablename__ = "packs"
    __table_args__ = (
        build_sync_index(),
        Index(
            "ix_packs_working_set",
            "center_id",
            "change_number",
            "id",
            postgresql_where=text("is_in_working_set"),
        ),
        UniqueConstraint("center_id", "barcode"),
        Index(None, "center_id", "created_at", "id"),
        Index(None, "center_id", "status", "created_at"),
        Index(None, "template_id", "created_at"),
        Index(None, "owner_dept_id"),
        Index(None, "dept_id", postgresql_where=text("dept_id IS NOT NULL")),
    )
    sync_topic: ClassVar[str] = "pack"
    is_updated_in_bulk: ClassVar[bool] = True

    barcode: Mapped[str]
    template_id: Mapped[UUID] = mapped_column(reference_table("set_templates"))
    template_revision_id: Mapped[UUID] = mapped_column(reference_table("template_revisions"))
    name: Mapped[str]
    is_implant: Mapped[bool]
    instrument_count: Mapped[int]
    # None for the center's own stock.
    owner_dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"))
    status: Mapped[PackStatus]
    created_at: Mapped[datetime]
    status_changed_at: Mapped[datetime]
    previous_pack_id: Mapped[UUID | None] = mapped_column(
        reference_table("packs"), unique=True, default=None
    )
    previous_barcode: Mapped[str | None] = mapped_column(default=None)

    material_name: Mapped[str | None] = mapped_column(default=None)
    packer_id: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    checker_id: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    is_incomplete: Mapped[bool] = mapped_column(default=False)
    packed_at: Mapped[datetime | None] = mapped_column(default=None)
    expires_at: Mapped[datetime | None] = mapped_column(default=None)

    current_load_id: Mapped[UUID | None] = mapped_column(reference_table("loads"), default=None)
    # The latest load of each kind, whatever its result.
    wash_load_id: Mapped[UUID | None] = mapped_column(reference_table("loads"), default=None)
    sterilize_load_id: Mapped[UUID | None] = mapped_column(reference_table("loads"), default=None)

    # The department that the pack was dispatched to.
    dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"), default=None)
    # The time of a refused use report. No dispatch that happens later takes the pack.
    use_reported_at: Mapped[datetime | None] = mapped_column(default=None)
    returned_at: Mapped[datetime | None] = mapped_column(default=None)
    is_in_working_set: Mapped[bool] = mapped_column(default=True)
    version: Mapped[int] = mapped_column(default=1)


class ProcessEvent(Base, kw_only=True):
    """Append-only: a trigger refuses UPDATE and DELETE. The id gives the order of events."""

    __tablename__ = "process_events"
    __table_args__ = (
        Index(None, "pack_id", "id"),
        Index(
            None,
            "center_id",
            "client_id",
            unique=True,
            postgresql_where=text("client_id IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, init=False)
    center_id: Mapped[UUID] = mapped_column(reference_table("centers"))
    pack_id: Mapped[UUID] = mapped_column(reference_table("packs"))
    type: Mapped[EventType]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    # The author, or None for the server's own expiry.
    user_id: Mapped[UUID | None] = mapped_column(reference_table("users"))
    sent_by: Mapped[UUID | None] = mapped_column(reference_table("users"))
    client_id: Mapped[UUID | None]
    dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"))
    load_id: Mapped[UUID | None] = mapped_column(reference_table("loads"))
    note: Mapped[str | None]
    signature_media_id: Mapped[UUID | None]
    # An `EventDetails` value.
    details: Mapped[dict[str, Any]]


class RefusalOutcome(StrEnum):
    CONFLICT = "conflict"
    INVALID = "invalid"


class Resolution(StrEnum):
    HAPPENED = "happened"
    MISTAKE = "mistake"
    # A use that arrived before its dispatch, and was applied when the dispatch arrived.
    APPLIED = "applied"


class RefusedEvent(SyncedRecord, kw_only=True):
    """An event that changed no status. It may still have happened on a ward."""

    __tablename__ = "refused_events"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("center_id", "client_id"),
        Index(None, "center_id", "barcode"),
        Index(None, "center_id", "received_at", "id"),
        Index(
            "ix_refused_events_open",
            "center_id",
            "received_at",
            "id",
            postgresql_where=text("resolution IS NULL"),
        ),
    )
    sync_topic: ClassVar[str] = "pack"

    client_id: Mapped[UUID]
    outcome: Mapped[RefusalOutcome]
    code: Mapped[str]
    detail: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    sent_by: Mapped[UUID] = mapped_column(reference_table("users"))
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    # These two are None for an item that was too malformed to have them.
    type: Mapped[EventType | None]
    barcode: Mapped[str | None]
    # For a collection of a labelled pack, this is the pack that was handed over.
    pack_id: Mapped[UUID | None] = mapped_column(reference_table("packs"), index=True, default=None)
    pack_name: Mapped[str | None] = mapped_column(default=None)
    pack_status: Mapped[PackStatus | None] = mapped_column(default=None)
    dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"), default=None)
    # The event as it was sent, without its patient reference.
    payload: Mapped[dict[str, Any]] = mapped_column(default_factory=dict)
    issue_id: Mapped[UUID | None] = mapped_column(reference_table("quality_issues"), default=None)
    resolution: Mapped[Resolution | None] = mapped_column(default=None)
    resolution_note: Mapped[str | None] = mapped_column(default=None)
    resolved_by: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    resolved_at: Mapped[datetime | None] = mapped_column(default=None)


class Dispatch(CenterRecord, kw_only=True):
    """A dispatch that counts as revenue, with corrections applied. Its event stays as it was."""

    __tablename__ = "dispatches"
    __table_args__ = (
        UniqueConstraint("center_id", "client_id"),
        Index(None, "center_id", "at"),
        Index(None, "dept_id", "at", "id"),
    )

    # Identifies the event, or the refused event that was resolved as having happened.
    client_id: Mapped[UUID]
    pack_id: Mapped[UUID] = mapped_column(reference_table("packs"), index=True)
    template_id: Mapped[UUID] = mapped_column(reference_table("set_templates"))
    dept_id: Mapped[UUID] = mapped_column(reference_table("departments"))
    at: Mapped[datetime]
    rate_cents: Mapped[int] = mapped_column(BigInteger)
    instrument_count: Mapped[int]
    is_void: Mapped[bool] = mapped_column(default=False)


class PatientUse(CenterRecord, kw_only=True):
    """A use report, applied or refused, with corrections applied."""

    __tablename__ = "patient_uses"
    __table_args__ = (
        UniqueConstraint("center_id", "client_id"),
        Index(None, "center_id", "barcode"),
        Index(None, "center_id", "normalized_patient_ref"),
        Index(None, "center_id", "procedure_date", "id"),
    )

    # Identifies the event or the refused event.
    client_id: Mapped[UUID]
    barcode: Mapped[str]
    pack_id: Mapped[UUID | None] = mapped_column(reference_table("packs"), index=True)
    dept_id: Mapped[UUID | None] = mapped_column(reference_table("departments"))
    patient_ref: Mapped[str]
    normalized_patient_ref: Mapped[str]
    procedure_date: Mapped[date]
    theatre: Mapped[str]
    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    at: Mapped[datetime]
    is_refused: Mapped[bool]
    is_void: Mapped[bool] = mapped_column(default=False)
