import shutil
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import func, text, update

from dutyline.accounts.deletion import ERASE_ACCOUNT_JOB
from dutyline.accounts.tokens import decode_token, encode_token
from dutyline.config import get_settings
from dutyline.jobs.models import Job
from tests.accounts.steps import (
    build_identity,
    execute_statement,
    get_token_status,
    run_jobs,
    sign_in,
)
from tests.chat.actions import build_message, post_message
from tests.factories import begin_privileged_transaction
from tests.photos.builders import upload_photo
from tests.row_security.listings import ROW_ACCESS
from tests.row_security.sample_rows import create_scenario, insert_sample_rows

# The row security proof fails for an unlisted table, so this covers the whole schema.
USER_DATA_LISTINGS = [access for access in ROW_ACCESS if access.has_user_data]


async def delete_account(client, user, pin="2580"):
    await client.post("/auth/pin", json={"pin": "2580"}, headers=user.headers)
    return await client.post("/auth/delete-account", json={"pin": pin}, headers=user.headers)


async def erase_account(user):
    await run_jobs(ERASE_ACCOUNT_JOB, user_id=str(user.id))


async def find_tables_that_mention(user):
    """Search every column of every table for the user's id or email."""
    parameters = {"pattern": f"{user.id}|{user.email}"}
    async with begin_privileged_transaction() as session:
        table_names = await session.scalars(
            text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        )
        return {
            name
            for name in table_names.all()
            if await session.scalar(
                text(f"SELECT EXISTS (SELECT FROM {name} WHERE ROW({name}.*)::text ~ :pattern)"),
                parameters,
            )
        }


def list_media_paths(name):
    return [path for path in get_settings().media_directory.rglob("*") if str(name) in str(path)]


@pytest.fixture
async def scenario():
    """A scenario whose owner has a row in every table that holds user data."""
    scenario = await create_scenario()
    async with begin_privileged_transaction() as session:
        await insert_sample_rows(session, scenario, USER_DATA_LISTINGS)
    expected_names = {access.table_name for access in USER_DATA_LISTINGS}
    assert await find_tables_that_mention(scenario.owner) == expected_names
    return scenario


async def test_wrong_pin_deletes_nothing(client, driver):
    response = await delete_account(client, driver, pin="0000")

    assert (response.status_code, response.json()["code"]) == (403, "wrong_pin")
    assert await get_token_status(client, driver.token) == 200


async def test_account_without_pin_cannot_be_deleted(client, driver):
    body = {"pin": "2580"}

    response = await client.post("/auth/delete-account", json=body, headers=driver.headers)

    assert response.json()["code"] == "code_required"


async def test_other_device_gets_410_before_job_runs(client, mailbox, driver):
    other_device = await sign_in(client, mailbox, build_identity(email=driver.email))

    await delete_account(client, driver)

    assert await get_token_status(client, other_device["token"]) == 410


async def test_expired_token_gets_410_after_erasure(client, driver):
    expired_token = encode_token(decode_token(driver.token), lifetime=timedelta(days=-1))
    await delete_account(client, driver)

    await erase_account(driver)

    assert await get_token_status(client, expired_token) == 410


async def test_email_starts_new_account_before_job_runs(client, mailbox, driver):
    await delete_account(client, driver)

    result = await sign_in(client, mailbox, build_identity(email=driver.email, employee_id="NEW1"))

    assert result["user_id"] != str(driver.id)


async def test_deleted_admin_leaves_depot_without_admin(client, driver, admin):
    await delete_account(client, admin)

    response = await client.get("/profile/depot", headers=driver.headers)

    assert (response.json()["member_count"], response.json()["has_admin"]) == (1, False)


@pytest.mark.parametrize("actor", ["owner", "colleague", "admin"])
async def test_only_tombstone_remains_in_any_table(client, scenario, actor):
    user = scenario.users[actor]
    await delete_account(client, user)

    await erase_account(user)

    assert await find_tables_that_mention(user) == {"account_tombstones"}


async def test_erasure_removes_only_that_users_media(client, driver, admin):
    await upload_photo(client, driver)
    admin_photo_id = await upload_photo(client, admin)
    await delete_account(client, driver)

    await erase_account(driver)

    assert list_media_paths(driver.id) == []
    assert list_media_paths(admin_photo_id) != []


async def test_erasure_removes_photo_that_admin_sent_to_user(client, driver, admin):
    photo_id = await upload_photo(client, admin)
    await post_message(client, admin, build_message(driver, photo_id=photo_id))
    await delete_account(client, driver)

    await erase_account(driver)

    assert list_media_paths(photo_id) == []


async def test_failed_erasure_is_repeated(client, driver, monkeypatch):
    await upload_photo(client, driver)
    await delete_account(client, driver)
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "rmtree", Mock(side_effect=PermissionError))
        with pytest.raises(PermissionError):
            await erase_account(driver)
    await execute_statement(
        update(Job).filter_by(name=ERASE_ACCOUNT_JOB.name).values(available_at=func.now())
    )

    await erase_account(driver)

    assert list_media_paths(driver.id) == []
