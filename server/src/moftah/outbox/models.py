from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn, JsonObject


class OutboxChannel(StrEnum):
    MAIL = "mail"
    PUSH = "push"


class OutboxMessage(Entity):
    """An undelivered message. Delivery deletes the row, because a mail can hold a one-time code."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "channel", "next_attempt_at"),)

    channel: Mapped[OutboxChannel]
    payload: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[InsertTimeColumn]
    created_at: Mapped[InsertTimeColumn]
