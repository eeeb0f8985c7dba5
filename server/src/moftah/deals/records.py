"""Loading of deals with everything that their rules, previews and messages read."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from moftah.core.errors import RecordNotFoundError
from moftah.deals.models import ACTIVE_DEAL_STAGES, Deal, DealSplit
from moftah.inventory.models import Unit

# In descending order: contract, reservation, eoi, then closed and cancelled deals.
STAGE_RANK = case(
    {stage.value: rank for rank, stage in enumerate(ACTIVE_DEAL_STAGES, start=1)},
    value=Deal.stage,
    else_=0,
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


async def get_deal(session: AsyncSession, deal_id: UUID, *conditions: ColumnElement[bool]) -> Deal:
    deal = await session.scalar(
        select_deals(Deal.id == deal_id, *conditions).execution_options(populate_existing=True)
    )
    if deal is None:
        raise RecordNotFoundError(Deal, deal_id)
    return deal
