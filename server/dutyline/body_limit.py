"""Limits a request body while it streams in.

This replaces FastAPI's `max_body_size`, whose plain-text refusal does not name the limit.
"""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_MAX_MEGABYTES = 5
MULTIPART_OVERHEAD_BYTES = 16 * 1024
SCOPE_KEY = "dutyline.body_limit"


@dataclass
class BodyLimit:
    """One request's limit. An upload route raises it before the body is read."""

    max_bytes: int = DEFAULT_MAX_MEGABYTES * MEGABYTE
    refusal_message: str = f"A request can be up to {DEFAULT_MAX_MEGABYTES} MB."

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            # FastAPI turns any other exception that is raised while it reads a body into a 400.
            raise HTTPException(413, self.refusal_message)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        limit = scope[SCOPE_KEY] = BodyLimit()
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_size += len(message.get("body", b""))
            limit.check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)


def create_upload_route_class(max_megabytes: int, refusal_message: str) -> type[APIRoute]:
    """Return a route class that accepts multipart bodies with `max_megabytes` of files."""

    class UploadRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
            handle = super().get_route_handler()

            async def handle_upload(request: Request) -> Response:
                limit: BodyLimit = request.scope[SCOPE_KEY]
                limit.max_bytes = max_megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES
                limit.refusal_message = refusal_message
                return await handle(request)

            return handle_upload

    return UploadRoute
