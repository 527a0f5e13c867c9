"""The JWT that names a server-side session."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import jwt

from dutyline.config import get_settings
from dutyline.errors import ApiError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)
VERIFIED_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    role: str
    is_expired: bool = False


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthenticated", "Your sign-in has ended. Sign in again.")


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    issued_at = datetime.now(UTC)
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "role": claims.role,
        "iat": issued_at,
        "exp": issued_at + lifetime,
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def read_verified_payload(token: str) -> Mapping[str, Any]:
    """Only the signature check is cached. Expiry and the session are checked on every request."""
    try:
        return jwt.decode(token, get_signing_key(), [ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error


def decode_token(token: str) -> TokenClaims:
    """Verify the signature. The caller checks expiry, since a deleted account outranks it."""
    payload = read_verified_payload(token)
    is_expired = payload["exp"] <= datetime.now(UTC).timestamp()
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["role"], is_expired)
