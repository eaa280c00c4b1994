import os
import subprocess
import sys
from pathlib import Path

import psycopg
import pytest

from tests.databases import create_temporary_database
from tests.processes import run_command

REPOSITORY_DIRECTORY = Path(__file__).parents[3]


def seed_database(url):
    subprocess.run(
        [sys.executable, "-m", "dev.demo"],
        cwd=REPOSITORY_DIRECTORY,
        env=os.environ | {"DATABASE_URL": url},
        check=True,
    )


def read_rows(url, query):
    with psycopg.connect(url) as connection:
        return connection.execute(query).fetchall()


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        run_command("migrate", DATABASE_URL=url).check_returncode()
        yield url


def test_seeding_twice_gives_one_hospital_with_packs_at_every_station(empty_database_url):
    seed_database(empty_database_url)
    seed_database(empty_database_url)

    waiting = read_rows(
        empty_database_url,
        "SELECT DISTINCT status FROM packs WHERE is_in_working_set AND current_load_id IS NULL",
    )
    assert read_rows(empty_database_url, "SELECT count(*) FROM centers") == [(2,)]
    assert {"used", "collected", "counted", "washed", "packed", "sterile"} <= {
        status for (status,) in waiting
    }
