from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity


class UpdatePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class UpdateKind(StrEnum):
    """The name of the multipart part that carries the update."""

    MANIFEST = "manifest"
    DIRECTIVE = "directive"


class AppUpdate(Entity):
    """A signed manifest or rollback directive. Phones get the newest for their runtime version."""

    __tablename__ = "app_updates"
    __table_args__ = (Index(None, "platform", "runtime_version", "created_at"),)

    platform: Mapped[UpdatePlatform]
    runtime_version: Mapped[str]
    kind: Mapped[UpdateKind]
    # The exact JSON text that signature covers.
    body: Mapped[str]
    signature: Mapped[str]
    # The update that a rollback restores; NULL stands for the bundle embedded in the store build.
    rollback_target_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_updates.id"))
    created_at: Mapped[datetime]
