from fastapi import APIRouter, Response

from moftah.auth import service
from moftah.auth.dependencies import ADMIN_COOKIE_NAME, CurrentAdmin
from moftah.auth.schemas import Credentials
from moftah.auth.tokens import Audience
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.members.schemas import AdminProfile
from moftah.members.service import get_admin_profile

router = APIRouter(prefix="/auth", tags=["admin-auth"])


@router.post("/login")
async def log_in_admin(
    credentials: Credentials, response: Response, session: DatabaseSession, settings: AppSettings
) -> AdminProfile:
    account = await service.verify_credentials(session, credentials)
    admin_id = await service.get_active_admin_id(session, account_id=account.id)
    token = await service.issue_token(
        session, account_id=account.id, audience=Audience.ADMIN, secret_key=settings.secret_key
    )
    response.set_cookie(
        ADMIN_COOKIE_NAME,
        token,
        httponly=True,
        samesite="strict",
        secure=settings.public_url.scheme == "https",
    )
    return await get_admin_profile(session, admin_id=admin_id)


@router.post("/logout", status_code=204)
async def log_out_admin(admin: CurrentAdmin, response: Response, session: DatabaseSession) -> None:
    await service.revoke_session(session, auth_session_id=admin.auth_session_id)
    response.delete_cookie(ADMIN_COOKIE_NAME)


@router.get("/me")
async def get_current_admin(admin: CurrentAdmin, session: DatabaseSession) -> AdminProfile:
    return await get_admin_profile(session, admin_id=admin.id)
