from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from traymark.alarms.models import Metric
from traymark.core.models import Base, CenterRecord, EditableRecord, reference_table


class RoomZone(StrEnum):
    DECON = "decon"
    PACKING = "packing"
    STERILE_STORE = "sterile_store"


class ReadingSource(StrEnum):
    MANUAL = "manual"
    GATEWAY = "gateway"


class Gateway(CenterRecord, kw_only=True):
    __tablename__ = "gateways"
    __table_args__ = (Index(None, "center_id"),)

    name: Mapped[str]
    key_sha256: Mapped[str] = mapped_column(unique=True)
    # The key's last characters, by which a technician tells keys apart.
    key_suffix: Mapped[str]
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None] = mapped_column(default=None)


class Room(EditableRecord, kw_only=True):
    __tablename__ = "rooms"
    __table_args__ = (Index(None, "center_id"),)

    name: Mapped[str]
    zone: Mapped[RoomZone]
    gateway_id: Mapped[UUID | None] = mapped_column(reference_table("gateways"), default=None)
    # Gateway readings are expected from this time on.
    gateway_assigned_at: Mapped[datetime | None] = mapped_column(default=None)


class Threshold(CenterRecord, kw_only=True):
    __tablename__ = "thresholds"
    __table_args__ = (UniqueConstraint("room_id", "metric"),)

    room_id: Mapped[UUID] = mapped_column(reference_table("rooms"))
    metric: Mapped[Metric]
    alarm_low: Mapped[float | None]
    warn_low: Mapped[float | None]
    warn_high: Mapped[float | None]
    alarm_high: Mapped[float | None]


class EnvReading(Base, kw_only=True):
    """Its primary key identifies a repeated reading, and serves every query."""

    __tablename__ = "env_readings"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"))
    room_id: Mapped[UUID] = mapped_column(reference_table("rooms"), primary_key=True)
    metric: Mapped[Metric] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    source: Mapped[ReadingSource] = mapped_column(primary_key=True)
    value: Mapped[float]
    user_id: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    gateway_id: Mapped[UUID | None] = mapped_column(reference_table("gateways"), default=None)
