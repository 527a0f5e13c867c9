"""Account deletion: the request ends all access, and a job then removes the data."""

import asyncio
import shutil
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import AccountTombstone, SignInCode, User
from dutyline.accounts.sessions import revoke_user_sessions
from dutyline.config import get_settings
from dutyline.database import bypass_row_security
from dutyline.depots.membership import move_user
from dutyline.jobs.service import JobType, enqueue_job
from dutyline.photos.models import Photo
from dutyline.photos.storage import delete_files


async def erase_received_photos(session: AsyncSession, user_id: UUID) -> None:
    """Delete the photos that admins sent to the user, which are in the admins' directories."""
    result = await session.execute(
        delete(Photo)
        .where(Photo.driver_id == user_id, Photo.user_id != user_id)
        .returning(Photo.user_id, Photo.id)
    )
    for uploader_id, photo_id in result.all():
        await asyncio.to_thread(delete_files, uploader_id, photo_id)


async def erase_account(session: AsyncSession, user_id: str) -> None:
    """Delete the user's row, from which their other rows cascade, and their photo directory."""
    await erase_received_photos(session, UUID(user_id))
    await session.execute(delete(User).where(User.id == UUID(user_id)))
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_settings().media_directory / user_id)


ERASE_ACCOUNT_JOB = JobType("erase_account", erase_account, timeout_seconds=300)


async def close_account(context: RequestContext) -> None:
    """Sign out every device, leave the depot, free the email and queue the erasure."""
    session = context.session
    await move_user(session, context.user_id, depot_id=None)
    await revoke_user_sessions(session, context.user_id)
    await enqueue_job(session, ERASE_ACCOUNT_JOB, user_id=str(context.user_id))
    async with bypass_row_security(session):
        user = await session.get_one(User, context.user_id)
        await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
        user.email = f"{user.id}@deleted.invalid"
        session.add(AccountTombstone(user_id=user.id))
