from fastapi import APIRouter

from moftah.auth import service
from moftah.auth.credentials import change_password, redeem_code, request_reset, verify_credentials
from moftah.auth.dependencies import CurrentMember, DetachedMember, RequestCredentialContext
from moftah.auth.schemas import (
    CodeRedemption,
    Credentials,
    LoginResponse,
    PasswordChange,
    ResetRequest,
)
from moftah.core.dependencies import DatabaseSession
from moftah.realtime.service import reauthenticate_sockets

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in_member(
    credentials: Credentials, context: RequestCredentialContext
) -> LoginResponse:
    async with verify_credentials(context, credentials) as (session, account_id):
        return await service.start_member_session(
            session, account_id=account_id, secret_key=context.settings.secret_key
        )


@router.post("/logout", status_code=204)
async def log_out_member(member: CurrentMember, session: DatabaseSession) -> None:
    await service.revoke_session(session, auth_session_id=member.auth_session_id)
    await reauthenticate_sockets(session, member_id=member.id)


@router.post("/reset", status_code=204)
async def request_password_reset(request: ResetRequest, context: RequestCredentialContext) -> None:
    """Mail a one-time code. The response is the same for an unknown email."""
    await request_reset(context, email=request.email)


@router.post("/reset/confirm")
async def set_member_password(
    redemption: CodeRedemption, context: RequestCredentialContext
) -> LoginResponse:
    """Set the password with a reset or invitation code, and sign in."""
    async with redeem_code(context, redemption) as (session, account_id):
        return await service.start_member_session(
            session, account_id=account_id, secret_key=context.settings.secret_key
        )


@router.post("/password", status_code=204)
async def change_member_password(
    change: PasswordChange, member: DetachedMember, context: RequestCredentialContext
) -> None:
    await change_password(context, change, caller=member)
