from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.alerts import service
from moftah.alerts.schemas import LeadMatchQuery, LeadMatchSummary, SavedSearchInput
from moftah.auth.dependencies import CurrentMember
from moftah.core.dependencies import DatabaseSession
from moftah.inventory.schemas import UnitPage
from moftah.leads.models import Lead
from moftah.leads.service import get_own_lead

router = APIRouter(tags=["alerts"])


async def load_own_lead(lead_id: UUID, member: CurrentMember, session: DatabaseSession) -> Lead:
    return await get_own_lead(session, lead_id=lead_id, owner_id=member.id)


OwnLead = Annotated[Lead, Depends(load_own_lead)]


@router.put("/leads/{lead_id}/saved-search", status_code=204)
async def save_lead_search(lead: OwnLead, body: SavedSearchInput, session: DatabaseSession) -> None:
    await service.save_search(session, lead, body)


@router.delete("/leads/{lead_id}/saved-search", status_code=204)
async def delete_lead_search(lead: OwnLead, session: DatabaseSession) -> None:
    await service.delete_search(session, lead)


@router.get("/leads/{lead_id}/match-summary")
async def get_lead_match_summary(
    lead: OwnLead, session: DatabaseSession
) -> LeadMatchSummary | None:
    """Return null if the lead has neither a saved search nor a budget."""
    return await service.summarize_matches(session, lead)


@router.get("/leads/{lead_id}/matches")
async def list_lead_matches(
    lead: OwnLead, query: Annotated[LeadMatchQuery, Query()], session: DatabaseSession
) -> UnitPage:
    """`developers` has those of the page's units, on the first page too."""
    return await service.list_matches(session, lead, query)
