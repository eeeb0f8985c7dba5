from datetime import datetime
from uuid import UUID

from moftah.core.pagination import PageQuery
from moftah.core.phone import Phone
from moftah.core.schemas import ApiModel, LongText, Name, PositiveEgp, SearchQuery
from moftah.leads.models import LeadSource, LeadStatus


class LeadCreate(ApiModel):
    """The client generates id, so that a repeated request creates one lead."""

    id: UUID
    name: Name
    phone: Phone
    interest: LongText | None = None
    budget_egp: PositiveEgp | None = None


class LeadQuery(PageQuery):
    search_query: SearchQuery | None = None


class LeadSummary(ApiModel):
    id: UUID
    name: str
    phone: str
    interest: str | None
    budget_egp: int | None
    status: LeadStatus
    source: LeadSource
    created_at: datetime
