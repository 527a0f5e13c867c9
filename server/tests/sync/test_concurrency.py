import asyncio
from uuid import uuid4

from sqlalchemy import update

from dutyline.accounts.models import User
from dutyline.records.locking import lock_sync_counters
from tests.factories import (
    begin_privileged_transaction,
    build_mutation,
    create_signed_in_user,
    push_mutations,
)

LEAVE_FIELDS = {"date": "2027-03-01", "kind": "annual", "paid_minutes": 456, "loading_pct": 0}


async def test_pulls_during_concurrent_pushes_skip_no_change(client, driver):
    record_ids = {str(uuid4()) for _ in range(40)}
    mutations = [build_mutation("leave_entry", id_, "create", LEAVE_FIELDS) for id_ in record_ids]
    pushes = asyncio.gather(*(push_mutations(client, driver, mutation) for mutation in mutations))
    pulled_ids, parameters, is_last_pull = set(), {}, False

    while not is_last_pull:
        is_last_pull = pushes.done()
        page = (await client.get("/sync/pull", params=parameters, headers=driver.headers)).json()
        pulled_ids |= {change["record_id"] for change in page["changes"]}
        parameters = {"cursor": page["cursor"]}

    await pushes
    assert pulled_ids == record_ids | {str(driver.id)}


async def test_pull_returns_change_that_was_uncommitted_during_previous_pull(client, driver):
    async with begin_privileged_transaction() as session:
        await session.execute(update(User).where(User.id == driver.id).values(name="Changed"))
        cursor = (await client.get("/sync/pull", headers=driver.headers)).json()["cursor"]

    response = await client.get("/sync/pull", params={"cursor": cursor}, headers=driver.headers)

    assert [change["record"]["name"] for change in response.json()["changes"]] == ["Changed"]


async def test_transactions_that_write_two_users_in_opposite_orders_do_not_deadlock(driver):
    other_driver = await create_signed_in_user()

    async def rename_users(user_ids):
        async with begin_privileged_transaction() as session:
            await lock_sync_counters(session, user_ids)
            for user_id in user_ids:
                await session.execute(update(User).where(User.id == user_id).values(name="New"))
                await asyncio.sleep(0.01)

    orders = [[driver.id, other_driver.id], [other_driver.id, driver.id]] * 5
    errors = await asyncio.gather(*map(rename_users, orders), return_exceptions=True)

    assert errors == [None] * 10
