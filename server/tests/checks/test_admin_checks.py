from uuid import uuid4

import pytest
from sqlalchemy import update

from dutyline.accounts.models import User
from dutyline.depots.models import Depot
from tests.checks.builders import DEPOT_POSITION, build_check, create_check, list_items
from tests.factories import (
    begin_privileged_transaction,
    build_mutation,
    create_depot,
    create_signed_in_user,
    push_mutations,
)

ONE_KILOMETRE_NORTH = {"lat": -33.806, "lng": 151.003}


async def update_row(model, row_id, **values):
    async with begin_privileged_transaction() as session:
        await session.execute(update(model).filter_by(id=row_id).values(values))


async def list_bus_numbers(client, admin, **params):
    return [check["bus_no"] for check in await list_items(client, admin, "/admin/checks", **params)]


async def get_location(client, admin):
    [check] = await list_items(client, admin, "/admin/checks")
    return check["location_status"], check["distance_m"]


@pytest.fixture
async def mixed_checks(client, driver):
    await create_check(client, driver, bus_no="CLEAN", **DEPOT_POSITION)
    await create_check(client, driver, bus_no="FAILED", failed_items=["tyres"], **DEPOT_POSITION)
    await create_check(client, driver, bus_no="AWAY", **ONE_KILOMETRE_NORTH)
    await create_check(client, driver, bus_no="DENIED", location_failure="denied")


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        (DEPOT_POSITION, ("at_depot", 0)),
        ({"lat": -33.812302, "lng": 151.003}, ("at_depot", 300)),
        ({"lat": -33.812293, "lng": 151.003}, ("away", 301)),
        (ONE_KILOMETRE_NORTH, ("away", 1001)),
        ({"location_failure": "denied"}, ("no_location", None)),
    ],
)
async def test_location_status_compares_with_the_radius(client, driver, admin, position, expected):
    await create_check(client, driver, **position)

    assert await get_location(client, admin) == expected


async def test_check_is_not_away_from_a_depot_with_no_position(client, driver, admin, depot):
    await update_row(Depot, depot.id, lat=None, lng=None)

    await create_check(client, driver, **ONE_KILOMETRE_NORTH)

    assert await get_location(client, admin) == ("depot_not_set", None)


async def test_correcting_the_depot_position_corrects_earlier_checks(client, driver, admin, depot):
    await create_check(client, driver, **ONE_KILOMETRE_NORTH)

    await update_row(Depot, depot.id, **ONE_KILOMETRE_NORTH)

    assert await get_location(client, admin) == ("at_depot", 0)


async def test_date_is_a_day_in_the_depots_time_zone(client):
    depot = await create_depot(state="WA")
    admin = await create_signed_in_user(depot, role="admin")
    await create_check(client, admin, bus_no="1", created_at="2027-01-24T23:59:59+08:00")
    await create_check(client, admin, bus_no="2", created_at="2027-01-25T00:00:00+08:00")
    await create_check(client, admin, bus_no="3", created_at="2027-01-25T23:59:59+08:00")
    await create_check(client, admin, bus_no="4", created_at="2027-01-26T00:00:00+08:00")

    assert await list_bus_numbers(client, admin, date="2027-01-25") == ["3", "2"]


async def test_day_on_which_daylight_saving_ends_has_25_hours(client, driver, admin):
    await create_check(client, driver, created_at="2027-04-04T23:30:00+10:00")

    assert await list_bus_numbers(client, admin, date="2027-04-04") == ["2847"]


@pytest.mark.usefixtures("mixed_checks")
@pytest.mark.parametrize(
    ("check_filter", "expected"),
    [
        ("failed", {"FAILED"}),
        ("flagged", {"AWAY", "DENIED"}),
        ("failed_or_flagged", {"FAILED", "AWAY", "DENIED"}),
    ],
)
async def test_filter_selects_failed_and_flagged_checks(client, admin, check_filter, expected):
    assert set(await list_bus_numbers(client, admin, filter=check_filter)) == expected


@pytest.mark.usefixtures("mixed_checks")
async def test_day_summary_counts_failed_and_flagged_checks(client, admin):
    response = await client.get("/admin/check-days/2027-01-25", headers=admin.headers)

    assert response.json() == {
        "date": "2027-01-25",
        "check_count": 4,
        "failed_count": 1,
        "flagged_count": 2,
    }


@pytest.mark.parametrize(
    ("search", "expected"),
    [("310", ["3102"]), ("sample", ["3102"]), ("s77", ["3102"]), ("%", [])],
)
async def test_search_matches_bus_and_driver(client, driver, admin, depot, search, expected):
    other_driver = await create_signed_in_user(depot, name="Sample Person", employee_id="S7788")
    await create_check(client, driver)
    await create_check(client, other_driver, bus_no="3102")

    assert await list_bus_numbers(client, admin, search=search) == expected


async def test_pages_cover_a_day_of_300_checks(client, driver, admin):
    mutations = [build_mutation("bus_check", uuid4(), "create", build_check()) for _ in range(300)]
    await push_mutations(client, driver, *mutations)

    check_ids, params = [], {"date": "2027-01-25"}
    for _ in range(10):
        page = (await client.get("/admin/checks", params=params, headers=admin.headers)).json()
        check_ids += [check["id"] for check in page["items"]]
        params["cursor"] = page["next_cursor"]

    assert (len(set(check_ids)), params["cursor"]) == (300, None)


async def test_detail_lists_the_faults(client, driver, admin):
    check = await create_check(client, driver, failed_items=["mirrors"])

    response = await client.get(f"/admin/checks/{check['id']}", headers=admin.headers)

    assert [fault["item"] for fault in response.json()["faults"]] == ["mirrors"]


async def test_check_keeps_the_name_of_a_driver_who_left(client, driver, admin):
    await create_check(client, driver)

    await update_row(User, driver.id, depot_id=None)

    [check] = await list_items(client, admin, "/admin/checks")
    assert check["driver_name"] == "Test Driver"


async def test_detail_returns_404_for_an_unknown_check(client, admin):
    assert (await client.get(f"/admin/checks/{uuid4()}", headers=admin.headers)).status_code == 404
