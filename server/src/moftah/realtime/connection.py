"""The protocol of one WebSocket."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from moftah.core.database import TRANSIENT_DATABASE_ERRORS
from moftah.core.errors import ApiError
from moftah.realtime.hub import Subscription, SubscriptionHub
from moftah.realtime.schemas import RealtimeCredentials, RealtimeStatus

HANDSHAKE_TIMEOUT_SECONDS = 10.0
# The expiry of a session publishes no command, so this bounds how long a socket outlives it.
MAX_CONNECTION_SECONDS = 3_600

READY_MESSAGE = RealtimeStatus(type="ready").model_dump_json()

# Returns the id of the member that a token belongs to, or raises ApiError.
TokenAuthenticator = Callable[[str], Awaitable[UUID]]


class CloseCode(IntEnum):
    TRY_AGAIN = 1013
    UNAUTHENTICATED = 4401


class SocketConnection:
    """Authenticates a socket, then sends it its member's events. Holds no database connection."""

    def __init__(
        self, websocket: WebSocket, hub: SubscriptionHub, authenticate_token: TokenAuthenticator
    ) -> None:
        self.websocket = websocket
        self.hub = hub
        self.authenticate_token = authenticate_token

    async def serve_client(self) -> None:
        await self.websocket.accept()
        close_code = CloseCode.TRY_AGAIN
        try:
            with suppress(TimeoutError, WebSocketDisconnect, *TRANSIENT_DATABASE_ERRORS):
                await self.stream_events()
        except (ApiError, ValidationError):
            close_code = CloseCode.UNAUTHENTICATED
        await self.close_socket(close_code)

    async def stream_events(self) -> None:
        """Return when the client disconnects, a message is lost or the connection is too old."""
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            message = await self.websocket.receive()
            token = RealtimeCredentials.model_validate_json(message.get("text") or "").token
            member_id = await self.authenticate_token(token)
            await self.hub.is_listening.wait()

        with self.hub.subscribe_member(member_id) as subscription:
            sender = asyncio.create_task(self.send_messages(subscription, token))
            receiver = asyncio.create_task(self.websocket.receive())
            try:
                completed, _ = await asyncio.wait(
                    (sender, receiver, subscription.interruption),
                    timeout=MAX_CONNECTION_SECONDS,
                    return_when=asyncio.FIRST_COMPLETED,
                )
            finally:
                sender.cancel()
                receiver.cancel()
            await asyncio.gather(*completed)

    async def send_messages(self, subscription: Subscription, token: str) -> None:
        # A revocation between the first check and the subscription is not in the queue.
        await self.authenticate_token(token)
        await self.websocket.send_text(READY_MESSAGE)
        while True:
            message = await subscription.queue.get()
            if isinstance(message, str):
                await self.websocket.send_text(message)
            else:
                await self.authenticate_token(token)

    async def close_socket(self, close_code: CloseCode) -> None:
        states = (self.websocket.client_state, self.websocket.application_state)
        if WebSocketState.DISCONNECTED not in states:
            with suppress(WebSocketDisconnect):
                await self.websocket.close(close_code)
