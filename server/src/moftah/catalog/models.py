from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Computed, ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from moftah.core.models import (
    Base,
    EgpColumn,
    Entity,
    InsertTimeColumn,
    JsonObject,
    NamedEntity,
    PercentColumn,
)
from moftah.core.text import build_search_key
from moftah.media.urls import build_media_url, build_thumbnail_url

# A search by instalment counts the extra payments due within this time as down payment.
UPFRONT_MONTHS = 3


class PaymentFrequency(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    SEMIANNUAL = "semiannual"
    ANNUAL = "annual"


class Developer(NamedEntity):
    __tablename__ = "developers"

    search_key: Mapped[str] = mapped_column(unique=True)
    cil_email: Mapped[str | None]
    # The time of the developer's least recently synced sheet source.
    last_synced_at: Mapped[datetime | None]
    created_at: Mapped[InsertTimeColumn]


class Project(NamedEntity):
    __tablename__ = "projects"
    __table_args__ = (
        UniqueConstraint("developer_id", "search_key"),
        Index(None, "search_key", "id"),
    )

    developer_id: Mapped[UUID] = mapped_column(ForeignKey("developers.id"))
    city: Mapped[str]
    city_search_key: Mapped[str] = mapped_column(default="")
    district: Mapped[str] = mapped_column(default="")
    district_search_key: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    # Ids of media files in display order; the first is the cover.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    commission_rate: Mapped[PercentColumn]
    is_hot_launch: Mapped[bool] = mapped_column(default=False)
    launched_at: Mapped[datetime | None]
    # The starting price while the project has no available unit.
    launch_price_egp: Mapped[EgpColumn | None]
    created_at: Mapped[InsertTimeColumn]

    developer: Mapped[Developer] = relationship(lazy="raise")

    @validates("city", "district")
    def update_location_search_key(self, field_name: str, location: str) -> str:
        setattr(self, f"{field_name}_search_key", build_search_key(location))
        return location

    @property
    def photos(self) -> list[str]:
        return [build_media_url(photo_id) for photo_id in self.photo_ids]

    @property
    def thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.photo_ids[0]) if self.photo_ids else None


class LaunchAnnouncement(Base):
    """A queue: publishing a launch inserts a row, and the job that notifies members deletes it."""

    __tablename__ = "launch_announcements"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )


def compute_basis_points(percent_sql: str) -> Mapped[int]:
    return mapped_column(Computed(f"({percent_sql}) * 100", persisted=True))


class PaymentPlan(Entity):
    __tablename__ = "payment_plans"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"), index=True)
    name: Mapped[str]
    down_payment_pct: Mapped[PercentColumn]
    years: Mapped[int]
    frequency: Mapped[PaymentFrequency]
    discount_pct: Mapped[PercentColumn] = mapped_column(default=Decimal(0))
    maintenance_pct: Mapped[PercentColumn] = mapped_column(default=Decimal(0))
    # Serialized ExtraPayment objects.
    extra_payments: Mapped[list[JsonObject]] = mapped_column(default=list)
    # Sums of extra_payments: all, those due within UPFRONT_MONTHS, and those due on delivery.
    extra_pct: Mapped[PercentColumn] = mapped_column(server_default="0")
    upfront_extra_pct: Mapped[PercentColumn] = mapped_column(server_default="0")
    delivery_extra_pct: Mapped[PercentColumn] = mapped_column(server_default="0")
    # Integers for price_ceilings.py, where NUMERIC arithmetic is several times slower.
    total_basis_points: Mapped[int] = compute_basis_points("100 - discount_pct")
    upfront_basis_points: Mapped[int] = compute_basis_points("down_payment_pct + upfront_extra_pct")
    delivery_basis_points: Mapped[int] = compute_basis_points("delivery_extra_pct")
    balance_basis_points: Mapped[int] = compute_basis_points("100 - down_payment_pct - extra_pct")
    created_at: Mapped[InsertTimeColumn]

    @validates("extra_payments")
    def update_extra_sums(self, _: str, extra_payments: list[JsonObject]) -> list[JsonObject]:
        self.extra_pct = self.upfront_extra_pct = self.delivery_extra_pct = Decimal(0)
        for extra in extra_payments:
            pct = Decimal(str(extra["pct"]))
            self.extra_pct += pct
            if extra["after_months"] is None:
                self.delivery_extra_pct += pct
            elif extra["after_months"] <= UPFRONT_MONTHS:
                self.upfront_extra_pct += pct
        return extra_payments
