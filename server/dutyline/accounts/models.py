from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    employee_id: Mapped[str]
    name: Mapped[str | None]
    phone: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    is_driver: Mapped[bool] = mapped_column(server_default="true")
    role: Mapped[str] = mapped_column(server_default="driver")
    depot_id: Mapped[UUID | None] = mapped_column(ForeignKey("depots.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class UserSession(Base):
    """One sign-in on one installation. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    platform: Mapped[str | None]
    device_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccountTombstone(Base):
    """The id of a deleted account, whose tokens are answered with 410."""

    __tablename__ = "account_tombstones"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)


class SignInCode(Base):
    """An emailed code. It precedes the account, so it refers to an email and not to a user."""

    __tablename__ = "sign_in_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class UserPin(Base):
    """Kept apart from `users`, whose rows the depot's admins can read."""

    __tablename__ = "user_pins"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    pin_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(server_default="0")
