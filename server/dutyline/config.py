"""Settings, read from environment variables."""

from functools import cache
from ipaddress import ip_address
from pathlib import Path
from typing import Literal, Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
ENCRYPTED_SSL_MODES = ("require", "verify-ca", "verify-full")


def is_local_host(host: str | None) -> bool:
    """Return whether `host` is a Unix socket directory or a loopback address."""
    if not host or host == "localhost" or host.startswith("/"):
        return True
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return False


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    environment: Literal["development", "production"] = "production"
    secret_key: SecretStr
    database_url: str
    redis_url: str
    # Prefixes every Redis key and channel, so that deployments can share one Redis server.
    redis_namespace: str = "dutyline"
    media_directory: Path
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["none", "starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_sender: str

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @model_validator(mode="after")
    def validate_production_security(self) -> Self:
        if self.environment == "development":
            return self
        secret_key = self.secret_key.get_secret_value()
        if (
            len(secret_key) < MIN_SECRET_KEY_LENGTH
            or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must be {MIN_SECRET_KEY_LENGTH} or more random characters"
            )
        url = self.sqlalchemy_url
        database_hosts = url.normalized_query.get("host", (url.host,))
        is_database_local = all(is_local_host(host) for host in database_hosts)
        if not is_database_local and url.query.get("sslmode") not in ENCRYPTED_SSL_MODES:
            raise ValueError("DATABASE_URL names another host, so it must set sslmode=verify-full")
        if self.smtp_security == "none" and not is_local_host(self.smtp_host):
            raise ValueError("SMTP_HOST names another host, so SMTP_SECURITY must not be 'none'")
        return self


@cache
def get_settings() -> Settings:
    return Settings()
