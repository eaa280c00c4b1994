import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from tests.databases import create_temporary_database
from tests.factories import CenterFactory
from tests.live_server import run_live_server
from tests.mail_server import MailServer
from traymark.core.database import get_engine, open_session
from traymark.core.mail import OutboxMail
from traymark.core.migrations import run_migrations
from traymark.core.settings import get_settings
from traymark.main import create_api


@pytest.fixture(scope="session", autouse=True)
def database_url(tmp_path_factory):
    """Create a database for this process, on the PostgreSQL server of DATABASE_URL."""
    with create_temporary_database() as url:
        os.environ.update(
            DATABASE_URL=url,
            SECRET_KEY=uuid4().hex * 2,
            MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        )
        run_migrations()
        yield url
        get_engine().dispose()


@pytest.fixture(scope="session")
def api(database_url):
    return create_api()


@pytest.fixture
def anonymous_client(api):
    return TestClient(api)


@pytest.fixture
def center(api):
    """A new center. Tests share the database and are isolated by their centers."""
    return CenterFactory(api)


@pytest.fixture
def other_center(api):
    return CenterFactory(api)


@pytest.fixture
def washer(center):
    return center.add_equipment("washer")


@pytest.fixture
def live_server(database_url):
    """The base URL of a real worker, with its sockets and scheduler."""
    with run_live_server() as base_url:
        yield base_url


@pytest.fixture
def mail_server(monkeypatch):
    """A running SMTP server that the settings point to, and an empty outbox."""
    server = MailServer()
    server.start()
    settings = {
        "smtp_host": server.host,
        "smtp_port": server.port,
        "smtp_security": "none",
        "smtp_username": "",
        "mail_from": "traymark@example.com",
    }
    for name, value in settings.items():
        monkeypatch.setattr(get_settings(), name, value)
    with open_session() as session:
        session.execute(delete(OutboxMail))
    yield server
    server.stop()
