from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.leads.models import OPEN_LEAD_STATUSES, Lead, LeadNote, LeadSource, LeadStatus

ERASED_CLIENT_NAME = "Deleted client"


async def erase_member_data(session: AsyncSession, *, member_id: UUID) -> None:
    """Delete the member's notes and follow-ups, and anonymize the leads that they entered.

    The rows remain because deals reference them. A lead that the network assigned keeps its
    details, so that an admin can reassign it.
    """
    update_owned_leads = update(Lead).where(Lead.owner_id == member_id)
    update_entered_leads = update_owned_leads.where(Lead.source == LeadSource.SELF)
    await session.execute(delete(LeadNote).where(LeadNote.author_id == member_id))
    await session.execute(update_owned_leads.values(follow_up_at=None))
    await session.execute(
        update_entered_leads.values(
            name=ERASED_CLIENT_NAME, search_key="", phone="", interest=None, budget_egp=None
        )
    )
    await session.execute(
        update_entered_leads.where(Lead.status.in_(OPEN_LEAD_STATUSES)).values(
            status=LeadStatus.LOST
        )
    )
