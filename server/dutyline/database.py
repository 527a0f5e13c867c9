"""Engines, transactions and the declarative base."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache
from typing import Any, ClassVar

from sqlalchemy import DateTime, MetaData, NullPool, Text, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from dutyline.config import get_settings

REQUEST_ROLE = "dutyline_request"

CommitCallback = Callable[[], Awaitable[None]]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


@cache
def get_api_engine() -> AsyncEngine:
    return create_async_engine(
        get_settings().sqlalchemy_url, pool_size=20, pool_pre_ping=True, hide_parameters=True
    )


@cache
def get_unpooled_engine() -> AsyncEngine:
    """Return the engine for jobs and the CLI, where each `asyncio.run` has its own event loop."""
    return create_async_engine(
        get_settings().sqlalchemy_url, poolclass=NullPool, hide_parameters=True
    )


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a privileged session, commit it, then run its `run_after_commit` callbacks."""
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        yield session
    for callback in get_commit_callbacks(session):
        await callback()


@asynccontextmanager
async def begin_savepoint(session: AsyncSession) -> AsyncIterator[None]:
    """Roll back the block's statements and commit callbacks if it raises."""
    callbacks = get_commit_callbacks(session)
    callback_count = len(callbacks)
    try:
        async with session.begin_nested():
            yield
    except Exception:
        del callbacks[callback_count:]
        raise


def get_commit_callbacks(session: AsyncSession) -> list[CommitCallback]:
    callbacks: list[CommitCallback] = session.info.setdefault("commit_callbacks", [])
    return callbacks


def run_after_commit(session: AsyncSession, callback: CommitCallback) -> None:
    """Schedule `callback`, which must handle its own errors, for after the commit."""
    get_commit_callbacks(session).append(callback)


@asynccontextmanager
async def bypass_row_security(session: AsyncSession) -> AsyncIterator[None]:
    """Run the block with the connection's own privileges. The block must check access itself.

    If the block raises, the rollback of the transaction or savepoint restores the role.
    """
    await session.flush()
    previous_role = await session.scalar(select(func.current_setting("role")))
    await session.execute(select(func.set_config("role", "none", True)))
    yield
    await session.flush()
    await session.execute(select(func.set_config("role", previous_role, True)))
