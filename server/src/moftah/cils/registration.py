"""Registration of a CIL. A partial unique index allows one active CIL per phone and project."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.catalog.models import Project
from moftah.cils.errors import CilAlreadyRegisteredError
from moftah.cils.expiry import expire_overdue_cil
from moftah.cils.letter import build_letter
from moftah.cils.models import ACTIVE_STATUS_PREDICATE, Cil
from moftah.cils.schemas import CilConflictCheck, CilCreate
from moftah.cils.service import build_conflict_error, find_active_cil, get_cil
from moftah.core.errors import ConflictError
from moftah.core.records import get_record
from moftah.leads.models import Lead
from moftah.leads.service import get_own_lead
from moftah.members.service import get_member_profile
from moftah.outbox.service import enqueue_mail


async def check_conflict(
    session: AsyncSession, *, lead: Lead, project_id: UUID
) -> CilConflictCheck:
    project = await get_record(session, Project, project_id)
    cil = await find_active_cil(session, phone=lead.phone, project_id=project_id)
    if cil and cil.member_id == lead.owner_id:
        return CilConflictCheck(project_name=project.name, has_conflict=False, own_cil_id=cil.id)
    return CilConflictCheck(project_name=project.name, has_conflict=bool(cil), own_cil_id=None)


async def register_cil(session: AsyncSession, *, member_id: UUID, body: CilCreate) -> Cil:
    lead = await get_own_lead(session, lead_id=body.lead_id, owner_id=member_id, for_update=True)
    project = await get_record(session, Project, body.project_id)
    # The unique index cannot depend on the time, so an overdue CIL must leave it first.
    await expire_overdue_cil(session, phone=lead.phone, project_id=project.id)
    cil_id = await session.scalar(
        insert(Cil)
        .values(
            lead_id=lead.id,
            project_id=project.id,
            member_id=member_id,
            client_name=lead.name,
            phone=lead.phone,
        )
        .on_conflict_do_nothing(
            index_elements=[Cil.phone, Cil.project_id], index_where=ACTIVE_STATUS_PREDICATE
        )
        .returning(Cil.id)
    )
    if cil_id is None:
        raise await build_duplicate_error(session, lead=lead, project_id=project.id)

    cil = await get_cil(session, cil_id)
    if recipient := cil.project.developer.cil_email:
        member = await get_member_profile(session, member_id=member_id)
        enqueue_mail(session, build_letter(cil, member=member, recipient=recipient))
        cil.is_letter_mailed = True
    return cil


async def build_duplicate_error(
    session: AsyncSession, *, lead: Lead, project_id: UUID
) -> ConflictError:
    check = await check_conflict(session, lead=lead, project_id=project_id)
    if check.own_cil_id:
        return CilAlreadyRegisteredError(f"the caller holds the active Cil id={check.own_cil_id}")
    return build_conflict_error(project_id)
