"""Sessions, and authentication of each request."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.errors import AccessNotActiveError, UnauthenticatedError
from moftah.auth.models import AuthSession
from moftah.auth.schemas import LoginResponse
from moftah.auth.tokens import Audience, decode_token, encode_token
from moftah.core.clock import get_now
from moftah.core.database import AnyRow, AnySelect, fetch_rows
from moftah.core.language import Language
from moftah.members.models import Admin, Member, MemberStatus
from moftah.members.service import get_member_profile
from moftah.realtime.service import reauthenticate_sockets

SESSION_LIFETIMES = {Audience.MEMBER: timedelta(days=90), Audience.ADMIN: timedelta(hours=12)}

# The statements are built once, because every request runs one of them.
IS_LIVE_SESSION = (AuthSession.id == bindparam("id")) & (AuthSession.expires_at > bindparam("now"))
SELECT_SESSION_MEMBER = (
    select(Member.id, Member.account_id, Member.status, Member.language)
    .join(AuthSession, AuthSession.account_id == Member.account_id)
    .where(IS_LIVE_SESSION)
)
SELECT_SESSION_ADMIN = (
    select(Admin.id, Admin.account_id, Admin.is_active)
    .join(AuthSession, AuthSession.account_id == Admin.account_id)
    .where(IS_LIVE_SESSION)
)


@dataclass(frozen=True)
class MemberIdentity:
    id: UUID
    account_id: UUID
    auth_session_id: UUID
    language: Language


@dataclass(frozen=True)
class AdminIdentity:
    id: UUID
    account_id: UUID
    auth_session_id: UUID


async def start_member_session(
    session: AsyncSession, *, account_id: UUID, secret_key: SecretStr
) -> LoginResponse:
    member_id = await session.scalar(
        select(Member.id).where(
            Member.account_id == account_id, Member.status == MemberStatus.ACTIVE
        )
    )
    if member_id is None:
        raise AccessNotActiveError
    token = await issue_token(
        session, account_id=account_id, audience=Audience.MEMBER, secret_key=secret_key
    )
    return LoginResponse(token=token, member=await get_member_profile(session, member_id=member_id))


async def get_active_admin_id(session: AsyncSession, *, account_id: UUID) -> UUID:
    admin_id = await session.scalar(
        select(Admin.id).where(Admin.account_id == account_id, Admin.is_active)
    )
    if admin_id is None:
        raise AccessNotActiveError
    return admin_id


async def issue_token(
    session: AsyncSession, *, account_id: UUID, audience: Audience, secret_key: SecretStr
) -> str:
    expires_at = get_now() + SESSION_LIFETIMES[audience]
    auth_session = AuthSession(account_id=account_id, expires_at=expires_at)
    session.add(auth_session)
    await session.flush()
    return encode_token(auth_session.id, audience=audience, secret_key=secret_key)


async def revoke_session(session: AsyncSession, *, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


async def revoke_account_sessions(
    session: AsyncSession, *, account_id: UUID, kept_session_id: UUID | None = None
) -> None:
    """Revoke all sessions of the account except kept_session_id, and close their sockets."""
    await session.execute(
        delete(AuthSession).where(
            AuthSession.account_id == account_id, AuthSession.id.is_distinct_from(kept_session_id)
        )
    )
    if member_id := await session.scalar(select(Member.id).filter_by(account_id=account_id)):
        await reauthenticate_sockets(session, member_id=member_id)


async def authenticate_member(
    session: AsyncSession, *, token: str, secret_key: SecretStr
) -> MemberIdentity:
    auth_session_id = decode_token(token, audience=Audience.MEMBER, secret_key=secret_key)
    member = await fetch_session_owner(session, SELECT_SESSION_MEMBER, auth_session_id)
    if member.status is not MemberStatus.ACTIVE:
        raise AccessNotActiveError
    return MemberIdentity(member.id, member.account_id, auth_session_id, member.language)


async def authenticate_admin(
    session: AsyncSession, *, token: str, secret_key: SecretStr
) -> AdminIdentity:
    auth_session_id = decode_token(token, audience=Audience.ADMIN, secret_key=secret_key)
    admin = await fetch_session_owner(session, SELECT_SESSION_ADMIN, auth_session_id)
    if not admin.is_active:
        raise AccessNotActiveError
    return AdminIdentity(admin.id, admin.account_id, auth_session_id)


async def fetch_session_owner(
    session: AsyncSession, statement: AnySelect, auth_session_id: UUID
) -> AnyRow:
    rows = await fetch_rows(session, statement, {"id": auth_session_id, "now": get_now()})
    if not rows:
        raise UnauthenticatedError("session is expired or revoked")
    return rows[0]
