"""Carries socket events between processes over one Redis channel.

Delivery is at most once. Every event describes rows that PostgreSQL already holds, so an app that
misses one fetches it after the next heartbeat.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from uuid import UUID, uuid4

from pydantic import BaseModel
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.config import get_settings
from dutyline.database import run_after_commit

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1
RESUBSCRIBE_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10


class Envelope(BaseModel):
    user_ids: set[UUID]
    # The event's JSON, which is sent to each socket unchanged.
    event: str
    # The publishing process, if it has already delivered the event to its own sockets.
    origin_id: UUID | None = None


def get_channel_name() -> str:
    return f"{get_settings().redis_namespace}:events"


def create_redis_client(retry_count: int = 0) -> Redis:
    client: Redis = Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retry_count),
    )
    return client


async def send_envelope(client: Redis, envelope: Envelope) -> None:
    try:
        await client.publish(get_channel_name(), envelope.model_dump_json())
    except (RedisError, OSError) as error:
        logger.warning("Event not published to Redis: %s", error)


class EventBus:
    """An API process's subscription and its pooled publishing connections."""

    current: "EventBus | None" = None

    def __init__(
        self, on_envelope: Callable[[Envelope], None], on_subscribe: Callable[[], None]
    ) -> None:
        self.id = uuid4()
        self.on_envelope = on_envelope
        self.on_subscribe = on_subscribe
        # One retry replaces a pooled connection that a Redis restart closed.
        self.publisher = create_redis_client(retry_count=1)

    async def publish(self, envelope: Envelope) -> None:
        """Deliver to this process directly, so that its sockets do not depend on Redis."""
        self.on_envelope(envelope)
        await send_envelope(self.publisher, envelope.model_copy(update={"origin_id": self.id}))

    async def receive_envelopes(self) -> None:
        async with create_redis_client() as client, client.pubsub() as subscription:
            await subscription.subscribe(get_channel_name())
            is_pong_pending = False
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None and is_pong_pending:
                    raise TimeoutError("Redis did not answer PING")
                is_pong_pending = message is None
                if message is None:
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    self.on_subscribe()
                elif message["type"] == "message":
                    envelope = Envelope.model_validate_json(message["data"])
                    if envelope.origin_id != self.id:
                        self.on_envelope(envelope)

    async def maintain_subscription(self) -> None:
        while True:
            try:
                await self.receive_envelopes()
            except (RedisError, OSError, ValueError) as error:
                logger.warning("Redis subscription lost: %s", error)
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        subscription_task = asyncio.create_task(self.maintain_subscription())
        EventBus.current = self
        try:
            yield
        finally:
            EventBus.current = None
            subscription_task.cancel()
            await asyncio.wait([subscription_task])
            await self.publisher.aclose()


async def publish_envelope(envelope: Envelope) -> None:
    if EventBus.current:
        await EventBus.current.publish(envelope)
        return
    # A job or CLI command has its own event loop, which cannot share a connection pool.
    async with create_redis_client() as client:
        await send_envelope(client, envelope)


def publish_after_commit(session: AsyncSession, user_ids: Iterable[UUID], event: BaseModel) -> None:
    """Send `event` to every open socket of `user_ids` once `session` has committed."""
    envelope = Envelope(user_ids=set(user_ids), event=event.model_dump_json())
    if envelope.user_ids:
        run_after_commit(session, partial(publish_envelope, envelope))
