"""The one-time codes that the worker generates and emails."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.models import SignInCode, User
from dutyline.config import get_settings
from dutyline.database import begin_transaction, get_unpooled_engine
from dutyline.jobs.service import JobType
from dutyline.mail import send_email

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5

CODE_EMAIL_BODY = """\
Your Dutyline sign-in code is {code}

It works once, for 10 minutes. Nobody from your depot or from Dutyline will ask you for it.

If you didn't ask for a code, you can ignore this email.
"""
MISMATCH_EMAIL_BODY = """\
Someone asked to sign in to Dutyline with this email address, but the employee ID they typed
isn't the one on your account, so no code was sent.

If that was you, go back and use this employee ID: {employee_id}

If it wasn't, you can ignore this email.
"""


def hash_code(email: str, employee_id: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(
        key, f"sign-in-code:{email}:{employee_id}:{code}".encode(), "sha256"
    ).hexdigest()


async def create_code(email: str, employee_id: str) -> str:
    """Commit a new code, so that it works even if the job fails after the email has left."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with begin_transaction(get_unpooled_engine()) as session:
        code_hash = hash_code(email, employee_id, code)
        session.add(
            SignInCode(email=email, code_hash=code_hash, expires_at=func.now() + CODE_LIFETIME)
        )
    return code


async def send_code(session: AsyncSession, email: str, employee_id: str) -> None:
    account_employee_id = await session.scalar(select(User.employee_id).where(User.email == email))
    if account_employee_id not in (None, employee_id):
        body = MISMATCH_EMAIL_BODY.format(employee_id=account_employee_id)
        await send_email(to=email, subject="Check your employee ID for Dutyline", body=body)
        return
    body = CODE_EMAIL_BODY.format(code=await create_code(email, employee_id))
    await send_email(to=email, subject="Your Dutyline sign-in code", body=body)


SEND_CODE_JOB = JobType("send_sign_in_code", send_code, max_attempts=5)


async def redeem_code(session: AsyncSession, email: str, employee_id: str, code: str) -> bool:
    """Count an attempt against every live code of `email`, and delete them all if one matches.

    An earlier code stays valid after a resend, because emails can arrive late or out of order.
    """
    live_hashes = await session.scalars(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > func.now(),
            SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    code_hash = hash_code(email, employee_id, code)
    if not any(hmac.compare_digest(code_hash, live_hash) for live_hash in live_hashes):
        return False
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    return True


async def purge_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
