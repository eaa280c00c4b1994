from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from traymark.accounts.permissions import Permission, Role, get_permissions
from traymark.core.models import (
    Base,
    CenterRecord,
    EditableRecord,
    build_sync_index,
    reference_table,
)


class CenterType(StrEnum):
    HOSPITAL = "hospital"
    THIRD_PARTY = "third_party"


class Language(StrEnum):
    EN = "en"
    ZH = "zh"


class Center(EditableRecord, kw_only=True):
    """Its `center_id` equals its `id`, so it syncs like any other record."""

    __tablename__ = "centers"

    name: Mapped[str]
    type: Mapped[CenterType]
    time_zone: Mapped[str]
    currency: Mapped[str]
    language: Mapped[Language]
    last_device_number: Mapped[int] = mapped_column(default=0)


class User(EditableRecord, kw_only=True):
    __tablename__ = "users"
    __table_args__ = (build_sync_index(),)

    # Lower case. It is unique across centers, because sign-in names no center.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    password_hash: Mapped[str | None]
    extra_stations: Mapped[list[str]] = mapped_column(default_factory=list)
    # None follows the center's language.
    language: Mapped[Language | None] = mapped_column(default=None)
    # Incrementing it ends all of the user's sessions.
    token_version: Mapped[int] = mapped_column(default=1)

    @property
    def permissions(self) -> frozenset[Permission]:
        return get_permissions(self.role, self.extra_stations)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AccessCode(Base, kw_only=True):
    """A one-time code with which a user sets a password, after an invitation or for a reset."""

    __tablename__ = "access_codes"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"))
    user_id: Mapped[UUID] = mapped_column(reference_table("users"), primary_key=True)
    # Anyone can request a reset, so that code must not replace an administrator's.
    is_self_service: Mapped[bool] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    expires_at: Mapped[datetime]


class AttemptCounter(Base, kw_only=True):
    """Counts attempts for an email address. It has no center, as the address may have no user."""

    __tablename__ = "attempt_counters"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeviceSignIn(Base, kw_only=True):
    """Proof that a user signed in on a device, which may then send entries in their name."""

    __tablename__ = "device_sign_ins"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"))
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(reference_table("users"), primary_key=True)


class AuditAction(StrEnum):
    SIGN_IN = "sign_in"
    SIGN_IN_FAILED = "sign_in_failed"
    PATIENT_SEARCH = "patient_search"
    RECALL = "recall"
    CORRECTION = "correction"
    RECORD_CREATED = "record_created"
    RECORD_UPDATED = "record_updated"
    IMPORT = "import"
    ACCESS_CODE_ISSUED = "access_code_issued"
    PASSWORD_CHANGED = "password_changed"


class AuditEntry(CenterRecord, kw_only=True):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "center_id", "at", "id"),
        Index(None, "center_id", "action", "at", "id"),
        Index(None, "user_id", "at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(reference_table("users"))
    at: Mapped[datetime]
    action: Mapped[AuditAction]
    # The table name of the record that the action concerns.
    subject_type: Mapped[str | None]
    subject_id: Mapped[UUID | None]
    subject_name: Mapped[str | None]
    details: Mapped[dict[str, Any]]
