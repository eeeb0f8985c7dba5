"""The daily alert about the new and cheaper units that match a lead's saved search."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.match_counts import count_matches
from moftah.alerts.messages import MatchCount, build_matches_notification
from moftah.alerts.models import MatchCandidate, SavedSearch
from moftah.core.clock import CAIRO
from moftah.core.database import fetch_rows
from moftah.leads.models import OPEN_LEAD_STATUSES, Lead
from moftah.members.models import Member, MemberStatus
from moftah.notifications.models import Notification, NotificationKind
from moftah.notifications.service import Delivery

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
    searches = await fetch_rows(
        session,
        select(SavedSearch, Lead.name.label("lead_name"))
        .join(Lead, (Lead.id == SavedSearch.lead_id) & (Lead.owner_id == SavedSearch.member_id))
        .join(Lead.owner)
        .where(is_due, Lead.status.in_(OPEN_LEAD_STATUSES), Member.status == MemberStatus.ACTIVE),
    )
    await session.execute(
        update(SavedSearch).where(is_due).values(checked_at=now),
        execution_options={"synchronize_session": False},
    )
    if not searches:
        return []
    deliveries = []
    for search_index, unit_count, lowest_price_egp in await count_matches(session, searches):
        search = searches[search_index]
        matches = MatchCount(search.lead_id, search.lead_name, unit_count, lowest_price_egp)
        deliveries.append(Delivery(search.member_id, build_matches_notification(matches)))
    return deliveries
