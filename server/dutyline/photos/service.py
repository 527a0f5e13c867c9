"""Stores photos, attaches them to records and purges those that no record claims."""

import asyncio
from collections.abc import Collection
from datetime import timedelta
from pathlib import Path
from typing import Literal
from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.errors import ApiError
from dutyline.photos.images import EncodedPhoto
from dutyline.photos.models import Photo
from dutyline.photos.schemas import PhotoSize
from dutyline.photos.storage import delete_files, get_photo_path, write_missing_files

UNCLAIMED_RETENTION = timedelta(days=21)
MAX_UNCLAIMED_COUNT = 300


async def reject_excess_uploads(context: RequestContext) -> None:
    unclaimed_count = await context.session.scalar(
        select(func.count()).where(Photo.user_id == context.user_id, Photo.owner_id.is_(None))
    )
    if (unclaimed_count or 0) >= MAX_UNCLAIMED_COUNT:
        raise ApiError(
            429,
            "too_many_photos",
            f"You already have {MAX_UNCLAIMED_COUNT} photos waiting for their records.",
        )


async def store_photo(context: RequestContext, photo_id: UUID, encoded: EncodedPhoto) -> Photo:
    """Store the photo unless it exists. The row lock keeps out a concurrent retry and the purge."""
    await context.session.execute(
        insert(Photo)
        .values(id=photo_id, user_id=context.user_id, width=encoded.width, height=encoded.height)
        .on_conflict_do_nothing()
    )
    photo = await context.session.scalar(
        select(Photo).filter_by(id=photo_id, user_id=context.user_id).with_for_update()
    )
    if photo is None:
        raise ApiError(409, "conflict", "This photo’s id is already in use.")
    await asyncio.to_thread(write_missing_files, photo.user_id, photo.id, encoded.contents)
    return photo


async def claim_photos(
    context: RequestContext,
    photo_ids: Collection[UUID],
    *,
    owner_kind: Literal["check", "incident", "message"],
    owner_id: UUID,
    driver_id: UUID,
    depot_id: UUID | None,
) -> None:
    """Attach the user's uploads to a record, so that `driver_id` and the depot's admins see them.

    On `photo_missing` the phone uploads the photos again, so a purge loses nothing.
    """
    if not photo_ids:
        return
    result = await context.session.scalars(
        select(Photo)
        .where(Photo.id.in_(photo_ids), Photo.user_id == context.user_id)
        .with_for_update()
    )
    photos = result.all()
    if len(photos) < len(photo_ids):
        raise ApiError(409, "photo_missing", "One of the photos hasn’t reached the server.")
    for photo in photos:
        if photo.owner_id not in (None, owner_id):
            raise ApiError(409, "photo_in_use", "One of the photos belongs to another record.")
        photo.owner_kind = owner_kind
        photo.owner_id = owner_id
        photo.driver_id = driver_id
        photo.depot_id = depot_id
    await context.session.flush()


async def find_photo_path(context: RequestContext, photo_id: UUID, size: PhotoSize) -> Path:
    readers = [
        Photo.driver_id == context.user_id,
        (Photo.user_id == context.user_id) & Photo.owner_id.is_(None),
    ]
    if context.role == "admin" and context.depot_id:
        readers.append(Photo.depot_id == context.depot_id)
    uploader_id = await context.session.scalar(
        select(Photo.user_id).where(Photo.id == photo_id, or_(*readers))
    )
    if uploader_id is not None:
        path = get_photo_path(uploader_id, photo_id, size)
        if await asyncio.to_thread(path.is_file):
            return path
    raise ApiError(404, "not_found", "This photo isn’t available.")


async def purge_unclaimed_photos(session: AsyncSession) -> None:
    """Delete the files while the rows are locked, so that a new upload of the id comes after."""
    result = await session.execute(
        delete(Photo)
        .where(Photo.driver_id.is_(None), Photo.uploaded_at < func.now() - UNCLAIMED_RETENTION)
        .returning(Photo.user_id, Photo.id)
    )
    for user_id, photo_id in result.all():
        await asyncio.to_thread(delete_files, user_id, photo_id)
