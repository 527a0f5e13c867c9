from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, update

from dutyline.accounts.models import UserSession
from dutyline.accounts.sessions import purge_expired_sessions
from dutyline.accounts.tokens import TokenClaims, decode_token, encode_token
from tests.accounts.steps import (
    build_identity,
    execute_statement,
    get_token_status,
    sign_in,
)
from tests.factories import begin_privileged_transaction, insert_rows


async def add_session(user):
    user_session = UserSession(id=uuid4(), user_id=user.id)
    await insert_rows(user_session)
    return user_session.id, encode_token(TokenClaims(user.id, user_session.id, "driver"))


async def set_idle_time(user, idle_time):
    await execute_statement(
        update(UserSession).filter_by(id=user.session_id).values(renewed_at=func.now() - idle_time)
    )


async def purge_sessions():
    async with begin_privileged_transaction() as session:
        await purge_expired_sessions(session)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/pin"),
        ("POST", "/auth/renew"),
        ("GET", "/auth/sessions"),
        ("PUT", "/auth/sessions/current"),
        ("DELETE", "/auth/sessions/current"),
        ("DELETE", "/auth/sessions/00000000-0000-0000-0000-000000000000"),
        ("POST", "/auth/delete-account"),
    ],
)
async def test_route_requires_sign_in(client, method, path):
    assert (await client.request(method, path)).status_code == 401


async def test_malformed_token_is_refused(client):
    assert await get_token_status(client, "not-a-token") == 401


async def test_expired_token_is_refused(client, driver):
    token = encode_token(decode_token(driver.token), lifetime=timedelta(seconds=-1))

    assert await get_token_status(client, token) == 401


async def test_token_with_stale_role_is_refused(client, driver):
    token = encode_token(TokenClaims(driver.id, driver.session_id, "admin"))

    assert await get_token_status(client, token) == 401


async def test_token_of_unknown_user_gets_401_and_not_410(client):
    token = encode_token(TokenClaims(uuid4(), uuid4(), "driver"))

    assert await get_token_status(client, token) == 401


async def test_renewed_token_names_same_session(client, driver):
    response = await client.post("/auth/renew", headers=driver.headers)

    assert decode_token(response.json()["token"]) == decode_token(driver.token)


async def test_purge_revokes_session_idle_for_90_days(client, driver):
    await set_idle_time(driver, timedelta(days=91))

    await purge_sessions()

    assert await get_token_status(client, driver.token) == 401


async def test_renewal_keeps_session_from_purge(client, driver):
    await set_idle_time(driver, timedelta(days=91))

    await client.post("/auth/renew", headers=driver.headers)

    await purge_sessions()
    assert await get_token_status(client, driver.token) == 200


async def test_sign_out_revokes_only_current_session(client, driver):
    _, other_token = await add_session(driver)

    await client.delete("/auth/sessions/current", headers=driver.headers)

    assert await get_token_status(client, driver.token) == 401
    assert await get_token_status(client, other_token) == 200


async def test_list_shows_registered_current_device_first(client, driver):
    await add_session(driver)
    installation = {"platform": "android", "device_name": "Pixel 8"}
    await client.put("/auth/sessions/current", json=installation, headers=driver.headers)

    response = await client.get("/auth/sessions", headers=driver.headers)

    devices = [(item["device_name"], item["is_current"]) for item in response.json()]
    assert devices == [("Pixel 8", True), (None, False)]


async def test_signing_out_device_revokes_its_token(client, driver):
    session_id, token = await add_session(driver)

    await client.delete(f"/auth/sessions/{session_id}", headers=driver.headers)

    assert await get_token_status(client, token) == 401


async def test_session_of_another_user_is_not_found(client, driver, admin):
    response = await client.delete(f"/auth/sessions/{driver.session_id}", headers=admin.headers)

    assert response.status_code == 404


async def test_21st_session_revokes_least_recently_used(client, mailbox, driver):
    await insert_rows(*(UserSession(user_id=driver.id) for _ in range(19)))

    await sign_in(client, mailbox, build_identity(email=driver.email))

    assert await get_token_status(client, driver.token) == 401
