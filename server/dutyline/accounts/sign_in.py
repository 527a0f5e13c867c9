"""Email sign-in. It runs on the privileged connection, because no user is known yet."""

from uuid import UUID, uuid4

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.codes import SEND_CODE_JOB, redeem_code
from dutyline.accounts.models import AccountTombstone, User
from dutyline.accounts.rate_limits import enforce_rate_limit
from dutyline.accounts.schemas import CodeRequest, VerifyRequest, VerifyResponse
from dutyline.accounts.sessions import start_session
from dutyline.jobs.service import enqueue_job

# A whole depot may sign in from one Wi-Fi address.
CLIENT_ADDRESS_LIMIT = RateLimitItemPerHour(1000)
HOURLY_CODE_LIMIT = RateLimitItemPerHour(10)
DAILY_CODE_LIMIT = RateLimitItemPerDay(20)


async def limit_client_address(action: str, client_address: str) -> None:
    await enforce_rate_limit(
        CLIENT_ADDRESS_LIMIT,
        f"{action}:{client_address}",
        "Too many sign-ins from this network. Try again in an hour, or switch to mobile data.",
    )


async def request_code(session: AsyncSession, request: CodeRequest, client_address: str) -> None:
    """Queue the email. Only the worker reads the account, so the response reveals nothing."""
    await limit_client_address("request-code", client_address)
    await enforce_rate_limit(
        HOURLY_CODE_LIMIT,
        f"code:{request.email}",
        "That’s too many codes for now. Use the last one we sent, or try again in an hour.",
    )
    # Keyed by employee ID too, so that knowing an email is not enough to block it for a day.
    await enforce_rate_limit(
        DAILY_CODE_LIMIT,
        f"code:{request.email}:{request.employee_id}",
        "That’s too many codes for one day. Use the last one we sent, or try again tomorrow.",
    )
    await enqueue_job(session, SEND_CODE_JOB, email=request.email, employee_id=request.employee_id)


async def is_user_deleted(session: AsyncSession, user_id: UUID | None) -> bool:
    return user_id is not None and await session.get(AccountTombstone, user_id) is not None


async def is_user_id_taken(session: AsyncSession, user_id: UUID) -> bool:
    user = await session.get(User, user_id)
    return user is not None or await is_user_deleted(session, user_id)


async def create_user(session: AsyncSession, request: VerifyRequest) -> User:
    user_id = request.previous_user_id
    if user_id is None or await is_user_id_taken(session, user_id):
        user_id = uuid4()
    user = User(id=user_id, email=request.email, employee_id=request.employee_id, role="driver")
    session.add(user)
    await session.flush()
    return user


async def verify_code(
    session: AsyncSession, request: VerifyRequest, client_address: str
) -> VerifyResponse | None:
    """Start a session, creating the account if the email is new. Return None for a refused code."""
    await limit_client_address("verify", client_address)
    if not await redeem_code(session, request.email, request.employee_id, request.code):
        return None
    user = await session.scalar(select(User).where(User.email == request.email))
    if user is None:
        user = await create_user(session, request)
    elif user.employee_id != request.employee_id:
        return None
    return VerifyResponse(
        token=await start_session(session, user),
        user_id=user.id,
        is_previous_user_deleted=await is_user_deleted(session, request.previous_user_id),
    )
