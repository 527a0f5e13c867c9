from fastapi import APIRouter

from dutyline.dependencies import UserContext
from dutyline.sync.pull import pull_changes
from dutyline.sync.push import push_mutations
from dutyline.sync.schemas import (
    Cursor,
    EpochChangedResponse,
    PullResponse,
    PushRequest,
    PushResponse,
)

router = APIRouter(prefix="/sync", tags=["sync"], responses={409: {"model": EpochChangedResponse}})


@router.post("/push")
async def push_sync_mutations(context: UserContext, request: PushRequest) -> PushResponse:
    """Apply an ordered batch of mutations, each at most once and each validated on its own."""
    return await push_mutations(context, request)


@router.get("/pull")
async def pull_sync_changes(context: UserContext, cursor: Cursor | None = None) -> PullResponse:
    """Return the next page of the user's changes and tombstones after `cursor`."""
    return await pull_changes(context, cursor)
