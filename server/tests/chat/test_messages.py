import asyncio
from uuid import uuid4

import pytest

from dutyline.chat import queries
from tests.chat.actions import (
    build_message,
    delete_user,
    get_history,
    get_json,
    move_user,
    post_message,
    send_messages,
    send_receipt,
)
from tests.factories import create_depot, create_signed_in_user
from tests.photos.builders import upload_photo


def list_fields(page, *names):
    return [tuple(item[name] for name in names) for item in page["items"]]


async def test_both_sides_share_one_sequence(client, driver, admin):
    await send_messages(client, driver, driver, "Which bay?")
    await send_messages(client, admin, driver, "Bay 4")

    page = await get_history(client, driver, driver)

    assert list_fields(page, "sequence", "sender_role", "body") == [
        (2, "admin", "Bay 4"),
        (1, "driver", "Which bay?"),
    ]


async def test_simultaneous_messages_get_consecutive_sequence_numbers(client, driver, admin):
    responses = await asyncio.gather(
        *(post_message(client, sender, build_message(driver)) for sender in [driver, admin] * 10)
    )

    assert sorted(response.json()["sequence"] for response in responses) == list(range(1, 21))


async def test_simultaneous_resends_store_one_message(client, driver):
    message = build_message(driver)

    responses = await asyncio.gather(*(post_message(client, driver, message) for _ in range(5)))

    assert [response.json()["sequence"] for response in responses] == [1, 1, 1, 1, 1]


async def test_resend_notifies_once(client, driver, admin):
    message = build_message(driver, "Which bay?")

    await post_message(client, driver, message)
    await post_message(client, driver, message)

    notifications = await get_json(client, admin, "/notifications")
    assert list_fields(notifications, "title", "body") == [("Test Driver", "Which bay?")]


async def test_id_of_another_users_message_is_refused(client, depot, driver):
    other_driver = await create_signed_in_user(depot)
    message = build_message(driver)
    await post_message(client, driver, message)

    response = await post_message(
        client, other_driver, build_message(other_driver, id=message["id"])
    )

    assert (response.status_code, response.json()["code"]) == (409, "message_id_taken")


@pytest.mark.parametrize(("body", "expected_status"), [("a" * 4000, 200), ("a" * 4001, 422)])
async def test_body_is_limited_to_4000_characters(client, driver, body, expected_status):
    response = await post_message(client, driver, build_message(driver, body))

    assert response.status_code == expected_status


async def test_blank_message_is_refused(client, driver):
    response = await post_message(client, driver, build_message(driver, "  "))

    assert response.json()["message"] == "Type a message or add a photo."


async def test_message_with_a_photo_that_was_not_uploaded_is_refused(client, driver):
    response = await post_message(client, driver, build_message(driver, photo_id=str(uuid4())))

    assert response.json()["code"] == "photo_missing"


async def test_driver_can_download_the_photo_that_an_admin_sent(client, driver, admin):
    photo_id = await upload_photo(client, admin)

    await post_message(client, admin, build_message(driver, "", photo_id=photo_id))

    response = await client.get(f"/photos/{photo_id}", headers=driver.headers)
    assert response.status_code == 200


async def test_driver_cannot_write_to_another_drivers_thread(client, depot, driver):
    other_driver = await create_signed_in_user(depot)

    response = await post_message(client, other_driver, build_message(driver))

    assert response.status_code == 404


@pytest.mark.parametrize("is_admin", [False, True])
async def test_history_is_hidden_from_other_drivers_and_depots(client, depot, driver, is_admin):
    await send_messages(client, driver, driver, "Private")
    reader = await (
        create_signed_in_user(await create_depot(), role="admin")
        if is_admin
        else create_signed_in_user(depot)
    )

    response = await client.get(f"/chat/threads/{driver.id}/messages", headers=reader.headers)

    assert response.status_code == 404


async def test_history_of_an_unknown_driver_is_not_found(client, admin):
    response = await client.get(f"/chat/threads/{uuid4()}/messages", headers=admin.headers)

    assert response.status_code == 404


async def test_history_is_paged_downwards(client, driver, monkeypatch):
    monkeypatch.setattr(queries, "MESSAGE_PAGE_SIZE", 2)
    await send_messages(client, driver, driver, "1", "2", "3")

    first_page = await get_history(client, driver, driver)
    last_page = await get_history(client, driver, driver, cursor=first_page["next_cursor"])

    assert list_fields(first_page, "body") == [("3",), ("2",)]
    assert (list_fields(last_page, "body"), last_page["next_cursor"]) == ([("1",)], None)


async def test_thread_stays_with_the_depot_that_the_driver_left(client, driver, admin):
    await send_messages(client, driver, driver, "Before the move")

    await move_user(driver, await create_depot())

    admin_page = await get_history(client, admin, driver)
    assert (list_fields(admin_page, "body"), admin_page["driver"]) == ([("Before the move",)], None)
    assert (await get_history(client, driver, driver))["items"] == []


async def test_message_written_at_a_previous_depot_is_refused(client, driver):
    await move_user(driver, await create_depot())

    response = await post_message(client, driver, build_message(driver))

    assert (response.status_code, response.json()["code"]) == (409, "depot_changed")


async def test_admin_cannot_write_to_a_driver_who_left(client, driver, admin):
    await move_user(driver, await create_depot())

    response = await post_message(client, admin, build_message(driver))

    assert (response.status_code, response.json()["code"]) == (404, "driver_not_found")


async def test_thread_continues_after_an_admin_account_is_deleted(client, driver, admin):
    await send_messages(client, admin, driver, "Bay 4")

    await delete_user(admin)
    await send_messages(client, driver, driver, "Thanks")

    assert list_fields(await get_history(client, driver, driver), "sequence", "sender_id") == [
        (2, str(driver.id)),
        (1, None),
    ]


async def test_read_receipt_sets_read_at_up_to_its_sequence(client, driver, admin):
    await send_messages(client, driver, driver, "1", "2")

    await send_receipt(admin, driver, "message.read", 1)

    page = await get_history(client, driver, driver)
    assert [item["read_at"] is not None for item in page["items"]] == [False, True]


async def test_older_receipt_does_not_lower_the_read_sequence(client, driver, admin):
    await send_messages(client, driver, driver, "1", "2")
    await send_receipt(admin, driver, "message.read", 2)

    await send_receipt(admin, driver, "message.read", 1)

    assert (await get_history(client, driver, driver))["thread"]["admin_read_sequence"] == 2


async def test_receipt_cannot_cover_future_messages(client, driver, admin):
    await send_messages(client, driver, driver, "1")

    await send_receipt(admin, driver, "message.delivered", 99)

    assert (await get_history(client, driver, driver))["thread"]["admin_delivered_sequence"] == 1


async def test_reading_a_thread_clears_it_for_the_other_admins(client, depot, driver, admin):
    second_admin = await create_signed_in_user(depot, role="admin")
    await send_messages(client, driver, driver, "Which bay?")

    await send_receipt(admin, driver, "message.read", 1)

    assert (await get_json(client, second_admin, "/notifications"))["items"] == []
