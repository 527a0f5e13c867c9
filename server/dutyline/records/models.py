"""The change log, which the `record_sync_change` trigger writes, and the synced records' base."""

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class UserRecord(Base):
    """A row with a random id that belongs to one user, and that their depot may read."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class PrivateRecord(Base):
    """A row that only its user can access.

    Its id may be derived from the user id and a date. The key includes `user_id`, so that another
    user can neither detect the row by a conflict nor take its id.
    """

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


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
