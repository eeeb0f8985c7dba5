"""The caller of a route: a member by bearer token, or an admin by cookie."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from moftah.auth.errors import UnauthenticatedError
from moftah.auth.service import (
    AdminIdentity,
    MemberIdentity,
    authenticate_admin,
    authenticate_member,
)
from moftah.core.dependencies import AppSettings, DatabaseSession

ADMIN_COOKIE_NAME = "moftah_admin_session"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]
AdminCookie = Annotated[str | None, Depends(APIKeyCookie(name=ADMIN_COOKIE_NAME, auto_error=False))]


async def require_member(
    bearer: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> MemberIdentity:
    if bearer is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_member(
        session, token=bearer.credentials, secret_key=settings.secret_key
    )


async def require_admin(
    token: AdminCookie, session: DatabaseSession, settings: AppSettings
) -> AdminIdentity:
    if token is None:
        raise UnauthenticatedError(f"cookie {ADMIN_COOKIE_NAME} is missing")
    return await authenticate_admin(session, token=token, secret_key=settings.secret_key)


CurrentMember = Annotated[MemberIdentity, Depends(require_member)]
CurrentAdmin = Annotated[AdminIdentity, Depends(require_admin)]
