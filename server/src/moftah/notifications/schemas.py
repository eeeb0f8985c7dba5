from datetime import datetime
from uuid import UUID

from pydantic import Field

from moftah.core.pagination import PageQuery
from moftah.core.schemas import ApiModel
from moftah.notifications.models import DevicePlatform, NotificationKind

MAX_UNREAD_COUNT = 100
MAX_PUSH_TOKEN_LENGTH = 2_000


class NotificationQuery(PageQuery):
    is_unread: bool = False


class NotificationSummary(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    ref_id: UUID | None
    read_at: datetime | None
    created_at: datetime


class UnreadNotifications(ApiModel):
    unread_count: int = Field(description=f"Counted up to {MAX_UNREAD_COUNT}.")
    newest: NotificationSummary | None


class PushDeviceRegistration(ApiModel):
    platform: DevicePlatform
    token: str = Field(pattern=r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)


class PushPreference(ApiModel):
    push_opt_in: bool
