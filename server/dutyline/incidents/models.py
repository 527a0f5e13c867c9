from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from dutyline.checks.reports import Report


class Incident(Report):
    __tablename__ = "incidents"
    __table_args__ = (Index(None, "depot_id", "occurred_at", "id"),)

    occurred_at: Mapped[datetime]
    type: Mapped[str]
    description: Mapped[str]
    route: Mapped[str]
