"""The server's copy of the PIN, which authorises changing it and deleting the account."""

import asyncio
from datetime import timedelta

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import UserPin, UserSession
from dutyline.accounts.sessions import revoke_session
from dutyline.accounts.tokens import UnauthenticatedError
from dutyline.errors import ApiError

MAX_PIN_ATTEMPTS = 5
FRESH_SESSION_AGE = timedelta(minutes=15)

# 19 MiB a hash, so that a depot signing in at once does not exhaust the process's memory.
pin_hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])


class CodeRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "code_required", "Sign in with a new email code to set your PIN.")


async def find_pin_refusal(context: RequestContext, pin: str) -> ApiError | None:
    """Return the refusal of a wrong `pin`. Raising it would roll back the failure count."""
    user_pin = await context.session.get(UserPin, context.user_id, with_for_update=True)
    if user_pin is None:
        return CodeRequiredError()
    # Requests that waited for the row lock must not add guesses after the last one.
    if await context.session.get(UserSession, context.session_id) is None:
        return UnauthenticatedError()
    if await asyncio.to_thread(pin_hasher.verify, pin, user_pin.pin_hash):
        user_pin.failure_count = 0
        return None

    user_pin.failure_count += 1
    remaining_count = MAX_PIN_ATTEMPTS - user_pin.failure_count
    if remaining_count <= 0:
        await revoke_session(context, context.session_id)
        return UnauthenticatedError()
    tries = "1 try" if remaining_count == 1 else f"{remaining_count} tries"
    return ApiError(403, "wrong_pin", f"Wrong PIN. {tries} left.")


async def require_fresh_session(context: RequestContext) -> None:
    is_fresh = await context.session.scalar(
        select(UserSession.created_at > func.now() - FRESH_SESSION_AGE).where(
            UserSession.id == context.session_id
        )
    )
    if not is_fresh:
        raise CodeRequiredError


async def save_pin(context: RequestContext, pin: str) -> None:
    values = {"pin_hash": await asyncio.to_thread(pin_hasher.hash, pin), "failure_count": 0}
    await context.session.execute(
        insert(UserPin)
        .values(user_id=context.user_id, **values)
        .on_conflict_do_update(index_elements=[UserPin.user_id], set_=values)
    )
