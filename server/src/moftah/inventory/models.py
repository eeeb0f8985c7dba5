from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from moftah.catalog.models import Project
from moftah.core.models import Base, EgpColumn, Entity, InsertTimeColumn
from moftah.core.text import build_search_key
from moftah.inventory.enums import UnitStatus, UnitType

# Every column that a search filters or sorts by.
SEARCH_COLUMN_NAMES = (
    "revision_number",
    "project_id",
    "price_egp",
    "delivery_sort_date",
    "bedroom_count",
    "delivery_date",
    "status",
    "type",
    "area_m2",
    "search_key",
    "price_per_m2_egp",
    "id",
)


def build_search_index(name: str, *leading_names: str) -> Index:
    """Return a covering index, from which a search finds and counts units without the table."""
    other_names = [column for column in SEARCH_COLUMN_NAMES if column not in leading_names]
    return Index(name, *leading_names, *other_names, postgresql_where=text("is_listed"))


class InventoryRevision(Base):
    """One import that changes units. It commits together with the units that carry its number."""

    __tablename__ = "inventory_revisions"

    number: Mapped[int] = mapped_column(Identity(), primary_key=True)
    created_at: Mapped[InsertTimeColumn]


class Unit(Entity):
    __tablename__ = "units"
    __table_args__ = (
        UniqueConstraint("project_id", "code"),
        CheckConstraint("price_egp > 0 AND area_m2 > 0", name="positive_price_and_area"),
        Index(None, "source_id", "is_listed"),
        build_search_index("ix_units_price", "price_egp", "id"),
        build_search_index("ix_units_area", "area_m2", "id"),
        build_search_index("ix_units_price_per_m2", "price_per_m2_egp", "id"),
        build_search_index("ix_units_delivery", "delivery_sort_date", "id"),
        build_search_index("ix_units_project", "project_id", "status", "price_egp"),
        build_search_index("ix_units_type", "status", "type", "bedroom_count", "price_egp"),
        Index(
            "ix_units_search_key",
            "search_key",
            postgresql_using="gin",
            postgresql_ops={"search_key": "gin_trgm_ops"},
        ),
        # A search reads the table for each page that changed since the last vacuum.
        {
            "postgresql_with": {
                "autovacuum_vacuum_scale_factor": 0.01,
                "autovacuum_vacuum_insert_scale_factor": 0.01,
            }
        },
    )

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    # The sheet source that listed the unit last.
    source_id: Mapped[UUID | None] = mapped_column(ForeignKey("sheet_sources.id"))
    code: Mapped[str]
    search_key: Mapped[str]
    type: Mapped[UnitType | None]
    type_label: Mapped[str | None]
    bedroom_count: Mapped[int | None]
    floor: Mapped[int | None]
    floor_label: Mapped[str | None]
    finishing: Mapped[str | None]
    area_m2: Mapped[Decimal] = mapped_column(Numeric(10, 2))
    price_egp: Mapped[EgpColumn]
    price_per_m2_egp: Mapped[EgpColumn] = mapped_column(
        Computed("round(price_egp / area_m2)", persisted=True)
    )
    delivery_date: Mapped[date | None]
    # The sheet's own words where they are not a calendar date, such as "4 Years".
    delivery_label: Mapped[str | None]
    is_ready_to_move: Mapped[bool] = mapped_column(default=False)
    # Sorts ready units first and unknown delivery dates last.
    delivery_sort_date: Mapped[date] = mapped_column(
        Computed(
            "CASE WHEN is_ready_to_move THEN DATE '0001-01-01' "
            "ELSE COALESCE(delivery_date, DATE '9999-12-31') END",
            persisted=True,
        )
    )
    is_listed: Mapped[bool] = mapped_column(default=True)

    # A sync writes only sheet_status and a deal only hold_status; status is the stricter of them.
    sheet_status: Mapped[UnitStatus] = mapped_column(default=UnitStatus.AVAILABLE)
    hold_status: Mapped[UnitStatus | None]
    status: Mapped[UnitStatus] = mapped_column(
        Computed(
            "CASE WHEN sheet_status = 'sold' THEN 'sold' "
            "ELSE COALESCE(hold_status, sheet_status) END",
            persisted=True,
        )
    )
    # When a sync added the unit. Null for a source's first import, whose units are of unknown age.
    released_at: Mapped[datetime | None]
    # The InventoryRevision that last wrote the sheet's values, or 0.
    revision_number: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[InsertTimeColumn]
    updated_at: Mapped[InsertTimeColumn]

    project: Mapped[Project] = relationship(lazy="raise")

    @validates("code")
    def update_search_key(self, _: str, code: str) -> str:
        self.search_key = build_search_key(code)
        return code


class UnitPriceChange(Entity):
    __tablename__ = "unit_price_changes"
    __table_args__ = (Index(None, "unit_id", "changed_at"), Index(None, "changed_at"))

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    previous_price_egp: Mapped[EgpColumn]
    price_egp: Mapped[EgpColumn]
    changed_at: Mapped[InsertTimeColumn]


class UnitEventKind(StrEnum):
    # The unit was added, listed again, or freed by its developer.
    RELEASED = "released"
    REPRICED = "repriced"
    UNLISTED = "unlisted"


class UnitEvent(Entity):
    """A queue: a sync inserts in its own transaction, and the alert job deletes what it reports."""

    __tablename__ = "unit_events"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    kind: Mapped[UnitEventKind]
    previous_price_egp: Mapped[EgpColumn]
    price_egp: Mapped[EgpColumn]
    created_at: Mapped[InsertTimeColumn]
