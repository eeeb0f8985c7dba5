from fastapi import APIRouter

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.dashboard.home import get_home_summary
from moftah.dashboard.schemas import HomeSummary

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(member: CurrentMember, session: DatabaseSession) -> HomeSummary:
    return await get_home_summary(session, member=member)
