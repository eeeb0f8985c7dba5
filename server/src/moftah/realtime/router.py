import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from moftah.auth.service import authenticate_member
from moftah.core.dependencies import AppSettings
from moftah.realtime.connection import SocketConnection
from moftah.realtime.hub import SubscriptionHub
from moftah.realtime.listener import run_listener
from moftah.realtime.schemas import RealtimeEvent, RealtimeStatus


@asynccontextmanager
async def manage_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.subscription_hub = SubscriptionHub()
    listener = asyncio.create_task(
        run_listener(app.state.subscription_hub, database_url=app.state.settings.database_url)
    )
    try:
        yield
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener


router = APIRouter(tags=["realtime"], lifespan=manage_listener)


@router.websocket("/ws")
async def serve_event_socket(websocket: WebSocket, settings: AppSettings) -> None:
    state = websocket.app.state

    async def authenticate_token(token: str) -> UUID:
        async with state.session_factory() as session:
            member = await authenticate_member(session, token=token, secret_key=settings.secret_key)
        return member.id

    await SocketConnection(websocket, state.subscription_hub, authenticate_token).serve_client()


@router.get("/ws")
async def require_socket_upgrade() -> RealtimeEvent | RealtimeStatus:
    """A WebSocket; a request without an upgrade gets 426.

    The client sends `{"token": ...}` as its first message. The response schema describes the
    messages that it then receives.
    """
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, headers={"Upgrade": "websocket"})
