from uuid import UUID

from fastapi import APIRouter, UploadFile

from dutyline.body_limit import create_upload_route_class
from dutyline.dependencies import UserContext
from dutyline.rosters.import_schemas import RosterImportResponse
from dutyline.rosters.import_service import create_import, find_import

MAX_UPLOAD_MEGABYTES = 20

router = APIRouter(
    tags=["rosters"],
    route_class=create_upload_route_class(
        MAX_UPLOAD_MEGABYTES, f"Roster PDFs can be up to {MAX_UPLOAD_MEGABYTES} MB in all."
    ),
)


@router.post("/roster/parse", status_code=202)
async def start_roster_import(
    context: UserContext, files: list[UploadFile]
) -> RosterImportResponse:
    """Queue one or more PDFs, of 20 MB in all, to be parsed as one roster."""
    roster_import = await create_import(context, [await file.read() for file in files])
    return RosterImportResponse.model_validate(roster_import)


@router.get("/roster/parse/{import_id}")
async def get_roster_import(context: UserContext, import_id: UUID) -> RosterImportResponse:
    """Return an import's progress or result. An import is kept for an hour."""
    return RosterImportResponse.model_validate(await find_import(context, import_id))
