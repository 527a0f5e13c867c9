"""Emails a decision, because a closed app may not hear of it before sign-on."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.models import User
from dutyline.jobs.service import JobType
from dutyline.mail import send_email


async def send_swap_email(session: AsyncSession, user_id: str, subject: str, body: str) -> None:
    if user := await session.get(User, UUID(user_id)):
        await send_email(
            to=user.email, subject=subject, body=f"{body}\n\nOpen Swaps in Dutyline for details.\n"
        )


SEND_SWAP_EMAIL = JobType("send_swap_email", send_swap_email, timeout_seconds=60, max_attempts=60)
