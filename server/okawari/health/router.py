from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from okawari.dependencies import Context, DatabaseSession
from okawari.schemas import Schema

router = APIRouter(tags=["health"])


class HealthStatus(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """Succeed while the process serves requests."""
    return HealthStatus(status="ok")


@router.get("/ready")
async def get_readiness(context: Context, session: DatabaseSession) -> HealthStatus:
    """Succeed while PostgreSQL and Redis answer, and fail with 503 otherwise."""
    await session.execute(select(1))
    await context.redis.ping()
    return HealthStatus(status="ok")
