from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn, JsonObject


class AuditRecord(Entity):
    __tablename__ = "audit_records"
    __table_args__ = (Index(None, "created_at", "id"),)

    admin_id: Mapped[UUID] = mapped_column(ForeignKey("admins.id"))
    action: Mapped[str]
    target_id: Mapped[UUID] = mapped_column(index=True)
    details: Mapped[JsonObject]
    created_at: Mapped[InsertTimeColumn]
