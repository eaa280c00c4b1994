"""The scheduled jobs. Every worker runs the scheduler."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import select

from traymark.accounts.models import Center
from traymark.core.clock import get_current_time
from traymark.core.database import open_session
from traymark.core.mail_delivery import deliver_queued_mail
from traymark.core.scheduling import CenterJob, get_local_midnight, run_job_if_due
from traymark.environment.silence import raise_silence_alarms
from traymark.equipment.maintenance import announce_maintenance
from traymark.packs.expiry import archive_packs, expire_packs

CENTER_JOBS = (
    CenterJob("expire_packs", get_local_midnight, expire_packs),
    CenterJob("archive_packs", get_local_midnight, archive_packs),
    CenterJob("announce_maintenance", get_local_midnight, announce_maintenance),
)


def run_center_jobs() -> None:
    """Run each job whose current period has no run yet, which also catches up after downtime."""
    with open_session() as session:
        centers = session.scalars(select(Center)).all()
    now = get_current_time()
    for center in centers:
        for job in CENTER_JOBS:
            run_job_if_due(job, center.id, job.get_period_start(now, center.time_zone))


@dataclass(frozen=True)
class WorkerJob:
    """A function that every worker calls at an interval. It must tolerate concurrent calls."""

    run: Callable[[], object]
    interval_seconds: int


WORKER_JOBS = (
    WorkerJob(run_center_jobs, interval_seconds=30),
    WorkerJob(raise_silence_alarms, interval_seconds=60),
    WorkerJob(deliver_queued_mail, interval_seconds=10),
)


@contextmanager
def run_scheduler() -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC)
    for job in WORKER_JOBS:
        scheduler.add_job(
            job.run,
            "interval",
            seconds=job.interval_seconds,
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
