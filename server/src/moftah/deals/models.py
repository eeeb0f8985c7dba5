from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.core.models import EgpColumn, Entity, InsertTimeColumn, JsonObject, PercentColumn
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Member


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
    __table_args__ = (
        CheckConstraint("sale_price_egp > 0", name="positive_sale_price"),
        CheckConstraint("stage <> 'eoi' OR payout_status IS NULL", name="no_payout_at_eoi"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "stage", "number", postgresql_include=["sale_price_egp", "payout_egp"]),
        Index(None, "payout_status", "number", postgresql_include=["invoiced_at"]),
        Index(
            "uq_deals_active_lead_and_unit",
            "lead_id",
            "unit_id",
            unique=True,
            postgresql_where=text("stage IN ('eoi', 'reservation', 'contract')"),
        ),
        Index(
            "uq_deals_unit_hold",
            "unit_id",
            unique=True,
            postgresql_where=text("stage IN ('reservation', 'contract', 'closed')"),
        ),
    )

    number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), index=True)
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    sale_price_egp: Mapped[EgpColumn]
    # Copied from the project at creation, so a later change of rate leaves the deal alone.
    commission_rate: Mapped[PercentColumn]
    # Written only by shares.update_amounts, and stored so that totals are SQL sums.
    payout_egp: Mapped[EgpColumn]
    stage: Mapped[DealStage] = mapped_column(default=DealStage.EOI)
    stage_changed_at: Mapped[InsertTimeColumn]
    # Serialized StageChange and SalePriceChange objects, oldest first.
    stage_history: Mapped[list[JsonObject]] = mapped_column(default=list)
    price_history: Mapped[list[JsonObject]] = mapped_column(default=list)
    cancellation_reason: Mapped[str | None]
    # NULL at eoi, and after a cancellation has voided the payout.
    payout_status: Mapped[PayoutStatus | None]
    reserved_at: Mapped[datetime | None]
    invoiced_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    payment_reference: Mapped[str | None]
    created_at: Mapped[InsertTimeColumn]

    lead: Mapped[Lead] = relationship(lazy="raise")
    unit: Mapped[Unit] = relationship(lazy="raise")
    owner: Mapped[Member] = relationship(lazy="raise")
    splits: Mapped[list["DealSplit"]] = relationship(
        lazy="raise", order_by="(DealSplit.created_at, DealSplit.id)"
    )

    @property
    def partner_splits(self) -> list["DealSplit"]:
        return [split for split in self.splits if split.member_id != self.owner_id]

    def find_split(self, member_id: UUID) -> "DealSplit | None":
        return next((split for split in self.splits if split.member_id == member_id), None)


# When a payout reached its current status.
PAYOUT_STATUS_TIME = func.coalesce(Deal.paid_at, Deal.invoiced_at, Deal.reserved_at)
Index(
    "ix_deals_payout_status_time",
    PAYOUT_STATUS_TIME,
    postgresql_include=["payout_status", "payout_egp", "paid_at", "invoiced_at", "reserved_at"],
    postgresql_where=text("payout_status IS NOT NULL"),
)


class DealSplit(Entity):
    """A member's share of a deal. The owner has one too, so the splits of a deal total 100%."""

    __tablename__ = "deal_splits"
    __table_args__ = (
        UniqueConstraint("deal_id", "member_id"),
        CheckConstraint("share_pct > 0 AND share_pct <= 100", name="share_in_range"),
        CheckConstraint(
            "deal_id IS NOT NULL OR client_owner_id IS NOT NULL", name="deal_or_client_owner"
        ),
        Index(None, "member_id", "deal_id", postgresql_include=["amount_egp"]),
        Index(
            "ix_deal_splits_waiting", "client_owner_id", postgresql_where=text("deal_id IS NULL")
        ),
    )

    # NULL while a split agreed on the co-broke board waits for its deal.
    deal_id: Mapped[UUID | None] = mapped_column(ForeignKey("deals.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    share_pct: Mapped[PercentColumn]
    amount_egp: Mapped[EgpColumn] = mapped_column(default=0)
    created_at: Mapped[InsertTimeColumn]

    # Set only on a split agreed on the board: they select the deals to which it can attach.
    client_owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    client_phone: Mapped[str | None]
    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="SET NULL"), index=True
    )
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))

    member: Mapped[Member] = relationship(lazy="raise", foreign_keys=[member_id])

    @property
    def is_from_board(self) -> bool:
        return self.client_owner_id is not None
