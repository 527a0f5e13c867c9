from uuid import uuid4

from tests.factories import build_mutation, pull_records, push_mutations

SHOW_DAY = {
    "state": "QLD",
    "date": "2027-08-11",
    "start_time": "00:00",
    "name": "Show day",
    "is_removed": False,
}


async def test_pull_returns_pushed_override(client, driver):
    record_id = str(uuid4())
    await push_mutations(
        client, driver, build_mutation("holiday_override", record_id, "create", SHOW_DAY)
    )

    overrides = await pull_records(client, driver, "holiday_override")

    assert overrides == {record_id: SHOW_DAY | {"id": record_id}}


async def test_deleted_override_can_be_created_again(client, driver):
    record_id = str(uuid4())
    await push_mutations(
        client,
        driver,
        build_mutation("holiday_override", record_id, "create", SHOW_DAY),
        build_mutation("holiday_override", record_id, "delete"),
        build_mutation("holiday_override", record_id, "create", SHOW_DAY),
    )

    overrides = await pull_records(client, driver, "holiday_override")

    assert overrides[record_id]["name"] == "Show day"


async def test_push_refuses_blank_name(client, driver):
    mutation = build_mutation("holiday_override", uuid4(), "create", SHOW_DAY | {"name": " "})

    response = await push_mutations(client, driver, mutation)

    assert response["results"][0]["status"] == "refused"
