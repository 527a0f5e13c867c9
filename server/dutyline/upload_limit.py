"""Enforces an upload limit while the body streams in, with a message that names the limit."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def limit_body_size(request: Request, max_body_bytes: int, refusal_message: str) -> Request:
    declared_size = int(request.headers.get("content-length", 0))
    received_size = 0

    async def receive_message() -> Message:
        nonlocal received_size
        if max(declared_size, received_size) > max_body_bytes:
            raise HTTPException(413, refusal_message)
        message = await request.receive()
        received_size += len(message.get("body", b""))
        return message

    return Request(request.scope, receive_message)


def create_upload_route_class(max_megabytes: int, refusal_message: str) -> type[APIRoute]:
    """Replace `max_body_size`, whose plain-text refusal does not name the limit."""
    max_body_bytes = max_megabytes * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES

    class UploadRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle = super().get_route_handler()

            async def handle_limited_request(request: Request) -> Response:
                return await handle(limit_body_size(request, max_body_bytes, refusal_message))

            return handle_limited_request

    return UploadRoute
