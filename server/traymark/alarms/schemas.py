from datetime import datetime
from uuid import UUID

from pydantic import Field

from traymark.alarms.models import AlarmKind, AlarmLevel, Metric
from traymark.core.schemas import Note, Schema


class ThresholdLimits(Schema):
    """A value exactly on a limit is inside the band. An absent limit leaves that side open."""

    alarm_low: float | None = None
    warn_low: float | None = None
    warn_high: float | None = None
    alarm_high: float | None = None


class AlarmRead(Schema):
    id: UUID
    kind: AlarmKind
    level: AlarmLevel
    room_id: UUID
    room_name: str
    metric: Metric | None
    value: float | None
    limits: ThresholdLimits
    raised_at: datetime
    observed_at: datetime
    warned_at: datetime | None
    ack_by: UUID | None
    ack_at: datetime | None
    ack_note: str | None


class AcknowledgementInput(Schema):
    note: Note
    includes_earlier: bool = Field(
        default=False, description="Also acknowledge the earlier open alarms of the same cause"
    )
