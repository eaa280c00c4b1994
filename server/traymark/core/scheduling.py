"""Runs scheduled work once for each period, however many workers there are."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from traymark.core.clock import get_day_start, get_local_date
from traymark.core.database import open_session
from traymark.core.models import Base, reference_table
from traymark.core.writes import Write, open_write

logger = logging.getLogger(__name__)

JOB_RUN_RETENTION = timedelta(days=2)


class JobRun(Base, kw_only=True):
    """Proof that a job has run. It commits with the job's changes, or not at all."""

    __tablename__ = "job_runs"

    center_id: Mapped[UUID] = mapped_column(reference_table("centers"), primary_key=True)
    job_name: Mapped[str] = mapped_column(primary_key=True)
    period_start: Mapped[datetime] = mapped_column(primary_key=True)


@dataclass(frozen=True)
class CenterJob:
    """Work that runs once for each center and period, inside that center's write."""

    name: str
    # Maps the current time and the center's time zone to the start of the current period.
    get_period_start: Callable[[datetime, str], datetime]
    run: Callable[[Write], object]


def get_local_midnight(now: datetime, time_zone: str) -> datetime:
    return get_day_start(get_local_date(now, time_zone), time_zone).astimezone(UTC)


def run_job_if_due(job: CenterJob, center_id: UUID, period_start: datetime) -> None:
    """Log a failure instead of raising it: other centers go on, and the next call retries."""
    try:
        # This read only avoids taking the center's lock. `claim_period` is the guard.
        with open_session() as session:
            if session.get(JobRun, (center_id, job.name, period_start)):
                return
        with open_write(center_id) as write:
            if claim_period(write, job.name, period_start):
                job.run(write)
    except Exception:
        logger.exception("Job %s failed for center %s", job.name, center_id)


def claim_period(write: Write, job_name: str, period_start: datetime) -> bool:
    write.session.execute(
        delete(JobRun).where(
            JobRun.center_id == write.center_id,
            JobRun.job_name == job_name,
            JobRun.period_start < period_start - JOB_RUN_RETENTION,
        )
    )
    claimed_name = write.session.scalar(
        insert(JobRun)
        .values(center_id=write.center_id, job_name=job_name, period_start=period_start)
        .on_conflict_do_nothing()
        .returning(JobRun.job_name)
    )
    return claimed_name is not None
