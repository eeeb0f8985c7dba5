from datetime import timedelta

from sqlalchemy import select

from dev.demo.context import DemoContext
from moftah.catalog.models import Project
from moftah.cils.messages import build_approval_notification
from moftah.cils.models import PROTECTION_DURATION, Cil, CilStatus
from moftah.core.clock import get_now
from moftah.leads.models import Lead
from moftah.notifications.service import notify_member

# Holder, client, project, status and hours since submission. Tarek Amin's CIL makes Nour Salem's
# registration of Mona Adel at Nile Gate a conflict.
CILS = [
    ("Nour Salem", "Farida Osman", "Lotus Park", CilStatus.EXPIRED, 34 * 24),
    ("Nour Salem", "Dina Mourad", "Cedar Walk", CilStatus.APPROVED, 28 * 24),
    ("Tarek Amin", "Mona Adel", "Nile Gate", CilStatus.APPROVED, 6 * 24),
    ("Nour Salem", "Hany Tawfik", "Nile Gate", CilStatus.REJECTED, 3 * 24),
    ("Rana Ezzat", "Amr Shawky", "Azure Bay", CilStatus.APPROVED, 2 * 24),
    ("Laila Hegazy", "Magdy Younes", "Lotus Park", CilStatus.SUBMITTED, 20),
    ("Rana Ezzat", "ياسمين فاروق", "Palm Terrace", CilStatus.SUBMITTED, 7),
    ("Nour Salem", "Mona Adel", "Lotus Park", CilStatus.APPROVED, 5),
    ("Nour Salem", "Khaled Al Mazrouei", "Azure Bay", CilStatus.SUBMITTED, 2),
]
REVIEW_DURATION = timedelta(hours=3)
REJECTION_REASON = "The developer's sales team registered this client directly last month."


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        for holder_name, client_name, project_name, status, age_hours in CILS:
            member_id = context.members[holder_name].id
            leads = await session.scalars(
                select(Lead).where(Lead.owner_id == member_id, Lead.name == client_name)
            )
            lead = leads.one()
            submitted_at = get_now() - timedelta(hours=age_hours)
            lead.created_at = lead.received_at = min(lead.created_at, submitted_at)
            cil = Cil(
                lead_id=lead.id,
                project=await session.get_one(Project, context.projects[project_name].id),
                member_id=member_id,
                client_name=lead.name,
                phone=lead.phone,
                status=status,
                submitted_at=submitted_at,
            )
            if status != CilStatus.SUBMITTED:
                cil.decided_at = submitted_at + REVIEW_DURATION
            if status in (CilStatus.APPROVED, CilStatus.EXPIRED):
                cil.expires_at = submitted_at + REVIEW_DURATION + PROTECTION_DURATION
            if status == CilStatus.REJECTED:
                cil.rejection_reason = REJECTION_REASON
            session.add(cil)
            await session.flush()
            if status == CilStatus.APPROVED and not cil.is_expiring:
                await notify_member(
                    session, member_id=member_id, content=build_approval_notification(cil)
                )
