from fastapi import APIRouter
from sqlalchemy import select

from dutyline.dependencies import PrivilegedSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(session: PrivilegedSession) -> None:
    """Succeed if this process can query PostgreSQL."""
    await session.execute(select(1))
