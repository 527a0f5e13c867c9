from uuid import uuid4

import pytest

from tests.checks.builders import build_check, create_check, list_items, push_report
from tests.factories import (
    build_mutation,
    create_depot,
    create_signed_in_user,
    pull_records,
    push_mutations,
)


async def test_distance_is_measured_before_the_coordinates_are_rounded(client, driver):
    check = await create_check(client, driver, lat=-33.81536, lng=151.00304)

    assert (check["distance_m"], check["lat"], check["lng"]) == (40, -33.815, 151.003)


async def test_distance_follows_the_great_circle(client, driver):
    check = await create_check(client, driver, lat=-31.952, lng=115.861)

    assert round(check["distance_m"] / 10_000) == 327


async def test_phone_cannot_set_the_distance(client, driver):
    check = await create_check(client, driver, distance_m=0)

    assert check["distance_m"] is None


async def test_fleet_number_is_normalized(client, driver):
    check = await create_check(client, driver, bus_no=" mo 1234 ")

    assert check["bus_no"] == "MO1234"


@pytest.mark.parametrize(
    "overrides",
    [
        {"bus_no": " "},
        {"bus_no": "1" * 13},
        {"items": {"tyres": "pass"}},
        {"lat": -33.8},
        {"lat": 91, "lng": 0},
        {"note": "a\x00"},
    ],
)
async def test_invalid_check_is_refused(client, driver, overrides):
    result = await push_report(client, driver, "bus_check", build_check(**overrides))

    assert result["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("operation", ["update", "delete"])
async def test_submitted_check_is_final(client, driver, operation):
    check = await create_check(client, driver)

    body = await push_mutations(
        client, driver, build_mutation("bus_check", check["id"], operation, {"note": "Changed"})
    )

    assert body["results"][0]["error"]["code"] == "forbidden"


async def test_each_failed_item_is_an_open_fault(client, driver):
    await create_check(client, driver, failed_items=["mirrors", "doors"])

    faults = (await pull_records(client, driver, "fault")).values()

    assert {(fault["item"], fault["status"]) for fault in faults} == {
        ("mirrors", "open"),
        ("doors", "open"),
    }


@pytest.mark.parametrize("operation", ["update", "delete"])
async def test_driver_cannot_change_a_fault(client, driver, operation):
    await create_check(client, driver, failed_items=["mirrors"])
    [fault_id] = await pull_records(client, driver, "fault")

    body = await push_mutations(
        client, driver, build_mutation("fault", fault_id, operation, {"status": "resolved"})
    )

    assert body["results"][0]["error"]["code"] == "forbidden"


async def test_repeated_failed_check_notifies_the_admin_once(client, driver, admin):
    check_id = uuid4()
    fields = build_check(failed_items=["mirrors", "wheelchair_ramp"])

    for _ in range(2):
        await push_mutations(
            client, driver, build_mutation("bus_check", check_id, "create", fields)
        )

    [notification] = await list_items(client, admin, "/notifications")
    assert notification["body"] == "Mirrors, wheelchair ramp failed. Reported by Test Driver."


async def test_clean_check_notifies_nobody(client, driver, admin):
    await create_check(client, driver)

    assert await list_items(client, admin, "/notifications") == []


async def test_check_made_outside_any_depot_reaches_no_admin(client, driver, admin):
    await create_check(client, driver, depot_id=None)

    assert await list_items(client, admin, "/admin/checks") == []


async def test_check_made_at_another_depot_reaches_no_admin(client, driver, admin):
    other_depot = await create_depot()
    other_admin = await create_signed_in_user(other_depot, role="admin")

    await create_check(client, driver, depot_id=str(other_depot.id), failed_items=["tyres"])

    assert await list_items(client, admin, "/admin/checks") == []
    assert await list_items(client, other_admin, "/admin/checks") == []
