from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from moftah.applications.errors import ApplicationAlreadyReviewedError, ApplicationPendingError
from moftah.applications.messages import build_rejection_mail
from moftah.applications.models import Application, ApplicationStatus
from moftah.applications.schemas import AdminApplication, ApplicationCreate, ApplicationQuery
from moftah.auth.codes import send_member_invitation
from moftah.core.clock import get_now
from moftah.core.pagination import Page, fetch_page
from moftah.core.records import get_record
from moftah.core.settings import Settings
from moftah.core.text import build_search_key
from moftah.media.models import MediaPurpose
from moftah.media.service import require_upload
from moftah.members.schemas import MemberCreate
from moftah.members.search import build_details_condition
from moftah.members.service import create_member
from moftah.outbox.service import enqueue_mail


async def submit_application(session: AsyncSession, fields: ApplicationCreate) -> Application:
    """Create a pending application.

    Repeating a request whose response was lost returns the same application: only the applicant
    knows its document_id.
    """
    await require_upload(
        session,
        media_id=fields.document_id,
        purpose=MediaPurpose.APPLICATION_DOCUMENT,
        owner_account_id=None,
        field="documentId",
    )
    await session.execute(
        insert(Application)
        .values(**fields.model_dump(), search_key=build_search_key(fields.full_name))
        .on_conflict_do_nothing()
    )
    application = await session.scalar(
        select(Application).filter_by(
            email=fields.email, status=ApplicationStatus.PENDING, document_id=fields.document_id
        )
    )
    if application is None:
        raise ApplicationPendingError(f"email={fields.email} already has a pending application")
    return application


async def list_applications(
    session: AsyncSession, query: ApplicationQuery
) -> Page[AdminApplication]:
    """List the review queue (status=pending) oldest first, and anything else newest first."""
    statement = select(Application)
    if query.status:
        statement = statement.where(Application.status == query.status)
    if query.search_query:
        statement = statement.where(
            build_details_condition(
                Application, email_column=Application.email, search_query=query.search_query
            )
        )
    return await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[Application.submitted_at, Application.id],
        is_descending=query.status is not ApplicationStatus.PENDING,
        build_item=lambda row: AdminApplication.model_validate(row.Application),
    )


async def record_decision(
    session: AsyncSession, application_id: UUID, status: ApplicationStatus
) -> Application:
    application = await get_record(session, Application, application_id, for_update=True)
    if application.status is not ApplicationStatus.PENDING:
        raise ApplicationAlreadyReviewedError(
            f"application_id={application_id} already has status={application.status}"
        )
    application.status = status
    application.reviewed_at = get_now()
    return application


async def approve_application(
    session: AsyncSession, settings: Settings, *, application_id: UUID
) -> Application:
    application = await record_decision(session, application_id, ApplicationStatus.APPROVED)
    member = await create_member(session, MemberCreate.model_validate(application))
    application.member_id = member.id
    await send_member_invitation(session, settings, member)
    return application


async def reject_application(
    session: AsyncSession, *, application_id: UUID, reason: str
) -> Application:
    application = await record_decision(session, application_id, ApplicationStatus.REJECTED)
    application.rejection_reason = reason
    mail = build_rejection_mail(
        recipient=application.email, language=application.language, reason=reason
    )
    enqueue_mail(session, mail)
    return application
