from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from dutyline.body_limit import create_upload_route_class
from dutyline.database import begin_transaction, get_api_engine
from dutyline.dependencies import BearerCredentials, UserContext, get_user_context
from dutyline.photos.images import convert_photo_in_thread
from dutyline.photos.schemas import PhotoResponse, PhotoSize
from dutyline.photos.service import find_photo_path, reject_excess_uploads, store_photo

MAX_PHOTO_MEGABYTES = 10

router = APIRouter(
    prefix="/photos",
    tags=["photos"],
    route_class=create_upload_route_class(
        MAX_PHOTO_MEGABYTES, f"A photo can be up to {MAX_PHOTO_MEGABYTES} MB."
    ),
)


@router.post("")
async def upload_photo(
    credentials: BearerCredentials, photo_id: Annotated[UUID, Form(alias="id")], file: UploadFile
) -> PhotoResponse:
    """Store a photo under the id that the phone made. Repeating the request changes nothing."""
    # Two short transactions, so that no connection is held while the image is converted.
    async with begin_transaction(get_api_engine()) as session:
        await reject_excess_uploads(await get_user_context(session, credentials))
    encoded = await convert_photo_in_thread(file.file)
    async with begin_transaction(get_api_engine()) as session:
        photo = await store_photo(await get_user_context(session, credentials), photo_id, encoded)
    return PhotoResponse(
        id=photo.id, url=f"/photos/{photo.id}", width=photo.width, height=photo.height
    )


@router.get(
    "/{photo_id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def download_photo(
    context: UserContext, photo_id: UUID, size: PhotoSize = "full"
) -> FileResponse:
    """Return a photo to its record's driver or to an admin of its record's depot."""
    path = await find_photo_path(context, photo_id, size)
    # The app keeps its own cache for each user. The phone's HTTP cache is shared between them.
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
