"""Delivery of push messages to a Gorush gateway, which holds the APNs and FCM credentials."""

from datetime import timedelta

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.clock import get_now
from moftah.core.models import JsonObject
from moftah.members.models import Member
from moftah.notifications.devices import select_push_targets
from moftah.notifications.inbox import build_summary
from moftah.notifications.models import DevicePlatform, Notification, PushDevice
from moftah.notifications.schemas import NotificationSummary
from moftah.outbox.schemas import PushPayload

PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
ANDROID_CHANNEL_ID = "default"
MAX_PUSH_AGE = timedelta(hours=12)
# APNs and FCM reject a payload over 4 kB, and an Android payload holds the text twice.
MAX_PUSH_TEXT_LENGTH = 200


async def send_push_message(
    session: AsyncSession, payload: JsonObject, *, gateway: httpx.AsyncClient, ios_topic: str
) -> None:
    """Send a notification to its member's devices, unless it is read or older than MAX_PUSH_AGE."""
    targets = await session.execute(
        select_push_targets()
        .add_columns(Notification)
        .join(Notification, Notification.member_id == Member.id)
        .where(
            Notification.id == PushPayload.model_validate(payload).notification_id,
            Notification.read_at.is_(None),
            Notification.created_at > get_now() - MAX_PUSH_AGE,
        )
    )
    messages = [
        build_gateway_message(build_summary(notification, language), device, ios_topic=ios_topic)
        for device, language, notification in targets
    ]
    if messages:
        response = await gateway.post("api/push", json={"notifications": messages})
        response.raise_for_status()


def build_gateway_message(
    notification: NotificationSummary, device: PushDevice, *, ios_topic: str
) -> JsonObject:
    text = {
        "title": notification.title[:MAX_PUSH_TEXT_LENGTH],
        "message": notification.body[:MAX_PUSH_TEXT_LENGTH],
    }
    # expo-notifications passes only the `body` key of the custom data to the app.
    data = {
        "body": notification.model_dump(
            mode="json", by_alias=True, include={"id", "kind", "ref_id"}
        )
    }
    message = {
        **text,
        "notif_id": str(notification.id),
        "tokens": [device.token],
        "platform": PLATFORM_CODES[device.platform],
        "priority": "high",
        "sound": "default",
    }
    if device.platform is DevicePlatform.IOS:
        # On Android, `topic` would broadcast the message to an FCM topic.
        return {**message, "topic": ios_topic, "data": data}
    android_data = {"channelId": ANDROID_CHANNEL_ID, "tag": str(notification.id)}
    return {**message, "data": {**data, **text, **android_data}}
