import pytest
from pydantic import ValidationError

from dutyline.config import Settings

PRODUCTION_VALUES = {
    "environment": "production",
    "secret_key": "0123456789abcdef" * 2,
    "database_url": "postgresql://db.example.com/dutyline?sslmode=verify-full",
    "smtp_host": "mail.example.com",
    "smtp_security": "starttls",
}


@pytest.mark.parametrize(
    ("overrides", "setting_name"),
    [
        ({"secret_key": "0123456789abcdef"}, "SECRET_KEY"),
        ({"secret_key": "dev-" * 12}, "SECRET_KEY"),
        ({"database_url": "postgresql://db.example.com/dutyline"}, "DATABASE_URL"),
        ({"database_url": "postgresql://db.example.com/dutyline?sslmode=prefer"}, "DATABASE_URL"),
        ({"database_url": "postgresql:///dutyline?host=db.example.com"}, "DATABASE_URL"),
        ({"smtp_security": "none"}, "SMTP_SECURITY"),
    ],
)
def test_production_refuses_insecure_setting(overrides, setting_name):
    with pytest.raises(ValidationError, match=setting_name):
        Settings(**PRODUCTION_VALUES | overrides)


@pytest.mark.parametrize(
    "overrides",
    [
        {},
        {"database_url": "postgresql://127.0.0.1/dutyline"},
        {"database_url": "postgresql:///dutyline?host=/var/run/postgresql"},
        {"smtp_host": "localhost", "smtp_security": "none"},
    ],
)
def test_production_accepts_encrypted_or_local_connection(overrides):
    assert Settings(**PRODUCTION_VALUES | overrides).environment == "production"


def test_environment_defaults_to_production(monkeypatch):
    monkeypatch.delenv("ENVIRONMENT")

    with pytest.raises(ValidationError, match="SECRET_KEY"):
        Settings(secret_key="weak")


def test_refusal_does_not_print_secret():
    with pytest.raises(ValidationError) as refusal:
        Settings(**PRODUCTION_VALUES | {"secret_key": "short-secret"})

    assert "short-secret" not in str(refusal.value)
