"""Enforces the upload limit while the body streams in, with a message that names the limit."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

MAX_UPLOAD_MEGABYTES = 20
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES


def limit_body_size(request: Request) -> Request:
    declared_size = int(request.headers.get("content-length", 0))
    received_size = 0

    async def receive_message() -> Message:
        nonlocal received_size
        if max(declared_size, received_size) > MAX_BODY_BYTES:
            raise HTTPException(413, f"Roster PDFs can be up to {MAX_UPLOAD_MEGABYTES} MB in all.")
        message = await request.receive()
        received_size += len(message.get("body", b""))
        return message

    return Request(request.scope, receive_message)


class UploadRoute(APIRoute):
    """Replaces `max_body_size`, whose plain-text refusal does not name the limit."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            return await handle_request(limit_body_size(request))

        return handle_limited_request
