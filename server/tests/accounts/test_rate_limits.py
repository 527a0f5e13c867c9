import pytest
from httpx2 import ASGITransport, AsyncClient
from limits import RateLimitItemPerHour

from dutyline.accounts import sign_in as sign_in_service
from dutyline.accounts.rate_limits import get_redis_limiter
from dutyline.config import get_settings
from dutyline.jobs.broker import get_celery_app
from dutyline.main import create_app
from tests.accounts.steps import build_identity, get_token_status, sign_in


async def request_codes(client, identities):
    return [(await client.post("/auth/request-code", json=item)).status_code for item in identities]


@pytest.fixture
def unreachable_redis(monkeypatch, unused_port):
    monkeypatch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{unused_port}/0")
    get_redis_limiter.cache_clear()
    get_celery_app.cache_clear()
    yield
    get_redis_limiter.cache_clear()
    get_celery_app.cache_clear()


async def test_eleventh_code_for_one_email_in_an_hour_is_refused(client):
    statuses = await request_codes(client, [build_identity()] * 11)

    assert statuses == [204] * 10 + [429]


async def test_many_emails_share_one_client_address(client):
    statuses = await request_codes(client, [build_identity() for _ in range(30)])

    assert set(statuses) == {204}


async def test_client_address_is_limited(monkeypatch):
    monkeypatch.setattr(sign_in_service, "CLIENT_ADDRESS_LIMIT", RateLimitItemPerHour(2))
    transport = ASGITransport(create_app(), client=("127.0.0.2", 1))

    async with AsyncClient(transport=transport, base_url="http://test") as client:
        statuses = await request_codes(client, [build_identity() for _ in range(3)])

    assert statuses == [204, 204, 429]


@pytest.mark.usefixtures("unreachable_redis")
async def test_code_is_queued_and_verified_without_redis(client, mailbox):
    result = await sign_in(client, mailbox, build_identity())

    assert await get_token_status(client, result["token"]) == 200


@pytest.mark.usefixtures("unreachable_redis")
async def test_email_limit_applies_without_redis(client):
    statuses = await request_codes(client, [build_identity()] * 11)

    assert statuses == [204] * 10 + [429]
