"""The default storage behaviour of a synced record type. Features subclass it to add rules."""

from collections.abc import Collection, Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import inspect, select
from sqlalchemy.dialects.postgresql import JSONB

from dutyline.accounts.authentication import RequestContext
from dutyline.database import Base

ModelT = TypeVar("ModelT", bound=Base)


class RecordService(Generic[ModelT]):
    model: type[ModelT]
    # Validates the fields that a phone may write.
    fields_schema: type[BaseModel]
    # Serialises a row for a phone: `id`, the writable fields and any that the server sets.
    record_schema: type[BaseModel]
    owner_column_name = "user_id"

    async def list_rows(self, context: RequestContext, ids: Collection[UUID]) -> Sequence[ModelT]:
        columns = inspect(self.model).columns
        query = (
            select(self.model)
            .where(columns["id"].in_(ids), columns[self.owner_column_name] == context.user_id)
            .execution_options(populate_existing=True)
        )
        return (await context.session.scalars(query)).all()

    async def list_records(self, context: RequestContext, ids: Collection[UUID]) -> list[BaseModel]:
        rows = await self.list_rows(context, ids)
        return [self.record_schema.model_validate(row) for row in rows]

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> ModelT:
        values = self.validate_fields(fields)
        row = self.model(id=record_id, **{self.owner_column_name: context.user_id}, **values)
        context.session.add(row)
        await context.session.flush()
        return row

    async def update_row(
        self, context: RequestContext, row: ModelT, changes: dict[str, Any]
    ) -> None:
        current_fields = {name: getattr(row, name) for name in self.fields_schema.model_fields}
        values = self.validate_fields(current_fields | changes)
        for name in values.keys() & changes.keys():
            setattr(row, name, values[name])
        await context.session.flush()

    async def delete_row(self, context: RequestContext, row: ModelT) -> None:
        await context.session.delete(row)
        await context.session.flush()

    def validate_fields(self, fields: dict[str, Any]) -> dict[str, Any]:
        """Validate `fields` and return them as column values."""
        validated = self.fields_schema.model_validate(fields)
        json_column_names = {
            column.name for column in inspect(self.model).columns if isinstance(column.type, JSONB)
        }
        return validated.model_dump(exclude=json_column_names) | validated.model_dump(
            mode="json", include=json_column_names
        )
