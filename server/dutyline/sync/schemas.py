from functools import reduce
from operator import or_
from typing import TYPE_CHECKING, Annotated, Any, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from dutyline.errors import ErrorResponse
from dutyline.sync.registry import RECORD_SERVICES

MAX_MUTATIONS_PER_PUSH = 500

# `<epoch>.<version>`, opaque to the phone.
Cursor = Annotated[
    str, StringConstraints(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[0-9]{1,15}$")
]

if TYPE_CHECKING:
    SyncedRecord = BaseModel
else:
    SyncedRecord = reduce(or_, (service.record_schema for service in RECORD_SERVICES.values()))


class Mutation(BaseModel):
    id: UUID
    record_type: str
    record_id: UUID
    operation: Literal["create", "update", "delete"] = Field(
        description="`create` inserts only if the record is absent. `update` has changed fields."
    )
    fields: dict[str, Any] = {}
    dependency_ids: list[UUID] = Field(
        default=[], description="Records whose refusal in this batch blocks this mutation."
    )


class PushRequest(BaseModel):
    cursor: Cursor | None = None
    mutations: list[Mutation] = Field(max_length=MAX_MUTATIONS_PER_PUSH)


class Change(BaseModel):
    record_type: str
    record_id: UUID
    version: int
    record: SyncedRecord | None = Field(description="Null for a tombstone.")


class MutationResult(BaseModel):
    id: UUID
    status: Literal["applied", "refused", "blocked"]
    error: ErrorResponse | None = None


class PushResponse(BaseModel):
    results: list[MutationResult]
    changes: list[Change] = Field(description="The server's row for each record in the batch.")


class PullResponse(BaseModel):
    changes: list[Change]
    cursor: Cursor
    remaining_count: int


class EpochChangedResponse(ErrorResponse):
    cursor: Cursor = Field(description="The cursor that pulls the new epoch from zero.")
    restored_version: int = Field(description="The server lacks every change above this version.")
