"""The locks that serialize changes to deals, splits and co-broke offers.

A transaction takes those that it needs in this order, so that no two deadlock:

1. The rows of the members who become parties (lock_active_member): guard their status.
2. The deal owner (lock_owner): guards the start of a deal, and board splits that wait or move.
3. The offer row: guards the offer and its requests.
4. The lead row: guards the lead's owner and phone.
5. The deal row (lock_deal): guards the deal and its attached splits.
6. The unit row (lock_unit): guards the unit's hold.

Two steps are out of order. Moving a board split locks another deal of the same owner, which lock 2
already guards. Adding a partner takes lock 1 last, and its exclusive holders wait for no open deal.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.core.records import get_record
from moftah.deals.models import Deal
from moftah.deals.records import get_deal
from moftah.inventory.models import Unit


async def lock_owner(session: AsyncSession, owner_id: UUID) -> None:
    lock_key = func.hashtextextended(f"deal-owner:{owner_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def lock_deal(session: AsyncSession, deal_id: UUID, *conditions: ColumnElement[bool]) -> Deal:
    """Lock the deal's owner and then the deal."""
    await lock_owner(session, (await get_record(session, Deal, deal_id, *conditions)).owner_id)
    await get_record(session, Deal, deal_id, for_update=True)
    # A separate statement sees what the previous holder of the lock committed to other tables.
    return await get_deal(session, deal_id)


async def lock_unit(session: AsyncSession, unit: Unit) -> None:
    await session.refresh(
        unit, ["hold_status", "sheet_status", "is_listed"], with_for_update={"key_share": True}
    )
