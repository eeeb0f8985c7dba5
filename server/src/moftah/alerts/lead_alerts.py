"""The daily alert about the new and cheaper units that match a lead's saved search."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.match_counts import select_match_counts
from moftah.alerts.messages import MatchCount, build_matches_notification
from moftah.alerts.models import MatchCandidate, SavedSearch
from moftah.core.clock import CAIRO
from moftah.leads.models import OPEN_LEAD_STATUSES, Lead
from moftah.members.models import Member, MemberStatus
from moftah.notifications.batches import Delivery
from moftah.notifications.models import Notification, NotificationKind

DEFERRED_ALERT_TIME = time(9)


def build_due_condition(now: datetime) -> ColumnElement[bool]:
    """Return whether a search has unchecked candidates and its lead has had no alert today.

    Yesterday's alert counts until DEFERRED_ALERT_TIME, so that no alert is deferred to midnight.
    """
    cairo_now = now.astimezone(CAIRO)
    period_start = datetime.combine(cairo_now.date(), time.min, CAIRO)
    if cairo_now.time() < DEFERRED_ALERT_TIME:
        period_start -= timedelta(days=1)
    recent_alerts = select(Notification.id).where(
        Notification.member_id == SavedSearch.member_id,
        Notification.created_at >= period_start,
        Notification.kind == NotificationKind.LEAD_MATCHES_FOUND,
        Notification.ref_id == SavedSearch.lead_id,
    )
    last_found_at = select(func.max(MatchCandidate.found_at)).scalar_subquery()
    return (SavedSearch.checked_at < last_found_at) & ~recent_alerts.exists()


async def check_saved_searches(session: AsyncSession, *, now: datetime) -> list[Delivery]:
    """Mark the due searches as checked, and return the alerts of those that have matches."""
    is_due = build_due_condition(now)
    counts = select_match_counts(is_due).subquery()
    rows = await session.execute(
        select(counts, Lead.name.label("lead_name"))
        .join(Lead, (Lead.id == counts.c.lead_id) & (Lead.owner_id == counts.c.member_id))
        .join(Lead.owner)
        .where(Lead.status.in_(OPEN_LEAD_STATUSES), Member.status == MemberStatus.ACTIVE)
    )
    await session.execute(
        update(SavedSearch).where(is_due).values(checked_at=now),
        execution_options={"synchronize_session": False},
    )
    return [
        Delivery(row.member_id, build_matches_notification(MatchCount.model_validate(row)))
        for row in rows
    ]
