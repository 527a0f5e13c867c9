"""Gives the test run its own migrated database, Redis namespace and media directory."""

import os
import socket
import subprocess
import sys
from pathlib import Path
from uuid import uuid4

import httpx2
import psycopg
import pytest
from alembic import command
from alembic.config import Config
from httpx2 import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url

from dutyline.database import get_api_engine
from dutyline.main import create_app
from tests.factories import create_depot, create_signed_in_user

API_STARTUP_TIMEOUT_SECONDS = 90

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def environment(tmp_path_factory):
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/dutyline"))
    run_name = f"dutyline_test_{uuid4().hex[:12]}"
    os.environ.update(
        ENVIRONMENT="development",
        SECRET_KEY=uuid4().hex + uuid4().hex,
        DATABASE_URL=server_url.set(database=run_name).render_as_string(hide_password=False),
        REDIS_URL=os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
        REDIS_NAMESPACE=run_name,
        MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        SMTP_HOST="127.0.0.1",
        SMTP_SECURITY="none",
        EMAIL_SENDER="Dutyline <no-reply@example.com>",
    )
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {run_name}")
    try:
        command.upgrade(Config(Path(__file__).parents[1] / "alembic.ini"), "head")
        yield
    finally:
        with psycopg.connect(maintenance_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {run_name} WITH (FORCE)")


@pytest.fixture(scope="session")
async def client(environment):
    transport = ASGITransport(create_app(), raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="http://test") as http_client:
        yield http_client
    await get_api_engine().dispose()


@pytest.fixture(scope="session")
def api_url(environment):
    """Serve the API from its own uvicorn process. Requests wait in the backlog until it starts."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # Uvicorn does not set this on an inherited socket, which delays each response by 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        arguments = ["--factory", "dutyline.main:create_app", "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments, "--fd", str(listener.fileno())],
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        httpx2.get(f"{url}/health", trust_env=False, timeout=API_STARTUP_TIMEOUT_SECONDS)
        yield url
    finally:
        process.kill()
        process.wait()


@pytest.fixture
async def depot():
    return await create_depot()


@pytest.fixture
async def driver(depot):
    return await create_signed_in_user(depot)


@pytest.fixture
async def admin(depot):
    return await create_signed_in_user(depot, role="admin")
