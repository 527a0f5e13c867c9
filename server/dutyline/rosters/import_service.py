"""Stores uploads, parses them in the worker and purges old imports."""

import asyncio
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.database import begin_transaction, get_unpooled_engine
from dutyline.errors import ApiError
from dutyline.jobs.service import JobType, enqueue_job
from dutyline.rosters.import_models import RosterImport
from dutyline.rosters.import_schemas import ImportErrorCode
from dutyline.rosters.parser import ParseResult, RosterParseError, parse_roster

PARSE_TIMEOUT_SECONDS = 30
PROGRESS_INTERVAL_SECONDS = 0.25
MAX_UNFINISHED_IMPORT_COUNT = 10
IMPORT_RETENTION = timedelta(hours=1)


async def create_import(context: RequestContext, documents: list[bytes]) -> RosterImport:
    unfinished_count = await context.session.scalar(
        select(func.count()).where(
            RosterImport.user_id == context.user_id, RosterImport.documents.is_not(None)
        )
    )
    if (unfinished_count or 0) >= MAX_UNFINISHED_IMPORT_COUNT:
        raise ApiError(
            429,
            "too_many_imports",
            f"You already have {MAX_UNFINISHED_IMPORT_COUNT} rosters waiting. Try again later.",
        )
    # One binary parameter a file. The driver would escape a list as text, which blocks the event
    # loop for about 20 ms a megabyte.
    roster_import = RosterImport(user_id=context.user_id, documents=array(documents))
    context.session.add(roster_import)
    await context.session.flush()
    await enqueue_job(context.session, PARSE_JOB, import_id=str(roster_import.id))
    return roster_import


async def find_import(context: RequestContext, import_id: UUID) -> RosterImport:
    roster_import = await context.session.scalar(
        select(RosterImport).filter_by(id=import_id, user_id=context.user_id)
    )
    if roster_import is None:
        raise ApiError(404, "not_found", "This import has expired. Pick the PDF again.")
    return roster_import


async def update_import(session: AsyncSession, import_id: str, **values: Any) -> None:
    await session.execute(update(RosterImport).filter_by(id=UUID(import_id)).values(values))


async def parse_with_progress(
    import_id: str, documents: list[bytes], progress: dict[str, int]
) -> ParseResult:
    """Parse in a thread that updates `progress`, and commit that at intervals for the app."""

    def record_progress(parsed_page_count: int, page_count: int) -> None:
        progress.update(parsed_page_count=parsed_page_count, page_count=page_count)

    task = asyncio.create_task(asyncio.to_thread(parse_roster, documents, record_progress))
    while not task.done():
        async with begin_transaction(get_unpooled_engine()) as session:
            await update_import(session, import_id, status="parsing", **progress)
        await asyncio.wait([task], timeout=PROGRESS_INTERVAL_SECONDS)
    return task.result()


async def run_import(session: AsyncSession, import_id: str) -> None:
    documents = await session.scalar(select(RosterImport.documents).filter_by(id=UUID(import_id)))
    if documents is None:
        return
    progress: dict[str, int] = {}
    try:
        result = await parse_with_progress(import_id, documents, progress)
    except RosterParseError as error:
        await fail_import(session, import_id, error.code)
        return
    await update_import(
        session,
        import_id,
        status="succeeded",
        documents=None,
        result=result.model_dump(mode="json"),
        **progress,
    )


async def fail_import(
    session: AsyncSession, import_id: str, error_code: ImportErrorCode = "timeout"
) -> None:
    await update_import(session, import_id, status="failed", documents=None, error_code=error_code)


async def purge_old_imports(session: AsyncSession) -> None:
    await session.execute(
        delete(RosterImport).where(RosterImport.created_at < func.now() - IMPORT_RETENTION)
    )


# One attempt only: a PDF that hung or crashed the PDF library would do so again.
PARSE_JOB = JobType(
    "parse_roster",
    run_import,
    queue="rosters",
    timeout_seconds=PARSE_TIMEOUT_SECONDS,
    max_attempts=1,
    failure_handler=fail_import,
)
