from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from moftah.catalog.models import Project
from moftah.cils.conditions import build_active_condition, build_status_condition
from moftah.cils.errors import CilConflictError, CilNotActiveError
from moftah.cils.models import Cil, CilStatus
from moftah.cils.schemas import CilQuery, CilSummary
from moftah.core.clock import get_now
from moftah.core.errors import RecordNotFoundError
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import build_per_row_exists
from moftah.leads.models import Lead


async def find_active_cil(session: AsyncSession, *, phone: str, project_id: UUID) -> Cil | None:
    active_cils = await session.scalars(
        select(Cil).where(
            Cil.phone == phone, Cil.project_id == project_id, build_active_condition()
        )
    )
    return active_cils.first()


async def require_unprotected_client(
    session: AsyncSession, *, phone: str, project_id: UUID, member_id: UUID
) -> None:
    """Raise CilConflictError if a member other than member_id holds the active CIL."""
    cil = await find_active_cil(session, phone=phone, project_id=project_id)
    if cil and cil.member_id != member_id:
        raise build_conflict_error(project_id)


def build_conflict_error(project_id: UUID) -> CilConflictError:
    return CilConflictError(
        f"another member holds an active CIL for this phone and project_id={project_id}"
    )


async def has_active_cil(session: AsyncSession, *, lead_id: UUID) -> bool:
    condition = exists().where(Cil.lead_id == lead_id, build_active_condition())
    return bool(await session.scalar(select(condition)))


def build_lead_protection_condition() -> ColumnElement[bool]:
    """Return a condition, correlated to Lead, for the leads with an unexpired approved CIL."""
    return build_per_row_exists(Cil.lead_id == Lead.id, build_status_condition(CilStatus.APPROVED))


def select_cils() -> Select[Cil]:
    """Return a statement that loads CILs with their lead, project and developer."""
    return (
        select(Cil)
        .join(Cil.lead)
        .join(Cil.project)
        .join(Project.developer)
        .options(
            contains_eager(Cil.lead), contains_eager(Cil.project).contains_eager(Project.developer)
        )
    )


async def get_cil(
    session: AsyncSession, cil_id: UUID, *conditions: ColumnElement[bool], for_update: bool = False
) -> Cil:
    statement = select_cils().where(Cil.id == cil_id, *conditions)
    if for_update:
        statement = statement.with_for_update(of=Cil)
    cil = await session.scalar(statement)
    if cil is None:
        raise RecordNotFoundError(Cil, cil_id)
    return cil


async def get_own_cil(
    session: AsyncSession, *, cil_id: UUID, member_id: UUID, for_update: bool = False
) -> Cil:
    return await get_cil(session, cil_id, Cil.member_id == member_id, for_update=for_update)


async def list_cils(session: AsyncSession, *, member_id: UUID, query: CilQuery) -> Page[CilSummary]:
    statement = select_cils().where(Cil.member_id == member_id)
    if query.lead_id:
        statement = statement.where(Cil.lead_id == query.lead_id)
    if query.is_active is not None:
        is_active = build_active_condition()
        statement = statement.where(is_active if query.is_active else ~is_active)
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Cil.submitted_at, Cil.id],
        is_descending=True,
        build_item=lambda row: CilSummary.model_validate(row.Cil),
    )


async def withdraw_cil(session: AsyncSession, *, cil_id: UUID, member_id: UUID) -> Cil:
    cil = await get_own_cil(session, cil_id=cil_id, member_id=member_id, for_update=True)
    if not cil.is_active:
        raise CilNotActiveError(f"Cil with id={cil_id} has status={cil.current_status}")
    cil.status = CilStatus.WITHDRAWN
    cil.withdrawn_at = get_now()
    return cil
