import json
import logging
from unittest.mock import patch
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, func, select, text
from sqlalchemy.exc import DBAPIError

from tests.databases import execute_on_server
from tests.processes import find_free_port
from traymark.core.database import get_database_url, get_engine, open_session
from traymark.main import create_app
from traymark.operations.logs import JsonFormatter
from traymark.operations.middleware import MAX_BODY_BYTES


@pytest.fixture(scope="module")
def client(database_url):
    return TestClient(create_app())


@pytest.fixture
def read_log(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    caplog.set_level(logging.INFO, "traymark")
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def unreachable_database():
    url = get_database_url().set(host="127.0.0.1", port=find_free_port())
    engine = create_engine(url, poolclass=NullPool)
    with patch("traymark.core.database.get_engine", return_value=engine):
        yield


@pytest.mark.usefixtures("unreachable_database")
def test_health_needs_no_token_and_no_database(client):
    assert client.get("/health").json() == {"service": "traymark", "status": "ok"}


@pytest.mark.usefixtures("unreachable_database")
def test_readiness_fails_without_the_database(client):
    response = client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "server_busy")


def test_request_succeeds_after_postgresql_closed_the_pooled_connection(client):
    get_engine().dispose()
    with open_session() as session:
        backend_id = session.scalar(select(func.pg_backend_pid()))
    execute_on_server(f"SELECT pg_terminate_backend({backend_id}, 60000)")

    assert client.get("/ready").status_code == 200


def test_log_has_the_request_id_and_no_query_string(client, read_log):
    response = client.get("/me", params={"ref": "P-1001"})

    [entry] = read_log()
    assert (entry["path"], entry["status"]) == ("/me", 401)
    assert entry["requestId"] == response.headers["X-Request-ID"]
    assert "P-1001" not in json.dumps(entry)


def test_request_id_of_the_proxy_is_kept(client):
    request_id = uuid4().hex

    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-ID": 'a "quoted" id'})

    assert response.headers["X-Request-ID"].isalnum()


@pytest.mark.parametrize(
    ("statement", "sqlstate"),
    [
        ("SELECT CAST(CAST(:ref AS text) AS integer)", "22P02"),
        ("INSERT INTO patient_uses (patient_ref) VALUES (:ref)", "23502"),
    ],
)
def test_logged_database_error_quotes_no_value(read_log, statement, sqlstate):
    with pytest.raises(DBAPIError) as error, open_session() as session:
        session.execute(text(statement), {"ref": "P-1001"})

    logging.getLogger("traymark").error("Statement failed", exc_info=error.value)

    [entry] = read_log()
    assert sqlstate in entry["exception"]["cause"]["message"]
    assert "P-1001" not in json.dumps(entry)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_in_the_error_format(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/login",
        content=iter([body]) if is_chunked else body,
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
