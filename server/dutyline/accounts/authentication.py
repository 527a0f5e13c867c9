"""Checks a token's session and confines the transaction to that user."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.models import AccountTombstone
from dutyline.accounts.tokens import UnauthenticatedError, decode_token
from dutyline.database import REQUEST_ROLE
from dutyline.errors import ApiError

# One round trip checks the session, reads the sync counter and switches to the request role.
AUTHENTICATE_QUERY = text(f"""
    SELECT users.depot_id, sync_counters.epoch, sync_counters.version,
           set_config('dutyline.user_id', users.id::text, true),
           set_config('dutyline.role', users.role, true),
           set_config('dutyline.depot_id', coalesce(users.depot_id::text, ''), true),
           set_config('role', '{REQUEST_ROLE}', true)
    FROM user_sessions
    JOIN users ON users.id = user_sessions.user_id
    JOIN sync_counters ON sync_counters.user_id = users.id
    WHERE user_sessions.id = :session_id AND users.id = :user_id AND users.role = :role
""")


@dataclass(frozen=True)
class RequestContext:
    """The signed-in user and the transaction in which row-level security applies to them."""

    session: AsyncSession
    user_id: UUID
    session_id: UUID
    role: str
    depot_id: UUID | None
    sync_epoch: UUID
    sync_version: int


async def authenticate_token(session: AsyncSession, token: str) -> RequestContext:
    claims = decode_token(token)
    if not claims.is_expired:
        result = await session.execute(
            AUTHENTICATE_QUERY,
            {"session_id": claims.session_id, "user_id": claims.user_id, "role": claims.role},
        )
        if row := result.first():
            return RequestContext(
                session=session,
                user_id=claims.user_id,
                session_id=claims.session_id,
                role=claims.role,
                depot_id=row.depot_id,
                sync_epoch=row.epoch,
                sync_version=row.version,
            )
    if await session.get(AccountTombstone, claims.user_id):
        raise ApiError(410, "account_deleted", "This account has been deleted.")
    raise UnauthenticatedError
