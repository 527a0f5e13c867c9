"""Rate limits, counted in Redis, or in this process while Redis is unreachable."""

import logging
from functools import cache
from hashlib import sha256

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from dutyline.config import get_settings
from dutyline.errors import ApiError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis_limiter() -> FixedWindowRateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        key_prefix=f"{settings.redis_namespace}:limits",
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


@cache
def get_memory_limiter() -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


async def enforce_rate_limit(limit: RateLimitItem, key: str, message: str) -> None:
    """Count one request for `key`, and raise 429 with `message` if that exceeds `limit`."""
    # Keys contain email and client addresses, which Redis has no need to hold.
    key_hash = sha256(key.encode()).hexdigest()
    try:
        is_allowed = await get_redis_limiter().hit(limit, key_hash)
    except StorageError:
        logger.warning("Redis is unreachable; counting rate limits in this process")
        is_allowed = await get_memory_limiter().hit(limit, key_hash)
    if not is_allowed:
        raise ApiError(429, "rate_limited", message)
