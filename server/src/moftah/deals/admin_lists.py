"""The console's lists of all deals and payouts, newest deal first."""

from sqlalchemy import ColumnElement, or_
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.core.pagination import Page, fetch_page
from moftah.core.search import build_number_condition
from moftah.core.text import build_search_key
from moftah.deals.admin_schemas import AdminDeal, AdminDealQuery, AdminPayoutQuery
from moftah.deals.lists import build_payout_condition, build_stage_conditions
from moftah.deals.models import Deal
from moftah.deals.records import build_participant_condition
from moftah.deals.views import SELECT_ADMIN_DEALS, build_admin_deal
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Member


async def list_all_deals(
    session: AsyncSession, query: AdminDealQuery | AdminPayoutQuery
) -> Page[AdminDeal]:
    return await fetch_page(
        session,
        SELECT_ADMIN_DEALS.where(*build_admin_conditions(query)),
        query=query,
        sort_columns=[Deal.number],
        is_descending=True,
        build_item=build_admin_deal,
    )


def build_admin_conditions(query: AdminDealQuery | AdminPayoutQuery) -> list[ColumnElement[bool]]:
    if isinstance(query, AdminDealQuery):
        conditions = build_stage_conditions(query)
    else:
        conditions = [build_payout_condition(query)]
    if query.member_id is not None:
        conditions.append(build_participant_condition(query.member_id))
    if search_key := build_search_key(query.search_query or ""):
        conditions.append(build_search_condition(search_key))
    return conditions


def build_search_condition(search_key: str) -> ColumnElement[bool]:
    return or_(
        Deal.owner.has(Member.search_key.contains(search_key)),
        Deal.lead.has(Lead.search_key.contains(search_key)),
        Deal.unit.has(Unit.search_key.contains(search_key)),
        Deal.unit.has(Unit.project.has(Project.search_key.contains(search_key))),
        build_number_condition(search_key, Deal.number, prefix="D-"),
    )
