"""The caller of a route: a member by bearer token, or an admin by cookie."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from moftah.auth.credentials import CredentialContext
from moftah.auth.errors import UnauthenticatedError
from moftah.auth.service import (
    AdminIdentity,
    MemberIdentity,
    authenticate_admin,
    authenticate_member,
)
from moftah.core.database import SessionFactory
from moftah.core.dependencies import AppSettings, DatabaseSession

ADMIN_COOKIE_NAME = "moftah_admin_session"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
AdminCookie = Annotated[str | None, Depends(APIKeyCookie(name=ADMIN_COOKIE_NAME, auto_error=False))]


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
    bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> MemberIdentity:
    return await authenticate_member(
        session, token=require_bearer_token(bearer), secret_key=settings.secret_key
    )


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
        return await require_member(bearer, session, settings)


async def require_detached_admin(
    token: AdminCookie, session_factory: AppSessionFactory, settings: AppSettings
) -> AdminIdentity:
    async with session_factory() as session:
        return await require_admin(token, session, settings)


CurrentMember = Annotated[MemberIdentity, Depends(require_member)]
CurrentAdmin = Annotated[AdminIdentity, Depends(require_admin)]
# The same callers, for a route that must not hold a database connection while it runs.
DetachedMember = Annotated[MemberIdentity, Depends(require_detached_member)]
DetachedAdmin = Annotated[AdminIdentity, Depends(require_detached_admin)]
RequestCredentialContext = Annotated[CredentialContext, Depends(get_credential_context)]
