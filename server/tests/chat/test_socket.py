"""Runs the API under uvicorn on a loopback port, in the tests' event loop."""

import asyncio
import json
import logging
import socket
from contextlib import AsyncExitStack, suppress
from datetime import timedelta
from uuid import uuid4

import pytest
import uvicorn
from sqlalchemy import delete
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dutyline.accounts.models import UserSession
from dutyline.accounts.tokens import TokenClaims, encode_token
from dutyline.database import get_api_engine
from dutyline.main import create_app
from dutyline.notifications.event_bus import Envelope, create_redis_client, send_envelope
from tests.chat.actions import (
    EVENT_TIMEOUT_SECONDS,
    build_message,
    build_receipt,
    receive_event,
    send_messages,
)
from tests.factories import begin_privileged_transaction, create_signed_in_user


async def wait_until(predicate):
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110  Uvicorn has no start-up event.
            await asyncio.sleep(0.02)


@pytest.fixture(scope="module")
async def socket_url(client):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(create_app(), log_config=None))
        server_task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/ws"
        server.should_exit = True
        await server_task


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as stack:
        yield lambda token: stack.enter_async_context(
            connect(f"{socket_url}?token={token}", proxy=None)
        )


@pytest.fixture
def connect_user(open_socket):
    async def connect_and_await_heartbeat(user):
        user_socket = await open_socket(user.token)
        await receive_event(user_socket, "heartbeat")
        return user_socket

    return connect_and_await_heartbeat


async def send_event(user_socket, **event):
    await user_socket.send(json.dumps(event))


async def read_until_closed(user_socket):
    """Return the types of the remaining events and the close code."""
    event_types = []
    with suppress(ConnectionClosed):
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while True:
                event_types.append(json.loads(await user_socket.recv())["type"])
    return event_types, user_socket.close_code


async def revoke_session(user):
    async with begin_privileged_transaction() as session:
        await session.execute(delete(UserSession).where(UserSession.id == user.session_id))


async def test_send_is_acknowledged_with_its_sequence_number(connect_user, driver):
    driver_socket = await connect_user(driver)
    message = build_message(driver)

    await send_event(driver_socket, type="message.send", message=message)

    stored = (await receive_event(driver_socket, "message.sent"))["message"]
    assert (stored["id"], stored["sequence"]) == (message["id"], 1)


async def test_admin_receives_the_message_and_its_notification(connect_user, driver, admin):
    driver_socket, admin_socket = await connect_user(driver), await connect_user(admin)

    await send_event(driver_socket, type="message.send", message=build_message(driver, "Bay?"))

    assert (await receive_event(admin_socket, "message.new"))["message"]["body"] == "Bay?"
    notification = (await receive_event(admin_socket, "notification.new"))["notification"]
    assert notification["target_id"] == str(driver.id)


async def test_other_driver_does_not_receive_the_message(client, connect_user, depot, driver):
    other_driver = await create_signed_in_user(depot)
    other_socket = await connect_user(other_driver)

    await send_messages(client, driver, driver, "Private")
    await send_messages(client, other_driver, other_driver, "Own")

    assert (await receive_event(other_socket, "message.new"))["message"]["body"] == "Own"


@pytest.mark.parametrize(
    ("event_type", "field_name"),
    [("message.delivered", "admin_delivered_sequence"), ("message.read", "admin_read_sequence")],
)
async def test_receipt_reaches_the_sender(
    client, connect_user, driver, admin, event_type, field_name
):
    await send_messages(client, driver, driver, "Bay?")
    driver_socket, admin_socket = await connect_user(driver), await connect_user(admin)

    await send_event(admin_socket, **build_receipt(driver, event_type, 1))

    assert (await receive_event(driver_socket, event_type))["thread"][field_name] == 1


async def test_heartbeat_carries_the_latest_sequence_number(client, open_socket, driver, admin):
    await send_messages(client, admin, driver, "One", "Two")

    heartbeat = await receive_event(await open_socket(driver.token), "heartbeat")

    assert heartbeat["thread"]["last_sequence"] == 2


async def test_admin_heartbeat_changes_with_a_new_message(client, open_socket, driver, admin):
    await send_messages(client, driver, driver, "One")
    before = await receive_event(await open_socket(admin.token), "heartbeat")

    await send_messages(client, driver, driver, "Two")

    after = await receive_event(await open_socket(admin.token), "heartbeat")
    assert after["inbox_version"] != before["inbox_version"]


async def test_invalid_message_is_refused_by_its_id(connect_user, driver):
    driver_socket = await connect_user(driver)
    message = build_message(driver, "a" * 4001)

    await send_event(driver_socket, type="message.send", message=message)

    refusal = await receive_event(driver_socket, "error")
    assert (refusal["message_id"], refusal["error"]["code"]) == (message["id"], "invalid_input")


@pytest.mark.parametrize("frame", ["not json", '{"type": "unknown"}', b"\xff"])
async def test_malformed_frame_is_refused(connect_user, driver, frame):
    driver_socket = await connect_user(driver)

    await driver_socket.send(frame)

    assert (await receive_event(driver_socket, "error"))["error"]["code"] == "invalid_input"


async def test_malformed_token_closes_the_socket(open_socket):
    assert await read_until_closed(await open_socket("invalid")) == ([], 4401)


async def test_expired_token_closes_the_socket(open_socket, driver):
    token = encode_token(TokenClaims(driver.id, driver.session_id, "driver"), timedelta(days=-1))

    assert await read_until_closed(await open_socket(token)) == ([], 4401)


async def test_unknown_session_closes_the_socket(open_socket, driver):
    token = encode_token(TokenClaims(driver.id, uuid4(), "driver"))

    assert await read_until_closed(await open_socket(token)) == ([], 4401)


async def test_revocation_closes_an_idle_socket(connect_user, driver):
    driver_socket = await connect_user(driver)

    await revoke_session(driver)

    _, close_code = await read_until_closed(driver_socket)
    assert close_code == 4401


async def test_revoked_socket_receives_no_further_message(client, connect_user, driver, admin):
    driver_socket = await connect_user(driver)

    await revoke_session(driver)
    await send_messages(client, admin, driver, "After sign-out")

    event_types, _ = await read_until_closed(driver_socket)
    assert "message.new" not in event_types


async def test_idle_sockets_hold_no_database_connection(connect_user, driver):
    for _ in range(40):
        await connect_user(driver)

    # A periodic check may be using one connection at this instant.
    assert get_api_engine().pool.checkedout() <= 1


async def test_event_from_another_process_arrives_through_redis(connect_user, driver):
    driver_socket = await connect_user(driver)
    envelope = Envelope(user_ids={driver.id}, event='{"type": "notification.seen"}')

    async with create_redis_client() as redis:
        await send_envelope(redis, envelope)

    assert await receive_event(driver_socket, "notification.seen") == {"type": "notification.seen"}


async def test_token_is_redacted_from_the_handshake_log(connect_user, driver, caplog):
    with caplog.at_level(logging.INFO, "uvicorn.error"):
        await connect_user(driver)

    assert '"WebSocket /ws?token=REDACTED"' in caplog.text
    assert driver.token not in caplog.text
