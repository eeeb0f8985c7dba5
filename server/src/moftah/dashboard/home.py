"""Everything that a member's Home screen shows."""

from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.service import MemberIdentity
from moftah.catalog.models import Project
from moftah.cils.models import Cil
from moftah.core.clock import CAIRO, get_cairo_date
from moftah.dashboard.schemas import HomeFollowUp, HomeSummary, HomeVisit, MemberMilestones
from moftah.deals.earnings import count_active_deals, get_earnings_totals
from moftah.deals.models import DealSplit
from moftah.inventory.projects import list_hot_launches
from moftah.leads.models import OPEN_LEAD_STATUSES, Lead, LeadStatus
from moftah.notifications.inbox import list_notifications
from moftah.notifications.schemas import NotificationQuery
from moftah.quotes.models import Quote
from moftah.visits.models import Visit, VisitSlot, VisitStatus

MAX_LAUNCHES = 10
MAX_VISITS = 20
MAX_FOLLOW_UPS = 4
MAX_RECENT_UPDATES = 5


async def get_home_summary(session: AsyncSession, *, member: MemberIdentity) -> HomeSummary:
    is_own_lead = Lead.owner_id == member.id
    open_lead_count = select(func.count()).where(is_own_lead, Lead.status.in_(OPEN_LEAD_STATUSES))
    due_follow_up_count = select(func.count()).where(build_due_follow_up_condition(member.id))
    is_deal_share = (DealSplit.member_id == member.id) & DealSplit.deal_id.is_not(None)
    result = await session.execute(
        select(
            open_lead_count.label("open_lead_count"),
            due_follow_up_count.label("due_follow_up_count"),
            exists().where(is_own_lead).label("has_lead"),
            exists().where(Cil.member_id == member.id).label("has_cil"),
            exists().where(Quote.member_id == member.id).label("has_quote"),
            exists().where(is_deal_share).label("has_deal"),
        )
    )
    aggregates = result.one()
    earnings = await get_earnings_totals(session, member_id=member.id)
    notifications = await list_notifications(
        session, member=member, query=NotificationQuery(limit=MAX_RECENT_UPDATES)
    )
    return HomeSummary(
        hot_launches=await list_hot_launches(session, limit=MAX_LAUNCHES),
        open_lead_count=aggregates.open_lead_count,
        active_deal_count=await count_active_deals(session, member_id=member.id),
        pending_payout_egp=earnings.expected_egp + earnings.invoiced_egp,
        invoiced_payout_egp=earnings.invoiced_egp,
        visits=await list_visits_today(session, member_id=member.id),
        follow_ups=await list_due_follow_ups(session, member_id=member.id),
        due_follow_up_count=aggregates.due_follow_up_count,
        recent_updates=notifications.items,
        milestones=MemberMilestones.model_validate(aggregates),
    )


def get_cairo_day_start(*, days_from_today: int) -> datetime:
    return datetime.combine(get_cairo_date() + timedelta(days=days_from_today), time.min, CAIRO)


def build_due_follow_up_condition(member_id: UUID) -> ColumnElement[bool]:
    """Match the member's leads whose follow-up is today or overdue."""
    return (
        (Lead.owner_id == member_id)
        & (Lead.status != LeadStatus.LOST)
        & (Lead.follow_up_at < get_cairo_day_start(days_from_today=1))
    )


async def list_due_follow_ups(session: AsyncSession, *, member_id: UUID) -> list[HomeFollowUp]:
    """Return the latest due follow-ups in chronological order, so old ones do not hide today's."""
    rows = await session.execute(
        select(
            Lead.id.label("lead_id"),
            Lead.name.label("lead_name"),
            Lead.phone.label("lead_phone"),
            Lead.follow_up_at.label("due_at"),
        )
        .where(build_due_follow_up_condition(member_id))
        .order_by(Lead.follow_up_at.desc(), Lead.id)
        .limit(MAX_FOLLOW_UPS)
    )
    return [HomeFollowUp.model_validate(row) for row in reversed(rows.all())]


async def list_visits_today(session: AsyncSession, *, member_id: UUID) -> list[HomeVisit]:
    rows = await session.execute(
        select(
            Visit.id,
            Visit.starts_at,
            Project.name.label("project_name"),
            Lead.name.label("lead_name"),
            Lead.phone.label("lead_phone"),
        )
        .join(Visit.lead)
        .join(Visit.slot)
        .join(VisitSlot.project)
        .where(
            Visit.member_id == member_id,
            Visit.status == VisitStatus.BOOKED,
            Visit.starts_at >= get_cairo_day_start(days_from_today=0),
            Visit.starts_at < get_cairo_day_start(days_from_today=1),
        )
        .order_by(Visit.starts_at, Visit.id)
        .limit(MAX_VISITS)
    )
    return [HomeVisit.model_validate(row) for row in rows]
