from datetime import timedelta

from sqlalchemy import select

from dev.demo.context import DemoContext
from dev.demo.images import draw_license
from moftah.applications import service
from moftah.applications.schemas import ApplicationCreate
from moftah.audit.service import write_audit_record
from moftah.core.clock import get_now
from moftah.media.models import MediaPurpose
from moftah.media.service import store_image
from moftah.members.models import Admin, MemberType

# Full name, firm name (None for an individual partner), and hours since submission.
APPLICANTS = [
    ("Yasmin Khaled", "Harbor Estates", 120),
    ("Walid Sobhy", None, 96),
    ("Ahmed Zaki", "Delta Realty", 51),
    ("Mariam Naguib", None, 40),
    ("Khaled Ramzy", "Oasis Property Partners", 17),
    ("Farida Helmy", "Sandstone Brokers", 2),
]
REJECTION_REASON = "The license in the photo has expired. Please apply again with the renewed one."


async def load_records(context: DemoContext) -> None:
    async with context.session_factory.begin() as session:
        application_ids = []
        for index, (full_name, firm_name, age_hours) in enumerate(APPLICANTS):
            license_no = f"EG-{51340 + index * 211}"
            document = await store_image(
                session,
                media_directory=context.settings.media_directory,
                content=draw_license(full_name=full_name, license_no=license_no),
                purpose=MediaPurpose.APPLICATION_DOCUMENT,
                owner_account_id=None,
            )
            fields = ApplicationCreate(
                type=MemberType.BROKER if firm_name else MemberType.INDIVIDUAL,
                full_name=full_name,
                phone=f"+2011000002{index:02}",
                email=f"{full_name.replace(' ', '.')}@example.com",
                license_no=license_no,
                firm_name=firm_name,
                document_id=document.id,
            )
            application = await service.submit_application(session, fields)
            application.submitted_at = get_now() - timedelta(hours=age_hours)
            application_ids.append(application.id)

        admin_id = (await session.scalars(select(Admin.id))).one()
        approved_id, rejected_id, *_ = application_ids
        await service.approve_application(session, context.settings, application_id=approved_id)
        write_audit_record(
            session, admin_id=admin_id, action="application.approved", target_id=approved_id
        )
        await service.reject_application(
            session, application_id=rejected_id, reason=REJECTION_REASON
        )
        write_audit_record(
            session, admin_id=admin_id, action="application.rejected", target_id=rejected_id
        )
