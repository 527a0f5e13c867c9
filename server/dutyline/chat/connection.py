import asyncio
from collections import deque
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status

from dutyline.accounts.tokens import TokenClaims

CLOSE_UNAUTHENTICATED = 4401
MAX_QUEUED_FRAMES = 1000


class Connection:
    """One socket. Its frames are queued, so that a slow phone delays no other socket."""

    def __init__(self, websocket: WebSocket, claims: TokenClaims) -> None:
        self.websocket = websocket
        self.claims = claims
        self.frames: deque[str] = deque()
        self.close_code: int | None = None
        # Exists only while frames are queued, which keeps an idle socket small.
        self.writer_task: asyncio.Task[None] | None = None

    def send(self, frame: str) -> None:
        if self.close_code is not None:
            return
        if len(self.frames) >= MAX_QUEUED_FRAMES:
            self.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        self.frames.append(frame)
        self.start_writer()

    def close(self, code: int) -> None:
        if self.close_code is None:
            self.close_code = code
            self.frames.clear()
            self.start_writer()

    def start_writer(self) -> None:
        if self.writer_task is None:
            self.writer_task = asyncio.create_task(self.write_frames())

    async def write_frames(self) -> None:
        # Either error means that the peer has gone, which also ends the socket's receive loop.
        with suppress(WebSocketDisconnect, RuntimeError):
            while self.frames:
                await self.websocket.send_text(self.frames.popleft())
            if self.close_code is not None:
                await self.websocket.close(self.close_code)
        self.writer_task = None
