import pytest

from traymark.core.settings import get_settings


@pytest.fixture
def mail_enabled(monkeypatch):
    """Make the server queue mail. These tests run no delivery job."""
    monkeypatch.setattr(get_settings(), "smtp_host", "localhost")
