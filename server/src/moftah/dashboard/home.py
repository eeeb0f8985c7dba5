"""Everything that a member's Home screen shows."""

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.auth.service import MemberIdentity
from moftah.catalog.models import Project
from moftah.cils.models import Cil
from moftah.core.clock import get_cairo_day_bounds
from moftah.core.database import fetch_rows
from moftah.dashboard.schemas import HomeFollowUp, HomeSummary, HomeVisit, MemberMilestones
from moftah.deals.earnings import SELECT_SHARE_TOTALS
from moftah.deals.models import DealSplit
from moftah.inventory.projects import list_hot_launches
from moftah.leads.models import OPEN_LEAD_STATUSES, Lead
from moftah.leads.service import build_due_follow_up_condition
from moftah.notifications.inbox import list_notifications
from moftah.notifications.schemas import NotificationQuery
from moftah.quotes.models import Quote
from moftah.visits.models import Visit, VisitSlot, VisitStatus

MAX_LAUNCHES = 10
MAX_VISITS = 20
MAX_FOLLOW_UPS = 4
MAX_RECENT_UPDATES = 5

# The statements are built once, because a launch makes every open app request Home at once.
MEMBER_ID = bindparam("member_id", type_=Lead.owner_id.type)
DAY_START = bindparam("day_start", type_=Visit.starts_at.type)
DAY_END = bindparam("day_end", type_=Visit.starts_at.type)

IS_OWN_LEAD = Lead.owner_id == MEMBER_ID
IS_FOLLOW_UP_DUE = IS_OWN_LEAD & build_due_follow_up_condition(DAY_END)
IS_OPEN_LEAD = IS_OWN_LEAD & Lead.status.in_(OPEN_LEAD_STATUSES)
IS_DEAL_SHARE = (DealSplit.member_id == MEMBER_ID) & DealSplit.deal_id.is_not(None)

SELECT_AGGREGATES = select(
    SELECT_SHARE_TOTALS.subquery(),
    select(func.count()).where(IS_OPEN_LEAD).label("open_lead_count"),
    select(func.count()).where(IS_FOLLOW_UP_DUE).label("due_follow_up_count"),
    exists().where(IS_OWN_LEAD).label("has_lead"),
    exists().where(Cil.member_id == MEMBER_ID).label("has_cil"),
    exists().where(Quote.member_id == MEMBER_ID).label("has_quote"),
    exists().where(IS_DEAL_SHARE).label("has_deal"),
)

# Latest first, so that long overdue follow-ups do not hide today's.
SELECT_DUE_FOLLOW_UPS = (
    select(
        Lead.id.label("lead_id"),
        Lead.name.label("lead_name"),
        Lead.phone.label("lead_phone"),
        Lead.follow_up_at.label("due_at"),
    )
    .where(IS_FOLLOW_UP_DUE)
    .order_by(Lead.follow_up_at.desc(), Lead.id)
    .limit(MAX_FOLLOW_UPS)
)

SELECT_VISITS_OF_DAY = (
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
        Visit.member_id == MEMBER_ID,
        IS_OWN_LEAD,
        Visit.status == VisitStatus.BOOKED,
        Visit.starts_at >= DAY_START,
        Visit.starts_at < DAY_END,
    )
    .order_by(Visit.starts_at, Visit.id)
    .limit(MAX_VISITS)
)


async def get_home_summary(session: AsyncSession, *, member: MemberIdentity) -> HomeSummary:
    day_start, day_end = get_cairo_day_bounds()
    parameters = {"member_id": member.id, "day_start": day_start, "day_end": day_end}

    (aggregates,) = await fetch_rows(session, SELECT_AGGREGATES, parameters)
    visits = await fetch_rows(session, SELECT_VISITS_OF_DAY, parameters)
    follow_ups = await fetch_rows(session, SELECT_DUE_FOLLOW_UPS, parameters)
    notifications = await list_notifications(
        session, member=member, query=NotificationQuery(limit=MAX_RECENT_UPDATES)
    )
    return HomeSummary(
        hot_launches=await list_hot_launches(session, limit=MAX_LAUNCHES),
        open_lead_count=aggregates.open_lead_count,
        active_deal_count=aggregates.active_deal_count,
        pending_payout_egp=aggregates.expected_egp + aggregates.invoiced_egp,
        invoiced_payout_egp=aggregates.invoiced_egp,
        visits=[HomeVisit.model_validate(row) for row in visits],
        follow_ups=[HomeFollowUp.model_validate(row) for row in reversed(follow_ups)],
        due_follow_up_count=aggregates.due_follow_up_count,
        recent_updates=notifications.items,
        milestones=MemberMilestones.model_validate(aggregates),
    )
