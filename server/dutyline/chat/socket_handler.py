"""Serves one socket. Each event has its own transaction, so an idle socket holds no connection."""

import logging

from fastapi import WebSocket, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from dutyline.accounts.authentication import authenticate_token
from dutyline.accounts.tokens import UnauthenticatedError, decode_token
from dutyline.chat import service
from dutyline.chat.connection import CLOSE_UNAUTHENTICATED, Connection
from dutyline.chat.events import (
    CLIENT_EVENT_ADAPTER,
    ErrorEvent,
    MessageEvent,
    ReceiptRequest,
    SendRequest,
)
from dutyline.chat.hub import SocketHub, send_heartbeats
from dutyline.chat.schemas import NewMessage
from dutyline.database import begin_transaction, get_api_engine
from dutyline.errors import ApiError, convert_validation_errors

logger = logging.getLogger(__name__)

UNAUTHENTICATED_STATUS_CODES = (401, 410)


async def apply_event(token: str, event: SendRequest | ReceiptRequest) -> MessageEvent | None:
    """Commit `event` and return the acknowledgement that it needs."""
    async with begin_transaction(get_api_engine()) as session:
        context = await authenticate_token(session, token)
        if isinstance(event, ReceiptRequest):
            await service.record_receipt(context, event)
            return None
        message = await service.send_message(context, NewMessage.model_validate(event.message))
        return MessageEvent(type="message.sent", message=message)


def send_refusal(connection: Connection, error: ApiError, message_id: str | None) -> None:
    if error.status_code in UNAUTHENTICATED_STATUS_CODES:
        connection.close(CLOSE_UNAUTHENTICATED)
        return
    connection.send(ErrorEvent(message_id=message_id, error=error.to_response()).model_dump_json())


async def handle_frame(connection: Connection, token: str, frame: str) -> None:
    message_id = None
    try:
        event = CLIENT_EVENT_ADAPTER.validate_json(frame)
        if isinstance(event, SendRequest):
            message_id = str(event.message.get("id"))
        if acknowledgement := await apply_event(token, event):
            connection.send(acknowledgement.model_dump_json())
    except ValidationError as error:
        send_refusal(connection, convert_validation_errors(error.errors()), message_id)
    except ApiError as error:
        send_refusal(connection, error, message_id)


async def serve_socket(hub: SocketHub, websocket: WebSocket, token: str) -> None:
    # A refused handshake has no close code, so the app could not tell it from a network failure.
    await websocket.accept()
    try:
        claims = decode_token(token)
    except UnauthenticatedError:
        claims = None
    if claims is None or claims.is_expired:
        await websocket.close(CLOSE_UNAUTHENTICATED)
        return

    connection = Connection(websocket, claims)
    # Registered before the first heartbeat is read, so that no event falls between the two.
    hub.add_connection(connection)
    try:
        await send_heartbeats([connection])
        while (received := await websocket.receive())["type"] == "websocket.receive":
            await handle_frame(connection, token, received.get("text") or "")
    except SQLAlchemyError as error:
        logger.error("Closing a socket after a database error: %s", error)
        connection.close(status.WS_1013_TRY_AGAIN_LATER)
    finally:
        hub.remove_connection(connection)
        if connection.writer_task:
            await connection.writer_task
