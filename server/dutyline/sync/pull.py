from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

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
    return [
        Change(
            record_type=entry.record_type,
            record_id=entry.record_id,
            version=entry.version,
            record=records.get((entry.record_type, entry.record_id)),
        )
        for entry in entries
    ]


async def pull_changes(context: RequestContext, cursor: str | None) -> PullResponse:
    pulled_version = await parse_cursor(context, cursor)
    latest_cursor = format_cursor(context.sync_epoch, context.sync_version)
    if pulled_version == context.sync_version:
        return PullResponse(changes=[], cursor=latest_cursor, remaining_count=0)

    result = await context.session.execute(
        select(SyncChange, func.count().over())
        .where(
            SyncChange.user_id == context.user_id,
            SyncChange.version > pulled_version,
            SyncChange.version <= context.sync_version,
        )
        .order_by(SyncChange.version)
        .limit(PAGE_SIZE)
    )
    rows = result.all()
    entries = [entry for entry, _ in rows]
    remaining_count = rows[0][1] - len(rows) if rows else 0
    return PullResponse(
        changes=await load_changes(context, entries),
        cursor=format_cursor(context.sync_epoch, entries[-1].version)
        if remaining_count
        else latest_cursor,
        remaining_count=remaining_count,
    )
