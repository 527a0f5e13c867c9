from uuid import uuid4

import pytest

from dutyline.sync.epoch import start_new_epoch
from tests.factories import build_mutation, create_signed_in_user, pull_records, push_mutations

SHIFT_FIELDS = {
    "date": "2027-03-01",
    "sign_on": "2027-03-01T08:00",
    "sign_off": "2027-03-01T16:00",
    "source": "manual",
}
LEAVE_FIELDS = {"date": "2027-03-01", "kind": "annual", "paid_minutes": 456, "loading_pct": 17.5}


@pytest.fixture
async def shift_id(client, driver):
    record_id = str(uuid4())
    await push_mutations(client, driver, build_mutation("shift", record_id, "create", SHIFT_FIELDS))
    return record_id


async def get_cursor(client, user):
    return (await client.get("/sync/pull", headers=user.headers)).json()["cursor"]


async def test_create_leaves_present_record_unchanged(client, driver, shift_id):
    mutation = build_mutation("shift", shift_id, "create", SHIFT_FIELDS | {"routes": ["431"]})

    response = await push_mutations(client, driver, mutation)

    assert response["changes"][0]["record"]["routes"] == []


async def test_updates_to_different_fields_both_survive(client, driver, shift_id):
    await push_mutations(
        client,
        driver,
        build_mutation("shift", shift_id, "update", {"routes": ["431"]}),
        build_mutation("shift", shift_id, "update", {"duty_number": "1204"}),
    )

    shift = (await pull_records(client, driver, "shift"))[shift_id]

    assert (shift["routes"], shift["duty_number"]) == (["431"], "1204")


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"sign_off": "2027-03-01T08:00"}, "Sign-off must be after sign-on."),
        ({"sign_off": "2027-03-02T00:01"}, "A shift can’t be longer than 16 hours."),
        (
            {"breaks": [{"start": "2027-03-01T07:50", "end": "2027-03-01T08:20"}]},
            "Breaks must fall inside the shift.",
        ),
    ],
)
async def test_invalid_shift_is_refused_with_reason(
    client, driver, shift_id, changes, expected_message
):
    response = await push_mutations(
        client, driver, build_mutation("shift", shift_id, "update", changes)
    )

    assert response["results"][0]["error"]["message"] == expected_message


async def test_pull_returns_tombstone_of_deleted_record(client, driver):
    record_id = str(uuid4())
    await push_mutations(
        client,
        driver,
        build_mutation("leave_entry", record_id, "create", LEAVE_FIELDS),
        build_mutation("leave_entry", record_id, "delete"),
    )

    assert await pull_records(client, driver, "leave_entry") == {record_id: None}


async def test_update_of_another_drivers_shift_is_not_found(client, shift_id):
    mutation = build_mutation("shift", shift_id, "update", {"routes": ["431"]})

    response = await push_mutations(client, await create_signed_in_user(), mutation)

    assert (response["results"][0]["error"]["code"], response["changes"]) == ("not_found", [])


async def test_create_does_not_reveal_that_another_user_has_the_id(client, admin, shift_id):
    mutation = build_mutation("shift", shift_id, "create", SHIFT_FIELDS)

    response = await push_mutations(client, admin, mutation)

    assert response["results"][0]["status"] == "applied"


async def test_overtime_cannot_attach_to_another_drivers_shift(client, shift_id):
    fields = {"shift_id": shift_id, "minutes": 30, "multiplier": 1.5}
    mutation = build_mutation("overtime_entry", uuid4(), "create", fields)

    response = await push_mutations(client, await create_signed_in_user(), mutation)

    assert response["results"][0]["status"] == "refused"


async def test_push_of_501_mutations_is_refused_with_limit(client, driver):
    mutations = [build_mutation("shift", uuid4(), "delete") for _ in range(501)]

    response = await client.post(
        "/sync/push", json={"mutations": mutations}, headers=driver.headers
    )

    assert response.status_code == 422
    assert "at most 500" in response.json()["message"]


async def test_pull_with_current_cursor_returns_nothing(client, driver):
    cursor = await get_cursor(client, driver)

    response = await client.get("/sync/pull", params={"cursor": cursor}, headers=driver.headers)

    assert response.json() == {"changes": [], "cursor": cursor, "remaining_count": 0}


async def test_cursor_of_previous_epoch_gets_restored_version(client, driver, shift_id):
    cursor = await get_cursor(client, driver)
    await start_new_epoch()

    response = await client.get("/sync/pull", params={"cursor": cursor}, headers=driver.headers)

    assert (response.status_code, response.json()["restored_version"]) == (409, 2)


async def test_pull_requires_token(client):
    assert (await client.get("/sync/pull")).status_code == 401
