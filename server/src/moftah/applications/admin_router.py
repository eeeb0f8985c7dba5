from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from moftah.applications import service
from moftah.applications.models import Application
from moftah.applications.schemas import AdminApplication, ApplicationQuery, ApplicationRejection
from moftah.auth.auditing import Audit
from moftah.core.dependencies import AppSettings, DatabaseSession
from moftah.core.pagination import Page
from moftah.core.records import get_record

router = APIRouter(prefix="/applications", tags=["admin-applications"])


@router.get("")
async def list_applications(
    query: Annotated[ApplicationQuery, Query()], session: DatabaseSession
) -> Page[AdminApplication]:
    return await service.list_applications(session, query)


@router.get("/{application_id}")
async def get_application(application_id: UUID, session: DatabaseSession) -> AdminApplication:
    return AdminApplication.model_validate(await get_record(session, Application, application_id))


@router.post("/{application_id}/approve")
async def approve_application(
    application_id: UUID, audit: Audit, session: DatabaseSession, settings: AppSettings
) -> AdminApplication:
    """Create the member and mail the invitation code."""
    application = await service.approve_application(
        session, settings, application_id=application_id
    )
    audit.write_record("application.approved", application_id, {"memberId": application.member_id})
    return AdminApplication.model_validate(application)


@router.post("/{application_id}/reject")
async def reject_application(
    application_id: UUID,
    rejection: ApplicationRejection,
    audit: Audit,
    session: DatabaseSession,
) -> AdminApplication:
    """Reject the application and mail the reason."""
    application = await service.reject_application(
        session, application_id=application_id, reason=rejection.reason
    )
    audit.write_record("application.rejected", application_id)
    return AdminApplication.model_validate(application)
