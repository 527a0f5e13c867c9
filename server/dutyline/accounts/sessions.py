"""The server-side sessions that tokens name."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User, UserSession
from dutyline.accounts.schemas import Installation, SessionResponse
from dutyline.accounts.tokens import TOKEN_LIFETIME, TokenClaims, encode_token
from dutyline.errors import ApiError

MAX_SESSIONS_PER_USER = 20


async def start_session(session: AsyncSession, user: User) -> str:
    """Return a new session's token. Past the limit, the least recently used session is revoked."""
    surplus_ids = (
        select(UserSession.id)
        .where(UserSession.user_id == user.id)
        .order_by(UserSession.renewed_at.desc())
        .offset(MAX_SESSIONS_PER_USER - 1)
    )
    await session.execute(delete(UserSession).where(UserSession.id.in_(surplus_ids)))
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    return encode_token(TokenClaims(user.id, user_session.id, user.role))


async def renew_session(context: RequestContext) -> str:
    await context.session.execute(
        update(UserSession)
        .where(UserSession.id == context.session_id)
        .values(renewed_at=func.now())
    )
    return encode_token(TokenClaims(context.user_id, context.session_id, context.role))


async def record_installation(context: RequestContext, installation: Installation) -> None:
    await context.session.execute(
        update(UserSession)
        .where(UserSession.id == context.session_id)
        .values(**installation.model_dump())
    )


async def list_user_sessions(context: RequestContext) -> list[SessionResponse]:
    is_current = (UserSession.id == context.session_id).label("is_current")
    rows = await context.session.execute(
        select(*UserSession.__table__.columns, is_current)
        .where(UserSession.user_id == context.user_id)
        .order_by(is_current.desc(), UserSession.renewed_at.desc())
    )
    return [SessionResponse.model_validate(row) for row in rows]


async def revoke_session(context: RequestContext, session_id: UUID) -> None:
    revoked_id = await context.session.scalar(
        delete(UserSession)
        .where(UserSession.id == session_id, UserSession.user_id == context.user_id)
        .returning(UserSession.id)
    )
    if revoked_id is None:
        raise ApiError(404, "not_found", "That device is already signed out.")


async def revoke_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))


async def purge_expired_sessions(session: AsyncSession) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.renewed_at < func.now() - TOKEN_LIFETIME)
    )
