"""Requests and socket events that the chat tests share."""

import asyncio
import json
from uuid import uuid4

from sqlalchemy import delete, update

from dutyline.accounts.authentication import authenticate_token
from dutyline.accounts.models import User
from dutyline.chat.events import ReceiptRequest
from dutyline.chat.service import record_receipt
from tests.factories import begin_privileged_transaction

EVENT_TIMEOUT_SECONDS = 15


def build_message(driver, body="Hello", **overrides):
    return {
        "id": str(uuid4()),
        "depot_id": str(driver.depot_id),
        "thread_driver_id": str(driver.id),
        "body": body,
    } | overrides


def build_receipt(driver, event_type, sequence):
    return {
        "type": event_type,
        "depot_id": str(driver.depot_id),
        "driver_id": str(driver.id),
        "sequence": sequence,
    }


async def post_message(client, sender, message):
    return await client.post("/chat/messages", json=message, headers=sender.headers)


async def send_messages(client, sender, driver, *bodies):
    for body in bodies:
        response = await post_message(client, sender, build_message(driver, body))
        assert response.status_code == 200, response.text


async def send_receipt(user, driver, event_type, sequence):
    async with begin_privileged_transaction() as session:
        context = await authenticate_token(session, user.token)
        await record_receipt(context, ReceiptRequest(**build_receipt(driver, event_type, sequence)))


async def get_json(client, user, path, **params):
    response = await client.get(path, params=params, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def get_history(client, user, driver, **params):
    return await get_json(client, user, f"/chat/threads/{driver.id}/messages", **params)


async def move_user(user, depot):
    async with begin_privileged_transaction() as session:
        await session.execute(update(User).where(User.id == user.id).values(depot_id=depot.id))


async def delete_user(user):
    async with begin_privileged_transaction() as session:
        await session.execute(delete(User).where(User.id == user.id))


async def receive_event(socket, event_type):
    """Return the next event of `event_type`, skipping others."""
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event
