from uuid import uuid4

import pytest

from dutyline.depots.models import DepotRemoval
from dutyline.swaps.models import Swap
from tests.accounts.steps import get_token_status
from tests.factories import (
    begin_privileged_transaction,
    create_depot,
    create_signed_in_user,
    insert_rows,
    pull_records,
)
from tests.row_security.listings import shifts, swaps
from tests.row_security.sample_rows import create_scenario, insert_sample_rows

DEPOT_FIELDS = {"name": "Northside", "suburb": "Ryde", "state": "NSW"}


async def search_depots(client, user, search):
    return (await client.get("/depots", params={"search": search}, headers=user.headers)).json()


async def join_depot(client, user, depot_id):
    body = {"depot_id": str(depot_id)}
    return await client.put("/profile/depot", json=body, headers=user.headers)


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/depots"), ("POST", "/depots"), ("GET", "/profile/depot"), ("PUT", "/profile/depot")],
)
async def test_route_requires_sign_in(client, method, path):
    response = await client.request(method, path)

    assert response.status_code == 401


async def test_search_shows_member_count_to_outsider(client, depot, driver, admin):
    outsider = await create_signed_in_user()

    [result] = await search_depots(client, outsider, depot.name)

    assert (result["member_count"], result["has_admin"]) == (2, True)


async def test_search_matches_words_of_name_suburb_and_state(client, driver):
    name = uuid4().hex
    depot = await create_depot(name=name, suburb="Geelong", state="VIC")
    await create_depot(name=name, suburb="Ryde")

    results = await search_depots(client, driver, f"geelong, vic {name.upper()} Depot")

    assert [result["id"] for result in results] == [str(depot.id)]


async def test_search_treats_wildcard_as_text(client, depot, driver):
    assert await search_depots(client, driver, f"{depot.name[:-1]}%") == []


async def test_search_rejects_nul_character(client, driver):
    response = await client.get("/depots", params={"search": "\x00"}, headers=driver.headers)

    assert response.status_code == 422


async def test_created_depot_has_no_position_and_no_admin(client, driver):
    response = await client.post("/depots", json=DEPOT_FIELDS | {"lat": 1}, headers=driver.headers)

    expected = {"lat": None, "lng": None, "radius_m": 300, "has_admin": False, "member_count": 0}
    assert response.json() == {"id": response.json()["id"]} | DEPOT_FIELDS | expected


async def test_sixth_depot_in_a_day_is_refused(client, driver):
    responses = [
        await client.post("/depots", json=DEPOT_FIELDS, headers=driver.headers) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [201] * 5 + [429]


async def test_get_own_depot_returns_it(client, depot, driver):
    response = await client.get("/profile/depot", headers=driver.headers)

    assert response.json()["id"] == str(depot.id)


async def test_get_own_depot_is_not_found_without_one(client):
    user = await create_signed_in_user()

    response = await client.get("/profile/depot", headers=user.headers)

    assert response.status_code == 404


async def test_joined_depot_reaches_synced_profile(client, driver):
    other_depot = await create_depot()

    await join_depot(client, driver, other_depot.id)

    profiles = await pull_records(client, driver, "profile")
    assert profiles[str(driver.id)]["depot_id"] == str(other_depot.id)


async def test_join_unknown_depot_is_not_found(client, driver):
    response = await join_depot(client, driver, uuid4())

    assert response.status_code == 404


async def test_changing_depot_ends_admin_role(client, admin):
    response = await join_depot(client, admin, (await create_depot()).id)

    assert response.json()["role"] == "driver"
    assert await get_token_status(client, admin.token) == 401


async def test_choosing_same_depot_keeps_admin_role(client, depot, admin):
    response = await join_depot(client, admin, depot.id)

    assert response.json()["role"] == "admin"


async def test_removed_member_cannot_rejoin(client, depot):
    user = await create_signed_in_user()
    await insert_rows(DepotRemoval(depot_id=depot.id, user_id=user.id, user_name="Test Driver"))

    response = await join_depot(client, user, depot.id)

    assert (response.status_code, response.json()["code"]) == (403, "removed_from_depot")


async def test_changing_depot_cancels_open_offer(client):
    scenario = await create_scenario()
    async with begin_privileged_transaction() as session:
        rows = await insert_sample_rows(session, scenario, shifts.ROW_ACCESS + swaps.ROW_ACCESS)

    await join_depot(client, scenario.owner, (await create_depot()).id)

    async with begin_privileged_transaction() as session:
        assert (await session.get_one(Swap, rows["swaps-open"]["id"])).status == "cancelled"
