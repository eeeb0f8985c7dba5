from datetime import datetime
from uuid import UUID

from moftah.catalog.schemas import ProjectSummary
from moftah.core.schemas import ApiModel
from moftah.notifications.schemas import NotificationSummary


class HomeVisit(ApiModel):
    id: UUID
    starts_at: datetime
    project_name: str
    lead_name: str
    lead_phone: str


class HomeFollowUp(ApiModel):
    lead_id: UUID
    lead_name: str
    lead_phone: str
    due_at: datetime


class MemberMilestones(ApiModel):
    """Which kinds of record the member has. Home derives a new member's first steps from it."""

    has_lead: bool
    has_cil: bool
    has_quote: bool
    has_deal: bool


class HomeSummary(ApiModel):
    """invoicedPayoutEgp is part of pendingPayoutEgp; followUps is part of dueFollowUpCount."""

    hot_launches: list[ProjectSummary]
    open_lead_count: int
    active_deal_count: int
    pending_payout_egp: int
    invoiced_payout_egp: int
    visits: list[HomeVisit]
    follow_ups: list[HomeFollowUp]
    due_follow_up_count: int
    recent_updates: list[NotificationSummary]
    milestones: MemberMilestones
