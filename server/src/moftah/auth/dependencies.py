"""The caller of a route: a member by bearer token, or an admin by cookie."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from moftah.auth.credentials import CredentialContext
from moftah.auth.deletion_lock import lock_for_member_write
from moftah.auth.errors import UnauthenticatedError
from moftah.auth.service import (
    AdminIdentity,
    MemberIdentity,
    authenticate_admin,
    authenticate_member,
)
from moftah.auth.tokens import Audience, decode_token
from moftah.core.database import SessionFactory
from moftah.core.dependencies import AppSettings, DatabaseSession

ADMIN_COOKIE_NAME = "moftah_admin_session"

read_bearer = HTTPBearer(auto_error=False)
read_admin_cookie = APIKeyCookie(name=ADMIN_COOKIE_NAME, auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_bearer)]
AdminCookie = Annotated[str | None, Depends(read_admin_cookie)]


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


async def get_client_address(request: Request) -> str:
    """Return the caller's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_credential_context(
    session_factory: AppSessionFactory, settings: AppSettings, client_address: ClientAddress
) -> CredentialContext:
    return CredentialContext(session_factory, settings, client_address)


def require_bearer_token(bearer: HTTPAuthorizationCredentials | None) -> str:
    if bearer is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return bearer.credentials


async def require_member(
    request: Request, bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> MemberIdentity:
    token, secret_key = require_bearer_token(bearer), settings.secret_key
    if request.method != "GET":
        auth_session_id = decode_token(token, audience=Audience.MEMBER, secret_key=secret_key)
        await lock_for_member_write(session, auth_session_id=auth_session_id)
    return await authenticate_member(session, token=token, secret_key=secret_key)


async def require_admin(
    token: AdminCookie, session: DatabaseSession, settings: AppSettings
) -> AdminIdentity:
    if token is None:
        raise UnauthenticatedError(f"cookie {ADMIN_COOKIE_NAME} is missing")
    return await authenticate_admin(session, token=token, secret_key=settings.secret_key)


async def require_detached_member(
    bearer: BearerCredentials, session_factory: AppSessionFactory, settings: AppSettings
) -> MemberIdentity:
    async with session_factory() as session:
        return await authenticate_member(
            session, token=require_bearer_token(bearer), secret_key=settings.secret_key
        )


async def require_detached_admin(
    token: AdminCookie, session_factory: AppSessionFactory, settings: AppSettings
) -> AdminIdentity:
    async with session_factory() as session:
        return await require_admin(token, session, settings)


async def find_detached_member(
    bearer: BearerCredentials, session_factory: AppSessionFactory, settings: AppSettings
) -> MemberIdentity | None:
    """Return None for a signed-out caller. A token that is present has to be valid."""
    return await require_detached_member(bearer, session_factory, settings) if bearer else None


CurrentMember = Annotated[MemberIdentity, Depends(require_member)]
CurrentAdmin = Annotated[AdminIdentity, Depends(require_admin)]
# The same callers, for a route that must not hold a database connection while it runs.
DetachedMember = Annotated[MemberIdentity, Depends(require_detached_member)]
OptionalMember = Annotated[MemberIdentity | None, Depends(find_detached_member)]
DetachedAdmin = Annotated[AdminIdentity, Depends(require_detached_admin)]
RequestCredentialContext = Annotated[CredentialContext, Depends(get_credential_context)]
