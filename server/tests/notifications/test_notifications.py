from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, update

from dutyline.accounts.authentication import authenticate_token
from dutyline.accounts.models import User
from dutyline.notifications.models import Notification
from dutyline.notifications.service import notify_depot_admins, notify_users
from dutyline.notifications.tasks import delete_expired_notifications
from tests.factories import begin_privileged_transaction, create_depot, create_signed_in_user


async def notify_driver(driver, title="Swap approved", body="Mon 25 Jan"):
    async with begin_privileged_transaction() as session:
        await notify_users(
            session, [driver.id], kind="swap", title=title, body=body, target_id=uuid4()
        )


async def report_fault(reporter, **options):
    async with begin_privileged_transaction() as session:
        await authenticate_token(session, reporter.token)
        await notify_depot_admins(
            session,
            reporter.depot_id,
            kind="fault",
            title="Fault on bus 2041",
            body="Tyres",
            target_id=uuid4(),
            **options,
        )


async def list_notifications(client, user):
    response = await client.get("/notifications", headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()["items"]


async def list_titles(client, user):
    return [item["title"] for item in await list_notifications(client, user)]


async def test_list_returns_newest_first(client, driver):
    await notify_driver(driver, "Swap accepted")
    await notify_driver(driver, "Swap approved")

    assert await list_titles(client, driver) == ["Swap approved", "Swap accepted"]


async def test_list_requires_sign_in(client):
    response = await client.get("/notifications")

    assert response.status_code == 401


async def test_long_body_is_truncated(client, driver):
    await notify_driver(driver, body="a" * 500)

    [notification] = await list_notifications(client, driver)

    assert notification["body"] == "a" * 179 + "…"


async def test_driver_request_notifies_every_admin_of_the_depot(client, depot, driver, admin):
    second_admin = await create_signed_in_user(depot, role="admin")

    await report_fault(driver)

    assert await list_titles(client, admin) == ["Fault on bus 2041"]
    assert await list_titles(client, second_admin) == ["Fault on bus 2041"]


async def test_admin_of_another_depot_is_not_notified(client, driver):
    other_admin = await create_signed_in_user(await create_depot(), role="admin")

    await report_fault(driver)

    assert await list_titles(client, other_admin) == []


async def test_excluded_admin_is_not_notified(client, admin):
    await report_fault(admin, excluded_user_id=admin.id)

    assert await list_titles(client, admin) == []


async def test_admin_notification_is_hidden_after_a_depot_change(client, driver, admin):
    await report_fault(driver)
    other_depot = await create_depot()

    async with begin_privileged_transaction() as session:
        await session.execute(
            update(User).where(User.id == admin.id).values(depot_id=other_depot.id)
        )
        await session.execute(update(User).where(User.id == admin.id).values(role="admin"))

    assert await list_titles(client, admin) == []


async def test_admin_notification_is_deleted_with_the_account_it_quotes(client, driver, admin):
    await report_fault(driver)

    async with begin_privileged_transaction() as session:
        await session.execute(delete(User).where(User.id == driver.id))

    assert await list_titles(client, admin) == []


async def test_seen_deletes_only_the_listed_notifications(client, driver):
    await notify_driver(driver, "Swap accepted")
    [seen] = await list_notifications(client, driver)
    await notify_driver(driver, "Swap approved")

    await client.post("/notifications/seen", json={"ids": [seen["id"]]}, headers=driver.headers)

    assert await list_titles(client, driver) == ["Swap approved"]


async def test_seen_ignores_the_notification_of_another_user(client, driver, admin):
    await notify_driver(driver)
    [notification] = await list_notifications(client, driver)

    response = await client.post(
        "/notifications/seen", json={"ids": [notification["id"]]}, headers=admin.headers
    )

    assert response.status_code == 204
    assert await list_titles(client, driver) == ["Swap approved"]


async def test_notifications_expire_after_30_days(client, driver):
    await notify_driver(driver, "Old")
    async with begin_privileged_transaction() as session:
        await session.execute(
            update(Notification)
            .where(Notification.user_id == driver.id)
            .values(created_at=Notification.created_at - timedelta(days=31))
        )
    await notify_driver(driver, "Recent")

    async with begin_privileged_transaction() as session:
        await delete_expired_notifications(session)

    assert await list_titles(client, driver) == ["Recent"]
