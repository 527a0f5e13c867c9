from typing import Any

from dutyline.accounts.authentication import RequestContext
from dutyline.errors import ApiError
from dutyline.records.service import RecordService
from dutyline.rosters.models import RosterPattern
from dutyline.rosters.schemas import RosterPatternFields, RosterPatternRecord


class RosterPatternService(RecordService[RosterPattern]):
    model = RosterPattern
    fields_schema = RosterPatternFields
    record_schema = RosterPatternRecord

    async def update_row(
        self, context: RequestContext, row: RosterPattern, changes: dict[str, Any]
    ) -> None:
        raise ApiError(403, "forbidden", "A saved roster is changed by saving a new version.")


RECORD_SERVICES: dict[str, RecordService[Any]] = {"roster_pattern": RosterPatternService()}
