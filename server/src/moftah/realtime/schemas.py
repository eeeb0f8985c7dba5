from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from moftah.core.schemas import ApiModel


class RealtimeEventType(StrEnum):
    LAUNCH_CREATED = "launch.created"
    NOTIFICATION_CREATED = "notification.created"
    DEAL_UPDATED = "deal.updated"


class RealtimeEvent(ApiModel):
    """A message to clients that names a changed record; clients refetch the record."""

    type: RealtimeEventType
    ref_id: UUID


class DeliveryCommand(BaseModel):
    """Send event to the sockets of member_ids, or to all sockets if member_ids is None."""

    command: Literal["deliver"] = "deliver"
    event: RealtimeEvent
    member_ids: list[UUID] | None


class ReauthenticationCommand(BaseModel):
    """Check the session of each socket of member_id, and close those that lost access."""

    command: Literal["reauthenticate"] = "reauthenticate"
    member_id: UUID
