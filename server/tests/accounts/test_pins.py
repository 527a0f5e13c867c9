import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, update

from dutyline.accounts.models import UserPin, UserSession
from tests.accounts.steps import execute_statement, get_token_status
from tests.factories import begin_privileged_transaction


async def set_pin(client, user, pin, current_pin=None):
    body = {"pin": pin, "current_pin": current_pin}
    return await client.post("/auth/pin", json=body, headers=user.headers)


@pytest.fixture
async def returning_driver(client, driver):
    """A driver who signed in and set PIN 2580 an hour ago."""
    await set_pin(client, driver, "2580")
    await execute_statement(
        update(UserSession)
        .where(UserSession.id == driver.session_id)
        .values(created_at=func.now() - timedelta(hours=1))
    )
    return driver


async def test_fresh_session_stores_argon2_hash(client, driver):
    await set_pin(client, driver, "2580")

    async with begin_privileged_transaction() as session:
        assert (await session.get_one(UserPin, driver.id)).pin_hash.startswith("$argon2id$")


async def test_fresh_session_replaces_forgotten_pin(client, driver):
    await set_pin(client, driver, "2580")

    response = await set_pin(client, driver, "1379")

    assert response.status_code == 204


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4", "1234\n"])
async def test_pin_must_have_four_to_six_digits(client, driver, pin):
    assert (await set_pin(client, driver, pin)).status_code == 422


async def test_older_session_needs_current_pin(client, returning_driver):
    response = await set_pin(client, returning_driver, "1379")

    assert (response.status_code, response.json()["code"]) == (403, "code_required")


async def test_changed_pin_replaces_old_one(client, returning_driver):
    await set_pin(client, returning_driver, "137913", current_pin="2580")

    old_response = await set_pin(client, returning_driver, "1111", current_pin="2580")
    new_response = await set_pin(client, returning_driver, "1111", current_pin="137913")

    assert (old_response.status_code, new_response.status_code) == (403, 204)


async def test_correct_pin_resets_failure_count(client, returning_driver):
    await set_pin(client, returning_driver, "1379", current_pin="0000")
    await set_pin(client, returning_driver, "1379", current_pin="2580")

    response = await set_pin(client, returning_driver, "1379", current_pin="0000")

    assert response.json()["message"] == "Wrong PIN. 4 tries left."


async def test_fifth_wrong_pin_revokes_session(client, returning_driver):
    responses = await asyncio.gather(
        *(set_pin(client, returning_driver, "1379", current_pin="0000") for _ in range(7))
    )

    assert sorted(response.status_code for response in responses) == [401] * 3 + [403] * 4
    assert await get_token_status(client, returning_driver.token) == 401
