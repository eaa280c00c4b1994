from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Discriminator, Field, StrictFloat, Tag, field_validator, model_validator

from traymark.alarms.models import Metric
from traymark.alarms.schemas import ThresholdLimits
from traymark.core.schemas import Instant, Name, Schema
from traymark.environment.errors import EnvironmentErrorCode
from traymark.environment.models import ReadingSource, RoomZone

MAX_READINGS_PER_BATCH = 1000
MAX_ROOMS_PER_GATEWAY = 100

# What a room can physically measure. A value outside is a sensor fault or a typing error.
METRIC_RANGES = {
    Metric.TEMP_C: (-30, 70),
    Metric.RH_PCT: (0, 100),
    Metric.DP_PA: (-500, 500),
}


class RoomThreshold(ThresholdLimits):
    metric: Metric

    @model_validator(mode="after")
    def check_limits(self) -> Self:
        lows = [limit for limit in (self.alarm_low, self.warn_low) if limit is not None]
        highs = [limit for limit in (self.warn_high, self.alarm_high) if limit is not None]
        limits = lows + highs
        if limits != sorted(limits) or set(lows) & set(highs):
            raise ValueError("limits must satisfy alarmLow <= warnLow < warnHigh <= alarmHigh")
        minimum, maximum = METRIC_RANGES[self.metric]
        if not all(minimum <= limit <= maximum for limit in limits):
            raise ValueError(f"limits of {self.metric} must be from {minimum} to {maximum}")
        return self


class RoomInput(Schema):
    name: Name
    zone: RoomZone
    thresholds: list[RoomThreshold] = Field(max_length=len(Metric))

    @field_validator("thresholds")
    @classmethod
    def check_metrics_are_distinct(cls, thresholds: list[RoomThreshold]) -> list[RoomThreshold]:
        if len({threshold.metric for threshold in thresholds}) < len(thresholds):
            raise ValueError("each metric may have one threshold")
        return thresholds


class RoomUpdate(RoomInput):
    active: bool
    version: int


class LatestReading(Schema):
    metric: Metric
    value: float
    at: datetime
    source: ReadingSource


class RoomRead(Schema):
    id: UUID
    name: str
    zone: RoomZone
    gateway_id: UUID | None
    is_silent: bool = Field(description="Its gateway has sent no reading for 60 minutes")
    thresholds: list[RoomThreshold]
    latest_readings: list[LatestReading]
    active: bool
    version: int


class GatewayInput(Schema):
    name: Name
    room_ids: list[UUID] = Field(min_length=1, max_length=MAX_ROOMS_PER_GATEWAY)


class GatewayRead(Schema):
    id: UUID
    name: str
    key_suffix: str
    created_at: datetime
    revoked_at: datetime | None


class IssuedGateway(Schema):
    gateway: GatewayRead
    key: str = Field(description="Only this response holds it. The server stores its hash")


class ReadingInput(Schema):
    room_id: UUID
    metric: Metric
    value: StrictFloat
    at: Instant | None = Field(default=None, description="The default is the time of arrival")


class ReadingBatch(Schema):
    readings: list[ReadingInput] = Field(min_length=1, max_length=MAX_READINGS_PER_BATCH)


def get_body_tag(body: object) -> str:
    return "batch" if isinstance(body, dict) and "readings" in body else "reading"


ReadingsBody = Annotated[
    Annotated[ReadingInput, Tag("reading")] | Annotated[ReadingBatch, Tag("batch")],
    Discriminator(get_body_tag),
]


class RefusedReading(Schema):
    index: int
    code: EnvironmentErrorCode
    detail: str


class ReadingsResult(Schema):
    stored_count: int
    duplicate_count: int
    refused: list[RefusedReading]
    alarm_ids: list[UUID] = Field(description="The alarms that were raised or escalated")


class SeriesPoint(Schema):
    at: datetime
    value: float


class MetricSeries(Schema):
    metric: Metric
    segments: list[list[SeriesPoint]] = Field(description="Runs of points, with a gap after each")


class RoomSeries(Schema):
    start: datetime
    end: datetime
    metrics: list[MetricSeries]


class GatewayAuditView(Schema):
    name: str
    rooms: list[str]
    active: bool
