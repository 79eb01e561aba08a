from datetime import UTC, datetime
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rendita.schemas import Schema
from rendita.web.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]
    server_time: datetime


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when the database does."""
    session.execute(select(1))
    return Health(status="ok", server_time=datetime.now(UTC))
