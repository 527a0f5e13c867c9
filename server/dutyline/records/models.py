"""The change log, which the `record_sync_change` trigger writes, and the synced records' base."""

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class UserRecord(Base):
    """A row that belongs to one user and whose id is generated on their phone."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class SyncCounter(Base):
    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    # The version that the restored backup held. Phones upload their records above it.
    epoch_start_version: Mapped[int] = mapped_column(BigInteger, server_default="0")


class SyncChange(Base):
    """The version at which a record last changed. It outlives the record as its tombstone."""

    __tablename__ = "sync_changes"
    __table_args__ = (Index(None, "user_id", "version"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
