"""Consumes the unit events of syncs, and tells the members who are selling those units."""

from datetime import datetime, timedelta

from sqlalchemy import CTE, Subquery, delete, false, func, select, true, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.alerts.candidates import build_candidate_upsert
from moftah.alerts.messages import UnitChange, build_unit_change_notification
from moftah.catalog.models import Project
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal
from moftah.inventory.models import Unit, UnitEvent, UnitEventKind
from moftah.members.models import Member, MemberStatus
from moftah.notifications.service import Delivery
from moftah.quotes.models import Quote

QUOTE_ALERT_DURATION = timedelta(days=30)


async def consume_unit_events(session: AsyncSession, *, now: datetime) -> list[Delivery]:
    """Replace the committed events with match candidates, and return the alerts that they cause.

    It is one statement, so an import that commits meanwhile leaves all its events for the next run.
    """
    changes = build_net_changes()
    subscribers = build_subscribers(changes, now=now)
    is_repriced = changes.c.price_egp != changes.c.previous_price_egp
    rows = await session.execute(
        select(
            subscribers.c.member_id,
            subscribers.c.has_deal,
            changes.c.unit_id,
            changes.c.previous_price_egp,
            changes.c.price_egp,
            Unit.is_listed,
            Unit.code,
            Project.name.label("project_name"),
        )
        .join_from(changes, subscribers, subscribers.c.unit_id == changes.c.unit_id)
        .join(Member, Member.id == subscribers.c.member_id)
        .join(Unit, Unit.id == changes.c.unit_id)
        .join(Unit.project)
        .where(
            Member.status == MemberStatus.ACTIVE,
            (Unit.is_listed & is_repriced) | (~Unit.is_listed & changes.c.is_unlisted),
        )
        .add_cte(build_candidate_upsert(changes, found_at=now).cte())
    )
    return [
        Delivery(row.member_id, build_unit_change_notification(UnitChange.model_validate(row)))
        for row in rows
    ]


def build_net_changes() -> CTE:
    """Return a CTE that deletes every event and has one row per changed unit."""
    events = delete(UnitEvent).returning(*UnitEvent.__table__.c).cte("events").c
    first_prices = func.array_agg(aggregate_order_by(events.previous_price_egp, events.created_at))
    last_prices = func.array_agg(aggregate_order_by(events.price_egp, events.created_at.desc()))
    return (
        select(
            events.unit_id,
            func.bool_or(events.kind == UnitEventKind.RELEASED).label("is_released"),
            func.bool_or(events.kind == UnitEventKind.UNLISTED).label("is_unlisted"),
            first_prices[1].label("previous_price_egp"),
            last_prices[1].label("price_egp"),
        )
        .group_by(events.unit_id)
        .cte("changes")
    )


def build_subscribers(changes: CTE, *, now: datetime) -> Subquery:
    """Return one row per changed unit and member who has an open deal or a recent quote on it."""
    changed_ids = select(changes.c.unit_id)
    deals = select(Deal.unit_id, Deal.owner_id.label("member_id"), true().label("is_deal")).where(
        Deal.unit_id.in_(changed_ids), Deal.stage.in_(ACTIVE_DEAL_STAGES)
    )
    quotes = select(Quote.unit_id, Quote.member_id, false()).where(
        Quote.unit_id.in_(changed_ids), Quote.created_at >= now - QUOTE_ALERT_DURATION
    )
    records = union_all(deals, quotes).subquery().c
    return (
        select(records.unit_id, records.member_id, func.bool_or(records.is_deal).label("has_deal"))
        .group_by(records.unit_id, records.member_id)
        .subquery()
    )
