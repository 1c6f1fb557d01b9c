import pytest

from perkbell.config import Settings, load_settings


@pytest.fixture(autouse=True)
def required_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///perkbell")
    monkeypatch.setenv("REDIS_URL", "redis://redis.example")
    monkeypatch.setenv("JWT_SECRET_KEY", "k" * 32)


def test_mail_server_alone_stops_startup(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "smtp.example")

    with pytest.raises(SystemExit, match=r"MAIL_SERVER.*MAIL_DEFAULT_SENDER and PUBLIC_URL"):
        load_settings()


def test_mail_server_with_a_sender_and_a_public_url_is_accepted(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "smtp.example")
    monkeypatch.setenv("MAIL_DEFAULT_SENDER", "hello@perkbell.example")
    monkeypatch.setenv("PUBLIC_URL", "https://perkbell.example")

    assert load_settings().mail_server == "smtp.example"


def test_malformed_rate_limit_stops_startup(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_CODE_PER_ACCOUNT", "often")

    with pytest.raises(SystemExit, match="RATE_LIMIT_CODE_PER_ACCOUNT"):
        load_settings()
