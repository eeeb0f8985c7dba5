from datetime import datetime
from uuid import UUID

from moftah.core.schemas import ApiModel
from moftah.leads.models import LeadSource
from moftah.leads.schemas import LeadCreate, LeadQuery, LeadSummary
from moftah.members.schemas import MemberReference


class AdminLeadQuery(LeadQuery):
    owner_id: UUID | None = None
    source: LeadSource | None = None


class LeadAssignment(LeadCreate):
    owner_id: UUID


class LeadReassignment(ApiModel):
    """currentOwnerId is the owner that the admin saw. The answer is 409 if it has changed."""

    owner_id: UUID
    current_owner_id: UUID


class AdminLeadSummary(LeadSummary):
    owner: MemberReference
    received_at: datetime
    can_reassign: bool
