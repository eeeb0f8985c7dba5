from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.cils.models import ACTIVE_CIL_STATUSES, Cil, CilStatus
from moftah.core.clock import get_now
from moftah.leads.erasure import ERASED_CLIENT_NAME


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Withdraw the member's active CILs, and remove the client's details from all of them."""
    update_own_cils = update(Cil).where(Cil.member_id == member_id)
    await session.execute(
        update_own_cils.where(Cil.status.in_(ACTIVE_CIL_STATUSES)).values(
            status=CilStatus.WITHDRAWN, withdrawn_at=get_now()
        )
    )
    await session.execute(
        update_own_cils.values(client_name=ERASED_CLIENT_NAME, phone="", rejection_reason=None)
    )
