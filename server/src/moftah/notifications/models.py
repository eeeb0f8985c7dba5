from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn, JsonObject


class NotificationKind(StrEnum):
    # ref_id is a lead.
    LEAD_ASSIGNED = "lead_assigned"
    LEAD_FOLLOW_UP_DUE = "lead_follow_up_due"
    LEAD_MATCHES_FOUND = "lead_matches_found"
    # ref_id is NULL: the member can no longer open the lead.
    LEAD_UNASSIGNED = "lead_unassigned"
    # ref_id is a CIL.
    CIL_APPROVED = "cil_approved"
    CIL_REJECTED = "cil_rejected"
    CIL_EXPIRING = "cil_expiring"
    CIL_EXPIRED = "cil_expired"
    # ref_id is a deal, or NULL if the member's share was removed.
    DEAL_STAGE_CHANGED = "deal_stage_changed"
    DEAL_PRICE_CHANGED = "deal_price_changed"
    DEAL_SPLIT_CHANGED = "deal_split_changed"
    PAYOUT_STATUS_CHANGED = "payout_status_changed"
    # ref_id is a co-broke offer.
    COBROKE_REQUESTED = "cobroke_requested"
    COBROKE_ACCEPTED = "cobroke_accepted"
    COBROKE_DECLINED = "cobroke_declined"
    COBROKE_RELEASED = "cobroke_released"
    # ref_id is a visit.
    VISIT_REMINDER = "visit_reminder"
    VISIT_CANCELLED = "visit_cancelled"
    # ref_id is a project.
    LAUNCH_PUBLISHED = "launch_published"
    # ref_id is a unit.
    UNIT_REPRICED = "unit_repriced"
    UNIT_UNLISTED = "unit_unlisted"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "member_id",
            "created_at",
            "id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[NotificationKind]
    # title and body are serialized LocalizedText, so the list follows a change of language.
    title: Mapped[JsonObject]
    body: Mapped[JsonObject]
    ref_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushDevice(Entity):
    """The push token of the phone that holds a session. Revoking the session deletes it."""

    __tablename__ = "push_devices"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
    token: Mapped[str] = mapped_column(unique=True)
