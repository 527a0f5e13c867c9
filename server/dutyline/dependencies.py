"""FastAPI dependencies shared between routers."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext, authenticate_token
from dutyline.accounts.tokens import UnauthenticatedError
from dutyline.database import begin_transaction, get_api_engine
from dutyline.errors import ApiError


async def get_privileged_session() -> AsyncIterator[AsyncSession]:
    async with begin_transaction(get_api_engine()) as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
PrivilegedSession = Annotated[AsyncSession, Depends(get_privileged_session, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_user_context(session: AsyncSession, credentials: BearerCredentials) -> RequestContext:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(session, credentials.credentials)


async def begin_user_transaction(credentials: BearerCredentials) -> AsyncIterator[RequestContext]:
    async with begin_transaction(get_api_engine()) as session:
        yield await get_user_context(session, credentials)


UserContext = Annotated[RequestContext, Depends(begin_user_transaction, scope="function")]


async def get_admin_context(context: UserContext) -> RequestContext:
    if context.role != "admin":
        raise ApiError(403, "admin_required", "Only a depot admin can do this.")
    return context


AdminContext = Annotated[RequestContext, Depends(get_admin_context)]
