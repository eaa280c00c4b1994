from concurrent.futures import ThreadPoolExecutor

import httpx

from tests.concurrency import count_blocked_statements
from tests.databases import create_temporary_database
from tests.factories import PASSWORD, build_email
from tests.processes import ServerProcess, find_free_port, run_command, wait_until
from traymark.core.writes import open_write


def create_center(email, **environment):
    arguments = ("create-center", "--name", "North Clinic", "--admin-email", email)
    return run_command(*arguments, **{"ADMIN_PASSWORD": PASSWORD} | environment)


def test_created_administrator_can_sign_in(anonymous_client):
    email = build_email()

    create_center(email)

    response = anonymous_client.post("/auth/login", json={"email": email, "password": PASSWORD})
    assert response.json()["center"]["name"] == "North Clinic"


def test_create_center_refuses_a_taken_email(center):
    result = create_center(center.admin.user.email)

    assert result.returncode == 1
    assert "is in use" in result.stderr


def test_serve_refuses_an_unmigrated_database():
    with create_temporary_database() as url:
        result = run_command("serve", "--port", str(find_free_port()), DATABASE_URL=url)

    assert result.returncode == 1
    assert "traymark migrate" in result.stderr


def test_serve_refuses_a_short_secret_without_printing_it():
    result = run_command("serve", "--port", str(find_free_port()), SECRET_KEY="changeme")

    assert result.returncode == 1
    assert "secret_key" in result.stderr
    assert "changeme" not in result.stderr


def test_unreachable_database_is_reported_without_a_traceback():
    url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/traymark"

    result = run_command("migrate", DATABASE_URL=url)

    assert result.stderr.startswith("PostgreSQL does not answer at DATABASE_URL")


def test_sigterm_lets_a_running_request_finish(center, tmp_path):
    with ServerProcess(tmp_path / "server.log") as server, ThreadPoolExecutor(1) as executor:
        with open_write(center.id):
            request = executor.submit(
                httpx.post,
                f"{server.url}/device-numbers",
                headers={"Authorization": center.admin.headers["Authorization"]},
                timeout=None,
                trust_env=False,
            )
            wait_until(count_blocked_statements, "the request to wait for the center's lock")
            server.process.terminate()
            wait_until(lambda: not server.is_ready(), "the server to stop listening")

        assert request.result().status_code == 201
