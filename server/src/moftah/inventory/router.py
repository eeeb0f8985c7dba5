from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from moftah.auth.dependencies import require_member
from moftah.catalog.service import list_cities, list_developers
from moftah.core.dependencies import DatabaseSession
from moftah.inventory import service
from moftah.inventory.filters import resolve_unit_criteria
from moftah.inventory.schemas import (
    UnitCount,
    UnitDetail,
    UnitFilterOptions,
    UnitFilters,
    UnitPage,
    UnitQuery,
)
from moftah.inventory.search import count_units, search_units

router = APIRouter(tags=["inventory"], dependencies=[Depends(require_member)])


@router.get("/units")
async def list_units(query: Annotated[UnitQuery, Query()], session: DatabaseSession) -> UnitPage:
    return await search_units(session, query)


@router.get("/unit-count")
async def get_unit_count(
    filters: Annotated[UnitFilters, Query()], session: DatabaseSession
) -> UnitCount:
    criteria = await resolve_unit_criteria(session, filters)
    return UnitCount(total_count=await count_units(session, criteria))


@router.get("/unit-filter-options")
async def get_unit_filter_options(session: DatabaseSession) -> UnitFilterOptions:
    return UnitFilterOptions(
        cities=await list_cities(session), developers=await list_developers(session)
    )


@router.get("/units/{unit_id}")
async def get_unit(unit_id: UUID, session: DatabaseSession) -> UnitDetail:
    return await service.get_unit_detail(session, unit_id=unit_id)
