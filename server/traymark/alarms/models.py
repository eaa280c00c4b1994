from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.models import SyncedRecord, build_sync_index, reference_table


class Metric(StrEnum):
    TEMP_C = "temp_c"
    RH_PCT = "rh_pct"
    DP_PA = "dp_pa"


class AlarmKind(StrEnum):
    THRESHOLD = "threshold"
    SENSOR_SILENT = "sensor_silent"


class AlarmLevel(StrEnum):
    WARNING = "warning"
    ALARM = "alarm"


class Alarm(SyncedRecord, kw_only=True):
    """It is open until someone acknowledges it."""

    __tablename__ = "alarms"
    __table_args__ = (
        build_sync_index(),
        Index(None, "center_id", "raised_at", "id"),
        Index(None, "center_id", postgresql_where=text("ack_at IS NULL")),
        Index(None, "room_id", "metric", "raised_at"),
    )
    sync_topic: ClassVar[str] = "alarm"

    kind: Mapped[AlarmKind]
    level: Mapped[AlarmLevel]
    room_id: Mapped[UUID] = mapped_column(reference_table("rooms"))
    room_name: Mapped[str]
    raised_at: Mapped[datetime]
    # The time of the reading. For a silent sensor, the time at which the silence began.
    observed_at: Mapped[datetime]
    metric: Mapped[Metric | None] = mapped_column(default=None)
    value: Mapped[float | None] = mapped_column(default=None)
    # The `ThresholdLimits` that were in force.
    limits: Mapped[dict[str, Any]] = mapped_column(default_factory=dict)
    # Set on an alarm that grew out of a warning: the time of that warning.
    warned_at: Mapped[datetime | None] = mapped_column(default=None)
    ack_by: Mapped[UUID | None] = mapped_column(reference_table("users"), default=None)
    ack_at: Mapped[datetime | None] = mapped_column(default=None)
    ack_note: Mapped[str | None] = mapped_column(default=None)
