from fastapi import APIRouter

from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.members import service
from moftah.members.schemas import MemberProfile

router = APIRouter(tags=["members"])


@router.get("/me")
async def get_profile(member: CurrentMember, session: DatabaseSession) -> MemberProfile:
    return await service.get_member_profile(session, member_id=member.id)
