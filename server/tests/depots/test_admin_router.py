import asyncio
from uuid import uuid4

import pytest

from dutyline.accounts.models import User
from tests.accounts.steps import get_token_status
from tests.factories import (
    create_depot,
    create_signed_in_user,
    insert_rows,
    pull_records,
)
from tests.swaps.support import SwapClient

LOCATION = {"lat": -33.8688, "lng": 151.2093, "radius_m": 450}
ROUTES = [
    ("PUT", "/admin/depot/location"),
    ("GET", "/admin/members"),
    ("DELETE", f"/admin/members/{uuid4()}"),
    ("GET", "/admin/removals"),
    ("DELETE", f"/admin/removals/{uuid4()}"),
]


@pytest.fixture
async def other_admin():
    return await create_signed_in_user(await create_depot(), role="admin")


async def set_location(client, admin, **changes):
    return await client.put("/admin/depot/location", json=LOCATION | changes, headers=admin.headers)


async def get_page(client, admin, path, **params):
    response = await client.get(f"/admin/{path}", params=params, headers=admin.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def list_ids(client, admin, path, **params):
    return [item["id"] for item in (await get_page(client, admin, path, **params))["items"]]


async def remove_member(client, admin, member):
    return await client.delete(f"/admin/members/{member.id}", headers=admin.headers)


async def allow_rejoin(client, admin, member):
    return await client.delete(f"/admin/removals/{member.id}", headers=admin.headers)


async def rejoin_depot(client, user):
    body = {"depot_id": str(user.depot_id)}
    return await client.put("/profile/depot", json=body, headers=user.headers)


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_route_requires_sign_in(client, method, path):
    assert (await client.request(method, path)).status_code == 401


@pytest.mark.parametrize(("method", "path"), ROUTES)
async def test_route_refuses_driver(client, driver, method, path):
    response = await client.request(method, path, headers=driver.headers)

    assert response.status_code == 403


async def test_members_see_the_new_location(client, admin, driver):
    await set_location(client, admin)

    depot = (await client.get("/profile/depot", headers=driver.headers)).json()
    assert (depot["lat"], depot["lng"], depot["radius_m"]) == (-33.8688, 151.2093, 450)


async def test_location_leaves_other_depots_unchanged(client, admin, other_admin):
    await set_location(client, admin)

    depot = (await client.get("/profile/depot", headers=other_admin.headers)).json()
    assert depot["lat"] is None


@pytest.mark.parametrize(
    "changes",
    [{"lat": 33.8688}, {"lng": 174.7633}, {"lat": None}, {"radius_m": 49}, {"radius_m": 5001}],
)
async def test_location_out_of_range_is_refused(client, admin, changes):
    assert (await set_location(client, admin, **changes)).status_code == 422


async def test_member_has_contact_details_only(client, depot, admin):
    member = await create_signed_in_user(
        depot, employee_id="D7001", phone="0491 570 006", emergency_contact="Partner 0491 570 156"
    )

    page = await get_page(client, admin, "members", search="d7001")

    assert page["items"] == [
        {
            "id": str(member.id),
            "name": "Test Driver",
            "employee_id": "D7001",
            "phone": "0491 570 006",
            "emergency_contact": "Partner 0491 570 156",
            "role": "driver",
            "is_driver": True,
        }
    ]


async def test_members_of_another_depot_are_not_listed(client, driver, other_admin):
    assert await list_ids(client, other_admin, "members") == [str(other_admin.id)]


async def test_member_search_matches_words_in_any_order(client, depot, admin, driver):
    member = await create_signed_in_user(depot, name="Sample Relief Driver")

    assert await list_ids(client, admin, "members", search="driver SAMP") == [str(member.id)]


async def test_member_search_treats_wildcard_as_text(client, admin):
    assert await list_ids(client, admin, "members", search="%") == []


async def test_members_are_ordered_by_name_or_else_employee_id(client, depot):
    admin = await create_signed_in_user(depot, role="admin", name="Charlie Test")
    unnamed = await create_signed_in_user(depot, name=None, employee_id="B100")
    first = await create_signed_in_user(depot, name="alpha test")

    member_ids = await list_ids(client, admin, "members")

    assert member_ids == [str(first.id), str(unnamed.id), str(admin.id)]


async def test_pages_list_each_member_once_when_names_are_equal(client, depot, admin):
    fields = {"name": "A. Driver", "employee_id": "D1000", "depot_id": depot.id}
    await insert_rows(*(User(email=f"{uuid4().hex}@example.com", **fields) for _ in range(40)))

    first_page = await get_page(client, admin, "members")
    last_page = await get_page(client, admin, "members", cursor=first_page["next_cursor"])

    member_ids = [member["id"] for member in first_page["items"] + last_page["items"]]
    assert (len(member_ids), len(set(member_ids)), last_page["next_cursor"]) == (41, 41, None)


async def test_malformed_member_cursor_is_refused(client, admin):
    response = await client.get("/admin/members", params={"cursor": "a.b"}, headers=admin.headers)

    assert response.status_code == 422


async def test_removed_member_pulls_a_profile_without_a_depot(client, admin, driver):
    await remove_member(client, admin, driver)

    profiles = await pull_records(client, driver, "profile")
    assert profiles[str(driver.id)]["depot_id"] is None


async def test_removed_member_moves_to_the_removed_list(client, admin, driver):
    await remove_member(client, admin, driver)

    assert await list_ids(client, admin, "members") == [str(admin.id)]
    assert await list_ids(client, admin, "removals") == [str(driver.id)]


async def test_removed_member_cannot_rejoin(client, admin, driver):
    await remove_member(client, admin, driver)

    assert (await rejoin_depot(client, driver)).json()["code"] == "removed_from_depot"


async def test_allowed_member_can_rejoin(client, admin, driver):
    await remove_member(client, admin, driver)

    await allow_rejoin(client, admin, driver)

    assert (await rejoin_depot(client, driver)).status_code == 200


async def test_removed_admin_is_signed_out(client, depot, admin):
    second_admin = await create_signed_in_user(depot, role="admin")

    await remove_member(client, admin, second_admin)

    assert await get_token_status(client, second_admin.token) == 401


async def test_removal_cancels_the_swap_of_the_member(client, depot, admin, driver):
    offer = await SwapClient(client, driver).offer_shift()
    taker = SwapClient(client, await create_signed_in_user(depot))
    swap = await taker.change_swap(offer, "accept")

    await remove_member(client, admin, driver)

    swap = await taker.get_swap(swap)
    assert (swap["status"], swap["close_cause"]) == ("cancelled", "left_depot")


async def test_removal_and_approval_at_once_do_not_deadlock(client, depot, admin, driver):
    offer = await SwapClient(client, driver).offer_shift()
    taker = SwapClient(client, await create_signed_in_user(depot))
    swap = await taker.change_swap(offer, "accept")

    removal, approval = await asyncio.gather(
        remove_member(client, admin, driver), SwapClient(client, admin).post(swap, "approve")
    )

    assert (removal.status_code, approval.status_code) in [(204, 200), (204, 409)]


async def test_admins_removing_each_other_leave_one_admin(client, depot, admin, driver):
    second_admin = await create_signed_in_user(depot, role="admin")

    await asyncio.gather(
        remove_member(client, admin, second_admin), remove_member(client, second_admin, admin)
    )

    details = (await client.get("/profile/depot", headers=driver.headers)).json()
    assert (details["member_count"], details["has_admin"]) == (2, True)


async def test_admin_cannot_remove_themselves(client, admin):
    response = await remove_member(client, admin, admin)

    assert (response.status_code, response.json()["code"]) == (409, "cannot_remove_self")


async def test_member_of_another_depot_cannot_be_removed(client, driver, other_admin):
    assert (await remove_member(client, other_admin, driver)).status_code == 404


async def test_removals_of_another_depot_are_not_listed(client, admin, driver, other_admin):
    await remove_member(client, admin, driver)

    assert await list_ids(client, other_admin, "removals") == []


async def test_removal_by_another_depot_cannot_be_deleted(client, admin, driver, other_admin):
    await remove_member(client, admin, driver)

    assert (await allow_rejoin(client, other_admin, driver)).status_code == 404
