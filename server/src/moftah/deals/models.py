from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.catalog.payout import calculate_payout
from moftah.core.models import EgpColumn, Entity, InsertTimeColumn, JsonObject, PercentColumn
from moftah.inventory.models import Unit
from moftah.leads.models import Lead


class DealStage(StrEnum):
    EOI = "eoi"
    RESERVATION = "reservation"
    CONTRACT = "contract"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class PayoutStatus(StrEnum):
    EXPECTED = "expected"
    INVOICED = "invoiced"
    PAID = "paid"


ACTIVE_DEAL_STAGES = (DealStage.EOI, DealStage.RESERVATION, DealStage.CONTRACT)


class Deal(Entity):
    __tablename__ = "deals"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"),)

    number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    sale_price_egp: Mapped[EgpColumn]
    # Copied from the project at creation, so a later change of rate leaves the deal alone.
    commission_rate: Mapped[PercentColumn]
    stage: Mapped[DealStage] = mapped_column(default=DealStage.EOI)
    stage_history: Mapped[list[JsonObject]] = mapped_column(default=list)
    payout_status: Mapped[PayoutStatus | None]
    paid_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    lead: Mapped[Lead] = relationship(lazy="raise")
    unit: Mapped[Unit] = relationship(lazy="raise")

    @property
    def payout_egp(self) -> int:
        return calculate_payout(
            sale_price_egp=self.sale_price_egp, commission_rate=self.commission_rate
        )
