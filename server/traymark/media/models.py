from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import CenterRecord, reference_table


class MediaOwnerType(StrEnum):
    ISSUE = "issue"
    EVENT = "event"
    INSPECTION = "inspection"
    LOAD = "load"
    TEMPLATE = "template"


class MediaKind(StrEnum):
    PHOTO = "photo"
    AUDIO = "audio"
    VIDEO = "video"
    SIGNATURE = "signature"


class Media(CenterRecord, kw_only=True):
    """An uploaded file. It can arrive before or after its owner, so it has no key to it."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "center_id", "owner_id"),)

    owner_type: Mapped[MediaOwnerType]
    # For an event, this is its clientId.
    owner_id: Mapped[UUID]
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    duration_sec: Mapped[int | None]
    uploaded_by: Mapped[UUID] = mapped_column(reference_table("users"))
    uploaded_at: Mapped[datetime]
