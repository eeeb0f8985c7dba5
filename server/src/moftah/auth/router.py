from fastapi import APIRouter

from moftah.auth import service
from moftah.auth.dependencies import CurrentMember
from moftah.auth.schemas import Credentials, LoginResponse
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.realtime.service import reauthenticate_sockets

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in_member(
    credentials: Credentials, session: DatabaseSession, settings: AppSettings
) -> LoginResponse:
    account = await service.verify_credentials(session, credentials)
    return await service.start_member_session(
        session, account_id=account.id, secret_key=settings.secret_key
    )


@router.post("/logout", status_code=204)
async def log_out_member(member: CurrentMember, session: DatabaseSession) -> None:
    await service.revoke_session(session, auth_session_id=member.auth_session_id)
    await reauthenticate_sockets(session, member_id=member.id)
