from fastapi import APIRouter
from sqlalchemy import select

from moftah.core.dependencies import DatabaseSession
from moftah.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
async def check_health(session: DatabaseSession) -> Health:
    """Answer 200 if the database answers, else 503."""
    await session.execute(select(1))
    return Health(status="ok")


@router.head("/reachability", status_code=204)
async def check_reachability() -> None:
    """Answer the app's connectivity probe without touching the database."""
