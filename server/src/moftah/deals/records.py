"""Loading of deals with everything that their rules, views and messages read."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from moftah.catalog.models import Project
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import ItemT, Page, PageQuery, SortColumn, join_to_page, load_page
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit
from moftah.inventory.models import Unit
from moftah.leads.models import Lead
from moftah.members.models import Member

# In descending order: contract, reservation, eoi, then closed and cancelled deals.
STAGE_RANK = case(
    {stage.value: rank for rank, stage in enumerate(ACTIVE_DEAL_STAGES, start=1)},
    value=Deal.stage,
    else_=0,
)
MEMBER_REFERENCE_COLUMNS = (Member.full_name, Member.firm_name, Member.type)
SELECT_LISTED_DEALS = select(Deal).options(
    joinedload(Deal.lead).load_only(Lead.name, raiseload=True),
    joinedload(Deal.owner).load_only(*MEMBER_REFERENCE_COLUMNS, raiseload=True),
    joinedload(Deal.unit)
    .load_only(Unit.code, Unit.area_m2, Unit.price_egp, raiseload=True)
    .joinedload(Unit.project)
    .load_only(Project.name, Project.city, Project.photo_ids, raiseload=True),
    selectinload(Deal.splits)
    .joinedload(DealSplit.member)
    .load_only(*MEMBER_REFERENCE_COLUMNS, raiseload=True),
)


def select_deals(*conditions: ColumnElement[bool]) -> Select[Deal]:
    return (
        select(Deal)
        .options(
            joinedload(Deal.lead),
            joinedload(Deal.owner),
            joinedload(Deal.unit).joinedload(Unit.project),
            selectinload(Deal.splits).joinedload(DealSplit.member),
        )
        .where(*conditions)
    )


def build_participant_condition(member_id: UUID) -> ColumnElement[bool]:
    """Return a condition for the deals that member_id owns or has a share in."""
    return Deal.splits.any(DealSplit.member_id == member_id)


async def fetch_deal_page(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    query: PageQuery,
    sort_columns: Sequence[SortColumn],
    build_item: Callable[[Deal], ItemT],
) -> Page[ItemT]:
    """Return a page in descending order. Only the related columns that lists show are loaded."""
    statement = join_to_page(
        SELECT_LISTED_DEALS,
        select(Deal.id).where(*conditions),
        sort_columns,
        is_descending=True,
        has_cursor=query.cursor is not None,
    )
    return await load_page(
        session,
        statement,
        query=query,
        sort_columns=sort_columns,
        build_item=lambda row: build_item(row.Deal),
    )


async def get_deal(session: AsyncSession, deal_id: UUID, *conditions: ColumnElement[bool]) -> Deal:
    deal = await session.scalar(
        select_deals(Deal.id == deal_id, *conditions).execution_options(populate_existing=True)
    )
    if deal is None:
        raise RecordNotFoundError(Deal, deal_id)
    return deal
