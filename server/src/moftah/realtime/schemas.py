from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from moftah.core.schemas import ApiModel


class RealtimeEventType(StrEnum):
    LAUNCH_CREATED = "launch.created"
    LAUNCH_ENDED = "launch.ended"
    NOTIFICATION_CREATED = "notification.created"
    DEAL_UPDATED = "deal.updated"


class RealtimeEvent(ApiModel):
    """A message to clients that names a changed record; clients refetch the record."""

    type: RealtimeEventType
    ref_id: UUID | None = Field(
        description="Null for a notification to all members, which has one id per member."
    )
    notification_kind: str | None = Field(
        default=None, description="The NotificationKind of a notification.created event."
    )


class RealtimeStatus(ApiModel):
    """`ready` confirms the token; `heartbeat` confirms that events are still being delivered."""

    type: Literal["ready", "heartbeat"]


class RealtimeCredentials(ApiModel):
    """The first and only message from a client."""

    token: str


class DeliveryCommand(BaseModel):
    """Send event to the sockets of member_ids, or to all sockets if member_ids is None."""

    command: Literal["deliver"] = "deliver"
    event: RealtimeEvent
    member_ids: list[UUID] | None


class ReauthenticationCommand(BaseModel):
    """Check the session of each socket of member_id, and close those that lost access."""

    command: Literal["reauthenticate"] = "reauthenticate"
    member_id: UUID
