from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, LargeBinary, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class RosterImport(Base):
    """An upload and its parse result. It is temporary: the app saves the roster separately."""

    __tablename__ = "roster_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[str] = mapped_column(server_default="queued")
    # Null once the import has finished, because a PDF may name other drivers.
    documents: Mapped[list[bytes] | None] = mapped_column(ARRAY(LargeBinary), deferred=True)
    parsed_page_count: Mapped[int] = mapped_column(server_default="0")
    page_count: Mapped[int | None]
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    error_code: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
