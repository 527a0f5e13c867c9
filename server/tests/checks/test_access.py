"""Nobody outside the driver and their depot's admins reaches a check, fault, incident or photo."""

from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import update

from dutyline.accounts.models import User, UserSession
from dutyline.accounts.tokens import TokenClaims, encode_token
from tests.checks.builders import create_check, create_incident, list_items
from tests.factories import (
    begin_privileged_transaction,
    create_depot,
    create_signed_in_user,
    insert_rows,
    pull_records,
)
from tests.photos.builders import upload_photo

LIST_PATHS = ["/admin/checks", "/admin/faults", "/admin/incidents"]


@pytest.fixture
async def paths(client, driver):
    """The path of each of the driver's records and photos."""
    check_photo_id = await upload_photo(client, driver)
    incident_photo_id = await upload_photo(client, driver)
    check = await create_check(client, driver, failed_items=["tyres"], photo_ids=[check_photo_id])
    incident = await create_incident(client, driver, photo_ids=[incident_photo_id])
    [fault_id] = await pull_records(client, driver, "fault")
    return {
        "check": f"/admin/checks/{check['id']}",
        "fault_checks": f"/admin/faults/{fault_id}/checks",
        "incident": f"/admin/incidents/{incident['id']}",
        "check_photo": f"/photos/{check_photo_id}",
        "incident_thumbnail": f"/photos/{incident_photo_id}?size=thumbnail",
    }


async def create_other_admin():
    return await create_signed_in_user(await create_depot(), role="admin")


async def create_former_admin(client, depot):
    """Return the user with the token that they held as another depot's admin."""
    user = await create_other_admin()
    response = await client.put(
        "/profile/depot", json={"depot_id": str(depot.id)}, headers=user.headers
    )
    assert response.is_success, response.text
    return user


@pytest.fixture(params=["driver", "signed_out", "other_admin", "former_admin", "old_admin_token"])
async def outsider_headers(request, client, depot):
    match request.param:
        case "driver":
            return (await create_signed_in_user(depot)).headers
        case "signed_out":
            return {}
        case "other_admin":
            return (await create_other_admin()).headers
        case "old_admin_token":
            return (await create_former_admin(client, depot)).headers
    return (await sign_in_as_driver(await create_former_admin(client, depot))).headers


async def sign_in_as_driver(user):
    user_session = UserSession(id=uuid4(), user_id=user.id)
    await insert_rows(user_session)
    return replace(user, token=encode_token(TokenClaims(user.id, user_session.id, "driver")))


async def get_statuses(client, paths, headers):
    return {(await client.get(path, headers=headers)).status_code for path in paths.values()}


async def test_depot_admin_reads_every_record_and_photo(client, paths, admin):
    assert await get_statuses(client, paths, admin.headers) == {200}


async def test_outsider_reads_no_record_or_photo(client, paths, outsider_headers):
    assert await get_statuses(client, paths, outsider_headers) <= {401, 403, 404}


@pytest.mark.usefixtures("paths")
async def test_outsider_lists_nothing(client, outsider_headers):
    responses = [await client.get(path, headers=outsider_headers) for path in LIST_PATHS]

    assert [response.json().get("items", []) for response in responses] == [[], [], []]


@pytest.mark.usefixtures("paths")
async def test_outsider_counts_nothing(client, outsider_headers):
    response = await client.get("/admin/check-days/2027-01-25", headers=outsider_headers)

    assert response.json().get("check_count", 0) == 0


@pytest.mark.usefixtures("paths")
async def test_outsider_cannot_update_a_fault(client, admin, outsider_headers):
    [group] = await list_items(client, admin, "/admin/faults")

    response = await client.put(
        f"/admin/faults/{group['id']}", json={"status": "resolved"}, headers=outsider_headers
    )

    assert response.status_code in (401, 403, 404)


async def test_admin_of_the_drivers_next_depot_reads_no_earlier_record(client, driver, paths):
    next_admin = await create_other_admin()
    async with begin_privileged_transaction() as session:
        await session.execute(
            update(User).filter_by(id=driver.id).values(depot_id=next_admin.depot_id)
        )

    assert await get_statuses(client, paths, next_admin.headers) == {404}
