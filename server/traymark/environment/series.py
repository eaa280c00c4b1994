"""Reduces a day of readings to a chart's worth of points.

Each bucket gives its lowest and highest reading at their own times. An average would hide a spike.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from statistics import median_low
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from traymark.alarms.models import Metric
from traymark.environment.models import EnvReading
from traymark.environment.schemas import MetricSeries, RoomSeries, SeriesPoint
from traymark.environment.silence import SILENCE_TIMEOUT

SERIES_DURATION = timedelta(hours=24)
BUCKET_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class Bucket:
    start: datetime
    points: list[SeriesPoint]


def read_room_series(session: Session, room_id: UUID, end: datetime) -> RoomSeries:
    start = end - SERIES_DURATION
    metrics = [
        MetricSeries(
            metric=metric, segments=split_at_gaps(read_buckets(session, room_id, metric, start))
        )
        for metric in Metric
    ]
    return RoomSeries(start=start, end=end, metrics=metrics)


def read_buckets(session: Session, room_id: UUID, metric: Metric, start: datetime) -> list[Bucket]:
    # Buckets are aligned to the hour, so that the line keeps its shape between refreshes.
    origin = start.replace(minute=0, second=0, microsecond=0)
    bucket_start = func.date_bin(BUCKET_DURATION, EnvReading.at, origin).label("bucket_start")
    query = (
        select(
            bucket_start,
            func.min(EnvReading.value),
            func.array_agg(aggregate_order_by(EnvReading.at, EnvReading.value, EnvReading.at))[1],
            func.max(EnvReading.value),
            func.array_agg(
                aggregate_order_by(EnvReading.at, EnvReading.value.desc(), EnvReading.at.desc())
            )[1],
        )
        .where(EnvReading.room_id == room_id, EnvReading.metric == metric, EnvReading.at >= start)
        .group_by(bucket_start)
        .order_by(bucket_start)
    )
    buckets = []
    for bucket_time, minimum, minimum_at, maximum, maximum_at in session.execute(query):
        extremes = sorted({(minimum_at, minimum), (maximum_at, maximum)})
        points = [SeriesPoint(at=at, value=value) for at, value in extremes]
        buckets.append(Bucket(bucket_time, points))
    return buckets


def split_at_gaps(buckets: Sequence[Bucket]) -> list[list[SeriesPoint]]:
    """A gap is more than twice the room's usual interval, or more than `SILENCE_TIMEOUT`."""
    if not buckets:
        return []
    intervals = [later.start - earlier.start for earlier, later in pairwise(buckets)]
    usual_seconds = median_low([interval.total_seconds() for interval in intervals] or [0])
    max_interval = min(timedelta(seconds=2 * usual_seconds), SILENCE_TIMEOUT)
    segments = [list(buckets[0].points)]
    for interval, bucket in zip(intervals, buckets[1:], strict=True):
        if interval > max_interval:
            segments.append([])
        segments[-1].extend(bucket.points)
    return segments
