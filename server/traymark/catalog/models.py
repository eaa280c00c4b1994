from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import (
    CenterRecord,
    EditableRecord,
    SyncedRecord,
    build_sync_index,
    reference_table,
)


class Department(EditableRecord, kw_only=True):
    __tablename__ = "departments"
    __table_args__ = (build_sync_index(), UniqueConstraint("center_id", "code"))

    name: Mapped[str]
    code: Mapped[str]
    is_external_client: Mapped[bool]


class PackingMaterial(EditableRecord, kw_only=True):
    __tablename__ = "packing_materials"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    shelf_life_days: Mapped[int]


class SetTemplate(EditableRecord, kw_only=True):
    __tablename__ = "set_templates"
    __table_args__ = (build_sync_index(), UniqueConstraint("center_id", "code"))

    name: Mapped[str]
    code: Mapped[str]
    packing_material_id: Mapped[UUID] = mapped_column(reference_table("packing_materials"))
    is_implant: Mapped[bool]
    # A template that names no program of a kind allows every program of that kind.
    allowed_program_ids: Mapped[list[UUID]]
    photo_media_id: Mapped[UUID | None]
    revision_id: Mapped[UUID]


class TemplateRevision(SyncedRecord, kw_only=True):
    """A template's contents at one time. Packs refer to it, so it never changes."""

    __tablename__ = "template_revisions"
    __table_args__ = (build_sync_index(),)

    template_id: Mapped[UUID] = mapped_column(reference_table("set_templates"))
    name: Mapped[str]
    is_implant: Mapped[bool]
    # `TemplateItem` values, in order.
    items: Mapped[list[dict[str, Any]]]
    instrument_count: Mapped[int]


class ServiceRate(CenterRecord, kw_only=True):
    """One change of a template's rate, for every department or for one."""

    __tablename__ = "service_rates"
    __table_args__ = (Index(None, "center_id", "template_id", "effective_from"),)

    template_id: Mapped[UUID] = mapped_column(reference_table("set_templates"))
    department_id: Mapped[UUID | None] = mapped_column(reference_table("departments"))
    # None ends a department's own rate.
    rate_cents: Mapped[int | None] = mapped_column(BigInteger)
    effective_from: Mapped[datetime]
    created_by: Mapped[UUID] = mapped_column(reference_table("users"))
