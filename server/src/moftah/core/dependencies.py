"""Request-scoped access to the settings and the database."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
