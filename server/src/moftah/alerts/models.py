from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from moftah.core.models import Base, EgpColumn, InsertTimeColumn, JsonObject


class SavedSearch(Base):
    """The unit filters that a member saved to a lead. They apply while that member owns it."""

    __tablename__ = "saved_searches"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id"), primary_key=True)
    # Serialized UnitFilters without the unset fields.
    filters: Mapped[JsonObject]
    # The match candidates found up to this time are already reported, or older than the search.
    checked_at: Mapped[InsertTimeColumn]


class MatchCandidate(Base):
    """A unit that a sync released or made cheaper in the last 7 days."""

    __tablename__ = "match_candidates"

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), primary_key=True)
    is_released: Mapped[bool]
    previous_price_egp: Mapped[EgpColumn]
    # The time of the alert job's run. Runs are serial, so these times are in commit order.
    found_at: Mapped[datetime] = mapped_column(index=True)
