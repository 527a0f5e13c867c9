"""Cursors, and the epoch that tells phones that a backup was restored."""

from uuid import UUID

from sqlalchemy import func, update

from dutyline.accounts.authentication import RequestContext
from dutyline.database import begin_transaction, get_unpooled_engine
from dutyline.errors import ApiError
from dutyline.records.models import SyncCounter
from dutyline.swaps.closing import close_restored_swaps
from dutyline.sync.schemas import EpochChangedResponse


def format_cursor(epoch: UUID, version: int) -> str:
    return f"{epoch}.{version}"


class EpochChangedError(ApiError):
    def __init__(self, counter: SyncCounter) -> None:
        super().__init__(409, "epoch_changed", "The server was restored from a backup.")
        self.cursor = format_cursor(counter.epoch, 0)
        self.restored_version = counter.epoch_start_version

    def to_response(self) -> EpochChangedResponse:
        return EpochChangedResponse(
            code=self.code,
            message=self.message,
            cursor=self.cursor,
            restored_version=self.restored_version,
        )


async def parse_cursor(context: RequestContext, cursor: str | None) -> int:
    """Return the version in `cursor`, or raise if the server no longer has that history."""
    if cursor is None:
        return 0
    epoch, version = cursor.split(".")
    if UUID(epoch) != context.sync_epoch or int(version) > context.sync_version:
        raise EpochChangedError(await context.session.get_one(SyncCounter, context.user_id))
    return int(version)


async def start_new_epoch() -> None:
    async with begin_transaction(get_unpooled_engine()) as session:
        await session.execute(
            update(SyncCounter).values(
                epoch=func.gen_random_uuid(), epoch_start_version=SyncCounter.version
            )
        )
        await close_restored_swaps(session)
