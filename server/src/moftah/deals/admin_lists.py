"""The console's lists of all deals and payouts, newest deal first."""

from sqlalchemy import ColumnElement, or_
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.core.pagination import Page
from moftah.core.search import build_number_condition
from moftah.core.text import build_search_key
from moftah.deals.admin_schemas import AdminDeal, AdminDealQuery, AdminPayoutQuery
from moftah.deals.lists import build_payout_condition, build_stage_conditions
from moftah.deals.models import Deal
from moftah.deals.records import build_participant_condition, fetch_deal_page
from moftah.deals.views import build_admin_deal
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Member


async def list_all_deals(session: AsyncSession, query: AdminDealQuery) -> Page[AdminDeal]:
    return await fetch_admin_page(session, query, *build_stage_conditions(query))


async def list_all_payouts(session: AsyncSession, query: AdminPayoutQuery) -> Page[AdminDeal]:
    return await fetch_admin_page(session, query, build_payout_condition(query))


async def fetch_admin_page(
    session: AsyncSession,
    query: AdminDealQuery | AdminPayoutQuery,
    *conditions: ColumnElement[bool],
) -> Page[AdminDeal]:
    filters = list(conditions)
    if query.member_id is not None:
        filters.append(build_participant_condition(query.member_id))
    if search_key := build_search_key(query.search_query or ""):
        filters.append(build_search_condition(search_key))
    return await fetch_deal_page(
        session, *filters, query=query, sort_columns=[Deal.number], build_item=build_admin_deal
    )


def build_search_condition(search_key: str) -> ColumnElement[bool]:
    return or_(
        Deal.owner.has(Member.search_key.contains(search_key)),
        Deal.lead.has(Lead.search_key.contains(search_key)),
        Deal.unit.has(Unit.search_key.contains(search_key)),
        Deal.unit.has(Unit.project.has(Project.search_key.contains(search_key))),
        build_number_condition(search_key, Deal.number, prefix="D-"),
    )
