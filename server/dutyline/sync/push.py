from uuid import UUID

from psycopg.errors import InsufficientPrivilege
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DataError, IntegrityError, ProgrammingError

from dutyline.accounts.authentication import RequestContext
from dutyline.database import begin_savepoint
from dutyline.errors import ApiError, convert_validation_errors
from dutyline.records.locking import lock_sync_counters
from dutyline.records.models import SyncChange
from dutyline.sync.epoch import parse_cursor
from dutyline.sync.models import AppliedMutation
from dutyline.sync.pull import load_changes
from dutyline.sync.registry import RECORD_SERVICES
from dutyline.sync.schemas import Mutation, MutationResult, PushRequest, PushResponse


async def has_tombstone(context: RequestContext, mutation: Mutation) -> bool:
    key = (context.user_id, mutation.record_type, mutation.record_id)
    return await context.session.get(SyncChange, key) is not None


async def apply_mutation(context: RequestContext, mutation: Mutation) -> None:
    """Creating a present record, or changing a deleted one, succeeds and changes nothing."""
    service = RECORD_SERVICES.get(mutation.record_type)
    if service is None:
        raise ApiError(422, "unknown_record_type", "The server does not know this kind of record.")
    rows = await service.list_rows(context, [mutation.record_id])
    match mutation.operation, rows:
        case "create", []:
            await service.create_row(context, mutation.record_id, mutation.fields)
        case "update", [row]:
            await service.update_row(context, row, mutation.fields)
        case "update", [] if not await has_tombstone(context, mutation):
            raise ApiError(404, "not_found", "The server has no such record.")
        case "delete", [row]:
            await service.delete_row(context, row)


async def try_mutation(context: RequestContext, mutation: Mutation) -> ApiError | None:
    """Apply `mutation` in its own savepoint, and return the refusal if there is one."""
    try:
        async with begin_savepoint(context.session):
            await apply_mutation(context, mutation)
    except ApiError as error:
        return error
    except ValidationError as error:
        return convert_validation_errors(error.errors())
    except (IntegrityError, DataError):
        return ApiError(409, "conflict", "This conflicts with what is saved on the server.")
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        return ApiError(403, "forbidden", "You can’t make this change.")
    return None


async def push_mutations(context: RequestContext, request: PushRequest) -> PushResponse:
    await parse_cursor(context, request.cursor)
    await lock_sync_counters(context.session, [context.user_id])
    applied_ids = set(
        await context.session.scalars(
            select(AppliedMutation.id).where(
                AppliedMutation.user_id == context.user_id,
                AppliedMutation.id.in_([mutation.id for mutation in request.mutations]),
            )
        )
    )

    results = []
    new_applied_rows = []
    failed_record_ids: set[UUID] = set()
    for mutation in request.mutations:
        if mutation.id in applied_ids:
            result = MutationResult(id=mutation.id, status="applied")
        elif not failed_record_ids.isdisjoint([mutation.record_id, *mutation.dependency_ids]):
            result = MutationResult(id=mutation.id, status="blocked")
        elif error := await try_mutation(context, mutation):
            result = MutationResult(id=mutation.id, status="refused", error=error.to_response())
        else:
            result = MutationResult(id=mutation.id, status="applied")
            applied_ids.add(mutation.id)
            new_applied_rows.append(AppliedMutation(user_id=context.user_id, id=mutation.id))
        if result.status != "applied":
            failed_record_ids.add(mutation.record_id)
        results.append(result)
    context.session.add_all(new_applied_rows)

    entries = await context.session.scalars(
        select(SyncChange).where(
            SyncChange.user_id == context.user_id,
            SyncChange.record_type.in_(
                RECORD_SERVICES.keys() & {mutation.record_type for mutation in request.mutations}
            ),
            SyncChange.record_id.in_({mutation.record_id for mutation in request.mutations}),
        )
    )
    return PushResponse(results=results, changes=await load_changes(context, entries.all()))
