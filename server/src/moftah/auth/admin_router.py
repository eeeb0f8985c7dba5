from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.audit.service import write_audit_record
from moftah.auth import service
from moftah.auth.credentials import change_password, redeem_code, request_reset, verify_credentials
from moftah.auth.dependencies import (
    ADMIN_COOKIE_NAME,
    CurrentAdmin,
    DetachedAdmin,
    RequestCredentialContext,
)
from moftah.auth.schemas import CodeRedemption, Credentials, PasswordChange, ResetRequest
from moftah.auth.tokens import Audience
from moftah.core.dependencies import DatabaseSession
from moftah.core.settings import Settings
from moftah.members.schemas import AdminProfile
from moftah.members.service import get_admin_profile

router = APIRouter(prefix="/auth", tags=["admin-auth"])


async def start_admin_session(
    session: AsyncSession, settings: Settings, response: Response, *, account_id: UUID
) -> AdminProfile:
    admin_id = await service.get_active_admin_id(session, account_id=account_id)
    token = await service.issue_token(
        session, account_id=account_id, audience=Audience.ADMIN, secret_key=settings.secret_key
    )
    response.set_cookie(
        ADMIN_COOKIE_NAME,
        token,
        httponly=True,
        samesite="strict",
        secure=settings.public_url.scheme == "https",
    )
    return await get_admin_profile(session, admin_id=admin_id)


@router.post("/login")
async def log_in_admin(
    credentials: Credentials, response: Response, context: RequestCredentialContext
) -> AdminProfile:
    async with verify_credentials(context, credentials) as (session, account_id):
        return await start_admin_session(session, context.settings, response, account_id=account_id)


@router.post("/logout", status_code=204)
async def log_out_admin(admin: CurrentAdmin, response: Response, session: DatabaseSession) -> None:
    await service.revoke_session(session, auth_session_id=admin.auth_session_id)
    response.delete_cookie(ADMIN_COOKIE_NAME)


@router.get("/me")
async def get_current_admin(admin: CurrentAdmin, session: DatabaseSession) -> AdminProfile:
    return await get_admin_profile(session, admin_id=admin.id)


@router.post("/reset", status_code=204)
async def request_admin_password_reset(
    request: ResetRequest, context: RequestCredentialContext
) -> None:
    """Mail a one-time code. The response is the same for an unknown email."""
    await request_reset(context, email=request.email)


@router.post("/reset/confirm")
async def set_admin_password(
    redemption: CodeRedemption, response: Response, context: RequestCredentialContext
) -> AdminProfile:
    """Set the password with a reset or invitation code, and sign in."""
    async with redeem_code(context, redemption) as (session, account_id):
        admin = await start_admin_session(
            session, context.settings, response, account_id=account_id
        )
        write_audit_record(
            session, admin_id=admin.id, action="admin.password_set", target_id=admin.id
        )
    return admin


@router.post("/password", status_code=204)
async def change_admin_password(
    change: PasswordChange, admin: DetachedAdmin, context: RequestCredentialContext
) -> None:
    await change_password(context, change, caller=admin)
