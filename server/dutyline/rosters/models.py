from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.records.models import PrivateRecord


class RosterPattern(PrivateRecord):
    """One immutable version of a rotating roster, with its lines."""

    __tablename__ = "roster_patterns"

    roster_id: Mapped[UUID]
    name: Mapped[str]
    source_file: Mapped[str | None]
    imported_at: Mapped[datetime]
    saved_at: Mapped[datetime]
    effective_from: Mapped[date]
    effective_to: Mapped[date | None]
    line_count: Mapped[int]
    days_per_line: Mapped[int]
    anchor_line: Mapped[int]
    anchor_date: Mapped[date]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
