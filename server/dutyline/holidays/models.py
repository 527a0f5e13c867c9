import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base
from dutyline.records.models import PrivateRecord


class PublicHoliday(Base):
    __tablename__ = "public_holidays"

    state: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    start_time: Mapped[str]
    name: Mapped[str]


class HolidayOverride(PrivateRecord):
    """A driver's own holiday or, when `is_removed`, a listed holiday that does not apply."""

    __tablename__ = "holiday_overrides"

    state: Mapped[str]
    date: Mapped[datetime.date]
    start_time: Mapped[str]
    name: Mapped[str]
    is_removed: Mapped[bool]
