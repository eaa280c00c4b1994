from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from traymark.core.database import open_session
from traymark.core.schemas import Schema

router = APIRouter(tags=["operations"])


class HealthRead(Schema):
    service: Literal["traymark"]
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthRead:
    """Answer while the process runs. It needs no token, no thread and no database."""
    return HealthRead(service="traymark", status="ok")


@router.get("/ready")
def get_readiness() -> HealthRead:
    """Answer 200 if the database answers, and 503 if it does not. It needs no token."""
    with open_session() as session:
        session.execute(select(1))
    return HealthRead(service="traymark", status="ok")
