from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from dutyline.accounts.authentication import RequestContext
from dutyline.records.models import SyncChange
from dutyline.sync.epoch import format_cursor, parse_cursor
from dutyline.sync.registry import RECORD_SERVICES
from dutyline.sync.schemas import Change, PullResponse

PAGE_SIZE = 500


async def load_changes(context: RequestContext, entries: Sequence[SyncChange]) -> list[Change]:
    """Attach the current record to each change log entry, with one query per record type."""
    ids_by_type: dict[str, list[UUID]] = defaultdict(list)
    for entry in entries:
        ids_by_type[entry.record_type].append(entry.record_id)
    records: dict[tuple[str, UUID], Any] = {}
    for record_type, ids in ids_by_type.items():
        record: Any
        for record in await RECORD_SERVICES[record_type].list_records(context, ids):
            records[record_type, record.id] = record
    # The records are already validated. Validating the union would try every record type on each.
    return [
        Change.model_construct(
            record_type=entry.record_type,
            record_id=entry.record_id,
            version=entry.version,
            record=records.get((entry.record_type, entry.record_id)),
        )
        for entry in entries
    ]


def match_changes_after(context: RequestContext, version: int) -> ColumnElement[bool]:
    return and_(
        SyncChange.user_id == context.user_id,
        SyncChange.version > version,
        SyncChange.version <= context.sync_version,
    )


async def count_changes_after(context: RequestContext, version: int) -> int:
    query = select(func.count()).where(match_changes_after(context, version))
    return (await context.session.execute(query)).scalar_one()


async def pull_changes(context: RequestContext, cursor: str | None) -> PullResponse:
    pulled_version = await parse_cursor(context, cursor)
    latest_cursor = format_cursor(context.sync_epoch, context.sync_version)
    if pulled_version == context.sync_version:
        return PullResponse(changes=[], cursor=latest_cursor, remaining_count=0)

    result = await context.session.scalars(
        select(SyncChange)
        .where(match_changes_after(context, pulled_version))
        .order_by(SyncChange.version)
        .limit(PAGE_SIZE)
    )
    entries = result.all()
    is_page_full = len(entries) == PAGE_SIZE
    remaining_count = await count_changes_after(context, entries[-1].version) if is_page_full else 0
    return PullResponse(
        changes=await load_changes(context, entries),
        cursor=format_cursor(context.sync_epoch, entries[-1].version)
        if remaining_count
        else latest_cursor,
        remaining_count=remaining_count,
    )
