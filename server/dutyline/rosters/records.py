from typing import Any

from dutyline.records.service import RecordService

RECORD_SERVICES: dict[str, RecordService[Any]] = {}
