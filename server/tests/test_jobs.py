from datetime import UTC, datetime, timedelta
from functools import partial
from unittest.mock import Mock

from tests.concurrency import run_concurrently
from tests.live_server import run_live_server
from tests.processes import wait_until
from traymark.core.clock import get_current_time
from traymark.core.scheduling import CenterJob, get_local_midnight, run_job_if_due
from traymark.jobs import run_center_jobs

PERIOD_START = datetime(2027, 1, 10, 16, tzinfo=UTC)


def build_job(**mock_options):
    return CenterJob("example", get_local_midnight, Mock(**mock_options))


def test_job_runs_once_when_eight_workers_start_it_at_once(center):
    job = build_job()

    run_concurrently(*[partial(run_job_if_due, job, center.id, PERIOD_START)] * 8)

    assert job.run.call_count == 1


def test_job_runs_again_in_the_next_period(center):
    job = build_job()
    run_job_if_due(job, center.id, PERIOD_START)

    run_job_if_due(job, center.id, PERIOD_START + timedelta(days=1))

    assert job.run.call_count == 2


def test_job_runs_for_each_center(center, other_center):
    job = build_job()

    run_job_if_due(job, center.id, PERIOD_START)
    run_job_if_due(job, other_center.id, PERIOD_START)

    assert [call.args[0].center_id for call in job.run.mock_calls] == [center.id, other_center.id]


def test_failed_job_is_retried_until_it_succeeds(center):
    job = build_job(side_effect=[RuntimeError("job failure"), None])

    for _ in range(3):
        run_job_if_due(job, center.id, PERIOD_START)

    assert job.run.call_count == 2


def test_night_starts_at_midnight_in_the_time_zone_of_the_center():
    before_midnight = PERIOD_START - timedelta(seconds=1)

    assert get_local_midnight(PERIOD_START, "Asia/Shanghai") == PERIOD_START
    assert get_local_midnight(before_midnight, "Asia/Shanghai") == PERIOD_START - timedelta(days=1)


def test_starting_worker_catches_up_on_the_nightly_expiry(center):
    pack = center.add_pack("sterile", expires_at=get_current_time() - timedelta(days=3))

    with run_live_server():
        wait_until(lambda: center.reload_record(pack).status != "sterile", "the expiry job")

    assert center.reload_record(pack).status == "expired"


def test_pack_leaves_the_working_set_30_days_after_its_use(center):
    packs = [
        center.add_pack("used", status_changed_at=get_current_time() - timedelta(days=day_count))
        for day_count in (29, 31)
    ]

    run_center_jobs()

    assert [center.reload_record(pack).is_in_working_set for pack in packs] == [True, False]
