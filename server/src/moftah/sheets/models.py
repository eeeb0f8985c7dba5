from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn


class SheetSource(Entity):
    __tablename__ = "sheet_sources"

    developer_id: Mapped[UUID] = mapped_column(ForeignKey("developers.id"), index=True)
    url: Mapped[str]
    next_sync_at: Mapped[InsertTimeColumn]
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]
