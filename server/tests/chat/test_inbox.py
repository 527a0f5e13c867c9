import pytest

from tests.chat.actions import delete_user, get_json, send_messages, send_receipt
from tests.factories import create_depot, create_signed_in_user


async def list_inbox(client, admin):
    page = await get_json(client, admin, "/chat/threads")
    return [
        (item["driver"]["name"], item["last_message"]["body"], item["unread_count"])
        for item in page["items"]
    ]


async def search_names(client, admin, search):
    members = await get_json(client, admin, "/chat/members", search=search)
    return [member["name"] for member in members]


async def test_inbox_lists_the_most_recent_thread_first(client, depot, driver, admin):
    second_driver = await create_signed_in_user(depot, name="Second Driver")
    await send_messages(client, driver, driver, "One")
    await send_messages(client, second_driver, second_driver, "Two")
    await send_messages(client, driver, driver, "Three")

    assert await list_inbox(client, admin) == [
        ("Test Driver", "Three", 2),
        ("Second Driver", "Two", 1),
    ]


async def test_inbox_counts_neither_read_messages_nor_replies(client, driver, admin):
    await send_messages(client, driver, driver, "One", "Two")
    await send_receipt(admin, driver, "message.read", 1)
    await send_messages(client, admin, driver, "Reply")

    assert await list_inbox(client, admin) == [("Test Driver", "Reply", 1)]


async def test_inbox_omits_other_depots(client, driver):
    await send_messages(client, driver, driver, "One")
    other_admin = await create_signed_in_user(await create_depot(), role="admin")

    assert await list_inbox(client, other_admin) == []


async def test_inbox_omits_the_admins_own_thread(client, admin):
    await send_messages(client, admin, admin, "One")

    assert await list_inbox(client, admin) == []


async def test_thread_is_deleted_with_its_drivers_account(client, driver, admin):
    await send_messages(client, admin, driver, "One")

    await delete_user(driver)

    assert await list_inbox(client, admin) == []


@pytest.mark.parametrize("path", ["/chat/threads", "/chat/members"])
async def test_driver_cannot_use_admin_routes(client, driver, path):
    response = await client.get(path, headers=driver.headers)

    assert response.status_code == 403


async def test_unread_counts_cover_only_what_each_user_receives(client, depot, driver, admin):
    second_driver = await create_signed_in_user(depot)
    await send_messages(client, second_driver, second_driver, "One", "Two")
    await send_messages(client, admin, driver, "Reply")

    assert await get_json(client, driver, "/chat/unread") == {"chat": 1, "inbox": 0}
    assert await get_json(client, admin, "/chat/unread") == {"chat": 0, "inbox": 2}


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("", ["Night Driver", "Test Driver"]),
        (" night ", ["Night Driver"]),
        ("n77", ["Night Driver"]),
        ("%", []),
    ],
)
async def test_member_search_matches_name_or_employee_id(
    client, depot, driver, admin, search, expected_names
):
    await create_signed_in_user(depot, name="Night Driver", employee_id="N7700")

    assert await search_names(client, admin, search) == expected_names


async def test_member_search_omits_other_depots_and_non_drivers(client, depot, admin):
    await create_signed_in_user(await create_depot())
    await create_signed_in_user(depot, is_driver=False)

    assert await search_names(client, admin, "") == []
