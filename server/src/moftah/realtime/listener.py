"""The single LISTEN connection of a server process."""

import asyncio

import psycopg
import structlog
from pydantic import TypeAdapter

from moftah.core.database import NETWORK_PARAMETERS
from moftah.realtime.hub import SubscriptionHub
from moftah.realtime.schemas import DeliveryCommand, RealtimeStatus, ReauthenticationCommand
from moftah.realtime.service import NOTIFY_CHANNEL

APPLICATION_NAME = "moftah-realtime"
HEARTBEAT_INTERVAL_SECONDS = 25.0
RECONNECT_DELAY_SECONDS = 1

HEARTBEAT_MESSAGE = RealtimeStatus(type="heartbeat").model_dump_json()
COMMAND_ADAPTER = TypeAdapter[DeliveryCommand | ReauthenticationCommand](
    DeliveryCommand | ReauthenticationCommand
)

logger = structlog.get_logger()


async def run_listener(hub: SubscriptionHub, *, database_url: str) -> None:
    """Pass published commands to hub until cancelled, reconnecting after any failure."""
    while True:
        try:
            await receive_commands(hub, database_url=database_url)
        except Exception as error:
            logger.warning("realtime_listener_failed", error=repr(error))
            # PostgreSQL does not replay notifications, so every client has to refetch.
            hub.suspend_delivery()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def receive_commands(hub: SubscriptionHub, *, database_url: str) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        **NETWORK_PARAMETERS,
    ) as connection:
        await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        hub.is_listening.set()
        while True:
            async for notification in connection.notifies(timeout=HEARTBEAT_INTERVAL_SECONDS):
                hub.dispatch_command(COMMAND_ADAPTER.validate_json(notification.payload))
            # A half-open connection fails only when it is written to.
            await connection.execute("SELECT 1")
            hub.enqueue_message(HEARTBEAT_MESSAGE)
