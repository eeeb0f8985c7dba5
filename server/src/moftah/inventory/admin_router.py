from typing import Annotated

from fastapi import APIRouter, Query

from moftah.core.dependencies import DatabaseSession
from moftah.core.pagination import Page
from moftah.inventory.schemas import AdminUnitQuery, AdminUnitSummary
from moftah.inventory.search import search_all_units

router = APIRouter(tags=["admin-inventory"])


@router.get("/units")
async def list_all_units(
    query: Annotated[AdminUnitQuery, Query()], session: DatabaseSession
) -> Page[AdminUnitSummary]:
    return await search_all_units(session, query)
