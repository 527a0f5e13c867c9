from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class Job(Base):
    """Deferred work. The row is the durable record; the Celery message only carries its id."""

    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    queue: Mapped[str]
    arguments: Mapped[dict[str, str]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # The time from which a worker may claim the job: at once, or when an attempt has timed out.
    available_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
