from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, WebSocket

from dutyline.chat import queries, service
from dutyline.chat.hub import SocketHub
from dutyline.chat.log_redaction import install_token_redaction
from dutyline.chat.schemas import (
    ChatMember,
    InboxEntry,
    MessagePage,
    MessageResponse,
    NewMessage,
    SequenceNumber,
    UnreadCounts,
)
from dutyline.chat.socket_handler import serve_socket
from dutyline.dependencies import AdminContext, UserContext
from dutyline.pagination import Page, PageCursor
from dutyline.schema_types import Text


@asynccontextmanager
async def run_socket_hub(app: FastAPI) -> AsyncIterator[dict[str, SocketHub]]:
    install_token_redaction()
    hub = SocketHub()
    async with hub.run():
        yield {"socket_hub": hub}


router = APIRouter(tags=["chat"], lifespan=run_socket_hub)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, token: str = "") -> None:
    await serve_socket(websocket.state.socket_hub, websocket, token)


@router.post("/chat/messages")
async def send_message(context: UserContext, message: NewMessage) -> MessageResponse:
    """Do what `message.send` does, for an app whose socket is closed."""
    return await service.send_message(context, message)


@router.get("/chat/threads")
async def list_inbox(context: AdminContext, cursor: PageCursor | None = None) -> Page[InboxEntry]:
    """List the depot's threads, most recent first."""
    return await queries.list_inbox(context, cursor)


@router.get("/chat/threads/{driver_id}/messages")
async def list_messages(
    context: UserContext, driver_id: UUID, cursor: SequenceNumber | None = None
) -> MessagePage:
    """List a thread's messages downwards from sequence number `cursor`, or from the latest."""
    return await queries.list_messages(context, driver_id, cursor)


@router.get("/chat/unread")
async def count_unread_messages(context: UserContext) -> UnreadCounts:
    return await queries.count_unread_messages(context)


@router.get("/chat/members")
async def search_chat_members(
    context: AdminContext, search: Annotated[Text, Query(max_length=100)] = ""
) -> list[ChatMember]:
    """List up to 30 of the depot's drivers whose name or employee ID contains `search`."""
    return await queries.search_members(context, search)
