"""The open sockets of one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Collection, Iterable
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from dutyline.chat.connection import CLOSE_UNAUTHENTICATED, Connection
from dutyline.chat.heartbeats import SessionKey, find_valid_sessions, load_heartbeats
from dutyline.notifications.event_bus import Envelope, EventBus

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 20
# Requests are served between batches, instead of waiting for every socket's heartbeat.
HEARTBEAT_BATCH_SIZE = 200
REVOCATION_CHECK_INTERVAL_SECONDS = 3


def get_session_key(connection: Connection) -> SessionKey:
    return connection.claims.session_id, connection.claims.role


def get_session_ids(connections: Iterable[Connection]) -> set[UUID]:
    return {connection.claims.session_id for connection in connections}


async def close_revoked_connections(connections: Collection[Connection]) -> None:
    if not connections:
        return
    valid_sessions = await find_valid_sessions(get_session_ids(connections))
    for connection in connections:
        if get_session_key(connection) not in valid_sessions:
            connection.close(CLOSE_UNAUTHENTICATED)


async def send_heartbeats(connections: Collection[Connection]) -> None:
    if not connections:
        return
    heartbeats = await load_heartbeats(get_session_ids(connections))
    for connection in connections:
        if heartbeat := heartbeats.get(get_session_key(connection)):
            connection.send(heartbeat.model_dump_json())
        else:
            connection.close(CLOSE_UNAUTHENTICATED)


async def repeat_step(step: Callable[[], Awaitable[None]]) -> None:
    """Run `step` until cancelled. After a failure, the next heartbeat reports what was missed."""
    while True:
        try:
            await step()
        except Exception:
            logger.exception("Socket hub step %s failed", step.__name__)


class SocketHub:
    def __init__(self) -> None:
        self.connections_by_user: dict[UUID, set[Connection]] = {}
        self.envelopes: asyncio.Queue[Envelope] = asyncio.Queue()
        self.heartbeat_request = asyncio.Event()

    def add_connection(self, connection: Connection) -> None:
        self.connections_by_user.setdefault(connection.claims.user_id, set()).add(connection)

    def remove_connection(self, connection: Connection) -> None:
        connections = self.connections_by_user[connection.claims.user_id]
        connections.remove(connection)
        if not connections:
            del self.connections_by_user[connection.claims.user_id]

    def list_connections(self, user_ids: Iterable[UUID]) -> list[Connection]:
        return [
            connection
            for user_id in user_ids
            for connection in self.connections_by_user.get(user_id, ())
        ]

    async def deliver_envelopes(self) -> None:
        """Deliver the queued events in order, after one query that checks their recipients."""
        envelopes = [await self.envelopes.get()]
        while not self.envelopes.empty():
            envelopes.append(self.envelopes.get_nowait())
        user_ids = {user_id for envelope in envelopes for user_id in envelope.user_ids}
        await close_revoked_connections(self.list_connections(user_ids))
        for envelope in envelopes:
            for connection in self.list_connections(envelope.user_ids):
                connection.send(envelope.event)

    async def send_next_heartbeats(self) -> None:
        with suppress(TimeoutError):
            await asyncio.wait_for(self.heartbeat_request.wait(), HEARTBEAT_INTERVAL_SECONDS)
        self.heartbeat_request.clear()
        connections = self.list_connections(self.connections_by_user)
        for start in range(0, len(connections), HEARTBEAT_BATCH_SIZE):
            await send_heartbeats(connections[start : start + HEARTBEAT_BATCH_SIZE])

    async def check_revocations(self) -> None:
        await asyncio.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
        await close_revoked_connections(self.list_connections(self.connections_by_user))

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        # Events published while Redis was unreachable are lost, so a new subscription sends
        # heartbeats at once.
        bus = EventBus(self.envelopes.put_nowait, on_subscribe=self.heartbeat_request.set)
        steps = [self.deliver_envelopes, self.send_next_heartbeats, self.check_revocations]
        tasks = [asyncio.create_task(repeat_step(step)) for step in steps]
        try:
            async with bus.run():
                yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
