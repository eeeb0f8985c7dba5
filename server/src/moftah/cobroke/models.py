from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from moftah.catalog.models import Project
from moftah.core.models import Entity, InsertTimeColumn, PercentColumn
from moftah.deals.models import DealSplit
from moftah.deals.shares import TOTAL_PCT
from moftah.members.models import Member


class OfferKind(StrEnum):
    HAVE_CLIENT = "have_client"
    HAVE_UNIT = "have_unit"


class OfferStatus(StrEnum):
    OPEN = "open"
    MATCHED = "matched"
    CLOSED = "closed"


class OfferRequestStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class MatchStatus(StrEnum):
    WAITING = "waiting"
    ATTACHED = "attached"
    RELEASED = "released"


class CoBrokeOffer(Entity):
    __tablename__ = "cobroke_offers"
    __table_args__ = (
        CheckConstraint("split_pct > 0 AND split_pct < 100", name="split_in_range"),
        CheckConstraint("taker_id <> poster_id", name="taker_is_not_poster"),
        CheckConstraint("(status = 'matched') = (taker_id IS NOT NULL)", name="match_has_taker"),
        Index(None, "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    poster_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    kind: Mapped[OfferKind]
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"))
    summary: Mapped[str]
    # The taker's share of the payout.
    split_pct: Mapped[PercentColumn]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.OPEN)
    taker_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # NULL before the match, and again after the split is released.
    split_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("deal_splits.id", ondelete="SET NULL"), unique=True
    )
    matched_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]

    poster: Mapped[Member] = relationship(lazy="raise", foreign_keys=[poster_id])
    project: Mapped[Project | None] = relationship(lazy="raise")
    split: Mapped[DealSplit | None] = relationship(lazy="raise")

    @property
    def poster_pct(self) -> Decimal:
        return TOTAL_PCT - self.split_pct

    @property
    def match_status(self) -> MatchStatus | None:
        if self.status is not OfferStatus.MATCHED:
            return None
        if self.split is None:
            return MatchStatus.RELEASED
        return MatchStatus.WAITING if self.deal_id is None else MatchStatus.ATTACHED

    @property
    def deal_id(self) -> UUID | None:
        return self.split.deal_id if self.split else None

    def get_share_pct(self, member_id: UUID) -> Decimal:
        """Return the share of member_id, who is the poster or else a possible taker."""
        return self.poster_pct if member_id == self.poster_id else self.split_pct

    def is_client_side(self, member_id: UUID) -> bool:
        """Return whether member_id brings the client, and so owns the deal."""
        if member_id == self.poster_id:
            return self.kind is OfferKind.HAVE_CLIENT
        return self.kind is OfferKind.HAVE_UNIT

    def find_counterpart_id(self, member_id: UUID) -> UUID | None:
        """Return the other party of the match, or None if member_id is not a party to one."""
        if member_id == self.poster_id:
            return self.taker_id
        return self.poster_id if member_id == self.taker_id else None


class CoBrokeRequest(Entity):
    __tablename__ = "cobroke_requests"
    __table_args__ = (
        UniqueConstraint("offer_id", "requester_id"),
        Index(
            "uq_cobroke_requests_accepted",
            "offer_id",
            unique=True,
            postgresql_where=text("status = 'accepted'"),
        ),
    )

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("cobroke_offers.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # The requester's client, on a have_unit offer.
    lead_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("leads.id", ondelete="SET NULL"), index=True
    )
    message: Mapped[str | None]
    status: Mapped[OfferRequestStatus] = mapped_column(default=OfferRequestStatus.PENDING)
    created_at: Mapped[InsertTimeColumn]
