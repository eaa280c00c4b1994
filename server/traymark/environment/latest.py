from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, true, union_all
from sqlalchemy.orm import Session

from traymark.alarms.models import Metric
from traymark.environment.models import EnvReading, Room
from traymark.environment.schemas import LatestReading


def load_latest_readings(
    session: Session, room_ids: Collection[UUID]
) -> dict[tuple[UUID, Metric], LatestReading]:
    """Return each room's newest reading of each metric, with one index lookup for each."""
    lookups = [
        select(EnvReading)
        .where(EnvReading.room_id == Room.id, EnvReading.metric == metric)
        .order_by(EnvReading.at.desc())
        .limit(1)
        .correlate(Room)
        for metric in Metric
    ]
    latest = union_all(*lookups).lateral()
    query = select(latest).select_from(Room).join(latest, true()).where(Room.id.in_(room_ids))
    return {
        (row.room_id, row.metric): LatestReading.model_validate(row)
        for row in session.execute(query)
    }
