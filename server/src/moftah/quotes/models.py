from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Entity, InsertTimeColumn, JsonObject


class Quote(Entity):
    __tablename__ = "quotes"
    __table_args__ = (
        UniqueConstraint("lead_id", "member_id", "content_hash"),
        Index(None, "member_id", "created_at", "id"),
    )

    number: Mapped[int] = mapped_column(Identity(start=1001))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payment_plans.id", ondelete="SET NULL"), index=True
    )
    # A serialized QuoteSnapshot.
    snapshot: Mapped[JsonObject]
    # A serialized PaymentSchedule. It is a separate column because lists do not load it.
    schedule: Mapped[JsonObject]
    # The SHA-256 of snapshot and schedule, which makes a repeated request return the same quote.
    content_hash: Mapped[str]
    search_key: Mapped[str]
    # The developer's last_synced_at when the quote was created.
    synced_at: Mapped[datetime | None]
    pdf_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[InsertTimeColumn]
